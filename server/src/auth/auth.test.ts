import { describe, expect, test } from 'vitest';
import { PASSWORD, TestUser } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const stranger = new TestUser(server.url);

const logIn = (login, password = PASSWORD, installationId?) =>
  stranger.send('POST', '/auth/login', { login, password, installationId });
const refresh = ({ refreshToken }) => stranger.send('POST', '/auth/refresh', { refreshToken });
const pullWith = async ({ accessToken }) =>
  (await new TestUser(server.url, accessToken).send('GET', '/sync')).status;
const patch = ({ id }, fields) => admin.send('PATCH', `/users/${id}`, fields);

describe('signing in', () => {
  test('gives a 15-minute token, however the login is capitalised', async () => {
    const { body } = await logIn(' ADMIN ');
    const claims = JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url').toString());

    expect(claims).toMatchObject({ sub: admin.id, role: 'admin', exp: claims.iat + 900 });
    expect(await pullWith(body)).toBe(200);
  });

  test('does not tell an unknown login from a wrong password', async () => {
    const unknown = await logIn('nobody');

    expect(unknown.status).toBe(401);
    expect(await logIn('admin', 'not the password')).toEqual(unknown);
  });

  test('gives each user on each phone a lasting prefix of their own', async () => {
    const { login } = await server.addUser('rep');
    const prefix = async (name, phone) => (await logIn(name, PASSWORD, phone)).body.prefix;
    const first = await prefix(login, 'one');

    expect(await prefix(login, 'one')).toBe(first);
    expect(new Set([first, await prefix(login, 'two'), await prefix('admin', 'one')]).size).toBe(3);
  });

  test('stops for a while after ten failures, for that login alone', async () => {
    const user = await server.addUser('rep');
    const typos = await Promise.all(Array.from({ length: 12 }, () => logIn(user.login, 'typo')));

    expect(typos.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await logIn(user.login)).status).toBe(429);
    expect([(await logIn('admin')).status, await pullWith(user.tokens)]).toEqual([200, 200]);

    await server.sql(
      `UPDATE sign_in_attempts SET "expiresAt" = "expiresAt" - interval '15 minutes'`,
    );
    expect((await logIn(user.login)).status).toBe(200);
  });

  test('is never limited while it succeeds', async () => {
    const replies = await Promise.all(Array.from({ length: 25 }, () => logIn('admin')));

    expect(replies.map(({ status }) => status)).toEqual(Array(25).fill(200));
  });
});

describe('a refresh token', () => {
  test('works again if the reply was lost, but not once its successor has been used', async () => {
    const { tokens } = await server.addUser('rep');
    const [lost, retried] = [(await refresh(tokens)).body, (await refresh(tokens)).body];

    expect(retried).toMatchObject({ refreshToken: lost.refreshToken, prefix: tokens.prefix });
    expect(retried.refreshToken).not.toBe(tokens.refreshToken);
    expect(await pullWith((await refresh(retried)).body)).toBe(200);
    expect((await refresh(tokens)).status).toBe(401);
  });

  test('is stored only as a hash, and is no bearer token', async () => {
    const { refreshToken } = admin.tokens;

    expect(JSON.stringify(await server.sql('TABLE session'))).not.toContain(refreshToken);
    expect(await pullWith({ accessToken: refreshToken })).toBe(401);
  });

  test('lapses after 90 idle days', async () => {
    const { id, tokens } = await server.addUser('rep');
    await server.sql(
      `UPDATE session SET "expiresAt" = "expiresAt" - interval '91 days' WHERE "userId" = $1`,
      [id],
    );

    expect((await refresh(tokens)).status).toBe(401);
  });
});

test('lapsed sessions and counts of failed sign-ins are deleted, and live ones are not', async () => {
  const [gone, active] = [await server.addUser('rep'), await server.addUser('rep')];
  for (const { login } of [gone, active]) await logIn(login, 'a wrong password');
  await server.sql('UPDATE session SET "expiresAt" = now() WHERE "userId" = $1', [gone.id]);
  await server.sql('UPDATE sign_in_attempts SET "expiresAt" = now() WHERE login = $1', [
    gone.login,
  ]);

  await server.restart();

  const rowsOf = ({ id, login }) =>
    server.sql(
      'SELECT FROM session WHERE "userId" = $1 UNION ALL SELECT FROM sign_in_attempts WHERE login = $2',
      [id, login],
    );
  expect(await rowsOf(gone)).toHaveLength(0);
  expect(await rowsOf(active)).toHaveLength(2);
});

test.each([
  ['signing out', ({ tokens }) => stranger.call('POST', '/auth/logout', tokens), 200],
  ['deactivation', (user) => patch(user, { active: false }), 401],
  ['a change of password', (user) => patch(user, { password: 'another password' }), 401],
])('%s ends a session at once', async (_, end, signInStatus) => {
  const user = await server.addUser('rep');
  await end(user);

  expect([await pullWith(user.tokens), (await refresh(user.tokens)).status]).toEqual([401, 401]);
  expect((await logIn(user.login)).status).toBe(signInStatus);
});

describe('users', () => {
  const rita = { login: 'rita', password: PASSWORD, name: 'Rita', role: 'rep', territoryIds: [] };

  test('are made once for each login, and shown without their password', async () => {
    const created = await admin.send('POST', '/users', rita);
    const changed = await patch(created.body, { password: 'another password' });

    expect(created).toMatchObject({ status: 201, body: { login: 'rita', active: true } });
    expect(JSON.stringify([created, changed, await admin.call('GET', '/users')])).not.toMatch(
      /password/i,
    );
    expect((await logIn('rita', 'another password')).status).toBe(200);
    expect((await admin.send('POST', '/users', { ...rita, login: 'Rita' })).body).toEqual({
      statusCode: 409,
      code: 'duplicate',
      message: 'Another user already has the login "rita".',
    });
  });

  test.each([
    [{ password: 'short' }, /password/],
    [{ role: 'king' }, /role/],
    [{ territoryIds: [crypto.randomUUID()] }, /territories/],
  ])('are refused in words that name the field at fault (%#)', async (fields, words) => {
    const { body } = await admin.send('POST', '/users', { ...rita, login: 'new', ...fields });

    expect(body.message).toMatch(words);
  });

  test('have a new role from their next request', async () => {
    const user = await server.addUser('admin');
    const { view } = await user.pull();
    await patch(user, { role: 'supervisor' });

    expect((await user.send('POST', '/users', rita)).status).toBe(403);
    expect((await user.send('PATCH', `/users/${user.id}`, { role: 'admin' })).status).toBe(403);
    expect((await user.pull()).view).not.toBe(view);
  });

  test('always include one active admin, even if two step down together', async () => {
    for (const fields of [{ active: false }, { role: 'rep' }])
      expect((await patch(admin, fields)).body).toMatchObject({
        statusCode: 409,
        code: 'last_admin',
      });

    const admins = [admin, await server.addUser('admin')];
    const replies = await Promise.all(
      admins.map((user) => user.send('PATCH', `/users/${user.id}`, { role: 'rep' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
