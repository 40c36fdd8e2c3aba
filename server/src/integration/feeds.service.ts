import { Injectable } from '@nestjs/common';
import type { Fields, PullRequest } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import { cursorToStamp, stampToCursor } from '../sync/log/cursor.ts';
import { PublisherService } from '../sync/log/publisher.service.ts';
import { RecordTypes } from '../sync/record-types.ts';
import { codesOf } from './codes.ts';
import { FEEDS, type Feed } from './feeds.ts';

const MAX_LIMIT = 1000;
const MOST_ROWS_READ = 10 * MAX_LIMIT;
/** Given `entity = $1`, PostgreSQL would look for a common entity all through the log. */
const LATER_ROWS = `FROM change_log WHERE (entity, stamp) > ($1, $2) AND entity <= $1 ORDER BY entity, stamp`;

export type FeedPage = { items: Fields[]; cursor: string; more: boolean };
/** `last` is where the page stopped, or null if it reached the end of the log. */
type LogPage = { head: string; last: string | null; ids: string[] };

/** Reads the change log for one kind of record, in every scope and of any age. */
@Injectable()
export class FeedsService {
  constructor(
    private readonly database: DataSource,
    private readonly publisher: PublisherService,
    private readonly types: RecordTypes,
  ) {}

  async page(feed: Feed, request: PullRequest): Promise<FeedPage> {
    const limit = Math.min(Math.floor(request.limit ?? MAX_LIMIT), MAX_LIMIT);
    const caughtUp = await this.publisher.publish(MAX_LIMIT);
    // A record is logged once a scope, and only its last row counts. In one statement, the head
    // and the rows are of the same moment.
    const [{ head, last, ids }] = await this.database.query<[LogPage]>(
      `WITH page AS (
         SELECT "recordId", stamp FROM (SELECT * ${LATER_ROWS} LIMIT ${MOST_ROWS_READ}) l
         WHERE (
           SELECT max(other.stamp) <= l.stamp FROM change_log other
           WHERE other."recordId" = l."recordId" AND other.entity = $1 GROUP BY other."recordId")
         ORDER BY entity, stamp LIMIT $3)
       SELECT stamp AS head,
         coalesce(
           (SELECT max(stamp) FROM page HAVING count(*) = $3),
           (SELECT stamp ${LATER_ROWS} OFFSET ${MOST_ROWS_READ - 1} LIMIT 1)) AS last,
         ARRAY(SELECT "recordId" FROM page ORDER BY page.stamp) AS ids
       FROM sync_clock`,
      [FEEDS[feed].recordType, request.since ? cursorToStamp(request.since) : 0, limit],
    );
    return {
      items: await this.items(feed, ids),
      cursor: stampToCursor(BigInt(last ?? head)),
      more: last !== null || !caughtUp,
    };
  }

  /** The records as they stand, with their codes. Of one that is gone, only the id is left. */
  async items(feed: Feed, ids: string[]): Promise<Fields[]> {
    const { table, columnsSql, schema } = this.types.get('name', FEEDS[feed].recordType);
    const codes = codesOf(schema).map(({ name, sql }) => `'${name}', ${sql}`);
    const rows = await this.database.query<{ record: Fields; codes: Fields }[]>(
      `SELECT to_json(record) AS record, json_build_object(${codes.join()}) AS codes
       FROM "${table}" r, LATERAL (SELECT ${columnsSql}) record WHERE r.id = ANY($1)`,
      [ids],
    );
    const byId = new Map(rows.map((row) => [row.record.id, Object.assign(row.record, row.codes)]));
    return ids.map((id) => byId.get(id) ?? { id, deleted: true });
  }
}
