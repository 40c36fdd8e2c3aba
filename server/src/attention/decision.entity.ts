import type { AttentionAction, Decision } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { MoneyColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('decision')
export class DecisionEntity extends RecordEntity implements Decision {
  @ReferenceColumn(() => UserEntity, { nullable: true }) userId!: string | null;
  @ReferenceColumn(() => UserEntity) deciderId!: string;
  @Column('text') entity!: string;
  @Column('uuid', { nullable: true }) recordId!: string | null;
  @Column('text') label!: string;
  @MoneyColumn({ nullable: true }) amount!: number | null;
  @Column('text') action!: AttentionAction;
  @Column('text') note!: string;
  @Column('text', { default: '' }) seal!: string;
  /** The codes that the decider saw. */
  @Column('jsonb') reasons?: string[];
}
