import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { returnSync } from './return.sync.ts';

@Module({ providers: [syncs(returnSync)] })
export class ReturnsModule {}
