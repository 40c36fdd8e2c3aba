import {
  HISTORY_DAYS,
  isOffice,
  isVisitOpen,
  OFFICE,
  Refusal,
  SELLERS,
  VISIT_STATUSES,
  visitSchema,
  type Visit,
} from '@shelfround/domain';
import {
  CUSTOMER_SCOPE,
  requireAssignable,
  requireCustomer,
  requireOwner,
} from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { storeScoreOf } from './store-score.ts';
import { flagBreaches } from './visit-flags.ts';
import { VisitEntity } from './visit.entity.ts';

const REORDER_FIELDS = ['id', 'updatedAt', 'order'];

export const visitSync: RecordType<Visit> = {
  name: 'visit',
  entity: VisitEntity,
  schema: visitSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: ['rep', ...OFFICE],
  // A stop that was missed stays planned for good.
  closedWhen: `r.status IN ('completed', 'skipped')
    OR r.status = 'planned' AND r."plannedAt" < now() - interval '${HISTORY_DAYS} days'`,
  writes: {
    roles: { create: SELLERS, update: SELLERS, delete: SELLERS },
    statuses: VISIT_STATUSES,
    // Moving a stop that was removed meanwhile is no work for the office to rescue.
    ignoresMissing: (payload) =>
      Object.keys(payload).every((field) => REORDER_FIELDS.includes(field)),
    serverFields: ({ caller, payload, stored }) => ({
      ...(!isOffice(caller) && { userId: caller.id }),
      ...(stored && { customerId: stored.customerId }),
      // A check-in at a visit called off meanwhile is kept, for the check-out that completes it.
      ...(stored?.status === 'skipped' &&
        !stored.checkInAt &&
        payload.status === 'in_progress' && {
          status: stored.status,
          skipReason: stored.skipReason,
          updatedAt: stored.updatedAt,
        }),
    }),
    async authorize(visit, op) {
      requireOwner(op, visit.userId);
      // Whoever is inside a store can always finish there, even if it has moved meanwhile.
      const isFinishing = op.stored?.userId === op.caller.id && isVisitOpen(op.stored);
      if (!isFinishing) await requireCustomer(op, visit.customerId);
      if (visit.userId !== op.stored?.userId)
        await requireAssignable(op, visit.userId, visit.customerId);
    },
    async apply(visit, op) {
      visit.storeScore = await storeScoreOf(visit, op);
      if (op.kind !== 'delete') await flagBreaches(visit, op);
      else if (visit.status !== 'planned') {
        throw new Refusal('visit_started', 'A visit that has started cannot be removed.', 409);
      }
    },
  },
};
