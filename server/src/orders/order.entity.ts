import type { Order, OrderEvent, OrderFlag, OrderLine, OrderStatus } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { HAS_UNSEEN_FLAGS, SeenFlagsColumn } from '../attention/seen-flags.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import {
  CoordinateColumn,
  InstantColumn,
  MoneyColumn,
  ReferenceColumn,
} from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';
import { HandoverColumns } from '../deliveries/handover-columns.ts';

/** Confirming an order, wherever it is done, is the answer to its flags. */
export const NEEDS_ATTENTION = `${HAS_UNSEEN_FLAGS} AND status NOT IN ('confirmed', 'cancelled') AND NOT history @> '[{"status": "confirmed"}]'`;

@Entity('order')
@Index(['updatedAt'], { where: NEEDS_ATTENTION })
// Sales are added up from this without reading a row.
@Index(['orderedAt', 'userId', 'customerId', 'status', 'total', 'deliveredTotal'])
@Index(['customerId', 'updatedAt'])
@Index(['customerId'], { where: `status IN ('submitted', 'confirmed')` })
@Index(['customerId', 'orderedAt'], { where: '"vanId" IS NOT NULL' })
export class OrderEntity extends HandoverColumns implements Order {
  @Column('text', { nullable: true }) number!: string | null;
  @ReferenceColumn(() => CustomerEntity) customerId!: string;
  /** Not a reference: an order stands even if its visit was refused. */
  @Column('uuid', { nullable: true }) visitId!: string | null;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @InstantColumn() orderedAt!: string;
  @Column('jsonb') lines!: OrderLine[];
  @MoneyColumn() total!: number;
  @MoneyColumn({ nullable: true }) deliveredTotal!: number | null;
  @Column('text') note!: string;
  @Column('text') status!: OrderStatus;
  @Column('jsonb', { default: [] }) flags!: OrderFlag[];
  @SeenFlagsColumn() seenFlags?: OrderFlag[];
  @Column('jsonb', { default: [] }) history!: OrderEvent[];
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
