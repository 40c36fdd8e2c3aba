import type { DataSource } from 'typeorm';
import type { Caller } from '../../auth/caller.ts';
import type { RecordTypes } from '../record-types.ts';
import { heldScopes, ownScope } from '../scopes.ts';
import { isPulledBy } from '../visibility.ts';

const MOST_SCOPES_MERGED = 40;
const IS_HELD = '($1::text[] IS NULL OR scope = ANY($1))';

export type Entries = {
  entity: string;
  count: number;
  ids: string[] | null;
  evictedIds: string[] | null;
};
type LogPage = { head: string; epoch: string; last: string | null; groups: Entries[] | null };

/** One caller's part of the change log, in pages of `limit` rows. */
export class LogReader {
  private readonly scopes: string[] | null;

  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
    private readonly caller: Caller,
    private readonly limit: number,
  ) {
    this.scopes = heldScopes(caller);
  }

  /** One statement, so that the head and the rows are of the same moment. */
  async page(since: bigint, until: bigint | undefined): Promise<LogPage> {
    const withheld = this.types.all.filter((type) => !isPulledBy(type, this.caller));
    const isPulled = '(entity <> ALL($5) OR scope = $6)';
    const isWanted = `($4::bigint IS NULL OR stamp <= $4) AND ${isPulled}`;
    const [page] = await this.database.query<[LogPage]>(
      `WITH page AS (${this.rows('stamp, entity, "recordId", evicted', isWanted, '$3')}),
       judged AS (
         SELECT entity, "recordId", evicted AND (
           SELECT bool_and(evicted) FROM change_log
           WHERE "recordId" = page."recordId" AND entity = page.entity AND ${IS_HELD} AND ${isPulled}) AS gone
         FROM page)
       SELECT stamp AS head, epoch, (SELECT max(stamp) FROM page) AS last, (
         SELECT json_agg(entries) FROM (
           SELECT entity, count(*), json_agg("recordId") FILTER (WHERE NOT gone) AS ids,
             json_agg("recordId") FILTER (WHERE gone) AS "evictedIds"
           FROM judged GROUP BY entity) entries) AS groups
       FROM sync_clock`,
      [
        this.scopes,
        since,
        this.limit,
        until,
        withheld.map(({ name }) => name),
        ownScope(this.caller),
      ],
    );
    return page;
  }

  /** Where the next pages end. Only the index is read, so rows that the caller's role does not pull count too. */
  async pageEnds(since: bigint, pages: number): Promise<bigint[]> {
    const ends = await this.database.query<{ stamp: string }[]>(
      `SELECT stamp FROM (
         SELECT stamp, row_number() OVER (ORDER BY stamp ROWS CURRENT ROW) AS place
         FROM (${this.rows('stamp', 'true', '$4')}) coming) placed
       WHERE place % $3 = 0 ORDER BY stamp`,
      [this.scopes, since, this.limit, pages * this.limit],
    );
    return ends.map(({ stamp }) => BigInt(stamp));
  }

  async countPages(): Promise<number> {
    const [{ count }] = await this.database.query<[{ count: number }]>(
      `SELECT count(*)::int FROM change_log WHERE ${IS_HELD}`,
      [this.scopes],
    );
    return Math.ceil(count / this.limit);
  }

  /**
   * The first rows of the scopes in $1 after the stamp in $2. PostgreSQL merges the scopes as it
   * reads them, so other people's rows cost nothing. With very many, one scan is cheaper to plan.
   */
  private rows(columns: string, where: string, limit: string): string {
    const { scopes } = this;
    const held =
      scopes && scopes.length <= MOST_SCOPES_MERGED
        ? scopes.map((_, index) => `scope = ($1::text[])[${index + 1}]`)
        : [IS_HELD];
    const first = `ORDER BY stamp LIMIT ${limit}`;
    const branches = held.map(
      (isHeld) =>
        `(SELECT ${columns} FROM change_log WHERE ${isHeld} AND stamp > $2 AND ${where} ${first})`,
    );
    return `SELECT * FROM (${branches.join(' UNION ALL ')}) found ${first}`;
  }
}
