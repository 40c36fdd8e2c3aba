import { campaignSchema } from '@shelfround/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns, searchColumn } from './columns';

export const campaigns = sqliteTable('campaign', {
  ...recordColumns,
  ...searchColumn,
  name: text().notNull(),
  start: text().notNull(),
  end: text().notNull(),
  territoryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  monitoringIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const campaignType = syncedTable({
  name: 'campaign',
  schema: campaignSchema,
  table: campaigns,
  searchFields: ['name'],
});
