import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './serverProcess.ts';

const FOLDER = 'mobile/services/core/migrations';
const [name = 'change'] = process.argv.slice(2);

execFileSync(
  'npx',
  [
    'drizzle-kit',
    'generate',
    '--dialect=sqlite',
    '--schema=mobile/services/tables/*.ts',
    `--out=${FOLDER}`,
    `--name=${name}`,
  ],
  // The tables import the domain, which may not have been built.
  { cwd: ROOT, stdio: 'inherit', env: { ...process.env, NODE_OPTIONS: '--conditions=source' } },
);

// The app imports the statements as JSON, which every bundler and test runner reads unaided.
const migrations = readdirSync(join(ROOT, FOLDER))
  .filter((file) => file.endsWith('.sql'))
  .sort()
  .map((file) => readFileSync(join(ROOT, FOLDER, file), 'utf8'))
  .map((text) => text.split('--> statement-breakpoint').map((statement) => statement.trim()));
writeFileSync(join(ROOT, FOLDER, 'statements.json'), `${JSON.stringify(migrations, null, 2)}\n`);
