import { afterEach, expect, test, vi } from 'vitest';
import { addDays, dayBounds, dayOf } from './days';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Lima', '2030-05-10T21:00:00-05:00', '2030-05-11'],
  ['Pacific/Auckland', '2030-05-10T07:00:00+12:00', '2030-05-11'],
  ['Europe/Madrid', '2030-03-30T23:30:00+01:00', '2030-03-31'],
  ['Europe/Madrid', '2030-10-27T00:30:00+02:00', '2030-10-28'],
  ['America/Santiago', '2024-09-07T23:30:00-04:00', '2024-09-08'],
  ['UTC', '2030-12-31T23:59:59Z', '2031-01-01'],
])('in %s at %s, tomorrow is %s', (zone, now, tomorrow) => {
  vi.stubEnv('TZ', zone);

  expect(addDays(dayOf(now), 1)).toBe(tomorrow);
  expect(addDays(tomorrow, -1)).toBe(now.slice(0, 10));
});

test.each([
  ['America/Lima', '2030-05-10', '2030-05-10T05:00:00.000Z', '2030-05-11T04:59:59.999Z'],
  ['Europe/Madrid', '2030-03-31', '2030-03-30T23:00:00.000Z', '2030-03-31T21:59:59.999Z'],
  ['Europe/Madrid', '2030-10-27', '2030-10-26T22:00:00.000Z', '2030-10-27T22:59:59.999Z'],
  ['America/Santiago', '2024-04-06', '2024-04-06T03:00:00.000Z', '2024-04-07T03:59:59.999Z'],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z', '2024-09-09T02:59:59.999Z'],
])('in %s, %s runs for as long as the clocks say', (zone, day, first, last) => {
  vi.stubEnv('TZ', zone);

  expect(dayBounds(day)).toEqual([first, last]);
});
