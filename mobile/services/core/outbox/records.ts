import {
  chunks,
  parseOrRefuse,
  Refusal,
  timedId,
  type Fields,
  type OpKind,
} from '@shelfround/domain';
import { eq, sql } from 'drizzle-orm';
import { localChanges, outbox, serverCopies } from '../../tables/sync';
import type { Store } from '../store';
import { deleteRows, keyOf, readRows, writeRows, type SyncedTable } from '../syncedTable';
import { patched } from './patches';
import { listFailuresOf, withdraw } from './status';

// The only way to write a synced row: each write commits together with its op.

/**
 * A row that the server will write because of an op. The phone shows it meanwhile. A figure that
 * others change too takes a `delta`; if its row may not exist yet, the patch has every field.
 */
export type Expected = { type: SyncedTable; id: string; patch: Fields | null };

export type OpDetails = {
  /** Names the work in the sync status, such as "K7M2Q-O12 · Corner Market". */
  label: string;
  expected?: Expected[];
};

export type NewRecord<Input> = Omit<Input, 'id' | 'updatedAt'> & { id?: string };

type Change = { opId: string; recordId: string; patch: Fields | null };
type Write = OpDetails & { payload: Fields; patch: Fields | null };

const OPS_PER_INSERT = 100;

export async function findRecord<T extends Fields>(
  { db }: Store,
  type: SyncedTable<T>,
  id: string,
): Promise<T | undefined> {
  return (await readRows(db, type, [id]))[0];
}

export async function getRecord<T extends Fields>(
  store: Store,
  type: SyncedTable<T>,
  id: string,
): Promise<T> {
  const record = await findRecord(store, type, id);
  if (!record)
    throw new Refusal('gone', 'This is no longer on this phone. It was moved or removed.', 404);
  return record;
}

/** No two of the changes are to the same row. */
async function changeRows({ db }: Store, type: SyncedTable, changes: Change[]): Promise<void> {
  const entity = type.name;
  const ids = changes.map(({ recordId }) => recordId);
  const rows = new Map((await readRows(db, type, ids)).map((row) => [keyOf(type, row), row]));
  await db
    .insert(serverCopies)
    .values(ids.map((recordId) => ({ entity, recordId, record: rows.get(recordId) })))
    .onConflictDoNothing();
  await db
    .insert(localChanges)
    .values(changes.map((change) => ({ entity, ...change })))
    .onConflictDoUpdate({
      target: [localChanges.opId, localChanges.entity, localChanges.recordId],
      set: { patch: sql`excluded.patch` },
    });
  const shown = changes.map(({ recordId, patch }) => patched(rows.get(recordId) ?? null, patch));
  await writeRows(
    db,
    type,
    shown.filter((row) => row !== null),
  );
  await deleteRows(
    db,
    type,
    ids.filter((_, index) => !shown[index]),
  );
}

async function enqueue(tx: Store, type: SyncedTable, op: OpKind, writes: Write[]): Promise<void> {
  const common = { entity: type.name, op, status: 'queued', createdAt: tx.clock.now() } as const;
  for (const chunk of chunks(writes, OPS_PER_INSERT)) {
    const ops = chunk.map((write) => ({
      ...write,
      opId: timedId(tx.newId()),
      recordId: keyOf(type, write.payload),
    }));
    await tx.db.insert(outbox).values(
      ops.map(({ opId: id, recordId, payload, label }) => ({
        ...common,
        id,
        recordId,
        payload,
        label,
      })),
    );
    await changeRows(
      tx,
      type,
      ops.map(({ opId, recordId, patch }) => ({ opId, recordId, patch })),
    );
    for (const { opId, expected = [] } of ops) {
      for (const other of expected)
        await changeRows(tx, other.type, [{ opId, recordId: other.id, patch: other.patch }]);
    }
  }
}

/** An edit is later than the version that it was made on, whatever this phone's clock says. */
function timeAfter(tx: Store, record: Fields): string {
  const [now, last] = [tx.clock.now(), record.updatedAt as string];
  return now > last ? now : last;
}

/** One op each, in a few statements for all of them. */
export function createRecords<T extends Fields, Input>(
  store: Store,
  type: SyncedTable<T, Input>,
  wanted: (OpDetails & { fields: NoInfer<NewRecord<Input>> })[],
): Promise<T[]> {
  return store.transaction(async (tx) => {
    const writes = wanted.map(({ fields, ...details }) => {
      const id = fields.id ?? tx.newId();
      const record = parseOrRefuse(type.schema, { ...fields, id, updatedAt: tx.clock.now() });
      return { ...details, payload: record, patch: record };
    });
    await enqueue(tx, type, 'create', writes);
    return writes.map(({ payload }) => payload);
  });
}

export async function createRecord<T extends Fields, Input>(
  store: Store,
  type: SyncedTable<T, Input>,
  fields: NoInfer<NewRecord<Input>>,
  details: OpDetails,
): Promise<T> {
  return (await createRecords(store, type, [{ fields, ...details }]))[0] as T;
}

/** The server has nothing to update if it refused the create, so a new create takes that op's place. */
async function correctRefusedCreate(
  tx: Store,
  type: SyncedTable,
  record: Fields,
): Promise<boolean> {
  const recordId = keyOf(type, record);
  const refused = (await listFailuresOf(tx, recordId)).find(({ op }) => op === 'create');
  if (!refused) return false;

  const id = timedId(tx.newId());
  await tx.db
    .update(outbox)
    .set({ id, payload: record, status: 'queued', attempts: 0 })
    .where(eq(outbox.id, refused.id));
  await tx.db.update(localChanges).set({ opId: id }).where(eq(localChanges.opId, refused.id));
  await changeRows(tx, type, [{ opId: id, recordId, patch: record }]);
  await withdraw(tx, refused);
  return true;
}

/** Sends only the fields that differ, so that it cannot undo someone else's edit of the others. */
export function updateRecord<T extends Fields>(
  store: Store,
  type: SyncedTable<T>,
  id: string,
  changes: NoInfer<Partial<T>>,
  details: OpDetails,
): Promise<T> {
  return store.transaction(async (tx) => {
    const before = await getRecord(tx, type, id);
    const record = parseOrRefuse(type.schema, {
      ...before,
      ...changes,
      updatedAt: timeAfter(tx, before),
    });
    const changed = Object.entries(record).filter(
      ([field, value]) =>
        field !== 'updatedAt' && JSON.stringify(value) !== JSON.stringify(before[field]),
    );
    if (changed.length === 0) return before;

    // A change of status is a further step in the work, never a correction of it.
    if (record.status === before.status && (await correctRefusedCreate(tx, type, record)))
      return record;

    const payload = {
      [type.key.name]: id,
      updatedAt: record.updatedAt,
      ...Object.fromEntries(changed),
    };
    await enqueue(tx, type, 'update', [{ ...details, payload, patch: payload }]);
    return record;
  });
}

/** Updates the record with this id, or creates it if there is none. */
export function saveRecord<T extends Fields, Input>(
  store: Store,
  type: SyncedTable<T, Input>,
  fields: NoInfer<NewRecord<Input>>,
  details: OpDetails,
): Promise<T> {
  return store.transaction(async (tx) =>
    fields.id && (await findRecord(tx, type, fields.id))
      ? updateRecord(tx, type, fields.id, fields as Fields as Partial<T>, details)
      : createRecord(tx, type, fields, details),
  );
}

/** A record with a `deleted` field is only marked, as on the server. */
export function deleteRecord<T extends Fields>(
  store: Store,
  type: SyncedTable<T>,
  id: string,
  details: OpDetails,
): Promise<void> {
  return store.transaction(async (tx) => {
    const record = await getRecord(tx, type, id);
    const payload = { [type.key.name]: id, updatedAt: timeAfter(tx, record) };
    const patch = 'deleted' in record ? { deleted: true } : null;
    await enqueue(tx, type, 'delete', [{ ...details, payload, patch }]);
  });
}
