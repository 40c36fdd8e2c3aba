import { awaitsOffice, Refusal, timedId } from '@shelfround/domain';
import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import { heldFiles } from '../../tables/attachments';
import { localChanges, outbox, refusedOpType, type OutboxOp } from '../../tables/sync';
import type { Db } from '../database';
import type { Store } from '../store';
import { reconcile } from './reconcile';

export type UnsentState = 'queued' | 'failed' | null;

export const IS_UNSENT = inArray(outbox.status, ['queued', 'failed']);

/** For a query: whether the row with this id has work that the server has not taken. A failure shows first. */
export function unsentState(id: Column): SQL<UnsentState> {
  // Nested, because drizzle drops table names from the top level of a one-table select.
  const changes = sql`from ${localChanges} join ${outbox} on ${outbox.id} = ${localChanges.opId} where ${localChanges.recordId} = ${id}`;
  return sql`(select min(status) ${changes})`;
}

/** Ops and files. */
export async function countUnsent({ db }: Store): Promise<{ queued: number; failed: number }> {
  const countOf = async (status: 'queued' | 'failed'): Promise<number> =>
    (await db.$count(outbox, eq(outbox.status, status))) +
    (await db.$count(heldFiles, eq(heldFiles.status, status)));
  return { queued: await countOf('queued'), failed: await countOf('failed') };
}

/** Failed ops first, then queued ones, each in the order made. */
export function listUnsent({ db }: Store, { limit }: { limit: number }): Promise<OutboxOp[]> {
  return db
    .select()
    .from(outbox)
    .where(IS_UNSENT)
    .orderBy(outbox.status, outbox.position)
    .limit(limit);
}

export function listFailuresOf({ db }: Store, recordId: string): Promise<OutboxOp[]> {
  return db
    .select()
    .from(outbox)
    .where(and(eq(outbox.recordId, recordId), eq(outbox.status, 'failed')))
    .orderBy(outbox.position);
}

/** Puts ops back in the queue, in their first order and under the same ids. */
export async function requeue(db: Db, which: SQL | undefined): Promise<void> {
  const ops = await db.select({ id: outbox.id }).from(outbox).where(which);
  if (ops.length === 0) return;
  await db.update(outbox).set({ status: 'queued' }).where(which);
  await reconcile(db, { touchedBy: ops.map(({ id }) => id) });
}

export function retryOp(store: Store, id: string): Promise<void> {
  return store.transaction(({ db }) =>
    requeue(db, and(eq(outbox.id, id), eq(outbox.status, 'failed'))),
  );
}

/** Tells the server not to apply, by itself, the copy that it kept of a refused op. */
export async function withdraw(tx: Store, { id, label }: OutboxOp): Promise<void> {
  const createdAt = tx.clock.now();
  await tx.db.insert(outbox).values({
    // Ahead of the whole queue, since any op in it could wake the refused one.
    position: sql`(select coalesce(min(position), 0) - 1 from ${outbox})`,
    id: timedId(tx.newId()),
    entity: refusedOpType.name,
    op: 'update',
    recordId: id,
    payload: { id, withdrawn: true, updatedAt: createdAt },
    label,
    status: 'queued',
    createdAt,
  });
}

export function mayDiscard(op: OutboxOp): boolean {
  return op.code === 'settled' || !awaitsOffice(op);
}

export function discardOp(store: Store, id: string): Promise<void> {
  return store.transaction(async (tx) => {
    const [op] = await tx.db
      .delete(outbox)
      .where(and(eq(outbox.id, id), eq(outbox.status, 'failed')))
      .returning();
    if (op && !mayDiscard(op))
      throw new Refusal('awaits_office', 'This stays until the office has settled it.', 409);
    await reconcile(tx.db, { touchedBy: [id] });
    if (op && op.entity !== refusedOpType.name) await withdraw(tx, op);
  });
}
