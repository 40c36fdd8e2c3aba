import {
  linesTotal,
  ORDER_STATUS_AFTER,
  pricedDelivered,
  Refusal,
  statusOfOutcome,
  withStatus,
} from '@shelfround/domain';
import { OrderEntity } from '../orders/order.entity.ts';
import { companyOf } from '../settings/company.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { OpContext } from '../sync/record-type.ts';
import type { DeliveryEntity } from './delivery.entity.ts';
import { callOffDeliveries, lockOrder } from './dispatch.ts';
import { handOver } from './hand-over.ts';

export function alreadyDelivered(): Refusal {
  return new Refusal('already_delivered', 'This order has already been delivered.', 409);
}

/** The lines, the stock moves, the invoice and the order's status: all of them or none. */
export async function deliver(delivery: DeliveryEntity, op: OpContext): Promise<void> {
  const manager = await op.database();
  const [userId, at] = [op.caller.id, timeOfWork(op, 'deliveredAt')];
  const order = await lockOrder(manager, delivery.orderId);
  if (order.deliveredTotal !== null) throw alreadyDelivered();

  if (delivery.status === 'delivered' && delivery.deliveredLines.length === 0) {
    delivery.deliveredLines = delivery.lines.map(({ productId, qty }) => ({ productId, qty }));
  }
  const lines = pricedDelivered(delivery);
  if (lines.length === 0)
    throw new Refusal('nothing_delivered', 'With nothing delivered, the delivery has failed.');

  const wentOutAgain = await callOffDeliveries(manager, order.id, delivery.id);
  const flags: DeliveryEntity['flags'] = [];
  if (order.status === 'cancelled') flags.push('overrode_cancellation');
  if (wentOutAgain || delivery.driverId !== userId) flags.push('overrode_reassignment');
  if (flags.length > 0 && !delivery.signatureId && !op.overridden) {
    throw new Refusal(
      'not_signed',
      'It was cancelled or given to another driver, and has no signature.',
      409,
    );
  }

  const fields = await handOver(op, { ...delivery, source: 'delivery', lines, userId, at });
  const formerDriverIds = [...delivery.formerDriverIds, delivery.driverId];
  Object.assign(delivery, fields, {
    status: statusOfOutcome(delivery),
    driverId: userId,
    formerDriverIds,
    calledOff: false,
    flags,
  });
  await manager.update(OrderEntity, order.id, {
    ...withStatus(order, { status: ORDER_STATUS_AFTER[delivery.status], at, userId }),
    deliveredTotal: linesTotal(lines, (await companyOf(op)).digits),
    invoiceId: fields.invoiceId,
    invoiceNumber: fields.invoiceNumber,
    updatedAt: new Date().toISOString(),
  });
}
