import type { TemplateStep, VisitTemplate } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';

@Entity('visit_template')
export class VisitTemplateEntity extends RecordEntity implements VisitTemplate {
  @Column('text') name!: string;
  @ReferenceColumn(() => TerritoryEntity, { unique: true }) territoryId!: string;
  @Column('jsonb') steps!: TemplateStep[];
}
