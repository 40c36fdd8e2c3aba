import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** One row for each record and scope, stamped anew after each change has committed. */
@Entity('change_log')
@Index(['scope', 'stamp'])
@Index(['entity', 'stamp'])
export class ChangeLogEntity {
  @PrimaryColumn('text', { collation: 'C' }) recordId!: string;
  @PrimaryColumn('text', { collation: 'C' }) entity!: string;
  @PrimaryColumn('text', { collation: 'C' }) scope!: string;
  @Index() @Column('bigint') stamp!: string;
  /** The record has left this scope, or is gone. */
  @Column('boolean') evicted!: boolean;
}
