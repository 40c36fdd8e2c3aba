import { dayInZone, monthOf } from '@shelfround/domain';
import { expect, test } from 'vitest';
import { listInvoices } from '@/services/entities/invoices';
import { makeGapTask } from '@/services/entities/shelfGaps';
import { addFieldTeam, report } from '../support/fieldWork.ts';
import { attachPng, download } from '../support/media.ts';
import { minutesAgo } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const daysAgo = (days) => minutesAgo(days * 1440);
const recent = { from: daysAgo(20).slice(0, 10), to: daysAgo(-1).slice(0, 10) };
const statusOf = async (user, path) => (await user.send('GET', `/reports/${path}`)).status;

test('nobody gets a report or a photo from outside their territories', async () => {
  const { rep, supervisor, territory, customer, products, monitoring, ...team } =
    await addFieldTeam(server);
  const other = await server.addTeam();
  const campaign = await server.admin.create('campaign', {
    name: 'Both',
    start: recent.from,
    end: recent.to,
    territoryIds: [territory.id, other.territory.id],
    monitoringIds: [monitoring.id],
  });
  const names = [
    'team-kpis',
    'distribution',
    'distribution/summary',
    'progress',
    'stops',
    'sales',
    'sales/days',
    'sales/products',
    'stores',
    'overdue',
    'visits',
    'answers',
    'answers/summary',
    'photos',
    'empty-shelves',
    'empty-shelves/causes',
    `campaigns/${campaign.id}`,
  ];
  const everything = (user) => Promise.all(names.map((name) => report(user, name, recent)));
  const [ownBefore, otherBefore] = [
    await everything(supervisor),
    await everything(other.supervisor),
  ];

  const visit = await team.visit(rep, customer, minutesAgo(0), 'planned');
  const answer = await team.answer(rep, visit, products[0], false);
  const photoId = await attachPng(rep, 'answer', answer.id);
  await team.check(rep, visit, 3);
  await team.order(rep, customer, minutesAgo(0), [2], visit);
  await rep.update('visit', visit.id, { status: 'completed' });
  await server.admin.create('invoice', { customerId: customer.id, paid: 40, dueDate: recent.from });

  for (const [at, after] of (await everything(supervisor)).entries())
    expect(after, names[at]).not.toEqual(ownBefore[at]);
  expect(await everything(other.supervisor)).toEqual(otherBefore);
  expect(JSON.stringify(otherBefore)).not.toMatch(new RegExp(`${rep.id}|${customer.id}`));

  expect(await report(supervisor, `visits/${visit.id}`)).toMatchObject({
    answers: [{ label: 'On shelf', productName: 'Cola', value: 'false' }],
    checks: [{ score: 75, wrongProducts: ['Tea'] }],
    documents: [{ kind: 'order', amount: 10 }],
    photos: [{ id: photoId }],
  });
  expect(await report(supervisor, 'photos')).toMatchObject([{ id: photoId, visitId: visit.id }]);
  expect(await report(supervisor, 'overdue')).toMatchObject({
    amount: 60,
    customers: [{ days: 20 }],
  });
  expect(await report(supervisor, `campaigns/${campaign.id}`)).toMatchObject({
    territories: [{ stores: 2, covered: 1 }],
    waiting: [{ id: team.stores[1].id }],
  });
  expect(await download(supervisor, photoId)).toBeInstanceOf(Buffer);

  expect(await download(other.supervisor, photoId)).toBe(404);
  expect(await statusOf(other.supervisor, `visits/${visit.id}`)).toBe(404);
  expect(await statusOf(other.supervisor, `kpis?userId=${rep.id}`)).toBe(403);
  expect(await statusOf(other.supervisor, `distribution?userId=${rep.id}`)).toBe(403);
  expect(await report(other.supervisor, 'visits', { userId: rep.id, kpi: 'compliance' })).toEqual(
    [],
  );
  expect(await statusOf(other.supervisor, `sales?territoryId=${territory.id}`)).toBe(403);
  expect(await report(other.supervisor, 'answers', { userId: rep.id })).toEqual([]);
});

test('a rep gets only their own figures', async () => {
  const { rep, territory, customer, visit, order } = await addFieldTeam(server);
  const colleague = await server.addUser('rep', [territory]);
  const call = await visit(colleague, customer, minutesAgo(0));
  await order(colleague, customer, minutesAgo(0), [1]);
  await server.admin.create('target', {
    userId: colleague.id,
    metric: 'visits',
    goal: 5,
    period: monthOf(dayInZone(Date.now(), 'UTC')),
  });

  for (const path of [
    `kpis?userId=${colleague.id}`,
    `sales?userId=${colleague.id}`,
    `distribution?userId=${colleague.id}`,
    'team-kpis',
    'progress',
    'stops',
    'sales/days',
    'answers',
    'photos',
  ])
    expect(await statusOf(rep, path), path).toBe(403);
  expect(await statusOf(rep, `visits/${call.id}`)).toBe(404);
  expect([
    await report(rep, 'sales'),
    await report(rep, 'visits'),
    await report(rep, 'visits', { kpi: 'visits' }),
    await rep.records('target'),
  ]).toEqual([[], [], [], []]);
  expect(await report(colleague, 'sales')).toHaveLength(1);
  expect(await colleague.records('target')).toHaveLength(1);
});

test.each([
  'kpis?month=2026-13',
  'kpis?userId=7',
  'sales?from=2026-02-30',
  'sales?from=0001-01-01',
  'sales?from=2026-02-02&to=2026-02-01',
  'sales/days?from=2020-01-01&to=2026-01-01',
  'visits?kpi=visits&from=2020-01-01&to=2026-01-01',
  'answers?value=%00',
])('%s is refused', async (path) => {
  expect(await statusOf(server.admin, path)).toBe(400);
});

test('an empty shelf’s cause follows its order, and its task goes to whoever can fix it', async () => {
  const { rep, driver, supervisor, customer, products, ...team } = await addFieldTeam(server);
  const [cola, , , tea] = products;
  const gaps = async () =>
    (await report(supervisor, 'empty-shelves')).map(({ cause, fixerId }) => [cause, fixerId]);
  await team.deliver(await team.order(rep, customer, daysAgo(20), [4]), daysAgo(19));
  const visit = await team.visit(rep, customer, daysAgo(5));
  await team.answer(rep, visit, cola, false);
  await team.answer(rep, visit, tea, false);
  expect(await gaps()).toEqual([['not_ordered', rep.id]]);

  const order = await team.order(rep, customer, daysAgo(4), [4, 1]);
  expect(await gaps()).toEqual([['awaiting_confirmation', supervisor.id]]);

  const delivery = await team.dispatch(order);
  expect(await gaps()).toEqual([['not_delivered', driver.id]]);
  const phone = await phoneOf(supervisor);
  const [gap] = await report(supervisor, 'empty-shelves');
  await makeGapTask(phone.store, gap);
  await makeGapTask(phone.store, gap);
  await phone.sync();
  expect(await driver.records('task')).toMatchObject([
    { title: 'Get Cola delivered', customerId: customer.id },
  ]);

  await driver.update('delivery', delivery.id, {
    status: 'partial',
    deliveredLines: [{ productId: cola.id, qty: 1 }],
  });
  expect(await report(supervisor, 'empty-shelves')).toMatchObject([
    { cause: 'delivered_short', order: { ordered: 4, delivered: 1 } },
  ]);

  await team.deliver(await team.order(rep, customer, daysAgo(3), [3, 2]), daysAgo(2), [3, 1]);
  expect(await gaps()).toEqual([['not_shelved', rep.id]]);

  await team.answer(supervisor, await team.visit(supervisor, customer, daysAgo(1)), cola, true);
  expect(await gaps()).toEqual([]);

  const audit = await team.visit(rep, customer, minutesAgo(1));
  await rep.create('locationAudit', {
    visitId: audit.id,
    productId: products[2].id,
    place: 'back_room',
  });
  expect(await gaps()).toEqual([['not_shelved', rep.id]]);
});

test('empty shelves are those of the last 30 days, newest first', async () => {
  const { rep, supervisor, stores, products, visit, answer } = await addFieldTeam(server);
  const times = [1, 10, 20, 29, 31].map(daysAgo);
  for (const [index, at] of times.entries())
    await answer(rep, await visit(rep, stores[index % 2], at), products[index % 3], false);

  const gaps = await report(supervisor, 'empty-shelves', { offset: 1 });
  expect(gaps.map(({ at }) => new Date(at).toISOString())).toEqual(times.slice(1, 4));
  expect(await report(supervisor, 'empty-shelves/causes')).toMatchObject({ not_ordered: 4 });
});

test('an answer that is cleared leaves the shelf as it was last seen', async () => {
  const { rep, supervisor, customer, products, visit, answer } = await addFieldTeam(server);
  const [cola, water, juice] = products;
  const first = await visit(rep, customer, daysAgo(9));
  const colaMissing = await answer(rep, first, cola, false);
  for (const product of [water, juice]) await answer(rep, first, product, false);
  const second = await visit(rep, customer, daysAgo(5));
  const waterFound = await answer(rep, second, water, true);
  await answer(rep, second, juice, true);
  const last = await visit(rep, customer, daysAgo(1));
  await answer(rep, last, cola, '', colaMissing);
  await answer(rep, last, water, '', waterFound);
  await answer(rep, last, juice, '');

  expect(await report(supervisor, 'empty-shelves')).toMatchObject([
    { productName: 'Cola', visitId: first.id },
  ]);
});

test('documents of any age open for their rep and supervisor, and nobody else', async () => {
  const { rep, driver, supervisor, territory, customer, ...team } = await addFieldTeam(server);
  const order = await team.order(rep, customer, daysAgo(200), [4, 2]);
  const invoice = await team.deliver(order, daysAgo(199), [3, 2]);
  await team.takeBack(driver, customer, daysAgo(198), { invoiceId: invoice.id });
  const [goods] = await report(rep, 'sales', { from: daysAgo(201).slice(0, 10), to: recent.to });
  const payment = await rep.create('payment', {
    invoiceId: invoice.id,
    amount: 7,
    method: 'cash',
    receivedAt: daysAgo(197),
  });
  await supervisor.create('paymentReversal', { paymentId: payment.id, reason: 'Wrong store' });
  const [{ collectionId }] = await server.sql('SELECT * FROM payment WHERE id = $1', [payment.id]);
  const [orderPhoto, returnPhoto, paymentPhoto] = [
    await attachPng(rep, 'order', order.id),
    await attachPng(driver, 'return', goods.id),
    await attachPng(rep, 'payment', payment.id),
  ];
  const paths = [order.id, goods.id, collectionId].map((id) => `documents/${id}`);

  for (const user of [rep, supervisor])
    expect(await Promise.all(paths.map((path) => report(user, path)))).toMatchObject([
      {
        amount: 30,
        attachments: [{ id: orderPhoto }],
        content: { deliveredTotal: 25, lines: [{ qty: 4, product: { name: 'Cola' } }, { qty: 2 }] },
      },
      {
        amount: 5,
        attachments: [{ id: returnPhoto }],
        content: { status: 'approved', productName: 'Cola' },
      },
      {
        amount: 7,
        attachments: [{ id: paymentPhoto }],
        content: { method: 'cash', payments: [{ reversalReason: 'Wrong store', refunded: false }] },
      },
    ]);
  for (const user of [
    await server.addUser('rep', [territory]),
    (await server.addTeam()).supervisor,
  ])
    for (const path of paths) expect(await statusOf(user, path)).toBe(404);
});

test('a territory’s overdue total opens that territory’s invoices', async () => {
  const [{ territory, customer }, other] = [await server.addTeam(), await server.addTeam()];
  for (const { id } of [customer, other.customer])
    await server.admin.create('invoice', { customerId: id, dueDate: recent.from });
  const supervisor = await server.addUser('supervisor', [territory, other.territory]);
  const filter = { territoryId: territory.id };

  expect(await report(supervisor, 'overdue', filter)).toMatchObject({ invoices: 1 });
  expect(await listInvoices((await phoneOf(supervisor)).store, filter)).toMatchObject([
    { customerId: customer.id },
  ]);
});
