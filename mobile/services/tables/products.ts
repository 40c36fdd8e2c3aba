import { productSchema } from '@shelfround/domain';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, recordColumns, searchColumn } from './columns';

export const products = sqliteTable(
  'product',
  {
    ...recordColumns,
    ...searchColumn,
    ...deletedColumn,
    sku: text().notNull(),
    barcode: text(),
    name: text().notNull(),
    price: real().notNull(),
    unit: text().notNull(),
    category: text().notNull(),
  },
  (table) => [index('product_search').on(table.search)],
);

export const productType = syncedTable({
  name: 'product',
  schema: productSchema,
  table: products,
  searchFields: ['name', 'sku', 'barcode', 'category'],
});
