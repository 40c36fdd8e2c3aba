import type { Monitoring, Question } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../database/columns.ts';

@Entity('monitoring')
export class MonitoringEntity extends RecordEntity implements Monitoring {
  @Column('text') name!: string;
  /** Not a reference: a monitoring outlives its campaign. */
  @Column('uuid', { nullable: true }) campaignId!: string | null;
  @Column('jsonb') categories!: string[];
  @Column('jsonb') questions!: Question[];
  @Column('boolean') deleted!: boolean;
}
