import type { OpKind, RefusedOp } from '@shelfround/domain';
import { Column, Entity, Generated, Index } from 'typeorm';
import { InstantColumn, RecordEntity } from '../../database/columns.ts';

/** An op that the server refused, kept whole for the office. Its id is the op's. */
@Entity('refused_op')
@Index(['position'], { where: `status = 'open'` })
export class RefusedOpEntity extends RecordEntity implements RefusedOp {
  @Index() @Column('uuid') userId!: string;
  @Column('bigint') @Generated('increment') position!: string;
  @InstantColumn({ default: () => 'now()' }) refusedAt!: string;
  @Column('text') entity!: string;
  @Column('text') op!: OpKind;
  /** JSON kept as text, which can also hold what `jsonb` would refuse. */
  @Column('text') payload!: string;
  @Column('text') code!: string;
  @Column('text') message!: string;
  @Index() @Column('text', { nullable: true }) waitsFor!: string | null;
  @Column('text', { default: 'open' }) status!: RefusedOp['status'];
  @Column('text', { nullable: true }) outcome!: string | null;
  @Column('boolean', { default: false }) withdrawn!: boolean;
}
