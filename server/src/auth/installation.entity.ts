import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';
import { InstantColumn, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

/** One user on one phone. It outlives sessions, so that its prefix is never given out twice. */
@Entity('installation')
@Unique(['userId', 'installationId'])
export class InstallationEntity {
  @PrimaryColumn('text') prefix!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Column('text') installationId!: string;
  @InstantColumn() signedInAt!: string;
  @Column('text', { default: '' }) deviceName!: string;
  @InstantColumn({ nullable: true }) syncedAt!: string | null;
}
