import {
  deliveryOutcomeSchema,
  id,
  parseOrRefuse,
  Refusal,
  wrongDriver,
  type Fields,
} from '@shelfround/domain';
import { Not, type EntityManager } from 'typeorm';
import * as z from 'zod';
import { coversTerritory, loadCaller } from '../auth/caller.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { Waiting } from '../sync/push/waiting.ts';
import type { OpContext } from '../sync/record-type.ts';
import { UserEntity } from '../users/user.entity.ts';
import { DeliveryEntity } from './delivery.entity.ts';

const withOrder = z.object({ orderId: id });

/** Everything that dispatches, delivers or cancels an order holds this lock, so it goes out once. */
export function lockOrder(manager: EntityManager, orderId: string): Promise<OrderEntity> {
  return manager.findOneOrFail(OrderEntity, {
    where: { id: orderId },
    lock: { mode: 'for_no_key_update' },
  });
}

/** A new delivery has no outcome, and takes the rest from its order. */
export async function fieldsFromOrder(op: OpContext): Promise<Fields> {
  const { customerId, number, lines } = await op.need(
    OrderEntity,
    parseOrRefuse(withOrder, op.payload).orderId,
  );
  const date = op.payload.date ?? op.payload.updatedAt.slice(0, 10);
  return {
    ...deliveryOutcomeSchema.parse({}),
    customerId,
    orderNumber: number,
    lines,
    date,
    calledOff: false,
    flags: [],
  };
}

async function checkDriver({ driverId, customerId }: DeliveryEntity, op: OpContext): Promise<void> {
  const { territoryId } = await op.need(CustomerEntity, customerId);
  const driver =
    (await op.need(UserEntity, driverId)).active &&
    (await loadCaller(await op.database(), driverId));
  if (!driver || driver.role !== 'driver' || !coversTerritory(driver, territoryId)) {
    throw wrongDriver();
  }
}

export function confirmationOf(orderId: string): string {
  return `confirmation of ${orderId}`;
}

/** A dispatch older than its order's arrival is a replay after a restore, so its confirmation may yet follow. */
function notConfirmed(
  { id: orderId, history: [arrival] }: OrderEntity,
  dispatchedAt: string,
): Refusal {
  const message = 'Only a confirmed order can be given to a driver.';
  return arrival && dispatchedAt < arrival.at
    ? new Waiting(confirmationOf(orderId), 'not_confirmed', message)
    : new Refusal('not_confirmed', message, 409);
}

export async function dispatch(delivery: DeliveryEntity, op: OpContext): Promise<void> {
  const manager = await op.database();
  const { orderId } = delivery;
  const order = await lockOrder(manager, orderId);
  if (order.status !== 'confirmed') throw notConfirmed(order, delivery.updatedAt);
  if (await manager.existsBy(DeliveryEntity, { orderId, status: 'assigned' })) {
    throw new Refusal('already_dispatched', 'This order already has a driver.', 409);
  }
  await checkDriver(delivery, op);
  delivery.formerDriverIds = [];
}

export async function reassign(
  delivery: DeliveryEntity,
  stored: DeliveryEntity,
  op: OpContext,
): Promise<void> {
  await checkDriver(delivery, op);
  delivery.formerDriverIds = [...stored.formerDriverIds, stored.driverId];
}

/** Takes an order off its driver's round. The record stays, as they may have delivered it offline. */
export async function callOffDeliveries(
  manager: EntityManager,
  orderId: string,
  exceptId?: string,
): Promise<boolean> {
  const { affected } = await manager.update(
    DeliveryEntity,
    { orderId, status: 'assigned', ...(exceptId && { id: Not(exceptId) }) },
    { status: 'failed', calledOff: true, updatedAt: new Date().toISOString() },
  );
  return Boolean(affected);
}
