import type { PlanogramCheck, SlotResult } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../database/columns.ts';
import { VisitWorkEntity } from '../visits/visit-work.ts';
import { PlanogramEntity } from './planogram.entity.ts';

@Entity('planogram_check')
export class PlanogramCheckEntity extends VisitWorkEntity implements PlanogramCheck {
  @ReferenceColumn(() => PlanogramEntity) planogramId!: string;
  @InstantColumn({ nullable: true }) planogramAt!: string | null;
  @Column('jsonb') slotResults!: SlotResult[];
  @Column('uuid', { nullable: true }) photoId!: string | null;
  @Column('double precision') score!: number;
  @Column('boolean') finished!: boolean;
}
