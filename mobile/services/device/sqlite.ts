import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and gives its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
};

export type Sqlite = { open(fileName: string): Promise<SqlConnection> };

export const sqlite: Sqlite = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      async query(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          return await (
            await statement.executeForRawResultAsync<Record<string, unknown>>(params)
          ).getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
};
