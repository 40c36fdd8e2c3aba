import { distanceM, routeLengthM } from '@shelfround/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { optimiseRoute } from './optimiser.ts';

const point = fc
  .tuple(fc.nat(60), fc.nat(60))
  .map(([x, y]) => ({ lat: 41 + x / 100, lng: -93 + y / 100 }));
const numbered = (points) => points.map((place, index) => ({ ...place, id: String(index) }));
const orders = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item, i) => orders(items.toSpliced(i, 1)).map((rest) => [item, ...rest]));
const scatter = (length) =>
  numbered(
    Array.from({ length }, (_, n) => ({ lat: 41 + Math.sin(n * n), lng: -93 + Math.cos(n ** 3) })),
  );

test('a short day gets its best route, with or without a start and an end', async () => {
  const day = fc.record({
    start: fc.option(point, { freq: 2 }),
    end: fc.option(point, { freq: 2 }),
    stops: fc.array(point, { maxLength: 6 }).map(numbered),
  });
  await fc.assert(
    fc.asyncProperty(day, async ({ start, end, stops }) => {
      const lengthOf = (route) => routeLengthM(end ? [...route, end] : route, start);
      const reply = await optimiseRoute({ start, end, stops });
      const length = lengthOf(reply.order.map((id) => stops[id]));

      expect(reply.order.toSorted()).toEqual(stops.map(({ id }) => id));
      expect(reply.distanceM).toBe(Math.round(length));
      expect(length).toBeCloseTo(Math.min(...orders(stops).map(lengthOf)), 2);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('250 stops give the same answer side by side, shorter than nearest neighbour, while other work goes on', async () => {
  const [start, ...stops] = scatter(251);
  let turns = 0;
  const timer = setInterval(() => turns++);
  const [first, second] = await Promise.all([1, 2].map(() => optimiseRoute({ start, stops })));
  clearInterval(timer);

  const [plain, left] = [[start], [...stops]];
  while (left.length > 0)
    plain.push(left.sort((a, b) => distanceM(plain.at(-1), b) - distanceM(plain.at(-1), a)).pop());
  expect(second).toEqual(first);
  expect(new Set(first.order).size).toBe(250);
  expect(first.distanceM).toBeLessThan(routeLengthM(plain) * 0.9);
  expect(turns).toBeGreaterThan(0);
});
