import type { OpKind, RefusedOp } from '@shelfround/domain';
import { Column, Entity, Generated, Index } from 'typeorm';
import { InstantColumn, RecordEntity } from '../../database/columns.ts';

/** Open ops, without most of the discarded ones that `awaitsOffice` would drop. */
export const MAY_AWAIT_OFFICE = `status = 'open' AND (NOT withdrawn OR entity IN ('payment', 'delivery', 'return') OR strpos(payload, '"vanId":"') > 0)`;

/** An op that the server refused, kept whole for the office. Its id is the op's. */
@Entity('refused_op')
@Index(['position'], { where: MAY_AWAIT_OFFICE })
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
