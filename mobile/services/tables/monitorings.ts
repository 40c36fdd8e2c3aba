import { answerSchema, monitoringSchema, type Answer, type Question } from '@shelfround/domain';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, recordColumns, searchColumn, visitWorkColumns } from './columns';

export const monitorings = sqliteTable('monitoring', {
  ...recordColumns,
  ...searchColumn,
  ...deletedColumn,
  name: text().notNull(),
  campaignId: text(),
  categories: text({ mode: 'json' }).$type<string[]>().notNull(),
  questions: text({ mode: 'json' }).$type<Question[]>().notNull(),
});

export const monitoringType = syncedTable({
  name: 'monitoring',
  schema: monitoringSchema,
  table: monitorings,
  searchFields: ['name'],
});

export const answers = sqliteTable(
  'answer',
  {
    ...visitWorkColumns,
    monitoringId: text().notNull(),
    questionId: text().notNull(),
    productId: text(),
    category: text(),
    value: text().notNull(),
    photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    source: text().$type<Answer['source']>().notNull(),
    previousValue: text(),
    previousAt: text(),
  },
  (table) => [
    index('answer_visit').on(table.visitId),
    index('answer_topic').on(table.customerId, table.questionId, table.productId),
  ],
);

export const answerType = syncedTable({ name: 'answer', schema: answerSchema, table: answers });
