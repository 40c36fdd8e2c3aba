import {
  kpiVisitQueries,
  VISIT_TIME_SQL,
  type ReportedVisit,
  type StoreScores,
} from '@shelfround/domain';
import { daysAsked } from './days.ts';
import { IN_TERRITORIES, LINEAGE, named, PAGE, whereAsked } from './fragments.ts';
import { DIALECT, dialectParameters } from './kpi-dialect.ts';
import type { Report } from './report.ts';

const BEHIND_KPI = kpiVisitQueries(DIALECT);

/** Each store counts once, with its latest score in the period. */
const LATEST_SCORES = `
  SELECT DISTINCT ON (v."customerId") v.id, ${VISIT_TIME_SQL} AS at, v."customerId", v."userId",
    v."storeScore" AS score, c."territoryId"
  FROM visit v ${whereAsked('v', VISIT_TIME_SQL)} AND v."storeScore" IS NOT NULL AND NOT c.deleted
  ORDER BY v."customerId", at DESC, v.id`;

function visitsAsked({ from, to, kpi, userId }: Report['filter']): string {
  if (kpi === 'perfect_store' && !userId)
    return `SELECT id AS "visitId", "customerId", at, score AS points FROM (${LATEST_SCORES}) latest`;
  if (kpi) return BEHIND_KPI[kpi];
  // Visits not yet begun show only in a single day's list: elsewhere next week's plan would bury the rest.
  return `SELECT v.id AS "visitId", "customerId", ${VISIT_TIME_SQL} AS at, NULL AS points
    FROM visit v ${whereAsked('v', VISIT_TIME_SQL)} AND ${from === to ? 'true' : `v.status <> 'planned'`}`;
}

export async function listVisits(report: Report): Promise<ReportedVisit[]> {
  return report.rows(
    named(`SELECT v.id, at, v."customerId", v."userId", status, "storeScore", flags, points FROM (
        SELECT "visitId", at, points FROM (${visitsAsked(report.filter)}) asked
        LEFT JOIN customer c ON c.id = "customerId" WHERE ${IN_TERRITORIES} ORDER BY at DESC, "visitId" ${PAGE}) page
      JOIN visit v ON v.id = "visitId"`),
    {
      ...(await dialectParameters(report)),
      ...(report.filter.kpi === 'visits' && daysAsked(report)),
    },
  );
}

/** Lists the territories with scored stores of their own. As everywhere, each includes those inside it. */
export async function storeScores({ rows }: Report): Promise<StoreScores> {
  const worst = named(
    `SELECT id, at, "customerId", "userId", score FROM latest ORDER BY score, id ${PAGE}`,
    'w.score, w.id',
  );
  const [scores] = await rows<StoreScores>(`
    WITH latest AS (${LATEST_SCORES})
    SELECT ARRAY(SELECT to_json(store) FROM (${worst}) store) AS worst,
      ARRAY(SELECT json_build_object('id', t.id, 'name', t.name, 'score', avg(score), 'stores', count(*))
        FROM latest JOIN ${LINEAGE} ON lineage.id = "territoryId" JOIN territory t ON t.id = "topId"
        WHERE t.id IN (SELECT "territoryId" FROM latest) GROUP BY t.id ORDER BY avg(score), t.name) AS territories`);
  return scores as StoreScores;
}
