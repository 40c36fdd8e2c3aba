import { differencesOf } from '@shelfround/domain';
import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { lastFix } from '@/services/core/position';
import { checkDay, closeDay, findDayClose, getOpenDay } from '@/services/entities/dayCloses';
import { deliver } from '@/services/entities/deliveries';
import { saveLogEntry } from '@/services/entities/driverLog';
import { getDraft, saveDraft, submitDraft } from '@/services/entities/orderDrafts';
import { collect } from '@/services/entities/payments';
import { listPickLists, loadVan } from '@/services/entities/pickLists';
import { takeReturn } from '@/services/entities/returns';
import { levelsAt } from '@/services/entities/stock';
import { outbox } from '@/services/tables/sync';
import { addDepot } from '../support/depot.ts';
import { dropReply } from '../support/phone.ts';
import { lineOf, minutesAgo } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const signature = {
  mime: 'image/jpeg',
  bytes: Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0]),
};

async function sell({ store }, customer, lines) {
  await saveDraft(store, { ...(await getDraft(store, customer.id)), lines });
  return submitDraft(store, customer.id, { fromVan: true });
}

const takeCash = ({ store }, customer, invoiceId, amount) =>
  collect(store, {
    customerId: customer.id,
    tender: { method: 'cash' },
    shares: [{ invoiceId, amount }],
  });

test('load 100, deliver 70, sell 10, take back 2 wrong and 3 damaged: 22 are expected, and a count of 21 is 1 short', async () => {
  const {
    driver,
    clerk,
    customer,
    van,
    stocked,
    loadVan: load,
    levelOf,
    dispatched,
  } = await addDepot(server);
  const product = await stocked(100);
  await load(product, 100);
  const delivery = await dispatched([lineOf(product, 70)]);
  const phone = await phoneOf(driver);
  const { store } = phone;
  const onBoard = async () => (await levelsAt(store, van.id, [product.id])).get(product.id);

  await expect(sell(phone, customer, [lineOf(product, 31)])).rejects.toThrow('has 30');
  const { invoiceId } = await deliver(store, delivery.id, {
    deliveredLines: [{ productId: product.id, qty: 70 }],
    signerName: 'Mei',
    reason: '',
    signature,
  });
  await takeCash(phone, customer, invoiceId, 30);
  await sell(phone, customer, [lineOf(product, 10)]);
  for (const [reason, qty] of [
    ['wrong_item', 2],
    ['damaged', 3],
  ])
    await takeReturn(store, {
      customerId: customer.id,
      productId: product.id,
      qty,
      reason,
      invoiceId,
      note: '',
    });
  const { id } = await closeDay(store, { cash: 30, cheques: 0 });
  expect(await onBoard()).toBe(22);

  phone.intercept('/sync/ops', dropReply);
  await expect(phone.sync()).rejects.toThrow();
  expect(await onBoard()).toBe(22);
  await phone.sync();
  expect([await onBoard(), await phone.unsent()]).toEqual([22, []]);

  const desk = await phoneOf(clerk);
  const close = await findDayClose(desk.store, id);
  expect(close.documents).toHaveLength(5);
  expect(close.review).toMatchObject({
    problems: [],
    cash: 30,
    van: [
      {
        expected: 22,
        figures: { opening: 0, loaded: 100, delivered: -70, sold: -10, returned: 2 },
      },
    ],
    unsaleable: [{ productId: product.id, qty: 3 }],
  });

  const handIn = {
    cashReceived: 30,
    chequesReceived: 0,
    vanCount: [{ productId: product.id, qty: 21 }],
    reason: '',
  };
  await expect(checkDay(desk.store, close, handIn, close.review)).rejects.toThrow('needs a reason');
  expect(await clerk.attempt('dayClose', 'update', { id, ...handIn })).toMatchObject({
    code: 'reason_needed',
  });
  await checkDay(desk.store, close, { ...handIn, reason: 'One broke' }, close.review);
  await desk.sync();

  const checked = await driver.record('dayClose', id);
  expect(differencesOf(checked, checked.review)).toMatchObject({
    cash: 0,
    stock: [{ productId: product.id, qty: -1 }],
  });
  expect(await levelOf(van, product)).toBe(21);

  const next = await closeDay(store, { cash: 0, cheques: 0 });
  await phone.sync();
  expect(await phone.record('dayClose', next.id)).toMatchObject({
    documents: [],
    review: { cash: 0, van: [{ expected: 21, figures: { opening: 21 } }], unsaleable: [] },
  });
});

test('a close names the document whose op has not arrived, until it does', async () => {
  const { rep, supervisor, customer, product } = await server.addTeam();
  const phone = await phoneOf(rep);
  await phone.submitOrder(customer, [lineOf(product)]);
  await phone.sync();
  const { number } = await phone.submitOrder(customer, [lineOf(product)]);

  const { id } = await rep.create('dayClose', {
    ...(await getOpenDay(phone.store)),
    date: '2027-01-08',
  });
  expect((await rep.record('dayClose', id)).review.problems).toMatchObject([
    { entity: 'order', number, state: 'missing' },
  ]);

  await phone.sync();
  expect((await supervisor.call('GET', `/day-closes/${id}/review`)).problems).toEqual([]);
});

test.each(['before', 'with'])(
  'a refused payment sent %s the close is named, and still counts in its collector’s cash',
  async (when) => {
    const { rep, supervisor, customer } = await server.addTeam();
    const invoice = await server.admin.create('invoice', { customerId: customer.id, amount: 60 });
    const phone = await phoneOf(rep);
    await takeCash(phone, customer, invoice.id, 60);
    await supervisor.create('payment', { invoiceId: invoice.id, amount: 60, method: 'cash' });
    if (when === 'before') await phone.sync();

    expect((await getOpenDay(phone.store)).cash).toBe(60);
    const { id } = await closeDay(phone.store, { cash: 60, cheques: 0 });
    await phone.sync();
    expect((await phone.record('dayClose', id)).review).toMatchObject({
      cash: 60,
      problems: [{ entity: 'payment', state: 'refused' }],
    });
  },
);

test('a day is checked once, never by its collector or by a supervisor of another territory', async () => {
  const { supervisor, rep, clerk } = await addDepot(server);
  const outsider = (await server.addTeam()).supervisor;
  const { id } = await supervisor.create('dayClose', {
    date: '2027-01-08',
    openedAt: minutesAgo(60),
    documents: [],
    cash: 0,
    cheques: 0,
  });
  const check = async (user) =>
    (await user.attempt('dayClose', 'update', { id, cashReceived: 0 })).status;

  expect((await outsider.send('GET', `/day-closes/${id}/review`)).status).toBe(404);
  expect([
    await check(supervisor),
    await check(outsider),
    await check(rep),
    await check(clerk),
    await check(server.admin),
  ]).toEqual([403, 403, 403, 200, 409]);
});

test('a van that changes hands is counted in full for the driver who closed with it, and opens at that count', async () => {
  const { driver, clerk, territory, van, stocked, loadVan: load, levelOf } = await addDepot(server);
  const relief = await server.addUser('driver', [territory]);
  const product = await stocked(10);
  await load(product, 10);
  const day = { date: '2027-01-08', openedAt: minutesAgo(60), documents: [], cash: 0, cheques: 0 };
  const { id } = await driver.create('dayClose', day);
  await server.admin.update('location', van.id, { userId: relief.id });

  expect(await clerk.attempt('dayClose', 'update', { id, cashReceived: 0 })).toMatchObject({
    code: 'count_unfinished',
  });
  await clerk.update('dayClose', id, {
    vanCount: [{ productId: product.id, qty: 9 }],
    reason: 'One broke',
  });

  const checked = await driver.record('dayClose', id);
  expect(differencesOf(checked, checked.review).stock).toEqual([
    { productId: product.id, qty: -1 },
  ]);
  expect(await levelOf(van, product)).toBe(9);
  const next = await relief.create('dayClose', day);
  expect((await relief.record('dayClose', next.id)).review.van).toEqual([
    { productId: product.id, expected: 9, figures: { opening: 9 } },
  ]);
});

test('the cash and documents of a refused close are declared by the next one', async () => {
  const { rep, customer } = await server.addTeam();
  const invoice = await server.admin.create('invoice', { customerId: customer.id, amount: 60 });
  const phone = await phoneOf(rep);
  await takeCash(phone, customer, invoice.id, 60);
  await phone.sync();
  await closeDay(phone.store, { cash: 60, cheques: 0 });
  await phone.store.db
    .update(outbox)
    .set({ payload: sql`json_remove(${outbox.payload}, '$.date')` })
    .where(eq(outbox.entity, 'dayClose'));
  await phone.sync();
  expect(await rep.records('dayClose')).toEqual([]);

  const { id } = await closeDay(phone.store, { cash: 60, cheques: 0 });
  await phone.sync();

  expect(await rep.record('dayClose', id)).toMatchObject({
    documents: [{ entity: 'payment' }],
    review: { cash: 60, problems: [] },
  });
});

test('a first close also covers the cash of earlier days', async () => {
  const { rep, customer } = await server.addTeam();
  const phone = await phoneOf(rep);
  const clock = vi.spyOn(phone.store.clock, 'now').mockReturnValue(minutesAgo(3 * 1440));
  await takeCash(phone, customer, null, 60);
  clock.mockRestore();
  await takeCash(phone, customer, null, 5);

  const { id } = await closeDay(phone.store, await getOpenDay(phone.store));
  await phone.sync();

  expect(await rep.record('dayClose', id)).toMatchObject({
    cash: 65,
    documents: [{ entity: 'payment' }, { entity: 'payment' }],
    review: { cash: 65 },
  });
});

test('cash taken after a close is in the next one, even if the clock was set back between them', async () => {
  const { rep, customer } = await server.addTeam();
  const phone = await phoneOf(rep);
  await closeDay(phone.store, { cash: 0, cheques: 0 });
  phone.store.clock.offsetMs = -3_600_000;
  await takeCash(phone, customer, null, 60);

  const { id } = await closeDay(phone.store, await getOpenDay(phone.store));
  await phone.sync();

  expect(await rep.record('dayClose', id)).toMatchObject({
    cash: 60,
    documents: [{ entity: 'payment' }],
    review: { cash: 60 },
  });
});

test('a pick list sums the stops, shows what is short, and loads only once', async () => {
  const {
    clerk,
    driver,
    warehouse,
    van,
    stocked,
    loadVan: load,
    levelOf,
    dispatched,
  } = await addDepot(server);
  const [plenty, scarce] = [await stocked(50, { name: 'A' }), await stocked(4, { name: 'B' })];
  await load(plenty, 2);
  await dispatched([lineOf(plenty, 5), lineOf(scarce, 6)]);
  await dispatched([lineOf(plenty, 7)]);
  const phone = await phoneOf(clerk);
  const request = { day: '2099-01-01', warehouseId: warehouse.id, driverId: driver.id };

  expect(await listPickLists(phone.store, request)).toMatchObject([
    {
      stops: 2,
      lines: [
        { needed: 12, onBoard: 2, toLoad: 10, short: 0 },
        { needed: 6, toLoad: 4, short: 2 },
      ],
    },
  ]);
  await loadVan(phone.store, request);
  await loadVan(phone.store, request);
  await phone.sync();
  expect([await levelOf(van, plenty), await levelOf(van, scarce)]).toEqual([12, 4]);
});

test('a log sums its fuel, keeps its place, refuses a reading that runs backwards, and reaches the driver’s supervisor alone', async () => {
  const { driver, supervisor, rep } = await addDepot(server);
  const phone = await phoneOf(driver);
  const entry = {
    date: '2027-01-08',
    odoStart: 100,
    odoEnd: 180,
    fuel: [{ litres: 20.1 }, { litres: 10.2 }],
  };
  lastFix.setState({ fix: { lat: 51.5, lng: -0.1, takenAt: Date.now() } });
  await saveLogEntry(phone.store, undefined, entry);
  await phone.sync();

  expect(await driver.attempt('driverLogEntry', 'create', { ...entry, odoEnd: 99 })).toMatchObject({
    code: 'odometer_backwards',
  });
  expect([
    await supervisor.records('driverLogEntry'),
    await rep.records('driverLogEntry'),
  ]).toMatchObject([[{ fuelLitres: 30.3, lat: 51.5, lng: -0.1 }], []]);
});
