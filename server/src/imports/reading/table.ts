import { IMPORT_LIMITS } from '@shelfround/domain';
import { overLimit, RowFault, unreadable } from '../faults.ts';

export const HEADING_SEARCH_ROWS = 30;

export type SheetRow = {
  row: number;
  cells: string[];
  /** The cells that a workbook holds as numbers, where a point is beyond doubt the decimal mark. */
  fractions?: number[];
};

/** What a file format's reader gives: the rows that are not empty. */
export type Sheet = {
  rows: SheetRow[];
  /** Whether 1.234 is a fraction unless the file's other numbers say otherwise. */
  pointIsDecimal: boolean;
  /** `rival` is another sheet that fits just as well. */
  workbook?: { sheet: string; sheets: string[]; rival?: string };
};

/** The rows under the headings. `width` counts the heading row's cells, with empty ones at its end. */
export type Table = Sheet & { headings: string[]; width: number };

/** How many of our fields a row would match if it were the heading row. */
export type CountHeadings = (cells: string[]) => number;

function usedWidth(cells: string[]): number {
  return cells.findLastIndex((cell) => cell.trim()) + 1;
}

/** The row that names most fields or, if the headings are all strange, the first that is no title. */
function findHeadingIndex(rows: SheetRow[], countHeadings: CountHeadings): number {
  const candidates = rows.slice(0, HEADING_SEARCH_ROWS).map(({ cells }) => cells);
  const widths = candidates.map(usedWidth);
  const usualWidth = widths.toSorted((a, b) => a - b)[Math.floor(widths.length * 0.75)] ?? 0;
  const counts = candidates.map(countHeadings);
  const best = Math.max(...counts);
  return best >= Math.min(2, usualWidth)
    ? counts.indexOf(best)
    : widths.findIndex((width) => width > usualWidth / 2);
}

/** Gives every column a name of its own, so that a mapping can point at it. */
function nameColumns(cells: string[]): string[] {
  const names = new Set<string>();
  cells.forEach((cell, index) => {
    const heading = cell.trim() || `Column ${index + 1}`;
    let name = heading;
    for (let copy = 2; names.has(name); copy++) name = `${heading} (${copy})`;
    names.add(name);
  });
  return [...names];
}

export function findTable(sheet: Sheet, countHeadings: CountHeadings): Table {
  const index = findHeadingIndex(sheet.rows, countHeadings);
  const top = sheet.rows[index]?.cells;
  if (!top) throw unreadable('The file is empty.');
  const named = top.slice(0, usedWidth(top));
  if (named.length > IMPORT_LIMITS.columns) throw overLimit(IMPORT_LIMITS.columns, 'columns');

  // Printed reports and joined files repeat their headings.
  const rows = sheet.rows
    .slice(index + 1)
    .filter(({ cells }) => named.some((heading, at) => cells[at]?.trim() !== heading.trim()));
  if (rows.length > IMPORT_LIMITS.rows) throw overLimit(IMPORT_LIMITS.rows, 'rows');
  return { ...sheet, rows, headings: nameColumns(named), width: top.length };
}

/** Makes the check that a row's cells stand under their own headings. */
export function alignmentCheck({
  rows,
  headings,
  width,
  workbook,
}: Table): (cells: string[]) => void {
  // A workbook's cells have addresses, and cannot slip.
  if (workbook) return () => undefined;

  // Some programs end every row with a separator, and others drop a row's last empty cells.
  const endsEmpty = ({ cells }: SheetRow): boolean => usedWidth(cells) < cells.length;
  const padsRows = rows.length > 1 && rows.every(({ cells }) => cells.length > width);
  const most = padsRows
    ? rows.reduce((n, { cells }) => Math.min(n, cells.length), Infinity)
    : width;
  const least = rows.some(endsEmpty) ? headings.length : Math.min(2, headings.length);

  return (cells) => {
    if (cells.length > most || usedWidth(cells) > headings.length) {
      throw new RowFault(
        null,
        'This row has more cells than there are headings. Text with a comma or other separator in it needs quote marks around it.',
      );
    }
    if (cells.length < least)
      throw new RowFault(null, 'This row has fewer cells than there are headings.');
  };
}
