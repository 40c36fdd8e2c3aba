import { userSchema, type Role } from '@shelfround/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns, searchColumn } from './columns';

export const users = sqliteTable('user', {
  ...recordColumns,
  ...searchColumn,
  name: text().notNull(),
  role: text().$type<Role>().notNull(),
  territoryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});

export const userType = syncedTable({
  name: 'user',
  schema: userSchema,
  table: users,
  searchFields: ['name'],
});
