import { Injectable } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import { DataSource, type EntityManager } from 'typeorm';
import { RecordTypes } from '../record-types.ts';
import { retentionStart } from '../retention.service.ts';
import { ARCHIVE, IS_FOR_PHONES } from './change-log.entity.ts';
import { cursorToStamp } from './cursor.ts';

const ROWS_PER_ROUND = 2000;

type Rows = { entity: string; ids: string[]; last: string };

/**
 * Leaves each record that has left every phone one row in the change log, which only feeds read.
 * So a pull from the start costs what a phone holds, however long the company's history.
 */
@Injectable()
export class ArchiveService {
  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
  ) {}

  @Timeout(0)
  catchUp(): Promise<void> {
    return this.archiveOld();
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async archiveOld(): Promise<void> {
    const before = cursorToStamp(retentionStart());
    let after: string | undefined = '0';
    while (after) {
      const stamps: unknown[] = [after, before];
      after = await this.database.transaction((manager) => this.round(manager, stamps));
    }
  }

  /** Takes the first rows between two stamps, and gives the last one's. */
  private async round(manager: EntityManager, stamps: unknown[]): Promise<string | undefined> {
    // The publisher's lock, so that no record is stamped anew between the two statements.
    await manager.query('SELECT FROM sync_clock FOR UPDATE');
    const groups = await manager.query<Rows[]>(
      `SELECT entity, array_agg("recordId") AS ids, max(max(stamp)) OVER () AS last FROM (
         SELECT * FROM change_log WHERE ${IS_FOR_PHONES} AND NOT evicted AND stamp > $1 AND stamp < $2
         ORDER BY stamp LIMIT ${ROWS_PER_ROUND}) oldest
       GROUP BY entity`,
      stamps,
    );
    for (const { entity, ids } of groups) {
      const { table, isGivenSql, isOldSql } = this.types.get('name', entity);
      // Given a bare `entity = $2`, PostgreSQL may read all that entity's rows.
      await manager.query(
        `WITH taken AS (
           DELETE FROM change_log WHERE NOT evicted AND entity || '' = $2 AND "recordId" = ANY(ARRAY(
             SELECT r.id::text FROM "${table}" r WHERE ${isGivenSql} AND ${isOldSql}))
           RETURNING *)
         INSERT INTO change_log ("recordId", entity, scope, stamp, evicted)
         SELECT "recordId", $2, '${ARCHIVE}', max(stamp), false FROM taken GROUP BY 1
         ON CONFLICT ("recordId", entity, scope) DO UPDATE SET stamp = excluded.stamp, evicted = false`,
        [JSON.stringify(ids), entity],
      );
    }
    return groups[0]?.last;
  }
}
