import { decisionSchema, type AttentionAction } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';

export const decisions = sqliteTable(
  'decision',
  {
    ...recordColumns,
    userId: text(),
    deciderId: text().notNull(),
    entity: text().notNull(),
    recordId: text(),
    label: text().notNull(),
    amount: real(),
    action: text().$type<AttentionAction>().notNull(),
    note: text().notNull(),
    seal: text().notNull().default(''),
  },
  (table) => [index('decision_record').on(table.recordId)],
);

export const decisionType = syncedTable({
  name: 'decision',
  schema: decisionSchema,
  table: decisions,
  closedWhen: sql`true`,
});
