import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listDayEvents, mergeTimeline } from './timeline';

beforeEach(() => vi.stubEnv('TZ', 'America/Los_Angeles'));
afterEach(() => vi.unstubAllEnvs());

const local = (time) => new Date(`2030-05-${time}-07:00`).toISOString();
const event = (id, start, end, allDay = false) => ({ id, title: id, start, end, allDay });
const eventsOn = (day, events) =>
  listDayEvents(
    {
      listEvents: async (from, to) =>
        events.filter(({ start, end }) => new Date(start) <= to && new Date(end) >= from),
    },
    `2030-05-${day}`,
  );
const countsFrom10To16 = (one) =>
  Promise.all([10, 11, 12, 13, 14, 15, 16].map(async (day) => (await eventsOn(day, [one])).length));

test.each([
  ['UTC, as on Android', '2030-05-12T00:00:00.000Z', '2030-05-13T00:00:00.000Z'],
  ['local time, as on iOS', local('12T00:00:00'), local('12T23:59:59')],
])('an all-day event bounded in %s is on its own day only', async (_, start, end) => {
  expect(await countsFrom10To16(event('fair', start, end, true))).toEqual([0, 0, 1, 0, 0, 0, 0]);
});

test('a five-day trip is on each of its days', async () => {
  const trip = event('trip', local('11T18:00:00'), local('15T09:00:00'));
  expect(await countsFrom10To16(trip)).toEqual([0, 1, 1, 1, 1, 1, 0]);
});

test('two occurrences with one id both show, each in its place among the visits', async () => {
  const events = await eventsOn(12, [
    event('gym', local('12T18:00:00'), local('12T19:00:00')),
    event('gym', local('12T13:00:00'), local('12T14:00:00')),
  ]);
  const plannedAt = local('12T12:00:00');
  const visits = [
    { id: 'to make', plannedAt, checkInAt: null },
    { id: 'made', plannedAt, checkInAt: local('12T09:00:00') },
  ];
  const entries = mergeTimeline(visits, events, local('12T15:00:00'));

  expect(entries.map((entry) => (entry.visit ?? entry.event).id)).toEqual([
    'made',
    'gym',
    'to make',
    'gym',
  ]);
  expect(new Set(entries.map(({ key }) => key)).size).toBe(4);
});
