import type { DataSource, EntityManager } from 'typeorm';

/** Runs the work in one server process at a time, handing it the connection that holds the lock. */
export async function withAdvisoryLock<T>(
  database: DataSource,
  name: string,
  work: (manager: EntityManager) => Promise<T>,
): Promise<T> {
  const holder = database.createQueryRunner();
  try {
    await holder.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    return await work(holder.manager).finally(() =>
      holder.query('SELECT pg_advisory_unlock(hashtext($1))', [name]),
    );
  } finally {
    await holder.release();
  }
}
