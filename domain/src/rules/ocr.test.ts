import { expect, test } from 'vitest';
import { numbersIn } from './ocr.ts';

test.each([
  [['€ 2,49'], ['2.49']],
  [
    ['Cola 330ml', '$1.99', '1.99 each.'],
    ['330', '1.99'],
  ],
  [['1.299,50', '1,299.50'], ['1299.50']],
  [['1,299'], ['1.299', '1299']],
  [
    ['0.750 l', '1.000.000'],
    ['0.750', '1000000'],
  ],
  [
    ['$.99', 'No.5'],
    ['0.99', '5'],
  ],
  [['Best before 12.03.2027', 'OFFER'], []],
])('%j reads as %j', (lines, numbers) => {
  expect(numbersIn(lines)).toEqual(numbers);
});
