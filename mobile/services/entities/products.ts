import type { Product } from '@shelfround/domain';
import { and, eq } from 'drizzle-orm';
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  updateRecord,
} from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { readRows } from '../core/syncedTable';
import { products, productType } from '../tables/products';

export type ProductValues = Omit<Product, 'id' | 'updatedAt' | 'deleted'>;

/** With `ids`, just those products, deleted or not. */
export function listProducts(
  { db }: Store,
  { search, limit, ids }: ListRequest & { ids?: string[] },
): Promise<Product[]> {
  return db
    .select()
    .from(products)
    .where(
      and(
        matches(products.search, search),
        ids ? isIn(products.id, ids) : eq(products.deleted, false),
      ),
    )
    .orderBy(products.search)
    .limit(limit);
}

export function findProduct(store: Store, id: string): Promise<Product | undefined> {
  return findRecord(store, productType, id);
}

export type WithProduct<Line> = Line & { product: Product | undefined };

export async function withProducts<Line extends { productId: string }>(
  { db }: Store,
  lines: readonly Line[],
): Promise<WithProduct<Line>[]> {
  const found = await readRows(
    db,
    productType,
    lines.map(({ productId }) => productId),
  );
  const byId = new Map(found.map((product) => [product.id, product]));
  return lines.map((line) => ({ ...line, product: byId.get(line.productId) }));
}

export function createProduct(store: Store, values: ProductValues): Promise<Product> {
  return createRecord(store, productType, values, { label: values.name });
}

export async function updateProduct(
  store: Store,
  id: string,
  changes: Partial<ProductValues>,
): Promise<Product> {
  const { name } = await getRecord(store, productType, id);
  return updateRecord(store, productType, id, changes, { label: name });
}

export function deleteProduct(store: Store, { id, name }: Product): Promise<void> {
  return deleteRecord(store, productType, id, { label: name });
}
