import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The scope of records that have left every phone. */
export const ARCHIVE = 'archive';
export const IS_FOR_PHONES = `(scope <> '${ARCHIVE}' OR evicted)`;

/** One row for each record and scope, stamped anew after each change has committed. */
@Entity('change_log')
@Index(['scope', 'stamp', 'entity'])
@Index(['entity', 'stamp'])
export class ChangeLogEntity {
  @PrimaryColumn('text', { collation: 'C' }) recordId!: string;
  @PrimaryColumn('text', { collation: 'C' }) entity!: string;
  @PrimaryColumn('text', { collation: 'C' }) scope!: string;
  @Index({ where: IS_FOR_PHONES }) @Column('bigint') stamp!: string;
  /** The record has left this scope, or is gone. */
  @Column('boolean') evicted!: boolean;
}
