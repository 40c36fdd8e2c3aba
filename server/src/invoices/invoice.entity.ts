import type { Invoice, OrderLine } from '@shelfround/domain';
import { Check, Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('invoice')
@Index('invoice_key', { synchronize: false })
@Check('paid BETWEEN 0 AND amount')
@Index(['dueDate'], { where: 'paid < amount' })
@Index(['customerId'], { where: 'paid < amount' })
@Index('invoice_day', { synchronize: false })
export class InvoiceEntity extends RecordEntity implements Invoice {
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @Column('text', { unique: true }) number!: string;
  @MoneyColumn() amount!: number;
  @MoneyColumn() paid!: number;
  @Column('date', { nullable: true }) issueDate!: string | null;
  @Column('date') dueDate!: string;
  @Column('jsonb', { default: [] }) lines!: OrderLine[];
  @Index() @ReferenceColumn(() => OrderEntity, { nullable: true }) orderId!: string | null;
  @ReferenceColumn(() => UserEntity, { nullable: true }) userId!: string | null;

  // The rest stays on the server, and decides what an imported `paid` does.
  @Column('boolean', { default: false }) hasOwnPayments?: boolean;
  @MoneyColumn({ default: 0 }) importedPaid?: number;
  @Index({ where: '"isDisputed"' }) @Column('boolean', { default: false }) isDisputed?: boolean;
}
