import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT = join(import.meta.dirname, '../..');

/** Node's flags for running the server and the domain from their sources. */
export const FROM_SOURCE = ['-C', 'source', '--import', '@swc-node/register/esm-register'];

export type ServerProcess = {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
};

/** Starts the real server as its own process, and waits until it listens. */
export function spawnServer(
  env: Record<string, string | undefined>,
  nodeArgs = [...FROM_SOURCE, 'server/src/main.ts'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArgs, {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      JWT_SECRET: 'for-development-only-0123456789-abcdefghij',
      MEDIA_DIR: join(ROOT, '.data/media'),
      LOG_LEVEL: 'warn',
      ...process.env,
      ...env,
    },
  });
  const kill = (): boolean => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'exit').then(() => process.off('exit', kill));

  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /^Shelfround is listening on (\S+)/.exec(line)?.[1];
      if (url) resolve({ url, pid: Number(child.pid), stop });
      else console.log(line);
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });
}
