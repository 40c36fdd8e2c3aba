import { expect } from 'vitest';
import { readRows } from '@/services/core/syncedTable';
import { SYNCED_TABLES } from '@/services/tables';
import { outbox, serverCopies } from '@/services/tables/sync';

/** Where each kind of document that a user was shown is found: its table, and the field that names it. */
const PLACES = {
  order: ['order', 'id'],
  return: ['return', 'id'],
  customer: ['customer', 'id'],
  collection: ['payment', 'collectionId'],
  signature: ['delivery', 'signatureId'],
};

export async function expectEachDocumentOnce({ server, actors }) {
  for (const [kind, [table, field]] of Object.entries(PLACES)) {
    const copies = new Map(
      (await server.sql(`SELECT "${field}" AS id, count(*)::int FROM "${table}" GROUP BY 1`)).map(
        ({ id, count }) => [id, count],
      ),
    );
    const kept = new Set(
      (
        await server.sql(
          `SELECT payload::json ->> $1 AS id FROM refused_op WHERE entity = $2 AND status = 'open'`,
          [field, table],
        )
      ).map(({ id }) => id),
    );
    for (const { phone, documents } of actors) {
      const failed = new Set((await phone.unsent()).map(({ payload }) => payload[field]));
      const astray = documents.filter(
        ([made, id]) =>
          made === kind &&
          (failed.has(id) ? copies.has(id) || !kept.has(id) : copies.get(id) !== 1),
      );
      expect(astray, 'on the server once, or else refused and shown on both sides').toEqual([]);
    }
  }
}

/** Levels would still add up if a whole receipt, load or count were lost. */
export async function expectEachAcceptedMove({ server, actors }) {
  const stored = new Set((await server.sql('SELECT id FROM stock_move')).map(({ id }) => id));
  const ops = await Promise.all(actors.map(({ phone }) => phone.store.db.select().from(outbox)));
  const moves = ops
    .flat()
    .filter(({ entity, status }) => entity === 'stockMove' && status === 'accepted');
  expect(moves).not.toEqual([]);
  expect(moves.filter(({ recordId }) => !stored.has(recordId))).toEqual([]);
}

const MISMATCHES = {
  'an invoice is paid what its payments add up to': `SELECT id FROM invoice i WHERE paid <> (SELECT coalesce(sum(amount), 0) FROM payment WHERE "invoiceId" = i.id)`,
  'a level is the sum of its moves': `SELECT id FROM stock_item s WHERE qty <> (SELECT coalesce(sum(CASE s."locationId" WHEN "to" THEN qty ELSE -qty END), 0) FROM stock_move WHERE "productId" = s."productId" AND s."locationId" IN ("from", "to"))`,
  'what was handed over is invoiced once': `SELECT id FROM "order" o WHERE "deliveredTotal" IS DISTINCT FROM (SELECT sum(amount) FROM invoice WHERE "orderId" = o.id)`,
  'every case invoiced left a van once': `SELECT WHERE (SELECT sum(qty) FROM stock_move WHERE type = 'sale') IS DISTINCT FROM (SELECT sum((line ->> 'qty')::int) FROM invoice, jsonb_array_elements(lines) line)`,
  'no two orders share a number': `SELECT number FROM "order" GROUP BY 1 HAVING count(*) > 1`,
  'no op broke a handler': `SELECT message FROM refused_op WHERE code IN ('unprocessable', 'invalid')`,
};

export async function expectBooksToAddUp({ server }) {
  for (const [claim, sql] of Object.entries(MISMATCHES))
    expect(await server.sql(sql), claim).toEqual([]);
}

export async function expectPhoneToEqualItsView({ phone, user, role }) {
  const { db } = phone.store;
  const { changes } = await user.pull(undefined, 10_000);
  const refusedOnly = new Set(
    (await db.select().from(serverCopies))
      .filter(({ record }) => !record)
      .map(({ recordId }) => recordId),
  );
  expect((await phone.unsent()).filter(({ status }) => status === 'queued')).toEqual([]);

  for (const type of SYNCED_TABLES) {
    const expected = new Map(changes[type.name]?.map((record) => [record.id, record]));
    const ids = (await phone.records(type.name))
      .map(({ id }) => id)
      .filter((id) => !refusedOnly.has(id));
    expect(ids.sort(), `the ${type.name} ids on a ${role}'s phone`).toEqual(
      [...expected.keys()].sort(),
    );
    for (const row of await readRows(db, type, ids)) expect(row).toEqual(expected.get(row.id));
  }
}

export async function countOps({ actors }) {
  return (await Promise.all(actors.map(({ phone }) => phone.store.db.$count(outbox)))).reduce(
    (sum, ops) => sum + ops,
  );
}
