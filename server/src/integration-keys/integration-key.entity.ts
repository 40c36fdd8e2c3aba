import type { IntegrationKey } from '@shelfround/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('integration_key')
export class IntegrationKeyEntity implements IntegrationKey {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') access!: IntegrationKey['access'];
  @Column('text', { unique: true, select: false }) keyHash!: string;
  /** The admin who made it. */
  @ReferenceColumn(() => UserEntity) userId!: string;
  @InstantColumn({ default: () => 'now()' }) createdAt!: string;
  @InstantColumn({ nullable: true }) usedAt!: string | null;
  @InstantColumn({ nullable: true }) revokedAt!: string | null;
}
