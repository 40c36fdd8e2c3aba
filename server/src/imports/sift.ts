import { setImmediate } from 'node:timers/promises';
import { chunks } from '@shelfround/domain';
import { RowFault, type RefusedRow } from './faults.ts';

const ITEMS_PER_TURN = 2000;

/** A loop that lets other requests run between its turns. */
export async function inTurns<T>(items: readonly T[], visit: (item: T) => unknown): Promise<void> {
  for (const turn of chunks(items, ITEMS_PER_TURN)) {
    for (const item of turn) visit(item);
    await setImmediate();
  }
}

/**
 * Takes each row through one step. A row whose step throws a `RowFault` goes to `refused`.
 * It empties `rows` as it goes, so that a large file is never held in two forms at once.
 */
export async function sift<In extends { row: number }, Out>(
  rows: In[],
  refused: RefusedRow[],
  step: (row: In) => Out,
): Promise<Out[]> {
  const passed: Out[] = [];
  function take(item: In): void {
    try {
      passed.push(step(item));
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      const { field, message, option } = error;
      refused.push({ row: item.row, field, message, option });
    }
  }
  while (rows.length > 0) await inTurns(rows.splice(0, ITEMS_PER_TURN), take);
  return passed;
}
