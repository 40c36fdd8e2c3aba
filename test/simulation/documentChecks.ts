import { isDeepStrictEqual } from 'node:util';
import { DECLARED_ENTITIES, groupBy } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { outbox } from '@/services/tables/sync';

const created = ({ op, payload }) => op === 'create' && payload.id;

/**
 * Each kind of document that a user was shown: the ids of its copies on the server, and its id in
 * an op. Someone else may have made the same `shared` one.
 */
export const DOCUMENTS = {
  order: { sql: 'SELECT id FROM "order"', entity: 'order', idIn: created },
  return: { sql: 'SELECT id FROM "return"', entity: 'return', idIn: created },
  customer: { sql: 'SELECT id FROM customer', entity: 'customer', idIn: created },
  answer: { sql: 'SELECT id FROM answer', entity: 'answer', idIn: created },
  'credit use': { sql: 'SELECT id FROM credit_use', entity: 'creditUse', idIn: created },
  'day close': { sql: 'SELECT id FROM day_close', entity: 'dayClose', idIn: created },
  'day check': {
    sql: `SELECT id || ' ' || "checkerId" AS id FROM day_close`,
    entity: 'dayClose',
    idIn: ({ payload }) => `${payload.id} ${payload.checkerId}`,
  },
  visit: {
    sql: `SELECT id FROM visit WHERE status = 'completed'`,
    entity: 'visit',
    idIn: ({ payload }) => payload.status === 'completed' && payload.id,
  },
  collection: {
    sql: 'SELECT "collectionId" AS id FROM payment',
    entity: 'payment',
    idIn: ({ payload }) => payload.collectionId,
  },
  signature: {
    sql: 'SELECT "signatureId" AS id FROM delivery',
    entity: 'delivery',
    idIn: ({ payload }) => payload.signatureId,
  },
  reversal: {
    sql: 'SELECT "paymentId" AS id FROM payment_reversal',
    entity: 'paymentReversal',
    idIn: ({ payload }) => payload.paymentId,
    shared: true,
  },
  decision: { sql: `SELECT "recordId" || ' ' || action AS id FROM decision`, shared: true },
};

export async function expectEachDocumentOnce({ server, actors }) {
  const kept = await server.sql(`SELECT id, status FROM refused_op WHERE status <> 'applied'`);
  const statusOf = new Map(kept.map(({ id, status }) => [id, status]));
  const refusedOf = new Map();
  for (const actor of actors) {
    const unsent = await actor.phone.unsent();
    const unexplained = unsent.filter(
      ({ id, status, code }) =>
        status !== 'failed' || statusOf.get(id) !== (code === 'settled' ? 'settled' : 'open'),
    );
    expect.soft(unexplained, 'what a phone still holds is refused alike on both sides').toEqual([]);
    refusedOf.set(actor, [...unsent, ...actor.discarded.filter(({ id }) => statusOf.has(id))]);
  }

  for (const [kind, { sql, entity, idIn, shared }] of Object.entries(DOCUMENTS)) {
    const copies = groupBy(await server.sql(sql), ({ id }) => id);
    for (const actor of actors) {
      const refused = groupBy(
        refusedOf.get(actor).filter((op) => op.entity === entity),
        idIn,
      );
      const made = groupBy(
        actor.documents.filter((one) => one.kind === kind),
        ({ id }) => id,
      );
      // Work that was refused shows as undone, so its user may do it again.
      const astray = [...made.values()].filter(({ 0: { id, parts = 1 }, length: times }) => {
        const found = (copies.get(id)?.length ?? 0) + (refused.get(id)?.length ?? 0);
        return found < parts || (found > parts * times && !shared);
      });
      expect.soft(astray, 'on the server once, or else refused and kept').toEqual([]);
    }
  }
}

const FIGURES = {
  stockMove: ['stock_move', 'qty'],
  creditUse: ['credit_use', 'amount'],
  payment: ['payment', 'amount'],
  order: ['order', 'lines'],
  return: ['return', 'qty'],
  dayClose: ['day_close', 'cash'],
};

export async function listAccepted({ actors }) {
  const lists = actors.map(({ phone }) =>
    phone.store.db.select().from(outbox).where(eq(outbox.status, 'accepted')),
  );
  return (await Promise.all(lists)).flat();
}

/** The books would still add up if a whole load or use of credit were lost, or a sum changed on the way. */
export async function expectEachFigureAsEntered({ server }, accepted) {
  for (const [entity, [table, field]] of Object.entries(FIGURES)) {
    const rows = await server.sql(`SELECT id, to_json(${field}) AS figure FROM "${table}"`);
    const stored = new Map(rows.map(({ id, figure }) => [id, figure]));
    const ops = accepted.filter((op) => op.entity === entity && created(op));
    expect(
      ops.filter(({ payload }) => !isDeepStrictEqual(stored.get(payload.id), payload[field])),
      `an accepted ${entity} is stored as it was entered`,
    ).toEqual([]);
  }
}

export async function expectEachDeclaredOnce({ server }, accepted) {
  const closes = await server.sql('SELECT documents FROM day_close');
  const declared = groupBy(
    closes.flatMap(({ documents }) => documents),
    ({ opId }) => opId,
  );
  const documents = accepted.filter((op) =>
    op.entity === 'delivery'
      ? op.payload.deliveredAt
      : DECLARED_ENTITIES.includes(op.entity) && created(op),
  );
  expect(
    documents.filter(({ id }) => declared.get(id)?.length !== 1),
    'declared in one day close',
  ).toEqual([]);
}
