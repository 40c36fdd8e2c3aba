import type { AssetAudit, AssetCondition } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { ReferenceColumn } from '../database/columns.ts';
import { VisitWorkEntity } from '../visits/visit-work.ts';
import { TradeAssetEntity } from './trade-asset.entity.ts';

@Entity('asset_audit')
export class AssetAuditEntity extends VisitWorkEntity implements AssetAudit {
  @Index() @ReferenceColumn(() => TradeAssetEntity, { nullable: true }) assetId!: string | null;
  @Column('text') barcode!: string;
  @Column('text') condition!: AssetCondition;
  @Column('text', { nullable: true }) method!: AssetAudit['method'];
  @Column('text') finding!: AssetAudit['finding'];
}
