import { expect, test } from 'vitest';
import { boundsAround, centreOf, distanceM } from './geography.ts';

const desMoines = { lat: 41.6, lng: -93.6 };

test('distance follows the great circle, across the date line too', () => {
  expect(distanceM(desMoines, desMoines)).toBe(0);
  expect(
    distanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }) / 1000,
  ).toBeCloseTo(343.6, 0);
  expect(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test('a view holds its points with a margin, and 0,0 does not stretch it', () => {
  expect(boundsAround([desMoines, { lat: 0, lng: 0 }, { lat: 42.6, lng: -91.6 }])).toEqual({
    south: expect.closeTo(41.45),
    north: expect.closeTo(42.75),
    west: expect.closeTo(-93.9),
    east: expect.closeTo(-91.3),
  });
});

test('one point gets its neighbourhood', () => {
  const bounds = boundsAround([desMoines]);
  expect(bounds.north - bounds.south).toBeCloseTo(0.01, 6);
  expect(distanceM(centreOf(bounds), desMoines)).toBeCloseTo(0);
});
