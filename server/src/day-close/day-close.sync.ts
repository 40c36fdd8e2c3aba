import {
  checkHandIn,
  DAY_CHECKERS,
  dayCloseSchema,
  deltaAt,
  derivedId,
  handInSchema,
  makeMove,
  Refusal,
  SELLERS,
  STOCK_HISTORY_DAYS,
  sumByProduct,
  type DayClose,
} from '@shelfround/domain';
import { moveStock } from '../stock/move-stock.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { roleScope, userScope } from '../sync/scopes.ts';
import { requireTeamMember, TEAM_SCOPE } from '../users/team.ts';
import { UserEntity } from '../users/user.entity.ts';
import { DayCloseEntity } from './day-close.entity.ts';
import { reviewDay } from './review.ts';

async function declare(close: DayClose, op: OpContext): Promise<void> {
  const manager = await op.database();
  const previous = await manager.findOne(DayCloseEntity, {
    where: { userId: close.userId },
    order: { closedAt: 'DESC' },
  });
  close.openedAt = previous?.closedAt ?? close.openedAt;
  const documents = close.documents.filter(({ opId }) => !op.takenOpIds.has(opId));
  close.review = await reviewDay(manager, { ...close, documents }, op.refusedOps);
}

async function check(close: DayClose, op: OpContext): Promise<void> {
  const { caller } = op;
  const review = await reviewDay(await op.database(), close);
  checkHandIn(close, caller.id, close, review);
  close.review = review;

  const { vanId } = review;
  if (!vanId) return;
  const expected = new Map(review.van.map((line) => [line.productId, line.expected]));
  const counts = [...sumByProduct(close.vanCount)].map(([productId, counted]) =>
    makeMove({
      ...deltaAt(vanId, counted - (expected.get(productId) ?? 0)),
      id: derivedId(close.id, productId),
      type: 'count',
      productId,
      counted,
      userId: caller.id,
      movedAt: timeOfWork(op, 'checkedAt'),
      source: 'dayClose',
      sourceId: close.id,
    }),
  );
  await moveStock(op, counts);
}

export const dayCloseSync: RecordType<DayClose> = {
  name: 'dayClose',
  entity: DayCloseEntity,
  schema: dayCloseSchema,
  scopes: [userScope(), TEAM_SCOPE, roleScope('warehouse')],
  pulledBy: DAY_CHECKERS,
  closedWhen: `r.status = 'checked'`,
  keptDays: STOCK_HISTORY_DAYS,
  writes: {
    roles: { create: SELLERS, update: DAY_CHECKERS },
    createdOnce: true,
    editable: handInSchema.keyof().options,
    statuses: { declared: ['checked'], checked: [] },
    serverFields(op) {
      const { stored, caller } = op;
      if (stored?.status === 'checked')
        throw new Refusal('already_checked', 'This day has already been checked.', 409);
      if (stored)
        return { status: 'checked', checkerId: caller.id, checkedAt: timeOfWork(op, 'checkedAt') };
      const unchecked = {
        ...handInSchema.parse({}),
        status: 'declared',
        review: null,
        checkerId: null,
        checkedAt: null,
      };
      return { ...unchecked, userId: caller.id, closedAt: timeOfWork(op, 'closedAt') };
    },
    async authorize({ userId }, op) {
      if (op.caller.role === 'supervisor' && op.stored)
        requireTeamMember(op.caller, await op.need(UserEntity, userId));
    },
    apply: (close, op) => (op.stored ? check(close, op) : declare(close, op)),
  },
};
