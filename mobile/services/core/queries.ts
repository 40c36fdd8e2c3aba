import { searchWords } from '@shelfround/domain';
import { and, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from './database';

/** What the list shell asks of a list's query. */
export type ListRequest = { search: string; limit: number };

/** Every typed word is somewhere in a table's `search` column. No character is a wildcard. */
export function matches(column: Column | SQL, typed: string): SQL | undefined {
  return and(...searchWords(typed).map((word) => sql`instr(${column}, ${word}) > 0`));
}

/** `inArray` for a list of any length: it takes one parameter. */
export function isIn(column: Column | SQL, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** The first values of a query's one column. They travel as one row, which is far quicker. */
export async function firstValues<T>(db: Db, count: number, query: SQL): Promise<T[]> {
  const [row] = await db.values<[string]>(
    sql`with found (value) as (${query} limit ${count}) select json_group_array(value) from found`,
  );
  return JSON.parse(row?.[0] ?? '[]') as T[];
}

/** A query's one column, unless it has more rows than `most`. */
export async function upTo<T>(db: Db, most: number, query: SQL): Promise<T[] | undefined> {
  const values = await firstValues<T>(db, most + 1, query);
  return values.length > most ? undefined : values;
}
