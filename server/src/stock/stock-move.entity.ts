import type { StockMove } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import {
  CoordinateColumn,
  InstantColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { LocationEntity } from './location.entity.ts';

@Entity('stock_move')
@Index(['from', 'movedAt'])
@Index(['to', 'movedAt'])
export class StockMoveEntity extends RecordEntity implements StockMove {
  @ReferenceColumn(() => LocationEntity, { nullable: true }) from!: string | null;
  @ReferenceColumn(() => LocationEntity, { nullable: true }) to!: string | null;
  @ReferenceColumn(() => ProductEntity) productId!: string;
  @Column('integer') qty!: number;
  @Column('text') type!: StockMove['type'];
  @InstantColumn() movedAt!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Column('text') reason!: string;
  @Column('integer', { nullable: true }) counted!: number | null;
  @Column('text', { nullable: true }) source!: StockMove['source'];
  @Column('uuid', { nullable: true }) sourceId!: string | null;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
