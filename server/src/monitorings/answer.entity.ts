import type { Answer } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn, LastingReferenceColumn } from '../database/columns.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { VisitWorkEntity } from '../visits/visit-work.ts';
import { MonitoringEntity } from './monitoring.entity.ts';

@Entity('answer')
@Index(['customerId', 'userId'], { where: 'NOT superseded' })
export class AnswerEntity extends VisitWorkEntity implements Answer {
  @LastingReferenceColumn(() => MonitoringEntity) monitoringId!: string;
  @Column('text') questionId!: string;
  @LastingReferenceColumn(() => ProductEntity, { nullable: true }) productId!: string | null;
  @Column('text', { nullable: true }) category!: string | null;
  @Column('text') value!: string;
  @Column('uuid', { array: true }) photoIds!: string[];
  @Column('text') source!: Answer['source'];
  @Column('text', { nullable: true }) previousValue!: string | null;
  @InstantColumn({ nullable: true }) previousAt!: string | null;
  /** The same user has since answered the same thing at this store. A trigger sets it. */
  @Column('boolean', { default: false, select: false }) superseded?: boolean;
}
