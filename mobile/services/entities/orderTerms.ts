import type { Quantity } from '@shelfround/domain';
import type { Store } from '../core/store';
import { getOrderAids, hasAssortment, type OrderAids } from './orderProducts';
import { findSpareVanStock } from './vanSales';

const NO_AIDS: OrderAids = { lastOrder: [], droppedCount: 0, suggestions: [] };

export type OrderTerms = {
  isAssorted: boolean;
  aids: OrderAids;
  /** Missing for a user with no van. */
  spare: Quantity[] | undefined;
};

/** What the Order screen can offer. It is read side by side, since most of a read's time is waiting. */
export async function getOrderTerms(store: Store, customerId: string): Promise<OrderTerms> {
  const [isAssorted, aids, spare] = await Promise.all([
    hasAssortment(store, customerId),
    // An order can be taken without these.
    getOrderAids(store, customerId).catch(() => NO_AIDS),
    findSpareVanStock(store).catch(() => undefined),
  ]);
  return { isAssorted, aids, spare };
}
