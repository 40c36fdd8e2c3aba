import { expect, test } from 'vitest';
import { lineOf, makeRecord } from '../../../../test/support/records.ts';
import { makeOp } from '../../../../test/support/server.ts';
import { serverForSuite } from '../../../../test/support/suite.ts';

// A long push's first rows are written while its later ops are judged.

const server = await serverForSuite();
const create = (entity, fields) => makeOp(entity, 'create', makeRecord(entity, fields));

test.each([
  ['no op', []],
  ['an early op', [5]],
  ['a late op', [500]],
])('a long push adds up when PostgreSQL refuses %s', async (_, clashes) => {
  const { rep, territory, customer, product } = await server.addTeam();
  const customerId = customer.id;
  const invoice = await server.admin.create('invoice', { customerId, amount: 199 });
  const visit = create('visit', { customerId, userId: rep.id });
  const rounds = Array.from({ length: 200 }, (_, order) => [
    create('order', { customerId, lines: [lineOf(product)] }),
    makeOp('visit', 'update', { id: visit.payload.id, order }),
    create('payment', { invoiceId: invoice.id, amount: 1, method: 'cash' }),
  ]);
  const ops = [visit, ...rounds.flat()];
  // Money on account takes a savepoint.
  ops.splice(450, 0, create('payment', { customerId, amount: 7, method: 'cash' }));
  for (const place of clashes)
    ops.splice(place, 0, create('customer', { territoryId: territory.id, code: customer.code }));

  const refusals = async () => (await rep.push(...ops)).flatMap(({ code }) => code ?? []);

  const expected = [...clashes.map(() => 'duplicate'), 'exceeds_open_amount'];
  expect([await refusals(), await refusals()]).toEqual([expected, expected]);
  expect(await rep.records('order')).toHaveLength(200);
  expect(await rep.records('payment')).toHaveLength(200);
  expect(await rep.records('visit')).toMatchObject([{ order: 199 }]);
  expect(await rep.records('invoice')).toMatchObject([{ paid: 199 }]);
  expect(await rep.records('credit')).toMatchObject([{ amount: 7 }]);
});

test('payments that two users bring at once, under their own op ids, count once', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const invoice = await server.admin.create('invoice', { customerId: customer.id, amount: 900 });
  const payments = Array.from({ length: 200 }, () =>
    makeRecord('payment', { invoiceId: invoice.id, amount: 1, method: 'cash' }),
  );

  await Promise.all(
    [rep, supervisor].map((user) =>
      user.apply(payments.map((payment) => makeOp('payment', 'create', payment))),
    ),
  );

  expect(await rep.records('invoice')).toMatchObject([{ paid: 200 }]);
});
