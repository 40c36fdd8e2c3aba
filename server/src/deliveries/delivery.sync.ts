import { isDeepStrictEqual } from 'node:util';
import {
  DELIVERY_STATUSES,
  deliveryOutcomeSchema,
  deliverySchema,
  forbidden,
  isHandedOver,
  isOffice,
  OFFICE,
  parseOrRefuse,
  pricedDelivered,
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

/** With no signature to tell two reports apart, only the goods can. */
function isSameHandover(stored: Delivery, payload: Fields): boolean {
  const { signatureId, deliveredLines } = parseOrRefuse(deliveryOutcomeSchema, payload);
  const sent = {
    lines: stored.lines,
    deliveredLines: deliveredLines.length > 0 ? deliveredLines : stored.lines,
  };
  return (
    signatureId === stored.signatureId &&
    isDeepStrictEqual(pricedDelivered(sent), pricedDelivered(stored))
  );
}

/** The office says who goes and when; a driver says what happened. Once goods are handed over, nothing changes. */
function openFields(stored: Delivery, { caller, payload }: OpContext): string[] {
  const isDriver = stored.driverId === caller.id;
  if (isHandedOver(stored.status)) {
    if (isHandedOver(payload.status) && !(isDriver && isSameHandover(stored, payload)))
      throw alreadyDelivered();
    return [];
  }
  if (isOffice(caller)) return stored.status === 'assigned' ? ['driverId', 'date', 'position'] : [];
  if (isHandedOver(payload.status) || (isDriver && payload.status === 'failed')) return OUTCOME;
  return isDriver ? ['position'] : [];
}

/** Reordering a round does not make a stop newer, or it would outrank the office's offline reassignment. */
function timeOfEdit({ updatedAt }: Delivery, { caller, payload }: OpContext): string {
  const isReordering = !isOffice(caller) && (payload.status ?? 'assigned') === 'assigned';
  return isReordering && payload.updatedAt > updatedAt ? updatedAt : payload.updatedAt;
}

function keptFields(stored: Delivery, op: OpContext): Fields {
  const open = openFields(stored, op);
  const kept = Object.entries(stored).filter(([field]) => !open.includes(field));
  return {
    deliveredAt: timeOfWork(op, 'deliveredAt'),
    ...Object.fromEntries(kept),
    ...(open.length > 0 && { updatedAt: timeOfEdit(stored, op) }),
  };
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
