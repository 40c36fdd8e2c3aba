import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { lineOf, makeRecord } from '../../../../test/support/records.ts';
import { makeOp, TestUser } from '../../../../test/support/server.ts';
import { serverForSuite } from '../../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const { rep, supervisor, territory, customer, product } = await server.addTeam();

const create = (entity, fields) => makeOp(entity, 'create', makeRecord(entity, fields));
const newCustomer = (fields?) => create('customer', { territoryId: territory.id, ...fields });
const newVisit = (fields?) =>
  create('visit', { customerId: customer.id, userId: rep.id, ...fields });
const newOrder = (fields?) =>
  create('order', { customerId: customer.id, lines: [lineOf(product, 2)], ...fields });
const change = ({ entity, payload }, fields) =>
  makeOp(entity, 'update', { id: payload.id, ...fields });
const removal = ({ entity, payload }) => makeOp(entity, 'delete', { id: payload.id });
const stored = ({ entity, payload }) => admin.record(entity, payload.id);
const statuses = async (results) => (await results).map(({ status }) => status);
const kept = async ({ id }) =>
  (await server.sql('SELECT * FROM refused_op WHERE id = $1', [id]))[0];
const start = Date.now() - 3_600_000;
const atMinute = (minute) => ({ updatedAt: new Date(start + minute * 60_000).toISOString() });

describe('a replayed op', () => {
  test('answers 200 with its record as it is now, and changes nothing', async () => {
    const op = newCustomer({ updatedAt: '2099-01-01T00:00:00Z' });
    await supervisor.apply([op]);
    await supervisor.apply([change(op, { name: 'Renamed' })]);
    const { cursor } = await admin.pull();

    expect(await supervisor.push(op, op)).toMatchObject(
      Array(2).fill({ id: op.id, status: 200, records: { customer: [{ name: 'Renamed' }] } }),
    );
    expect((await admin.pull(cursor)).changes).toEqual({});
  });

  test('does not bring back a record deleted since', async () => {
    const visit = newVisit();
    await rep.apply([visit, removal(visit)]);
    await rep.apply([visit, removal(visit)]);

    expect(await stored(visit)).toBeUndefined();
  });

  test('is taken once when the same batch arrives at two server processes together', async () => {
    const twin = new TestUser((await server.addProcess()).url, rep.token);
    const store = newCustomer();
    const customerId = store.payload.id;
    const ops = [store, ...Array.from({ length: 300 }, () => newOrder({ customerId }))];

    const replies = await Promise.all([rep, twin, rep, twin].map((user) => user.push(...ops)));

    expect(await statuses(replies.flat())).toEqual(Array(4 * 301).fill(200));
    expect(
      await server.sql('SELECT FROM "order" WHERE "customerId" = $1', [customerId]),
    ).toHaveLength(300);
  });
});

describe('each op has its own result', () => {
  test.each([
    ['a NUL in its text', () => newCustomer({ name: 'a\0b' }), 400],
    ['half a surrogate pair', () => newCustomer({ name: 'a\ud83d' }), 400],
    ['a code that is taken', () => newCustomer({ code: customer.code }), 409],
    ['a territory that does not exist', () => newCustomer({ territoryId: randomUUID() }), 409],
    ['a record id that is no UUID', () => newCustomer({ id: 'seven' }), 400],
    ['a time that is no time', () => newCustomer({ updatedAt: 'yesterday' }), 400],
    ['the year 0', () => newCustomer({ updatedAt: '0000-01-01T00:00:00Z' }), 400],
    [
      'fields of the wrong types',
      () => newOrder({ lines: 'many', customerId: [{}], orderedAt: 7 }),
      400,
    ],
    ['a status that does not exist', () => newVisit({ status: 'constructor' }), 400],
    [
      'a total too large to store',
      () => newOrder({ lines: [{ ...lineOf(product, 9999), price: 9e10 }] }),
      400,
    ],
    [
      'a setting that cannot be read',
      () => makeOp('setting', 'update', { key: 'allowPause', value: '?' }),
      400,
    ],
    ['an empty payload', () => ({ ...newOrder(), payload: {} }), 400],
    ['no payload', () => ({ ...newOrder(), payload: null }), 400],
    ['an unknown entity', () => create('spaceship', {}), 400],
    ['an unknown kind of op', () => ({ ...newOrder(), op: 'merge' }), 400],
    [
      'an entity that no op writes',
      () => makeOp('user', 'update', { id: rep.id, role: 'admin' }),
      403,
    ],
    ['nothing at all', () => null, 400],
  ])('one with %s is refused, and holds up no other', async (_, bad, status) => {
    const [before, after] = [newOrder(), newOrder()];
    const results = await admin.push(before, bad(), after);

    expect(results).toMatchObject([
      { status: 200 },
      { status, code: expect.any(String), message: expect.any(String) },
      { status: 200 },
    ]);
    expect([await stored(before), await stored(after)]).toMatchObject([
      { total: 10 },
      { total: 10 },
    ]);
  });

  test('a refusal names the field at fault', async () => {
    const results = await rep.push(
      newOrder({ updatedAt: 'noon' }),
      newOrder({ orderedAt: 'noon' }),
    );

    expect(results.map(({ message }) => message.split(':')[0])).toEqual(['updatedAt', 'orderedAt']);
  });

  test('of two new records with one code, the first is taken', async () => {
    const [first, second] = await rep.push(
      newCustomer({ code: 'TWIN' }),
      newCustomer({ code: 'TWIN' }),
    );

    expect(first.status).toBe(200);
    expect(second.message).toBe('Another customer already has the code "TWIN".');
  });

  test('a passing fault gives 503 to every op of the request, and a retry takes them', async () => {
    await server.sql(`
      CREATE FUNCTION fill_disk() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
      CREATE TRIGGER fill_disk BEFORE INSERT ON customer FOR EACH ROW EXECUTE FUNCTION fill_disk()`);
    const store = newCustomer();
    const orders = Array.from({ length: 500 }, () => newOrder());
    const ops = [store, ...orders, newOrder({ customerId: store.payload.id })];

    const first = await statuses(rep.push(...ops));
    await server.sql('DROP FUNCTION fill_disk CASCADE');

    expect(first).toEqual(Array(502).fill(503));
    expect(await kept(store)).toBeUndefined();
    expect(await statuses(rep.push(...ops))).toEqual(Array(502).fill(200));
  });

  test('but more than 1,000 ops are refused whole', async () => {
    const reply = await rep.send('POST', '/sync/ops', { ops: Array(1001).fill(newOrder()) });

    expect(reply.body).toMatchObject({ statusCode: 400, message: expect.stringContaining('1000') });
  });
});

test('a payload needs only the core fields of its record', async () => {
  const [territoryId, customerId, productId] = [randomUUID(), randomUUID(), randomUUID()];
  const payloads = {
    territory: { id: territoryId, name: 'North' },
    customer: {
      id: customerId,
      code: 'BARE',
      name: 'Bare',
      address: '',
      territoryId,
      deleted: false,
    },
    product: { id: productId, sku: 'BARE', name: 'Bare', price: 0, unit: 'each' },
    visit: {
      id: randomUUID(),
      customerId,
      userId: rep.id,
      plannedAt: '2030-01-01T09:00:00+02:00',
      order: 1,
      status: 'planned',
    },
    order: {
      id: randomUUID(),
      customerId,
      lines: [{ productId, qty: 1, price: 35.6 }],
      total: 35.6,
      status: 'queued',
    },
    invoice: {
      id: randomUUID(),
      customerId,
      number: 'BARE',
      amount: 100,
      paid: 64.4,
      dueDate: '2030-01-31',
    },
    setting: { key: 'allowPause', value: 'false' },
  };
  const results = await admin.push(
    ...Object.entries(payloads).map(([entity, payload]) => ({
      id: randomUUID(),
      entity,
      op: 'create',
      payload,
    })),
  );

  expect(Object.assign({}, ...results.map(({ records }) => records))).toMatchObject({
    ...Object.fromEntries(Object.entries(payloads).map(([entity, payload]) => [entity, [payload]])),
    visit: [{ plannedAt: '2030-01-01T07:00:00.000Z' }],
    order: [{ total: 35.6, status: 'submitted' }],
  });
});

describe('between two writes', () => {
  test('the later wins, a tie goes to the later op, and absent fields stay', async () => {
    const store = newCustomer(atMinute(0));
    await supervisor.apply([store, change(store, { name: 'Newer', ...atMinute(20) })]);

    const [loser] = await admin.push(change(store, { name: 'Older', ...atMinute(10) }));
    expect(loser).toMatchObject({ status: 200, records: { customer: [{ name: 'Newer' }] } });

    await admin.apply([change(store, { name: 'Tied', ...atMinute(20) })]);
    expect(await stored(store)).toMatchObject({ name: 'Tied', address: store.payload.address });
  });

  test('one dated 2099 counts as made now', async () => {
    const future = '2099-01-01T00:00:00.000Z';
    const [store, order] = [newCustomer({ updatedAt: future }), newOrder({ orderedAt: future })];
    await rep.apply([store, order]);
    await supervisor.apply([change(store, { name: 'Next day' })]);

    expect(await stored(store)).toMatchObject({ name: 'Next day' });
    expect(Date.parse((await stored(order)).orderedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('a step forward applies however old it is, and nothing moves backwards', async () => {
    const visit = newVisit(atMinute(0));
    const checkOutAt = atMinute(10).updatedAt;
    await supervisor.apply([visit, change(visit, { order: 7, ...atMinute(30) })]);
    await rep.apply([change(visit, { status: 'completed', checkOutAt, ...atMinute(10) })]);
    await supervisor.apply([change(visit, { status: 'planned' })]);

    expect(await stored(visit)).toMatchObject({ status: 'completed', checkOutAt, order: 7 });
  });

  test('writers who update the same rows in opposite orders all get through', async () => {
    const stores = Array.from({ length: 200 }, () => newCustomer(atMinute(0)));
    await admin.apply(stores);
    const renames = (minute) =>
      stores.map((store) => change(store, { name: `At ${minute}`, ...atMinute(minute) }));

    await Promise.all(
      [1, 3, 5].flatMap((minute) => [
        admin.apply(renames(minute)),
        supervisor.apply(renames(7 - minute).reverse()),
      ]),
    );

    expect(await server.sql(`SELECT FROM customer WHERE name = 'At 6'`)).toHaveLength(200);
  });
});

describe('a refused op', () => {
  const refusedCustomer = () => newCustomer({ code: customer.code });
  const corrected = ({ payload }) => newCustomer({ id: payload.id });

  test('is kept with its payload and reason, and judged afresh when sent again', async () => {
    const [holder, op] = [newCustomer({ code: 'HELD' }), newCustomer({ code: 'HELD' })];
    await rep.push(holder, op);
    const refusal = await kept(op);
    expect(refusal).toMatchObject({ userId: rep.id, code: 'duplicate', status: 'open' });
    expect(JSON.parse(refusal.payload)).toEqual(op.payload);

    await supervisor.apply([change(holder, { code: 'FREED' })]);
    await rep.apply([op]);
    expect(await kept(op)).toMatchObject({ status: 'applied' });
  });

  test('is not judged again once the office has settled it', async () => {
    const store = refusedCustomer();
    const order = newOrder({ customerId: store.payload.id });
    await rep.push(store, order);
    await server.sql(
      `UPDATE refused_op SET status = 'settled', outcome = 'Taken by phone.' WHERE id = $1`,
      [order.id],
    );

    const [, result] = await rep.push(corrected(store), order);

    expect(result).toMatchObject({ status: 409, code: 'settled', message: 'Taken by phone.' });
    expect(await stored(order)).toBeUndefined();
  });

  test('wakes, once it is applied, the ops refused for want of it, in order', async () => {
    const store = refusedCustomer();
    const customerId = store.payload.id;
    const [visit, order] = [newVisit({ customerId, ...atMinute(0) }), newOrder({ customerId })];
    const moves = [1, 2, 3].map((place) => change(visit, { order: place, ...atMinute(0) }));
    const ops = [store, visit, order, ...moves, change(order, { status: 'cancelled' })];
    expect(await statuses(rep.push(...ops))).toEqual(Array(7).fill(409));

    await rep.apply([corrected(store)]);

    expect(await stored(visit)).toMatchObject({ order: 3 });
    expect(await stored(order)).toMatchObject({ status: 'cancelled', userId: rep.id });
  });

  test('is not woken into a record that its author has since deleted', async () => {
    const store = refusedCustomer();
    const [first, second] = [1, 2].map(() => newVisit({ customerId: store.payload.id }));
    await rep.push(store, first, second, removal(first));
    await rep.push(removal(second));

    await rep.apply([corrected(store)]);

    expect([await stored(first), await stored(second)]).toEqual([undefined, undefined]);
  });

  test('is woken even if what it lacks arrives from someone else at the same moment', async () => {
    const orders = [];
    for (let round = 0; round < 25; round++) {
      const store = newCustomer();
      orders.push(newOrder({ customerId: store.payload.id }));
      await Promise.all([rep.push(orders.at(-1)), supervisor.push(store)]);
    }

    const ids = orders.map(({ payload }) => payload.id);
    expect(await server.sql('SELECT FROM "order" WHERE id = ANY($1)', [ids])).toHaveLength(25);
  });
});

test('an answer waits for its product, and a visit for its store and its user', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const question = { id: randomUUID(), label: 'Facings', type: 'number', perProduct: true };
  await supervisor.create('monitoring', { name: 'Shelf', questions: [question] });
  const visit = { customerId: customer.id, userId: rep.id };
  const { id: visitId } = await rep.create('visit', visit);
  const productId = randomUUID();

  const results = [
    await rep.attempt('answer', 'create', {
      visitId,
      questionId: question.id,
      productId,
      value: '2',
    }),
    await rep.attempt('visit', 'create', { ...visit, customerId: randomUUID() }),
    await supervisor.attempt('visit', 'create', { ...visit, userId: randomUUID() }),
  ];
  await server.admin.create('product', { id: productId });

  expect(results.map(({ code }) => code)).toEqual(Array(3).fill('missing_record'));
  expect(await rep.records('answer')).toMatchObject([{ productId }]);
});
