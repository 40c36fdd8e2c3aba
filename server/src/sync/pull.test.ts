import { describe, expect, test } from 'vitest';
import { lineOf, makeRecord, minutesAgo } from '../../../test/support/records.ts';
import { makeOp } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const idsOf = (records = []) => records.map(({ id }) => id).sort();

describe("another territory's customer", async () => {
  const [ours, theirs] = [await server.addTeam(), await server.addTeam()];
  const { id } = theirs.customer;
  const lines = [lineOf(ours.product)];
  const order = await theirs.rep.create('order', { customerId: id, lines });
  const visit = await theirs.rep.create('visit', { customerId: id });
  await admin.create('invoice', { customerId: id });

  test('is in no pull, nor is anything about it', async () => {
    for (const user of [ours.rep, ours.supervisor]) {
      const pulled = await user.pull();
      expect(idsOf(pulled.changes.customer)).toEqual([ours.customer.id]);
      expect(JSON.stringify(pulled)).not.toContain(id);
    }
  });

  test.each([
    ['edited', 'customer', 'update', { id, name: 'Mine' }],
    ['moved here', 'customer', 'update', { id, territoryId: ours.territory.id }],
    ['created again here', 'customer', 'create', { id, territoryId: ours.territory.id }],
    ['read through a losing write', 'customer', 'update', { id, updatedAt: minutesAgo(999) }],
    ['deleted', 'customer', 'delete', { id }],
    ['given a new neighbour', 'customer', 'create', { territoryId: theirs.territory.id }],
    [
      'joined by one of ours',
      'customer',
      'update',
      { id: ours.customer.id, territoryId: theirs.territory.id },
    ],
    ['ordered for', 'order', 'create', { customerId: id, lines }],
    ['visited', 'visit', 'create', { customerId: id, userId: ours.rep.id }],
    ['stripped of an order', 'order', 'create', { ...order, customerId: ours.customer.id }],
    ['stripped of a visit', 'visit', 'update', { id: visit.id, customerId: ours.customer.id }],
  ])('cannot be %s', async (_, entity, op, fields) => {
    for (const user of [ours.rep, ours.supervisor]) {
      const { status, records } = await user.attempt(entity, op, fields);
      expect([status, records]).toEqual([403, undefined]);
    }
  });
});

test('a rep creates customers, but neither edits them nor gives them credit', async () => {
  const { rep, territory } = await server.addTeam();
  const { id } = await rep.create('customer', { territoryId: territory.id, creditLimit: 500 });

  expect(await rep.record('customer', id)).toMatchObject({ creditLimit: null });
  expect(await rep.attempt('customer', 'update', { id, name: 'New' })).toMatchObject({
    status: 403,
  });
});

test('a territory includes its children', async () => {
  const { rep, territory, customer } = await server.addTeam();
  const child = await admin.create('territory', { parentId: territory.id });
  const inner = await admin.create('customer', { territoryId: child.id });
  const local = await server.addUser('rep', [child]);

  expect(idsOf(await rep.records('customer'))).toEqual(idsOf([customer, inner]));
  expect(idsOf(await local.records('customer'))).toEqual([inner.id]);
});

test("a driver gets their own visits and no one else's", async () => {
  const { rep, territory, customer } = await server.addTeam();
  const driver = await server.addUser('driver', [territory]);
  await rep.create('visit', { customerId: customer.id });
  const own = await driver.create('visit', { customerId: customer.id });

  expect(idsOf(await driver.records('visit'))).toEqual([own.id]);
});

test('no login or password hash is pulled', async () => {
  const [user] = await admin.records('user');

  expect(Object.keys(user).sort()).toEqual([
    'active',
    'id',
    'name',
    'role',
    'territoryIds',
    'updatedAt',
  ]);
});

test('a moved customer is removed only for those who can no longer see it', async () => {
  const [from, to] = [await server.addTeam(), await server.addTeam()];
  const both = await server.addUser('supervisor', [from.territory, to.territory]);
  const { id } = from.customer;
  const invoice = await admin.create('invoice', { customerId: id });
  const { cursor } = await admin.pull();

  await both.update('customer', id, { territoryId: to.territory.id });

  const left = await from.rep.pull(cursor);
  expect([left.changes, left.removed]).toEqual([{}, { customer: [id], invoice: [invoice.id] }]);
  for (const user of [to.rep, both, admin]) {
    const { changes, removed } = await user.pull(cursor, 1);
    expect([changes.customer[0].id, changes.invoice[0].id, removed]).toEqual([id, invoice.id, {}]);
  }
});

test('a first pull brings open documents and 90 days of closed ones', async () => {
  const { rep, customer } = await server.addTeam();
  const invoice = (paid, days) =>
    admin.create('invoice', { customerId: customer.id, paid, updatedAt: minutesAgo(days * 1440) });
  const wanted = [await invoice(40, 400), await invoice(100, 89)];
  await invoice(100, 91);

  expect(idsOf(await rep.records('invoice'))).toEqual(idsOf(wanted));
});

describe('pages', () => {
  test('hold at most `limit` records, and together the same as one large page', async () => {
    const first = await admin.call('GET', '/sync?limit=3');
    const whole = await admin.call('GET', '/sync?limit=99999999');
    const paged = await admin.pull(undefined, 3);

    expect(Object.values(first.changes).flat()).toHaveLength(3);
    expect([first.more, whole.more]).toEqual([true, false]);
    expect(first.cursor).toMatch(/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{6}Z$/);
    const held = ({ changes }) => new Set(idsOf(Object.values(changes).flat()));
    expect(held(paged)).toEqual(held(whole));
    expect((await admin.pull(paged.cursor)).changes).toEqual({});
  });

  test.each(['rep', 'driver'])(
    'of a %s can be fetched side by side, though a record changes meanwhile',
    async (role) => {
      const { rep, territory, customer } = await server.addTeam();
      const user = await server.addUser(role, [territory]);
      const { cursor: since } = await user.pull();
      const invoices = [];
      for (let count = 0; count < 9; count++) {
        invoices.push(await admin.create('invoice', { customerId: customer.id }));
        // Drivers do not pull these.
        await rep.create('visit', { customerId: customer.id });
        await rep.pull(since);
      }
      const ask = (query) => user.call('GET', `/sync?limit=2&${query}`);

      const first = await ask(`since=${since}&ahead=3`);
      await server.sql(`UPDATE invoice SET "dueDate" = '2040-01-01' WHERE id = $1`, [
        invoices[3].id,
      ]);
      const starts = [first.cursor, ...first.ahead];
      const pages = await Promise.all(
        first.ahead.map((until, at) => ask(`since=${starts[at]}&until=${until}`)),
      );
      const rest = await user.pull(starts.at(-1));

      expect(first.ahead).toHaveLength(3);
      expect(pages).toMatchObject(first.ahead.map((cursor) => ({ cursor, more: true })));
      const sent = [first, ...pages, rest].flatMap(({ changes }) => changes.invoice ?? []);
      expect(idsOf(sent)).toEqual(idsOf(invoices));
      expect(rest.changes.invoice).toContainEqual(
        expect.objectContaining({ dueDate: '2040-01-01' }),
      );
    },
  );

  test('never give a cursor beyond the log, whatever `until` says', async () => {
    const { cursor } = await admin.pull();

    const page = await admin.call('GET', `/sync?since=${cursor}&until=2999-01-01T00:00:00Z`);

    expect(page).toMatchObject({ cursor, more: false });
  });

  test('hold every row of a statement that wrote thousands', async () => {
    const { cursor } = await admin.pull();
    await server.sql(
      `INSERT INTO setting (id, value, "updatedAt") SELECT 'key ' || n, '', now() FROM generate_series(1, 2345) n`,
    );
    const added = await admin.pull(cursor, 700);
    await server.sql(`DELETE FROM setting WHERE id LIKE 'key %'`);

    expect(added.changes.setting).toHaveLength(2345);
    expect((await admin.pull(added.cursor, 700)).removed.setting).toHaveLength(2345);
  });

  test.each(['since=yesterday', 'until=soon', 'limit=0', 'limit=many', 'ahead=101'])(
    'are refused for %s',
    async (query) => {
      expect(await admin.send('GET', `/sync?${query}`)).toMatchObject({ status: 400 });
    },
  );

  test('miss nothing while twelve writers commit', async () => {
    const { rep, territory } = await server.addTeam();
    const writers = await Promise.all(
      Array.from({ length: 12 }, () => server.addUser('rep', [territory])),
    );
    const newCustomer = () =>
      makeOp('customer', 'create', makeRecord('customer', { territoryId: territory.id }));
    let { cursor } = await rep.pull();
    const seen = new Set();
    async function catchUp() {
      const pulled = await rep.pull(cursor, 50);
      pulled.changes.customer?.forEach(({ id }) => seen.add(id));
      cursor = pulled.cursor;
    }

    let isWriting = true;
    const writing = Promise.all(
      writers.map(async (writer) => {
        for (let round = 0; round < 15; round++) await writer.apply([newCustomer(), newCustomer()]);
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) await catchUp();
    await writing;
    await catchUp();

    expect(seen.size).toBe(12 * 15 * 2);
  });

  test("miss nothing after the server's clock is put back", async () => {
    await server.sql('UPDATE sync_clock SET stamp = stamp + 3600e6');
    const { cursor } = await admin.pull();
    const product = await admin.create('product');

    expect(idsOf((await admin.pull(cursor)).changes.product)).toEqual([product.id]);
  });
});

test('a customer that has moved away is withheld even before the move is published', async () => {
  const { rep, customer } = await server.addTeam();
  const elsewhere = await server.admin.create('territory');
  expect(await rep.records('customer')).toHaveLength(1);

  // With its note taken away, the move stays unpublished, as it does behind a large import.
  await server.sql(`DO $$ BEGIN
    UPDATE customer SET "territoryId" = '${elsewhere.id}' WHERE id = '${customer.id}';
    DELETE FROM change_note WHERE "transactionId" = txid_current();
  END $$`);

  expect(await rep.records('customer')).toEqual([]);
});

test('what a push gave to a phone is removed, even if it moves away before it is published', async () => {
  const { supervisor, rep, territory } = await server.addTeam();
  const elsewhere = await admin.create('territory');
  const { cursor } = await supervisor.pull();
  const busyPublisher = await server.pool.connect();
  await busyPublisher.query('BEGIN; SELECT FROM sync_clock FOR UPDATE');

  const { id } = await supervisor.create('customer', { territoryId: territory.id });
  const visit = await supervisor.create('visit', { customerId: id, userId: rep.id });
  await admin.update('customer', id, { territoryId: elsewhere.id });
  await busyPublisher.query('COMMIT');
  busyPublisher.release();

  expect((await supervisor.pull(cursor)).removed).toEqual({ customer: [id], visit: [visit.id] });
});
