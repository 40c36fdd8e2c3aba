import type { Db } from '../database';
import { restoreIndexes } from '../sync/deferredIndexes';
import { foldNumbers } from './foldNumbers';
import migrations from './statements.json';

/** What SQL cannot do, by the number of the migration that it follows. */
const FOLLOW_UPS: Record<number, (db: Db) => Promise<void>> = { 16: foldNumbers };

export async function migrate(db: Db): Promise<void> {
  const { raw } = db;
  const version = Number((await raw('PRAGMA user_version', []))[0]?.[0]);
  if (version >= migrations.length) return;
  // Migrations expect every index, and the first sync may have been cut short.
  if (version > 0) await restoreIndexes(db);
  for (const [number, statements] of [...migrations.entries()].slice(version)) {
    for (const statement of statements) await raw(statement, []);
    await FOLLOW_UPS[number]?.(db);
  }
  await raw(`PRAGMA user_version = ${migrations.length}`, []);
}
