import { afterAll } from 'vitest';
import { startServer } from './server.ts';

/** A server for one test file: `const server = await serverForSuite()`. */
export async function serverForSuite() {
  const server = await startServer();
  afterAll(() => server.stop());
  return server;
}
