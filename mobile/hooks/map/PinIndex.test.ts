import { boundsAround } from '@shelfround/domain';
import { expect, test } from 'vitest';
import { CLOSEST_SPAN, PinIndex } from './PinIndex';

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
    spots = index.spotsIn(boundsAround(index.pinsOf(spots[0].clusterId), CLOSEST_SPAN), WIDTH);
    expect(spots.length).toBeLessThan(100);
  }
  expect(pins).toContain(spots.find(({ pin }) => pin).pin);
});

test('stores at one address stay one marker at any zoom, which lists them', () => {
  const mall = [1, 2].map((id) => ({ id, lat: 41.6, lng: -93.6 }));
  const together = new PinIndex(mall);
  const spots = together.spotsIn(boundsAround(mall, 0.0001), WIDTH);
  expect(spots).toMatchObject([{ count: 2 }]);
  expect(together.canSpread(spots[0].clusterId)).toBe(false);
  expect(together.pinsOf(spots[0].clusterId)).toEqual(mall);
});
