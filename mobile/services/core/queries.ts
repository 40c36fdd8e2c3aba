import { searchWords } from '@shelfround/domain';
import { and, sql, type Column, type SQL } from 'drizzle-orm';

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
