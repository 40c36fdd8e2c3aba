import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { customerSync } from './customer.sync.ts';

@Module({ providers: [syncs(customerSync)] })
export class CustomersModule {}
