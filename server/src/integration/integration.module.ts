import { Module } from '@nestjs/common';
import { ImportsModule } from '../imports/imports.module.ts';
import { FeedsService } from './feeds.service.ts';
import { OrderStatusController } from './order-status.controller.ts';
import { OrderStatusService } from './order-status.service.ts';
import { RecordsController } from './records.controller.ts';

@Module({
  imports: [ImportsModule],
  controllers: [RecordsController, OrderStatusController],
  providers: [FeedsService, OrderStatusService],
})
export class IntegrationModule {}
