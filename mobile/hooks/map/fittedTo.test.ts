import { expect, test } from 'vitest';
import { fittedTo } from './fittedTo';

// At 60 degrees north, this is a square.
const square = { south: 59, west: 8, north: 61, east: 12 };

test('a wide map shows more to the sides, and a tall one more above and below', () => {
  expect(fittedTo({ width: 400, height: 200 }, square)).toEqual({
    ...square,
    west: expect.closeTo(6),
    east: expect.closeTo(14),
  });
  expect(fittedTo({ width: 200, height: 400 }, square)).toEqual({
    ...square,
    south: expect.closeTo(58),
    north: expect.closeTo(62),
  });
});
