import {
  dayCloseSchema,
  STOCK_HISTORY_DAYS,
  type DayClose,
  type DayReview,
  type DeclaredDocument,
  type Quantity,
} from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { placeColumns, recordColumns } from './columns';

export const dayCloses = sqliteTable('day_close', {
  ...recordColumns,
  ...placeColumns,
  userId: text().notNull(),
  date: text().notNull(),
  openedAt: text().notNull(),
  closedAt: text().notNull(),
  documents: text({ mode: 'json' }).$type<DeclaredDocument[]>().notNull(),
  cash: real().notNull(),
  cheques: real().notNull(),
  status: text().$type<DayClose['status']>().notNull(),
  review: text({ mode: 'json' }).$type<DayReview>(),
  checkerId: text(),
  checkedAt: text(),
  cashReceived: real(),
  chequesReceived: real(),
  vanCount: text({ mode: 'json' }).$type<Quantity[]>().notNull(),
  reason: text().notNull(),
});

export const dayCloseType = syncedTable({
  name: 'dayClose',
  schema: dayCloseSchema,
  table: dayCloses,
  closedWhen: eq(dayCloses.status, 'checked'),
  keptDays: STOCK_HISTORY_DAYS,
});
