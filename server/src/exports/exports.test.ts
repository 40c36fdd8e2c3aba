import { EXPORT_KINDS } from '@shelfround/domain';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addDepot } from '../../../test/support/depot.ts';
import { sendFile } from '../../../test/support/imports.ts';
import { lineOf, minutesAgo } from '../../../test/support/records.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const rowsOf = async (user, path) =>
  Papa.parse(await user.call('GET', `/exports/${path}`), { header: true, skipEmptyLines: true })
    .data;

test('no text becomes a formula, and customers and products import again unchanged', async () => {
  const twins = [
    await admin.create('territory', { name: 'Centre' }),
    await admin.create('territory', { name: 'Centre' }),
  ];
  const awkward = [
    '=1+1',
    '=A1\n+2',
    'a;=1+1;b',
    'a; "=1',
    "a;'=1",
    'a\n=1+1',
    '+44 20',
    '-5',
    '@x',
    "'=1",
    "'t Hoekje",
    '="7"',
    '007',
    'NULL',
    '#N/A',
    '1,234',
    '12.0',
    '4.1E+12',
    'a "b"; c,\r\nd',
    'no\u00a0break',
    'Cafe\u0301',
  ];
  for (const [index, text] of awkward.entries()) {
    await admin.create('product', {
      sku: text,
      name: text,
      barcode: text,
      category: text,
      price: 1.234,
    });
    await admin.create('customer', {
      code: text,
      name: text,
      address: text,
      lat: -1.5,
      lng: -93.125,
      creditLimit: index % 2 ? 0 : null,
      territoryId: twins[index % 2].id,
      contacts: [{ name: text, phone: text }, { name: 'Second' }],
    });
  }

  for (const kind of ['customers', 'products']) {
    expect((await rowsOf(admin, kind)).filter(({ name }) => /^[=+\-@]/.test(name))).toEqual([]);
    const file = await (await admin.fetch(`/exports/${kind}`)).arrayBuffer();
    const bySemicolons = new TextDecoder().decode(file).split(/[;\r\n]/);
    expect(bySemicolons.filter((cell) => /^[" ]*[=+\-@]/.test(cell))).toEqual([]);
    expect((await sendFile(admin, kind, file)).body).toEqual({
      created: 0,
      updated: 0,
      unchanged: awkward.length,
      errors: [],
    });
  }
});

test("each kind gives a team's work by its codes, and none of it to another team", async () => {
  const { rep, supervisor, clerk, customer, warehouse, stocked } = await addDepot(server);
  const product = await stocked(40, { price: 0.335 });
  const customerId = customer.id;
  const invoice = await admin.create('invoice', { customerId });
  await supervisor.create('monitoring', {
    name: 'Shelf',
    questions: [{ id: 'q', label: 'Facings', type: 'number' }],
  });
  await rep.create('order', { customerId, lines: [lineOf(product, 3), lineOf(await stocked(1))] });
  const payment = await rep.create('payment', {
    invoiceId: invoice.id,
    amount: 35.6,
    method: 'cash',
  });
  await supervisor.create('paymentReversal', { paymentId: payment.id, reason: 'Forged note' });
  await rep.create('return', { customerId, productId: product.id, qty: 2, reason: 'damaged' });
  for (const value of ['3', '4']) {
    const visit = await rep.create('visit', { customerId });
    await rep.create('answer', {
      visitId: visit.id,
      questionId: 'q',
      value,
      createdAt: minutesAgo(9 - value),
    });
  }

  const codes = { customerId: customer.code, productId: product.sku };
  const expected = {
    customers: [{ code: customer.code }],
    orders: [
      { ...codes, qty: '3', lineTotal: '1.01', total: '6.01' },
      { lineTotal: '5', total: '' },
    ],
    invoices: [{ number: invoice.number, paid: '0' }],
    payments: [{ invoiceNumber: invoice.number, amount: '35.6', reversalReason: 'Forged note' }],
    returns: [{ ...codes, qty: '2' }],
    visits: [{ userName: rep.name }, { status: 'planned' }],
    answers: [{ question: 'Facings', value: '3' }, { value: '4' }],
  };
  for (const [kind, rows] of Object.entries(expected))
    expect(await rowsOf(supervisor, kind)).toMatchObject(rows);
  expect(await rowsOf(clerk, 'stock')).toContainEqual(
    expect.objectContaining({ locationId: warehouse.code, productId: product.sku, qty: '40' }),
  );
  expect(await rowsOf(clerk, 'answers')).toEqual([]);

  const stranger = await server.addUser('supervisor', [await admin.create('territory')]);
  for (const kind of EXPORT_KINDS.filter((one) => one !== 'products'))
    expect(await rowsOf(stranger, kind)).toEqual([]);
});

test('a rep exports their own work at a store that has moved away, and only their own van’s stock', async () => {
  const { rep, territory, customer, clerk, warehouse, stocked } = await addDepot(server);
  const [other, product] = [await server.addUser('rep', [territory]), await stocked(40)];
  const van = await admin.create('location', {
    code: other.id,
    name: 'Van',
    kind: 'van',
    userId: other.id,
  });
  const load = { type: 'load', productId: product.id, qty: 6, from: warehouse.id, to: van.id };
  await clerk.create('stockMove', load);
  for (const user of [rep, other]) await user.create('visit', { customerId: customer.id });
  const { id: territoryId } = await admin.create('territory');
  await admin.update('customer', customer.id, { territoryId });

  expect(await rowsOf(rep, 'visits')).toMatchObject([{ userName: rep.name }]);
  expect(await rowsOf(other, 'stock')).toMatchObject([{ locationId: van.code, qty: '6' }]);
  expect(await rowsOf(rep, 'stock')).toEqual([]);
});

test("a period is in the company's days, and a filter that cannot apply is refused", async () => {
  const { rep, customer, product } = await server.addTeam();
  await admin.set('timeZone', 'America/Chicago');
  await rep.create('order', {
    customerId: customer.id,
    lines: [lineOf(product)],
    orderedAt: '2026-03-01T02:00:00Z',
  });

  expect(await rowsOf(rep, 'orders?from=2026-02-28&to=2026-02-28&status=submitted')).toMatchObject([
    { orderedAt: '2026-02-28 20:00:00' },
  ]);
  expect(await rowsOf(rep, 'orders?from=2026-03-01')).toEqual([]);
  expect((await rep.send('GET', '/exports/products?from=2026-03-01')).status).toBe(400);
});

test('downloads that are broken off give their connections back', async () => {
  await server.sql(`INSERT INTO product (id, "updatedAt", sku, name, price, unit, category, deleted)
    SELECT gen_random_uuid(), now(), 'bulk' || n, md5(n::text), 1, 'case', '', false FROM generate_series(1, 20000) n`);
  for (let tries = 0; tries < 6; tries++)
    await (await admin.fetch('/exports/products')).body.cancel();

  expect((await rowsOf(admin, 'products')).length).toBeGreaterThan(20_000);
  await expect
    .poll(() =>
      server.sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'FETCH%'`,
      ),
    )
    .toEqual([]);
});

test('a misspelt status is refused, and gives no empty file', async () => {
  expect(await server.admin.send('GET', '/exports/orders?status=canceled')).toMatchObject({
    status: 400,
    body: { message: 'The orders export has no status "canceled".' },
  });
});
