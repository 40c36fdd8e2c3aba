import { MAX_OPS_PER_PUSH, Refusal, type OpResult, type PushReply } from '@shelfround/domain';
import { and, eq, inArray, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { outbox, refusedOps } from '../../tables/sync';
import type { Api } from '../api';
import type { Db } from '../database';
import { isVerdict, TIMEOUT_MS, Unreachable } from '../http';
import { IS_UNSENT } from '../outbox/status';
import { isIn } from '../queries';
import type { Store } from '../store';
import { pullPosition } from './pullPosition';
import { startNewEpoch } from './restart';
import { sendSeals } from './seals';
import { countAttempt, keptVerdicts, saveVerdicts } from './verdicts';
import { letLeave } from './waits';

const MAX_BATCH_CHARACTERS = 800_000;
/** What a weak signal carries. A large batch is given that long before it times out. */
const CHARACTERS_PER_MS = 8;

type Batch = { ids: string[]; body: string };

/**
 * Queued ops, and failed ones that the server has since applied or settled, to hear the outcome.
 * Those stay failed meanwhile: queued, their effect would count on top of the server's.
 */
function isDue(db: Db): SQL | undefined {
  const decided = db
    .select({ id: refusedOps.id })
    .from(refusedOps)
    .where(ne(refusedOps.status, 'open'));
  return and(IS_UNSENT, or(eq(outbox.status, 'queued'), inArray(outbox.id, decided)));
}

export async function hasDueOps({ db }: Store): Promise<boolean> {
  return (await db.select({ id: outbox.id }).from(outbox).where(isDue(db)).limit(1)).length > 0;
}

async function nextBatch({ db }: Store, underWay: string[] = []): Promise<Batch> {
  const { position, id, entity, op } = outbox;
  const next = db
    .select({ position })
    .from(outbox)
    .where(and(isDue(db), not(isIn(id, underWay))))
    .orderBy(position)
    .limit(MAX_OPS_PER_PUSH);
  const queued = await db
    .select({
      id,
      json: sql<string>`printf('{"id":"%s","entity":"%s","op":"%s","payload":%s}', ${id}, ${entity}, ${op}, payload)`,
    })
    .from(outbox)
    .where(inArray(position, next))
    .orderBy(position);
  let size = 0;
  const ops = queued.filter(
    ({ json }, index) => (size += json.length) <= MAX_BATCH_CHARACTERS || index === 0,
  );
  const { epoch = '' } = await pullPosition.get(db);
  return {
    ids: ops.map((one) => one.id),
    body: `{"epoch":${JSON.stringify(epoch)},"brief":true,"ops":[${ops.map(({ json }) => json).join()}]}`,
  };
}

/** Gives the verdicts, which may be fewer than the ops. */
async function send(store: Store, api: Api, { ids, body }: Batch): Promise<OpResult[]> {
  let verdicts: OpResult[] = [];
  try {
    const { results } = await api.request<Partial<PushReply>>({
      method: 'POST',
      path: '/sync/ops',
      body,
      timeoutMs: Math.max(TIMEOUT_MS, body.length / CHARACTERS_PER_MS),
    });
    if (!Array.isArray(results)) throw new Unreachable('foreign');
    verdicts = results.filter(({ status }) => status === 200 || isVerdict(status));
    return verdicts;
  } finally {
    const answered = new Set(verdicts.map(({ id }) => id));
    const unanswered = ids.filter((id) => !answered.has(id));
    if (unanswered.length > 0) await store.transaction(({ db }) => countAttempt(db, unanswered));
  }
}

function countFailed({ db }: Store): Promise<number> {
  return db.$count(outbox, eq(outbox.status, 'failed'));
}

/** One request at a time. While the server judges it, the last reply is saved and the next batch read. */
async function pushFrom(store: Store, api: Api, first: Batch): Promise<void> {
  let [batch, reply] = [first, send(store, api, first)];
  await letLeave(reply);
  try {
    for (;;) {
      const failed = await countFailed(store);
      const next = await nextBatch(store, batch.ids);
      const verdicts = await reply;
      const isWhole = verdicts.length >= batch.ids.length;
      // A failed op that was discarded, corrected or retried meanwhile must go before that batch.
      const goesOn = isWhole && next.ids.length > 0 && (await countFailed(store)) === failed;
      if (goesOn) {
        await store.transaction(({ db }) => keptVerdicts.set(db, verdicts));
        await sendSeals(store, api);
        [batch, reply] = [next, send(store, api, next)];
        await letLeave(reply);
      }
      await store.transaction((tx) => saveVerdicts(tx, verdicts), { isRepeatable: true });
      if (!isWhole) throw new Unreachable('busy');
      if (!goesOn) return;
    }
  } finally {
    // If saving failed, a request is still under way, and no other may start beside it.
    await reply.catch(() => undefined);
  }
}

/** Sends the queue in order. It returns only when every op sent has its verdict, and tells whether any was sent. */
export async function pushQueue(store: Store, api: Api): Promise<boolean> {
  const unsaved = await keptVerdicts.get(store.db);
  if (unsaved.length > 0) await store.transaction((tx) => saveVerdicts(tx, unsaved));

  for (let hasSent = false; ; hasSent = true) {
    // First, so that an op which the office had settled is not judged afresh.
    await sendSeals(store, api);
    const batch = await nextBatch(store);
    if (batch.ids.length === 0) return hasSent;
    try {
      await pushFrom(store, api, batch);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'epoch_changed')) throw error;
      await store.transaction(({ db }) => startNewEpoch(db));
    }
  }
}
