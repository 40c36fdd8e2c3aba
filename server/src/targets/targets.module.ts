import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { targetSync } from './target.sync.ts';

@Module({ providers: [syncs(targetSync)] })
export class TargetsModule {}
