import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, Sqlite, SqlValue } from '../device/sqlite';
import { KeptReads, type Keep } from './KeptReads';
import { migrate } from './migrations/migrate';

type Query = SqlConnection['query'];

/** Drizzle, and the bare connection for bulk statements. */
export type Db = SqliteRemoteDatabase & { raw: Query; keep: Keep };

/** Is told which tables a commit wrote. */
export type ChangeListener = (tables: ReadonlySet<string>) => void;

const TUNINGS = {
  // A tap waits while the write-ahead log is emptied, and a start reads it whole. A search reads
  // the same pages at each key.
  usual: ['journal_mode = WAL', 'wal_autocheckpoint = 250', 'cache_size = -32000'],
  // Without the log a new page is written once. The records on their way need the memory.
  firstSync: ['journal_mode = DELETE', 'cache_size = -2000'],
};
type Tuning = keyof typeof TUNINGS;

export type WriteOptions = {
  /** Work that would simply be done again after a power cut need not wait for the disk. */
  isRepeatable?: boolean;
  tuning?: Tuning;
};

const WRITTEN_TABLE = /^(?:insert (?:or \w+ )?into|update|delete from) "(\w+)"/i;
const READ_TABLES = /\b(?:from|join) "(\w+)"/gi;

/** What a transaction reads may yet be rolled back. */
const keepNothing: Keep = (_table, _name, read) => read();

function drizzleOver(keep: Keep, query: Query): Db {
  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await query(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  return Object.assign(db, { raw: query, keep });
}

/**
 * One user's SQLite file. Reads and whole transactions pass through one queue: on a shared
 * connection, a statement made during another's transaction would roll back with it.
 */
export class LocalDatabase {
  private readonly queue = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private readonly kept = new KeptReads();
  private tuning: Tuning | undefined;

  private constructor(private readonly connection: SqlConnection) {}

  static async open(sqlite: Sqlite, fileName: string): Promise<LocalDatabase> {
    const connection = await sqlite.open(fileName);
    // Holds for a new file only. A pull then makes half as many writes.
    await connection.query('PRAGMA page_size = 8192', []);
    // A migration makes the log as large as its indexes, and its file would never shrink.
    await connection.query('PRAGMA journal_size_limit = 50000000', []);
    await connection.query('PRAGMA temp_store = MEMORY', []);
    const database = new LocalDatabase(connection);
    await database.transaction(migrate);
    return database;
  }

  /** For single reads outside a transaction. */
  reader(): Db {
    return drizzleOver(this.kept.keep, (sql, params) =>
      this.queue.runExclusive(() => this.connection.query(sql, params)),
    );
  }

  /**
   * Reads with no write in between, so that a figure and its queued deltas are of one moment.
   * The tables read are added to `seen`. Once `signal` aborts, the read gives up its turn.
   * An urgent read goes ahead of all that waits, writes included.
   */
  snapshot<T>(
    seen: Set<string>,
    signal: AbortSignal,
    read: (db: Db) => Promise<T>,
    isUrgent = false,
  ): Promise<T> {
    const started: Promise<unknown>[] = [];
    let isOver = false;
    const db = drizzleOver(this.kept.keep, (sql, params) => {
      if (signal.aborted || isOver) throw new Error('This read is no longer wanted.');
      for (const [, table = ''] of sql.matchAll(READ_TABLES)) seen.add(table);
      const rows = this.connection.query(sql, params);
      started.push(rows);
      return rows;
    });
    // Of reads made side by side, one may fail while the others are still running.
    function end(): Promise<unknown> {
      isOver = true;
      return Promise.allSettled(started);
    }
    return this.queue.runExclusive(() => read(db).finally(end), isUrgent ? 1 : 0);
  }

  /** Inside `work`, use only its `db`: any other would wait for this transaction to end. */
  async transaction<T>(
    work: (db: Db) => Promise<T>,
    { isRepeatable, tuning = 'usual' }: WriteOptions = {},
    onCommit?: ChangeListener,
  ): Promise<T> {
    const written = new Set<string>();
    const db = drizzleOver(keepNothing, (sql, params) => {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      return this.connection.query(sql, params);
    });
    const result = await this.queue.runExclusive(async () => {
      // A submitted order must outlive a flat battery.
      await db.raw(`PRAGMA synchronous = ${isRepeatable ? 'NORMAL' : 'FULL'}`, []);
      try {
        await this.tune(tuning);
        await db.raw('BEGIN IMMEDIATE', []);
        const value = await work(db);
        await db.raw('COMMIT', []);
        return value;
      } catch (error) {
        // After some faults, such as a full disk, SQLite has rolled back by itself.
        await db.raw('ROLLBACK', []).catch(() => undefined);
        throw error;
      } finally {
        written.forEach((table) => this.kept.forget(table));
        // If this fails, the next write tries again.
        await this.tune('usual').catch(() => undefined);
      }
    });
    this.listeners.forEach((listener) => listener(written));
    onCommit?.(written);
    return result;
  }

  /** Listens to every commit. Gives a way to stop. */
  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.queue.runExclusive(() => this.connection.close());
  }

  private async tune(wanted: Tuning): Promise<void> {
    if (this.tuning === wanted) return;
    this.tuning = undefined;
    for (const setting of TUNINGS[wanted]) await this.connection.query(`PRAGMA ${setting}`, []);
    this.tuning = wanted;
  }
}
