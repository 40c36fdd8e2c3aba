import { expect, test } from 'vitest';
import { anonymise, Telemetry } from '@/services/core/Telemetry';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const app = { appVersion: '1.2.3-beta.1', platform: 'android' };

test('a crash made offline is reported once there is signal, with nothing of the user or their text', async () => {
  const rep = await server.addUser('rep');
  const phone = await phoneOf(rep);
  const before = new Telemetry(phone.device.preferences);
  phone.setOnline(false);
  for (const screen of ['Order', 'Today', 'Order']) await before.noteScreen(screen);
  await before.noteCrash(new TypeError('Corner Market\n at Mei (41:60:93)'));
  await before.send(phone.session.api, app);

  phone.setOnline(true);
  for (let restarts = 0; restarts < 2; restarts++)
    await new Telemetry(phone.device.preferences).send(phone.session.api, app);

  expect(await server.admin.call('GET', '/telemetry')).toMatchObject({
    crashes: [{ ...app, error: 'TypeError', screen: 'Order', count: 1 }],
    screens: [
      { screen: 'Order', count: 2 },
      { screen: 'Today', count: 1 },
    ],
  });
  expect(JSON.stringify(await server.sql('TABLE telemetry_count'))).not.toMatch(
    new RegExp(`Corner|Mei|${rep.id}`),
  );
});

test('a crash is saved while an upload hangs, and goes with the next one', async () => {
  const phone = await phoneOf(await server.addUser('rep'));
  const telemetry = new Telemetry(phone.device.preferences);
  const batches = [];
  const api = {
    async post(_, { counts }) {
      if (batches.push(counts) === 1) await telemetry.noteCrash(new RangeError('x'));
    },
  };
  await telemetry.noteScreen('Order');
  await telemetry.send(api, app);
  await telemetry.send(api, app);

  expect(batches).toMatchObject([[{ error: '', count: 1 }], [{ error: 'RangeError', count: 1 }]]);
});

test('a Hermes stack keeps its functions and offsets, and loses its paths', () => {
  const stack =
    'Error: x\n    at submit (address at /data/user/0/index.bundle:1:52211)\n    at apply (native)';
  expect(anonymise(Object.assign(new Error('x'), { stack })).frames).toEqual(['submit:1:52211']);
});

test('free text is refused, and one noisy phone is slowed without slowing another', async () => {
  const [noisy, other] = [await server.addUser('rep'), await server.addUser('rep')];
  const send = async (user, counts = []) =>
    (await user.send('POST', '/telemetry', { ...app, counts })).status;
  expect(await send(noisy, [{ day: '2027-01-08', screen: 'Corner Market', count: 1 }])).toBe(400);

  for (let count = 0; count < 20; count++) await send(noisy);
  expect([await send(noisy), await send(other)]).toEqual([429, 202]);
});

test('counts are forgotten after the retention period', async () => {
  await server.admin.call('POST', '/telemetry', {
    counts: [{ day: '2020-01-01', screen: 'Ancient', count: 1 }],
  });
  const kept = () => server.sql(`SELECT FROM telemetry_count WHERE screen = 'Ancient'`);
  expect(await kept()).toHaveLength(1);

  await server.restart();
  expect(await kept()).toHaveLength(0);
});
