import { LONGEST_ABSENCE_DAYS, type PullPage } from '@shelfround/domain';
import dayjs from 'dayjs';
import { and, eq } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import { unconfirmed } from '../../tables/sync';
import { savedClockOffset } from '../clock';
import type { Db } from '../database';
import { reconcile } from '../outbox/reconcile';
import { keysOf } from '../pulledTable';
import { isIn } from '../queries';
import type { Store } from '../store';
import { deferIndexes, restoreIndexes } from './deferredIndexes';
import type { PageFetcher, Pages } from './PageFetcher';
import { prunedAt } from './prune';
import { lastSyncedAt, pullPosition } from './pullPosition';
import { dropUnconfirmed, restartPull, startNewEpoch } from './restart';

async function confirm(db: Db, { tables }: PullPage): Promise<void> {
  for (const type of SYNCED_TABLES) {
    const table = tables?.[type.name];
    const ids = table && keysOf(type, table);
    if (ids)
      await db
        .delete(unconfirmed)
        .where(and(eq(unconfirmed.entity, type.name), isIn(unconfirmed.recordId, ids)));
  }
}

async function applyPages({ db, clock }: Store, pages: Pages, isFirst: boolean): Promise<void> {
  const { cursor, view, epoch, more } = pages.at(-1) as PullPage;
  const isConfirming = await db.select().from(unconfirmed).limit(1).get();
  if (more && isFirst) await deferIndexes(db);
  for (const page of pages) {
    await reconcile(db, { tables: page.tables, removed: page.removed });
    if (isConfirming) await confirm(db, page);
    // The finished request lingers until a full collection, and would keep every record with it.
    page.tables = {};
  }
  if (!more) {
    await restoreIndexes(db);
    if (isConfirming) await dropUnconfirmed(db);
    await lastSyncedAt.set(db, clock.now());
  }
  // An absence ends only with the last page: until then, old evictions may still be unread.
  const behindSince = more ? (await pullPosition.get(db)).pulledAt : undefined;
  await pullPosition.set(db, { cursor, view, epoch, pulledAt: behindSince ?? clock.now() });
  await savedClockOffset.set(db, clock.offsetMs);
}

/** Saves the next pages together with their cursor, and tells whether more follow. */
export async function pullPages(store: Store, fetcher: PageFetcher): Promise<boolean> {
  const { cursor, view, epoch, pulledAt } = await pullPosition.get(store.db);
  const wasLongAway =
    pulledAt && dayjs(store.clock.now()).diff(pulledAt, 'day') > LONGEST_ABSENCE_DAYS;
  const pages = await fetcher.after(cursor);

  const isRestored = epoch && epoch !== pages[0].epoch;
  if (isRestored || wasLongAway || (view && view !== pages[0].view)) {
    await store.transaction(({ db }) => (isRestored ? startNewEpoch(db) : restartPull(db)));
    return true;
  }
  const { more } = pages.at(-1) as PullPage;
  const isFirst = !(await lastSyncedAt.get(store.db));
  const options = { isRepeatable: true, isBulk: isFirst };
  await store.transaction((tx) => applyPages(tx, pages, isFirst), options);
  // The server sent nothing that is due for pruning. As a write of its own, this also restarts
  // the log that the indexes filled, which the next start would otherwise read and copy again.
  if (isFirst && !more)
    await store.transaction(({ db, clock }) => prunedAt.set(db, clock.now()), options);
  return more;
}
