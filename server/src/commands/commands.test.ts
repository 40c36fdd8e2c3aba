import { tmpdir } from 'node:os';
import { verify } from '@node-rs/argon2';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, databaseUrl, dropDatabase } from '../../../dev/scripts/postgres.ts';
import { runScript } from '../../../test/support/command.ts';

const failsWith = (words) => ({ exitCode: 1, lines: [expect.stringMatching(words)] });

test.each([
  ['no secret', { JWT_SECRET: undefined }, /^JWT_SECRET is not set$/],
  ['a weak secret', { JWT_SECRET: 'a'.repeat(64) }, /^JWT_SECRET is too weak/],
  ['no database address', { DATABASE_URL: undefined }, /^DATABASE_URL is not set$/],
  ['a database out of reach', {}, /^Cannot reach PostgreSQL at DATABASE_URL: .*shelfround_absent/],
])('with %s the server stops on one line that names the cause', async (_, fault, words) => {
  const env = {
    DATABASE_URL: databaseUrl('shelfround_absent'),
    JWT_SECRET: crypto.randomUUID(),
    MEDIA_DIR: tmpdir(),
    ...fault,
  };

  expect(await runScript(['server/src/main.ts'], env)).toEqual(failsWith(words));
});

test('create-admin migrates an empty database, reads a piped password, and replaces nobody', async () => {
  const DATABASE_URL = await createScratchDatabase();
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const createAdmin = (input) =>
    runScript(['server/src/commands/create-admin.ts', '--login', 'Boss'], { DATABASE_URL }, input);

  expect(await createAdmin('a long password\r\n')).toEqual({
    exitCode: 0,
    lines: ['Created the admin "boss".'],
  });
  expect(await createAdmin('another password')).toEqual(failsWith(/already has the login "boss"/));

  const pool = new pg.Pool({ connectionString: DATABASE_URL }).on('error', () => undefined);
  const { rows } = await pool.query('TABLE "user"').finally(() => pool.end());
  expect(rows).toMatchObject([{ login: 'boss', role: 'admin', active: true }]);
  expect(await verify(rows[0].passwordHash, 'a long password')).toBe(true);
});
