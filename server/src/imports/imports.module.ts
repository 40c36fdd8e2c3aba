import { Module } from '@nestjs/common';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';
import { UpsertService } from './upsert/upsert.service.ts';

@Module({
  controllers: [ImportsController],
  providers: [ImportsService, UpsertService],
  exports: [UpsertService],
})
export class ImportsModule {}
