import { parseOrRefuse, Refusal, type Fields, type OpKind } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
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

async function changeRow(tx: Store, opId: string, { type, id, patch }: Expected): Promise<void> {
  const row = await findRecord(tx, type, id);
  const key = { entity: type.name, recordId: id };
  await tx.db
    .insert(serverCopies)
    .values({ ...key, record: row })
    .onConflictDoNothing();
  await tx.db
    .insert(localChanges)
    .values({ ...key, opId, patch })
    .onConflictDoUpdate({
      target: [localChanges.opId, localChanges.entity, localChanges.recordId],
      set: { patch },
    });
  const shown = patched(row ?? null, patch);
  await (shown ? writeRows(tx.db, type, [shown]) : deleteRows(tx.db, type, [id]));
}

async function enqueue(
  tx: Store,
  type: SyncedTable,
  op: OpKind,
  payload: Fields,
  patch: Fields | null,
  { label, expected = [] }: OpDetails,
): Promise<void> {
  const [id, recordId] = [tx.newId(), keyOf(type, payload)];
  await tx.db.insert(outbox).values({
    id,
    entity: type.name,
    op,
    recordId,
    payload,
    label,
    status: 'queued',
    createdAt: tx.clock.now(),
  });
  for (const change of [{ type, id: recordId, patch }, ...expected])
    await changeRow(tx, id, change);
}

/** An edit is later than the version that it was made on, whatever this phone's clock says. */
function timeAfter(tx: Store, record: Fields): string {
  const [now, last] = [tx.clock.now(), record.updatedAt as string];
  return now > last ? now : last;
}

export function createRecord<T extends Fields, Input>(
  store: Store,
  type: SyncedTable<T, Input>,
  fields: NoInfer<NewRecord<Input>>,
  details: OpDetails,
): Promise<T> {
  return store.transaction(async (tx) => {
    const record = parseOrRefuse(type.schema, {
      ...fields,
      id: fields.id ?? tx.newId(),
      updatedAt: tx.clock.now(),
    });
    await enqueue(tx, type, 'create', record, record, details);
    return record;
  });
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

  const id = tx.newId();
  await tx.db
    .update(outbox)
    .set({ id, payload: record, status: 'queued', attempts: 0 })
    .where(eq(outbox.id, refused.id));
  await tx.db.update(localChanges).set({ opId: id }).where(eq(localChanges.opId, refused.id));
  await changeRow(tx, id, { type, id: recordId, patch: record });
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
    await enqueue(tx, type, 'update', payload, payload, details);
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
    await enqueue(
      tx,
      type,
      'delete',
      payload,
      'deleted' in record ? { deleted: true } : null,
      details,
    );
  });
}
