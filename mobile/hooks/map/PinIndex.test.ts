import { boundsAround } from '@shelfround/domain';
import { expect, test } from 'vitest';
import { canSpread, CLOSEST_SPAN, PinIndex, spotWithout } from './PinIndex';

const WIDTH = 360;
const pins = Array.from({ length: 11_000 }, (_, id) => ({
  id,
  lat: 40.5 + (id % 100) * 0.03,
  lng: -96 + Math.floor(id / 100) * 0.05,
}));
const index = new PinIndex(pins);

test('11,000 pins make few markers, which count every one', () => {
  const spots = index.spotsIn(boundsAround(pins), WIDTH);
  expect(spots.length).toBeLessThan(40);
  expect(spots.reduce((sum, { count = 1 }) => sum + count, 0)).toBe(11_000);
});

test('a few taps on clusters reach single pins, with few markers on the way', () => {
  let spots = index.spotsIn(boundsAround(pins), WIDTH);
  for (let taps = 0; taps < 5 && !spots.some(({ pin }) => pin); taps++) {
    spots = index.spotsIn(boundsAround(spots[0].pins, CLOSEST_SPAN), WIDTH);
    expect(spots.length).toBeLessThan(100);
  }
  expect(pins).toContain(spots.find(({ pin }) => pin).pin);
});

test('a cluster of a town and its villages stands on the town', () => {
  const town = Array.from({ length: 2000 }, (_, id) => ({ id, lat: 41.6, lng: -93.6 + id / 1e5 }));
  const villages = [1, 2, 3, 4, 5].map((n) => ({ id: -n, lat: 41.6, lng: -93.6 + n / 5 }));
  const view = { south: 38, west: -97, north: 45, east: -89 };
  expect(new PinIndex([...villages, ...town]).spotsIn(view, WIDTH)).toMatchObject([
    { count: 2005, lng: expect.closeTo(-93.6, 1) },
  ]);
});

test('pins that are drawn apart leave their cluster', () => {
  const [a, b, c] = pins;
  const cluster = { lat: a.lat, lng: a.lng, pins: [a, b, c], count: 3 };
  expect(spotWithout(cluster, new Set([a.id]))).toMatchObject([{ count: 2 }]);
  expect(spotWithout(cluster, new Set([a.id, b.id]))).toEqual([{ pin: c }]);
  expect(spotWithout({ pin: a }, new Set([a.id]))).toEqual([]);
});

test('stores at one address stay one marker at any zoom, which lists them', () => {
  const mall = [1, 2].map((id) => ({ id, lat: 41.6, lng: -93.6 }));
  const spots = new PinIndex(mall).spotsIn(boundsAround(mall, 0.0001), WIDTH);
  expect(spots).toMatchObject([{ count: 2, pins: mall }]);
  expect([canSpread(mall), canSpread(pins.slice(0, 2))]).toEqual([false, true]);
});
