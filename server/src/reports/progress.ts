import {
  salesSql,
  VISIT_TIME_SQL,
  type MemberProgress,
  type ReportedStop,
} from '@shelfround/domain';
import { ifAsked, IN_TEAM, IN_TERRITORIES, named, PAGE, whereAsked } from './fragments.ts';
import type { Report } from './report.ts';

/** A phone last heard from this long before its user's newest is taken to be retired. */
const RETIRED_AFTER = `interval '30 days'`;

const STOPS = `
  SELECT 'visit' AS kind, v.id, v."userId", v."customerId", ${VISIT_TIME_SQL} AS at,
    CASE v.status WHEN 'completed' THEN 'done' WHEN 'skipped' THEN 'missed' ELSE 'open' END AS outcome,
    CASE v.status WHEN 'in_progress' THEN c.name END AS "nowAt"
  FROM visit v ${whereAsked('v', VISIT_TIME_SQL)}
  UNION ALL
  SELECT 'delivery', d.id, d."driverId", d."customerId", coalesce(d."deliveredAt", d."updatedAt"),
    CASE WHEN d.status IN ('delivered', 'partial') THEN 'done' WHEN d.status = 'failed' THEN 'missed' ELSE 'open' END,
    NULL
  FROM delivery d LEFT JOIN customer c ON c.id = d."customerId"
  WHERE ${IN_TERRITORIES} AND d.date BETWEEN :from AND :to AND NOT d."calledOff"
    AND d."driverId" = ANY(ARRAY(SELECT id FROM "user" WHERE role = 'driver' AND ${ifAsked('id', ':userId')}))`;

export function listStops({ rows }: Report): Promise<ReportedStop[]> {
  return rows(
    named(`SELECT kind, id, "userId", "customerId", at, outcome FROM (${STOPS}) stop
      WHERE ${ifAsked('outcome', ':outcome', 'text')} ORDER BY at DESC, id ${PAGE}`),
  );
}

/** The team, and anyone else with work here, so that the rows add up. Reps first, the furthest behind on top. */
export function teamProgress({ rows }: Report): Promise<MemberProgress[]> {
  return rows(`
    WITH round AS (
      SELECT "userId", count(*) AS stops, count(*) FILTER (WHERE outcome = 'done') AS done,
        count(*) FILTER (WHERE outcome = 'missed') AS missed, max("nowAt") AS "nowAt"
      FROM (${STOPS}) stop GROUP BY 1),
    sold AS (SELECT s."userId", sum(amount) AS sales FROM (${salesSql()}) s ${whereAsked('s', 's.at')} GROUP BY 1)
    SELECT u.id, u.name, u.role, coalesce(stops, 0) AS stops, coalesce(done, 0) AS done,
      coalesce(missed, 0) AS missed, coalesce(sales, 0) AS sales, "nowAt", ${IN_TEAM} AS "inTeam",
      ARRAY(
        SELECT json_build_object('name', "deviceName", 'syncedAt', "syncedAt") FROM installation
        WHERE "userId" = u.id AND ${IN_TEAM}
          AND "syncedAt" > (SELECT max("syncedAt") FROM installation WHERE "userId" = u.id) - ${RETIRED_AFTER}
        ORDER BY "syncedAt" DESC) AS phones
    FROM "user" u LEFT JOIN round ON round."userId" = u.id LEFT JOIN sold ON sold."userId" = u.id
    WHERE u.active AND ${IN_TEAM} AND u.role IN ('rep', 'driver', 'warehouse') OR stops > 0 OR sales <> 0
    ORDER BY u.role <> 'rep', done::float / stops, u.name`);
}
