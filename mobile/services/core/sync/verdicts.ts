import type { OpResult, RecordSet } from '@shelfround/domain';
import { eq, sql } from 'drizzle-orm';
import { outbox, refusedOps } from '../../tables/sync';
import type { Db } from '../database';
import { stateValue } from '../localState';
import { reconcile } from '../outbox/reconcile';
import { isIn } from '../queries';
import type { Store } from '../store';

/**
 * A reply that is not saved yet while the next batch is under way. Asking again would not do: its
 * figures would by then include that batch, whose deltas are still queued.
 */
export const keptVerdicts = stateValue<OpResult[]>('keptVerdicts', []);

const attempts = sql`attempts + 1`;

export async function countAttempt(db: Db, opIds: string[]): Promise<void> {
  await db.update(outbox).set({ attempts }).where(isIn(outbox.id, opIds));
}

export async function saveVerdicts({ db, clock }: Store, verdicts: OpResult[]): Promise<void> {
  const accepted = new Map(
    verdicts.filter(({ status }) => status === 200).map((verdict) => [verdict.id, verdict]),
  );
  const ops = await db
    .update(outbox)
    .set({ status: 'accepted', acceptedAt: clock.now(), attempts })
    .where(isIn(outbox.id, [...accepted.keys()]))
    .returning({ id: outbox.id, entity: outbox.entity, payload: outbox.payload });
  for (const { id, code, message } of verdicts.filter(({ status }) => status !== 200)) {
    await db
      .update(outbox)
      .set({ status: 'failed', code, message, attempts })
      .where(eq(outbox.id, id));
    // This verdict is the later news, so the op is no longer due.
    await db.delete(refusedOps).where(eq(refusedOps.id, id));
  }

  const records: RecordSet = {};
  for (const { id, entity, payload } of ops) {
    const { changed, records: others = {} } = accepted.get(id) as OpResult;
    if (changed) (records[entity] ??= []).push(Object.assign(payload, changed));
    for (const [name, sent] of Object.entries(others)) (records[name] ??= []).push(...sent);
  }
  await reconcile(db, { records, touchedBy: verdicts.map(({ id }) => id) });
  await keptVerdicts.set(db, []);
}
