import type { Return, ReturnStatus } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import {
  CoordinateColumn,
  InstantColumn,
  MoneyColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { LocationEntity } from '../stock/location.entity.ts';

@Entity('return')
@Index(['userId', 'returnedAt'])
export class ReturnEntity extends RecordEntity implements Return {
  @Column('text', { nullable: true }) number!: string | null;
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @ReferenceColumn(() => ProductEntity) productId!: string;
  @Column('integer') qty!: number;
  @Column('text') reason!: Return['reason'];
  @Column('text') note!: string;
  @Index() @ReferenceColumn(() => InvoiceEntity, { nullable: true }) invoiceId!: string | null;
  @ReferenceColumn(() => OrderEntity, { nullable: true }) orderId!: string | null;
  @ReferenceColumn(() => UserEntity, { nullable: true }) sellerId!: string | null;
  /** Not a reference: a return stands even if its visit was refused. */
  @Column('uuid', { nullable: true }) visitId!: string | null;
  @ReferenceColumn(() => LocationEntity, { nullable: true }) vanId!: string | null;
  @MoneyColumn() amount!: number;
  @Index({ where: `status = 'pending'` }) @Column('text') status!: ReturnStatus;
  @InstantColumn() returnedAt!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
