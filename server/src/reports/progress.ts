import { SALES_SQL, VISIT_TIME_SQL, type MemberProgress } from '@shelfround/domain';
import { IN_TEAM, IN_TERRITORIES, whereAsked } from './fragments.ts';
import type { Report } from './report.ts';

/** A phone last heard from this long before its user's newest is taken to be retired. */
const RETIRED_AFTER = `interval '30 days'`;

/** Reps first, and of those the furthest behind. */
export function teamProgress({ rows }: Report): Promise<MemberProgress[]> {
  return rows(`
    WITH stop AS (
      SELECT v."userId", v.status = 'completed' AS "isDone", v.status = 'skipped' AS "isMissed",
        CASE v.status WHEN 'in_progress' THEN c.name END AS "nowAt"
      FROM visit v ${whereAsked('v', VISIT_TIME_SQL)}
      UNION ALL
      SELECT d."driverId", d.status IN ('delivered', 'partial'), d.status = 'failed', NULL
      FROM delivery d JOIN customer c ON c.id = d."customerId"
      WHERE ${IN_TERRITORIES} AND d.date BETWEEN :from AND :to AND NOT d."calledOff"
        AND d."driverId" = ANY(ARRAY(SELECT id FROM "user" WHERE role = 'driver'))),
    round AS (
      SELECT "userId", count(*) AS stops, count(*) FILTER (WHERE "isDone") AS done,
        count(*) FILTER (WHERE "isMissed") AS missed, max("nowAt") AS "nowAt"
      FROM stop GROUP BY 1),
    sold AS (SELECT s."userId", sum(amount) AS sales FROM (${SALES_SQL}) s ${whereAsked('s', 's.at')} GROUP BY 1)
    SELECT u.id, u.name, u.role, coalesce(stops, 0) AS stops, coalesce(done, 0) AS done,
      coalesce(missed, 0) AS missed, coalesce(sales, 0) AS sales, "nowAt",
      ARRAY(
        SELECT json_build_object('name', "deviceName", 'syncedAt', "syncedAt") FROM installation
        WHERE "userId" = u.id
          AND "syncedAt" > (SELECT max("syncedAt") FROM installation WHERE "userId" = u.id) - ${RETIRED_AFTER}
        ORDER BY "syncedAt" DESC) AS phones
    FROM "user" u LEFT JOIN round ON round."userId" = u.id LEFT JOIN sold ON sold."userId" = u.id
    WHERE u.active AND ${IN_TEAM} AND (u.role IN ('rep', 'driver', 'warehouse') OR stops > 0)
    ORDER BY u.role <> 'rep', done::float / stops, u.name`);
}
