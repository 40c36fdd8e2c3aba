import type { Assortment } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../database/columns.ts';

@Entity('assortment')
export class AssortmentEntity extends RecordEntity implements Assortment {
  @Column('text') name!: string;
  @Column('boolean') deleted!: boolean;
}
