import { addMonths, dayInZone, KPIS, listDays, monthOf, monthRange } from '@shelfround/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countUnsent } from '@/services/core/outbox/status';
import { getKpis } from '@/services/entities/kpis';
import { listPartlyCoveredIds } from '@/services/entities/territoryUsers';
import { addFieldTeam, report } from '../support/fieldWork.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
await server.admin.set('timeZone', 'America/Lima');

// All of last month's work is sent today, so it is days or weeks late.
const thisMonth = monthOf(dayInZone(Date.now(), 'America/Lima'));
const month = addMonths(thisMonth, -1);
const inLima = (day, time) => new Date(`${day}T${time}-05:00`).toISOString();
const on = (day, time = '12:00:00') => inLima(`${month}-${String(day).padStart(2, '0')}`, time);

const mean = (points) =>
  points.length
    ? Number((points.reduce((sum, one) => sum + one) / points.length).toFixed(4))
    : null;

/** The figures as worked out from the lists that they open. */
async function figuresOfRecords(rep) {
  const pointsOf = async (kpi) =>
    (await report(rep, 'visits', { ...monthRange(month), kpi })).map(({ points }) => points);
  const pairs = await report(rep, 'distribution', monthRange(month));
  return {
    visits: (await pointsOf('visits')).length,
    compliance: mean(await pointsOf('compliance')),
    perfect_store: mean(await pointsOf('perfect_store')),
    strike_rate: mean(await pointsOf('strike_rate')),
    route_adherence: mean(await pointsOf('route_adherence')),
    numeric_distribution: mean(
      pairs.map(({ presence }) => (['on_shelf', 'delivered'].includes(presence) ? 100 : 0)),
    ),
  };
}

/** The server's figures, once the phone and the records behind them have been seen to give the same. */
async function figuresOf(rep) {
  const figures = await report(rep, 'kpis', { userId: rep.id, month });
  expect(await getKpis((await phoneOf(rep)).store, { month, kpis: KPIS })).toEqual(figures);
  expect(figures).toMatchObject(await figuresOfRecords(rep));
  return figures;
}

test('with no data, totals are 0 and ratios are null', async () => {
  const { rep } = await server.addTeam();
  expect(await figuresOf(rep)).toEqual({
    sales_value: 0,
    visits: 0,
    compliance: null,
    numeric_distribution: null,
    perfect_store: null,
    strike_rate: null,
    route_adherence: null,
  });
});

test('a month starts and ends at the company’s midnight', async () => {
  const { rep, supervisor, customer, order } = await addFieldTeam(server);
  await order(rep, customer, inLima(monthRange(addMonths(month, -1)).to, '23:59:59.999'), [1]);
  await order(rep, customer, on(1, '00:00:00'), [2]);
  await order(rep, customer, inLima(monthRange(month).to, '23:59:59.999'), [4]);
  await order(rep, customer, inLima(`${thisMonth}-01`, '00:00:00'), [8]);

  expect((await figuresOf(rep)).sales_value).toBe((2 + 4) * 5);
  const days = await report(supervisor, 'sales/days', monthRange(month));
  expect(days.filter(({ amount }) => amount)).toEqual([
    { day: `${month}-01`, amount: 10 },
    { day: monthRange(month).to, amount: 20 },
  ]);
});

test('sales are orders less cancellations, short deliveries and approved returns', async () => {
  const { rep, driver, supervisor, customer, order, deliver, takeBack } =
    await addFieldTeam(server);
  await order(rep, customer, on(20), [3]);
  await rep.update('order', (await order(rep, customer, on(3), [100])).id, { status: 'cancelled' });
  const invoice = await deliver(await order(rep, customer, on(4), [10]), on(5), [8]);
  await takeBack(driver, customer, on(6), { invoiceId: invoice.id, qty: 2 });
  await takeBack(rep, customer, on(7), {});
  await takeBack(rep, customer, on(7), { qty: 50 }, 'pending');
  await takeBack(driver, customer, on(8), { qty: 4 });

  expect((await figuresOf(rep)).sales_value).toBe((3 + 8 - 2 - 1) * 5);
  expect((await report(driver, 'kpis', { month })).sales_value).toBe(-20);
  const behind = await report(supervisor, 'sales', { ...monthRange(month), userId: rep.id });
  expect(behind.map(({ amount }) => amount)).toEqual([15, -5, -10, 40]);
  const products = await report(supervisor, 'sales/products', monthRange(month));
  expect(products).toMatchObject([{ name: 'Cola', qty: 13, amount: 65 }]);
  expect(await report(server.admin, 'sales/products', monthRange(month))).toContainEqual(
    products[0],
  );
});

test('visits count once a store and local day; strike rate and adherence count each', async () => {
  const { rep, stores, visit, order } = await addFieldTeam(server);
  const morning = await visit(rep, stores[0], on(10, '09:00:00'));
  // In UTC this is already the 11th.
  await visit(rep, stores[0], on(10, '21:00:00'));
  await visit(rep, stores[1], on(10));
  await rep.create('visit', {
    customerId: stores[1].id,
    plannedAt: on(12),
    status: 'completed',
    unplanned: true,
  });
  await visit(rep, stores[0], on(13), 'skipped');
  await visit(rep, stores[0], on(14), 'planned');
  await order(rep, stores[0], on(10), [1], morning);
  await order(rep, stores[0], on(10), [1], morning);

  expect(await figuresOf(rep)).toMatchObject({ visits: 3, strike_rate: 25, route_adherence: 60 });
});

test('the visits behind a figure count once a day also across a month’s edge', async () => {
  const { rep, customer, visit } = await addFieldTeam(server);
  const days = [27, 28, 28].map((day) => `${addMonths(month, -1)}-${day}`);
  for (const day of [...days, `${month}-01`, `${month}-02`])
    await visit(rep, customer, inLima(day, '12:00:00'));

  const asked = { from: days[0], to: `${month}-02`, kpi: 'visits' };
  expect(await report(rep, 'visits', asked)).toHaveLength(4);
});

test('compliance and perfect store are means of each store’s latest score', async () => {
  const { rep, supervisor, stores, visit, check } = await addFieldTeam(server);
  for (const [store, day, compliant] of [
    [0, 20, 3],
    [0, 5, 1],
    [1, 6, 2],
  ]) {
    const call = await visit(rep, stores[store], on(day), 'planned');
    await check(rep, call, compliant);
    await rep.update('visit', call.id, { status: 'completed', checkInAt: on(day) });
  }

  expect(await figuresOf(rep)).toMatchObject({ compliance: 62.5, perfect_store: 62.5 });
  expect(await report(supervisor, 'stores', monthRange(month))).toMatchObject({
    territories: [{ score: 62.5, stores: 2 }],
    worst: [{ score: 50 }, { score: 75 }],
  });
  expect(
    await report(supervisor, 'visits', { ...monthRange(month), kpi: 'perfect_store' }),
  ).toMatchObject([{ points: 75 }, { points: 50 }]);
});

test('distribution goes by anyone’s latest answer, and else by what was handed over', async () => {
  const { rep, territory, stores, products, visit, answer, order, deliver } =
    await addFieldTeam(server);
  const [cola, water, juice, tea] = products;
  const colleague = await server.addUser('rep', [territory]);
  const first = await visit(rep, stores[0], on(3));
  for (const product of [cola, water, tea]) await answer(rep, first, product, true);
  await answer(colleague, await visit(colleague, stores[0], on(9)), water, false);
  await deliver(await order(rep, stores[0], on(10), [0, 1]), on(11));
  await deliver(await order(rep, stores[1], on(10), [1, 1]), on(11), [1, 0]);
  const van = await server.admin.create('location', {
    code: 'V1',
    name: 'Van',
    kind: 'van',
    userId: rep.id,
  });
  await server.admin.create('stockMove', {
    type: 'adjust',
    to: van.id,
    productId: juice.id,
    qty: 1,
    reason: 'Received',
  });
  await rep.create('order', {
    customerId: stores[1].id,
    lines: [lineOf(juice)],
    vanId: van.id,
    updatedAt: on(12),
  });

  // Of six pairs: cola at both stores, and juice at the second.
  expect((await figuresOf(rep)).numeric_distribution).toBe(50);
  const pairs = await report(rep, 'distribution', monthRange(month));
  const pairsAt = (store) =>
    pairs.flatMap((pair) =>
      pair.customerId === store.id ? `${pair.productName} ${pair.presence}` : [],
    );
  expect(stores.map(pairsAt)).toEqual([
    ['Cola on_shelf', 'Juice unchecked', 'Water missing'],
    ['Cola delivered', 'Juice delivered', 'Water unchecked'],
  ]);
  expect(await report(rep, 'distribution/summary', monthRange(month))).toEqual({
    missing: 1,
    unchecked: 2,
    on_shelf: 1,
    delivered: 2,
  });
});

test('an answer that replaces another of the same instant is the one that counts', async () => {
  const { rep, customer, products, visit, answer } = await addFieldTeam(server);
  for (const value of [true, false])
    await answer(rep, await visit(rep, customer, on(3)), products[0], value);

  expect((await figuresOf(rep)).numeric_distribution).toBe(0);
});

test('a cleared answer gives way to the latest before it, whoever gave that', async () => {
  const { rep, territory, customer, products, visit, answer } = await addFieldTeam(server);
  const [cola, water, juice] = products;
  const colleague = await server.addUser('rep', [territory]);
  const first = await visit(rep, customer, on(3));
  const before = [await answer(rep, first, cola, false), await answer(rep, first, juice, true)];
  const second = await visit(colleague, customer, on(5));
  for (const product of [cola, water]) await answer(colleague, second, product, true);
  const third = await visit(rep, customer, on(9));
  for (const [index, product] of [cola, juice, water].entries())
    await answer(rep, third, product, '', before[index]);

  expect((await figuresOf(rep)).numeric_distribution).toBe(50);
});

test('a supervisor’s figures for a rep cover only the territories that they share', async () => {
  const [north, south] = [await addFieldTeam(server), await addFieldTeam(server)];
  const rep = await server.addUser('rep', [north.territory, south.territory]);
  const call = await north.visit(rep, north.customer, on(3));
  await north.order(rep, north.customer, on(3), [1], call);
  await north.check(rep, call, 4);
  for (const product of north.products) await north.answer(rep, call, product, true);
  await south.check(rep, await south.visit(rep, south.customer, on(4)), 0);
  await south.order(rep, south.customer, on(4), [20]);
  for (const day of [5, 6]) await south.visit(rep, south.customer, on(day), 'skipped');

  const inNorth = { sales_value: 5, visits: 1, compliance: 100, numeric_distribution: 50 };
  const asked = { userId: rep.id, month };
  expect(await report(north.supervisor, 'kpis', asked)).toMatchObject({
    ...inNorth,
    strike_rate: 100,
    route_adherence: 100,
  });
  expect(await report(north.supervisor, 'team-kpis', { month })).toContainEqual({
    userId: rep.id,
    ...inNorth,
  });
  expect(await report(north.supervisor, 'distribution', asked)).toHaveLength(6);
  expect(await listPartlyCoveredIds((await phoneOf(north.supervisor)).store)).toContain(rep.id);

  const whole = await figuresOf(rep);
  expect(whole).toMatchObject({
    sales_value: 105,
    visits: 2,
    compliance: 50,
    numeric_distribution: 25,
    strike_rate: 50,
    route_adherence: 50,
  });
  expect(await report(server.admin, 'kpis', asked)).toEqual(whole);
});

test('distribution over many territories counts and lists each pair once', async () => {
  const { rep, supervisor, territory, customer, products, visit, answer } =
    await addFieldTeam(server);
  const [{ assortmentId }] = await server.sql('SELECT * FROM customer WHERE id = $1', [
    customer.id,
  ]);
  for (let count = 0; count < 28; count++) {
    const area = await server.admin.create('territory', { parentId: territory.id });
    const store = await server.admin.create('customer', { territoryId: area.id, assortmentId });
    if (count < 27) await answer(rep, await visit(rep, store, on(3)), products[0], true);
  }

  expect(await report(supervisor, 'team-kpis', { month })).toContainEqual(
    expect.objectContaining({ userId: rep.id, numeric_distribution: 30 }),
  );
  const pages = await Promise.all([0, 60].map((offset) => report(rep, 'distribution', { offset })));
  expect(pages.map(({ length }) => length)).toEqual([60, 30]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(90);
});

test('the team’s figures count a store once on each day of the month', async () => {
  const { rep, customer, visit } = await addFieldTeam(server);
  const days = listDays(monthRange(month));
  for (const day of days) {
    for (const time of ['00:00:00', '23:30:00']) await visit(rep, customer, inLima(day, time));
  }

  expect(await report(server.admin, 'team-kpis', { month })).toContainEqual(
    expect.objectContaining({ userId: rep.id, visits: days.length }),
  );
});

test('an order counts on its phone before it is sent, and once after', async () => {
  const { rep, customer, product } = await server.addTeam();
  const phone = await phoneOf(rep);
  const sales = async () =>
    (await getKpis(phone.store, { month: thisMonth, kpis: ['sales_value'] })).sales_value;
  await phone.submitOrder(customer, [{ ...lineOf(product), price: 0.1 }]);
  await phone.submitOrder(customer, [{ ...lineOf(product), price: 0.2 }]);
  expect(await sales()).toBe(0.3);

  await phone.sync();
  expect([await sales(), (await report(rep, 'kpis')).sales_value]).toEqual([0.3, 0.3]);
});

test('an order that the server refused stops counting on its phone', async () => {
  const { rep, customer, product } = await server.addTeam();
  const phone = await phoneOf(rep);
  await phone.submitOrder(customer, [lineOf(product)]);
  await server.admin.update('customer', customer.id, { deleted: true });
  await phone.sync();

  expect(await countUnsent(phone.store)).toMatchObject({ failed: 1 });
  expect(await getKpis(phone.store, { month: thisMonth, kpis: KPIS })).toEqual(
    await report(rep, 'kpis'),
  );
});

test('phone and server agree on any month of work', async () => {
  const call = fc.record({
    who: fc.nat(1),
    store: fc.nat(1),
    // Half fall within hours of the month's start.
    hour: fc.oneof(fc.integer({ min: -8, max: 30 }), fc.nat(27 * 24)),
    status: fc.constantFrom('completed', 'completed', 'skipped', 'planned'),
    answers: fc.array(fc.constantFrom(true, false, ''), { maxLength: 3 }),
    compliant: fc.option(fc.nat(4)),
    qty: fc.nat(3),
    fate: fc.constantFrom('open', 'cancelled', 'short', 'returned'),
  });
  const atHour = (hour) => new Date(Date.parse(on(1, '00:00:00')) + hour * 3_600_000).toISOString();
  await fc.assert(
    fc.asyncProperty(fc.array(call, { minLength: 3, maxLength: 8 }), async (calls) => {
      const team = await addFieldTeam(server);
      const reps = [team.rep, await server.addUser('rep', [team.territory])];
      for (const { who, hour, status, answers, compliant, qty, fate, ...one } of calls) {
        const [rep, store] = [reps[who], team.stores[one.store]];
        const at = atHour(hour);
        const visit = await team.visit(rep, store, at, 'planned');
        for (const [index, value] of answers.entries()) {
          // As a phone does, each answer carries its author's last one.
          const last = calls
            .filter((other) => other.who === who && other.store === one.store && other.hour <= hour)
            .sort((a, b) => b.hour - a.hour)
            .find((other) => typeof other.answers[index] === 'boolean');
          const previous = last && {
            value: String(last.answers[index]),
            createdAt: atHour(last.hour),
          };
          await team.answer(rep, visit, team.products[index], value, previous);
        }
        if (compliant !== null) await team.check(rep, visit, compliant);
        await rep.update('visit', visit.id, { status });
        if (!qty) continue;
        const order = await team.order(rep, store, at, [qty, 0, 2], visit);
        if (fate === 'cancelled') await rep.update('order', order.id, { status: fate });
        if (fate === 'short') await team.deliver(order, at, [qty, 0]);
        if (fate === 'returned')
          await team.takeBack(team.driver, store, at, {
            invoiceId: (await team.deliver(order, at)).id,
          });
      }
      for (const rep of reps) await figuresOf(rep);
    }),
    { seed: 7, numRuns: 8 },
  );
}, 120_000);
