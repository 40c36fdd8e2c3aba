import {
  availabilityQuestionIds,
  GAP_CAUSES,
  inPeriodSql,
  type GapCause,
  type ShelfGap,
} from '@shelfround/domain';
import dayjs from 'dayjs';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import { ifAsked, IN_TERRITORIES, listing, named, unitsOf } from './fragments.ts';
import { countsOf, pageOf, rowsInParts, THROUGH_PAGE, timeParts } from './parts.ts';
import type { Report } from './report.ts';

/** An older sighting no longer says how the shelf stands. */
const RECENT_DAYS = 30;

/** Goods delivered this long before the shelf was found empty are taken to have sold out. */
const SELLS_OUT_IN = `interval '7 days'`;

const IS_AVAILABILITY = `"questionId" = ANY(:availabilityIds)`;
const IN_PERIOD = inPeriodSql('"createdAt"');
const SAME_SHELF = `later."customerId" = s."customerId" AND later."productId" = s."productId"`;
const IS_LATER = `(later."createdAt", later.id) > (s.at, s.id)`;

/** The answer `a` is its author's last word: they have not answered again, or cleared what they did. */
const STANDS = `(NOT superseded OR (
  SELECT true FROM answer WHERE "customerId" = a."customerId" AND "userId" = a."userId" AND NOT superseded
    AND "productId" = a."productId" AND value = '' AND "previousAt" = a."createdAt" LIMIT 1))`;

/** Each time that a mandatory product was found missing. */
const SIGHTINGS = `
  SELECT s.* FROM (
    SELECT id, "visitId", "customerId", "productId", "userId", "createdAt" AS at, true AS "isAnswer"
    FROM answer a WHERE ${IS_AVAILABILITY} AND value = 'false' AND ${IN_PERIOD} AND ${STANDS}
    UNION ALL
    SELECT id, "visitId", "customerId", "productId", "userId", "createdAt", false
    FROM location_audit WHERE place IN ('absent', 'back_room') AND ${IN_PERIOD}) s
  JOIN customer c ON c.id = s."customerId" AND NOT c.deleted
  JOIN assortment_item i ON i."assortmentId" = c."assortmentId" AND i."productId" = s."productId" AND i.status = 'mandatory'
  WHERE ${IN_TERRITORIES} AND ${ifAsked('s."userId"', ':userId')}
    AND s."productId" NOT IN (SELECT id FROM product WHERE deleted)`;

/**
 * As in the perfect-store score, an availability answer outranks the same visit's location audit.
 * Each `OFFSET 0` keeps PostgreSQL to this order of work, however few sightings it expects: it
 * looks up each one's store, and builds each listing here and not for every order.
 */
const MISSING = `
  SELECT s.*, ${listing('s."productId"')} AS listing FROM (${SIGHTINGS} OFFSET 0) s
  WHERE NOT EXISTS (SELECT FROM answer later WHERE ${SAME_SHELF} AND ${IS_AVAILABILITY} AND NOT superseded
      AND CASE value WHEN '' THEN later."previousAt" > s.at
        ELSE ${IS_LATER} OR later."visitId" = s."visitId" AND NOT s."isAnswer" END OFFSET 0)
    AND NOT EXISTS (SELECT FROM location_audit later WHERE ${SAME_SHELF} AND "createdAt" >= :start
      AND ${IS_LATER} AND NOT (later."visitId" = s."visitId" AND s."isAnswer") OFFSET 0)
  OFFSET 0`;

/** Follows the store's latest order of the product as far as it got. `orderAt` is when it was handed over, or else taken. */
const EXPLAINED = `
  SELECT s.*, o.id AS "orderId", o.lines, o."orderAt", o.status, d."driverId", d."deliveredLines",
    CASE
      WHEN EXISTS (SELECT FROM location_audit
        WHERE "visitId" = s."visitId" AND "productId" = s."productId" AND place = 'back_room') THEN 'not_shelved'
      WHEN o.status = 'submitted' THEN 'awaiting_confirmation'
      WHEN o.status = 'confirmed' THEN 'not_delivered'
      WHEN o.id IS NULL OR o."orderAt" < s.at - ${SELLS_OUT_IN} THEN 'not_ordered'
      WHEN d.status IS NOT DISTINCT FROM 'partial'
        AND ${unitsOf('d."deliveredLines"', 's."productId"')} < ${unitsOf('o.lines', 's."productId"')} THEN 'delivered_short'
      ELSE 'not_shelved'
    END AS cause
  FROM (${MISSING}) s
  LEFT JOIN LATERAL (
    SELECT id, lines, status,
      CASE WHEN "deliveredTotal" IS NULL THEN "orderedAt" ELSE (history -> -1 ->> 'at')::timestamptz END AS "orderAt"
    FROM "order"
    WHERE "customerId" = s."customerId" AND status <> 'cancelled' AND lines @> s.listing
      AND (status IN ('submitted', 'confirmed') OR "updatedAt" >= s.at - ${SELLS_OUT_IN})
    ORDER BY "orderedAt" DESC LIMIT 1) o ON true
  LEFT JOIN LATERAL (
    SELECT * FROM delivery
    WHERE o.status IN ('confirmed', 'partially_delivered') AND "orderId" = o.id AND status <> 'failed' LIMIT 1) d ON true`;

/** The rep orders and shelves, and the driver delivers. The rest, and a leaver's share, falls to the office. */
const FIXER = `coalesce((SELECT id FROM "user" WHERE active AND id = CASE g.cause
  WHEN 'awaiting_confirmation' THEN NULL WHEN 'not_delivered' THEN g."driverId" ELSE g."userId" END), :callerId)`;

/** Runs the query over the recent sightings, the newest part of them first. */
async function readRecent<T>(report: Report, query: string): Promise<T[]> {
  const { database, caller } = report;
  const availabilityIds = availabilityQuestionIds(await database.manager.find(MonitoringEntity));
  const recent = {
    start: dayjs().subtract(RECENT_DAYS, 'day').toISOString(),
    // Another server's clock may run a little ahead.
    end: dayjs().add(1, 'hour').toISOString(),
  };
  return rowsInParts(
    report,
    query,
    { availabilityIds, callerId: caller.id },
    timeParts(recent).reverse(),
  );
}

export async function listGaps(report: Report): Promise<ShelfGap[]> {
  const gaps = await readRecent<ShelfGap>(
    report,
    named(`
      SELECT g.id, g.at, g."visitId", g."customerId", g."userId", g."productId", g.cause,
        (SELECT name FROM product WHERE id = g."productId") AS "productName",
        fixer.id AS "fixerId", fixer.name AS "fixerName",
        CASE WHEN g.cause <> 'not_ordered' AND g."orderId" IS NOT NULL THEN json_build_object(
          'id', g."orderId", 'at', g."orderAt",
          'ordered', ${unitsOf('g.lines', 'g."productId"')},
          'delivered', CASE WHEN g.status IN ('delivered', 'partially_delivered')
            THEN ${unitsOf('coalesce(g."deliveredLines", g.lines)', 'g."productId"')} END) END AS "order"
      FROM (SELECT * FROM (${EXPLAINED}) gap WHERE ${ifAsked('cause', ':cause', 'text')} ORDER BY at DESC, id ${THROUGH_PAGE}) g
      JOIN "user" fixer ON fixer.id = ${FIXER}`),
  );
  return pageOf(gaps, report.filter);
}

export async function countGaps(report: Report): Promise<Record<GapCause, number>> {
  return countsOf(
    GAP_CAUSES,
    await readRecent(report, `SELECT cause AS value, count(*) FROM (${EXPLAINED}) gap GROUP BY 1`),
  );
}
