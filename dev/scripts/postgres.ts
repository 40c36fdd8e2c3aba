import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/shelfround_dev`;
const URL_FORM = 'postgres://USER:PASSWORD@HOST:5432/shelfround_dev';

/** The dev database's address, or that of another database on the same PostgreSQL. */
export function databaseUrl(name?: string): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_URL);
  if (!url) throw new Error(`DATABASE_URL must look like ${URL_FORM}`);
  if (name) url.pathname = name;
  return url.href;
}

export async function administer<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  const url = new URL(databaseUrl('postgres'));
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} as "${url.username}" (${message || code}). ` +
        `Start it, or set DATABASE_URL=${URL_FORM}`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export function ensureDatabase(url: string): Promise<void> {
  return administer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      nameIn(url),
    ]);
    if (!rowCount)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(nameIn(url))} ENCODING 'UTF8' TEMPLATE template0`,
      );
  });
}

/** `WITH (FORCE)` can be refused to an ordinary role while autovacuum is at work in the database. */
export function dropDatabase(url: string): Promise<void> {
  return administer(async (client) => {
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [nameIn(url)],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(nameIn(url))}`);
  });
}

export async function createScratchDatabase(): Promise<string> {
  const url = databaseUrl(`shelfround_scratch_${crypto.randomUUID().slice(0, 8)}`);
  await ensureDatabase(url);
  return url;
}
