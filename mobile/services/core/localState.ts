import { getTableName } from 'drizzle-orm';
import { localState } from '../tables/sync';
import type { Db } from './database';

const TABLE = `"${getTableName(localState)}"`;

/** A small value that must commit together with the records around it. */
export type StateValue<T> = { get(db: Db): Promise<T>; set(db: Db, value: T): Promise<void> };

/** In plain SQL, since a sync uses a dozen of these a page. */
export function stateValue<T>(key: string, initial: T): StateValue<T> {
  return {
    async get(db) {
      const [row] = await db.raw(`select value from ${TABLE} where key = ?`, [key]);
      return row ? (JSON.parse(String(row[0])) as T) : initial;
    },
    async set(db, value) {
      await db.raw(`insert or replace into ${TABLE} values (?, ?)`, [key, JSON.stringify(value)]);
    },
  };
}
