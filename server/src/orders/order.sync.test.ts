import { describe, expect, test } from 'vitest';
import { lineOf, makeRecord, minutesAgo } from '../../../test/support/records.ts';
import { makeOp } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { rep, supervisor, territory, customer, product } = await server.addTeam();
const anOrder = (fields = {}) =>
  makeRecord('order', { customerId: customer.id, lines: [lineOf(product, 2)], ...fields });

describe('a new order', () => {
  test('gets its total, status and author from the server, whatever the phone sent', async () => {
    const updatedAt = minutesAgo(90);
    const result = await rep.attempt(
      'order',
      'create',
      anOrder({ total: 1, status: 'delivered', userId: supervisor.id, updatedAt }),
    );

    expect(result.records.order).toMatchObject([
      { total: 10, status: 'submitted', userId: rep.id, orderedAt: updatedAt },
    ]);
  });

  test('keeps the price quoted and rounds each line half up', async () => {
    const lines = [
      { productId: product.id, qty: 1, price: 1.005 },
      { productId: product.id, qty: 3, price: 0.1 },
    ];
    const order = await rep.create('order', anOrder({ lines }));

    expect(await supervisor.record('order', order.id)).toMatchObject({ lines, total: 1.31 });
  });

  test.each([0, 1.5, 10_000])('is refused with a quantity of %s', async (qty) => {
    const result = await rep.attempt('order', 'create', anOrder({ lines: [lineOf(product, qty)] }));

    expect(result).toMatchObject({ status: 400, message: expect.stringContaining('qty') });
  });

  test('is unchanged by being sent again under a new op id', async () => {
    const order = await rep.create('order', anOrder());
    const [result] = await rep.push(
      makeOp('order', 'create', { ...order, lines: [lineOf(product, 9)] }),
    );

    expect(result).toMatchObject({ status: 200, records: { order: [{ total: 10 }] } });
  });
});

describe('a submitted order', () => {
  test('can be confirmed by a supervisor, but not by its rep', async () => {
    const { id } = await rep.create('order', anOrder());

    await rep.update('order', id, { status: 'confirmed', lines: [lineOf(product, 9)] });
    expect(await rep.record('order', id)).toMatchObject({
      status: 'submitted',
      lines: [{ qty: 2 }],
    });
    await supervisor.update('order', id, { status: 'confirmed' });
    expect(await rep.record('order', id)).toMatchObject({ status: 'confirmed' });
  });

  test('can be cancelled by its own rep only, and only until it is confirmed', async () => {
    const colleague = await server.addUser('rep', [territory]);
    const [open, confirmed] = [
      await rep.create('order', anOrder()),
      await rep.create('order', anOrder()),
    ];
    await supervisor.update('order', confirmed.id, { status: 'confirmed' });
    const cancel = async (user, { id }) =>
      (await user.attempt('order', 'update', { id, status: 'cancelled' })).status;

    expect([
      await cancel(colleague, open),
      await cancel(rep, open),
      await cancel(rep, confirmed),
      await cancel(supervisor, confirmed),
    ]).toEqual([403, 200, 409, 200]);
  });
});
