import { scoreStore, type StoreFindings, type Visit } from '@shelfround/domain';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import type { OpContext } from '../sync/record-type.ts';

function listOf(select: string): string {
  return `(SELECT coalesce(json_agg(found), '[]') FROM (${select}) found)`;
}

/** One round trip, since every check-out asks. Only products that can bear on the score are read. */
const FINDINGS = `SELECT
  ${listOf(`SELECT p.id, p.category, item.status FROM product p
    LEFT JOIN assortment_item item ON item."productId" = p.id AND item."assortmentId" = c."assortmentId"
    WHERE NOT p.deleted AND p.id = ANY(ARRAY(
      SELECT "productId" FROM assortment_item WHERE "assortmentId" = c."assortmentId"
      UNION SELECT "productId" FROM answer WHERE "visitId" = $1))`)} AS products,
  ${listOf(`SELECT "questionId", "productId", category, value FROM answer WHERE "visitId" = $1 ORDER BY "updatedAt"`)} AS answers,
  ${listOf(`SELECT "planogramId", score, finished FROM planogram_check WHERE "visitId" = $1`)} AS checks,
  ${listOf(`SELECT "productId", place FROM location_audit WHERE "visitId" = $1`)} AS locations,
  ${listOf(`SELECT "assetId", condition, finding FROM asset_audit WHERE "visitId" = $1`)} AS assets
  FROM customer c WHERE c.id = $2`;

/** The perfect-store score, worked out once, from what the server holds at check-out. */
export async function storeScoreOf(visit: Visit, op: OpContext<Visit>): Promise<number | null> {
  const { stored } = op;
  if (!stored || visit.status !== 'completed') return null;
  if (stored.status === 'completed') return stored.storeScore;

  const manager = await op.read();
  const [findings] = await manager.query<[StoreFindings]>(FINDINGS, [visit.id, visit.customerId]);
  const questions = (await op.all(MonitoringEntity)).flatMap((one) => one.questions);
  return scoreStore({ ...findings, questions })?.score ?? null;
}
