import { describe, expect, test } from 'vitest';
import { decide, needsAttention } from '../../../test/support/attention.ts';
import { makeRecord } from '../../../test/support/records.ts';
import { makeOp, TestUser } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const second = await server.addProcess();
const onSecondProcess = (user) => new TestUser(second.url, user.token);

async function owing(fields = { amount: 100, paid: 40 }) {
  const team = await server.addTeam();
  const customerId = team.customer.id;
  const invoice = await admin.create('invoice', { customerId, ...fields });
  return {
    ...team,
    invoice,
    cash: (amount) => ({ invoiceId: invoice.id, amount, method: 'cash' }),
    paid: async () => (await team.rep.record('invoice', invoice.id)).paid,
    credit: async () => (await team.rep.records('credit'))[0]?.amount ?? 0,
  };
}

describe('a payment', () => {
  test('closes 100 with 64.40 paid at 35.60, and not at 35.61', async () => {
    const { rep, cash, customer } = await owing({ amount: 100, paid: 64.4 });

    expect((await rep.attempt('payment', 'create', cash(35.61))).message).toContain(
      'exceeds open amount',
    );
    expect(
      (await rep.attempt('payment', 'create', { ...cash(35.6), userId: admin.id })).records,
    ).toMatchObject({
      invoice: [{ paid: 100 }],
      payment: [{ userId: rep.id, customerId: customer.id }],
    });
  });

  test('guards its invoice against imports, also when its batch begins with a new invoice', async () => {
    const { customer, invoice, cash } = await owing();
    await admin.apply([
      makeOp('invoice', 'create', makeRecord('invoice', { customerId: customer.id, amount: 5 })),
      makeOp('payment', 'create', makeRecord('payment', cash(10))),
    ]);

    expect(
      await server.sql('SELECT paid::int, "hasOwnPayments" FROM invoice WHERE id = $1', [
        invoice.id,
      ]),
    ).toEqual([{ paid: 50, hasOwnPayments: true }]);
  });

  test('is refused at 0 or less, in part of a coin, from a clerk or a stranger, and is never edited', async () => {
    const { rep, cash, paid, territory } = await owing();
    const { id } = await rep.create('payment', cash(10));
    const results = [
      await rep.attempt('payment', 'create', cash(0)),
      await rep.attempt('payment', 'create', cash(-5)),
      await rep.attempt('payment', 'create', { ...cash(5), invoiceId: 'I-1' }),
      await rep.attempt('payment', 'create', cash(1.005)),
      await (await server.addUser('warehouse', [territory])).attempt('payment', 'create', cash(5)),
      await (await server.addUser('rep')).attempt('payment', 'create', cash(5)),
      await rep.attempt('payment', 'update', { id, amount: 1 }),
      await admin.attempt('payment', 'delete', { id }),
    ];

    expect(results.map(({ status }) => status)).toEqual([400, 400, 400, 422, 403, 403, 403, 403]);
    expect(await paid()).toBe(50);
  });

  test('counts once when sent on two connections at once, and again under a new op id', async () => {
    const { rep, cash, paid } = await owing();
    const op = makeOp('payment', 'create', makeRecord('payment', cash(30)));

    const results = (await Promise.all([rep.push(op), onSecondProcess(rep).push(op)])).flat();
    await rep.apply([makeOp('payment', 'create', op.payload)]);

    expect(results).toMatchObject(
      Array(2).fill({ status: 200, records: { invoice: [{ paid: 70 }] } }),
    );
    expect(await paid()).toBe(70);
  });

  test('racing another across two server processes closes the invoice once, and the loser becomes credit once', async () => {
    const { rep, supervisor, territory, cash, paid, credit } = await owing();
    const other = onSecondProcess(await server.addUser('driver', [territory]));

    const results = await Promise.all(
      [rep, other].map((user) => user.attempt('payment', 'create', cash(60))),
    );
    const items = await needsAttention(supervisor);
    const replies = await Promise.all(
      [supervisor, onSecondProcess(admin)].map((user) => decide(user, items[0], 'keep_as_credit')),
    );

    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(items).toMatchObject([{ kind: 'refused', entity: 'payment', amount: 60 }]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect([await paid(), await credit()]).toEqual([100, 60]);
  });

  test('among twelve at once never overpays', async () => {
    const { territory, cash, paid } = await owing();
    const reps = await Promise.all(
      Array.from({ length: 12 }, () => server.addUser('rep', [territory])),
    );

    const results = await Promise.all(
      reps.map((rep, index) =>
        (index % 2 ? onSecondProcess(rep) : rep).attempt('payment', 'create', cash(12)),
      ),
    );

    expect(results.filter(({ status }) => status === 200)).toHaveLength(5);
    expect(await paid()).toBe(100);
  });
});

describe('a reversal', () => {
  test('needs a supervisor and a reason, and reopens the invoice once', async () => {
    const { rep, supervisor, cash, paid } = await owing();
    const reversal = {
      paymentId: (await rep.create('payment', cash(60))).id,
      reason: 'Bounced',
      amount: 1,
    };

    expect((await rep.attempt('paymentReversal', 'create', reversal)).status).toBe(403);
    expect(
      (await supervisor.attempt('paymentReversal', 'create', { ...reversal, reason: '' })).status,
    ).toBe(400);
    await Promise.all(
      [supervisor, onSecondProcess(admin)].map((user) => user.create('paymentReversal', reversal)),
    );
    await supervisor.create('paymentReversal', reversal);

    expect(await paid()).toBe(40);
  });

  test('made by two supervisors at the same moment counts once', async () => {
    const { rep, supervisor, invoice, cash, paid } = await owing();
    const reversal = { paymentId: (await rep.create('payment', cash(30))).id, reason: 'Bounced' };
    // Holding the invoice keeps both pushes open until each has started.
    const holder = await server.pool.connect();
    await holder.query(`BEGIN; SELECT FROM invoice WHERE id = '${invoice.id}' FOR UPDATE`);
    const both = Promise.all(
      [supervisor, admin].map((user) => user.create('paymentReversal', reversal)),
    );
    await expect
      .poll(
        () =>
          server.sql(
            `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
          ),
        { timeout: 20_000 },
      )
      .toHaveLength(2);
    await holder.query('COMMIT');
    holder.release();
    await both;

    expect(await paid()).toBe(40);
  });

  test('of cash kept as credit reopens the invoice that the credit paid', async () => {
    const { rep, supervisor, customer, invoice, paid, credit } = await owing();
    const { id } = await rep.create('payment', {
      customerId: customer.id,
      amount: 50,
      method: 'cheque',
    });
    await rep.create('creditUse', { invoiceId: invoice.id, amount: 30 });
    const overdrawn = await Promise.all(
      [25, -5].map((amount) =>
        rep.attempt('creditUse', 'create', { invoiceId: invoice.id, amount }),
      ),
    );
    expect(overdrawn.map(({ code }) => code)).toEqual(['exceeds_credit', 'invalid']);
    expect([await paid(), await credit()]).toEqual([70, 20]);

    await supervisor.create('paymentReversal', { paymentId: id, reason: 'Bounced' });

    expect([await paid(), await credit()]).toEqual([40, 0]);
  });
});

describe('a return', () => {
  async function sold() {
    const product = await admin.create('product', { price: 12 });
    const team = await owing({
      amount: 100,
      paid: 80,
      lines: [{ productId: product.id, qty: 10, price: 10 }],
    });
    const goods = (qty, fields = {}) => ({
      customerId: team.customer.id,
      productId: product.id,
      qty,
      reason: 'damaged',
      invoiceId: team.invoice.id,
      ...fields,
    });
    return { ...team, goods };
  }

  test("is valued at the invoice's price, or else at the list price", async () => {
    const { rep, goods } = await sold();
    const stored = async (fields) =>
      (await rep.attempt('return', 'create', fields)).records.return[0];

    expect(await stored(goods(3, { amount: 999, status: 'approved' }))).toMatchObject({
      amount: 30,
      status: 'pending',
    });
    expect(await stored(goods(30, { invoiceId: null }))).toMatchObject({ amount: 360 });
  });

  test("is limited to what is not yet returned, on the customer's own invoice", async () => {
    const { rep, supervisor, territory, goods } = await sold();
    const other = await admin.create('customer', { territoryId: territory.id });
    const results = await Promise.all(
      [rep, onSecondProcess(supervisor)].map((user) => user.attempt('return', 'create', goods(7))),
    );
    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await rep.attempt('return', 'create', goods(1, { customerId: other.id }))).code).toBe(
      'other_customer',
    );

    await supervisor.update('return', (await rep.records('return'))[0].id, { status: 'rejected' });

    expect((await rep.attempt('return', 'create', goods(10))).status).toBe(200);
  });

  test('becomes credit once, on approval by the office, and pays its own invoice first', async () => {
    const { rep, supervisor, goods, paid, credit } = await sold();
    const { id } = await rep.create('return', goods(3));
    expect((await rep.attempt('return', 'update', { id, status: 'approved' })).status).toBe(403);
    expect([await paid(), await credit()]).toEqual([80, 0]);

    await Promise.all(
      [supervisor, onSecondProcess(admin)].map((user) =>
        user.update('return', id, { status: 'approved' }),
      ),
    );

    expect((await admin.attempt('return', 'update', { id, status: 'rejected' })).status).toBe(409);
    expect([await paid(), await credit()]).toEqual([100, 10]);
  });
});

test('a customer can be deleted only once its invoices are paid', async () => {
  const { rep, supervisor, customer, cash } = await owing();
  const remove = () => supervisor.attempt('customer', 'delete', { id: customer.id });

  expect((await remove()).code).toBe('open_invoices');
  await rep.create('payment', cash(60));
  expect((await remove()).status).toBe(200);
});
