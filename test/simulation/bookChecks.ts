import { expect } from 'vitest';

/** The ids whose signed amounts do not cancel out. */
const unbalanced = (...entries) =>
  `SELECT id FROM (${entries.join(' UNION ALL ')}) entry(id, amount)
   WHERE id IS NOT NULL GROUP BY id HAVING sum(amount) <> 0`;

/** All money taken, whether or not the server accepted it. */
const TAKEN = `(
  SELECT id, "userId", "receivedAt", amount FROM payment UNION ALL
  SELECT p.id, r."userId", p."receivedAt", p.amount
  FROM refused_op r, json_to_record(payload::json) p(id uuid, "receivedAt" timestamptz, amount numeric)
  WHERE entity = 'payment' AND status = 'open')`;

/** Each claim, with a query for the rows that contradict it. */
const MISMATCHES = {
  'an invoice is paid its payments and credit, less reversals': unbalanced(
    'SELECT id, -paid FROM invoice',
    'SELECT "invoiceId", amount FROM payment',
    'SELECT "invoiceId", amount FROM credit_use',
    'SELECT "invoiceId", -amount FROM payment_reversal',
  ),
  'no invoice is overpaid': 'SELECT id FROM invoice WHERE paid > amount',
  'credit is money on account and approved returns, less reversals and uses': unbalanced(
    'SELECT "customerId", -amount FROM credit',
    'SELECT "customerId", amount FROM payment WHERE "invoiceId" IS NULL',
    `SELECT "customerId", amount FROM "return" WHERE status = 'approved'`,
    'SELECT "customerId", -amount FROM payment_reversal WHERE "invoiceId" IS NULL',
    'SELECT "customerId", -amount FROM credit_use',
  ),
  'a reversal mirrors its payment': `SELECT r.id FROM payment_reversal r JOIN payment p ON p.id = r."paymentId"
    WHERE (r.amount, r."invoiceId") IS DISTINCT FROM (p.amount, p."invoiceId")`,
  'a level is the sum of its moves': unbalanced(
    'SELECT "locationId"::text || "productId", -qty FROM stock_item',
    'SELECT "to"::text || "productId", qty FROM stock_move',
    'SELECT "from"::text || "productId", -qty FROM stock_move',
  ),
  'what was handed over is invoiced once': unbalanced(
    'SELECT id, "deliveredTotal" FROM "order"',
    'SELECT "orderId", -amount FROM invoice',
  ),
  'every case invoiced left a van once': unbalanced(
    `SELECT "productId", qty FROM stock_move WHERE type = 'sale'`,
    'SELECT "productId", -qty FROM invoice, jsonb_to_recordset(lines) line("productId" uuid, qty int)',
  ),
  'every wrong item went back on its van once': unbalanced(
    `SELECT "sourceId", qty FROM stock_move WHERE type = 'return'`,
    `SELECT id, -qty FROM "return" WHERE reason = 'wrong_item' AND "vanId" IS NOT NULL`,
  ),
  'a return is decided once, and stays so': `SELECT r.id FROM "return" r JOIN decision ON "recordId" = r.id
    WHERE action IN ('approve', 'reject') GROUP BY r.id
    HAVING count(*) > 1 OR NOT starts_with(r.status, min(action))`,
  'a refused payment is settled once, as it was decided': `SELECT "recordId" FROM decision d
    LEFT JOIN payment p ON p.id = d."recordId"
    LEFT JOIN payment_reversal r ON r."paymentId" = p.id AND r.refunded
    WHERE entity = 'payment' GROUP BY 1
    HAVING count(*) > 1 OR bool_or(p.id IS NULL OR (action = 'refund') <> (r.id IS NOT NULL)
      OR action <> 'apply' AND (action = 'move_to_invoice') <> (p."invoiceId" IS NOT NULL))`,
  'no day close misses a document': `SELECT id FROM day_close WHERE review -> 'problems' @> '[{"state": "missing"}]'`,
  // A payment may have been reversed before the check or after it.
  'a checked day expected the cash that was taken in it': `SELECT c.id FROM day_close c
    LEFT JOIN ${TAKEN} p ON p."userId" = c."userId" AND "receivedAt" > "openedAt" AND "receivedAt" <= "closedAt"
    LEFT JOIN payment_reversal r ON r."paymentId" = p.id AND NOT r.refunded
    WHERE status = 'checked' GROUP BY c.id
    HAVING (review ->> 'cash')::numeric NOT BETWEEN
      coalesce(sum(p.amount) FILTER (WHERE r.id IS NULL), 0) AND coalesce(sum(p.amount), 0)`,
  'of a rep’s answers about one thing at a store, one is current': `SELECT "customerId" FROM answer
    GROUP BY "customerId", "userId", "productId" HAVING count(*) FILTER (WHERE NOT superseded) <> 1`,
  'every signature’s file arrived': 'SELECT id FROM attachment WHERE NOT uploaded',
  'no two orders share a number': 'SELECT number FROM "order" GROUP BY 1 HAVING count(*) > 1',
  'no op is both taken and refused': `SELECT entity, code FROM refused_op JOIN applied_op USING (id) WHERE status <> 'applied'`,
  'no op broke a handler': `SELECT entity, message FROM refused_op WHERE code IN ('unprocessable', 'invalid')`,
};

export async function expectBooksToAddUp({ server }) {
  for (const [claim, sql] of Object.entries(MISMATCHES))
    expect.soft(await server.sql(sql), claim).toEqual([]);
}
