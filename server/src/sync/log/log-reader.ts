import type { DataSource } from 'typeorm';
import type { Caller } from '../../auth/caller.ts';
import type { RecordTypes } from '../record-types.ts';
import { heldScopes, ownScope } from '../scopes.ts';
import { isPulledBy } from '../visibility.ts';
import { IS_FOR_PHONES } from './change-log.entity.ts';

const MOST_SCOPES_MERGED = 40;

// $1 is the caller's scopes, $2 the entities that their role pulls only from their own, and $3 that scope.
const IS_HELD = `($1::text[] IS NULL OR scope = ANY($1)) AND ${IS_FOR_PHONES}`;
const IS_PULLED = '(entity <> ALL($2) OR scope = $3)';

export type Entries = {
  entity: string;
  count: number;
  ids: string[] | null;
  evictedIds: string[] | null;
};
type LogPage = { head: string; epoch: string; last: string | null; groups: Entries[] | null };

/** One caller's part of the change log, in pages of `limit` rows. */
export class LogReader {
  private readonly audience: [scopes: string[] | null, withheld: string[], ownScope: string];

  constructor(
    private readonly database: DataSource,
    types: RecordTypes,
    caller: Caller,
    private readonly limit: number,
  ) {
    const withheld = types.all.filter((type) => !isPulledBy(type, caller)).map(({ name }) => name);
    this.audience = [heldScopes(caller), withheld, ownScope(caller)];
  }

  /** One statement, so that the head and the rows are of the same moment. */
  async page(since: bigint, until: bigint | undefined): Promise<LogPage> {
    const [page] = await this.database.query<[LogPage]>(
      `WITH page AS (${this.rows('stamp, entity, "recordId", evicted', '($6::bigint IS NULL OR stamp <= $6)')}),
       judged AS (
         SELECT entity, "recordId", evicted AND (
           SELECT bool_and(evicted) FROM change_log
           WHERE "recordId" = page."recordId" AND entity = page.entity AND ${IS_HELD} AND ${IS_PULLED}) AS gone
         FROM page)
       SELECT stamp AS head, epoch, (SELECT max(stamp) FROM page) AS last, (
         SELECT json_agg(entries) FROM (
           SELECT entity, count(*), json_agg("recordId") FILTER (WHERE NOT gone) AS ids,
             json_agg("recordId") FILTER (WHERE gone) AS "evictedIds"
           FROM judged GROUP BY entity) entries) AS groups
       FROM sync_clock`,
      [...this.audience, since, this.limit, until],
    );
    return page;
  }

  /** The last stamp of each of the next pages, while they are full. */
  async pageEnds(since: bigint, pages: number): Promise<bigint[]> {
    const ends = await this.database.query<{ stamp: string }[]>(
      `SELECT stamp FROM (
         SELECT stamp, row_number() OVER (ORDER BY stamp ROWS CURRENT ROW) AS place
         FROM (${this.rows('stamp')}) coming) placed
       WHERE place % $6 = 0 ORDER BY stamp`,
      [...this.audience, since, pages * this.limit, this.limit],
    );
    return ends.map(({ stamp }) => BigInt(stamp));
  }

  async countPages(): Promise<number> {
    const counts = this.heldConditions().map(
      (isHeld) => `(SELECT count(*) FROM change_log WHERE ${isHeld} AND ${IS_PULLED})`,
    );
    const [{ count }] = await this.database.query<[{ count: string }]>(
      `SELECT ${counts.join(' + ')} AS count`,
      this.audience,
    );
    return Math.ceil(Number(count) / this.limit);
  }

  /** The first $5 rows after the stamp in $4. */
  private rows(columns: string, where = 'true'): string {
    const branches = this.heldConditions().map(
      (isHeld) => `(SELECT ${columns} FROM change_log
        WHERE ${isHeld} AND ${IS_PULLED} AND stamp > $4 AND ${where} ORDER BY stamp LIMIT $5)`,
    );
    return `SELECT * FROM (${branches.join(' UNION ALL ')}) found ORDER BY stamp LIMIT $5`;
  }

  /** Each scope is read apart, so other people's rows cost nothing. With very many, one scan is cheaper to plan. */
  private heldConditions(): string[] {
    const [scopes] = this.audience;
    return scopes && scopes.length <= MOST_SCOPES_MERGED
      ? scopes.map((_, index) => `scope = ($1::text[])[${index + 1}]`)
      : [IS_HELD];
  }
}
