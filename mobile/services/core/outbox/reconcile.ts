import { groupBy, type Fields, type RecordSet, type RecordTable } from '@shelfround/domain';
import { and, eq, ne, notExists, sql } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import { localChanges, outbox, serverCopies } from '../../tables/sync';
import type { Db } from '../database';
import { recordOf, writeTable } from '../pulledTable';
import { isIn } from '../queries';
import { deleteRows, keyOf, writeRows, type SyncedTable } from '../syncedTable';
import { hasDelta, patched } from './patches';

// A row with unsent ops is always the server's copy with the queued changes on top. So a pull
// never undoes unsent work, and a refused edit gives way to what the server really holds.

/** The server's version of each row, by id. Null where it has none for this user. */
type Copies = Map<string, Fields | null>;

type Change = { patch: Fields | null; status: string };

function withChanges(record: Fields | null, changes: Change[]): Fields | null {
  return changes.reduce(
    (row, { patch, status }) => patched(row, patch, status !== 'queued'),
    record,
  );
}

async function storedCopies(db: Db, type: SyncedTable, ids: string[]): Promise<Copies> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .select()
    .from(serverCopies)
    .where(and(eq(serverCopies.entity, type.name), isIn(serverCopies.recordId, ids)));
  return new Map(rows.map(({ recordId, record }) => [recordId, record]));
}

/** Keeps the copies that are still needed, and turns each of `rows` into what the phone shows. */
async function overlayUnsent(db: Db, type: SyncedTable, rows: Copies): Promise<void> {
  const ids = [...rows.keys()];
  const changes = await db
    .select({ recordId: localChanges.recordId, patch: localChanges.patch, status: outbox.status })
    .from(localChanges)
    .innerJoin(outbox, eq(outbox.id, localChanges.opId))
    .where(and(eq(localChanges.entity, type.name), isIn(localChanges.recordId, ids)))
    .orderBy(outbox.position);
  await db
    .delete(serverCopies)
    .where(and(eq(serverCopies.entity, type.name), isIn(serverCopies.recordId, ids)));

  for (const [recordId, unsent] of groupBy(changes, (change) => change.recordId)) {
    const record = rows.get(recordId) ?? null;
    await db.insert(serverCopies).values({ entity: type.name, recordId, record });
    if (record) {
      const queued = unsent.filter(({ status }) => status === 'queued');
      rows.set(recordId, withChanges(record, queued));
    } else if (unsent.some(({ patch }) => hasDelta(patch))) {
      // Built afresh, to leave refused deltas out. If the changes are no whole row, it is gone.
      rows.set(recordId, type.schema.safeParse(withChanges(null, unsent)).data ?? null);
    } else {
      // With no copy to build on, the row stays as its author left it.
      rows.delete(recordId);
    }
  }
}

type Touched = [entity: string, recordId: string, isAcceptedOwn: 0 | 1 | null];

/** Gives the rows that these ops changed, and forgets the changes of those that are done with. */
async function takeChanges(db: Db, opIds: string[]): Promise<Touched[]> {
  if (opIds.length === 0) return [];
  const { opId, entity, recordId } = localChanges;
  const [isTheirs, isItsOp] = [isIn(opId, opIds), eq(outbox.id, opId)];
  const isAcceptedOwn = sql`${and(eq(outbox.status, 'accepted'), eq(outbox.recordId, recordId))}`;
  const touched = await db
    .select({ entity, recordId, isAcceptedOwn })
    .from(localChanges)
    .leftJoin(outbox, isItsOp)
    .where(isTheirs)
    .values();
  const unsent = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(isItsOp, ne(outbox.status, 'accepted')));
  await db.delete(localChanges).where(and(isTheirs, notExists(unsent)));
  return touched as Touched[];
}

type News = {
  records?: RecordSet;
  tables?: Record<string, RecordTable>;
  removed?: Record<string, string[]>;
  /** Ops whose status has just changed, or that have left the outbox. */
  touchedBy?: string[];
};

/** Stores what the server sent or removed, and drops the local changes of ops that are done with. */
export async function reconcile(
  db: Db,
  { records = {}, tables = {}, removed = {}, touchedBy = [] }: News,
): Promise<void> {
  const touched = groupBy(await takeChanges(db, touchedBy), ([entity]) => entity);
  const withCopies = new Set(
    (await db.selectDistinct({ entity: serverCopies.entity }).from(serverCopies)).map(
      (copy) => copy.entity,
    ),
  );

  for (const type of SYNCED_TABLES) {
    const rows: Copies = new Map(removed[type.name]?.map((id) => [id, null]));
    const add = (record: Fields): unknown => rows.set(keyOf(type, record), record);
    records[type.name]?.forEach(add);
    const table = tables[type.name];
    if (table && !withCopies.has(type.name)) await writeTable(db, type, table);
    else table?.rows.forEach((row) => add(recordOf(type, table, row)));
    const changes = touched.get(type.name) ?? [];
    if (rows.size + changes.length === 0) continue;

    if (withCopies.has(type.name)) {
      // The server sends back an accepted op's record unless it is gone, or no longer this user's to see.
      for (const [, id, isAcceptedOwn] of changes)
        if (isAcceptedOwn && !rows.has(id)) rows.set(id, null);
      const unnamed = changes.map(([, id]) => id).filter((id) => !rows.has(id));
      (await storedCopies(db, type, unnamed)).forEach((copy, id) => rows.set(id, copy));
      await overlayUnsent(db, type, rows);
    }
    await deleteRows(
      db,
      type,
      [...rows.keys()].filter((id) => !rows.get(id)),
    );
    await writeRows(
      db,
      type,
      [...rows.values()].filter((row) => row !== null),
    );
  }
}
