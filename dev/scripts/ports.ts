import { once } from 'node:events';
import { createServer } from 'node:net';

async function freePort(setting: string, fallback: number): Promise<number> {
  const port = Number(process.env[setting] || fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    throw new Error(`${setting} must be a number from 1 to 65535.`);
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'is taken' : `cannot be used (${code})`;
    throw new Error(`Port ${port} ${cause}. Set ${setting} to a free port.`);
  });
  await once(probe.close(), 'close');
  return port;
}

/** Checked before anything starts, so that a clash is told in one line. */
export async function readPorts(): Promise<{ serverPort: number; appPort: number }> {
  const serverPort = await freePort('PORT', 3000);
  const appPort = await freePort('APP_PORT', 8081);
  if (serverPort === appPort) throw new Error('Set PORT and APP_PORT to different ports.');
  return { serverPort, appPort };
}
