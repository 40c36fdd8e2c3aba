import type { DecimalMark } from '@shelfround/domain';
import { quote, RowFault } from '../faults.ts';
import type { FieldRule, Value } from '../kinds/kind.ts';
import { spelledNumber } from './numbers.ts';

/** What is known of how a column is written. */
export type Spelling = { decimalMark?: DecimalMark; pointIsDecimal?: boolean };

type Reader = (text: string, field: string, spelling: Spelling) => Value;

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{3,})$/;

function readCode(text: string, field: string): string {
  if (!/^\d([.,]\d+e\+?|e\+)\d+$/i.test(text)) return text;
  throw new RowFault(
    field,
    `A spreadsheet shortened this to ${quote(text)} and lost its digits. Format the column as text and enter it again.`,
  );
}

function readNumber(text: string, field: string, spelling: Spelling): number {
  const [byPoint, byComma] = [spelledNumber(text, '.'), spelledNumber(text, ',')];
  const value = spelling.decimalMark === ',' ? (byComma ?? byPoint) : (byPoint ?? byComma);
  if (value === undefined) throw new RowFault(field, `${quote(text)} is not a number.`);

  const isSettled = spelling.decimalMark ?? (spelling.pointIsDecimal && text.includes('.'));
  if (isSettled || value === (byComma ?? value)) return value;
  throw new RowFault(
    field,
    `${quote(text)} could be ${byPoint} or ${byComma}. Choose the file's decimal mark.`,
    'decimalMark',
  );
}

const READERS: Record<FieldRule['type'], Reader> = {
  text: (text) => text,
  code: readCode,
  // Tools that took the column for numbers add ".0".
  barcode: (text, field) => readCode(text, field).replace(/^(\d+)[.,]0{1,2}$/, '$1'),
  number: readNumber,
  // No coordinate reaches a thousand, so its only mark is the decimal one.
  coordinate: (text, field) =>
    readNumber(text, field, { decimalMark: text.includes(',') ? ',' : '.' }),
};

/** Databases write an empty cell as NULL, and exports keep leading zeros with ="007". */
export function cellText(cell: string): string {
  const text = cell.trim().replace(/^="(.*)"$/, '$1');
  return text === 'NULL' || text === '\\N' ? '' : text.normalize();
}

export function readCell(cell: string, field: string, rule: FieldRule, spelling: Spelling): Value {
  const text = cellText(cell);
  if (FORMULA_ERROR.test(text))
    throw new RowFault(field, `The cell holds the spreadsheet error ${text}.`);
  return text ? READERS[rule.type](text, field, spelling) : null;
}
