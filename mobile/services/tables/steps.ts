import {
  activityStepSchema,
  visitTemplateSchema,
  type ActivityStep,
  type StepType,
  type TemplateStep,
} from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns, searchColumn } from './columns';

export const steps = sqliteTable(
  'activityStep',
  {
    ...recordColumns,
    visitId: text().notNull(),
    customerId: text().notNull(),
    userId: text().notNull(),
    type: text().$type<StepType>().notNull(),
    mandatory: integer({ mode: 'boolean' }).notNull(),
    monitoringId: text(),
    subjectId: text(),
    title: text().notNull(),
    order: integer().notNull(),
    status: text().$type<ActivityStep['status']>().notNull(),
    reason: text(),
  },
  (table) => [index('step_visit').on(table.visitId)],
);

export const stepType = syncedTable({
  name: 'activityStep',
  schema: activityStepSchema,
  table: steps,
  closedWhen: sql`true`,
});

export const visitTemplates = sqliteTable('visitTemplate', {
  ...recordColumns,
  ...searchColumn,
  name: text().notNull(),
  territoryId: text().notNull(),
  steps: text({ mode: 'json' }).$type<TemplateStep[]>().notNull(),
});

export const visitTemplateType = syncedTable({
  name: 'visitTemplate',
  schema: visitTemplateSchema,
  table: visitTemplates,
  searchFields: ['name'],
});
