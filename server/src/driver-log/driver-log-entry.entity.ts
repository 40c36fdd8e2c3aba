import type { DriverLogEntry } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CoordinateColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('driver_log_entry')
export class DriverLogEntryEntity extends RecordEntity implements DriverLogEntry {
  @Index() @ReferenceColumn(() => UserEntity) userId!: string;
  @Column('date') date!: string;
  @Column('integer') odoStart!: number;
  @Column('integer', { nullable: true }) odoEnd!: number | null;
  @Column('double precision', { nullable: true }) fuelLitres!: number | null;
  @Column('jsonb') fuel!: DriverLogEntry['fuel'];
  @Column('jsonb') trips!: DriverLogEntry['trips'];
  @Column('text') notes!: string;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
}
