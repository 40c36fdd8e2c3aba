import { Global, Module } from '@nestjs/common';
import { ArchiveService } from './log/archive.service.ts';
import { PublisherService } from './log/publisher.service.ts';
import { PullService } from './pull.service.ts';
import { OpsService } from './push/ops.service.ts';
import { PushService } from './push/push.service.ts';
import { refusedOpSync } from './push/refused-op.sync.ts';
import { RecordTypes, syncs } from './record-types.ts';
import { RetentionService } from './retention.service.ts';
import { SyncController } from './sync.controller.ts';

@Global()
@Module({
  controllers: [SyncController],
  providers: [
    ArchiveService,
    RecordTypes,
    PublisherService,
    PullService,
    PushService,
    OpsService,
    RetentionService,
    syncs(refusedOpSync),
  ],
  exports: [RecordTypes, PublisherService, OpsService],
})
export class SyncModule {}
