import type { TradeAsset } from '@shelfround/domain';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { createRecord, deleteRecord, findRecord, updateRecord } from '../core/outbox/records';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { tradeAssets, tradeAssetType } from '../tables/audits';
import { customers } from '../tables/customers';

export type AssetValues = Pick<
  TradeAsset,
  'customerId' | 'type' | 'barcode' | 'serial' | 'condition'
>;
export type PlacedAsset = TradeAsset & { customerName: string };

export function assetName({ type, barcode }: Pick<TradeAsset, 'type' | 'barcode'>): string {
  return `${type} ${barcode}`;
}

export function listAssets({ db }: Store, { search, limit }: ListRequest): Promise<PlacedAsset[]> {
  const words = sql`${tradeAssets.search} || ' ' || ${customers.search}`;
  return db
    .select({ ...getTableColumns(tradeAssets), customerName: customers.name })
    .from(tradeAssets)
    .innerJoin(customers, eq(customers.id, tradeAssets.customerId))
    .where(and(eq(tradeAssets.deleted, false), matches(words, search)))
    .orderBy(tradeAssets.search)
    .limit(limit);
}

export function listCustomerAssets({ db }: Store, customerId: string): Promise<TradeAsset[]> {
  return db
    .select()
    .from(tradeAssets)
    .where(and(eq(tradeAssets.customerId, customerId), eq(tradeAssets.deleted, false)))
    .orderBy(tradeAssets.type, tradeAssets.barcode);
}

export function findAsset(store: Store, id: string): Promise<TradeAsset | undefined> {
  return findRecord(store, tradeAssetType, id);
}

export function createAsset(store: Store, values: AssetValues): Promise<TradeAsset> {
  return createRecord(store, tradeAssetType, values, { label: assetName(values) });
}

export function updateAsset(
  store: Store,
  asset: TradeAsset,
  changes: Partial<AssetValues>,
): Promise<TradeAsset> {
  return updateRecord(store, tradeAssetType, asset.id, changes, { label: assetName(asset) });
}

export function deleteAsset(store: Store, asset: TradeAsset): Promise<void> {
  return deleteRecord(store, tradeAssetType, asset.id, { label: assetName(asset) });
}
