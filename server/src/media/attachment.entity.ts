import type { Attachment } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import {
  CoordinateColumn,
  InstantColumn,
  RecordEntity,
  ReferenceColumn,
} from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('attachment')
@Index(['customerId', 'createdAt'])
@Index(['userId', 'createdAt'])
export class AttachmentEntity extends RecordEntity implements Attachment {
  @Column('text') ownerType!: string;
  @Index() @Column('uuid') ownerId!: string;
  @Column('text') name!: string;
  @Column('text') mime!: string;
  @Column('text') storageKey!: string;
  @Column('boolean') uploaded!: boolean;
  @Column('uuid', { nullable: true }) customerId!: string | null;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Index() @InstantColumn() createdAt!: string;
  @CoordinateColumn() lat!: number | null;
  @CoordinateColumn() lng!: number | null;
  @Column('boolean') deleted!: boolean;
}
