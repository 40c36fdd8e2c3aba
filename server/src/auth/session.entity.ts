import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';
import { InstallationEntity } from './installation.entity.ts';

@Entity('session')
export class SessionEntity {
  @PrimaryColumn('uuid') id!: string;
  @Index() @ReferenceColumn(() => UserEntity) userId!: string;
  @Column('text') @ForeignKey(() => InstallationEntity) prefix!: string;
  @Column('text', { unique: true }) tokenHash!: string;
  /** Good until the current token is used, in case the reply that carried that one was lost. */
  @Index() @Column('text', { nullable: true }) previousTokenHash!: string | null;
  @InstantColumn() expiresAt!: string;
}
