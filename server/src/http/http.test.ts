import { expect, test } from 'vitest';
import { TestUser } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const stranger = new TestUser(server.url);

test('/health answers anyone, with the state of the database', async () => {
  expect(await stranger.call('GET', '/health')).toMatchObject({
    status: 'ok',
    info: { database: { status: 'up' } },
  });
});

test('/openapi.json describes what each request takes', async () => {
  const { paths } = await stranger.call('GET', '/openapi.json');
  const bodyOf = ({ requestBody }) => requestBody.content['application/json'].schema;

  expect(bodyOf(paths['/auth/login'].post).required).toEqual(['login', 'password']);
  expect(bodyOf(paths['/sync/ops'].post).required).toEqual(['ops']);
  expect(paths['/sync'].get.parameters.map(({ name }) => name).sort()).toEqual([
    'ahead',
    'format',
    'limit',
    'since',
    'until',
  ]);
});

test('every route but sign-in and health needs a token', async () => {
  const { paths } = await stranger.call('GET', '/openapi.json');
  const open = [];
  for (const [path, methods] of Object.entries(paths)) {
    for (const method of Object.keys(methods)) {
      const { status } = await stranger.send(method.toUpperCase(), path.replace(/\{\w+\}/g, 'x'));
      if (status !== 401) open.push(path);
    }
  }

  expect(open.sort()).toEqual(['/auth/login', '/auth/logout', '/auth/refresh', '/health']);
});

const sending = (body, type = 'application/json', method = 'POST') => ({
  method,
  body,
  headers: { 'content-type': type },
});

test.each([
  ['an unknown path', '/nowhere', {}, 404],
  ['an unknown user', `/users/${crypto.randomUUID()}`, sending('{}', undefined, 'PATCH'), 404],
  ['an id that is no UUID', '/users/7', sending('{}', undefined, 'PATCH'), 400],
  ['broken JSON', '/sync/ops', sending('{"ops": ['), 400],
  ['no body', '/sync/ops', { method: 'POST' }, 400],
  ['a body of the wrong shape', '/sync/ops', sending('{"ops": 3}'), 400],
  ['a body that is not JSON', '/sync/ops', sending('<ops/>', 'application/xml'), 415],
  ['a NUL in a login', '/auth/login', sending('{"login": "a\\u0000", "password": "b"}'), 400],
])('%s is answered in the one error shape', async (_, path, request, statusCode) => {
  const response = await server.admin.fetch(path, request);

  expect([response.status, await response.json()]).toEqual([
    statusCode,
    { statusCode, code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) },
  ]);
});

test('the server carries on after PostgreSQL drops its connections', async () => {
  await server.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);

  await expect
    .poll(async () => (await server.admin.send('GET', '/sync')).status, { timeout: 20_000 })
    .toBe(200);
});
