import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { productSync } from './product.sync.ts';

@Module({ providers: [syncs(productSync)] })
export class ProductsModule {}
