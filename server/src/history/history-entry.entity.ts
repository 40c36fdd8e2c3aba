import type { HistoryEntry } from '@shelfround/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('history_entry')
export class HistoryEntryEntity implements HistoryEntry {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' }) id!: string;
  @InstantColumn({ default: () => 'now()' }) at!: string;
  @Column('uuid', { nullable: true }) actorId!: string | null;
  @Column('text', { nullable: true }) actorName!: string | null;
  @Column('text') action!: HistoryEntry['action'];
  @Column('text') subject!: string;
  @Column('jsonb') changes!: Record<string, string>;
}
