import type { SqlConnection, SqlValue } from '../device/sqlite';

const KEPT_STATEMENTS = 40;

export type Prepared = { run(params: SqlValue[]): Promise<unknown[][]>; release(): Promise<void> };

/** A connection that keeps its latest statements, since preparing one costs about as much as running it. */
export function reusingStatements(
  prepare: (sql: string) => Promise<Prepared>,
  close: () => Promise<void>,
): SqlConnection {
  const kept = new Map<string, Prepared>();
  return {
    async query(sql, params) {
      const statement = kept.get(sql) ?? (await prepare(sql));
      kept.delete(sql);
      const rows = await statement.run(params).catch(async (error: unknown) => {
        // Releasing a statement that failed reports the same failure again.
        await statement.release().catch(() => undefined);
        throw error;
      });
      kept.set(sql, statement);

      const [oldest] = kept;
      if (oldest && kept.size > KEPT_STATEMENTS && kept.delete(oldest[0]))
        await oldest[1].release();
      return rows;
    },
    async close() {
      for (const statement of kept.values()) await statement.release();
      kept.clear();
      await close();
    },
  };
}
