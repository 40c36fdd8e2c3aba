import { assortmentItemSchema, assortmentSchema, type AssortmentStatus } from '@shelfround/domain';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, recordColumns, searchColumn } from './columns';

export const assortments = sqliteTable('assortment', {
  ...recordColumns,
  ...searchColumn,
  ...deletedColumn,
  name: text().notNull(),
});

export const assortmentType = syncedTable({
  name: 'assortment',
  schema: assortmentSchema,
  table: assortments,
  searchFields: ['name'],
});

export const assortmentItems = sqliteTable(
  'assortment_item',
  {
    ...recordColumns,
    assortmentId: text().notNull(),
    productId: text().notNull(),
    status: text().$type<AssortmentStatus>().notNull(),
  },
  (table) => [index('assortment_item_pair').on(table.assortmentId, table.productId)],
);

export const assortmentItemType = syncedTable({
  name: 'assortmentItem',
  schema: assortmentItemSchema,
  table: assortmentItems,
});
