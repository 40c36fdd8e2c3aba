import {
  changeAt,
  shortOfStock,
  sumByProduct,
  type Product,
  type Quantity,
  type StockMove,
} from '@shelfround/domain';
import { and, desc, eq, getTableColumns, gt, or } from 'drizzle-orm';
import { getRecord } from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { products, productType } from '../tables/products';
import { locationType, stockItems, stockMoves } from '../tables/stock';
import { localChanges, outbox } from '../tables/sync';
import { users } from '../tables/users';

export type StockLine = Product & { qty: number };
export type MoveSummary = StockMove & { userName: string | null; unsent: UnsentState };

/** By how much this phone's queued ops will change each product at a location. */
async function queuedChanges({ db }: Store, locationId: string): Promise<Map<string, number>> {
  const moves = await db
    .select({
      productId: stockMoves.productId,
      from: stockMoves.from,
      to: stockMoves.to,
      qty: stockMoves.qty,
    })
    .from(outbox)
    .innerJoin(localChanges, eq(localChanges.opId, outbox.id))
    .innerJoin(stockMoves, eq(stockMoves.id, localChanges.recordId))
    .where(eq(outbox.status, 'queued'));
  return sumByProduct(
    moves
      .map((move) => ({ ...move, qty: changeAt(locationId, move) }))
      .filter(({ qty }) => qty !== 0),
  );
}

/** Each level is the server's figure plus this phone's queued moves. */
export async function levelsAt(
  store: Store,
  locationId: string,
  productIds: string[],
): Promise<Map<string, number>> {
  const stored = sumByProduct(
    await store.db
      .select()
      .from(stockItems)
      .where(and(eq(stockItems.locationId, locationId), isIn(stockItems.productId, productIds))),
  );
  const queued = await queuedChanges(store, locationId);
  return new Map(productIds.map((id) => [id, (stored.get(id) ?? 0) + (queued.get(id) ?? 0)]));
}

type StockFilter = {
  locationId: string;
  /** Also the products that it has none of. */ wholeCatalogue?: boolean;
  ids?: string[];
};

export async function listStock(
  store: Store,
  { search, limit, locationId, wholeCatalogue, ids }: ListRequest & StockFilter,
): Promise<StockLine[]> {
  const isHeld = or(
    gt(stockItems.qty, 0),
    isIn(products.id, [...(await queuedChanges(store, locationId)).keys()]),
  );
  const rows = await store.db
    .select(getTableColumns(products))
    .from(products)
    .leftJoin(
      stockItems,
      and(eq(stockItems.locationId, locationId), eq(stockItems.productId, products.id)),
    )
    .where(
      and(
        matches(products.search, search),
        ids
          ? isIn(products.id, ids)
          : or(isHeld, wholeCatalogue ? eq(products.deleted, false) : undefined),
      ),
    )
    .orderBy(products.search)
    .limit(limit);
  const levels = await levelsAt(
    store,
    locationId,
    rows.map(({ id }) => id),
  );
  return rows.map((product) => ({ ...product, qty: levels.get(product.id) ?? 0 }));
}

/** Refuses if the location holds less than these quantities, once `reserved` is set aside. */
export async function requireStock(
  store: Store,
  locationId: string,
  lines: readonly Quantity[],
  reserved?: Map<string, number>,
): Promise<void> {
  const wanted = sumByProduct(lines);
  for (const [productId, level] of await levelsAt(store, locationId, [...wanted.keys()])) {
    const free = Math.max(0, level - (reserved?.get(productId) ?? 0));
    if (free >= (wanted.get(productId) ?? 0)) continue;
    throw shortOfStock(
      (await getRecord(store, productType, productId)).name,
      (await getRecord(store, locationType, locationId)).name,
      free,
    );
  }
}

export function listMoves(
  { db }: Store,
  { limit, locationId, productId }: ListRequest & { locationId: string; productId: string },
): Promise<MoveSummary[]> {
  return db
    .select({
      ...getTableColumns(stockMoves),
      userName: users.name,
      unsent: unsentState(stockMoves.id),
    })
    .from(stockMoves)
    .leftJoin(users, eq(users.id, stockMoves.userId))
    .where(
      and(
        eq(stockMoves.productId, productId),
        or(eq(stockMoves.from, locationId), eq(stockMoves.to, locationId)),
      ),
    )
    .orderBy(desc(stockMoves.movedAt))
    .limit(limit);
}
