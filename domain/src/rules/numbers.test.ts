import { expect, test } from 'vitest';
import { parseTypedNumber } from './numbers.ts';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  [' 7 ', 7],
  [',5', 0.5],
  ['3.', 3],
  ['-93,6', -93.6],
])('"%s" is %s', (typed, value) => {
  expect(parseTypedNumber(typed)).toBe(value);
});

test.each(['', '.', '1,,2', '1.2.3', '1,234.50', '1e3', '0x10', '12 kg'])(
  '"%s" is no number',
  (typed) => {
    expect(parseTypedNumber(typed)).toBeNaN();
  },
);
