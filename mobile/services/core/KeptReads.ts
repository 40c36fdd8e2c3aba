import { getTableName, type Table } from 'drizzle-orm';

/** Gives what `read` gave last time, unless the table has been written since. `name` tells a table's reads apart. */
export type Keep = <T>(table: Table, name: string, read: () => Promise<T>) => Promise<T>;

/** The results of the few reads that each key of a search would otherwise repeat. */
export class KeptReads {
  private readonly byTable = new Map<string, Map<string, unknown>>();

  readonly keep: Keep = async <T>(table: Table, name: string, read: () => Promise<T>) => {
    const results = this.byTable.get(getTableName(table)) ?? new Map<string, unknown>();
    this.byTable.set(getTableName(table), results);
    if (!results.has(name)) results.set(name, await read());
    return results.get(name) as T;
  };

  forget(table: string): void {
    this.byTable.delete(table);
  }
}
