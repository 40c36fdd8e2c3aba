import { Refusal, type DateOrder, type DecimalMark, type ImportOptions } from '@shelfround/domain';
import type { RefusedRow } from '../faults.ts';
import {
  checkingDefaults,
  fieldOf,
  type Entry,
  type FieldRule,
  type Kind,
  type Values,
} from '../kinds/kind.ts';
import { inTurns, sift } from '../sift.ts';
import { readCell, ZERO_FRACTION, type Spelling } from './cells.ts';
import type { Columns } from './columns.ts';
import { provenOrder } from './dates.ts';
import { provenMark } from './numbers.ts';
import { alignmentCheck, type Table } from './table.ts';

/** All that the cells of one type prove about how the file is written. */
async function findProofs<T>(
  { rows }: Table,
  columns: Columns,
  type: FieldRule['type'],
  prove: (cell: string) => T | undefined,
): Promise<T[]> {
  const proofs = new Set<T | undefined>();
  for (const { index, rule } of columns.values()) {
    if (rule.type === type)
      await inTurns(
        rows,
        ({ cells, fractions }) =>
          fractions?.includes(index) || proofs.add(prove(cells[index] ?? '')),
      );
  }
  return [...proofs].filter((proof) => proof !== undefined);
}

async function findDateOrder(table: Table, columns: Columns): Promise<DateOrder | undefined> {
  const [order, another] = await findProofs(table, columns, 'date', provenOrder);
  return another ? undefined : order;
}

/** Coordinates are no evidence: they are pasted from maps with a point in every country. */
async function findSpelling(table: Table, columns: Columns): Promise<Spelling> {
  const [decimalMark, another] = await findProofs<DecimalMark>(
    table,
    columns,
    'number',
    provenMark,
  );
  if (!decimalMark) return { pointIsDecimal: table.pointIsDecimal };
  return another ? {} : { decimalMark };
}

/** Turns rows of cells into typed values under our field names. */
export async function readEntries(
  table: Table,
  columns: Columns,
  { decimalMark, dateOrder }: ImportOptions,
  refused: RefusedRow[],
): Promise<Entry[]> {
  const numbers = decimalMark ? { decimalMark } : await findSpelling(table, columns);
  const dates = { dateOrder: dateOrder ?? (await findDateOrder(table, columns)) };
  const sources = [...columns].map(([field, { index, rule }]) => {
    const hasZeroFractions = table.rows.every(
      ({ cells }) => !cells[index] || ZERO_FRACTION.test(cells[index].trim()),
    );
    return { field, index, rule, spelling: { ...numbers, ...dates, hasZeroFractions } };
  });
  const checkAlignment = alignmentCheck(table);
  return sift(table.rows, refused, ({ row, cells, fractions }) => {
    checkAlignment(cells);
    const values: Values = {};
    for (const { field, index, rule, spelling } of sources) {
      const cell = cells[index];
      if (cell === undefined) continue;
      values[field] = readCell(
        cell,
        field,
        rule,
        fractions?.includes(index) ? { decimalMark: '.' } : spelling,
      );
    }
    return { row, values };
  });
}

export function readDefaults(kind: Kind, { defaults }: ImportOptions): Values {
  const values: Values = {};
  for (const [field, given] of Object.entries(defaults)) {
    const rule = fieldOf(kind, field);
    if (field === kind.key || rule.partOf === 'address')
      throw new Refusal('invalid', `${field} cannot have a default.`, 400);
    const value = checkingDefaults(() =>
      readCell(String(given ?? ''), field, rule, { pointIsDecimal: true }),
    );
    if (value !== null) values[field] = value;
  }
  return values;
}
