import type { Campaign } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../database/columns.ts';

@Entity('campaign')
export class CampaignEntity extends RecordEntity implements Campaign {
  @Column('text') name!: string;
  @Column('date') start!: string;
  @Column('date') end!: string;
  @Column('uuid', { array: true }) territoryIds!: string[];
  @Column('uuid', { array: true }) monitoringIds!: string[];
}
