import { IMPORT_LIMITS, type DateOrder, type DecimalMark } from '@shelfround/domain';
import { overLimit } from '../faults.ts';
import { inTurns } from '../sift.ts';
import { cellText, ZERO_FRACTION } from './cells.ts';
import type { Columns } from './columns.ts';
import { provenOrder } from './dates.ts';
import { provenMark } from './numbers.ts';
import { usedWidth, type Table } from './table.ts';

const SAMPLE_ROWS = 3;

/** What the rows as a whole tell about how the file is written. */
export type Survey = {
  rowCount: number;
  samples: string[][];
  fewestCells: number;
  someEndEmpty: boolean;
  /** Each one that some cell proves. */
  decimalMarks: Set<DecimalMark>;
  dateOrders: Set<DateOrder>;
  /** The columns in which every cell ends in ".0". */
  zeroFractions: Set<number>;
};

export async function surveyTable({ rows }: Table, columns: Columns): Promise<Survey> {
  const matched = [...columns.values()];
  const survey: Survey = {
    rowCount: 0,
    samples: [],
    fewestCells: Infinity,
    someEndEmpty: false,
    decimalMarks: new Set(),
    dateOrders: new Set(),
    zeroFractions: new Set(matched.map(({ index }) => index)),
  };
  await inTurns(rows(), ({ cells, fractions }) => {
    if (++survey.rowCount <= SAMPLE_ROWS) survey.samples.push(cells);
    survey.fewestCells = Math.min(survey.fewestCells, cells.length);
    survey.someEndEmpty ||= usedWidth(cells) < cells.length;
    for (const { index, rule } of matched) {
      const cell = cellText(cells[index] ?? '');
      if (!cell) continue;
      if (survey.zeroFractions.has(index) && !ZERO_FRACTION.test(cell))
        survey.zeroFractions.delete(index);
      // Coordinates are no evidence: they are pasted from maps with a point in every country.
      const mark = rule.type === 'number' && !fractions?.includes(index) && provenMark(cell);
      if (mark) survey.decimalMarks.add(mark);
      const order = rule.type === 'date' && provenOrder(cell);
      if (order) survey.dateOrders.add(order);
    }
  });
  if (survey.rowCount > IMPORT_LIMITS.rows) throw overLimit(IMPORT_LIMITS.rows, 'rows');
  return survey;
}
