import { expect, test } from 'vitest';
import { isSameBarcode } from './barcodes.ts';

test.each([
  ['036602301467', '0036602301467'],
  ['48162013513', '048162013513'],
  ['050968000093', '05096893'],
  ['042100005264', '04252614'],
  ['012300000451', '01234531'],
  ['012340000053', '01234543'],
  ['59001270', '59001270'],
  ['0 36602 30146 7', '036602301467'],
  ['fr-0042', 'FR-0042'],
])('%s and %s are one barcode, whichever is stored', (one, other) => {
  expect([isSameBarcode(one, other), isSameBarcode(other, one)]).toEqual([true, true]);
});

test.each([
  ['036602301467', '036602301468'],
  ['59001270', '590012700'],
  ['050968000094', '05096894'],
  ['', ''],
  ['0', '000'],
])('%j is not found by scanning %j', (stored, scanned) => {
  expect(isSameBarcode(stored, scanned)).toBe(false);
});
