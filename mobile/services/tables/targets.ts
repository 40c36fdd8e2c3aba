import { targetSchema, type TargetMetric } from '@shelfround/domain';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';

export const targets = sqliteTable('target', {
  ...recordColumns,
  userId: text().notNull(),
  metric: text().$type<TargetMetric>().notNull(),
  goal: real().notNull(),
  period: text().notNull(),
});

export const targetType = syncedTable({ name: 'target', schema: targetSchema, table: targets });
