import { searchWords } from '@shelfround/domain';
import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { isIn, matches } from '../core/queries';
import { customers } from '../tables/customers';

/** Up to this many matches are read and sorted. More are picked out as the list's own index goes by. */
const MOST_SORTED = 500;
/** With more matches than this, looking up each row's customer fills a page sooner than finding them all. */
const MOST_NAMED = 10_000;

type Documents = SQLiteTable & { customerId: SQLiteColumn };

function customerHas({ customerId }: Documents, words: string[]): SQL | undefined {
  return and(eq(customers.id, customerId), matches(customers.search, words.join(' ')));
}

/** The cross join makes SQLite test each customer once, and not once for each document. */
function rowsOfCustomers(table: Documents, words: string[]): SQL {
  return sql`select ${table}.rowid from ${customers} cross join ${table} where ${customerHas(table, words)}`;
}

function numberHas(numbers: SQLiteColumn[], words: string[]): SQL | undefined {
  // LIKE ignores case at half the cost of lowering each number.
  const patterns = words.map((word) => `%${word.replace(/[%_!]/g, '!$&')}%`);
  return and(
    ...patterns.map((pattern) =>
      or(...numbers.map((number) => sql`${number} like ${pattern} escape '!'`)),
    ),
  );
}

/** The words with a digit are in the number. The others are there too, or name its customer. */
function isNumbered(table: Documents, numbers: SQLiteColumn[], words: string[]): SQL | undefined {
  const figures = words.filter((word) => /\d/.test(word));
  const others = words.filter((word) => !figures.includes(word));
  if (figures.length === 0 || others.length === 0) return numberHas(numbers, words);
  return and(
    numberHas(numbers, figures),
    or(sql`+${table}.rowid in (${rowsOfCustomers(table, others)})`, numberHas(numbers, others)),
  );
}

/** The ids that a query gives, unless they are more than `most`. */
async function findRows(db: Db, query: SQL, most: number): Promise<number[] | undefined> {
  const [row] = await db.values<[string]>(
    sql`with found (id) as (${query} limit ${most + 1}) select json_group_array(id) from found`,
  );
  const ids = JSON.parse(row?.[0] ?? '[]') as number[];
  return ids.length > most ? undefined : ids;
}

/**
 * A condition for the documents that the typed words name, by customer or by number. SQLite cannot
 * tell how many will match, so the way to find them is chosen here: a plus keeps it from looking
 * rows up by id. The table needs an index on `customerId`, and one that holds all its `numbers`.
 */
export async function matchesDocument(
  db: Db,
  table: Documents,
  numbers: SQLiteColumn[],
  typed: string,
): Promise<SQL | undefined> {
  const words = searchWords(typed);
  if (words.length === 0) return undefined;

  const named = await findRows(db, rowsOfCustomers(table, words), MOST_NAMED);
  // Several words that name a store are not a number, so no number need be read.
  const isName = words.length > 1 && named?.length !== 0;
  const byNumber = isName ? undefined : isNumbered(table, numbers, words);
  if (!named)
    return or(byNumber, exists(db.select().from(customers).where(customerHas(table, words))));

  const numbered = byNumber
    ? await findRows(db, sql`select rowid from ${table} where ${byNumber}`, MOST_SORTED)
    : [];
  if (!numbered) return or(byNumber, isIn(sql`+${table}.rowid`, named));
  const found = [...named, ...numbered];
  return isIn(found.length > MOST_SORTED ? sql`+${table}.rowid` : sql`${table}.rowid`, found);
}
