import { spawnSync } from 'node:child_process';
import type { NewUser, Tokens, UserAccount } from '@shelfround/domain';
import { HttpClient, makeOp } from './httpClient.ts';
import { FROM_SOURCE, ROOT } from './serverProcess.ts';
import { TEST_LOGINS, TEST_PASSWORD, TEST_TERRITORY } from './testLogins.ts';

/** False if the login is already someone's. */
function createAdmin(databaseUrl: string): boolean {
  const options = TEST_LOGINS.filter(({ role }) => role === 'admin').flatMap(({ login, name }) => [
    `--login=${login}`,
    `--name=${name}`,
  ]);
  const { status, stderr } = spawnSync(
    process.execPath,
    [...FROM_SOURCE, 'server/src/commands/create-admin.ts', ...options],
    {
      cwd: ROOT,
      env: { ...process.env, DATABASE_URL: databaseUrl },
      input: TEST_PASSWORD,
      encoding: 'utf8',
    },
  );
  if (status !== 0 && !stderr.includes('already has')) throw new Error(stderr.trim());
  return status === 0;
}

/** Adds the test logins that are missing, and leaves alone whatever was changed since. */
export async function addTestLogins(serverUrl: string, databaseUrl: string): Promise<void> {
  const admin = new HttpClient(serverUrl);
  const { status, body } = await admin.send<Tokens>('POST', '/auth/login', {
    login: 'admin',
    password: TEST_PASSWORD,
  });
  if (status === 200) admin.token = body.accessToken;
  else if (createAdmin(databaseUrl)) await admin.signIn('admin', TEST_PASSWORD);
  else return console.log('"admin" does not take the test password here, so no logins were added.');
  await addMissingLogins(admin, TEST_LOGINS, TEST_PASSWORD);
}

export async function addMissingLogins(
  admin: HttpClient,
  logins: Omit<NewUser, 'password'>[],
  password: string,
): Promise<void> {
  const users = await admin.call<UserAccount[]>('GET', '/users');
  const missing = logins.filter(({ login }) => !users.some((user) => user.login === login));
  if (missing.length === 0) return;
  // Under a fixed op id, a second run is a replay.
  await admin.apply([{ ...makeOp('territory', 'create', TEST_TERRITORY), id: TEST_TERRITORY.id }]);
  for (const { id, login, territoryIds } of users) {
    if (login === 'admin' && territoryIds.length === 0)
      await admin.call('PATCH', `/users/${id}`, { territoryIds: [TEST_TERRITORY.id] });
  }
  for (const user of missing) await admin.call('POST', '/users', { ...user, password });
}
