import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './serverProcess.ts';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI on one of the two entries. It ends when this process does. */
export function spawnExpo(
  project: 'dev' | 'mobile',
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd: join(ROOT, project),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  process.once('exit', () => child.kill());
  return child;
}
