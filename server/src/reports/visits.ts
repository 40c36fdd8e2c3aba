import { VISIT_TIME_SQL, type ReportedVisit, type StoreScores } from '@shelfround/domain';
import { named, PAGE, whereAsked } from './fragments.ts';
import type { Report } from './report.ts';

/** Visits not yet begun show only in a single day's list: elsewhere next week's plan would bury the rest. */
export function listVisits({ rows, filter }: Report): Promise<ReportedVisit[]> {
  const isListed = filter.from === filter.to ? 'true' : `v.status <> 'planned'`;
  return rows(
    named(`SELECT v.id, ${VISIT_TIME_SQL} AS at, v."customerId", v."userId", v.status, v."storeScore", v.flags
      FROM visit v ${whereAsked('v', VISIT_TIME_SQL)} AND ${isListed} ORDER BY at DESC, v.id ${PAGE}`),
  );
}

/** Each store counts once, with its latest score in the period. */
export async function storeScores({ rows }: Report): Promise<StoreScores> {
  const worst = named(
    `SELECT id, at, "customerId", "userId", score FROM latest ORDER BY score, id ${PAGE}`,
    'w.score, w.id',
  );
  const [scores] = await rows<StoreScores>(`
    WITH latest AS (
      SELECT DISTINCT ON (v."customerId") v.id, ${VISIT_TIME_SQL} AS at, v."customerId", v."userId",
        v."storeScore" AS score, c."territoryId"
      FROM visit v ${whereAsked('v', VISIT_TIME_SQL)} AND v."storeScore" IS NOT NULL AND NOT c.deleted
      ORDER BY v."customerId", at DESC, v.id)
    SELECT ARRAY(SELECT to_json(store) FROM (${worst}) store) AS worst,
      ARRAY(SELECT json_build_object('id', t.id, 'name', t.name, 'score', avg(score), 'stores', count(*))
        FROM latest JOIN territory t ON t.id = "territoryId" GROUP BY t.id ORDER BY avg(score), t.name) AS territories`);
  return scores as StoreScores;
}
