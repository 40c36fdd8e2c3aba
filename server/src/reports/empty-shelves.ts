import {
  availabilityQuestionIds,
  GAP_CAUSES,
  type GapCause,
  type ShelfGap,
} from '@shelfround/domain';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import { ifAsked, IN_TERRITORIES, listsProduct, named, PAGE, unitsOf } from './fragments.ts';
import type { Report } from './report.ts';

/** An older sighting no longer says how the shelf stands. */
const IS_RECENT = `"createdAt" > now() - interval '30 days'`;

/** Goods delivered this long before the shelf was found empty are taken to have sold out. */
const SELLS_OUT_IN = `interval '7 days'`;

const IS_AVAILABILITY = `NOT superseded AND "questionId" = ANY(:availabilityIds)`;
const SAME_SHELF = `later."customerId" = s."customerId" AND later."productId" = s."productId"`;
const IS_LATER = `(later."createdAt", later.id) > (s.at, s.id)`;

/** As in the perfect-store score, an availability answer outranks the same visit's location audit. */
const MISSING = `
  SELECT s.* FROM (
    SELECT id, "visitId", "customerId", "productId", "userId", "createdAt" AS at, true AS "isAnswer"
    FROM answer WHERE ${IS_AVAILABILITY} AND value = 'false' AND ${IS_RECENT}
    UNION ALL
    SELECT id, "visitId", "customerId", "productId", "userId", "createdAt", false
    FROM location_audit WHERE place IN ('absent', 'back_room') AND ${IS_RECENT}) s
  JOIN customer c ON c.id = s."customerId" AND NOT c.deleted
  JOIN assortment_item i ON i."assortmentId" = c."assortmentId" AND i."productId" = s."productId" AND i.status = 'mandatory'
  JOIN product p ON p.id = s."productId" AND NOT p.deleted
  WHERE ${IN_TERRITORIES} AND ${ifAsked('s."userId"', ':userId')}
    AND NOT EXISTS (SELECT FROM answer later WHERE ${SAME_SHELF} AND ${IS_AVAILABILITY} AND value <> ''
      AND (${IS_LATER} OR later."visitId" = s."visitId" AND NOT s."isAnswer"))
    AND NOT EXISTS (SELECT FROM location_audit later WHERE ${SAME_SHELF} AND ${IS_RECENT}
      AND ${IS_LATER} AND NOT (later."visitId" = s."visitId" AND s."isAnswer"))`;

/** Follows the store's latest order of the product as far as it got. `orderAt` is when it was handed over, or else taken. */
const EXPLAINED = `
  SELECT s.*, o.id AS "orderId", o.lines, o."orderAt", o.status, d."driverId", d."deliveredLines",
    CASE
      WHEN (s."visitId", s."productId") IN (SELECT "visitId", "productId" FROM location_audit
        WHERE place = 'back_room' AND ${IS_RECENT}) THEN 'not_shelved'
      WHEN o.status = 'submitted' THEN 'awaiting_confirmation'
      WHEN o.status = 'confirmed' THEN 'not_delivered'
      WHEN o.id IS NULL OR o."orderAt" < s.at - ${SELLS_OUT_IN} THEN 'not_ordered'
      WHEN d.status = 'partial'
        AND ${unitsOf('d."deliveredLines"', 's."productId"')} < ${unitsOf('o.lines', 's."productId"')} THEN 'delivered_short'
      ELSE 'not_shelved'
    END AS cause
  FROM (${MISSING}) s
  LEFT JOIN LATERAL (
    SELECT id, lines, status,
      CASE WHEN "deliveredTotal" IS NULL THEN "orderedAt" ELSE (history -> -1 ->> 'at')::timestamptz END AS "orderAt"
    FROM "order"
    WHERE "customerId" = s."customerId" AND status <> 'cancelled' AND ${listsProduct('lines', 's."productId"')}
      AND (status IN ('submitted', 'confirmed') OR "updatedAt" >= s.at - ${SELLS_OUT_IN})
    ORDER BY "orderedAt" DESC LIMIT 1) o ON true
  LEFT JOIN LATERAL (
    SELECT * FROM delivery
    WHERE o.status IN ('confirmed', 'partially_delivered') AND "orderId" = o.id AND status <> 'failed' LIMIT 1) d ON true`;

/** The rep orders and shelves, and the driver delivers. The rest, and a leaver's share, falls to the office. */
const FIXER = `coalesce((SELECT id FROM "user" WHERE active AND id = CASE g.cause
  WHEN 'awaiting_confirmation' THEN NULL WHEN 'not_delivered' THEN g."driverId" ELSE g."userId" END), :callerId)`;

async function parametersOf({ database, caller }: Report): Promise<object> {
  return {
    availabilityIds: availabilityQuestionIds(await database.manager.find(MonitoringEntity)),
    callerId: caller.id,
  };
}

export async function listGaps(report: Report): Promise<ShelfGap[]> {
  return report.rows(
    named(`
      SELECT g.id, g.at, g."visitId", g."customerId", g."userId", g."productId", g.cause,
        (SELECT name FROM product WHERE id = g."productId") AS "productName",
        fixer.id AS "fixerId", fixer.name AS "fixerName",
        CASE WHEN g.cause <> 'not_ordered' AND g."orderId" IS NOT NULL THEN json_build_object(
          'id', g."orderId", 'at', g."orderAt",
          'ordered', ${unitsOf('g.lines', 'g."productId"')},
          'delivered', CASE WHEN g.status IN ('delivered', 'partially_delivered')
            THEN ${unitsOf('coalesce(g."deliveredLines", g.lines)', 'g."productId"')} END) END AS "order"
      FROM (SELECT * FROM (${EXPLAINED}) gap WHERE ${ifAsked('cause', ':cause', 'text')} ORDER BY at DESC, id ${PAGE}) g
      JOIN "user" fixer ON fixer.id = ${FIXER}`),
    await parametersOf(report),
  );
}

export async function countGaps(report: Report): Promise<Record<GapCause, number>> {
  const counts = await report.rows<{ cause: GapCause; count: number }>(
    `SELECT cause, count(*) FROM (${EXPLAINED}) gap GROUP BY 1`,
    await parametersOf(report),
  );
  return Object.fromEntries(
    GAP_CAUSES.map((cause) => [cause, counts.find((one) => one.cause === cause)?.count ?? 0]),
  ) as Record<GapCause, number>;
}
