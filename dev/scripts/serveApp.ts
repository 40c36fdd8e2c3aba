import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand } from '../../server/src/commands/run-command.ts';
import { spawnExpo } from './expo.ts';
import { readPorts } from './ports.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.ts';

type Backend = { url: string; /** One more line for the welcome. */ note?: string };

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) await sleep(250);
}

/** Starts a server, then the app on the dev entry, and runs until it is interrupted. */
export function serveApp(startBackend: (port: number) => Promise<Backend>): Promise<void> {
  // A signal alone would skip the exit handlers, which end the children.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  // npm passes a signal only to the shell that it runs this in.
  const { ppid } = process;
  setInterval(() => process.ppid !== ppid && process.exit(), 250);

  return runCommand(async () => {
    const { serverPort, appPort } = await readPorts();
    const { url, note = '' } = await startBackend(serverPort);
    const appUrl = `http://localhost:${appPort}`;
    const expo = spawnExpo('dev', ['start', '--web', '--localhost', '--port', String(appPort)], {
      BROWSER: 'none',
      EXPO_PUBLIC_SERVER_URL: url,
      // Otherwise Expo downloads a desktop debugger, which a browser has no use for.
      EXPO_UNSTABLE_HEADLESS: '1',
    });
    void untilAnswering(appUrl).then(() =>
      console.log(`
Shelfround is ready. Ctrl-C stops it.

  Open      ${appUrl}
  Logins    ${TEST_LOGINS.map(({ login }) => login).join(', ')}
  Password  ${TEST_PASSWORD}
  Server    ${url}
  ${note}`),
    );
    await once(expo, 'exit');
    throw new Error("Expo's dev server stopped.");
  });
}
