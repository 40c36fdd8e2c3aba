import {
  changeAt,
  shortOfStock,
  sumByProduct,
  type Product,
  type Quantity,
  type StockMove,
} from '@shelfround/domain';
import { and, desc, eq, getTableColumns, gt, inArray, or, sql } from 'drizzle-orm';
import { findRecord, getRecord } from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { products, productType } from '../tables/products';
import { locationType, stockItems, stockMoves } from '../tables/stock';
import { localChanges, outbox } from '../tables/sync';
import { users } from '../tables/users';

export type StockLine = Product & { qty: number };
export type MoveSummary = StockMove & { userName: string | null; unsent: UnsentState };

type Levels = Map<string, number>;
type QueuedMove = Pick<StockMove, 'productId' | 'from' | 'to' | 'qty'>;

function listQueuedMoves({ db }: Store): Promise<QueuedMove[]> {
  return db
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
}

/** By how much these moves change each product at a location. */
function changesAt(locationId: string, moves: readonly QueuedMove[]): Levels {
  return sumByProduct(
    moves
      .map((move) => ({ ...move, qty: changeAt(locationId, move) }))
      .filter(({ qty }) => qty !== 0),
  );
}

/** For each location, the levels of some products: the server's figure plus this phone's queued moves. */
export async function levelsByLocation(
  store: Store,
  wanted: Record<string, string[]>,
): Promise<Record<string, Levels>> {
  // One row a location: fetching thousands of rows takes longer than finding them.
  const rows = await store.db.values<[locationId: string, levels: string]>(sql`
    select place.key, json_group_object(${stockItems.productId}, ${stockItems.qty})
    from json_each(${JSON.stringify(wanted)}) place, json_each(place.value) product
    cross join ${stockItems}
      on ${stockItems.locationId} = place.key and ${stockItems.productId} = product.value
    group by place.key`);
  const storedAt = new Map(rows);
  const moves = await listQueuedMoves(store);
  return Object.fromEntries(
    Object.entries(wanted).map(([locationId, ids]) => {
      const stored = JSON.parse(storedAt.get(locationId) ?? '{}') as Record<string, number>;
      const queued = changesAt(locationId, moves);
      return [
        locationId,
        new Map(ids.map((id) => [id, (stored[id] ?? 0) + (queued.get(id) ?? 0)])),
      ];
    }),
  );
}

export async function levelsAt(
  store: Store,
  locationId: string,
  productIds: string[],
): Promise<Levels> {
  return (await levelsByLocation(store, { [locationId]: productIds }))[locationId] as Levels;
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
  const queuedIds = [...changesAt(locationId, await listQueuedMoves(store)).keys()];
  const isStocked = and(eq(stockItems.locationId, locationId), gt(stockItems.qty, 0));
  // A van carries little of the catalogue, so its products are found from its stock.
  const isVan = (await findRecord(store, locationType, locationId))?.kind === 'van';
  const onVan = store.db.select({ id: stockItems.productId }).from(stockItems).where(isStocked);
  const isHeld = or(isVan ? inArray(products.id, onVan) : isStocked, isIn(products.id, queuedIds));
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
