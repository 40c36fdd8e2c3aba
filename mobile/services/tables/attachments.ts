import { attachmentSchema } from '@shelfround/domain';
import { and, eq, notInArray, or } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, placeColumns, recordColumns } from './columns';

export const attachments = sqliteTable(
  'attachment',
  {
    ...recordColumns,
    ...placeColumns,
    ...deletedColumn,
    ownerType: text().notNull(),
    ownerId: text().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    storageKey: text().notNull(),
    uploaded: integer({ mode: 'boolean' }).notNull(),
    customerId: text(),
    userId: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('attachment_owner').on(table.ownerType, table.ownerId)],
);

export const attachmentType = syncedTable({
  name: 'attachment',
  schema: attachmentSchema,
  table: attachments,
  closedWhen: or(
    eq(attachments.deleted, true),
    and(
      eq(attachments.uploaded, true),
      notInArray(attachments.ownerType, ['customer', 'planogram', 'product']),
    ),
  ),
});

/** The attachments whose file is on this phone. It never syncs. */
export const heldFiles = sqliteTable(
  'held_file',
  {
    /** The attachment's id. */
    id: text().primaryKey(),
    /** Never a path: iOS moves the app's folder at every update. */
    fileName: text().notNull(),
    status: text().$type<'queued' | 'failed' | 'uploaded' | 'downloaded'>().notNull(),
    label: text().notNull(),
    /** Why it failed. */
    message: text(),
    changedAt: text().notNull(),
  },
  (table) => [index('held_file_status').on(table.status, table.changedAt)],
);
export type HeldFile = typeof heldFiles.$inferSelect;
