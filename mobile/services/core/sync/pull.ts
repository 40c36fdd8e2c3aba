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
import type { PageFetcher } from './PageFetcher';
import { prunedAt } from './prune';
import { lastSyncedAt, pullPosition } from './pullPosition';
import { dropUnconfirmed, restartPull, startNewEpoch } from './restart';

/** Ids are random, so each commit rewrites most of a table's id index. */
const FIRST_COMMITS_APART_MS = 1000;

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

type Sequel = (page: PullPage) => Promise<PullPage | undefined>;

/** Tells whether more pages follow. */
async function applyPages(
  { db, clock }: Store,
  first: PullPage,
  sequel?: Sequel,
): Promise<boolean> {
  const isConfirming = await db.select().from(unconfirmed).limit(1).get();
  let last = first;
  for (let page: PullPage | undefined = first; page; page = await sequel?.(page)) {
    await reconcile(db, { tables: page.tables, removed: page.removed });
    if (isConfirming) await confirm(db, page);
    // The finished request lingers until a full collection, and would keep every record with it.
    page.tables = {};
    last = page;
  }
  const { cursor, view, epoch, more } = last;
  if (!more) {
    await restoreIndexes(db);
    if (isConfirming) await dropUnconfirmed(db);
    await lastSyncedAt.set(db, clock.now());
  }
  // An absence ends only with the last page: until then, old evictions may still be unread.
  const behindSince = more ? (await pullPosition.get(db)).pulledAt : undefined;
  await pullPosition.set(db, { cursor, view, epoch, pulledAt: behindSince ?? clock.now() });
  await savedClockOffset.set(db, clock.offsetMs);
  return more;
}

/** No screen reads yet, so indexes can wait, and one commit can take all the pages that come soon. */
async function applyFirstPages(tx: Store, first: PullPage, fetcher: PageFetcher): Promise<boolean> {
  if (first.more) await deferIndexes(tx.db);
  // The server sends nothing that is due for pruning.
  await prunedAt.set(tx.db, tx.clock.now());
  const deadline = performance.now() + FIRST_COMMITS_APART_MS;
  return applyPages(tx, first, (page) => fetcher.sequel(page, deadline));
}

/** Saves the next pages together with their cursor, and tells whether more follow. */
export async function pullPages(store: Store, fetcher: PageFetcher): Promise<boolean> {
  const { cursor, view, epoch, pulledAt } = await pullPosition.get(store.db);
  const wasLongAway =
    pulledAt && dayjs(store.clock.now()).diff(pulledAt, 'day') > LONGEST_ABSENCE_DAYS;
  const isFirst = !(await lastSyncedAt.get(store.db));
  const page = await fetcher.after(cursor, isFirst);

  const isRestored = epoch && epoch !== page.epoch;
  if (isRestored || wasLongAway || (view && view !== page.view)) {
    await store.transaction(({ db }) => (isRestored ? startNewEpoch(db) : restartPull(db)));
    return true;
  }
  return isFirst
    ? store.transaction((tx) => applyFirstPages(tx, page, fetcher), { tuning: 'firstSync' })
    : store.transaction((tx) => applyPages(tx, page), { isRepeatable: true });
}
