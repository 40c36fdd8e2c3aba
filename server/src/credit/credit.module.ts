import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { creditSync, creditUseSync } from './credit.sync.ts';

@Module({ providers: [syncs(creditSync), syncs(creditUseSync)] })
export class CreditModule {}
