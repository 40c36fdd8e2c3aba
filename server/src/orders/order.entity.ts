import type { Order, OrderEvent, OrderFlag, OrderLine, OrderStatus } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import {
  CoordinateColumn,
  InstantColumn,
  MoneyColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('order')
@Index(['userId', 'orderedAt'])
@Index(['orderedAt'], { where: `flags <> '[]'` })
export class OrderEntity extends RecordEntity implements Order {
  @Column('text', { nullable: true }) number!: string | null;
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  /** Not a reference: an order stands even if its visit was refused. */
  @Index() @Column('uuid', { nullable: true }) visitId!: string | null;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @InstantColumn() orderedAt!: string;
  @Column('jsonb') lines!: OrderLine[];
  @MoneyColumn() total!: number;
  @Column('text') note!: string;
  @Column('text') status!: OrderStatus;
  @Column('jsonb', { default: [] }) flags!: OrderFlag[];
  @Column('jsonb', { default: [] }) history!: OrderEvent[];
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
