import type { Order } from '@shelfround/domain';
import { currentPlace } from '../core/position';
import type { Store } from '../core/store';
import { findVisitInProgress } from './visits';

export type Origin = Pick<Order, 'customerId' | 'visitId' | 'userId' | 'lat' | 'lng'>;

/** Who is making a document for a customer, where, and in which visit. */
export async function originOf(store: Store, customerId: string): Promise<Origin> {
  const visit = await findVisitInProgress(store);
  return {
    ...currentPlace(),
    customerId,
    visitId: visit?.customerId === customerId ? visit.id : null,
    userId: store.userId,
  };
}
