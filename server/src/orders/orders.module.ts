import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { orderSync } from './order.sync.ts';

@Module({ providers: [syncs(orderSync)] })
export class OrdersModule {}
