import { openDatabaseAsync } from 'expo-sqlite';
import { reusingStatements } from '../core/statements';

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
    return reusingStatements(
      async (sql) => {
        const statement = await database.prepareAsync(sql);
        return {
          run: async (params) =>
            (
              await statement.executeForRawResultAsync<Record<string, unknown>>(params)
            ).getAllAsync(),
          release: () => statement.finalizeAsync(),
        };
      },
      () => database.closeAsync(),
    );
  },
};
