import {
  instant,
  paymentSchema,
  sumByProduct,
  takings,
  vanLines,
  type DayClose,
  type DayReview,
  type Payment,
  type Quantity,
} from '@shelfround/domain';
import { Any, MoreThan, Raw, type EntityManager } from 'typeorm';
import { PaymentEntity } from '../payments/payment.entity.ts';
import { LocationEntity } from '../stock/location.entity.ts';
import { StockItemEntity } from '../stock/stock-item.entity.ts';
import { StockMoveEntity } from '../stock/stock-move.entity.ts';
import { AppliedOpEntity } from '../sync/push/applied-op.entity.ts';
import { RefusedOpEntity } from '../sync/push/refused-op.entity.ts';
import type { JustRefused } from '../sync/record-type.ts';
import { DayCloseEntity } from './day-close.entity.ts';

const refusedPayment = paymentSchema
  .pick({ id: true, amount: true, method: true, updatedAt: true })
  .extend({ receivedAt: instant.optional() });

async function findProblems(
  manager: EntityManager,
  { documents, userId }: DayClose,
  justRefused: readonly JustRefused[],
): Promise<DayReview['problems']> {
  const id = Any(documents.map(({ opId }) => opId));
  const applied = new Set(
    (await manager.find(AppliedOpEntity, { where: { id }, select: { id: true } })).map(
      (op) => op.id,
    ),
  );
  const refused = new Map(
    (await manager.findBy(RefusedOpEntity, { id, userId })).map((op) => [
      op.id,
      op.outcome ?? op.message,
    ]),
  );
  for (const op of justRefused) refused.set(op.id, op.message);
  return documents
    .filter(({ opId }) => !applied.has(opId))
    .map((document) => ({
      ...document,
      state: refused.has(document.opId) ? 'refused' : 'missing',
      message: refused.get(document.opId) ?? '',
    }));
}

/** The money is in the collector's pocket whether or not the server took its payment. */
async function findRefusedPayments(
  manager: EntityManager,
  { userId, openedAt, closedAt }: DayClose,
  justRefused: readonly JustRefused[],
): Promise<Pick<Payment, 'amount' | 'method'>[]> {
  const ops = await manager.findBy(RefusedOpEntity, { userId, entity: 'payment', status: 'open' });
  const payments = [
    ...ops.map(({ payload }): unknown => JSON.parse(payload)),
    ...justRefused.filter(({ entity }) => entity === 'payment').map(({ payload }) => payload),
  ]
    .flatMap((payload) => refusedPayment.safeParse(payload).data ?? [])
    .filter(
      ({ updatedAt, receivedAt = updatedAt }) => receivedAt > openedAt && receivedAt <= closedAt,
    );
  const byId = new Map(payments.map((payment) => [payment.id, payment]));
  for (const { id } of await manager.findBy(PaymentEntity, { id: Any([...byId.keys()]) }))
    byId.delete(id);
  return [...byId.values()];
}

/** A van's account runs from its last check, since it is unloaded and counted after its driver has closed. */
async function reviewVan(
  manager: EntityManager,
  { userId, openedAt, checkedAt, review }: DayClose,
): Promise<Pick<DayReview, 'vanId' | 'van'>> {
  // A close keeps the van that it was declared with, which may change hands before the check.
  const vanId = review
    ? review.vanId
    : (await manager.findOneBy(LocationEntity, { kind: 'van', userId }))?.id;
  if (!vanId) return { vanId: null, van: [] };

  const lastCheck = await manager.findOne(DayCloseEntity, {
    where: {
      status: 'checked',
      review: Raw((column) => `${column} ->> 'vanId' = :vanId`, { vanId }),
    },
    order: { checkedAt: 'DESC' },
  });
  const movedAt = MoreThan(lastCheck?.checkedAt ?? openedAt);
  // The lock keeps the levels and their moves of one moment.
  const levels = await manager.find(StockItemEntity, {
    where: { locationId: vanId },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
  const moves = await manager.findBy(StockMoveEntity, [
    { from: vanId, movedAt },
    { to: vanId, movedAt },
  ]);
  return {
    vanId,
    van: vanLines(vanId, sumByProduct(levels), moves, checkedAt ?? new Date().toISOString()),
  };
}

/**
 * What the server holds, at this moment, of the day that a user declared. Call it in a transaction,
 * with the ops that this transaction has refused.
 */
export async function reviewDay(
  manager: EntityManager,
  close: DayClose,
  justRefused: readonly JustRefused[] = [],
): Promise<DayReview> {
  const period = [close.userId, close.openedAt, close.closedAt];
  const payments = await manager.query<Pick<Payment, 'amount' | 'method'>[]>(
    `SELECT to_json(amount) AS amount, method FROM payment p
     WHERE "userId" = $1 AND "receivedAt" > $2 AND "receivedAt" <= $3
       AND NOT EXISTS (SELECT FROM payment_reversal WHERE "paymentId" = p.id AND NOT refunded)`,
    period,
  );
  const unsaleable = await manager.query<Quantity[]>(
    `SELECT "productId", sum(qty)::int AS qty FROM "return"
     WHERE "userId" = $1 AND "returnedAt" > $2 AND "returnedAt" <= $3 AND "vanId" IS NOT NULL AND reason <> 'wrong_item'
     GROUP BY "productId"`,
    period,
  );
  return {
    problems: await findProblems(manager, close, justRefused),
    ...takings([...payments, ...(await findRefusedPayments(manager, close, justRefused))]),
    ...(await reviewVan(manager, close)),
    unsaleable,
  };
}
