import {
  assortmentItemId,
  Refusal,
  type Assortment,
  type AssortmentStatus,
  type Product,
} from '@shelfround/domain';
import { and, count, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { t } from '@/locales';
import {
  createRecords,
  deleteRecord,
  findRecord,
  getRecord,
  saveRecord,
  updateRecord,
} from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import {
  assortmentItems,
  assortmentItemType,
  assortments,
  assortmentType,
} from '../tables/assortments';
import { customers, customerType } from '../tables/customers';
import { products } from '../tables/products';
import { territoryWithChildren } from './territories';

export type AssortmentSummary = Assortment & { productCount: number };

/** `status` is null for a product that the assortment does not name. */
export type ListedProduct = Pick<Product, 'id' | 'name' | 'sku' | 'category'> & {
  search: string;
  status: AssortmentStatus | null;
};

export function listAssortments(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<AssortmentSummary[]> {
  return db
    .select({ ...getTableColumns(assortments), productCount: count(assortmentItems.id) })
    .from(assortments)
    .leftJoin(assortmentItems, eq(assortmentItems.assortmentId, assortments.id))
    .where(and(eq(assortments.deleted, false), matches(assortments.search, search)))
    .groupBy(assortments.id)
    .orderBy(assortments.search)
    .limit(limit);
}

export function findAssortment(store: Store, id: string): Promise<Assortment | undefined> {
  return findRecord(store, assortmentType, id);
}

function listWithStatus(
  { db }: Store,
  assortmentId: string,
  which: SQL | undefined,
  limit = -1,
): Promise<ListedProduct[]> {
  const { id, name, sku, category, search } = products;
  return db
    .select({ id, name, sku, category, search, status: assortmentItems.status })
    .from(products)
    .leftJoin(
      assortmentItems,
      and(eq(assortmentItems.assortmentId, assortmentId), eq(assortmentItems.productId, id)),
    )
    .where(and(eq(products.deleted, false), which))
    .orderBy(search)
    .limit(limit);
}

/** The catalogue, with each product's status in one assortment. */
export function listAssortmentProducts(
  store: Store,
  request: ListRequest & { assortmentId: string; status: AssortmentStatus | null },
): Promise<ListedProduct[]> {
  const { assortmentId, status, search, limit } = request;
  const hasStatus = status ? eq(assortmentItems.status, status) : undefined;
  return listWithStatus(
    store,
    assortmentId,
    and(matches(products.search, search), hasStatus),
    limit,
  );
}

/** What a customer's assortment names, or the whole catalogue if it has none. */
export async function listStoreProducts(
  store: Store,
  customerId: string,
  limit?: number,
): Promise<ListedProduct[]> {
  const assortmentId = (await findRecord(store, customerType, customerId))?.assortmentId;
  return assortmentId
    ? listWithStatus(store, assortmentId, isNotNull(assortmentItems.status), limit)
    : listWithStatus(store, '', undefined, limit);
}

/** By product id, for the products that the customer's assortment names. */
export async function getAssortmentStatuses(
  { db }: Store,
  customerId: string,
): Promise<Record<string, AssortmentStatus>> {
  const items = await db
    .select({ productId: assortmentItems.productId, status: assortmentItems.status })
    .from(assortmentItems)
    .innerJoin(customers, eq(customers.assortmentId, assortmentItems.assortmentId))
    .where(eq(customers.id, customerId));
  return Object.fromEntries(items.map(({ productId, status }) => [productId, status]));
}

export function saveAssortment(
  store: Store,
  id: string | undefined,
  name: string,
): Promise<Assortment> {
  return saveRecord(store, assortmentType, { id, name }, { label: name });
}

export async function deleteAssortment(store: Store, { id, name }: Assortment): Promise<void> {
  const inUse = and(eq(customers.assortmentId, id), eq(customers.deleted, false));
  const users = await store.db.$count(customers, inUse);
  if (users > 0) throw new Refusal('assortment_in_use', t('assortments.inUse', { count: users }));
  await deleteRecord(store, assortmentType, id, { label: name });
}

/** A null status takes the products out of the assortment. */
export function setAssortmentStatus(
  store: Store,
  assortmentId: string,
  chosen: readonly ListedProduct[],
  status: AssortmentStatus | null,
): Promise<void> {
  return store.transaction(async (tx) => {
    const assortment = await getRecord(tx, assortmentType, assortmentId);
    const items = chosen
      .filter((product) => product.status !== status)
      .map(({ id: productId, name }) => ({
        pair: { id: assortmentItemId(assortmentId, productId), assortmentId, productId },
        label: `${assortment.name} · ${name}`,
      }));
    if (status) {
      const wanted = items.map(({ pair, label }) => ({ fields: { ...pair, status }, label }));
      await createRecords(tx, assortmentItemType, wanted);
    } else {
      for (const { pair, label } of items)
        await deleteRecord(tx, assortmentItemType, pair.id, { label });
    }
  });
}

/** Gives it to a territory's customers that have none, and tells how many those were. */
export function giveAssortment(
  store: Store,
  assortmentId: string,
  territoryId: string,
): Promise<number> {
  return store.transaction(async (tx) => {
    const inTerritory = isIn(customers.territoryId, await territoryWithChildren(tx, territoryId));
    const bare = await tx.db
      .select({ id: customers.id, name: customers.name })
      .from(customers)
      .where(and(inTerritory, eq(customers.deleted, false), isNull(customers.assortmentId)));
    for (const { id, name } of bare)
      await updateRecord(tx, customerType, id, { assortmentId }, { label: name });
    return bare.length;
  });
}
