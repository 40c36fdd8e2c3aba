import type { PullPage } from '@shelfround/domain';
import { and, eq } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import { unconfirmed } from '../../tables/sync';
import type { Api } from '../api';
import { savedClockOffset } from '../clock';
import type { Db } from '../database';
import { Unreachable } from '../http';
import { reconcile } from '../outbox/reconcile';
import { isIn } from '../queries';
import type { Store } from '../store';
import { keyOf } from '../syncedTable';
import { lastSyncedAt, pullPosition } from './position';
import { dropUnconfirmed, restartPull, startNewEpoch } from './restart';

/** A tap waits behind at most one page being applied. */
const PAGE_SIZE = 2000;

async function confirm(db: Db, { changes, more }: PullPage): Promise<void> {
  if (!(await db.select().from(unconfirmed).limit(1).get())) return;
  for (const type of SYNCED_TABLES) {
    const ids = changes[type.name]?.map((record) => keyOf(type, record));
    if (ids)
      await db
        .delete(unconfirmed)
        .where(and(eq(unconfirmed.entity, type.name), isIn(unconfirmed.recordId, ids)));
  }
  if (!more) await dropUnconfirmed(db);
}

async function applyPage({ db, clock }: Store, page: PullPage): Promise<void> {
  const { changes, removed, cursor, view, epoch, more } = page;
  await reconcile(db, { records: changes, removed });
  await confirm(db, page);
  await pullPosition.set(db, { cursor, view, epoch });
  await savedClockOffset.set(db, clock.offsetMs);
  if (!more) await lastSyncedAt.set(db, clock.now());
}

/** Fetches one page, and saves it together with its cursor. */
export async function pullPage(store: Store, api: Api): Promise<Pick<PullPage, 'more' | 'pages'>> {
  const { cursor, view, epoch } = await pullPosition.get(store.db);
  const sentAt = Date.now();
  const page = await api.get<PullPage>('/sync', { since: cursor, limit: PAGE_SIZE });
  if (typeof page.cursor !== 'string') throw new Unreachable('foreign');
  store.clock.measure(page.serverTime, sentAt);

  return store.transaction(async (tx) => {
    if (epoch && epoch !== page.epoch) await startNewEpoch(tx.db);
    else if (view && view !== page.view) await restartPull(tx.db);
    else return applyPage(tx, page).then(() => page);
    return { more: true };
  });
}
