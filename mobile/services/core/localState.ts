import { eq } from 'drizzle-orm';
import { localState } from '../tables/sync';
import type { Db } from './database';

/** A small value that must commit together with the records around it. */
export type StateValue<T> = { get(db: Db): Promise<T>; set(db: Db, value: T): Promise<void> };

export function stateValue<T>(key: string, initial: T): StateValue<T> {
  return {
    async get(db) {
      const row = await db.select().from(localState).where(eq(localState.key, key)).get();
      return row ? (row.value as T) : initial;
    },
    async set(db, value) {
      await db
        .insert(localState)
        .values({ key, value })
        .onConflictDoUpdate({ target: localState.key, set: { value } });
    },
  };
}
