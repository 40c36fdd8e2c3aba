import { expect, test } from 'vitest';
import { decide, needsAttention } from '../../../test/support/attention.ts';
import { lineOf, makeRecord } from '../../../test/support/records.ts';
import { makeOp } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();

async function letDaysPass(days) {
  for (const table of ['refused_op', 'decision'])
    await server.sql(`UPDATE ${table} SET "updatedAt" = "updatedAt" - make_interval(days => $1)`, [
      days,
    ]);
  await server.restart();
}

test('old refusals are forgotten, but cash still waits for the office and a settled op stays settled', async () => {
  const { rep, supervisor, customer, product } = await server.addTeam();
  await supervisor.attempt('customer', 'delete', { id: customer.id });
  const opFor = (entity, fields) =>
    makeOp(entity, 'create', makeRecord(entity, { customerId: customer.id, ...fields }));
  const [open, settled, discarded] = ['open', 'settled', 'discarded'].map((number) =>
    opFor('order', { number, lines: [lineOf(product)] }),
  );
  const cash = opFor('payment', { number: 'cash', amount: 5, method: 'cash' });
  await rep.push(open, settled, discarded, cash);
  await decide(supervisor, { kind: 'refused', id: settled.id }, 'dismiss');
  for (const { id } of [discarded, cash]) await rep.update('refusedOp', id, { withdrawn: true });
  const kept = async () =>
    (await server.sql('SELECT payload::json FROM refused_op ORDER BY position')).map(
      ({ payload }) => payload.number,
    );

  await letDaysPass(119);
  expect(await kept()).toEqual(['open', 'settled', 'discarded', 'cash']);
  await letDaysPass(2);
  expect(await kept()).toEqual(['open', undefined, 'cash']);

  await server.sql('UPDATE customer SET deleted = false');
  expect(await rep.push(settled, open)).toMatchObject([{ code: 'settled' }, { status: 200 }]);
  expect(await needsAttention(supervisor)).toMatchObject([{ label: 'cash', amount: 5 }]);
});

test('a decision stays, and loses its seal once that has expired', async () => {
  const { rep, supervisor, customer, product } = await server.addTeam();
  const goods = { customerId: customer.id, productId: product.id, qty: 1, reason: 'damaged' };
  const approve = async () =>
    decide(supervisor, { kind: 'return', id: (await rep.create('return', goods)).id }, 'approve');
  await approve();
  await server.sql(`UPDATE decision SET "updatedAt" = "updatedAt" - interval '2 days'`);
  await approve();

  await letDaysPass(29);

  expect((await rep.records('decision')).map(({ seal }) => seal !== '').sort()).toEqual([
    false,
    true,
  ]);
});
