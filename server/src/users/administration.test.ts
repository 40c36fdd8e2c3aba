import { expect, test } from 'vitest';
import { PASSWORD, TestUser } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const mayPull = async (user) => (await user.send('GET', '/sync')).status === 200;

async function phoneOf({ login }, deviceName) {
  const tokens = await admin.call('POST', '/auth/login', {
    login,
    password: PASSWORD,
    installationId: deviceName,
    deviceName,
  });
  return Object.assign(new TestUser(server.url, tokens.accessToken), { tokens });
}

test('an admin sees each phone’s last sync, and signs out one without the other', async () => {
  const rep = await server.addUser('rep');
  const [lost, kept] = [await phoneOf(rep, 'Lost'), await phoneOf(rep, 'Kept')];
  await lost.pull();

  await admin.call('DELETE', `/users/${rep.id}/phones/${lost.tokens.prefix}`);

  expect((await admin.call('GET', `/users/${rep.id}/phones`)).slice(0, 2)).toMatchObject([
    { deviceName: 'Kept', isSignedIn: true, syncedAt: null },
    { deviceName: 'Lost', isSignedIn: false, syncedAt: expect.any(String) },
  ]);
  expect([await mayPull(lost), await mayPull(kept)]).toEqual([false, true]);
  expect((await lost.send('POST', '/auth/refresh', lost.tokens)).status).toBe(401);
});

test('changing one’s own password needs the current one, and ends every session', async () => {
  const rep = await server.addUser('rep');
  const change = async (currentPassword) =>
    (await rep.send('POST', '/auth/password', { currentPassword, password: 'a new password' }))
      .status;

  expect([await change('a guess'), await mayPull(rep)]).toEqual([403, true]);
  expect([await change(PASSWORD), await mayPull(rep)]).toEqual([204, false]);
  await rep.signIn(rep.login, 'a new password');
  expect(await mayPull(rep)).toBe(true);
});

test('the history tells who changed users, settings and keys, and holds no secret', async () => {
  const rep = await server.addUser(
    'rep',
    [await admin.create('territory', { name: 'North' })],
    'Rita',
  );
  await admin.call('PATCH', `/users/${rep.id}`, {
    name: 'Rita',
    role: 'driver',
    password: 'a secret one',
  });
  await admin.set('allowPause', false);
  const { id, key } = await admin.call('POST', '/integration-keys', {
    name: 'ERP',
    access: 'write',
  });
  await admin.call('DELETE', `/integration-keys/${id}`);

  const history = await admin.call('GET', '/history?limit=5');
  expect(
    history.map(({ actorName, action, subject, changes }) => [actorName, action, subject, changes]),
  ).toEqual([
    ['Ada Admin', 'keyRevoked', 'ERP', {}],
    ['Ada Admin', 'keyAdded', 'ERP', { access: 'write' }],
    ['Ada Admin', 'settingChanged', 'allowPause', { value: 'false' }],
    ['Ada Admin', 'userChanged', 'Rita', { role: 'driver', password: '' }],
    [
      'Ada Admin',
      'userAdded',
      'Rita',
      { name: 'Rita', login: rep.login, role: 'rep', territoryIds: 'North' },
    ],
  ]);
  expect(
    JSON.stringify([
      await server.sql('TABLE integration_key'),
      await admin.call('GET', '/integration-keys'),
    ]),
  ).not.toContain(key);
});
