import type { Payment, PaymentMethod } from '@shelfround/domain';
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
import { UserEntity } from '../users/user.entity.ts';

@Entity('payment')
@Index(['userId', 'receivedAt'])
export class PaymentEntity extends RecordEntity implements Payment {
  @Index() @Column('uuid') collectionId!: string;
  @Column('text', { nullable: true }) number!: string | null;
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @ReferenceColumn(() => InvoiceEntity, { nullable: true }) invoiceId!: string | null;
  @MoneyColumn() amount!: number;
  @Column('text') method!: PaymentMethod;
  @Column('text', { nullable: true }) chequeNumber!: string | null;
  @Column('date', { nullable: true }) chequeDate!: string | null;
  @InstantColumn() receivedAt!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  /** Not a reference: a payment stands even if its visit was refused. */
  @Column('uuid', { nullable: true }) visitId!: string | null;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
