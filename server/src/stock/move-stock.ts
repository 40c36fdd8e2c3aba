import { Refusal, type StockMove } from '@shelfround/domain';
import { Waiting } from '../sync/push/waiting.ts';
import type { OpContext } from '../sync/record-type.ts';
import { writeMoves } from './ledger.ts';
import { LocationEntity } from './location.entity.ts';

function stockKey(locationId: string | null | undefined): string {
  return `stock at ${locationId}`;
}

/** Writes an op's moves, and wakes the hand-overs that were waiting for goods where they arrive. */
export async function moveStock(
  op: Pick<OpContext, 'database' | 'provides'>,
  moves: readonly StockMove[],
): Promise<void> {
  if (moves.length === 0) return;
  await writeMoves(await op.database(), moves);
  for (const { from, to, counted } of moves) {
    if (to || counted !== null) op.provides(stockKey(to ?? from));
  }
}

/** For goods that a customer already has: if the van's books are short, the op waits for its load. */
export async function takeFromVan(op: OpContext, moves: readonly StockMove[]): Promise<void> {
  try {
    await moveStock(op, moves);
  } catch (error) {
    const isShort = error instanceof Refusal && error.code === 'insufficient_stock';
    throw isShort ? new Waiting(stockKey(moves[0]?.from), error.code, error.message) : error;
  }
}

/** The van that an op names, or else the one that its author holds. Null if they hold none. */
export async function vanOf(op: OpContext, namedId: string | null): Promise<string | null> {
  const held = (await op.all(LocationEntity)).filter(
    ({ kind, userId }) => kind === 'van' && userId === op.caller.id,
  );
  if (!namedId) return held[0]?.id ?? null;
  if (op.overridden || held.some(({ id }) => id === namedId)) return namedId;
  throw new Refusal(
    'not_your_van',
    'This van is not yours, or has since been given to someone else.',
    403,
  );
}
