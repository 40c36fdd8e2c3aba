import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

/** Written by a trigger on each synced table, and taken by the publisher once committed. */
@Entity('change_note')
@Index(['transactionId', 'id'])
export class ChangeNoteEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string;
  @Column('bigint') transactionId!: string;
  @Column('text') tableName!: string;
  @Column('text') recordId!: string;
  /** Records that follow this one must be published again too. */
  @Column('boolean') moved!: boolean;
}
