import { afterEach, expect, test, vi } from 'vitest';
import { freshFix } from '@/services/core/position';
import { updateCustomer } from '@/services/entities/customers';
import { listSteps } from '@/services/entities/steps';
import { setTaskStatus } from '@/services/entities/tasks';
import { checkOut, pauseVisit, resumeVisit, skipVisit, visitNow } from '@/services/entities/visits';
import { minutesAgo } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const HERE = { lat: 41.6, lng: -93.6 };
const MUST_ORDER = { name: 'Standard', steps: [{ type: 'order', mandatory: true }] };

afterEach(() => vi.restoreAllMocks());

test.each([
  ['never comes', () => new Promise(() => undefined), { checkInLat: null, flags: ['no_location'] }],
  [
    'is 40 minutes old',
    async () => ({ ...HERE, takenAt: Date.parse(minutesAgo(40)) }),
    { checkInLat: null, flags: ['no_location'] },
  ],
  [
    'is mocked',
    async () => ({ ...HERE, takenAt: Date.now(), mocked: true }),
    { checkInLat: 41.6, flags: ['mocked_location'] },
  ],
])('when the position %s, check-in goes ahead, flagged', async (_, current, expected) => {
  const { rep, customer } = await server.addTeam();
  const phone = await phoneOf(rep);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const fix = freshFix({ isAllowed: async () => true, current });
  await vi.advanceTimersByTimeAsync(10_000);
  vi.useRealTimers();

  const { id } = await visitNow(phone.store, customer.id, await fix);
  await phone.sync();

  expect(await rep.record('visit', id)).toMatchObject({ status: 'in_progress', ...expected });
});

test('a check-in out of range leaves nothing behind until it has a reason', async () => {
  const { rep, customer } = await server.addTeam();
  await admin.update('customer', customer.id, { lat: 41.61, lng: -93.6 });
  const phone = await phoneOf(rep);

  await expect(visitNow(phone.store, customer.id, HERE, ' ')).rejects.toMatchObject({
    distanceM: 1112,
  });
  expect(await phone.unsent()).toEqual([]);
  expect(await visitNow(phone.store, customer.id, HERE, 'Moved')).toMatchObject({
    flags: ['out_of_range'],
  });
});

test('one visit is in progress at a time, and a pause made before the rule changed is flagged and resumed', async () => {
  const { rep, customer, territory } = await server.addTeam();
  const other = await admin.create('customer', { territoryId: territory.id });
  const phone = await phoneOf(rep);
  const { store } = phone;
  const first = await visitNow(store, customer.id, HERE);
  await expect(visitNow(store, other.id, HERE)).rejects.toThrow(customer.name);

  await admin.set('allowPause', false);
  await pauseVisit(store, first.id);
  const second = await visitNow(store, other.id, HERE);
  await phone.sync();
  await admin.set('allowPause', true);

  await expect(pauseVisit(store, second.id)).rejects.toMatchObject({ code: 'pause_not_allowed' });
  await expect(resumeVisit(store, first.id)).rejects.toThrow(other.name);
  await skipVisit(store, second.id, 'Called away');
  expect(await resumeVisit(store, first.id)).toMatchObject({
    status: 'in_progress',
    flags: ['pause_not_allowed'],
  });
});

test('the server accepts and flags breaches in payloads with only the basic fields', async () => {
  const { rep, customer, territory } = await server.addTeam();
  await admin.update('customer', customer.id, HERE);
  const open = { customerId: customer.id, status: 'in_progress', checkInAt: minutesAgo(1) };
  await rep.create('visit', open);
  const { id } = await rep.create('visit', { ...open, checkInLat: 41.7, checkInLng: -93.6 });
  const step = await rep.create('activityStep', {
    visitId: id,
    type: 'order',
    mandatory: true,
    status: 'todo',
  });
  await rep.update('visit', id, { status: 'completed', flags: [] });

  expect((await rep.record('visit', id)).flags).toEqual([
    'out_of_range',
    'overlapping',
    'steps_missing',
  ]);
  expect(await rep.record('activityStep', step.id)).toMatchObject({ customerId: customer.id });
  const colleague = await server.addUser('rep', [territory]);
  expect(
    await colleague.attempt('activityStep', 'update', { id: step.id, status: 'done' }),
  ).toMatchObject({ status: 403 });
});

test('a visit that is sent as begun without a check-in time is still judged by its place', async () => {
  const { rep, customer } = await server.addTeam();
  await admin.update('customer', customer.id, HERE);
  const made = { customerId: customer.id, status: 'completed' };
  const nowhere = await rep.create('visit', made);
  const far = await rep.create('visit', { ...made, checkInLat: 41.7, checkInLng: -93.6 });
  const skipped = await rep.create('visit', { ...made, status: 'skipped' });

  expect((await rep.record('visit', nowhere.id)).flags).toEqual(['no_location']);
  expect((await rep.record('visit', far.id)).flags).toEqual(['out_of_range']);
  expect((await rep.record('visit', skipped.id)).flags).toEqual([]);
});

test('steps come from a template far above the rep’s territory, also after a move, and then stay frozen', async () => {
  const { rep, supervisor, customer, territory } = await server.addTeam();
  const [country, region] = [await admin.create('territory'), await admin.create('territory')];
  await admin.update('territory', territory.id, { parentId: region.id });
  await admin.update('territory', region.id, { parentId: country.id });
  const template = await admin.create('visitTemplate', { ...MUST_ORDER, territoryId: country.id });
  const phone = await phoneOf(rep);
  const { id } = await visitNow(phone.store, customer.id, HERE);

  const change = { id: template.id, steps: [{ type: 'return' }] };
  expect(await supervisor.attempt('visitTemplate', 'update', change)).toMatchObject({
    status: 403,
  });
  await admin.update('visitTemplate', template.id, change);
  await phone.sync();

  expect(await listSteps(phone.store, id)).toMatchObject(MUST_ORDER.steps);
  await expect(checkOut(phone.store, id)).rejects.toThrow('finish: Order.');
  expect(await phone.record('visit', id)).toMatchObject({ status: 'in_progress' });
});

test('a rep sets a missing pin despite a later edit, but moves none and changes nothing else', async () => {
  const { rep, customer } = await server.addTeam();
  const { id } = customer;
  const phone = await phoneOf(rep);
  await updateCustomer(phone.store, id, HERE);
  await admin.update('customer', id, { creditLimit: 50 });
  await phone.sync();
  await rep.update('customer', id, { lat: 1, lng: 1 });

  expect(await rep.attempt('customer', 'update', { id, ...HERE, name: 'Mine' })).toMatchObject({
    status: 403,
  });
  expect(await rep.record('customer', id)).toMatchObject({ ...HERE, creditLimit: 50 });
});

async function taskOnPhoneSetTo(time) {
  const { rep, supervisor } = await server.addTeam();
  const { id } = await supervisor.create('task', {
    assigneeId: rep.id,
    title: 'Poster',
    dueDate: '2030-01-01',
  });
  const [trueNow, error] = [Date.now, Date.parse(time) - Date.now()];
  vi.spyOn(Date, 'now').mockImplementation(() => trueNow() + error);
  return { id, supervisor, phone: await phoneOf(rep) };
}

test('a task completed on a phone an hour slow is done, and keeps the title it was given since', async () => {
  const { id, supervisor, phone } = await taskOnPhoneSetTo(minutesAgo(60));
  await setTaskStatus(phone.store, id, 'done');
  await supervisor.update('task', id, { title: 'Summer poster' });
  await phone.sync();

  expect(await supervisor.record('task', id)).toMatchObject({
    status: 'done',
    title: 'Summer poster',
  });
});

test('a supervisor’s later edit stands over that of a phone set to 2099', async () => {
  const { id, supervisor, phone } = await taskOnPhoneSetTo('2099-01-01');
  await setTaskStatus(phone.store, id, 'done');
  await phone.sync();
  await supervisor.update('task', id, { status: 'open' });
  await phone.sync();

  expect(await phone.record('task', id)).toMatchObject({ status: 'open' });
});

test('a rep changes only the status of their own task, and sees no one else’s', async () => {
  const { rep, supervisor, territory } = await server.addTeam();
  const colleague = await server.addUser('rep', [territory]);
  const { id } = await admin.create('task', {
    assigneeId: rep.id,
    title: 'Poster',
    dueDate: '2030-01-01',
  });
  await rep.update('task', id, { status: 'done', dueDate: '2040-01-01' });

  expect(await colleague.attempt('task', 'update', { id, status: 'open' })).toMatchObject({
    status: 403,
  });
  expect(await colleague.records('task')).toEqual([]);
  expect(await supervisor.record('task', id)).toMatchObject({
    status: 'done',
    dueDate: '2030-01-01',
  });
});
