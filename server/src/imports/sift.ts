import { setImmediate } from 'node:timers/promises';
import { RowFault, type RefusedRow } from './faults.ts';
import { RowList } from './row-list.ts';

const ITEMS_PER_TURN = 500;

/** A loop that lets other requests run between its turns. */
export async function inTurns<T>(items: Iterable<T>, visit: (item: T) => unknown): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_PER_TURN === 0) await setImmediate();
  }
}

/** Takes each row through one step. A row whose step throws a `RowFault` goes to `refused`. */
export function eachRow<Row extends { row: number }>(
  rows: Iterable<Row>,
  refused: RefusedRow[],
  step: (row: Row) => void,
): Promise<void> {
  return inTurns(rows, (item) => {
    try {
      step(item);
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      const { field, message, option } = error;
      refused.push({ row: item.row, field, message, option });
    }
  });
}

/** Like `eachRow`, keeping what the step makes of the rows that pass. */
export async function sift<In extends { row: number }, Out>(
  rows: Iterable<In>,
  refused: RefusedRow[],
  step: (row: In) => Out,
): Promise<RowList<Out>> {
  const passed = new RowList<Out>();
  await eachRow(rows, refused, (row) => passed.push(step(row)));
  return passed;
}
