import { searchWords } from '@shelfround/domain';
import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { firstValues, isIn, matches, upTo } from '../core/queries';
import { customers } from '../tables/customers';
import { products } from '../tables/products';
import { areInNoNumber, hasStemWith } from './numberStems';

const SEARCH = sql`search`;
/** Left to itself, SQLite would go by the primary key and read each row. */
const CUSTOMERS = sql`${customers} indexed by customer_text`;
const SAMPLED = 500;
/** Customers or products with a word this rare are quick to list. */
const RARE_SHARE = 0.1;
/** All the documents of this share of the customers are quick to go through. */
const SMALL_SHARE = 0.03;
/** The documents of more customers than this soon fill a page, going down the list. */
const FEW_CUSTOMERS = 20;
/** The most documents that are worth reading one by one. */
const MOST_ROWS = 4000;

/** A long list's index should hold these columns. */
type Documents = SQLiteTable & {
  search: SQLiteColumn;
  customerId: SQLiteColumn;
  productId?: SQLiteColumn;
};
type Reference = { id: SQLiteColumn; to: SQLWrapper };
type Request = { search: string; customerId: string | undefined };

/** Gives a way to guess what share of the rows has some words. Ids are random, so the first are a fair sample. */
async function sampleOf(
  db: Db,
  table: SQLiteTable,
  rows: SQLWrapper = table,
): Promise<(...words: string[]) => number> {
  const sample = await db.keep(table, 'sample', () =>
    firstValues<string>(db, SAMPLED, sql`select search from ${rows} order by id`),
  );
  if (sample.length === 0) return () => 1;
  return (...words) =>
    sample.filter((text) => words.every((word) => text.includes(word))).length / sample.length;
}

/** It costs a look-up for each document tested. */
function byLookUp({ id, to }: Reference, text: string): SQL | undefined {
  return matches(sql`(select search from ${to} where id = ${id})`, text);
}

/** It costs a list of all that match. */
function byList({ id, to }: Reference, text: string): SQL {
  return sql`${id} in (select id from ${to} where ${matches(SEARCH, text)})`;
}

function referencesOf({ customerId, productId }: Documents): [Reference, ...Reference[]] {
  return [
    { id: customerId, to: CUSTOMERS },
    ...(productId ? [{ id: productId, to: products }] : []),
  ];
}

/** The rule of every search. `listed` only changes its cost. */
function hasAll(table: Documents, words: string[], listed: string[] = []): SQL | undefined {
  const has = (word: string, by: typeof byLookUp): SQL | undefined =>
    or(matches(table.search, word), ...referencesOf(table).map((one) => by(one, word)));
  return and(...words.map((word) => has(word, listed.includes(word) ? byList : byLookUp)));
}

/** Takes the first of these words that few documents have, and gives a condition for those. */
async function inFewRows(db: Db, table: Documents, words: string[]): Promise<SQL | undefined> {
  for (const word of words) {
    const ways = [
      ...referencesOf(table).map((reference) => byList(reference, word)),
      and(await hasStemWith(db, table, word), matches(table.search, word)),
    ].map((way) => sql`select rowid from ${table} where ${way}`);
    const rows = await upTo<number>(db, MOST_ROWS, sql.join(ways, sql` union all `));
    if (rows) return isIn(sql`${table}.rowid`, rows);
  }
  return undefined;
}

/**
 * A condition for documents that have each typed word in their number, customer or product.
 * SQLite cannot tell how many will match, so the quickest way to find them is chosen here.
 */
export async function matchesDocument(
  db: Db,
  table: Documents,
  { search, customerId }: Request,
): Promise<SQL | undefined> {
  const words = searchWords(search);
  if (customerId || words.length === 0) return hasAll(table, words);
  const except = (some: string[]): string[] => words.filter((word) => !some.includes(word));

  // The name of a store or a chain leads to its own documents.
  const name = words.filter((word) => /\D/.test(word));
  const customersWith = await sampleOf(db, customers, CUSTOMERS);
  const nameShare = customersWith(...name);
  if (nameShare <= SMALL_SHARE && !table.productId && (await areInNoNumber(db, table, name)))
    return and(byList(referencesOf(table)[0], name.join(' ')), hasAll(table, except(name)));

  // A long word that is rare leaves few documents. A shorter one is in a great many numbers.
  const common = (shareWith: typeof customersWith): string[] =>
    words.filter((word) => shareWith(word) > RARE_SHARE);
  const ofManyProducts = table.productId ? common(await sampleOf(db, products)) : [];
  const rare = except([...common(customersWith), ...ofManyProducts]);
  const long = rare.filter((word) => [...word].length >= 4);
  const ofLongWord = await inFewRows(db, table, long);
  if (ofLongWord) return and(ofLongWord, hasAll(table, words));

  const telling = except([...ofManyProducts, ...(nameShare > RARE_SHARE ? name : [])]);
  const named = sql`select 1 from ${CUSTOMERS} where ${matches(SEARCH, telling.join(' ')) ?? 1}`;
  if (!(await upTo(db, FEW_CUSTOMERS, named))) return hasAll(table, words, rare);

  // The whole list may have to be read, so even a short word is worth finding first.
  const short = rare.filter((word) => !long.includes(word));
  const ofShortWord = await inFewRows(db, table, short);
  return ofShortWord
    ? and(ofShortWord, hasAll(table, words))
    : hasAll(table, words, rare.length > 0 ? rare : words);
}
