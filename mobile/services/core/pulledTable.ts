import type { Fields, RecordTable, TableRow } from '@shelfround/domain';
import { getTableColumns } from 'drizzle-orm';
import type { Db } from './database';
import { replaceRows, storedValue, type SyncedTable } from './syncedTable';

// A pulled table's values are already as SQLite holds them, so most rows never become records.

export function recordOf(type: SyncedTable, { fields }: RecordTable, row: TableRow): Fields {
  const columns = getTableColumns(type.table);
  const record: Fields = {};
  fields.forEach((field, at) => {
    record[field] = row[at] === null ? null : columns[field]?.mapFromDriverValue(row[at]);
  });
  return record;
}

export function keysOf(type: SyncedTable, { fields, rows }: RecordTable): string[] {
  const at = fields.indexOf(type.key.name);
  return rows.map((row) => row[at] as string);
}

export function writeTable(db: Db, type: SyncedTable, table: RecordTable): Promise<void> {
  return replaceRows(db, type, table.rows, (column) => {
    const at = table.fields.indexOf(column.name);
    return at < 0 ? () => storedValue(column) : (row) => row[at] ?? null;
  });
}
