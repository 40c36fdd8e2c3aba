import type { CreditUse } from '@shelfround/domain';
import { Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { InstantColumn, MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('credit_use')
export class CreditUseEntity extends RecordEntity implements CreditUse {
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @ReferenceColumn(() => InvoiceEntity) invoiceId!: string;
  @MoneyColumn() amount!: number;
  @InstantColumn() usedAt!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
}
