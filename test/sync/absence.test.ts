import { afterEach, expect, test, vi } from 'vitest';
import { dropReply, dropRequest } from '../support/phone.ts';
import { lineOf, makeRecord } from '../support/records.ts';
import { makeOp } from '../support/server.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
afterEach(() => vi.useRealTimers());

/** Ages the server's ledger and evictions, lets it tidy up, and moves the phone's clock on. */
async function letDaysPass(days) {
  await server.admin.pull();
  await server.sql(`UPDATE applied_op SET "appliedAt" = "appliedAt" - make_interval(days => $1)`, [
    days,
  ]);
  if (days > 120)
    await server.sql('UPDATE change_log SET stamp = stamp - $1 * 86400e6 WHERE evicted', [days]);
  await server.restart();
  vi.useFakeTimers({
    toFake: ['Date'],
    now: Date.now() + days * 86_400_000,
    shouldAdvanceTime: true,
  });
}

test.each([
  [31, true],
  [150, false],
])(
  'a phone back after %i days sends its unanswered order once, and drops what it may no longer see',
  async (days, isRemembered) => {
    const { rep, territory, customer, product } = await server.addTeam();
    const leaving = await server.admin.create('customer', { territoryId: territory.id });
    const phone = await phoneOf(rep);
    await phone.submitOrder(customer, [lineOf(product)]);
    phone.intercept('/sync/ops', dropReply);
    await expect(phone.sync()).rejects.toThrow();
    await server.admin.update('customer', leaving.id, {
      territoryId: (await server.admin.create('territory')).id,
    });

    await letDaysPass(days);
    expect(
      await server.sql(
        'SELECT EXISTS (TABLE applied_op) AS ops, EXISTS (SELECT FROM change_log WHERE evicted) AS evictions',
      ),
    ).toEqual([{ ops: isRemembered, evictions: isRemembered }]);
    await phone.sync();

    expect([
      await rep.records('order'),
      await phone.records('customer'),
      await phone.unsent(),
    ]).toMatchObject([[{ total: 5 }], [{ id: customer.id }], []]);
  },
);

test('a pull that breaks off does not end an absence', async () => {
  const { rep, territory, customer } = await server.addTeam();
  const leaving = await server.admin.create('customer', { territoryId: territory.id });
  const phone = await phoneOf(rep);
  await server.admin.apply(
    Array.from({ length: 500 }, () => makeOp('product', 'create', makeRecord('product'))),
  );
  await server.admin.pull();
  await server.admin.update('customer', leaving.id, {
    territoryId: (await server.admin.create('territory')).id,
  });

  await letDaysPass(80);
  const datedToday = async (send) =>
    Response.json({ ...(await (await send()).json()), serverTime: new Date().toISOString() });
  phone.intercept('/sync', datedToday, dropRequest);
  await expect(phone.sync()).rejects.toThrow();
  await letDaysPass(80);
  // As the server has by now.
  await server.sql('DELETE FROM change_log WHERE evicted');
  await phone.sync();

  expect(await phone.records('customer')).toMatchObject([{ id: customer.id }]);
});
