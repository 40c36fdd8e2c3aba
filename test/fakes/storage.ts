import { join } from 'node:path';
import Database from 'better-sqlite3';
import { reusingStatements } from '@/services/core/statements';
import type { KeyValueStore } from '@/services/device/preferences';
import type { Sqlite } from '@/services/device/sqlite';

export function memoryStore(): KeyValueStore & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Real SQLite in Node, behind the same interface as the phone's. */
export function sqliteIn(folder: string): Sqlite {
  return {
    async open(fileName) {
      const database = new Database(join(folder, fileName));
      return reusingStatements(
        async (sql) => {
          const statement = database.prepare<unknown[], unknown[]>(sql);
          return {
            async run(params) {
              if (statement.reader) return statement.raw().all(params);
              statement.run(params);
              return [];
            },
            release: async () => undefined,
          };
        },
        async () => void database.close(),
      );
    },
  };
}
