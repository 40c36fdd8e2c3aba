import { withStatus, type Order, type OrderEvent } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { callOffDeliveries } from '../deliveries/dispatch.ts';

/** Confirms or cancels a locked order, and gives the fields to write. */
export async function moveOrder(
  stored: Order,
  event: OrderEvent,
  database: () => Promise<EntityManager>,
): Promise<Pick<Order, 'status' | 'history'>> {
  if (stored.status === 'confirmed') await callOffDeliveries(await database(), stored.id);
  return withStatus(stored, event);
}
