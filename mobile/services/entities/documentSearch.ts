import { searchWords } from '@shelfround/domain';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { isIn, matches } from '../core/queries';
import { customers } from '../tables/customers';

/** Up to this many documents are read and sorted. */
const MOST_READ = 2000;
/** Up to this many are picked out as the list's own index goes by. */
const MOST_PICKED = 10_000;

/** The row ids that a query gives, unless they are more than `most`. */
async function findRows(db: Db, query: SQL, most: number): Promise<number[] | undefined> {
  const [row] = await db.values<[string]>(
    sql`with found (id) as (${query} limit ${most + 1}) select json_group_array(id) from found`,
  );
  const ids = JSON.parse(row?.[0] ?? '[]') as number[];
  return ids.length > most ? undefined : ids;
}

/** LIKE ignores case at half the cost of lowering each value. */
function contains(column: SQLiteColumn, word: string): SQL {
  return sql`${column} like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`;
}

/**
 * A condition for documents that have each typed word in a number or in their customer. SQLite
 * cannot tell how many will match, so the quickest of four ways to say it is chosen here. The
 * list's index should hold the `numbers` and `customerId`.
 */
export async function matchesDocument(
  db: Db,
  table: SQLiteTable & { customerId: SQLiteColumn },
  numbers: SQLiteColumn[],
  typed: string,
): Promise<SQL | undefined> {
  const words = searchWords(typed);
  if (words.length === 0) return undefined;

  const rowId = sql`${table}.rowid`;
  const isItsCustomer = eq(customers.id, table.customerId);
  const inNumber = (word: string): SQL | undefined =>
    or(...numbers.map((one) => contains(one, word)));
  const inCustomer = (word: string): SQL | undefined => matches(customers.search, word);
  // The cross join makes SQLite test each customer once, and not once for each document.
  const rowsNamedBy = (some: string[]): SQL =>
    sql`select ${rowId} from ${customers} cross join ${table} where ${and(isItsCustomer, ...some.map(inCustomer))}`;

  // The first costs a look-up for each document tested, and the second a list of customers for each word.
  const inEither = words.map((word) => or(inNumber(word), inCustomer(word)));
  const byLookUp = or(
    and(...words.map(inNumber)),
    sql`exists (select 1 from ${customers} where ${and(isItsCustomer, ...inEither)})`,
  );
  const isListed = (word: string): SQL =>
    sql`${table.customerId} in (select ${customers.id} from ${customers} where ${inCustomer(word)})`;
  const byLists = and(...words.map((word) => or(inNumber(word), isListed(word))));

  // One rare word leaves few documents to test.
  for (const word of words) {
    const named = await findRows(db, rowsNamedBy([word]), MOST_READ);
    const numbered =
      named &&
      (await findRows(db, sql`select rowid from ${table} where ${inNumber(word)}`, MOST_READ));
    if (numbered) return and(isIn(rowId, [...named, ...numbered]), byLookUp);
  }

  // Words with no digit are seldom in a number, so together they narrow the search too.
  const names = words.filter((word) => !/\d/.test(word));
  const named = await findRows(db, rowsNamedBy(names), MOST_PICKED);
  if (named)
    return or(and(isIn(sql`+${rowId}`, named), byLookUp), and(or(...names.map(inNumber)), byLists));
  return names.length === words.length ? byLookUp : byLists;
}
