import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand } from '../../server/src/commands/run-command.ts';
import { bundleFaults } from './bundleFaults.ts';
import { spawnExpo } from './expo.ts';
import { ROOT } from './serverProcess.ts';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT = join(ROOT, 'mobile/dist');
/** Hermes ships no compiler for Linux on Arm. */
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';

type Metadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

async function readJson<T>(file: string): Promise<T> {
  return JSON.parse(await readFile(join(OUTPUT, file), 'utf8')) as T;
}

await runCommand(async () => {
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  if (!HAS_HERMES) options.push('--no-bytecode');
  const [exitCode] = await once(
    spawnExpo('mobile', ['export', '--source-maps', ...options]),
    'exit',
  );
  if (exitCode !== 0) throw new Error('The export failed.');

  const { fileMetadata } = await readJson<Metadata>('metadata.json');
  for (const platform of PLATFORMS) {
    const { bundle } = fileMetadata[platform];
    const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
    const faults = bundleFaults(await readFile(join(OUTPUT, bundle)), sources);
    if (faults.length > 0) throw new Error(`The ${platform} bundle ${faults.join(', ')}.`);
    console.log(
      `The ${platform} bundle has ${sources.length} modules, with no tooling or test login.`,
    );
  }
});
