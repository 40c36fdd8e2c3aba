import { Refusal, type VisitReview } from '@shelfround/domain';
import { answersOfVisit } from './answers.ts';
import { ifAsked, IN_TERRITORIES } from './fragments.ts';
import { photosOfVisit } from './photos.ts';
import type { Report } from './report.ts';

function listOf(query: string): string {
  return `ARRAY(SELECT to_json(one) FROM (${query}) one)`;
}

const CHECKS = `
  SELECT k.id, p.name, k.score, k.finished, k.lat, k.lng, ARRAY(
    SELECT DISTINCT product.name
    FROM jsonb_to_recordset(k."slotResults") AS mark("slotId" text, compliant boolean)
    JOIN jsonb_to_recordset(p.slots) AS slot(id text, "productId" uuid) ON slot.id = mark."slotId"
    JOIN product ON product.id = slot."productId" WHERE NOT mark.compliant ORDER BY 1) AS "wrongProducts"
  FROM planogram_check k JOIN planogram p ON p.id = k."planogramId" WHERE k."visitId" = v.id`;

const LOCATIONS = `
  SELECT l.*, p.name AS "productName" FROM location_audit l JOIN product p ON p.id = l."productId"
  WHERE l."visitId" = v.id ORDER BY p.name`;

const ASSETS = `
  SELECT a.*, t.type FROM asset_audit a LEFT JOIN trade_asset t ON t.id = a."assetId"
  WHERE a."visitId" = v.id ORDER BY a."createdAt"`;

/** A document's visit is not checked on arrival, so its customer must match too. */
const OF_VISIT = `"customerId" = v."customerId" AND "visitId" = v.id`;

const DOCUMENTS = `
  SELECT 'order' AS kind, id, number, total AS amount, "orderedAt" AS at, lat, lng FROM "order" WHERE ${OF_VISIT}
  UNION ALL SELECT 'return', id, number, amount, "returnedAt", lat, lng FROM "return" WHERE ${OF_VISIT}
  UNION ALL SELECT 'payment', "collectionId", min(number), sum(amount), min("receivedAt"), min(lat), min(lng)
    FROM payment WHERE ${OF_VISIT} GROUP BY "collectionId"
  ORDER BY at`;

/** A visit that the caller may not see is answered like one that does not exist. */
export async function reviewVisit(report: Report, visitId: string): Promise<VisitReview> {
  const [review] = await report.rows<Omit<VisitReview, 'answers' | 'photos'>>(
    `SELECT to_json(v) AS visit, u.name AS "userName",
       json_build_object('id', c.id, 'name', c.name, 'lat', c.lat, 'lng', c.lng) AS customer,
       ${listOf('SELECT * FROM activity_step WHERE "visitId" = v.id ORDER BY "order"')} AS steps,
       ${listOf(CHECKS)} AS checks, ${listOf(LOCATIONS)} AS locations,
       ${listOf(ASSETS)} AS assets, ${listOf(DOCUMENTS)} AS documents
     FROM visit v JOIN customer c ON c.id = v."customerId" JOIN "user" u ON u.id = v."userId"
     WHERE v.id = :visitId AND ${IN_TERRITORIES} AND ${ifAsked('v."userId"', ':userId')}`,
    { visitId },
  );
  if (!review) throw new Refusal('not_found', 'This visit is not on the server.', 404);
  const [answers, photos] = await Promise.all([
    answersOfVisit(report, visitId),
    photosOfVisit(report, { visitId, customerId: review.customer.id }),
  ]);
  return { ...review, answers, photos };
}
