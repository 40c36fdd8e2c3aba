import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { assortmentItemSync, assortmentSync } from './assortment.sync.ts';

@Module({ providers: [syncs(assortmentSync), syncs(assortmentItemSync)] })
export class AssortmentsModule {}
