import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { visitSync } from './visit.sync.ts';

@Module({ providers: [syncs(visitSync)] })
export class VisitsModule {}
