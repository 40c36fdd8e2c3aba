import { forbidden, refusedOpSchema, ROLES, type RefusedOp } from '@shelfround/domain';
import type { RecordType } from '../record-type.ts';
import { userScope } from '../scopes.ts';
import { RefusedOpEntity } from './refused-op.entity.ts';

export const refusedOpSync: RecordType<RefusedOp> = {
  name: 'refusedOp',
  entity: RefusedOpEntity,
  schema: refusedOpSchema,
  scopes: [userScope()],
  closedWhen: `r.status <> 'open' OR r.withdrawn`,
  writes: {
    roles: { update: ROLES },
    editable: ['withdrawn'],
    // After a restore, phones replay withdrawals of refusals that the backup never held.
    ignoresMissing: () => true,
    // A withdrawal must never lose to the refusal's own, later, time.
    serverFields: () => ({ updatedAt: new Date().toISOString() }),
    authorize(refused, { caller }) {
      if (refused.userId !== caller.id) throw forbidden('This is not your work.');
    },
  },
};
