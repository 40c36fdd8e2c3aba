import type { Target, TargetMetric } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('target')
export class TargetEntity extends RecordEntity implements Target {
  @Index() @ReferenceColumn(() => UserEntity) userId!: string;
  @Column('text') metric!: TargetMetric;
  @MoneyColumn() goal!: number;
  @Column('text') period!: string;
}
