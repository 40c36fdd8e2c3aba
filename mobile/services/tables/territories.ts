import { territorySchema, type Polygon } from '@shelfround/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns, searchColumn } from './columns';

export const territories = sqliteTable('territory', {
  ...recordColumns,
  ...searchColumn,
  name: text().notNull(),
  code: text(),
  parentId: text(),
  ancestorIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  polygon: text({ mode: 'json' }).$type<Polygon>(),
});

export const territoryType = syncedTable({
  name: 'territory',
  schema: territorySchema,
  table: territories,
  searchFields: ['name', 'code'],
});
