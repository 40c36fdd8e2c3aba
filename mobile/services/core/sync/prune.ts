import { HISTORY_DAYS, REPLAY_DAYS } from '@shelfround/domain';
import dayjs from 'dayjs';
import { and, eq, lt, sql } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import { outbox } from '../../tables/sync';
import { stateValue } from '../localState';
import type { Store } from '../store';
import { hasNoUnsentWork } from './restart';

export const prunedAt = stateValue('prunedAt', '');

/** Once a day, drops the history that a phone does not need. */
export async function pruneHistory(store: Store): Promise<void> {
  const daysAgo = (days: number): string =>
    dayjs(store.clock.now()).subtract(days, 'day').toISOString();
  if ((await prunedAt.get(store.db)) > daysAgo(1)) return;

  // A table at a time, so that a tap waits for one at most.
  for (const type of SYNCED_TABLES.filter(({ closedWhen }) => closedWhen)) {
    const historyStart = daysAgo(type.keptDays ?? HISTORY_DAYS);
    await store.transaction(({ db }) =>
      db
        .delete(type.table)
        .where(and(type.closedWhen, sql`updatedAt < ${historyStart}`, hasNoUnsentWork(db, type)))
        .run({ historyStart }),
    );
  }
  await store.transaction(async ({ db }) => {
    await db
      .delete(outbox)
      .where(and(eq(outbox.status, 'accepted'), lt(outbox.acceptedAt, daysAgo(REPLAY_DAYS))));
    await prunedAt.set(db, daysAgo(0));
  });
}
