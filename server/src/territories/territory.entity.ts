import type { Polygon, Territory } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';

@Entity('territory')
export class TerritoryEntity extends RecordEntity implements Territory {
  @Column('text') name!: string;
  @Column('text', { nullable: true, unique: true }) code!: string | null;
  @Index() @ReferenceColumn(() => TerritoryEntity, { nullable: true }) parentId!: string | null;
  @Column('jsonb', { default: [] }) ancestorIds!: string[];
  @Column('jsonb', { nullable: true }) polygon!: Polygon | null;
}
