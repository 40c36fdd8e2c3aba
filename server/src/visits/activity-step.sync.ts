import {
  activityStepSchema,
  OFFICE,
  parseOrRefuse,
  SELLERS,
  STEP_STATUSES,
  type ActivityStep,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer, requireOwner } from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { ActivityStepEntity } from './activity-step.entity.ts';
import { VisitEntity } from './visit.entity.ts';

const withVisitId = activityStepSchema.pick({ visitId: true });

export const activityStepSync: RecordType<ActivityStep> = {
  name: 'activityStep',
  entity: ActivityStepEntity,
  schema: activityStepSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: OFFICE,
  closedWhen: 'true',
  writes: {
    roles: { create: SELLERS, update: SELLERS },
    editable: ['status', 'reason'],
    statuses: STEP_STATUSES,
    async serverFields(op) {
      if (op.stored) return {};
      const { visitId } = parseOrRefuse(withVisitId, op.payload);
      const { customerId, userId } = await op.need(VisitEntity, visitId);
      return { customerId, userId };
    },
    async authorize(step, op) {
      requireOwner(op, step.userId);
      // The visit was authorised, and its own user can always finish it.
      if (step.userId !== op.caller.id) await requireCustomer(op, step.customerId);
    },
  },
};
