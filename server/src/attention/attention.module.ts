import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { decisionSync } from './decision.sync.ts';

@Module({ providers: [syncs(decisionSync)] })
export class AttentionModule {}
