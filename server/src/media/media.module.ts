import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { attachmentSync } from './attachment.sync.ts';
import { MediaFolder } from './media-folder.ts';
import { MediaController } from './media.controller.ts';
import { MediaService } from './media.service.ts';

@Module({
  controllers: [MediaController],
  providers: [MediaFolder, MediaService, syncs(attachmentSync)],
})
export class MediaModule {}
