import type { AssortmentItem, AssortmentStatus } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { ProductEntity } from '../products/product.entity.ts';

@Entity('assortment_item')
export class AssortmentItemEntity extends RecordEntity implements AssortmentItem {
  /** Not a reference: another system may group items under an id that it never names. */
  @Index() @Column('uuid') assortmentId!: string;
  @ReferenceColumn(() => ProductEntity) productId!: string;
  @Column('text') status!: AssortmentStatus;
}
