import { sqlite as phoneSqlite, type Sqlite } from '@/services/device/sqlite';

/** The real SQLite. A browser has no shared memory, so it keeps a phone's write-ahead log only under this lock. */
export const sqlite: Sqlite = {
  async open(fileName) {
    const connection = await phoneSqlite.open(fileName);
    await connection.query('PRAGMA locking_mode = EXCLUSIVE', []);
    return connection;
  },
};
