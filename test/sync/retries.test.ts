import { afterEach, expect, test, vi } from 'vitest';
import { answerHtml, dropReply, hang } from '../support/phone.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
afterEach(() => vi.useRealTimers());

const holdTimers = () => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
const pushes = (phone) => phone.requests.filter((path) => path === '/sync/ops').length;
const answerError = (statusCode) => () =>
  Response.json({ statusCode, code: 'later', message: 'Later.' }, { status: statusCode });

function idle({ session: { sync } }) {
  return new Promise((resolve) => {
    const check = ({ isSyncing }) => isSyncing || resolve();
    sync.state.subscribe(check);
    check(sync.state.getState());
  });
}

/** Lets the next push meet a fault and then hang, and waits until it does. */
function hangNextPush(phone, fault = async () => undefined) {
  return new Promise((resolve) =>
    phone.intercept('/sync/ops', async (send, request) => {
      resolve(await fault(send));
      return hang(send, request);
    }),
  );
}

async function expectSyncAfter(phone, seconds) {
  const { state } = phone.session.sync;
  await idle(phone);
  vi.advanceTimersByTime(seconds * 1000 - 1);
  expect(state.getState().isSyncing).toBe(false);
  vi.advanceTimersByTime(1);
  expect(state.getState().isSyncing).toBe(true);
  await idle(phone);
}

async function phoneWithOrder() {
  const { rep, customer, product } = await server.addTeam();
  const phone = await phoneOf(rep);
  const { id } = await phone.submitOrder(customer, [lineOf(product, 2)]);
  async function expectSubmittedOnce() {
    const once = [{ id, total: 10, status: 'submitted' }];
    expect(await rep.records('order')).toMatchObject(once);
    expect(await phone.records('order')).toMatchObject(once);
    expect(await phone.unsent()).toEqual([]);
  }
  return { phone, expectSubmittedOnce };
}

test('an order whose reply is lost goes once, and nothing is pulled until it is answered', async () => {
  const { phone, expectSubmittedOnce } = await phoneWithOrder();
  phone.intercept('/sync/ops', dropReply);

  await expect(phone.sync()).rejects.toThrow('noReply');
  expect(phone.requests.at(-1)).toBe('/sync/ops');
  expect(await phone.unsent()).toMatchObject([{ status: 'queued', attempts: 1 }]);

  await phone.sync();
  await expectSubmittedOnce();
});

test('after four 503s the phone has retried by itself at 5 s, 30 s, 5 min and 5 min', async () => {
  const { phone, expectSubmittedOnce } = await phoneWithOrder();
  const eachOpBusy = (_, { body }) =>
    Response.json({ results: JSON.parse(body).ops.map(({ id }) => ({ id, status: 503 })) });
  phone.intercept('/sync/ops', answerError(503), eachOpBusy, answerHtml(503), eachOpBusy);
  holdTimers();

  phone.session.sync.start();
  for (const seconds of [5, 30, 300, 300]) await expectSyncAfter(phone, seconds);

  expect(pushes(phone)).toBe(5);
  await expectSubmittedOnce();
});

test('an app killed mid-request takes up its retries when it opens again', async () => {
  const { phone, expectSubmittedOnce } = await phoneWithOrder();
  phone.session.sync.start();
  await hangNextPush(phone, (send) => send());

  await phone.restart();
  expect(await phone.unsent()).toMatchObject([{ status: 'queued', attempts: 1 }]);
  phone.intercept('/sync/ops', answerError(503), answerError(503));
  holdTimers();
  phone.session.sync.start();
  for (const seconds of [5, 30]) await expectSyncAfter(phone, seconds);

  await expectSubmittedOnce();
});

test('returning signal cuts a long wait short', async () => {
  const { phone, expectSubmittedOnce } = await phoneWithOrder();
  holdTimers();
  phone.setOnline(false);
  phone.session.sync.start();
  for (const seconds of [5, 30]) await expectSyncAfter(phone, seconds);

  phone.setOnline(true);
  await idle(phone);

  await expectSubmittedOnce();
});

test('a phone syncs every minute, and at once after a write', async () => {
  const { rep, customer, product } = await server.addTeam();
  const phone = await phoneOf(rep);
  holdTimers();
  phone.session.sync.start();
  await expectSyncAfter(phone, 60);

  await phone.submitOrder(customer, [lineOf(product)]);
  await idle(phone);

  expect(await rep.records('order')).toHaveLength(1);
});

test("a portal's page, 408, 429 and silence are no verdict on an op", async () => {
  const { phone, expectSubmittedOnce } = await phoneWithOrder();
  const foreignJson = (status) => () => Response.json({ portal: 'Accept our terms' }, { status });
  const faults = [
    ...[200, 403, 401].flatMap((status) => [answerHtml(status), foreignJson(status)]),
    ...[408, 429].map(answerError),
  ];
  for (const fault of faults) {
    phone.intercept('/sync/ops', fault);
    await expect(phone.sync()).rejects.toThrow();
  }

  holdTimers();
  const attempt = phone.sync();
  await hangNextPush(phone);
  vi.advanceTimersByTime(45_000);
  await expect(attempt).rejects.toThrow('noReply');
  expect(await phone.unsent()).toMatchObject([{ status: 'queued', attempts: faults.length + 1 }]);

  await phone.sync();
  await expectSubmittedOnce();
});
