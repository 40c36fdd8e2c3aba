import {
  DELIVERY_STATUSES,
  deliveryOutcomeSchema,
  deliverySchema,
  forbidden,
  isHandedOver,
  isOffice,
  OFFICE,
  type Delivery,
  type Fields,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { roleScope, userScope } from '../sync/scopes.ts';
import { alreadyDelivered, deliver } from './deliver.ts';
import { DeliveryEntity } from './delivery.entity.ts';
import { dispatch, fieldsFromOrder, reassign } from './dispatch.ts';

const OUTCOME = Object.keys(deliveryOutcomeSchema.shape);

/** The office says who goes and when; a driver says what happened. Once goods are handed over, nothing changes. */
function openFields(stored: Delivery, { caller, payload }: OpContext): string[] {
  const isDriver = stored.driverId === caller.id;
  if (isHandedOver(stored.status)) {
    const isRepeat = isDriver && (payload.signatureId ?? null) === stored.signatureId;
    if (isHandedOver(payload.status) && !isRepeat) throw alreadyDelivered();
    return [];
  }
  if (isOffice(caller)) return stored.status === 'assigned' ? ['driverId', 'date', 'position'] : [];
  if (isHandedOver(payload.status) || (isDriver && payload.status === 'failed')) return OUTCOME;
  return isDriver ? ['position'] : [];
}

function keptFields(stored: Delivery, op: OpContext): Fields {
  const open = openFields(stored, op);
  const kept = Object.entries(stored).filter(
    ([field]) => field !== 'updatedAt' && !open.includes(field),
  );
  return { deliveredAt: timeOfWork(op, 'deliveredAt'), ...Object.fromEntries(kept) };
}

export const deliverySync: RecordType<Delivery> = {
  name: 'delivery',
  entity: DeliveryEntity,
  schema: deliverySchema,
  scopes: [
    CUSTOMER_SCOPE,
    userScope('driverId'),
    { sql: `CASE r.status WHEN 'assigned' THEN ${roleScope('warehouse').sql} END` },
  ],
  closedWhen: `r.status <> 'assigned'`,
  writes: {
    roles: { create: OFFICE, update: ['driver', ...OFFICE] },
    statuses: DELIVERY_STATUSES,
    serverFields: (op) => (op.stored ? keptFields(op.stored, op) : fieldsFromOrder(op)),
    async authorize({ driverId, formerDriverIds, customerId }: DeliveryEntity, op) {
      const { caller } = op;
      if (!isOffice(caller) && ![driverId, ...formerDriverIds].includes(caller.id))
        throw forbidden('This delivery is another driver’s.');
      await requireCustomer(op, customerId);
    },
    async apply(delivery: DeliveryEntity, op: OpContext<DeliveryEntity>) {
      const { stored } = op;
      if (!stored) await dispatch(delivery, op);
      else if (delivery.driverId !== stored.driverId) await reassign(delivery, stored, op);
      else if (isHandedOver(delivery.status) && !isHandedOver(stored.status))
        await deliver(delivery, op);
    },
  },
};
