import { afterAll, onTestFinished } from 'vitest';
import { startPhone } from './phone.ts';
import { startServer } from './server.ts';

/** A server for one test file: `const server = await serverForSuite()`. */
export async function serverForSuite() {
  const server = await startServer();
  afterAll(() => server.stop());
  return server;
}

/** A phone for one test, signed in as `user` and past its first sync. */
export async function phoneOf(user, parts?) {
  const phone = await startPhone(user, parts);
  onTestFinished(() => phone.stop());
  await phone.sync();
  return phone;
}
