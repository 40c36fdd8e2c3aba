import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { ROLES } from '@shelfround/domain';
import { expect, onTestFinished, test } from 'vitest';
import { TestUser } from '../../test/support/server.ts';
import { addTestLogins } from './addTestLogins.ts';
import { createScratchDatabase, databaseUrl, dropDatabase } from './postgres.ts';
import { FROM_SOURCE, ROOT, spawnServer } from './serverProcess.ts';
import { TEST_PASSWORD, TEST_TERRITORY } from './testLogins.ts';

async function holdPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { port: listener.address().port, release: () => once(listener.close(), 'close') };
}

async function unusedPort() {
  const { port, release } = await holdPort();
  await release();
  return port;
}

async function failureWith(settings) {
  const env = {
    ...process.env,
    PORT: await unusedPort(),
    APP_PORT: await unusedPort(),
    ...settings,
  };
  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    [...FROM_SOURCE, 'dev/scripts/start.ts'],
    { cwd: ROOT, env, timeout: 50_000 },
  ).catch((error) => error);
  const lines = (stdout + stderr).trim().split('\n');
  expect({ code, lines }).toEqual({ code: 1, lines: [expect.any(String)] });
  return lines[0];
}

test('PostgreSQL out of reach is told in one line', async () => {
  const DATABASE_URL = `postgres://someone@127.0.0.1:${await unusedPort()}/shelfround_dev`;
  expect(await failureWith({ DATABASE_URL })).toMatch(/Cannot use PostgreSQL.*set DATABASE_URL/);
});

test('a refused login is told in one line, without its password', async () => {
  const url = Object.assign(new URL(databaseUrl()), {
    username: 'shelfround_nobody',
    password: 'hush',
  });
  const line = await failureWith({ DATABASE_URL: url.href });
  expect(line).toMatch(/as "shelfround_nobody".*set DATABASE_URL/);
  expect(line).not.toContain('hush');
});

test('a taken port is told in one line', async () => {
  const { port, release } = await holdPort();
  onTestFinished(release);
  expect(await failureWith({ APP_PORT: port })).toBe(
    `Port ${port} is taken. Set APP_PORT to a free port.`,
  );
});

test('an empty database gets a login per role and one territory, once', async () => {
  const DATABASE_URL = await createScratchDatabase();
  const server = await spawnServer({ DATABASE_URL, PORT: '0' });
  onTestFinished(() => server.stop().then(() => dropDatabase(DATABASE_URL)));
  await addTestLogins(server.url, DATABASE_URL);

  const user = new TestUser(server.url);
  for (const role of ROLES) await user.signIn(role, TEST_PASSWORD);
  const { changes, cursor } = await user.pull();
  expect(Object.keys(changes).sort()).toEqual(['territory', 'user']);
  expect(changes.territory).toMatchObject([TEST_TERRITORY]);
  expect(
    (await user.records('user')).map(({ role, territoryIds }) => [role, territoryIds]).sort(),
  ).toEqual(ROLES.map((role) => [role, [TEST_TERRITORY.id]]).sort());

  await addTestLogins(server.url, DATABASE_URL);
  expect((await user.pull(cursor)).changes).toEqual({});
});
