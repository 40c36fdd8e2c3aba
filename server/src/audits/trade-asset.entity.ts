import type { AssetCondition, TradeAsset } from '@shelfround/domain';
import { Column, Entity, Index } from 'typeorm';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { InstantColumn, RecordEntity, ReferenceColumn } from '../database/columns.ts';

@Entity('trade_asset')
export class TradeAssetEntity extends RecordEntity implements TradeAsset {
  @Index() @ReferenceColumn(() => CustomerEntity) customerId!: string;
  @Column('text') barcode!: string;
  @Column('text') type!: string;
  @Column('text') serial!: string;
  @Column('text') condition!: AssetCondition;
  @InstantColumn({ nullable: true }) lastAuditAt!: string | null;
  @Column('boolean') deleted!: boolean;
}
