import { expect, test } from 'vitest';
import { pinsInRange, withoutStrays } from './nearby.ts';

const north = (metres) => ({ metres, lat: 41.6 + metres / 111_195, lng: -93.6 });

test('of the customers in range, one planned today comes first, then the nearest', () => {
  const pins = [199, 201, 150, 20].map(north);
  const found = (isPlanned) =>
    pinsInRange(pins, north(0), 200, isPlanned).map(({ metres }) => metres);
  expect(found(() => false)).toEqual([20, 150, 199]);
  expect(found(({ metres }) => metres > 190)).toEqual([199, 20, 150]);
});

test.each([40, 4000])('of %i pins, one far off is a stray, and a second town is not', (length) => {
  const town = Array.from({ length }, (_, n) => north(n * 10));
  const otherTown = Array.from({ length: length / 5 }, (_, n) => north(300_000 + n * 10));
  expect(withoutStrays([north(900_000), ...town])).toEqual(town);
  expect(withoutStrays([north(900_000), ...town.slice(0, 2)])).toHaveLength(2);
  expect(withoutStrays([...town, ...otherTown])).toHaveLength(length * 1.2);
});
