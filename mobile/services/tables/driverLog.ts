import { driverLogEntrySchema, type DriverLogEntry } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { placeColumns, recordColumns } from './columns';

export const driverLog = sqliteTable('driver_log_entry', {
  ...recordColumns,
  ...placeColumns,
  userId: text().notNull(),
  date: text().notNull(),
  odoStart: integer().notNull(),
  odoEnd: integer(),
  fuelLitres: real(),
  fuel: text({ mode: 'json' }).$type<DriverLogEntry['fuel']>().notNull(),
  trips: text({ mode: 'json' }).$type<DriverLogEntry['trips']>().notNull(),
  notes: text().notNull(),
});

export const driverLogEntryType = syncedTable({
  name: 'driverLogEntry',
  schema: driverLogEntrySchema,
  table: driverLog,
  closedWhen: sql`true`,
});
