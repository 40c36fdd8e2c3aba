import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { deliverySync } from './delivery.sync.ts';

@Module({ providers: [syncs(deliverySync)] })
export class DeliveriesModule {}
