import { day, type DateOrder, type DecimalMark } from '@shelfround/domain';
import { quote, RowFault } from '../faults.ts';
import type { FieldRule, Value } from '../kinds/kind.ts';
import { spelledDate } from './dates.ts';
import { asShown, spelledNumber } from './numbers.ts';

/** What is known of how a column is written. */
export type Spelling = {
  decimalMark?: DecimalMark;
  pointIsDecimal?: boolean;
  dateOrder?: DateOrder;
  /** Every cell ends in ".0", so that is no part of a code. */
  hasZeroFractions?: boolean;
};

type Reader = (text: string, field: string, spelling: Spelling) => Value;

/** Stands for a workbook's formula that was saved with no result, as scripts save them. */
export const NO_RESULT = '#FORMULA!';
const FORMULA_ERROR = /^#(FORMULA!|N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/;

/** What tools that take codes for numbers make of 2106. */
export const ZERO_FRACTION = /^(\d+)[.,]0{1,2}$/;
const THOUSANDS = /^[1-9]\d{0,2}([,\u00a0\u202f]\d{3})+$/;
const SHORTENED = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const DATABASE_NULL = /^(NULL|\\N)$/;
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
/** An Excel set to semicolons ignores a comma file's quotes, and starts a cell at each of these breaks. */
const INNER_FORMULA = /[;\t\r\n](?=['" ]*[=+\-@＝＋－＠])/g;
const INNER_MARK = new RegExp(`(${INNER_FORMULA.source})'`, 'g');

/** Text that a spreadsheet would run, or that this reader would take for something else. */
const MISTAKABLE = new RegExp(
  [FORMULA_START, FORMULA_ERROR, DATABASE_NULL, ZERO_FRACTION, THOUSANDS, SHORTENED]
    .map(({ source }) => source)
    .join('|'),
  'i',
);

function isMistakable(text: string): boolean {
  return MISTAKABLE.test(text.replace(/^'+/, ''));
}

/** Puts an apostrophe before text that would not stay text. `readCell` takes it off again. */
export function markText(text: string): string {
  return (isMistakable(text) ? `'${text}` : text).replace(INNER_FORMULA, (gap) => `${gap}'`);
}

export function plainText(text: string): string {
  return text
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/\r\n?/g, '\n')
    .normalize();
}

function readCode(text: string, field: string, { hasZeroFractions }: Spelling): string {
  if (THOUSANDS.test(text)) return text.replace(/\D/g, '');
  if (hasZeroFractions && ZERO_FRACTION.test(text)) return text.replace(ZERO_FRACTION, '$1');
  if (!SHORTENED.test(text)) return plainText(text);
  throw new RowFault(
    field,
    `A spreadsheet shortened this to ${quote(text)} and lost its digits. Format the column as text and enter it again.`,
  );
}

function readNumber(text: string, field: string, spelling: Spelling): number {
  const expected = spelling.decimalMark && spelledNumber(text, spelling.decimalMark);
  if (expected !== undefined) return expected;

  const [byPoint, byComma] = [spelledNumber(text, '.'), spelledNumber(text, ',')];
  const value = byPoint ?? byComma;
  if (value === undefined) throw new RowFault(field, `${quote(text)} is not a number.`);
  if (value === (byComma ?? value) || (spelling.pointIsDecimal && text.includes('.'))) return value;
  throw new RowFault(
    field,
    `${quote(text)} could be ${byPoint} or ${byComma}. Choose the file's decimal mark.`,
    'decimalMark',
  );
}

function readCoordinate(text: string, field: string): number | null {
  if (/^(n\/?a|nan)$/i.test(text)) return null;
  // No coordinate reaches a thousand, so its only mark is the decimal one.
  return readNumber(text, field, { decimalMark: text.includes(',') ? ',' : '.' });
}

function readDate(text: string, field: string, { dateOrder }: Spelling): string {
  const expected = dateOrder && spelledDate(text, dateOrder);
  if (expected) return expected;

  const [dayFirst, monthFirst] = [spelledDate(text, 'dayFirst'), spelledDate(text, 'monthFirst')];
  const date = dayFirst ?? monthFirst;
  if (!date) throw new RowFault(field, `${quote(text)} is not a date. Write it like 2027-03-25.`);
  if (date === (monthFirst ?? date)) return date;
  throw new RowFault(
    field,
    `${quote(text)} could be ${dayFirst} or ${monthFirst}. Choose whether the file's dates start with the day or the month.`,
    'dateOrder',
  );
}

const READERS: Record<FieldRule['type'], Reader> = {
  text: plainText,
  choice: (text) => text.toLowerCase(),
  code: readCode,
  barcode: (text, field) => readCode(text, field, { hasZeroFractions: true }),
  number: (...cell) => asShown(readNumber(...cell)),
  coordinate: readCoordinate,
  date: readDate,
};

/** Databases write an empty cell as NULL, and exports keep leading zeros with ="007". */
export function cellText(cell: string): string {
  const text = cell.trim().replace(/^="(.*)"$/, '$1');
  return DATABASE_NULL.test(text) ? '' : text;
}

export function readCell(cell: string, field: string, rule: FieldRule, spelling: Spelling): Value {
  const text = cellText(cell).replace(INNER_MARK, '$1');
  if (text.startsWith("'") && isMistakable(text)) return text.slice(1);
  if (text === NO_RESULT)
    throw new RowFault(
      field,
      'This formula has no saved result. Open the file in a spreadsheet and save it again.',
    );
  if (FORMULA_ERROR.test(text))
    throw new RowFault(field, `The cell holds the spreadsheet error ${text}.`);
  return text ? READERS[rule.type](text, field, spelling) : null;
}

/** No spreadsheet has been at a program's values, so they are taken as they are and nothing is guessed. */
export function readJsonValue(value: Value, field: string, { type }: FieldRule): Value {
  const text = plainText(String(value ?? '')).trim();
  if (!text) return null;
  if (type === 'number' || type === 'coordinate') {
    if (typeof value === 'number' || /^-?\d{1,20}(\.\d+)?$/.test(text)) return Number(text);
    throw new RowFault(field, `${quote(text)} is not a number.`);
  }
  if (type === 'date' && !day.safeParse(text).success)
    throw new RowFault(field, `${quote(text)} is not a date. Write it like 2027-03-25.`);
  return type === 'choice' ? text.toLowerCase() : text;
}
