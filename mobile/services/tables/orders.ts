import {
  orderSchema,
  type OrderEvent,
  type OrderFlag,
  type OrderLine,
  type OrderStatus,
} from '@shelfround/domain';
import { inArray, sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { handoverColumns, numberSearchColumn, placeColumns, recordColumns } from './columns';
import { stemIndex } from './indexes';

export const orders = sqliteTable(
  'order',
  {
    ...recordColumns,
    ...placeColumns,
    ...handoverColumns,
    ...numberSearchColumn,
    number: text(),
    customerId: text().notNull(),
    visitId: text(),
    userId: text().notNull(),
    orderedAt: text().notNull(),
    lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull(),
    total: real().notNull(),
    deliveredTotal: real(),
    note: text().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    flags: text({ mode: 'json' }).$type<OrderFlag[]>().notNull().default([]),
    history: text({ mode: 'json' }).$type<OrderEvent[]>().notNull().default([]),
  },
  (table) => [
    // A search goes through either of these without reading a row.
    index('order_time').on(table.orderedAt, table.search, table.customerId),
    index('order_customer').on(table.customerId, table.status, table.orderedAt, table.search),
    stemIndex('order_stem', table.search),
    index('order_status').on(table.status, table.orderedAt),
    // Adds up the month's sales without reading a row.
    index('order_sold')
      .on(table.userId, table.orderedAt, table.total, table.deliveredTotal)
      .where(sql`status NOT IN ('draft', 'cancelled')`),
  ],
);

export const orderType = syncedTable({
  name: 'order',
  schema: orderSchema,
  table: orders,
  searchFields: ['number'],
  closedWhen: inArray(orders.status, ['delivered', 'partially_delivered', 'cancelled']),
});

/** One for each customer. Drafts never sync, and no pull touches this table. */
export const orderDrafts = sqliteTable('order_draft', {
  customerId: text().primaryKey(),
  customerName: text().notNull(),
  lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull(),
  note: text().notNull(),
});
export type OrderDraft = typeof orderDrafts.$inferSelect;
