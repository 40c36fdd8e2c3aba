import { IMPORT_LIMITS, Refusal } from '@shelfround/domain';
import { overLimit, quote, unreadable } from '../faults.ts';
import { RowList } from '../row-list.ts';
import { NO_RESULT } from './cells.ts';
import { dayOfSerial } from './dates.ts';
import { asShown } from './numbers.ts';
import { SheetSize } from './sheet-size.ts';
import { HEADING_SEARCH_ROWS, type CountHeadings, type Sheet, type SheetRow } from './table.ts';
import { openWorkbook, unescapeText, type Workbook } from './workbook.ts';
import { visitPart, type Attributes } from './xml-parts.ts';

const DAYS_FROM_1900_TO_1904 = 1462;
const NO_WORKBOOK = 'This file is damaged, or is no Excel workbook. Save it as XLSX or CSV.';

/** "C7" is in column 2. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++)
    column = column * 26 + address.charCodeAt(at) - 64;
  return column - 1;
}

/** A cell as a CSV file would hold it. A formula gives its saved result. */
function textOf(book: Workbook, { t: type = 'n', s = '0' }: Attributes, value: string): string {
  if (type === 's') return book.strings[Number(value)] ?? '';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  if (type !== 'n') return unescapeText(value);

  const style = book.styles[Number(s)] ?? 0;
  if (style === 'date')
    return dayOfSerial(Number(value) + (book.countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0)) ?? value;
  // Its last digits are lost. In this spelling it is refused as a code.
  if (Number(value) >= 1e15) return Number(value).toExponential(5).toUpperCase();
  return String(asShown(Number(value))).padStart(style, '0');
}

async function readRows(
  book: Workbook,
  path: string,
  enough = Infinity,
): Promise<RowList<SheetRow>> {
  const rows = new RowList<SheetRow>();
  const size = new SheetSize();
  let [cells, fractions]: [string[], number[]] = [[], []];
  let cell: Attributes = {};
  let [row, column, width, value, isShown] = [0, 0, 0, '', true];
  let lacksResult = false;

  function endCell(): void {
    const text = lacksResult ? NO_RESULT : value && textOf(book, cell, value);
    if (!text.trim()) return;
    if (column >= IMPORT_LIMITS.columns) throw overLimit(IMPORT_LIMITS.columns, 'columns');
    size.add(0, text.length);
    cells[column] = text;
    if ((cell.t ?? 'n') === 'n' && text.includes('.')) fractions.push(column);
  }

  // A workbook leaves empty cells out. Here each row is as wide as the headings above it.
  function endRow(): void {
    width = Math.max(width, cells.length);
    size.addRow();
    size.add(width);
    rows.push({
      row,
      cells: Array.from({ length: width }, (_, at) => cells[at] ?? ''),
      fractions,
    });
    [cells, fractions] = [[], []];
  }

  await visitPart(book.zip, path, {
    open(tag, attributes) {
      if (tag === 'row') [row, column] = [Number(attributes.r ?? row + 1), -1];
      if (tag === 'rPh') isShown = false;
      if (tag !== 'c') return;
      cell = attributes;
      column = cell.r ? columnOf(cell.r) : column + 1;
      value = '';
      isShown = true;
      lacksResult = false;
    },
    close(tag, text) {
      if (tag === 'f') lacksResult = true;
      // Only a formula that gives text can have an empty result.
      if ((tag === 'v' || tag === 't') && (text || cell.t === 'str')) lacksResult = false;
      if (tag === 'v' || (tag === 't' && isShown)) value += text;
      else if (tag === 'c') endCell();
      else if (tag === 'row' && cells.length > 0) endRow();
    },
    isDone: () => rows.length >= enough,
  });
  return rows;
}

/** The sheets whose headings name most of our fields. */
async function bestSheets(
  book: Workbook,
  countHeadings: CountHeadings,
): Promise<Workbook['sheets']> {
  const counts: number[] = [];
  for (const { path } of book.sheets) {
    const top = await readRows(book, path, HEADING_SEARCH_ROWS);
    counts.push(
      Math.max(-1, ...top.first(HEADING_SEARCH_ROWS).map(({ cells }) => countHeadings(cells))),
    );
  }
  const most = Math.max(...counts);
  return book.sheets.filter((_, at) => counts[at] === most);
}

export async function readXlsx(
  bytes: Buffer,
  wanted: string | undefined,
  countHeadings: CountHeadings,
): Promise<Sheet> {
  try {
    const book = await openWorkbook(bytes);
    const [chosen, rival] = wanted
      ? book.sheets.filter(({ name }) => name.toLowerCase() === wanted.toLowerCase())
      : await bestSheets(book, countHeadings);
    if (!chosen)
      throw unreadable(wanted ? `The workbook has no sheet ${quote(wanted)}.` : NO_WORKBOOK);
    return {
      rows: await readRows(book, chosen.path),
      pointIsDecimal: false,
      workbook: {
        sheet: chosen.name,
        sheets: book.sheets.map(({ name }) => name),
        rival: rival?.name,
      },
    };
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(NO_WORKBOOK);
  }
}
