import { afterEach, expect, test, vi } from 'vitest';
import { countUnsent } from '@/services/core/outbox/status';
import { isSamePlace, listPins, listPlaces } from '@/services/entities/pins';
import {
  listPlannedStops,
  listScheduled,
  listStops,
  proposeStops,
  savePlans,
} from '@/services/entities/plans';
import { optimiseStops } from '@/services/entities/routes';
import { listDayStops, skipVisit, visitNow } from '@/services/entities/visits';
import { addDays, dayOf } from '@/utils/days';
import { minutesAgo } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const namesOf = (stops) => stops.map((stop) => stop.name ?? stop.customerName).join('');

async function proposedNames({ store }, planDay) {
  const { day } = planDay;
  const due = proposeStops(await listScheduled(store, planDay, day), { day, today: day });
  const ids = due.map(({ id }) => id);
  return namesOf(await listStops(store, ids));
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function setUp(fields = {}) {
  const team = await server.addTeam();
  const stores = {};
  for (const name of 'ABCD')
    stores[name] = await server.admin.create('customer', {
      name,
      territoryId: team.territory.id,
      ...fields[name],
    });
  const planDay = { userId: team.rep.id, day: dayOf(new Date()) };
  const plan = (names, startedWith = '') => ({
    ...planDay,
    stops: [...names].map((name) => stores[name]),
    startedWith: [...startedWith].map((name) => stores[name].id),
  });
  return { ...team, stores, planDay, plan, phone: await phoneOf(team.rep) };
}

test.each([
  ['America/Lima', '2040-05-10T21:00:00-05:00', '2040-05-11T17:00:00.000Z'],
  ['Pacific/Auckland', '2040-05-10T07:00:00+12:00', '2040-05-11T00:00:00.000Z'],
  ['Europe/Madrid', '2040-03-24T23:30:00+01:00', '2040-03-25T10:00:00.000Z'],
])('a plan for tomorrow made in %s at %s is on the local day', async (zone, now, plannedAt) => {
  const { phone, plan } = await setUp();
  vi.stubEnv('TZ', zone);
  vi.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
  const today = dayOf(phone.store.clock.now());
  await savePlans(phone.store, [{ ...plan('A'), day: addDays(today, 1) }]);

  const days = await Promise.all(
    [0, 1, 2].map((n) => listDayStops(phone.store, addDays(today, n))),
  );
  expect(days).toMatchObject([[], [{ plannedAt }], []]);
});

test('a rep and a supervisor who plan the same stop offline make one visit', async () => {
  const { rep, supervisor, phone, plan } = await setUp();
  const office = await phoneOf(supervisor);
  await savePlans(phone.store, [plan('AB')]);
  await savePlans(office.store, [plan('BC')]);
  await phone.sync();
  await office.sync();

  expect(await rep.records('visit')).toHaveLength(3);
});

test('saving again keeps a stop added meanwhile, and does not double one that has begun', async () => {
  const { rep, phone, plan, planDay, stores } = await setUp();
  await savePlans(phone.store, [plan('ABCD')]);
  await visitNow(phone.store, stores.A.id, null);
  await savePlans(phone.store, [plan('CA', 'ABC')]);
  await phone.sync();
  expect(namesOf(await listDayStops(phone.store, planDay.day))).toBe('ACD');

  await savePlans(phone.store, [plan('BDC', 'CD')]);
  await phone.sync();
  expect(namesOf(await listPlannedStops(phone.store, planDay))).toBe('BDC');
  expect(await rep.records('visit')).toHaveLength(4);
});

test('of stops that the office removed meanwhile, a skipped one keeps its reason and a reordered one just goes', async () => {
  const { rep, supervisor, phone, plan, planDay } = await setUp();
  await savePlans(phone.store, [plan('ABC')]);
  await phone.sync();
  const office = await phoneOf(supervisor);
  await savePlans(office.store, [plan('C', 'ABC')]);
  await office.sync();

  const [first] = await listDayStops(phone.store, planDay.day);
  await skipVisit(phone.store, first.id, 'Closed');
  await savePlans(phone.store, [plan('CB', 'BC')]);
  await phone.sync();

  expect(await countUnsent(phone.store)).toEqual({ queued: 0, failed: 0 });
  expect(await rep.record('visit', first.id)).toMatchObject({
    status: 'skipped',
    skipReason: 'Closed',
  });
  expect(namesOf(await listDayStops(phone.store, planDay.day))).toBe('AC');
});

test('a stop that is removed and planned again stays on the rep’s phone', async () => {
  const { supervisor, phone, plan, planDay } = await setUp();
  const office = await phoneOf(supervisor);
  for (const step of [plan('AB'), plan('B', 'AB'), plan('BA', 'B')]) {
    await savePlans(office.store, [step]);
    await office.sync();
  }
  await phone.sync();

  expect(namesOf(await listDayStops(phone.store, planDay.day))).toBe('BA');
});

test('due stores are proposed with the most overdue first, and a missed or skipped visit does not count', async () => {
  const weekly = { visitEveryWeeks: 1 };
  const { rep, phone, planDay, stores } = await setUp({
    A: weekly,
    B: weekly,
    C: weekly,
    D: weekly,
  });
  const history = [
    ['B', 9, 'completed'],
    ['B', 2, 'planned'],
    ['C', 12, 'completed'],
    ['C', 2, 'skipped'],
    ['D', 3, 'completed'],
  ];
  for (const [name, daysAgo, status] of history)
    await rep.create('visit', {
      customerId: stores[name].id,
      status,
      plannedAt: minutesAgo(daysAgo * 1440),
    });
  await phone.sync();

  expect(await proposedNames(phone, planDay)).toBe('CBA');
});

test('a visit made ahead of its planned day counts from its check-in', async () => {
  const weekly = { visitEveryWeeks: 1 };
  const { rep, phone, planDay, stores } = await setUp({ A: weekly, B: weekly });
  await rep.create('visit', {
    customerId: stores.A.id,
    status: 'completed',
    plannedAt: minutesAgo(-4 * 1440),
    checkInAt: minutesAgo(1440),
  });
  await phone.sync();

  expect(await proposedNames(phone, planDay)).toBe('B');
});

test('a store has the same text and place as a stop, a pin and a proposal', async () => {
  const A = { address: '["1 \\ Café"]', lat: 41.123456789012344, lng: -0.000012345678901234568 };
  const { phone, plan, planDay } = await setUp({
    A: { ...A, visitWeekdays: [1, 4] },
    B: { lat: null, lng: null, visitEveryWeeks: 2 },
  });
  await savePlans(phone.store, [plan('AB')]);

  const [a, b] = await listPlannedStops(phone.store, planDay);
  expect(a.address).toBe(A.address);
  expect(await listPins(phone.store, [a.id, b.id])).toEqual([a]);
  const places = await listPlaces(phone.store);
  expect(places.filter((place) => isSamePlace(place, a))).toMatchObject([{ id: a.id }]);
  expect(places.map(({ id }) => id)).not.toContain(b.id);
  expect(await listStops(phone.store, [a.id])).toEqual([a]);
  expect(await listScheduled(phone.store, planDay, planDay.day)).toMatchObject([
    { id: a.id, visitWeekdays: [1, 4], lastDay: planDay.day },
    { id: b.id, visitWeekdays: [], visitEveryWeeks: 2 },
  ]);
});

test('optimising puts stops with no pin last, and says what it saved', async () => {
  const { phone } = await setUp();
  const at = (name, lat) => ({ name, lat, lng: lat && 2 });
  const stops = [at('X', null), at('B', 41.02), at('A', 41.01), at('C', 41.03)];

  const result = await optimiseStops(phone.session.api, stops, { lat: 41, lng: 2 });

  expect(namesOf(result.stops)).toBe('ABCX');
  expect(result.savedM).toBe(2224);
});
