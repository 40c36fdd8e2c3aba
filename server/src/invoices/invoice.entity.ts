import type { Invoice } from '@shelfround/domain';
import { Check, Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';

@Entity('invoice')
@Check('paid BETWEEN 0 AND amount')
export class InvoiceEntity extends RecordEntity implements Invoice {
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @Column('text', { unique: true }) number!: string;
  @MoneyColumn() amount!: number;
  @MoneyColumn() paid!: number;
  @Column('date') dueDate!: string;
}
