import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { serverForSuite } from '../../../test/support/suite.ts';

process.env.LOG_LEVEL = 'silent';
const server = await serverForSuite();

// PostgreSQL's wire messages.
const READY = Buffer.from('Z\0\0\0\x05I');
const SHUTTING_DOWN = Buffer.from('E\0\0\0\x18SFATAL\0C57P01\0MBye\0\0');

test('the server outlives a connection that PostgreSQL ends in the packet that opens it', async () => {
  const url = new URL(server.env.DATABASE_URL);
  const { hostname, port } = url;
  let isShuttingDown = false;
  const proxy = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.pipe(far).on('data', (chunk) => {
      if (isShuttingDown && chunk.includes(READY)) near.end(Buffer.concat([chunk, SHUTTING_DOWN]));
      else near.write(chunk);
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;
  const behindProxy = await server.addProcess({ DATABASE_URL: url.href });
  const isHealthy = async () => (await fetch(`${behindProxy.url}/health`)).ok;

  isShuttingDown = true;
  expect(await Promise.all(Array.from({ length: 10 }, isHealthy))).toContain(false);
  isShuttingDown = false;

  await expect.poll(isHealthy).toBe(true);
});
