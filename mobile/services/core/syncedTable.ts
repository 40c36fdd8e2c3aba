import { chunks, foldText, type Fields } from '@shelfround/domain';
import { getTableColumns, getTableName, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as z from 'zod';
import type { SqlValue } from '../device/sqlite';
import type { Db } from './database';
import { isIn } from './queries';

const ROWS_PER_INSERT = 125;

/** All that sync knows about one kind of record. */
export type SyncedTable<T extends Fields = Fields, Input = unknown> = {
  name: string;
  schema: z.ZodType<T, Input>;
  table: SQLiteTable;
  key: SQLiteColumn;
  /** What fills the table's `search` column. Lists sort by it too, so the name comes first. */
  searchFields?: readonly string[];
  /** A record for which this holds is dropped after `HISTORY_DAYS` unchanged. It may use the placeholder `historyStart`. */
  closedWhen?: SQL;
  /** In place of `HISTORY_DAYS`. */
  keptDays?: number;
};

type Same<A, B> = [A, keyof A] extends [B, keyof B] ? ([B] extends [A] ? unknown : never) : never;

/** Fails to compile unless the table's columns, `search` aside, are exactly the schema's fields. */
export function syncedTable<T extends Fields, Input, Table extends SQLiteTable>(
  definition: Omit<SyncedTable<T, Input>, 'table' | 'key'> & {
    table: Table & Same<Omit<Table['$inferSelect'], 'search'>, NoInfer<T>>;
    searchFields?: readonly (keyof NoInfer<T>)[];
  },
): SyncedTable<T, Input> {
  const table: SQLiteTable = definition.table;
  const key = Object.values(getTableColumns(table)).find(({ primary }) => primary) as SQLiteColumn;
  return { ...definition, key };
}

export function keyOf(type: SyncedTable, record: Fields): string {
  return record[type.key.name] as string;
}

export async function readRows<T extends Fields>(
  db: Db,
  type: SyncedTable<T>,
  ids: readonly string[],
): Promise<T[]> {
  const { search: _, ...fields } = getTableColumns(type.table);
  return (await db.select(fields).from(type.table).where(isIn(type.key, ids))) as T[];
}

function namesOf(columns: SQLiteColumn[], prefix = ''): string {
  return `(${columns.map(({ name }) => `${prefix}"${name}"`).join()})`;
}

/**
 * Bypasses drizzle's builder, which takes longer than SQLite does on thousands of rows.
 * `readerOf` is not asked for the `search` column.
 */
export async function replaceRows<Row>(
  db: Db,
  { table, key, searchFields = [] }: SyncedTable,
  rows: readonly Row[],
  readerOf: (column: SQLiteColumn) => (row: Row) => SqlValue,
): Promise<void> {
  if (rows.length === 0) return;
  const byName = getTableColumns(table);
  const columns = Object.values(byName);
  const searched = searchFields.map((field) => readerOf(byName[field] as SQLiteColumn));
  const searchOf = (row: Row): string => foldText(searched.map((read) => read(row)).join(' '));
  const readers = columns.map((column) => (column === byName.search ? searchOf : readerOf(column)));
  const insert = `insert or replace into "${getTableName(table)}" ${namesOf(columns)} values `;
  const placeholders = `(${columns.map(() => '?').join()})`;
  const others = columns.filter((column) => column !== key);
  const [held, sent] = [namesOf(others), namesOf(others, 'excluded.')];
  // A phone's own work comes back in the reply and again in the next pull, mostly unchanged.
  const orUpdate = ` on conflict do update set ${held} = ${sent} where ${held} is not ${sent}`;

  for (const chunk of chunks(rows, ROWS_PER_INSERT)) {
    const values = chunk.map((row) => readers.map((read) => read(row)));
    // Several times quicker than `flat`.
    const params = ([] as SqlValue[]).concat(...values);
    await db.raw(insert + chunk.map(() => placeholders).join() + orUpdate, params);
  }
}

/** What a column holds for a field's value. */
export function storedValue(column: SQLiteColumn, given?: unknown): SqlValue {
  const value = given ?? column.default;
  return value === undefined || value === null
    ? null
    : (column.mapToDriverValue(value) as SqlValue);
}

export function writeRows(db: Db, type: SyncedTable, records: readonly Fields[]): Promise<void> {
  return replaceRows(
    db,
    type,
    records,
    (column) => (record) => storedValue(column, record[column.name]),
  );
}

export async function deleteRows(db: Db, type: SyncedTable, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.delete(type.table).where(isIn(type.key, ids));
}
