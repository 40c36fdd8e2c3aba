import {
  MAX_OPS_PER_PUSH,
  Refusal,
  type OpResult,
  type PushReply,
  type RecordSet,
} from '@shelfround/domain';
import { and, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { outbox, refusedOps } from '../../tables/sync';
import type { Api } from '../api';
import type { Db } from '../database';
import { isVerdict, Unreachable } from '../http';
import { reconcile } from '../outbox/reconcile';
import { IS_UNSENT } from '../outbox/status';
import { isIn } from '../queries';
import type { Store } from '../store';
import { pullPosition } from './pullPosition';
import { startNewEpoch } from './restart';
import { sendSeals } from './seals';

/** Small enough to get through on a weak signal before the request times out. */
const MAX_BATCH_CHARACTERS = 400_000;

type Batch = { ids: string[]; json: string };

/**
 * Queued ops, and failed ones that the server has since applied or settled, to hear the outcome.
 * Those stay failed meanwhile: queued, their effect would count on top of the server's.
 */
export function isDue(db: Db): SQL | undefined {
  const decided = db
    .select({ id: refusedOps.id })
    .from(refusedOps)
    .where(ne(refusedOps.status, 'open'));
  return and(IS_UNSENT, or(eq(outbox.status, 'queued'), inArray(outbox.id, decided)));
}

async function nextBatch({ db }: Store): Promise<Batch> {
  const { position } = outbox;
  const next = db
    .select({ position })
    .from(outbox)
    .where(isDue(db))
    .orderBy(position)
    .limit(MAX_OPS_PER_PUSH);
  const queued = await db
    .select({
      id: outbox.id,
      json: sql<string>`json_object('id', id, 'entity', entity, 'op', op, 'payload', json(payload))`,
    })
    .from(outbox)
    .where(inArray(position, next))
    .orderBy(position);
  let size = 0;
  const ops = queued.filter(
    ({ json }, index) => (size += json.length) <= MAX_BATCH_CHARACTERS || index === 0,
  );
  return { ids: ops.map(({ id }) => id), json: ops.map(({ json }) => json).join() };
}

async function saveResults(tx: Store, results: OpResult[]): Promise<void> {
  const accepted = results.filter(({ status }) => status === 200);
  await tx.db
    .update(outbox)
    .set({ status: 'accepted', acceptedAt: tx.clock.now() })
    .where(
      isIn(
        outbox.id,
        accepted.map(({ id }) => id),
      ),
    );
  for (const { id, code, message } of results.filter(({ status }) => status !== 200)) {
    await tx.db.update(outbox).set({ status: 'failed', code, message }).where(eq(outbox.id, id));
    // This verdict is the later news, so the op is no longer due.
    await tx.db.delete(refusedOps).where(eq(refusedOps.id, id));
  }

  const records: RecordSet = {};
  for (const [entity, sent] of accepted.flatMap((result) => Object.entries(result.records ?? {}))) {
    (records[entity] ??= []).push(...sent);
  }
  await reconcile(tx.db, { records, touchedBy: results.map(({ id }) => id) });
}

async function pushBatch(store: Store, api: Api, { ids, json }: Batch): Promise<void> {
  // Counted before sending, so that it holds even if the app is killed mid-request.
  const { epoch } = await store.transaction(async ({ db }) => {
    await db
      .update(outbox)
      .set({ attempts: sql`attempts + 1` })
      .where(isIn(outbox.id, ids));
    return pullPosition.get(db);
  });
  const { results } = await api.post<Partial<PushReply>>(
    '/sync/ops',
    `{"epoch":${JSON.stringify(epoch ?? '')},"ops":[${json}]}`,
  );
  if (!Array.isArray(results)) throw new Unreachable('foreign');

  const verdicts = results.filter(({ status }) => status === 200 || isVerdict(status));
  await store.transaction((tx) => saveResults(tx, verdicts));
  if (verdicts.length < ids.length) throw new Unreachable('busy');
}

/** Sends the queue in order. It returns only when every op sent has its verdict, and tells whether any was sent. */
export async function pushQueue(store: Store, api: Api): Promise<boolean> {
  for (let hasSent = false; ; hasSent = true) {
    // First, so that an op which the office had settled is not judged afresh.
    await sendSeals(store, api);
    const batch = await nextBatch(store);
    if (batch.ids.length === 0) return hasSent;
    try {
      await pushBatch(store, api, batch);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'epoch_changed')) throw error;
      await store.transaction(({ db }) => startNewEpoch(db));
    }
  }
}
