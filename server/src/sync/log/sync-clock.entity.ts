import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One row. Whoever publishes holds its lock, so stamps rise in the order that they commit. */
@Entity('sync_clock')
export class SyncClockEntity {
  @PrimaryColumn('boolean') id!: true;
  /** Microseconds since 1970. */
  @Column('bigint') stamp!: string;
  @Column('uuid') epoch!: string;
}
