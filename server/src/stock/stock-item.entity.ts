import type { StockItem } from '@shelfround/domain';
import { Check, Column, Entity, Index } from 'typeorm';
import { InstantColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { LocationEntity } from './location.entity.ts';

/** A level. It always equals the sum of its moves, because only `writeMoves` changes either. */
@Entity('stock_item')
@Check('qty >= 0')
export class StockItemEntity extends RecordEntity implements StockItem {
  @Index() @ReferenceColumn(() => LocationEntity) locationId!: string;
  @ReferenceColumn(() => ProductEntity) productId!: string;
  @Column('integer') qty!: number;
  @InstantColumn({ nullable: true }) countedAt!: string | null;
}
