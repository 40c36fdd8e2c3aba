import { searchWords } from '@shelfround/domain';
import { and, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { isIn, matches } from '../core/queries';
import { customers } from '../tables/customers';
import { hasStemIndex, NUMBER_STEM } from '../tables/indexes';
import { products } from '../tables/products';

const SEARCH = sql`search`;
const STEM = sql.raw(NUMBER_STEM);
const SAMPLED_CUSTOMERS = 200;
/** Customers with a word this rare are quick to list. */
const RARE_SHARE = 0.1;
/** The documents of more customers than this soon fill a page, going down the list. */
const FEW_CUSTOMERS = 20;
/** The most documents that are worth reading one by one. */
const MOST_ROWS = 4000;
/** With more stems than this, the numbers do not run in series, and reading them all is quicker. */
const MOST_STEMS = 8000;

/** A long list's index should hold these columns. */
type Documents = SQLiteTable & {
  search: SQLiteColumn;
  customerId: SQLiteColumn;
  productId?: SQLiteColumn;
};
type Reference = { id: SQLiteColumn; to: SQLiteTable };
type Request = { search: string; customerId: string | undefined };

/** A shorter word is in a great many numbers. */
function isLong(word: string): boolean {
  return [...word].length >= 4;
}

/** A query's one column, unless it has more rows than `most`. */
async function upTo<T>(db: Db, most: number, query: SQL): Promise<T[] | undefined> {
  const [row] = await db.values<[string]>(
    sql`with found (value) as (${query} limit ${most + 1}) select json_group_array(value) from found`,
  );
  const values = JSON.parse(row?.[0] ?? '[]') as T[];
  return values.length > most ? undefined : values;
}

/** Ids are random, so the first customers are a fair sample. */
async function rareAmongCustomers(db: Db, words: string[]): Promise<string[]> {
  const means = words.map((word) => sql`avg(${matches(SEARCH, word)})`);
  const [shares] = await db.values<(number | null)[]>(
    sql`select ${sql.join(means, sql`, `)} from (select search from ${customers} order by id limit ${SAMPLED_CUSTOMERS})`,
  );
  return words.filter((_, at) => (shares?.[at] ?? 0) <= RARE_SHARE);
}

async function listStems(db: Db, table: SQLiteTable): Promise<string[] | undefined> {
  if (!hasStemIndex(table)) return undefined;
  return upTo<string>(
    db,
    MOST_STEMS,
    sql`with recursive leap (last) as (
      select '' union all
      select (select ${STEM} from ${table} where ${STEM} > last order by 1 limit 1) from leap where last is not null)
    select last from leap where last is not null`,
  );
}

/** A word in a number is within its stem, or runs one or two characters past the stem's end. */
function inLikelyStems(stems: string[], word: string): SQL | undefined {
  const [onePast = '', twoPast] = [-1, -2].map((end) => [...word].slice(0, end).join(''));
  if (!twoPast) return undefined;
  return isIn(
    STEM,
    stems.filter((stem) => stem.includes(word) || stem.endsWith(onePast) || stem.endsWith(twoPast)),
  );
}

/** It costs a look-up for each document tested. */
function byLookUp({ id, to }: Reference, word: string): SQL | undefined {
  return matches(sql`(select search from ${to} where id = ${id})`, word);
}

/** It costs a list of all that have the word. By way of row ids, only an index is scanned for them. */
function byList({ id, to }: Reference, word: string): SQL {
  return sql`${id} in (select id from ${to} where rowid in (select rowid from ${to} where ${matches(SEARCH, word)}))`;
}

function referencesOf({ customerId, productId }: Documents): Reference[] {
  return [
    { id: customerId, to: customers },
    ...(productId ? [{ id: productId, to: products }] : []),
  ];
}

/** Takes the first of these words that few documents have, and gives a condition for those. */
async function inFewRows(db: Db, table: Documents, words: string[]): Promise<SQL | undefined> {
  const stems = words.some(({ length }) => length > 2) ? await listStems(db, table) : undefined;
  for (const word of words) {
    const ways = [
      ...referencesOf(table).map((reference) => byList(reference, word)),
      and(stems && inLikelyStems(stems, word), matches(table.search, word)),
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
  const has = (word: string, by: typeof byLookUp): SQL | undefined =>
    or(matches(table.search, word), ...referencesOf(table).map((one) => by(one, word)));
  // Always the same rule: `listed` only changes its cost.
  const hasAll = ({ listed = [] }: { listed?: string[] } = {}): SQL | undefined =>
    and(...words.map((word) => has(word, listed.includes(word) ? byList : byLookUp)));
  if (customerId || words.length === 0) return hasAll();

  // A long word that is rare leaves few documents, and is quick to find.
  const rare = await rareAmongCustomers(db, words);
  const ofLongWord = await inFewRows(db, table, rare.filter(isLong));
  if (ofLongWord) return and(ofLongWord, hasAll());

  const named = sql`select rowid from ${customers} where ${matches(SEARCH, search)}`;
  if (!(await upTo(db, FEW_CUSTOMERS, named))) return hasAll({ listed: rare });

  // The whole list may have to be read, so even a short word is worth finding first.
  const short = rare.filter((word) => !isLong(word));
  const ofShortWord = await inFewRows(db, table, short);
  return ofShortWord
    ? and(ofShortWord, hasAll())
    : hasAll({ listed: rare.length > 0 ? rare : words });
}
