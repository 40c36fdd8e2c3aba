import {
  locationSchema,
  STOCK_HISTORY_DAYS,
  stockItemSchema,
  stockMoveSchema,
  type StockLocation,
  type StockMove,
} from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { placeColumns, recordColumns, searchColumn } from './columns';

export const locations = sqliteTable('location', {
  ...recordColumns,
  ...searchColumn,
  code: text().notNull(),
  name: text().notNull(),
  kind: text().$type<StockLocation['kind']>().notNull(),
  userId: text(),
});

export const locationType = syncedTable({
  name: 'location',
  schema: locationSchema,
  table: locations,
  searchFields: ['name', 'code'],
});

export const stockItems = sqliteTable(
  'stock_item',
  {
    ...recordColumns,
    locationId: text().notNull(),
    productId: text().notNull(),
    qty: integer().notNull(),
    countedAt: text(),
  },
  (table) => [index('stock_item_pair').on(table.locationId, table.productId)],
);

export const stockItemType = syncedTable({
  name: 'stockItem',
  schema: stockItemSchema,
  table: stockItems,
});

export const stockMoves = sqliteTable(
  'stock_move',
  {
    ...recordColumns,
    ...placeColumns,
    from: text(),
    to: text(),
    productId: text().notNull(),
    qty: integer().notNull(),
    type: text().$type<StockMove['type']>().notNull(),
    movedAt: text().notNull(),
    userId: text().notNull(),
    reason: text().notNull(),
    counted: integer(),
    source: text().$type<StockMove['source']>(),
    sourceId: text(),
  },
  (table) => [index('stock_move_product').on(table.productId)],
);

export const stockMoveType = syncedTable({
  name: 'stockMove',
  schema: stockMoveSchema,
  table: stockMoves,
  closedWhen: sql`true`,
  keptDays: STOCK_HISTORY_DAYS,
});
