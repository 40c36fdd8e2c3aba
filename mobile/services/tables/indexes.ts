import { sql, type SQL } from 'drizzle-orm';
import {
  getTableConfig,
  index,
  type IndexBuilder,
  type SQLiteColumn,
  type SQLiteTable,
} from 'drizzle-orm/sqlite-core';

/** drizzle-kit cuts an index's expression at each comma, and quotes any piece that it was not given. */
export function expression(text: string): [SQL, ...SQL[]] {
  return text.split(',').map((piece) => sql.raw(piece)) as [SQL, ...SQL[]];
}

/** A number less up to two digits at its end. In a series, a hundred documents share it. */
export const NUMBER_STEM = `substr(search, 1, max(length(search) - 2, length(rtrim(search, '0123456789'))))`;

export function stemIndex(name: `${string}_stem`, search: SQLiteColumn): IndexBuilder {
  return index(name).on(...expression(NUMBER_STEM), search);
}

export function hasStemIndex(table: SQLiteTable): boolean {
  return getTableConfig(table).indexes.some(({ config }) => config.name.endsWith('_stem'));
}
