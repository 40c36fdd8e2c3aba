import { describe, expect, test } from 'vitest';
import { decide, needsAttention } from '../../../test/support/attention.ts';
import { lineOf, makeRecord } from '../../../test/support/records.ts';
import { makeOp } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;

describe('a refused payment', () => {
  async function overpaid(amount = 60) {
    const team = await server.addTeam();
    const { id: invoiceId } = await admin.create('invoice', {
      customerId: team.customer.id,
      paid: 100,
    });
    const op = makeOp(
      'payment',
      'create',
      makeRecord('payment', { invoiceId, amount, method: 'cash' }),
    );
    await team.rep.push(op);
    return { ...team, op, item: (await needsAttention(team.supervisor))[0] };
  }

  test('tells who, what, how much and why, to its own office only, and cannot be made to vanish', async () => {
    const { rep, supervisor, customer, op, item } = await overpaid();
    const stranger = (await server.addTeam()).supervisor;
    await rep.update('refusedOp', op.id, { withdrawn: true });

    expect((await decide(supervisor, item, 'dismiss')).status).toBe(400);
    expect((await decide(rep, item, 'refund')).status).toBe(403);
    expect((await decide(stranger, item, 'refund')).status).toBe(409);
    expect(await needsAttention(stranger)).toEqual([]);
    expect(await needsAttention(supervisor)).toMatchObject([
      {
        userName: rep.name,
        customerName: customer.name,
        amount: 60,
        reasons: [{ code: 'exceeds_open_amount' }],
      },
    ]);
  });

  test("moves to another invoice of that customer with room for it, in its collector's name", async () => {
    const { rep, supervisor, customer, territory, op, item } = await overpaid();
    const neighbour = await admin.create('customer', { territoryId: territory.id });
    const moveTo = async (fields) => {
      const { id: invoiceId } = await admin.create('invoice', {
        customerId: customer.id,
        ...fields,
      });
      return (await decide(supervisor, item, 'move_to_invoice', { invoiceId })).status;
    };

    expect([
      await moveTo({ amount: 59 }),
      await moveTo({ customerId: neighbour.id }),
      await moveTo({}),
    ]).toEqual([409, 400, 200]);
    expect(await rep.push(op)).toMatchObject([
      { status: 200, records: { payment: [{ userId: rep.id }], invoice: [{ paid: 60 }] } },
    ]);
    expect(await rep.records('decision')).toMatchObject([
      { action: 'move_to_invoice', amount: 60 },
    ]);
  });

  test('that ends in part of a coin can still be kept as credit', async () => {
    const { rep, supervisor, item } = await overpaid(10.005);

    expect(await decide(supervisor, item, 'keep_as_credit')).toEqual({ status: 200, body: [] });

    expect(await rep.records('credit')).toMatchObject([{ amount: 10.005 }]);
  });

  test('that is refunded stays on record, and leaves no credit', async () => {
    const { rep, supervisor, item } = await overpaid();

    expect(await decide(supervisor, item, 'refund')).toEqual({ status: 200, body: [] });

    expect((await rep.pull()).changes).toMatchObject({ credit: [{ amount: 0 }] });
    expect(await rep.records('payment')).toMatchObject([{ amount: 60, userId: rep.id }]);
    expect(await rep.records('paymentReversal')).toMatchObject([{ amount: 60, refunded: true }]);
  });
});

describe('other refused work', () => {
  test('stays when its author withdraws it only if goods changed hands', async () => {
    const { rep, supervisor, customer, product } = await server.addTeam();
    const van = await admin.create('location', {
      code: 'V-1',
      name: 'Van',
      kind: 'van',
      userId: rep.id,
    });
    await supervisor.attempt('customer', 'delete', { id: customer.id });
    const lines = [lineOf(product)];
    const ops = [
      ['order', { lines, number: 'Order' }],
      ['order', { lines, number: 'Van sale', vanId: van.id }],
      ['return', { productId: product.id, qty: 3, reason: 'damaged' }],
    ].map(([entity, fields]) =>
      makeOp(entity, 'create', makeRecord(entity, { customerId: customer.id, ...fields })),
    );

    for (const op of ops) {
      await rep.push(op);
      await rep.update('refusedOp', op.id, { withdrawn: true });
    }

    expect((await needsAttention(supervisor)).map(({ label }) => label).sort()).toEqual([
      `3 × ${product.name}`,
      'Van sale',
    ]);
  });

  test("for a moved customer is applied by its new supervisor, in its author's name", async () => {
    const [{ rep, supervisor, customer, product }, next] = [
      await server.addTeam(),
      await server.addTeam(),
    ];
    await admin.update('customer', customer.id, { territoryId: next.territory.id });
    const order = makeRecord('order', { customerId: customer.id, lines: [lineOf(product, 3)] });
    await rep.attempt('order', 'create', order);
    await rep.attempt('attachment', 'create', {
      ownerType: 'order',
      ownerId: order.id,
      mime: 'application/pdf',
    });

    const items = await needsAttention(next.supervisor);
    expect(items).toMatchObject([{ entity: 'order', amount: 15 }]);
    expect(await needsAttention(supervisor)).toEqual([]);
    expect((await decide(next.supervisor, items[0], 'apply')).body).toEqual([]);

    expect(await next.supervisor.records('order')).toMatchObject([{ userId: rep.id, total: 15 }]);
    expect(await next.supervisor.records('attachment')).toHaveLength(1);
  });

  test("cannot be applied beyond the decider's own territories", async () => {
    const [{ supervisor }, { territory }] = [await server.addTeam(), await server.addTeam()];
    await supervisor.attempt('customer', 'create', { territoryId: territory.id });

    const reply = await decide(supervisor, (await needsAttention(supervisor))[0], 'apply');

    expect(reply.body.code).toBe('outside_territory');
    expect(await supervisor.records('decision')).toEqual([]);
  });

  test('of one cause is one item, and its author hears why it was dismissed', async () => {
    const { rep, supervisor } = await server.addTeam();
    const ops = [{ id: 7, name: {} }, { id: null }].map((payload) =>
      makeOp('constructor', 'create', payload),
    );
    await rep.push(...ops);
    const items = await needsAttention(supervisor);
    expect(items).toMatchObject([{ count: 2, actions: ['dismiss'] }]);

    await decide(supervisor, items[0], 'dismiss', { note: 'Update the app.' });

    expect(await rep.push(...ops)).toMatchObject(
      Array(2).fill({ code: 'settled', message: expect.stringContaining('Update the app.') }),
    );
  });
});

describe('an order', () => {
  test('off list price or over the credit limit is kept as quoted, and waits until it is decided', async () => {
    const { rep, supervisor, customer, product } = await server.addTeam();
    const customerId = customer.id;
    await admin.update('customer', customerId, { creditLimit: 100 });
    await admin.create('invoice', { customerId, amount: 100 });
    await rep.create('payment', { customerId, amount: 10, method: 'cash' });
    await rep.create('order', { customerId, lines: [lineOf(product, 2)] });
    const cheap = await rep.create('order', {
      customerId,
      flags: [],
      lines: [{ ...lineOf(product), price: 4 }],
    });
    await rep.create('order', { customerId, lines: [lineOf(product, 3)] });

    const items = await needsAttention(supervisor);
    expect(items).toMatchObject([
      { amount: 15, reasons: [{ code: 'over_credit_limit' }] },
      { amount: 4, reasons: [{ code: 'off_list_price' }] },
    ]);
    await decide(supervisor, items[0], 'cancel');
    expect((await decide(supervisor, items[1], 'confirm')).body).toEqual([]);

    expect((await rep.record('order', items[0].id)).status).toBe('cancelled');
    expect((await rep.record('order', cheap.id)).history).toMatchObject([
      { status: 'submitted', userId: rep.id },
      { status: 'confirmed', userId: supervisor.id },
    ]);
  });

  test('of a delisted product is refused unless the office applies it', async () => {
    const { rep, supervisor, customer, product } = await server.addTeam();
    const { id: assortmentId } = await admin.create('assortment', { name: 'Kiosks' });
    await admin.create('assortmentItem', {
      assortmentId,
      productId: product.id,
      status: 'delisted',
    });
    await admin.update('customer', customer.id, { assortmentId });

    expect(
      (await rep.attempt('order', 'create', { customerId: customer.id, lines: [lineOf(product)] }))
        .code,
    ).toBe('delisted');
    await decide(supervisor, (await needsAttention(supervisor))[0], 'apply');

    expect(await rep.records('order')).toHaveLength(1);
  });
});

test('a flagged visit that was seen comes back only with a new flag', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const visit = await rep.create('visit', {
    customerId: customer.id,
    status: 'in_progress',
    flags: ['no_location'],
  });

  expect(
    (await decide(supervisor, (await needsAttention(supervisor))[0], 'acknowledge')).body,
  ).toEqual([]);
  await rep.update('visit', visit.id, { flags: ['mocked_location'] });

  expect(await needsAttention(supervisor)).toMatchObject([{ kind: 'visit', id: visit.id }]);
});
