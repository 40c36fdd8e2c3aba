import { afterEach, describe, expect, test, vi } from 'vitest';
import { updateCustomer } from '@/services/entities/customers';
import { checkIn, checkOut } from '@/services/entities/visits';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const { admin } = server;

test.each([
  ['reorders it', 'update', { order: 5 }],
  ['calls it off', 'update', { status: 'skipped' }],
  ['removes it from the plan', 'delete', {}],
])(
  'a visit made offline ends completed, with its check-in, though the office then %s',
  async (_, op, fields) => {
    const { rep, supervisor, customer } = await server.addTeam();
    const { id } = await supervisor.create('visit', { customerId: customer.id, userId: rep.id });
    const phone = await phoneOf(rep);
    await checkIn(phone.store, id, { lat: 41.5, lng: -93.6 });
    const { checkInAt, checkOutAt } = await checkOut(phone.store, id);
    expect(await supervisor.attempt('visit', op, { id, ...fields })).toMatchObject({ status: 200 });

    await phone.sync();

    const made = { status: 'completed', checkInAt, checkOutAt, checkInLat: 41.5 };
    expect(await supervisor.record('visit', id)).toMatchObject(made);
    expect(await phone.record('visit', id)).toMatchObject(made);
  },
);

describe('a phone whose clock is wrong', () => {
  const trueNow = Date.now;
  afterEach(() => vi.restoreAllMocks());

  /** Moves `Date.now`, which the phone reads. The other users' ops take their time from `new Date`. */
  function setPhoneClock(time) {
    const error = new Date(time).getTime() - trueNow();
    vi.spyOn(Date, 'now').mockImplementation(() => trueNow() + error);
  }

  test('an hour slow, wins over an earlier edit that it has not seen, also after a restart', async () => {
    const { supervisor, territory } = await server.addTeam();
    const ago = (minutes) => new Date(trueNow() - minutes * 60_000).toISOString();
    const { id } = await admin.create('customer', {
      territoryId: territory.id,
      updatedAt: ago(120),
    });
    setPhoneClock(ago(60));
    const phone = await phoneOf(supervisor);
    await phone.restart();

    await admin.update('customer', id, { name: 'Earlier', updatedAt: ago(5) });
    await updateCustomer(phone.store, id, { name: 'Later' });
    await phone.sync();

    expect(await admin.record('customer', id)).toMatchObject({ name: 'Later' });
  });

  test.each(['before', 'after'])(
    'set to 2099, loses to a later edit made %s its own arrives',
    async (when) => {
      const { supervisor, customer } = await server.addTeam();
      setPhoneClock('2099-01-01');
      const phone = await phoneOf(supervisor);
      const { updatedAt } = await updateCustomer(phone.store, customer.id, { name: 'Earlier' });
      // The measured offset is only as exact as a request is quick.
      await expect.poll(trueNow, { timeout: 20_000 }).toBeGreaterThan(Date.parse(updatedAt));

      if (when === 'after') await phone.sync();
      await admin.update('customer', customer.id, { name: 'Later' });
      await phone.sync();

      expect(await admin.record('customer', customer.id)).toMatchObject({ name: 'Later' });
      expect(await phone.record('customer', customer.id)).toMatchObject({ name: 'Later' });
    },
  );

  test('reset by a flat battery, dates no order before its last sync', async () => {
    const { rep, customer, product } = await server.addTeam();
    const start = trueNow();
    const phone = await phoneOf(rep);
    setPhoneClock('2001-01-01');
    await phone.restart();

    const { id } = await phone.submitOrder(customer, [lineOf(product)]);
    await phone.sync();

    expect(Date.parse((await rep.record('order', id)).orderedAt)).toBeGreaterThanOrEqual(start);
  });
});
