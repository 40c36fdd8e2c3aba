import { Injectable } from '@nestjs/common';
import { chunks, type PullPage, type PullRequest } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import { noteSync } from '../auth/note-sync.ts';
import { cursorToStamp, stampToCursor } from './log/cursor.ts';
import { LogReader, type Entries } from './log/log-reader.ts';
import { PublisherService } from './log/publisher.service.ts';
import { RecordTypes } from './record-types.ts';
import { viewOf } from './scopes.ts';
import { isVisibleSql, visibleScopes } from './visibility.ts';

const DEFAULT_LIMIT = 2000;
const MAX_LIMIT = 10_000;
/** A large page is read on several connections at once. */
const IDS_PER_QUERY = 1000;

type Loaded = { entity: string; json: string | null; removed: string[] };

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
    const since = request.since ? cursorToStamp(request.since) : 0n;
    const until = request.until ? cursorToStamp(request.until) : undefined;
    const log = new LogReader(this.database, this.types, caller, limit);

    const [caughtUp] = await Promise.all([
      this.publisher.publish(limit),
      noteSync(this.database.manager, caller),
    ]);
    const { head, epoch, last, groups } = await log.page(since, until);
    const isFull = groups?.reduce((sum, { count }) => sum + count, 0) === limit;
    // Past the caller's last row the cursor jumps to the head, so idle pulls scan nothing.
    const end = until !== undefined && until < BigInt(head) ? until : BigInt(head);
    const cursor = isFull && last ? BigInt(last) : end;
    const [pages, ahead, ...loaded] = await Promise.all([
      isFull && !request.since ? log.countPages() : undefined,
      isFull && request.ahead ? log.pageEnds(cursor, request.ahead) : undefined,
      ...(groups ?? []).map((entries) => this.load(caller, entries, asTables)),
    ]);

    const rest: Omit<PullPage, 'changes'> = {
      removed: Object.fromEntries(
        loaded
          .filter(({ removed }) => request.since && removed.length)
          .map(({ entity, removed }) => [entity, removed]),
      ),
      cursor: stampToCursor(cursor),
      more: isFull || !caughtUp || cursor < BigInt(head),
      view: viewOf(caller),
      epoch,
      pages,
      ahead: ahead?.map(stampToCursor),
      serverTime: new Date().toISOString(),
    };
    const found = loaded
      .filter(({ json }) => json)
      .map(({ entity, json }) => `"${entity}":${json}`);
    const opening = asTables ? '"changes":{},"tables"' : '"changes"';
    return `{${opening}:{${found.join()}},${JSON.stringify(rest).slice(1)}`;
  }

  /** A record that has left the caller's scopes since it was logged is held back: its eviction follows. */
  private async load(
    caller: Caller,
    { entity, ids, evictedIds }: Entries,
    asTable: boolean,
  ): Promise<Loaded> {
    const type = this.types.get('name', entity);
    const { table, columnsSql, isOldSql: isOld } = type;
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
