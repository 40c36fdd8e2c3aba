import type { ActivityStep, StepType } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { VisitEntity } from './visit.entity.ts';

@Entity('activity_step')
export class ActivityStepEntity extends RecordEntity implements ActivityStep {
  @Index() @ReferenceColumn(() => VisitEntity) visitId!: string;
  @Index() @Column('uuid') customerId!: string;
  @Column('uuid') userId!: string;
  @Column('text') type!: StepType;
  @Column('boolean') mandatory!: boolean;
  // No foreign keys: a step is frozen at check-in, and outlives what it was about.
  @Column('uuid', { nullable: true }) monitoringId!: string | null;
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  @Column('text') title!: string;
  @Column('integer') order!: number;
  @Column('text') status!: ActivityStep['status'];
  @Column('text', { nullable: true }) reason!: string | null;
}
