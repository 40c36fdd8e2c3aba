import { expect, test } from 'vitest';
import { currencyDigits, decimalPlaces, linesTotal, lineTotal } from './money.ts';

test.each([
  [1, 1.005, 2, 1.01],
  [3, 0.1, 2, 0.3],
  [1, 1.0049, 2, 1],
  [5, 0.5, 0, 3],
  [1, 1.2345, 3, 1.235],
  [9999, 0, 2, 0],
])('%s × %s to %s decimals is %s', (qty, price, digits, total) => {
  expect(lineTotal({ qty, price }, digits)).toBe(total);
});

test('a total is the sum of its rounded lines', () => {
  expect(linesTotal(Array(3).fill({ qty: 1, price: 0.335 }), 2)).toBe(1.02);
});

test('a currency has its own decimals, and none set has two', () => {
  expect(['', 'EUR', 'JPY', 'KWD'].map(currencyDigits)).toEqual([2, 2, 0, 3]);
});

test('decimals are counted in any notation', () => {
  expect([0, 1200, 35.6, 1e-7].map(decimalPlaces)).toEqual([0, 0, 1, 7]);
});
