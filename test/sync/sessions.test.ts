import { expect, test, vi } from 'vitest';
import { lastAccount } from '@/services/core/account';
import { answerHtml, dropReply } from '../support/phone.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

const expired = () =>
  Response.json({ statusCode: 401, code: 'unauthorized', message: 'Expired.' }, { status: 401 });

async function phoneWithThreeOrders() {
  const team = await server.addTeam();
  const phone = await phoneOf(team.rep);
  const order = () => phone.submitOrder(team.customer, [lineOf(team.product)]);
  for (let count = 0; count < 3; count++) await order();
  async function expectAllSent(count = 3) {
    await phone.sync();
    const numbers = (await team.supervisor.records('order')).map(({ number }) => number);
    expect([numbers.length, new Set(numbers).size]).toEqual([count, count]);
    expect(await phone.unsent()).toEqual([]);
  }
  return { ...team, phone, order, expectAllSent };
}

test('requests that get 401 together refresh one at a time, and a lost reply fails no op', async () => {
  const { phone, expectAllSent } = await phoneWithThreeOrders();
  const { api } = phone.session;
  const waiting = [];
  const expireTogether = () =>
    new Promise((resolve) => {
      if (waiting.push(resolve) === 3) waiting.forEach((answer) => answer(expired()));
    });
  phone.intercept('/sync/ops', expireTogether);
  phone.intercept('/sync', expireTogether, expireTogether);
  const events = [];
  const logged = (fault) => (send) => {
    events.push('sent');
    return fault(send).finally(() => events.push('over'));
  };
  phone.intercept('/auth/refresh', ...[dropReply, (send) => send(), (send) => send()].map(logged));

  const outcomes = await Promise.allSettled([api.get('/sync'), api.get('/sync'), phone.sync()]);

  expect(events).toEqual(['sent', 'over', 'sent', 'over']);
  expect(outcomes.filter(({ reason }) => reason)).toMatchObject([
    { reason: { reason: 'noReply' } },
  ]);
  await phone.restart();
  await expectAllSent();
});

test("a portal's 401 to the refresh signs nobody out", async () => {
  const { phone, expectAllSent } = await phoneWithThreeOrders();
  phone.intercept('/sync/ops', expired);
  phone.intercept('/auth/refresh', answerHtml(401));

  await expect(phone.sync()).rejects.toThrow('foreign');
  await expectAllSent();
});

test.each(['getItem', 'setItem'])(
  'a locked secure store that fails one %s signs nobody out',
  async (method) => {
    const { phone, expectAllSent } = await phoneWithThreeOrders();
    vi.spyOn(phone.device.secrets, method).mockRejectedValueOnce(new Error('locked'));
    await phone.restart();
    phone.intercept('/sync/ops', expired);

    await expect(phone.sync()).rejects.toThrow('locked');
    phone.intercept('/sync', expired);
    await expectAllSent();
  },
);

test('an empty secure store leads to Sign-in, keeps the ops, and repeats no order number', async () => {
  const { rep, phone, order, expectAllSent } = await phoneWithThreeOrders();
  phone.device.secrets.items.clear();
  await phone.restart();

  await expect(phone.sync()).rejects.toThrow('Sign in again');
  expect(await lastAccount(phone.device)).toMatchObject({ login: rep.login, isSignedIn: false });

  await phone.signIn(rep);
  await order();
  await expectAllSent(4);
});

test('a changed password leads to Sign-in only once there is signal, and loses nothing', async () => {
  const { rep, phone, order, expectAllSent } = await phoneWithThreeOrders();
  await server.admin.call('PATCH', `/users/${rep.id}`, { password: 'another password' });
  phone.setOnline(false);
  await phone.restart();
  await expect(phone.sync()).rejects.toThrow('noReply');
  await order();

  phone.setOnline(true);
  await expect(phone.sync()).rejects.toThrow('Sign in again');
  expect(phone.session).toBeUndefined();

  await phone.signIn(rep, 'another password');
  await expectAllSent(4);
});

test("the next user of a phone neither sees nor sends the last one's unsent work", async () => {
  const { rep, supervisor, phone, order, expectAllSent } = await phoneWithThreeOrders();
  await phone.signOut();
  await phone.signIn(supervisor);
  await phone.sync();
  expect([await phone.records('order'), await supervisor.records('order')]).toEqual([[], []]);

  await phone.signOut();
  await phone.signIn(rep);
  await order();
  await expectAllSent(4);
});
