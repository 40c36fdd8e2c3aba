import { expect, test } from 'vitest';
import { addDepot } from '../../../test/support/depot.ts';
import { lineOf, minutesAgo } from '../../../test/support/records.ts';
import { TestUser } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';
import { FEED_NAMES } from './feeds.ts';

const server = await serverForSuite();
const { admin } = server;

async function addKey(access) {
  const { id, key } = await admin.call('POST', '/integration-keys', { name: 'ERP', access });
  return Object.assign(new TestUser(server.url, key), { id });
}

const erp = await addKey('write');
const post = (path, body?) => erp.send('POST', `/integration/v1/${path}`, body);
const upsert = async (kind, ...items) => (await post(kind, { items })).body;

/** Each call gives what has changed since the last. */
function follow(kind, limit = 2) {
  let since;
  return async () => {
    const items = [];
    for (let more = true; more;) {
      const page = await erp.call(
        'GET',
        `/integration/v1/${kind}?${new URLSearchParams({ limit, ...(since && { since }) })}`,
      );
      items.push(...page.items);
      ({ cursor: since, more } = page);
    }
    return items;
  };
}

test('an ERP loads its books, takes an order and a payment, and cannot reopen an invoice', async () => {
  const rep = await server.addUser('rep', [await admin.create('territory', { code: 'N' })]);
  const stale = { number: 'F-1', customerCode: 'C1', amount: 50, paid: 0, dueDate: '2030-01-31' };
  await upsert('products', { sku: '007', name: 'Cola', price: 12.5, unit: 'case' });
  await upsert('customers', { code: 'C1', name: 'Alba', territoryCode: 'N' });
  expect(await upsert('invoices', stale)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    errors: [],
  });

  const {
    product: [product],
    customer: [customer],
    invoice: [invoice],
  } = (await rep.pull()).changes;
  const { id } = await rep.create('order', {
    customerId: customer.id,
    lines: [lineOf(product, 2)],
  });
  const payment = await rep.create('payment', {
    invoiceId: invoice.id,
    amount: 50,
    method: 'cash',
  });
  const orders = follow('orders');
  expect(await orders()).toMatchObject([
    {
      id,
      status: 'submitted',
      customerCode: 'C1',
      userLogin: rep.login,
      total: 25,
      lines: [{ sku: '007', qty: 2 }],
    },
  ]);
  expect(await follow('payments')()).toMatchObject([
    { id: payment.id, invoiceNumber: 'F-1', customerCode: 'C1', amount: 50 },
  ]);

  expect((await post(`orders/${id}/confirm`)).body.status).toBe('confirmed');
  expect(await orders()).toMatchObject([{ status: 'confirmed' }]);
  expect((await post(`orders/${id}/confirm`)).status).toBe(200);
  expect(await orders()).toEqual([]);
  expect((await rep.record('order', id)).history).toMatchObject([
    { status: 'submitted' },
    { status: 'confirmed', userId: null },
  ]);

  expect(await upsert('invoices', stale)).toMatchObject({ unchanged: 1 });
  expect(await rep.record('invoice', invoice.id)).toMatchObject({ paid: 50 });
});

test('a key opens the integration API alone, and stops at once, as a deactivated user does', async () => {
  const [reader, rep] = [await addKey('read'), await server.addUser('rep')];
  const { paths } = await admin.call('GET', '/openapi.json');
  for (const [path, methods] of Object.entries(paths)) {
    if (/^\/(auth|health)/.test(path)) continue;
    for (const method of Object.keys(methods)) {
      const statusFor = async (user) =>
        (await user.send(method.toUpperCase(), path.replace(/\{\w+\}/g, 'orders'))).status;
      if (!path.startsWith('/integration/v1/')) expect(await statusFor(erp), path).toBe(401);
      else
        expect([await statusFor(admin), await statusFor(reader)], path).toEqual([
          401,
          method === 'get' ? 200 : 403,
        ]);
    }
  }
  expect(Object.keys(paths['/integration/v1/{kind}'])).toEqual(['get', 'post']);

  await admin.call('DELETE', `/integration-keys/${reader.id}`);
  await admin.call('PATCH', `/users/${rep.id}`, { active: false });
  expect((await reader.send('GET', '/integration/v1/orders')).status).toBe(401);
  expect((await rep.send('GET', '/sync')).status).toBe(401);
});

test('a bad item fails alone, and a misspelt field refuses the request', async () => {
  const good = { sku: '1,000', name: 'NULL', price: '1.250', unit: 'case' };
  expect(await upsert('products', { ...good, sku: 'B', price: '1,5' }, good)).toMatchObject({
    created: 1,
    errors: [{ row: 1, column: 'price' }],
  });
  expect(await admin.records('product')).toContainEqual(
    expect.objectContaining({ ...good, price: 1.25 }),
  );
  expect(await upsert('products', { sku: 'B', prise: 1 })).toMatchObject({
    statusCode: 400,
    message: expect.stringContaining('"prise"'),
  });
});

test('cancelling calls off the delivery, and no order moves backwards', async () => {
  const { driver, stocked, loadVan, dispatched } = await addDepot(server);
  const product = await stocked(5);
  await loadVan(product, 5);
  const [open, done] = [await dispatched([lineOf(product)]), await dispatched([lineOf(product)])];
  await driver.update('delivery', done.id, {
    status: 'delivered',
    signerName: 'Sam',
    signatureId: crypto.randomUUID(),
  });
  const ids = [open.orderId, done.orderId, crypto.randomUUID()];
  const statuses = async (action) =>
    (await post(`orders/${action}`, { ids })).body.results.map(({ status }) => status);

  expect(await statuses('cancel')).toEqual([200, 409, 404]);
  expect(await statuses('confirm')).toEqual([409, 200, 404]);
  expect(await driver.record('delivery', open.id)).toMatchObject({
    status: 'failed',
    calledOff: true,
  });
  expect((await follow('deliveries')()).find(({ id }) => id === done.id)).toMatchObject({
    status: 'delivered',
    deliveredLines: [{ sku: product.sku }],
  });
});

test('feeds give the history that phones have dropped, and tell of what is removed', async () => {
  const { rep, clerk, supervisor, customer, product, warehouse } = await addDepot(server);
  const updatedAt = minutesAgo(200 * 24 * 60);
  const move = await clerk.create('stockMove', {
    type: 'adjust',
    to: warehouse.id,
    productId: product.id,
    qty: 9,
    updatedAt,
  });
  await supervisor.create('monitoring', {
    name: 'Shelf',
    questions: [{ id: 'q', label: 'Facings', type: 'number' }],
  });
  for (const value of ['3', '4']) {
    const visit = await rep.create('visit', { customerId: customer.id });
    await rep.create('answer', { visitId: visit.id, questionId: 'q', value });
  }
  expect(await clerk.record('stockMove', move.id)).toBeUndefined();
  for (const kind of ['stock-moves', 'stockMoves'])
    expect(await follow(kind)()).toContainEqual(
      expect.objectContaining({ id: move.id, sku: product.sku, toCode: warehouse.code }),
    );
  expect((await follow('answers')()).map(({ value }) => value).sort()).toEqual(['3', '4']);

  const { id } = await rep.create('visit', { customerId: customer.id });
  const visits = follow('visits');
  expect(await visits()).toHaveLength(3);
  await rep.attempt('visit', 'delete', { id });
  expect(await visits()).toEqual([{ id, deleted: true }]);

  for (const kind of FEED_NAMES)
    expect((await erp.send('GET', `/integration/v1/${kind}`)).status, kind).toBe(200);
  expect((await erp.send('GET', '/integration/v1/users')).status).toBe(400);
});

test('a feed misses no change that commits after a later one', async () => {
  const { customer, territory } = await server.addTeam();
  const customers = follow('customers');
  await customers();
  const slow = await server.pool.connect();
  await slow.query('BEGIN');
  await slow.query(`UPDATE customer SET name = 'Slow' WHERE id = $1`, [customer.id]);
  await admin.create('customer', { name: 'Quick', territoryId: territory.id });
  const before = await customers();
  await slow.query('COMMIT').finally(() => slow.release());

  expect([before, await customers()]).toMatchObject([[{ name: 'Quick' }], [{ name: 'Slow' }]]);
});

test('a feed reads on past a long stretch of the log that holds no item', async () => {
  const next = follow('products', 1000);
  await next();
  const { id } = await admin.create('product');
  await admin.pull();
  // 500 records, each logged in 21 scopes.
  await server.sql(
    `WITH clock AS (UPDATE sync_clock SET stamp = stamp + 10500 RETURNING stamp)
     INSERT INTO change_log (entity, "recordId", scope, stamp, evicted)
     SELECT 'product', md5((n % 500)::text)::uuid, n, stamp - n, true FROM clock, generate_series(0, 10499) n`,
  );
  const later = await admin.create('product');

  const ids = (await next()).map((item) => item.id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([502, id, later.id]);
});
