import type { Planogram, Slot } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';

@Entity('planogram')
export class PlanogramEntity extends RecordEntity implements Planogram {
  @Column('text') name!: string;
  @Index() @ReferenceColumn(() => CustomerEntity, { nullable: true }) customerId!: string | null;
  /** Not a reference: the attachment comes after its owner. */
  @Column('uuid') imageId!: string;
  @Column('jsonb') slots!: Slot[];
  @Column('boolean') deleted!: boolean;
}
