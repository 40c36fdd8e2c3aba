import type { Product } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { MoneyColumn, RecordEntity } from '../database/columns.ts';

@Entity('product')
@Index('product_key', { synchronize: false })
export class ProductEntity extends RecordEntity implements Product {
  @Index({ unique: true, where: 'NOT deleted' }) @Column('text') sku!: string;
  @Column('text', { nullable: true }) barcode!: string | null;
  @Column('text') name!: string;
  @MoneyColumn() price!: number;
  @Column('text') unit!: string;
  @Column('text') category!: string;
  @Column('boolean') deleted!: boolean;
}
