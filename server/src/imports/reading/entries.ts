import { Refusal, type ImportOptions } from '@shelfround/domain';
import { RowFault, type RefusedRow } from '../faults.ts';
import { checkingDefaults, fieldOf, type Entry, type Kind, type Values } from '../kinds/kind.ts';
import type { RowList } from '../row-list.ts';
import { sift } from '../sift.ts';
import { readCell, type Spelling } from './cells.ts';
import type { OpenFile } from './open-file.ts';
import { usedWidth } from './table.ts';

function soleOf<T>([first, another]: Set<T>): T | undefined {
  return another ? undefined : first;
}

/** What the user chose, or else what the file's cells agree on. */
function spellingOf({ table, survey }: OpenFile, options: ImportOptions): Spelling {
  return {
    decimalMark: options.decimalMark ?? soleOf(survey.decimalMarks),
    pointIsDecimal: table.pointIsDecimal && survey.decimalMarks.size === 0,
    dateOrder: options.dateOrder ?? soleOf(survey.dateOrders),
  };
}

/** Refuses a row whose cells may not stand under their own headings. */
function checkAlignment(cells: string[], { table: { headings, width }, survey }: OpenFile): void {
  // Some programs end every row with a separator, and others drop a row's last empty cells.
  const most = survey.rowCount > 1 ? Math.max(survey.fewestCells, width) : width;
  const least = survey.someEndEmpty ? headings.length : Math.min(2, headings.length);
  if (cells.length > most || usedWidth(cells) > headings.length) {
    throw new RowFault(
      null,
      'This row has more cells than there are headings. Text with a comma or other separator in it needs quote marks around it.',
    );
  }
  if (cells.length < least)
    throw new RowFault(null, 'This row has fewer cells than there are headings.');
}

/** Turns rows of cells into typed values under our field names. */
export function readEntries(
  file: OpenFile,
  options: ImportOptions,
  refused: RefusedRow[],
): Promise<RowList<Entry>> {
  const { table, columns, survey } = file;
  const sources = [...columns].map(([field, { index, rule }]) => {
    const hasZeroFractions = survey.zeroFractions.has(index);
    return { field, index, rule, spelling: { ...spellingOf(file, options), hasZeroFractions } };
  });
  return sift(table.rows(), refused, ({ row, cells, fractions }) => {
    // A workbook's cells have addresses, and cannot slip.
    if (!table.workbook) checkAlignment(cells, file);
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
