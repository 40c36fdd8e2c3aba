import { extname, join } from 'node:path';
import type { ClientBase } from 'pg';
import { DataSource } from 'typeorm';
import { withAdvisoryLock } from './advisory-lock.ts';

export function createDataSource(url: string): DataSource {
  // The server runs from .ts sources in development and from .js once built.
  const extension = extname(import.meta.filename);
  return new DataSource({
    type: 'postgres',
    url,
    entities: [join(import.meta.dirname, `../**/*.entity${extension}`)],
    migrations: [join(import.meta.dirname, `migrations/*${extension}`)],
    installExtensions: false,
    extra: {
      // Compiling a query takes longer than any of ours runs.
      options: '-c jit=off',
      // A transaction may send several statements before the first is answered. They run in order.
      pipeline: true,
      // A new connection is slow until it has read the catalogue.
      idleTimeoutMillis: 300_000,
      // A connection can end before TypeORM listens to it, and an unheard error ends the process.
      onConnect: (client: ClientBase) => client.on('error', () => undefined),
    },
    poolSize: 20,
    connectTimeoutMS: 30_000,
  });
}

/** Why a connection failed. A refused one to "localhost" has a code but no message. */
export function connectionFault(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

/** Connects and migrates. The lock lets several server processes start at once. */
export async function openDatabase(url: string): Promise<DataSource> {
  const database = await createDataSource(url)
    .initialize()
    .catch((error: unknown) => {
      throw new Error(`Cannot reach PostgreSQL at DATABASE_URL: ${connectionFault(error)}`);
    });
  await withAdvisoryLock(database, 'shelfround migrations', () => database.runMigrations());
  return database;
}
