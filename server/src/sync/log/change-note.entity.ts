import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

/** Written by a trigger on each synced table, and taken by the publisher once committed. */
@Entity('change_note')
@Index(['transactionId', 'id'])
export class ChangeNoteEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string;
  @Column('bigint') transactionId!: string;
  @Column('text') tableName!: string;
  /** Up to 500 of the records that one statement wrote. */
  @Column('text', { array: true }) recordIds!: string[];
  /** Records that follow these must be published again too. */
  @Column('boolean') moved!: boolean;
  /** Where a moved customer was. The log may not know: a push reply gives records out before they are logged. */
  @Column('text', { nullable: true }) leftScope!: string | null;
}
