import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { syncs } from '../sync/record-types.ts';
import { AttentionController } from './attention.controller.ts';
import { AttentionService } from './attention.service.ts';
import { decisionSync } from './decision.sync.ts';
import { SealsService } from './seals.service.ts';

@Module({
  imports: [AuthModule],
  controllers: [AttentionController],
  providers: [AttentionService, SealsService, syncs(decisionSync)],
})
export class AttentionModule {}
