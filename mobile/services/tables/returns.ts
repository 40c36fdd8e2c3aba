import { returnSchema, type Return, type ReturnStatus } from '@shelfround/domain';
import { ne } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { numberSearchColumn, placeColumns, recordColumns } from './columns';

export const returns = sqliteTable(
  'return',
  {
    ...recordColumns,
    ...placeColumns,
    ...numberSearchColumn,
    number: text(),
    customerId: text().notNull(),
    productId: text().notNull(),
    qty: integer().notNull(),
    reason: text().$type<Return['reason']>().notNull(),
    note: text().notNull(),
    invoiceId: text(),
    orderId: text(),
    sellerId: text(),
    visitId: text(),
    vanId: text(),
    amount: real().notNull(),
    status: text().$type<ReturnStatus>().notNull(),
    returnedAt: text().notNull(),
    userId: text().notNull(),
  },
  (table) => [
    // A search goes through this without reading a row.
    index('return_time').on(table.returnedAt, table.search, table.customerId, table.productId),
    index('return_customer').on(table.customerId),
  ],
);

export const returnType = syncedTable({
  name: 'return',
  schema: returnSchema,
  table: returns,
  searchFields: ['number'],
  closedWhen: ne(returns.status, 'pending'),
});
