import { searchWords } from '@shelfround/domain';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { isIn, matches } from '../core/queries';
import { customers } from '../tables/customers';

/** With more matches than this, going down the list fills a page sooner than finding them all. */
const FEW = 2000;

/** The row ids that a query gives, if they are few. */
async function fewRows(db: Db, query: SQL): Promise<number[] | undefined> {
  const [row] = await db.values<[string]>(
    sql`with found (id) as (${query} limit ${FEW + 1}) select json_group_array(id) from found`,
  );
  const ids = JSON.parse(row?.[0] ?? '[]') as number[];
  return ids.length > FEW ? undefined : ids;
}

/** A condition for the customers that have all these words, if they are few. */
async function fewCustomers(db: Db, words: string[]): Promise<SQL | undefined> {
  const hasWords = matches(customers.search, words.join(' '));
  const rows =
    hasWords && (await fewRows(db, sql`select rowid from ${customers} where ${hasWords}`));
  return rows && isIn(sql`${customers}.rowid`, rows);
}

/** LIKE ignores case at half the cost of lowering each value, and digits are found sooner still. */
function contains(text: SQLWrapper, word: string): SQL | undefined {
  const digits = /\d+$/.exec(word)?.[0];
  return and(
    digits ? sql`instr(${text}, ${digits})` : undefined,
    sql`${text} like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`,
  );
}

/**
 * A condition for documents that have each typed word in their customer or in one of their own
 * `texts`, such as a number. SQLite cannot tell how many will match, so the quickest of four ways
 * to say it is chosen here. A long list's index should hold the texts and `customerId`.
 */
export async function matchesDocument(
  db: Db,
  table: SQLiteTable & { customerId: SQLiteColumn },
  texts: SQLWrapper[],
  { search, customerId }: { search: string; customerId: string | undefined },
): Promise<SQL | undefined> {
  const words = searchWords(search);
  if (words.length === 0) return undefined;

  const inText = (word: string): SQL | undefined => or(...texts.map((one) => contains(one, word)));
  const inCustomer = (word: string): SQL | undefined => matches(customers.search, word);
  const isFor = (which: SQL | undefined): SQL =>
    sql`${table.customerId} in (select ${customers.id} from ${customers} where ${which})`;

  // The first costs a look-up for each document tested, and the second a list of customers for each word.
  const inEither = and(...words.map((word) => or(inText(word), inCustomer(word))));
  const byLookUp = or(
    and(...words.map(inText)),
    sql`exists (select 1 from ${customers} where ${eq(customers.id, table.customerId)} and ${inEither})`,
  );
  const byLists = and(...words.map((word) => or(inText(word), isFor(inCustomer(word)))));

  if (customerId) return byLookUp;

  // Like one customer, one rare word leaves few documents to test.
  const fewWhere = (which: SQL | undefined): Promise<number[] | undefined> =>
    fewRows(db, sql`select rowid from ${table} where ${which}`);
  for (const word of words) {
    const named = await fewCustomers(db, [word]);
    const theirs = named && (await fewWhere(isFor(named)));
    const others = theirs && (await fewWhere(inText(word)));
    if (others) return and(isIn(sql`${table}.rowid`, [...theirs, ...others]), byLookUp);
  }

  // Words with no digit are seldom in a number, so together they narrow the search too.
  const names = words.filter((word) => !/\d/.test(word));
  const named = await fewCustomers(db, names);
  if (named) return or(and(isFor(named), byLookUp), and(or(...names.map(inText)), byLists));
  return names.length === words.length ? byLookUp : byLists;
}
