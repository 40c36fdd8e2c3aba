import type { Quantity } from '@shelfround/domain';
import type { Store } from '../core/store';
import { getOrderAids, hasAssortment, type OrderAids } from './orderProducts';
import { findSpareVanStock } from './vanSales';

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
    getOrderAids(store, customerId),
    findSpareVanStock(store),
  ]);
  return { isAssorted, aids, spare };
}
