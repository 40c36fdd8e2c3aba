import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { paymentReversalSync } from './payment-reversal.sync.ts';
import { paymentSync } from './payment.sync.ts';

@Module({ providers: [syncs(paymentSync), syncs(paymentReversalSync)] })
export class PaymentsModule {}
