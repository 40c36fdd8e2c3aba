import { paymentReversalSchema, paymentSchema, type PaymentMethod } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { numberSearchColumn, placeColumns, recordColumns } from './columns';

export const payments = sqliteTable(
  'payment',
  {
    ...recordColumns,
    ...placeColumns,
    ...numberSearchColumn,
    collectionId: text().notNull(),
    number: text(),
    customerId: text().notNull(),
    invoiceId: text(),
    amount: real().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    chequeNumber: text(),
    chequeDate: text(),
    receivedAt: text().notNull(),
    userId: text().notNull(),
    visitId: text(),
  },
  (table) => [
    // A search goes through this without reading a row.
    index('payment_time').on(table.receivedAt, table.search, table.customerId),
    index('payment_customer').on(table.customerId),
    index('payment_collection').on(table.collectionId),
  ],
);

export const paymentType = syncedTable({
  name: 'payment',
  schema: paymentSchema,
  table: payments,
  searchFields: ['number', 'chequeNumber'],
  closedWhen: sql`true`,
});

export const paymentReversals = sqliteTable(
  'payment_reversal',
  {
    ...recordColumns,
    paymentId: text().notNull(),
    customerId: text().notNull(),
    invoiceId: text(),
    amount: real().notNull(),
    reason: text().notNull(),
    refunded: integer({ mode: 'boolean' }).notNull(),
    reversedAt: text().notNull(),
    userId: text().notNull(),
  },
  (table) => [index('payment_reversal_payment').on(table.paymentId)],
);

export const paymentReversalType = syncedTable({
  name: 'paymentReversal',
  schema: paymentReversalSchema,
  table: paymentReversals,
  closedWhen: sql`true`,
});
