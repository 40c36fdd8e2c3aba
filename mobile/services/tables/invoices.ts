import { invoiceSchema } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';

export const invoices = sqliteTable(
  'invoice',
  {
    ...recordColumns,
    customerId: text().notNull(),
    number: text().notNull(),
    amount: real().notNull(),
    paid: real().notNull(),
    dueDate: text().notNull(),
  },
  (table) => [index('invoice_customer').on(table.customerId)],
);

export const invoiceType = syncedTable({
  name: 'invoice',
  schema: invoiceSchema,
  table: invoices,
  closedWhen: eq(invoices.paid, invoices.amount),
});
