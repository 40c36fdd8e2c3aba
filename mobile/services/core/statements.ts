import type { SqlConnection, SqlValue } from '../device/sqlite';

/** A statement's memory grows with its text. This is some 20 bulk inserts, or 150 of the screens' reads. */
const KEPT_CHARACTERS = 100_000;

export type Prepared = { run(params: SqlValue[]): Promise<unknown[][]>; release(): Promise<void> };

/** A connection that keeps its latest statements, since preparing one costs about as much as running it. */
export function reusingStatements(
  prepare: (sql: string) => Promise<Prepared>,
  close: () => Promise<void>,
): SqlConnection {
  const kept = new Map<string, Prepared>();
  let characters = 0;

  function take(sql: string): Prepared | undefined {
    const statement = kept.get(sql);
    if (kept.delete(sql)) characters -= sql.length;
    return statement;
  }

  async function keep(sql: string, statement: Prepared): Promise<void> {
    // Reads made side by side may each have prepared it.
    if (kept.has(sql)) return statement.release();
    kept.set(sql, statement);
    characters += sql.length;
    for (const oldest of kept.keys()) {
      if (characters <= KEPT_CHARACTERS) break;
      await take(oldest)?.release();
    }
  }

  return {
    async query(sql, params) {
      const statement = take(sql) ?? (await prepare(sql));
      const rows = await statement.run(params).catch(async (error: unknown) => {
        // Releasing a statement that failed reports the same failure again.
        await statement.release().catch(() => undefined);
        throw error;
      });
      await keep(sql, statement);
      return rows;
    },
    async close() {
      for (const sql of kept.keys()) await take(sql)?.release();
      await close();
    },
  };
}
