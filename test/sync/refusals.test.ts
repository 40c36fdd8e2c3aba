import { expect, test } from 'vitest';
import { createRecord } from '@/services/core/outbox/records';
import { discardOp, retryOp } from '@/services/core/outbox/status';
import { createCustomer, updateCustomer } from '@/services/entities/customers';
import { answerType } from '@/services/tables/monitorings';
import { decide } from '../support/attention.ts';
import { dropRequest } from '../support/phone.ts';
import { lineOf } from '../support/records.ts';
import { question } from '../support/shelf.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

/** Sends a new customer whose code is taken, an order for it, and an order for another customer. */
async function refusedCustomerWithOrder() {
  const team = await server.addTeam();
  const { rep, territory, customer, product } = team;
  const phone = await phoneOf(rep);
  const kiosk = await createCustomer(phone.store, {
    name: 'Kiosk',
    code: customer.code,
    territoryId: territory.id,
  });
  const held = await phone.submitOrder(kiosk, [lineOf(product)]);
  const other = await phone.submitOrder(customer, [lineOf(product)]);
  await phone.sync();
  const correct = () => updateCustomer(phone.store, kiosk.id, { code: `${customer.code}-2` });
  return { ...team, phone, kiosk, held, other, correct };
}

test('an order for a refused customer is kept, and goes once when the customer is corrected', async () => {
  const { rep, phone, held, other, correct } = await refusedCustomerWithOrder();
  expect(await rep.records('order')).toMatchObject([{ id: other.id, status: 'submitted' }]);
  expect(await phone.record('order', held.id)).toMatchObject({ total: 5 });
  expect(await phone.unsent()).toMatchObject([
    { entity: 'customer', status: 'failed', code: 'duplicate' },
    { entity: 'order', status: 'failed', code: 'missing_record' },
  ]);

  await correct();
  await phone.sync();

  expect(await rep.records('order')).toHaveLength(2);
  expect(await phone.record('order', held.id)).toMatchObject({ status: 'submitted' });
  expect(await phone.unsent()).toEqual([]);
});

test('an op that the server has applied by itself never counts as queued again', async () => {
  const { phone, held, correct } = await refusedCustomerWithOrder();
  await correct();
  phone.intercept('/sync/ops', (send) => send(), dropRequest);

  await expect(phone.sync()).rejects.toThrow('noReply');

  expect(await phone.record('order', held.id)).toMatchObject({ status: 'submitted' });
  expect((await phone.unsent()).filter(({ status }) => status === 'queued')).toEqual([]);
});

test('a retry fails again while the cause lasts, and then brings the waiting order with it', async () => {
  const { phone, supervisor, customer, held } = await refusedCustomerWithOrder();
  const [{ id }] = await phone.unsent();
  await retryOp(phone.store, id);
  await phone.sync();
  expect(await phone.unsent()).toMatchObject([{ status: 'failed', attempts: 2 }, { attempts: 1 }]);

  await supervisor.update('customer', customer.id, { code: `${customer.code}-old` });
  await retryOp(phone.store, id);
  await phone.sync();

  expect(await supervisor.record('order', held.id)).toMatchObject({ status: 'submitted' });
  expect(await phone.unsent()).toEqual([]);
});

test.each(['before', 'after'])(
  'an order discarded %s the correction is not woken by it',
  async (when) => {
    const { rep, phone, other, correct } = await refusedCustomerWithOrder();
    const [, { id }] = await phone.unsent();

    if (when === 'after') await correct();
    await discardOp(phone.store, id);
    if (when === 'before') await correct();
    // A long queue is split between requests, so the discard cannot count on sharing one.
    phone.intercept('/sync/ops', async (_, { body }) => {
      const results = [];
      for (const op of JSON.parse(body).ops) results.push(...(await rep.push(op)));
      return Response.json({ results });
    });
    await phone.sync();

    expect(await rep.records('order')).toMatchObject([{ id: other.id }]);
    expect(await phone.records('order')).toMatchObject([{ id: other.id }]);
    expect(await phone.unsent()).toEqual([]);
  },
);

test('the author hears once how the office settled a refused op', async () => {
  const { phone } = await refusedCustomerWithOrder();
  const [, { id }] = await phone.unsent();
  await server.sql(
    `UPDATE refused_op SET status = 'settled', outcome = 'Taken by phone.' WHERE id = $1`,
    [id],
  );

  await phone.sync();
  await phone.sync();

  expect((await phone.unsent())[1]).toMatchObject({ message: 'Taken by phone.', attempts: 2 });
});

test("a refused edit gives way to the server's record", async () => {
  const { supervisor, territory, customer } = await server.addTeam();
  const { code } = await supervisor.create('customer', { territoryId: territory.id });
  const phone = await phoneOf(supervisor);

  await updateCustomer(phone.store, customer.id, { code });
  await phone.sync();

  expect(await phone.record('customer', customer.id)).toMatchObject({ code: customer.code });
  expect(await phone.unsent()).toMatchObject([{ status: 'failed', payload: { code } }]);
});

test('a refused answer that the office applies after a later one does not stay on the phone', async () => {
  const { rep, territory, customer, product } = await server.addTeam();
  const [asked, away] = [question('Facings', 'number'), await server.admin.create('territory')];
  const monitoring = await server.admin.create('monitoring', { name: 'Shelf', questions: [asked] });
  const [customerId, userId] = [customer.id, rep.id];
  const visit = await rep.create('visit', { customerId, status: 'completed' });
  const phone = await phoneOf(rep);
  async function answerIn({ id: territoryId }, value) {
    await server.admin.update('customer', customerId, { territoryId });
    const topic = { monitoringId: monitoring.id, questionId: asked.id, productId: product.id };
    const origin = { visitId: visit.id, customerId, userId, createdAt: phone.store.clock.now() };
    await createRecord(phone.store, answerType, { ...topic, ...origin, value }, { label: '' });
    await phone.sync();
  }
  await answerIn(away, '1');
  await answerIn(territory, '2');
  const [refused] = await phone.unsent();

  await decide(server.admin, { kind: 'refused', id: refused.id }, 'apply');
  await phone.sync();

  expect(await phone.unsent()).toEqual([]);
  expect(await phone.records('answer')).toMatchObject([{ value: '2' }]);
});
