import { LONGEST_ABSENCE_DAYS, type PullPage } from '@shelfround/domain';
import dayjs from 'dayjs';
import { and, eq } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import { unconfirmed } from '../../tables/sync';
import type { Api } from '../api';
import { savedClockOffset } from '../clock';
import { limitLog, type Db } from '../database';
import { Unreachable } from '../http';
import { reconcile } from '../outbox/reconcile';
import { keysOf } from '../pulledTable';
import { isIn } from '../queries';
import type { Store } from '../store';
import { deferIndexes, restoreIndexes } from './deferredIndexes';
import { letLeave } from './letLeave';
import { prunedAt } from './prune';
import { lastSyncedAt, pullPosition } from './pullPosition';
import { dropUnconfirmed, restartPull, startNewEpoch } from './restart';

/** A tap waits behind at most one page being applied. */
const PAGE_SIZE = 500;
/** Nobody can tap during the first sync, and fewer commits make it quicker. Memory sets the limit. */
const FIRST_PAGE_SIZE = 1600;

async function confirm(db: Db, { tables, more }: PullPage): Promise<void> {
  if (!(await db.select().from(unconfirmed).limit(1).get())) return;
  for (const type of SYNCED_TABLES) {
    const table = tables?.[type.name];
    const ids = table && keysOf(type, table);
    if (ids)
      await db
        .delete(unconfirmed)
        .where(and(eq(unconfirmed.entity, type.name), isIn(unconfirmed.recordId, ids)));
  }
  if (!more) await dropUnconfirmed(db);
}

async function applyPage({ db, clock }: Store, page: PullPage): Promise<void> {
  const { tables, removed, cursor, view, epoch, more } = page;
  const isFirst = !(await lastSyncedAt.get(db));
  await limitLog(db.raw, more && !isFirst ? 'short' : 'long');
  if (more && isFirst) await deferIndexes(db);
  await reconcile(db, { tables, removed });
  if (!more) await restoreIndexes(db);
  // The server sends nothing that is due for pruning.
  if (!more && isFirst) await prunedAt.set(db, clock.now());
  await confirm(db, page);
  // An absence ends only with the last page: until then, old evictions may still be unread.
  const behindSince = more ? (await pullPosition.get(db)).pulledAt : undefined;
  await pullPosition.set(db, { cursor, view, epoch, pulledAt: behindSince ?? clock.now() });
  await savedClockOffset.set(db, clock.offsetMs);
  if (!more) await lastSyncedAt.set(db, clock.now());
}

async function fetchPage(
  { db, clock }: Store,
  api: Api,
  since: string | undefined,
): Promise<PullPage> {
  const limit = (await lastSyncedAt.get(db)) ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const sentAt = Date.now();
  const page = await api.get<PullPage>('/sync', { since, limit, format: 'tables' });
  if (typeof page.cursor !== 'string' || !page.tables) throw new Unreachable('foreign');
  clock.measure(page.serverTime, sentAt);
  return page;
}

/** Pages that are already on their way, by the cursor that each follows. A push makes them stale. */
export type ComingPages = Map<string | undefined, Promise<PullPage>>;

/** Saves one page together with its cursor, while the next two are fetched. */
export async function pullPage(
  store: Store,
  api: Api,
  coming: ComingPages,
): Promise<Pick<PullPage, 'more' | 'pages'>> {
  const pageAfter = (since: string | undefined): Promise<PullPage> =>
    coming.get(since) ?? fetchPage(store, api, since);
  const { cursor, view, epoch, pulledAt } = await pullPosition.get(store.db);
  const wasLongAway =
    pulledAt && dayjs(store.clock.now()).diff(pulledAt, 'day') > LONGEST_ABSENCE_DAYS;
  const page = await pageAfter(cursor);
  // A page can end where it began, and must not then follow itself.
  coming.delete(cursor);

  const isRestored = epoch && epoch !== page.epoch;
  if (isRestored || wasLongAway || (view && view !== page.view)) {
    coming.clear();
    await store.transaction(({ db }) => (isRestored ? startNewEpoch(db) : restartPull(db)));
    return { more: true };
  }

  const starts = page.more ? [page.cursor, page.nextCursor].filter(Boolean) : [];
  const ahead = starts.map((since) => [since, pageAfter(since)] as const);
  coming.clear();
  ahead.forEach(([since, request]) => coming.set(since, request));
  await letLeave(Promise.all(coming.values()));
  await store.transaction((tx) => applyPage(tx, page), { isRepeatable: true });
  // The finished request lingers until a full collection, and would keep every record with it.
  page.tables = {};
  return { more: page.more, pages: page.pages };
}
