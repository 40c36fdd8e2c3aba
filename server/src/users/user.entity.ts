import type { Role, UserAccount } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../database/columns.ts';

@Entity('user')
export class UserEntity extends RecordEntity implements UserAccount {
  @Column('text', { unique: true }) login!: string;
  @Column('text', { select: false }) passwordHash!: string;
  @Column('text') name!: string;
  @Column('text') role!: Role;
  @Column('uuid', { array: true }) territoryIds!: string[];
  @Column('boolean') active!: boolean;
}
