import type { LocationAudit, StorePlace } from '@shelfround/domain';
import { Column, Entity } from 'typeorm';
import { ReferenceColumn } from '../database/columns.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { VisitWorkEntity } from '../visits/visit-work.ts';

@Entity('location_audit')
export class LocationAuditEntity extends VisitWorkEntity implements LocationAudit {
  @ReferenceColumn(() => ProductEntity) productId!: string;
  @Column('text') place!: StorePlace;
  @Column('text', { nullable: true }) shelfLevel!: LocationAudit['shelfLevel'];
  @Column('integer', { nullable: true }) facings!: number | null;
}
