import type { Delivery, DeliveryStatus, OrderLine, Quantity } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { HAS_UNSEEN_FLAGS, SeenFlagsColumn } from '../attention/seen-flags.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { CoordinateColumn, InstantColumn, ReferenceColumn } from '../database/columns.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { HandoverColumns } from './handover-columns.ts';

@Entity('delivery')
@Index(['driverId', 'date'])
@Index(['updatedAt'], { where: HAS_UNSEEN_FLAGS })
@Index(['customerId', 'deliveredAt'])
export class DeliveryEntity extends HandoverColumns implements Delivery {
  @Index() @ReferenceColumn(() => OrderEntity) orderId!: string;
  @ReferenceColumn(() => UserEntity) driverId!: string;
  @Column('date') date!: string;
  @Column('integer') position!: number;
  @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @Column('text', { nullable: true }) orderNumber!: string | null;
  @Column('jsonb') lines!: OrderLine[];
  @Column('text') status!: DeliveryStatus;
  @Column('jsonb') deliveredLines!: Quantity[];
  @InstantColumn({ nullable: true }) deliveredAt!: string | null;
  @Column('uuid', { nullable: true }) signatureId!: string | null;
  @Column('text') signerName!: string;
  @Column('text') reason!: string;
  @Column('boolean') calledOff!: boolean;
  @Column('jsonb') flags!: Delivery['flags'];
  @SeenFlagsColumn() seenFlags?: Delivery['flags'];
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;

  /** Stays on the server. Any of them may have delivered it while offline. */
  @Column('uuid', { array: true }) formerDriverIds!: string[];
}
