import type { DecimalMark } from '@shelfround/domain';

/** Far longer text could spell infinity. */
const MAX_CHARACTERS = 100;

// Groups of two are India's: 1,00,000.
const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^[-+]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{2,3})*[,\s'’]\d{3})(\.\d*)?(e[-+]?\d{1,2})?$/i,
  ',': /^[-+]?(?=,?\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d*)?(e[-+]?\d{1,2})?$/i,
};

/** The number that the text spells with this decimal mark, if it spells one. */
export function spelledNumber(text: string, mark: DecimalMark): number | undefined {
  if (text.trim().length > MAX_CHARACTERS) return undefined;
  // Most cells are plain, and need none of the work below.
  if (mark === '.' && /^-?\d+(\.\d+)?$/.test(text)) return Number(text);

  const bare = text
    .normalize('NFKC')
    .replace(/\s?\p{Sc}\s?/u, '')
    .replace('−', '-')
    .trim();
  if (!SPELLINGS[mark].test(bare)) return undefined;
  return Number(bare.replace(/[.,\s'’]/g, (sign) => (sign === mark ? '.' : '')));
}

/** The decimal mark that the text proves: 12,50 proves the comma, while 1,250 proves nothing. */
export function provenMark(text: string): DecimalMark | undefined {
  const fitsPoint = spelledNumber(text, '.') !== undefined;
  const fitsComma = spelledNumber(text, ',') !== undefined;
  if (fitsPoint === fitsComma) return undefined;
  return fitsPoint ? '.' : ',';
}

/** A spreadsheet shows 15 digits. Workbooks and scripts save 0.3 as 0.30000000000000004. */
export function asShown(value: number): number {
  return Number(value.toPrecision(15));
}
