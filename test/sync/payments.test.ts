import { expect, test } from 'vitest';
import { discardOp } from '@/services/core/outbox/status';
import { findCollection, getTakings } from '@/services/entities/collections';
import { deleteCustomer, getCustomerProfile } from '@/services/entities/customers';
import { describeDecision, listDecisions } from '@/services/entities/decisions';
import { collect, reversePayment } from '@/services/entities/payments';
import { getStatement } from '@/services/entities/receivables';
import { takeReturn } from '@/services/entities/returns';
import { dayOf } from '@/utils/days';
import { decide, needsAttention } from '../support/attention.ts';
import { dropReply, dropRequest } from '../support/phone.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const CASH = { method: 'cash' };

async function owing() {
  const team = await server.addTeam();
  const customerId = team.customer.id;
  const invoice = await server.admin.create('invoice', { customerId, amount: 100, paid: 40 });
  return {
    ...team,
    invoice,
    phone: await phoneOf(team.rep),
    pay: ({ store }, amount, invoiceId = invoice.id) =>
      collect(store, { customerId, tender: CASH, shares: [{ invoiceId, amount }] }),
    balanceOn: async ({ store }) => (await getCustomerProfile(store, customerId)).balance,
  };
}

test('two offline phones each take 60: the invoice closes at 100, and the second 60 becomes credit', async () => {
  const { phone, supervisor, territory, invoice, pay, balanceOn } = await owing();
  const late = await phoneOf(await server.addUser('rep', [territory]));
  const cashOf = async ({ store }) => (await getTakings(store, dayOf(store.clock.now()))).cash;
  await pay(phone, 60);
  await pay(late, 60);

  await phone.sync();
  await late.sync();

  const failed = await late.unsent();
  expect(failed).toMatchObject([{ status: 'failed', code: 'exceeds_open_amount' }]);
  expect((await late.record('invoice', invoice.id)).paid).toBe(100);
  await expect(discardOp(late.store, failed[0].id)).rejects.toThrow('until the office');
  expect(await cashOf(late)).toBe(60);

  await decide(supervisor, (await needsAttention(supervisor))[0], 'keep_as_credit');
  await late.sync();

  expect(await late.unsent()).toEqual([]);
  expect([await balanceOn(late), await cashOf(late)]).toEqual([-60, 60]);
  expect((await listDecisions(late.store, { limit: 9 })).map(describeDecision)).toEqual([
    `Kept as the customer’s credit by ${supervisor.name}.`,
  ]);
});

test('a payment whose reply is lost counts once, on the phone throughout and on the server', async () => {
  const { phone, rep, pay, balanceOn } = await owing();
  await pay(phone, 30);

  phone.intercept('/sync/ops', dropReply);
  await expect(phone.sync()).rejects.toThrow();
  await phone.restart();
  expect(await balanceOn(phone)).toBe(30);
  await phone.sync();

  expect(await balanceOn(phone)).toBe(30);
  expect(await rep.records('payment')).toHaveLength(1);
});

test("a payment taken while a pull is on its way is added to the pull's figure", async () => {
  const { phone, supervisor, invoice, pay, balanceOn } = await owing();
  await supervisor.create('payment', { invoiceId: invoice.id, amount: 10.1, ...CASH });
  phone.intercept('/sync', async (send) => {
    const reply = await send();
    await pay(phone, 49.9);
    phone.intercept('/sync/ops', dropRequest);
    return reply;
  });

  await phone.sync().catch(() => undefined);
  expect([await balanceOn(phone), (await phone.unsent()).length]).toEqual([0, 1]);
  await phone.sync().catch(() => phone.sync());

  expect([await balanceOn(phone), (await phone.unsent()).length]).toEqual([0, 0]);
});

test('one collection over two invoices is one receipt, or nothing at all', async () => {
  const { rep, customer, invoice, balanceOn } = await owing();
  const other = await server.admin.create('invoice', { customerId: customer.id, amount: 25 });
  const phone = await phoneOf(rep);
  const tender = { method: 'cheque', chequeNumber: '0042', chequeDate: '2030-01-01' };
  const take = (amount) =>
    collect(phone.store, {
      customerId: customer.id,
      tender,
      shares: [
        { invoiceId: invoice.id, amount: 60 },
        { invoiceId: other.id, amount },
      ],
    });

  await expect(take(25.01)).rejects.toThrow('exceeds open amount');
  await expect(deleteCustomer(phone.store, customer)).rejects.toThrow('open invoices');
  expect(await balanceOn(phone)).toBe(85);
  const id = await take(25);
  await phone.sync();

  expect(await findCollection(phone.store, id)).toMatchObject({
    number: `${phone.store.prefix}-R1`,
    total: 85,
    ...tender,
  });
  expect(await rep.records('payment')).toHaveLength(2);
});

test('cash with no invoice shows as credit at once, and stops doing so if it is refused', async () => {
  const { phone, supervisor, customer, invoice, pay, balanceOn } = await owing();
  await supervisor.create('payment', { invoiceId: invoice.id, amount: 60, ...CASH });
  await supervisor.attempt('customer', 'delete', { id: customer.id });

  await pay(phone, 15, null);
  expect(await balanceOn(phone)).toBe(45);
  await phone.sync();

  expect(await balanceOn(phone)).toBe(0);
  expect(await phone.unsent()).toMatchObject([{ status: 'failed' }]);
});

test('the statement runs from nothing to the open balance', async () => {
  const { supervisor, customer, product, invoice, pay, balanceOn } = await owing();
  const phone = await phoneOf(supervisor);
  const customerId = customer.id;
  await pay(phone, 20);
  await reversePayment(phone.store, (await phone.records('payment'))[0].id, 'Mistake');
  const { id } = await takeReturn(phone.store, {
    customerId,
    productId: product.id,
    qty: 3,
    reason: 'expired',
    invoiceId: null,
    note: '',
  });
  expect(await balanceOn(phone)).toBe(60);
  await phone.sync();
  await supervisor.update('return', id, { status: 'approved' });
  await phone.sync();
  await collect(phone.store, {
    customerId,
    tender: CASH,
    fromCredit: [{ invoiceId: invoice.id, amount: 15 }],
    shares: [{ invoiceId: invoice.id, amount: 5.5 }],
  });

  const queued = await getStatement(phone.store, customerId);
  await phone.sync();

  for (const { broughtForward, entries } of [queued, await getStatement(phone.store, customerId)]) {
    expect(broughtForward).toBe(0);
    expect(entries.map(({ kind, balance }) => `${kind} ${balance}`)).toEqual([
      'invoice 100',
      'paidEarlier 60',
      'payment 40',
      'reversal 60',
      'return 45',
      'payment 39.5',
    ]);
  }
});

test('a return of goods that someone else returned first is kept, and applied on no invoice', async () => {
  const { rep, supervisor, customer, product } = await server.addTeam();
  const [customerId, productId] = [customer.id, product.id];
  const invoice = await server.admin.create('invoice', {
    customerId,
    lines: [{ productId, qty: 2, price: 4 }],
  });
  const goods = {
    customerId,
    productId,
    qty: 2,
    reason: 'expired',
    invoiceId: invoice.id,
    note: '',
  };
  const phone = await phoneOf(rep);
  const { id } = await takeReturn(phone.store, goods);
  await supervisor.create('return', goods);
  await phone.sync();

  await expect(discardOp(phone.store, (await phone.unsent())[0].id)).rejects.toThrow(
    'until the office',
  );
  await decide(supervisor, (await needsAttention(supervisor))[0], 'apply');
  await phone.sync();

  expect(await phone.unsent()).toEqual([]);
  expect(await phone.record('return', id)).toMatchObject({
    invoiceId: null,
    amount: 10,
    status: 'pending',
  });
});

test('a payment can be reversed before its invoice has reached the phone', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const desk = await phoneOf(supervisor);
  const { id: invoiceId } = await server.admin.create('invoice', { customerId: customer.id });
  const payment = await rep.create('payment', { invoiceId, amount: 60, ...CASH });
  desk.intercept('/sync', async (send) => {
    const page = await (await send()).json();
    return Response.json({ ...page, changes: { payment: page.changes.payment } });
  });
  await desk.sync();

  await reversePayment(desk.store, payment.id, 'Entered twice');
  await desk.sync();

  expect(await desk.record('invoice', invoiceId)).toMatchObject({ paid: 0 });
});
