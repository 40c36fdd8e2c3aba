import { refusedOpSchema, type Fields, type OpKind, type RefusedOp } from '@shelfround/domain';
import { eq, ne, or } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { recordColumns } from './columns';

export const localState = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/** This phone's ops, in the order made. Accepted ones are kept a while, in case the server is restored. */
export const outbox = sqliteTable(
  'outbox',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    entity: text().notNull(),
    op: text().$type<OpKind>().notNull(),
    recordId: text().notNull(),
    payload: text({ mode: 'json' }).$type<Fields>().notNull(),
    /** Names the work for its author, even once its customer has left the phone. */
    label: text().notNull(),
    status: text().$type<'queued' | 'failed' | 'accepted'>().notNull(),
    attempts: integer().notNull().default(0),
    code: text(),
    message: text(),
    createdAt: text().notNull(),
    acceptedAt: text(),
  },
  (table) => [index('outbox_status').on(table.status), index('outbox_record').on(table.recordId)],
);
export type OutboxOp = typeof outbox.$inferSelect;

/** What each unsent op did to local rows. A null patch deletes the row. */
export const localChanges = sqliteTable(
  'local_change',
  {
    opId: text().notNull(),
    entity: text().notNull(),
    recordId: text().notNull(),
    patch: text({ mode: 'json' }).$type<Fields>(),
  },
  (table) => [
    primaryKey({ columns: [table.opId, table.entity, table.recordId] }),
    index('local_change_record').on(table.recordId),
  ],
);

/** For each row with local changes, the server's version of it. Null if the server has none for us. */
export const serverCopies = sqliteTable(
  'server_copy',
  {
    entity: text().notNull(),
    recordId: text().notNull(),
    record: text({ mode: 'json' }).$type<Fields>(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** During a pull from the start: the rows that have not come again yet. */
export const unconfirmed = sqliteTable(
  'unconfirmed',
  { entity: text().notNull(), recordId: text().notNull() },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

export const refusedOps = sqliteTable('refused_op', {
  ...recordColumns,
  userId: text().notNull(),
  status: text().$type<RefusedOp['status']>().notNull(),
  outcome: text(),
  withdrawn: integer({ mode: 'boolean' }).notNull(),
});

export const refusedOpType = syncedTable({
  name: 'refusedOp',
  schema: refusedOpSchema,
  table: refusedOps,
  closedWhen: or(ne(refusedOps.status, 'open'), eq(refusedOps.withdrawn, true)),
});
