import { Refusal, type Order, type Quantity } from '@shelfround/domain';
import type { Store } from '../core/store';
import { promisedStock } from './deliveries';
import { prepareHandover } from './handover';
import { findVan } from './locations';
import { listStock, requireStock } from './stock';

/** What is on the user's van and not promised to later stops. Undefined if they hold no van. */
export async function findSpareVanStock(store: Store): Promise<Quantity[] | undefined> {
  const van = await findVan(store);
  if (!van) return undefined;
  const [promised, onBoard] = await Promise.all([
    promisedStock(store),
    listStock(store, { locationId: van.id, search: '', limit: -1 }),
  ]);
  return onBoard.map(({ id, qty }) => ({
    productId: id,
    qty: Math.max(0, qty - (promised.get(id) ?? 0)),
  }));
}

/** Checks that the van can spare the goods, and prepares their hand-over. */
export async function prepareVanSale(
  tx: Store,
  { id, customerId, lines, orderedAt }: Pick<Order, 'id' | 'customerId' | 'lines' | 'orderedAt'>,
): ReturnType<typeof prepareHandover> {
  const van = await findVan(tx);
  if (!van) throw new Refusal('not_your_van', 'You no longer hold a van.');
  await requireStock(tx, van.id, lines, await promisedStock(tx));
  return prepareHandover(tx, customerId, {
    source: 'order',
    id,
    orderId: id,
    lines,
    at: orderedAt,
  });
}
