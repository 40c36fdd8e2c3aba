import { execFile } from 'node:child_process';
import { FROM_SOURCE, ROOT } from '../../dev/scripts/serverProcess.ts';

/** Runs an entry point from its source, to its end. */
export function runScript(args, env = {}, input = '') {
  return new Promise((resolve) => {
    const options = { cwd: ROOT, env: { ...process.env, ...env } };
    const child = execFile(
      process.execPath,
      [...FROM_SOURCE, ...args],
      options,
      (_, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, lines: (stdout + stderr).trim().split('\n') }),
    );
    child.stdin.end(input);
  });
}
