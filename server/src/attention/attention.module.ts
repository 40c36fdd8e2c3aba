import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { AttentionController } from './attention.controller.ts';
import { AttentionService } from './attention.service.ts';
import { decisionSync } from './decision.sync.ts';

@Module({ controllers: [AttentionController], providers: [AttentionService, syncs(decisionSync)] })
export class AttentionModule {}
