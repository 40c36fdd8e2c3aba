import { getTableName } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import type { Db } from '../database';
import { stateValue } from '../localState';

// Building an index once over all rows is several times quicker than keeping it up row by row.

const deferred = stateValue<string[]>('deferredIndexes', []);

/** For the first sync, when no screen reads yet. What is dropped is noted in the same transaction. */
export async function deferIndexes(db: Db): Promise<void> {
  if ((await deferred.get(db)).length > 0) return;
  const indexes = (await db.raw(
    `select name, sql from sqlite_master where sql like 'CREATE INDEX%' and tbl_name in (select value from json_each(?))`,
    [JSON.stringify(SYNCED_TABLES.map(({ table }) => getTableName(table)))],
  )) as [name: string, sql: string][];
  await deferred.set(
    db,
    indexes.map(([, sql]) => sql),
  );
  for (const [name] of indexes) await db.raw(`drop index "${name}"`, []);
}

export async function restoreIndexes(db: Db): Promise<void> {
  const statements = await deferred.get(db);
  if (statements.length === 0) return;
  for (const statement of statements) await db.raw(statement, []);
  await deferred.set(db, []);
}
