import {
  delistedRefusal,
  ORDERS_CONSIDERED,
  productsFoundMissing,
  suggestOrder,
  type AssortmentStatus,
  type OrderLine,
  type Product,
  type Suggestion,
} from '@shelfround/domain';
import { and, eq, inArray, ne, notInArray, type SQL } from 'drizzle-orm';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { assortmentItems } from '../tables/assortments';
import { customers } from '../tables/customers';
import { products } from '../tables/products';
import { getAssortmentStatuses } from './assortments';
import { listOrders } from './orders';
import { originOf } from './origin';
import { listProducts, withProducts } from './products';
import { getFindings } from './storeScores';

const STANDING = ['queued', 'submitted', 'confirmed', 'delivered', 'partially_delivered'] as const;

type Request = ListRequest & {
  customerId: string;
  /** Just the customer's assortment, if they have one. */
  prefersAssortment: boolean;
  /** Just these products, in this order. */
  ids?: string[];
};

function isOrderable({ db }: Store, customerId: string, onlyAssortment: boolean): SQL | undefined {
  const { productId, assortmentId, status } = assortmentItems;
  const items = db
    .select({ productId })
    .from(assortmentItems)
    .innerJoin(customers, eq(customers.assortmentId, assortmentId))
    .where(and(eq(customers.id, customerId), (onlyAssortment ? ne : eq)(status, 'delisted')));
  return and(
    eq(products.deleted, false),
    (onlyAssortment ? inArray : notInArray)(products.id, items),
  );
}

export async function hasAssortment(store: Store, customerId: string): Promise<boolean> {
  const listed = await store.db
    .select({ id: products.id })
    .from(products)
    .where(isOrderable(store, customerId, true))
    .limit(1);
  return listed.length > 0;
}

/** What a customer can order. */
export async function listOrderProducts(
  store: Store,
  { customerId, prefersAssortment, ids, search, limit }: Request,
): Promise<Product[]> {
  if (ids) {
    const places = new Map(ids.map((id, place) => [id, place]));
    const named = await listProducts(store, { search, ids, limit: -1 });
    return named.sort((a, b) => Number(places.get(a.id)) - Number(places.get(b.id)));
  }
  const onlyAssortment = prefersAssortment && (await hasAssortment(store, customerId));
  return store.db
    .select()
    .from(products)
    .where(and(matches(products.search, search), isOrderable(store, customerId, onlyAssortment)))
    .orderBy(products.search)
    .limit(limit);
}

export async function checkListed(
  store: Store,
  customerId: string,
  lines: readonly { productId: string }[],
): Promise<void> {
  const statuses = await getAssortmentStatuses(store, customerId);
  const [delisted] = await withProducts(
    store,
    lines.filter(({ productId }) => statuses[productId] === 'delisted'),
  );
  if (delisted) throw delistedRefusal(delisted.product?.name ?? '');
}

/** Those that can still be ordered, at today's prices. */
async function priced<Line extends Omit<OrderLine, 'price'>>(
  store: Store,
  statuses: Record<string, AssortmentStatus>,
  lines: readonly Line[],
): Promise<(Line & OrderLine)[]> {
  return (await withProducts(store, lines)).flatMap((line) =>
    line.product && !line.product.deleted && statuses[line.productId] !== 'delisted'
      ? [{ ...line, price: line.product.price }]
      : [],
  );
}

export type OrderAids = {
  lastOrder: OrderLine[];
  /** Lines of the last order that are no longer sold. */
  droppedCount: number;
  suggestions: (Suggestion & OrderLine)[];
};

async function missingInThisVisit(store: Store, customerId: string): Promise<string[]> {
  const { visitId } = await originOf(store, customerId);
  const findings = visitId ? await getFindings(store, visitId) : null;
  return findings ? productsFoundMissing(findings) : [];
}

export async function getOrderAids(store: Store, customerId: string): Promise<OrderAids> {
  const [latest, missing, statuses] = await Promise.all([
    listOrders(store, { customerId, statuses: STANDING, limit: ORDERS_CONSIDERED }),
    missingInThisVisit(store, customerId),
    getAssortmentStatuses(store, customerId),
  ]);
  const lastLines = latest[0]?.lines ?? [];
  const [lastOrder, suggestions] = await Promise.all([
    priced(store, statuses, lastLines),
    priced(store, statuses, suggestOrder(latest, missing)),
  ]);
  return { lastOrder, droppedCount: lastLines.length - lastOrder.length, suggestions };
}
