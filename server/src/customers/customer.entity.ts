import type { Contact, Customer } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import {
  CoordinateColumn,
  MoneyColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';

@Entity('customer')
@Index('customer_key', { synchronize: false })
@Index(['assortmentId'], { where: '"assortmentId" IS NOT NULL' })
export class CustomerEntity extends RecordEntity implements Customer {
  @Index({ unique: true, where: 'NOT deleted' }) @Column('text') code!: string;
  @Column('text') name!: string;
  @Column('text') address!: string;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
  @Index() @ReferenceColumn(() => TerritoryEntity) territoryId!: string;
  @MoneyColumn({ nullable: true }) creditLimit!: number | null;
  @Column('integer') paymentTermsDays!: number;
  @Column('uuid', { nullable: true }) assortmentId!: string | null;
  @Column('jsonb', { default: [] }) visitWeekdays!: number[];
  @Column('integer', { nullable: true }) visitEveryWeeks!: number | null;
  @Column('jsonb') contacts!: Contact[];
  @Column('boolean') deleted!: boolean;
}
