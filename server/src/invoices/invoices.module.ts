import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { invoiceSync } from './invoice.sync.ts';

@Module({ providers: [syncs(invoiceSync)] })
export class InvoicesModule {}
