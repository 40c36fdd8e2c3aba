import { IMPORT_LIMITS } from '@shelfround/domain';
import { overLimit, unreadable } from '../faults.ts';
import type { RowList } from '../row-list.ts';

export const HEADING_SEARCH_ROWS = 30;

export type SheetRow = {
  row: number;
  cells: string[];
  /** The cells that a workbook holds as numbers, where a point is beyond doubt the decimal mark. */
  fractions?: number[];
};

/** What a file format's reader gives: the rows that are not empty. */
export type Sheet = {
  rows: RowList<SheetRow>;
  /** Whether 1.234 is a fraction unless the file's other numbers say otherwise. */
  pointIsDecimal: boolean;
  /** `rival` is another sheet that fits just as well. */
  workbook?: { sheet: string; sheets: string[]; rival?: string };
};

/** The rows under the headings. `width` counts the heading row's cells, with empty ones at its end. */
export type Table = Omit<Sheet, 'rows'> & {
  rows: () => Iterable<SheetRow>;
  headings: string[];
  width: number;
};

/** How many of our fields a row would match if it were the heading row. */
export type CountHeadings = (cells: string[]) => number;

export function usedWidth(cells: string[]): number {
  return cells.findLastIndex((cell) => cell.trim()) + 1;
}

/** The row that names most fields or, if the headings are all strange, the first that is no title. */
function findHeadingIndex(rows: SheetRow[], countHeadings: CountHeadings): number {
  const candidates = rows.map(({ cells }) => cells);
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
  const firstRows = sheet.rows.first(HEADING_SEARCH_ROWS);
  const top = firstRows[findHeadingIndex(firstRows, countHeadings)];
  if (!top) throw unreadable('The file is empty.');
  const named = top.cells.slice(0, usedWidth(top.cells));
  if (named.length > IMPORT_LIMITS.columns) throw overLimit(IMPORT_LIMITS.columns, 'columns');

  // Printed reports and joined files repeat their headings.
  const headingRow = top.row;
  function* rows(): Generator<SheetRow> {
    for (const one of sheet.rows) {
      const isHeadings = named.every((heading, at) => one.cells[at]?.trim() === heading.trim());
      if (one.row > headingRow && !isHeadings) yield one;
    }
  }
  return { ...sheet, rows, headings: nameColumns(named), width: top.cells.length };
}
