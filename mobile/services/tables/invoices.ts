import { invoiceSchema, type OrderLine } from '@shelfround/domain';
import { eq, sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { numberSearchColumn, recordColumns } from './columns';
import { stemIndex } from './indexes';

/** `paid` includes this phone's queued payments. */
export const invoices = sqliteTable(
  'invoice',
  {
    ...recordColumns,
    ...numberSearchColumn,
    customerId: text().notNull(),
    number: text().notNull(),
    amount: real().notNull(),
    paid: real().notNull(),
    issueDate: text(),
    dueDate: text().notNull(),
    lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull().default([]),
    orderId: text(),
    userId: text(),
  },
  (table) => [
    // A search goes through either of these without reading a row.
    index('invoice_customer').on(
      table.customerId,
      table.dueDate,
      table.search,
      table.paid,
      table.amount,
    ),
    index('invoice_due').on(table.dueDate, table.search, table.customerId),
    stemIndex('invoice_stem', table.search),
    index('invoice_open')
      .on(table.dueDate)
      .where(sql`paid < amount`),
    index('invoice_order')
      .on(table.orderId)
      .where(sql`"orderId" IS NOT NULL`),
  ],
);

export const invoiceType = syncedTable({
  name: 'invoice',
  schema: invoiceSchema,
  table: invoices,
  searchFields: ['number'],
  closedWhen: eq(invoices.paid, invoices.amount),
});
