import { sqlite as phoneSqlite, type Sqlite } from '@/services/device/sqlite';

/** In a browser, SQLite is WebAssembly in a worker. This starts it while the app is still loading. */
const started = phoneSqlite.open(':memory:').then((connection) => connection.close());
// `open` reports a failure.
started.catch(() => undefined);

/** The real SQLite. A browser has no shared memory, so it keeps a phone's write-ahead log only under this lock. */
export const sqlite: Sqlite = {
  async open(fileName) {
    await started;
    const connection = await phoneSqlite.open(fileName);
    await connection.query('PRAGMA locking_mode = EXCLUSIVE', []);
    return connection;
  },
};
