import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { isIn, upTo } from '../core/queries';
import { hasStemIndex, NUMBER_STEM } from '../tables/indexes';

// These tell which of a table's numbers may hold a word, without reading them.

const STEM = sql.raw(NUMBER_STEM);
/** With more stems than this, the numbers do not run in series, and reading them all is quicker. */
const MOST_STEMS = 8000;

async function readStems(db: Db, table: SQLiteTable): Promise<string[] | undefined> {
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

/** A word is within a number's stem, or runs one or two digits past its end. */
async function stemsWith(db: Db, table: SQLiteTable, word: string): Promise<string[] | undefined> {
  const [onePast, twoPast] = [word.replace(/\d$/, ''), word.replace(/\d\d$/, '')];
  if (!onePast || !twoPast) return undefined;
  return (await db.keep(table, 'stems', () => readStems(db, table)))?.filter(
    (stem) => stem.includes(word) || stem.endsWith(onePast) || stem.endsWith(twoPast),
  );
}

/** False may also mean that the stems cannot tell. */
export async function areInNoNumber(db: Db, table: SQLiteTable, words: string[]): Promise<boolean> {
  for (const word of words) if ((await stemsWith(db, table, word))?.length !== 0) return false;
  return true;
}

/** A condition that every number with this word meets. */
export async function hasStemWith(
  db: Db,
  table: SQLiteTable,
  word: string,
): Promise<SQL | undefined> {
  const stems = await stemsWith(db, table, word);
  return stems && isIn(STEM, stems);
}
