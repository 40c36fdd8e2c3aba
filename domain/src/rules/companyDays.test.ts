import { expect, test } from 'vitest';
import { dayStartInZone, listDays, monthRange } from './companyDays.ts';

test.each([
  ['UTC', '2026-03-01', '2026-03-01T00:00:00.000Z'],
  ['America/Lima', '2026-03-01', '2026-03-01T05:00:00.000Z'],
  ['Asia/Kathmandu', '2026-03-01', '2026-02-28T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2026-03-01', '2026-02-28T10:00:00.000Z'],
  // The clocks skip from midnight to one.
  ['America/Santiago', '2022-09-11', '2022-09-11T04:00:00.000Z'],
])('in %s, %s starts at %s', (zone, day, start) => {
  expect(dayStartInZone(day, zone)).toBe(start);
});

test('a leap February has 29 days', () => {
  expect(listDays(monthRange('2028-02')).slice(27)).toEqual(['2028-02-28', '2028-02-29']);
});
