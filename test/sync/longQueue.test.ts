import { expect, test } from 'vitest';
import { createRecords } from '@/services/core/outbox/records';
import { discardOp } from '@/services/core/outbox/status';
import { createCustomer } from '@/services/entities/customers';
import { collect } from '@/services/entities/payments';
import { orderType } from '@/services/tables/orders';
import { dropReply, dropRequest } from '../support/phone.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

/** A request holds 1,000 of these ops. */
function queueOrders({ store }, customerId, product, count) {
  const fields = {
    customerId,
    userId: store.userId,
    orderedAt: store.clock.now(),
    lines: [lineOf(product)],
    total: 5,
    status: 'queued',
  };
  return createRecords(store, orderType, Array(count).fill({ fields, label: '' }));
}

/** Pays 10, makes orders, and pays 20 more. */
async function longQueue(orders) {
  const { rep, customer, product } = await server.addTeam();
  const customerId = customer.id;
  const invoice = await server.admin.create('invoice', { customerId });
  const phone = await phoneOf(rep);
  const pay = (amount) =>
    collect(phone.store, {
      customerId,
      tender: { method: 'cash' },
      shares: [{ invoiceId: invoice.id, amount }],
    });
  await pay(10);
  await queueOrders(phone, customerId, product, orders);
  await pay(20);

  const paid = async () => (await phone.record('invoice', invoice.id)).paid;
  return { rep, phone, paid };
}

test('the replies alone leave the phone with the server’s records', async () => {
  const { rep, phone, paid } = await longQueue(2500);
  const byId = (records) => new Map(records.map((record) => [record.id, record]));
  phone.intercept('/sync', dropRequest);

  await expect(phone.sync()).rejects.toThrow('noReply');

  const [held, stored] = [byId(await phone.records('order')), await rep.records('order')];
  expect(stored).toHaveLength(2500);
  expect(stored.map(({ id }) => ({ ...held.get(id), search: undefined }))).toEqual(stored);
  expect(await paid()).toBe(30);
});

test('no batch is sent after one whose reply is lost', async () => {
  const { rep, phone, paid } = await longQueue(2500);
  phone.intercept('/sync/ops', (send) => send(), dropReply);

  await expect(phone.sync()).rejects.toThrow('noReply');

  expect(await rep.records('payment')).toMatchObject([{ amount: 10 }]);
  expect((await phone.unsent()).at(-1)).toMatchObject({ entity: 'payment', attempts: 0 });
  expect(await paid()).toBe(30);

  await phone.sync();
  expect(await phone.unsent()).toEqual([]);
  expect(await rep.records('order')).toHaveLength(2500);
  expect(await rep.records('invoice')).toMatchObject([{ paid: 30 }]);
});

test('a payment counts once though the app dies with its batch sent and the one before unsaved', async () => {
  const { rep, phone, paid } = await longQueue(1500);
  await phone.store.db.raw(
    `create trigger die before update of status on outbox begin select raise(fail, 'died'); end`,
    [],
  );
  await expect(phone.sync()).rejects.toThrow();
  expect(await rep.records('payment')).toHaveLength(2);
  await phone.store.db.raw('drop trigger die', []);
  await phone.restart();

  const dropLaterPayment = (send, { body }) =>
    body.includes('"amount":20') ? dropRequest() : send();
  phone.intercept('/sync/ops', dropLaterPayment, dropLaterPayment);
  await expect(phone.sync()).rejects.toThrow('noReply');

  expect(await paid()).toBe(30);
});

test('an order discarded while one batch is under way is not woken by the next', async () => {
  const { rep, territory, customer, product } = await server.addTeam();
  const phone = await phoneOf(rep);
  const kiosk = { id: crypto.randomUUID(), name: 'Kiosk', territoryId: territory.id };
  const [unwanted] = await queueOrders(phone, kiosk.id, product, 1);
  await phone.sync();
  const [refused] = await phone.unsent();
  await queueOrders(phone, customer.id, product, 1000);
  await createCustomer(phone.store, kiosk);
  phone.intercept('/sync/ops', (send) => send().finally(() => discardOp(phone.store, refused.id)));

  await phone.sync();

  expect(await rep.record('customer', kiosk.id)).toMatchObject(kiosk);
  expect(await rep.record('order', unwanted.id)).toBeUndefined();
  expect(await phone.unsent()).toEqual([]);
});
