import type { ReportedPhoto, VisitReview } from '@shelfround/domain';
import { named, PAGE, whereAsked } from './fragments.ts';
import type { Report } from './report.ts';

/** The tables of what is made during a visit and can own a photo. */
const VISIT_WORK = [
  'answer',
  'planogram_check',
  'location_audit',
  'asset_audit',
  'activity_step',
  'return',
];

/** Signatures and the planograms' own pictures are images too, but not of a store. */
const IS_PHOTO = `f.uploaded AND NOT f.deleted AND f.mime LIKE 'image/%'
  AND f."ownerType" NOT IN ('delivery', 'planogram')`;

export function listPhotos({ rows }: Report): Promise<ReportedPhoto[]> {
  const visitIds = VISIT_WORK.map(
    (table) => `(SELECT "visitId" FROM "${table}" WHERE id = f."ownerId")`,
  );
  return rows(
    named(`SELECT f.id, f."createdAt" AS at, f."customerId", f."userId",
        CASE f."ownerType" WHEN 'visit' THEN f."ownerId" ELSE coalesce(${visitIds.join()}) END AS "visitId"
      FROM attachment f ${whereAsked('f', 'f."createdAt"')} AND ${IS_PHOTO} ORDER BY at DESC, f.id ${PAGE}`),
  );
}

export function photosOfVisit(
  { rows }: Report,
  visit: { visitId: string; customerId: string },
): Promise<VisitReview['photos']> {
  const owners = VISIT_WORK.map(
    (table) =>
      `SELECT id FROM "${table}" WHERE "customerId" = :customerId AND "visitId" = :visitId`,
  );
  return rows(
    `SELECT f.id, f.lat, f.lng FROM attachment f
     WHERE f."ownerId" = ANY(ARRAY(${owners.join(' UNION ALL ')}) || :visitId::uuid) AND ${IS_PHOTO}
     ORDER BY f."createdAt"`,
    visit,
  );
}
