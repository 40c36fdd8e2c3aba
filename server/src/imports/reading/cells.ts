import type { DateOrder, DecimalMark } from '@shelfround/domain';
import { quote, RowFault } from '../faults.ts';
import type { FieldRule, Value } from '../kinds/kind.ts';
import { spelledDate } from './dates.ts';
import { spelledNumber } from './numbers.ts';

/** What is known of how a column is written. */
export type Spelling = {
  decimalMark?: DecimalMark;
  pointIsDecimal?: boolean;
  dateOrder?: DateOrder;
  /** Every cell ends in ".0", so that is no part of a code. */
  hasZeroFractions?: boolean;
};

type Reader = (text: string, field: string, spelling: Spelling) => Value;

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/;

/** What tools that take codes for numbers make of 2106. */
export const ZERO_FRACTION = /^(\d+)[.,]0{1,2}$/;
const THOUSANDS = /^[1-9]\d{0,2}([,\u00a0\u202f]\d{3})+$/;

function readText(text: string): string {
  return text.replace(/[\u00a0\u202f]/g, ' ').normalize();
}

function readCode(text: string, field: string, { hasZeroFractions }: Spelling): string {
  if (THOUSANDS.test(text)) return text.replace(/\D/g, '');
  if (hasZeroFractions && ZERO_FRACTION.test(text)) return text.replace(ZERO_FRACTION, '$1');
  if (!/^\d([.,]\d+e\+?|e\+)\d+$/i.test(text)) return readText(text);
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
  const day = dayFirst ?? monthFirst;
  if (!day) throw new RowFault(field, `${quote(text)} is not a date. Write it like 2027-03-25.`);
  if (day === (monthFirst ?? day)) return day;
  throw new RowFault(
    field,
    `${quote(text)} could be ${dayFirst} or ${monthFirst}. Choose whether the file's dates start with the day or the month.`,
    'dateOrder',
  );
}

const READERS: Record<FieldRule['type'], Reader> = {
  text: readText,
  code: readCode,
  barcode: (text, field) => readCode(text, field, { hasZeroFractions: true }),
  number: readNumber,
  coordinate: readCoordinate,
  date: readDate,
};

/** Databases write an empty cell as NULL, and exports keep leading zeros with ="007". */
export function cellText(cell: string): string {
  const text = cell.trim().replace(/^="(.*)"$/, '$1');
  return text === 'NULL' || text === '\\N' ? '' : text;
}

export function readCell(cell: string, field: string, rule: FieldRule, spelling: Spelling): Value {
  const text = cellText(cell);
  if (FORMULA_ERROR.test(text))
    throw new RowFault(field, `The cell holds the spreadsheet error ${text}.`);
  return text ? READERS[rule.type](text, field, spelling) : null;
}
