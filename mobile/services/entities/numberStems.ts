import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../core/database';
import { isIn, upTo } from '../core/queries';
import { hasStemIndex, NUMBER_STEM } from '../tables/indexes';

const STEM = sql.raw(NUMBER_STEM);
/** With more stems than this, the numbers do not run in series, and reading them all is quicker. */
const MOST_STEMS = 8000;

/** Tells which of a table's numbers may hold a word, without reading them. It lasts for one search. */
export class NumberStems {
  private all: Promise<string[] | undefined> | undefined;

  constructor(
    private readonly db: Db,
    private readonly table: SQLiteTable,
  ) {}

  async ruleOut(word: string): Promise<boolean> {
    return (await this.likelyFor(word))?.length === 0;
  }

  /** A condition that every number with this word meets. */
  async narrowTo(word: string): Promise<SQL | undefined> {
    const likely = await this.likelyFor(word);
    return likely && isIn(STEM, likely);
  }

  /** A word is within a number's stem, or runs one or two digits past its end. */
  private async likelyFor(word: string): Promise<string[] | undefined> {
    const [onePast, twoPast] = [word.replace(/\d$/, ''), word.replace(/\d\d$/, '')];
    if (!onePast || !twoPast || !hasStemIndex(this.table)) return undefined;
    this.all ??= upTo<string>(
      this.db,
      MOST_STEMS,
      sql`with recursive leap (last) as (
        select '' union all
        select (select ${STEM} from ${this.table} where ${STEM} > last order by 1 limit 1) from leap where last is not null)
      select last from leap where last is not null`,
    );
    return (await this.all)?.filter(
      (stem) => stem.includes(word) || stem.endsWith(onePast) || stem.endsWith(twoPast),
    );
  }
}
