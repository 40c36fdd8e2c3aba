import type { PaymentReversal } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { InstantColumn, MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { PaymentEntity } from './payment.entity.ts';

@Entity('payment_reversal')
export class PaymentReversalEntity extends RecordEntity implements PaymentReversal {
  @ReferenceColumn(() => PaymentEntity, { unique: true }) paymentId!: string;
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @ReferenceColumn(() => InvoiceEntity, { nullable: true }) invoiceId!: string | null;
  @MoneyColumn() amount!: number;
  @Column('text') reason!: string;
  @Column('boolean') refunded!: boolean;
  @InstantColumn() reversedAt!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
}
