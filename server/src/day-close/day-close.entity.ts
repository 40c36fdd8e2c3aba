import type { DayClose, DayReview, DeclaredDocument, Quantity } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import {
  CoordinateColumn,
  InstantColumn,
  MoneyColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('day_close')
@Index(['userId', 'closedAt'])
@Index('day_close_van', { synchronize: false })
export class DayCloseEntity extends RecordEntity implements DayClose {
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Column('date') date!: string;
  @InstantColumn() openedAt!: string;
  @InstantColumn() closedAt!: string;
  @Column('jsonb') documents!: DeclaredDocument[];
  @MoneyColumn() cash!: number;
  @MoneyColumn() cheques!: number;
  @Column('text') status!: DayClose['status'];
  @Column('jsonb', { nullable: true }) review!: DayReview | null;
  @ReferenceColumn(() => UserEntity, { nullable: true }) checkerId!: string | null;
  @InstantColumn({ nullable: true }) checkedAt!: string | null;
  @MoneyColumn({ nullable: true }) cashReceived!: number | null;
  @MoneyColumn({ nullable: true }) chequesReceived!: number | null;
  @Column('jsonb') vanCount!: Quantity[];
  @Column('text') reason!: string;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
