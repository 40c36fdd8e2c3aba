import {
  OFFICE,
  planogramCheckSchema,
  planogramSchema,
  planogramScore,
  SELLERS,
  type Planogram,
  type PlanogramCheck,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import { AttachmentEntity } from '../media/attachment.entity.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { VISIT_WORK } from '../visits/visit-work.ts';
import { PlanogramCheckEntity } from './planogram-check.entity.ts';
import { PlanogramEntity } from './planogram.entity.ts';

export const planogramSync: RecordType<Planogram> = {
  name: 'planogram',
  entity: PlanogramEntity,
  schema: planogramSchema,
  scopes: [CUSTOMER_SCOPE, { sql: `CASE WHEN r."customerId" IS NULL THEN 'company' END` }],
  pulledBy: SELLERS,
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    authorize: ({ customerId }, op) => customerId && requireCustomer(op, customerId),
    async apply({ id, customerId }, op) {
      if (!op.stored || op.stored.customerId === customerId) return;
      // Its image must reach the same phones.
      await (
        await op.database()
      ).update(AttachmentEntity, { ownerType: 'planogram', ownerId: id }, { customerId });
    },
  },
};

export const planogramCheckSync: RecordType<PlanogramCheck> = {
  name: 'planogramCheck',
  entity: PlanogramCheckEntity,
  schema: planogramCheckSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: ['rep', ...OFFICE],
  closedWhen: 'true',
  writes: {
    ...VISIT_WORK,
    editable: ['planogramAt', 'slotResults', 'photoId', 'finished'],
    serverFields: async (op) => ({ ...(await VISIT_WORK.serverFields(op)), score: 0 }),
    async apply(check, op) {
      const { planogramId, planogramAt, slotResults, finished } = check;
      const { slots, updatedAt } = await op.need(PlanogramEntity, planogramId);
      // A planogram edited meanwhile must not change the score: the marks tell which slots it had.
      const isOfOlder = finished && planogramAt !== null && planogramAt < updatedAt;
      const marked = slotResults.map(({ slotId }) => ({ id: slotId }));
      check.score = planogramScore(isOfOlder ? marked : slots, slotResults);
    },
  },
};
