import { settingSchema, type Setting } from '@shelfround/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';

export const settings = sqliteTable('setting', {
  key: text().$type<Setting['key']>().primaryKey(),
  value: text().notNull(),
  updatedAt: text().notNull(),
});

export const settingType = syncedTable({ name: 'setting', schema: settingSchema, table: settings });
