import {
  distributionQuery,
  PRESENCES,
  type DistributionPair,
  type Presence,
} from '@shelfround/domain';
import { ifAsked } from './fragments.ts';
import { DIALECT, dialectParameters } from './kpi-dialect.ts';
import { memberAsked } from './members.ts';
import { countsOf, pageOf, rowsInParts, territoryParts, THROUGH_PAGE } from './parts.ts';
import type { Report } from './report.ts';

const PAIRS = distributionQuery(DIALECT);

/** A person's pairs are those of their territories, whoever answered. */
async function readPairs<T>(report: Report, query: string): Promise<T[]> {
  const { territoryIds } = await memberAsked(report);
  return rowsInParts(report, query, await dialectParameters(report), territoryParts(territoryIds));
}

export async function listPairs(report: Report): Promise<DistributionPair[]> {
  const pairs = await readPairs<DistributionPair>(
    report,
    `SELECT "customerId" || ' ' || "productId" AS id, page.* FROM (
       SELECT "customerId", c.name AS "customerName", "productId", p.name AS "productName", presence
       FROM (${PAIRS}) pair JOIN customer c ON c.id = "customerId" JOIN product p ON p.id = "productId"
       WHERE ${ifAsked('presence', ':presence', 'text')} ORDER BY c.name, c.id, p.name, p.id ${THROUGH_PAGE}) page`,
  );
  return pageOf(pairs, report.filter);
}

export async function countPairs(report: Report): Promise<Record<Presence, number>> {
  return countsOf(
    PRESENCES,
    await readPairs(report, `SELECT presence AS value, count(*) FROM (${PAIRS}) pair GROUP BY 1`),
  );
}
