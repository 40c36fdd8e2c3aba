import { chunks, MAX_SEALS, type Seals } from '@shelfround/domain';
import { ne } from 'drizzle-orm';
import { decisions } from '../../tables/decisions';
import type { Api } from '../api';
import type { Db } from '../database';
import { Unreachable } from '../http';
import { stateValue } from '../localState';
import type { Store } from '../store';

/** The office's decisions that a restored server may have lost, as it signed them. */
const unsentSeals = stateValue<string[]>('unsentSeals', []);

export async function queueSeals(db: Db): Promise<void> {
  const held = await db
    .select({ seal: decisions.seal })
    .from(decisions)
    .where(ne(decisions.seal, ''))
    .orderBy(decisions.updatedAt);
  await unsentSeals.set(db, [
    ...new Set([...(await unsentSeals.get(db)), ...held.map(({ seal }) => seal)]),
  ]);
}

/** Keeps those that the server cannot carry out yet. */
export async function sendSeals(store: Store, api: Api): Promise<void> {
  const unsent = await unsentSeals.get(store.db);
  if (unsent.length === 0) return;

  const waiting: string[] = [];
  for (const seals of chunks(unsent, MAX_SEALS)) {
    const reply = await api.post<Partial<Seals>>('/attention/seals', { seals });
    if (!Array.isArray(reply.seals)) throw new Unreachable('foreign');
    waiting.push(...reply.seals);
  }
  await store.transaction(({ db }) => unsentSeals.set(db, waiting));
}
