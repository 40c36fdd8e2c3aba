import type { Setting } from '@shelfround/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('setting')
export class SettingEntity implements Setting {
  @PrimaryColumn('text', { name: 'id' }) key!: Setting['key'];
  @Column('text') value!: string;
  @InstantColumn() updatedAt!: string;
}
