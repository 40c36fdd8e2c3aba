import { visitSchema, type VisitFlag, type VisitStatus } from '@shelfround/domain';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';
import { expression } from './indexes';

/** A query must say it in the same words to use `visit_open`. */
export const IS_OPEN_VISIT = sql`status in ('in_progress', 'paused')`;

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
    index('visit_open').on(table.userId).where(IS_OPEN_VISIT),
    index('visit_customer').on(
      table.customerId,
      ...expression('coalesce("checkInAt", "plannedAt")'),
      table.status,
    ),
    // Answers the month's KPIs without reading a row.
    index('visit_made')
      .on(
        table.userId,
        ...expression('coalesce("checkInAt", "checkOutAt", "plannedAt")'),
        table.customerId,
        table.storeScore,
      )
      .where(sql`status = 'completed'`),
  ],
);

export const visitType = syncedTable({
  name: 'visit',
  schema: visitSchema,
  table: visits,
  closedWhen: or(
    inArray(visits.status, ['completed', 'skipped']),
    and(eq(visits.status, 'planned'), lt(visits.plannedAt, sql.placeholder('historyStart'))),
  ),
});
