import { Injectable } from '@nestjs/common';
import { chunks, HISTORY_DAYS, type PullPage, type PullRequest } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import { noteSync } from '../auth/note-sync.ts';
import { cursorToStamp, stampToCursor } from './log/cursor.ts';
import { PublisherService } from './log/publisher.service.ts';
import { RecordTypes } from './record-types.ts';
import { heldScopes, ownScope, viewOf } from './scopes.ts';
import { isPulledBy, isVisibleSql, visibleScopes } from './visibility.ts';

const DEFAULT_LIMIT = 2000;
const MAX_LIMIT = 10_000;
/** A large page is read on several connections at once. */
const IDS_PER_QUERY = 1000;
const MOST_SCOPES_MERGED = 40;

type Entries = { entity: string; count: number; ids: string[] | null; evictedIds: string[] | null };
type LogPage = {
  head: string;
  epoch: string;
  last: string | null;
  /** The last stamp of the following page, if that one is full. */
  nextLast: string | null;
  groups: Entries[] | null;
};
type Loaded = { entity: string; json: string | null; removed: string[] };

/** Whether a row of the log is for the caller, whose audience is in $1, $2 and $3. */
function isForCaller(
  alias: string,
  isHeld = `$1::text[] IS NULL OR ${alias}.scope = ANY($1)`,
): string {
  return `(${isHeld}) AND (${alias}.entity <> ALL($2) OR ${alias}.scope = $3)`;
}

/**
 * The caller's rows after the stamp in $4, at most two pages of $5 a scope. PostgreSQL merges the
 * scopes as it reads them, so other people's rows cost nothing. With very many, one scan is cheaper
 * to plan.
 */
function rowsFor([scopes]: unknown[]): string {
  const isFew = Array.isArray(scopes) && scopes.length <= MOST_SCOPES_MERGED;
  const held = isFew
    ? scopes.map((_, index) => `l.scope = ($1::text[])[${index + 1}]`)
    : [undefined];
  const branches = held.map(
    (isHeld) =>
      `(SELECT * FROM change_log l WHERE stamp > $4 AND ${isForCaller('l', isHeld)} ORDER BY stamp LIMIT 2 * $5)`,
  );
  return `(${branches.join(' UNION ALL ')}) found`;
}

@Injectable()
export class PullService {
  constructor(
    private readonly database: DataSource,
    private readonly publisher: PublisherService,
    private readonly types: RecordTypes,
  ) {}

  /** A page as JSON text. The records' JSON comes from PostgreSQL and is never parsed here. */
  async pull(caller: Caller, request: PullRequest): Promise<string> {
    const limit = Math.min(Math.floor(request.limit ?? DEFAULT_LIMIT), MAX_LIMIT);
    const asTables = request.format === 'tables';
    const withheld = this.types.all
      .filter((type) => !isPulledBy(type, caller))
      .map(({ name }) => name);
    const audience = [heldScopes(caller), withheld, ownScope(caller)];

    const [caughtUp] = await Promise.all([
      this.publisher.publish(limit),
      noteSync(this.database.manager, caller),
    ]);
    const { head, epoch, last, nextLast, groups } = await this.readLog(
      audience,
      request.since,
      limit,
    );
    const isFull = groups?.reduce((sum, { count }) => sum + count, 0) === limit;
    const [total, ...loaded] = await Promise.all([
      isFull && !request.since ? this.countLog(audience) : undefined,
      ...(groups ?? []).map((entries) => this.load(caller, entries, asTables)),
    ]);

    const rest: Omit<PullPage, 'changes'> = {
      removed: Object.fromEntries(
        loaded
          .filter(({ removed }) => request.since && removed.length)
          .map(({ entity, removed }) => [entity, removed]),
      ),
      // Past the caller's last row the cursor jumps to the head, so idle pulls scan nothing.
      cursor: stampToCursor(BigInt(isFull && last ? last : head)),
      more: isFull || !caughtUp,
      view: viewOf(caller),
      epoch,
      pages: total && Math.ceil(total / limit),
      nextCursor: nextLast ? stampToCursor(BigInt(nextLast)) : undefined,
      serverTime: new Date().toISOString(),
    };
    const found = loaded
      .filter(({ json }) => json)
      .map(({ entity, json }) => `"${entity}":${json}`);
    const opening = asTables ? '"changes":{},"tables"' : '"changes"';
    return `{${opening}:{${found.join()}},${JSON.stringify(rest).slice(1)}`;
  }

  /** One statement, so that the head and the rows are of the same moment. */
  private async readLog(
    audience: unknown[],
    since: string | undefined,
    limit: number,
  ): Promise<LogPage> {
    const [page] = await this.database.query<[LogPage]>(
      `WITH two_pages AS (
         SELECT entity, "recordId", stamp, evicted FROM ${rowsFor(audience)} ORDER BY stamp LIMIT 2 * $5
       ), page AS (
         SELECT * FROM two_pages ORDER BY stamp LIMIT $5
       ), judged AS (
         SELECT entity, "recordId", evicted AND (
           SELECT bool_and(other.evicted) FROM change_log other
           WHERE other."recordId" = page."recordId" AND other.entity = page.entity AND ${isForCaller('other')}) AS gone
         FROM page)
       SELECT stamp AS head, epoch, (SELECT max(stamp) FROM page) AS last,
         (SELECT max(stamp) FROM two_pages HAVING count(*) = 2 * $5) AS "nextLast", (
         SELECT json_agg(entries) FROM (
           SELECT entity, count(*), json_agg("recordId") FILTER (WHERE NOT gone) AS ids,
             json_agg("recordId") FILTER (WHERE gone) AS "evictedIds"
           FROM judged GROUP BY entity) entries) AS groups
       FROM sync_clock`,
      [...audience, since ? cursorToStamp(since) : 0, limit],
    );
    return page;
  }

  private async countLog([scopes]: unknown[]): Promise<number> {
    const [{ count }] = await this.database.query<[{ count: number }]>(
      `SELECT count(*)::int FROM change_log WHERE $1::text[] IS NULL OR scope = ANY($1)`,
      [scopes],
    );
    return count;
  }

  /** A record that has left the caller's scopes since it was logged is held back: its eviction follows. */
  private async load(
    caller: Caller,
    { entity, ids, evictedIds }: Entries,
    asTable: boolean,
  ): Promise<Loaded> {
    const type = this.types.get('name', entity);
    const { table, columnsSql, closedWhen = 'false', outdatedWhen = 'false' } = type;
    const isOld = `(${outdatedWhen}) OR (${closedWhen}) AND r."updatedAt" < now() - interval '${type.keptDays ?? HISTORY_DAYS} days'`;
    const row = asTable ? type.tableRowSql : 'row_to_json(record)';
    const parts = await Promise.all(
      chunks([...new Set(ids)], IDS_PER_QUERY).map((part) =>
        this.database.query<[{ json: string | null; oldIds: string[] | null }]>(
          `SELECT string_agg(${row}::text, ',') FILTER (WHERE NOT (${isOld})) AS json,
         array_agg(r.id) FILTER (WHERE ${isOld}) AS "oldIds"
       FROM "${table}" r, LATERAL (SELECT ${columnsSql}) record WHERE ${isVisibleSql(type, caller)}`,
          [JSON.stringify(part), visibleScopes(type, caller)],
        ),
      ),
    );
    const rows = parts.flatMap(([part]) => part.json ?? []).join();
    const fields = JSON.stringify(Object.keys(type.schema.shape));
    return {
      entity,
      json: rows && (asTable ? `{"fields":${fields},"rows":[${rows}]}` : `[${rows}]`),
      removed: [
        ...new Set([...(evictedIds ?? []), ...parts.flatMap(([part]) => part.oldIds ?? [])]),
      ],
    };
  }
}
