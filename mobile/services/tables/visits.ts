import { visitSchema, type VisitFlag, type VisitStatus } from '@shelfround/domain';
import { inArray } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';

export const visits = sqliteTable(
  'visit',
  {
    ...recordColumns,
    customerId: text().notNull(),
    userId: text().notNull(),
    plannedAt: text().notNull(),
    order: integer().notNull(),
    status: text().$type<VisitStatus>().notNull(),
    unplanned: integer({ mode: 'boolean' }).notNull(),
    checkInAt: text(),
    checkOutAt: text(),
    checkInLat: real(),
    checkInLng: real(),
    checkInDistanceM: real(),
    checkInAccuracyM: real(),
    outOfRangeReason: text(),
    skipReason: text(),
    storeScore: real(),
    flags: text({ mode: 'json' }).$type<VisitFlag[]>().notNull().default([]),
  },
  (table) => [
    index('visit_day').on(table.userId, table.plannedAt),
    index('visit_customer').on(table.customerId),
  ],
);

export const visitType = syncedTable({
  name: 'visit',
  schema: visitSchema,
  table: visits,
  closedWhen: inArray(visits.status, ['completed', 'skipped']),
});
