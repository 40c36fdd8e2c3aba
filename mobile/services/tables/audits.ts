import {
  assetAuditSchema,
  locationAuditSchema,
  tradeAssetSchema,
  type AssetAudit,
  type AssetCondition,
  type LocationAudit,
  type StorePlace,
} from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, recordColumns, searchColumn, visitWorkColumns } from './columns';

export const locationAudits = sqliteTable(
  'location_audit',
  {
    ...visitWorkColumns,
    productId: text().notNull(),
    place: text().$type<StorePlace>().notNull(),
    shelfLevel: text().$type<LocationAudit['shelfLevel']>(),
    facings: integer(),
  },
  (table) => [index('location_audit_visit').on(table.visitId)],
);

export const locationAuditType = syncedTable({
  name: 'locationAudit',
  schema: locationAuditSchema,
  table: locationAudits,
  closedWhen: sql`true`,
});

export const tradeAssets = sqliteTable(
  'trade_asset',
  {
    ...recordColumns,
    ...searchColumn,
    ...deletedColumn,
    customerId: text().notNull(),
    barcode: text().notNull(),
    type: text().notNull(),
    serial: text().notNull(),
    condition: text().$type<AssetCondition>().notNull(),
    lastAuditAt: text(),
  },
  (table) => [
    index('trade_asset_customer').on(table.customerId),
    index('trade_asset_search').on(table.search),
  ],
);

export const tradeAssetType = syncedTable({
  name: 'tradeAsset',
  schema: tradeAssetSchema,
  table: tradeAssets,
  searchFields: ['type', 'barcode', 'serial'],
});

export const assetAudits = sqliteTable(
  'asset_audit',
  {
    ...visitWorkColumns,
    assetId: text(),
    barcode: text().notNull(),
    condition: text().$type<AssetCondition>().notNull(),
    method: text().$type<AssetAudit['method']>(),
    finding: text().$type<AssetAudit['finding']>().notNull(),
  },
  (table) => [index('asset_audit_visit').on(table.visitId)],
);

export const assetAuditType = syncedTable({
  name: 'assetAudit',
  schema: assetAuditSchema,
  table: assetAudits,
  closedWhen: sql`true`,
});
