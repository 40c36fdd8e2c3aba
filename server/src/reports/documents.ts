import { Refusal, type ReportedDocument } from '@shelfround/domain';
import { IN_TERRITORIES, named } from './fragments.ts';
import type { Report } from './report.ts';

function filesOf(ownerType: string, ownerIds: string): string {
  return `ARRAY(SELECT to_json(f) FROM attachment f
    WHERE "ownerType" = '${ownerType}' AND "ownerId" IN (${ownerIds}) AND uploaded AND NOT deleted ORDER BY "createdAt")`;
}

const ORDER = `
  SELECT id, number, "customerId", "userId", "userId" AS "sellerId", "orderedAt" AS at, total AS amount, note,
    json_build_object('kind', 'order', 'status', status, 'deliveredTotal', "deliveredTotal", 'lines', ARRAY(
      SELECT line || jsonb_build_object('product', (
        SELECT json_build_object('name', name, 'price', price) FROM product WHERE id = (line->>'productId')::uuid))
      FROM jsonb_array_elements(lines) line)) AS content,
    ${filesOf('order', ':id')} AS attachments
  FROM "order" WHERE id = :id`;

const RETURN = `
  SELECT id, number, "customerId", "userId", "sellerId", "returnedAt", amount, note,
    json_build_object('kind', 'return', 'status', status, 'qty', qty, 'reason', reason,
      'productName', (SELECT name FROM product WHERE id = "productId")),
    ${filesOf('return', ':id')}
  FROM "return" WHERE id = :id`;

const COLLECTION = `
  SELECT p."collectionId", min(p.number), p."customerId", p."userId", NULL, min(p."receivedAt"), sum(p.amount), '',
    json_build_object('kind', 'payment', 'method', min(p.method), 'payments', json_agg(json_build_object(
      'id', p.id, 'amount', p.amount, 'invoiceNumber', i.number,
      'reversalReason', r.reason, 'refunded', r.refunded) ORDER BY i."dueDate", p.id)),
    ${filesOf('payment', 'SELECT id FROM payment WHERE "collectionId" = :id')}
  FROM payment p LEFT JOIN invoice i ON i.id = p."invoiceId" LEFT JOIN payment_reversal r ON r."paymentId" = p.id
  WHERE p."collectionId" = :id GROUP BY p."collectionId", p."customerId", p."userId"`;

/** An order, return or collection of any age. One that the caller may not see is answered like one that does not exist. */
export async function readDocument({ rows }: Report, id: string): Promise<ReportedDocument> {
  const [found] = await rows<ReportedDocument>(
    named(`SELECT d.* FROM (${ORDER} UNION ALL ${RETURN} UNION ALL ${COLLECTION}) d
      JOIN customer c ON c.id = d."customerId"
      WHERE ${IN_TERRITORIES} AND (:userId::uuid IS NULL OR :userId IN (d."userId", d."sellerId"))`),
    { id },
  );
  if (!found) throw new Refusal('not_found', 'This document is not on the server.', 404);
  return found;
}
