import {
  planogramCheckSchema,
  planogramSchema,
  type Slot,
  type SlotResult,
} from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, recordColumns, searchColumn, visitWorkColumns } from './columns';

export const planograms = sqliteTable(
  'planogram',
  {
    ...recordColumns,
    ...searchColumn,
    ...deletedColumn,
    name: text().notNull(),
    customerId: text(),
    imageId: text().notNull(),
    slots: text({ mode: 'json' }).$type<Slot[]>().notNull(),
  },
  (table) => [index('planogram_customer').on(table.customerId)],
);

export const planogramType = syncedTable({
  name: 'planogram',
  schema: planogramSchema,
  table: planograms,
  searchFields: ['name'],
});

export const planogramChecks = sqliteTable(
  'planogram_check',
  {
    ...visitWorkColumns,
    planogramId: text().notNull(),
    planogramAt: text(),
    slotResults: text({ mode: 'json' }).$type<SlotResult[]>().notNull(),
    photoId: text(),
    score: real().notNull(),
    finished: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('planogram_check_visit').on(table.visitId)],
);

export const planogramCheckType = syncedTable({
  name: 'planogramCheck',
  schema: planogramCheckSchema,
  table: planogramChecks,
  closedWhen: sql`true`,
});
