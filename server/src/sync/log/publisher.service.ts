import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Mutex } from 'async-mutex';
import { DataSource, type EntityManager } from 'typeorm';
import { RecordTypes, type KnownType } from '../record-types.ts';

const RECORDS_PER_ROUND = 500;

type Move = { id: string; leftScope: string | null };
type Notes = { tableName: string; ids: string[]; moves: Move[] | null };

function columnsOf(moves: Move[]): unknown[] {
  return [moves.map(({ id }) => id), moves.map(({ leftScope }) => leftScope)];
}

/**
 * Turns committed notes into the change log. Stamping after commit is what lets a cursor miss
 * nothing: a stamp taken at write time can commit after a reader has passed it.
 */
@Injectable()
export class PublisherService {
  /** Callers queue here, not on the clock's lock, where each would hold a connection. */
  private readonly turn = new Mutex();

  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
  ) {}

  /** Publishes about `limit` records at most. True if all that was committed before the call is in the log. */
  async publish(limit: number): Promise<boolean> {
    for (let taken = 0; taken <= limit; taken += RECORDS_PER_ROUND) {
      if ((await this.turn.runExclusive(() => this.round())) < RECORDS_PER_ROUND) return true;
    }
    return false;
  }

  @Interval(1000)
  async keepUp(): Promise<void> {
    if (!this.turn.isLocked()) await this.publish(Infinity);
  }

  /** The table is all dead rows between rounds, faster than autovacuum comes by. */
  @Interval(30_000)
  async vacuum(): Promise<void> {
    await this.database.query('VACUUM (SKIP_LOCKED, TRUNCATE false) change_note');
  }

  private async round(): Promise<number> {
    const waiting = await this.database.query<unknown[]>(
      'SELECT id FROM change_note ORDER BY id LIMIT 1',
    );
    if (waiting.length === 0) return 0;

    return this.database.transaction(async (manager) => {
      await manager.query(
        'UPDATE sync_clock SET stamp = greatest(stamp, extract(epoch FROM clock_timestamp()) * 1e6)',
      );
      const groups = await manager.query<Notes[]>(
        `WITH RECURSIVE oldest (id, records) AS (
           SELECT 0::bigint, 0 UNION ALL
           SELECT next.id, records + cardinality("recordIds") FROM oldest, LATERAL (
             SELECT * FROM change_note WHERE id > oldest.id ORDER BY id LIMIT 1) next
           WHERE records < $1
         ), taken AS (
           DELETE FROM change_note WHERE id = ANY(ARRAY(SELECT id FROM oldest)) RETURNING *)
         SELECT "tableName", array_agg("recordId") AS ids,
           json_agg(json_build_object('id', "recordId", 'leftScope', "leftScope")) FILTER (WHERE moved) AS moves
         FROM taken, unnest("recordIds") "recordId" GROUP BY "tableName" ORDER BY min(id)`,
        [RECORDS_PER_ROUND],
      );
      for (const { tableName, ids, moves } of groups) {
        await this.stamp(manager, this.types.get('table', tableName), ids, moves ?? []);
        if (moves) await this.stampFollowers(manager, tableName, moves);
      }
      return groups.reduce((count, { ids }) => count + ids.length, 0);
    });
  }

  private async stampFollowers(
    manager: EntityManager,
    table: string,
    moves: Move[],
  ): Promise<void> {
    for (const type of this.types.all) {
      for (const { follows } of type.scopes) {
        if (follows?.table !== table) continue;
        const followers = await manager.query<Move[]>(
          `SELECT r.id, "leftScope" FROM unnest($1::uuid[], $2::text[]) move(id, "leftScope")
           JOIN "${type.table}" r ON r."${follows.column}" = move.id`,
          columnsOf(moves),
        );
        const ids = followers.map(({ id }) => id);
        if (ids.length > 0) await this.stamp(manager, type, ids, followers);
      }
    }
  }

  /** Stamps each record into the scopes that it has now, and evicts it from those that it had. */
  private async stamp(
    manager: EntityManager,
    type: KnownType,
    ids: string[],
    moves: Move[],
  ): Promise<void> {
    await manager.query(
      `WITH present AS (
         SELECT DISTINCT r.id::text AS id, scope
         FROM "${type.table}" r, unnest(${type.scopesSql}) AS scope
         WHERE r.id = ANY($2) AND scope IS NOT NULL
       ), logged AS MATERIALIZED (
         -- Apart, or an entity that the statistics think rare would have all its rows read.
         SELECT * FROM change_log WHERE "recordId" = ANY($3)
       ), departed AS (
         SELECT "recordId", scope FROM logged WHERE entity = $1 AND NOT evicted
         UNION SELECT * FROM unnest($4::text[], $5::text[]) move(id, scope) WHERE scope IS NOT NULL
         EXCEPT TABLE present
       ), stamped AS (
         INSERT INTO change_log (entity, "recordId", scope, evicted, stamp)
         SELECT $1, entry.*, (SELECT stamp FROM sync_clock) + row_number() OVER (ORDER BY id)
         FROM (SELECT *, false FROM present UNION ALL SELECT *, true FROM departed) entry
         ON CONFLICT ("recordId", entity, scope) DO UPDATE SET evicted = excluded.evicted, stamp = excluded.stamp
         RETURNING 1)
       UPDATE sync_clock SET stamp = stamp + (SELECT count(*) FROM stamped)`,
      [type.name, ids, ids, ...columnsOf(moves)],
    );
  }
}
