import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../database/columns.ts';

/** A record's entity name and id. */
export type RecordRef = [entity: string, id: string];

/** The ledger of ops taken. Its row commits with the op's effect, so no op is applied twice. */
@Entity('applied_op')
export class AppliedOpEntity {
  @PrimaryColumn('uuid') id!: string;
  /** What the op wrote, so that a replay can be answered with the same records. */
  @Column('jsonb') touched!: RecordRef[];
  @Index() @InstantColumn({ default: () => 'now()' }) appliedAt!: string;
}
