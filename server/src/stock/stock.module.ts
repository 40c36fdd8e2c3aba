import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { locationSync, stockItemSync, stockMoveSync } from './stock.sync.ts';

@Module({ providers: [syncs(locationSync), syncs(stockItemSync), syncs(stockMoveSync)] })
export class StockModule {}
