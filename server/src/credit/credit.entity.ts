import type { Credit } from '@shelfround/domain';
import { Check, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';

@Entity('credit')
@Check('amount >= 0')
export class CreditEntity extends RecordEntity implements Credit {
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @MoneyColumn() amount!: number;
}
