import { creditSchema, creditUseSchema } from '@shelfround/domain';
import { eq, sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';

export const credits = sqliteTable(
  'credit',
  { ...recordColumns, customerId: text().notNull(), amount: real().notNull() },
  (table) => [index('credit_customer').on(table.customerId)],
);

export const creditType = syncedTable({
  name: 'credit',
  schema: creditSchema,
  table: credits,
  closedWhen: eq(credits.amount, 0),
});

export const creditUses = sqliteTable(
  'credit_use',
  {
    ...recordColumns,
    customerId: text().notNull(),
    invoiceId: text().notNull(),
    amount: real().notNull(),
    usedAt: text().notNull(),
    userId: text().notNull(),
  },
  (table) => [index('credit_use_customer').on(table.customerId)],
);

export const creditUseType = syncedTable({
  name: 'creditUse',
  schema: creditUseSchema,
  table: creditUses,
  closedWhen: sql`true`,
});
