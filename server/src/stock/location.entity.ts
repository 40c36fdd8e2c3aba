import type { StockLocation } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { RecordEntity, ReferenceColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('location')
export class LocationEntity extends RecordEntity implements StockLocation {
  @Column('text', { unique: true }) code!: string;
  @Column('text') name!: string;
  @Column('text') kind!: StockLocation['kind'];
  @Index() @ReferenceColumn(() => UserEntity, { nullable: true }) userId!: string | null;
}
