import { expect, onTestFinished, test, vi } from 'vitest';
import { pruneHistory } from '@/services/core/sync/prune';
import { updateCustomer } from '@/services/entities/customers';
import { getDraft, listDrafts, saveDraft } from '@/services/entities/orderDrafts';
import { checkOut, visitNow } from '@/services/entities/visits';
import { outbox } from '@/services/tables/sync';
import { copyCustomer } from '../support/copyCustomer.ts';
import { lineOf, minutesAgo } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const idsOf = (records) => records.map(({ id }) => id).sort();

test('a write that starts first and commits last, with a pull between, still arrives', async () => {
  const { rep, customer } = await server.addTeam();
  const slow = await server.pool.connect();
  onTestFinished(() => slow.release());
  await slow.query('BEGIN');
  await copyCustomer(slow, customer, 1);
  await copyCustomer(server.pool, customer, 1);
  const phone = await phoneOf(rep);
  expect(await phone.records('customer')).toHaveLength(2);

  await slow.query('COMMIT');
  await phone.sync();

  expect(await phone.records('customer')).toHaveLength(3);
});

test('an edit made while an older copy is on its way shows throughout', async () => {
  const { supervisor, customer } = await server.addTeam();
  const phone = await phoneOf(supervisor);
  await admin.update('customer', customer.id, { address: 'Theirs' });
  phone.intercept('/sync', async (send) => {
    const reply = await send();
    await updateCustomer(phone.store, customer.id, { name: 'Mine' });
    return reply;
  });
  const shown = [];
  phone.session.database.onChange(() => shown.push(phone.record('customer', customer.id)));

  await phone.sync();

  expect(new Set((await Promise.all(shown)).map(({ name }) => name))).toEqual(new Set(['Mine']));
  expect(await admin.record('customer', customer.id)).toMatchObject({
    name: 'Mine',
    address: 'Theirs',
  });
});

test('a swap of territories takes one sync, and the unsent order is kept for the office', async () => {
  const { rep, customer, product } = await server.addTeam();
  const updatedAt = minutesAgo(30 * 1440);
  const territory = await admin.create('territory', { updatedAt });
  const store = await admin.create('customer', { territoryId: territory.id, updatedAt });
  const invoice = await admin.create('invoice', { customerId: store.id, updatedAt });
  await admin.create('invoice', { customerId: customer.id });
  const phone = await phoneOf(rep);
  const order = await phone.submitOrder(customer, [lineOf(product)]);

  await admin.call('PATCH', `/users/${rep.id}`, { territoryIds: [territory.id] });
  await phone.sync();

  expect(await phone.records('customer')).toMatchObject([{ id: store.id }]);
  expect(await phone.records('invoice')).toMatchObject([{ id: invoice.id }]);
  expect(await phone.records('order')).toMatchObject([{ id: order.id }]);
  expect(await phone.unsent()).toMatchObject([{ status: 'failed', code: 'outside_territory' }]);
  expect(
    await server.sql('SELECT payload::json FROM refused_op WHERE "userId" = $1', [rep.id]),
  ).toEqual([{ payload: order }]);
});

test("a moved customer leaves with its children, except the user's own work", async () => {
  const { rep, supervisor, territory, customer, product } = await server.addTeam();
  const [customerId, lines] = [customer.id, [lineOf(product)]];
  for (const user of [rep, supervisor]) {
    await user.create('order', { customerId, lines });
    await user.create('visit', { customerId, userId: user.id });
  }
  await admin.create('invoice', { customerId });
  const phone = await phoneOf(rep);
  await saveDraft(phone.store, { ...(await getDraft(phone.store, customerId)), lines });
  async function heldAfterMoveTo({ id }) {
    await admin.update('customer', customerId, { territoryId: id });
    await phone.sync();
    return Promise.all(
      ['customer', 'invoice', 'order', 'visit'].map((entity) => phone.records(entity)),
    );
  }

  const own = [{ userId: rep.id }];
  expect(await heldAfterMoveTo(await admin.create('territory'))).toMatchObject([[], [], own, own]);
  expect(await listDrafts(phone.store)).toMatchObject([{ lines }]);
  expect((await heldAfterMoveTo(territory)).map(({ length }) => length)).toEqual([1, 1, 2, 2]);
});

test('a phone keeps accepted ops 30 days, closed documents 90, and open or unsent ones always', async () => {
  const { rep, customer, product } = await server.addTeam();
  const open = await admin.create('invoice', { customerId: customer.id });
  await admin.create('invoice', { customerId: customer.id, paid: 100 });
  await rep.create('visit', { customerId: customer.id, status: 'completed' });
  const phone = await phoneOf(rep);
  await phone.submitOrder(customer, [lineOf(product)]);
  await phone.sync();
  const unsent = await checkOut(phone.store, (await visitNow(phone.store, customer.id, null)).id);
  const { length: queued } = await phone.unsent();
  const today = Date.now();
  onTestFinished(() => vi.useRealTimers());
  async function heldOnDay(day) {
    vi.setSystemTime(today + day * 86_400_000);
    await pruneHistory(phone.store);
    const documents = [...(await phone.records('invoice')), ...(await phone.records('visit'))];
    return { ops: await phone.store.db.$count(outbox), documents: idsOf(documents) };
  }

  const { documents } = await heldOnDay(0);
  expect(documents).toHaveLength(4);
  expect(await heldOnDay(29)).toEqual({ ops: queued + 1, documents });
  expect(await heldOnDay(31)).toEqual({ ops: queued, documents });
  expect(await heldOnDay(89)).toEqual({ ops: queued, documents });
  expect(await heldOnDay(91)).toEqual({ ops: queued, documents: idsOf([open, unsent]) });
});

test('a stop that was missed leaves phones 90 days after its day', async () => {
  const { rep, customer } = await server.addTeam();
  const [, lately, ahead] = await Promise.all(
    [91, 88, -5].map((days) =>
      rep.create('visit', {
        customerId: customer.id,
        plannedAt: minutesAgo(days * 1440),
        updatedAt: minutesAgo(100 * 1440),
      }),
    ),
  );
  expect(idsOf(await rep.records('visit'))).toEqual(idsOf([lately, ahead]));
  const phone = await phoneOf(rep);
  expect(await phone.records('visit')).toHaveLength(2);

  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(Date.now() + 3 * 86_400_000);
  await pruneHistory(phone.store);

  expect(await phone.records('visit')).toMatchObject([{ id: ahead.id }]);
});

test('a write waits for the disk, whatever the pulls around it do', async () => {
  const phone = await phoneOf((await server.addTeam()).rep);
  const FULL = 2;

  for (let round = 0; round < 3; round++) {
    expect(await phone.store.transaction(({ db }) => db.raw('PRAGMA synchronous', []))).toEqual([
      [FULL],
    ]);
    await phone.sync();
  }
});
