import type { Visit, VisitFlag, VisitStatus } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { HAS_UNSEEN_FLAGS, SeenFlagsColumn } from '../attention/seen-flags.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import {
  CoordinateColumn,
  InstantColumn,
  LastingReferenceColumn,
  RecordEntity,
} from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('visit')
@Index(['updatedAt'], { where: HAS_UNSEEN_FLAGS })
@Index(['userId'], { where: `status = 'in_progress'` })
@Index('visit_time', { synchronize: false })
export class VisitEntity extends RecordEntity implements Visit {
  @Index() @LastingReferenceColumn(() => CustomerEntity) customerId!: string;
  @LastingReferenceColumn(() => UserEntity) userId!: string;
  @InstantColumn() plannedAt!: string;
  @Column('integer') order!: number;
  @Column('text') status!: VisitStatus;
  @Column('boolean') unplanned!: boolean;
  @InstantColumn({ nullable: true }) checkInAt!: string | null;
  @InstantColumn({ nullable: true }) checkOutAt!: string | null;
  @CoordinateColumn() checkInLat!: number | null;
  @CoordinateColumn() checkInLng!: number | null;
  @Column('double precision', { nullable: true }) checkInDistanceM!: number | null;
  @Column('double precision', { nullable: true }) checkInAccuracyM!: number | null;
  @Column('text', { nullable: true }) outOfRangeReason!: string | null;
  @Column('text', { nullable: true }) skipReason!: string | null;
  @Column('double precision', { nullable: true }) storeScore!: number | null;
  @Column('jsonb', { default: [] }) flags!: VisitFlag[];
  @SeenFlagsColumn() seenFlags?: VisitFlag[];
}
