import {
  changeAt,
  deltaAt,
  derivedId,
  makeMove,
  shortOfStock,
  stockItemId,
  type StockItem,
  type StockMove,
} from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { insertRows, upsertRows } from '../database/bulk.ts';
import { wireColumns } from '../database/wire-sql.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { LocationEntity } from './location.entity.ts';
import { StockItemEntity } from './stock-item.entity.ts';
import { StockMoveEntity } from './stock-move.entity.ts';

function endsOf({ from, to }: StockMove): string[] {
  return [from, to].filter((end) => end !== null);
}

/** Creates the levels that are missing and locks them all, in id order, in one statement. */
async function lockLevels(
  manager: EntityManager,
  moves: readonly StockMove[],
): Promise<Map<string, StockItem>> {
  const pairs = moves.flatMap((move) =>
    endsOf(move).map((locationId) => ({
      id: stockItemId(locationId, move.productId),
      locationId,
      productId: move.productId,
    })),
  );
  const levels = await manager.query<StockItem[]>(
    `INSERT INTO stock_item AS r (id, "locationId", "productId", qty, "updatedAt")
     SELECT DISTINCT pair.*, 0, now() FROM json_to_recordset($1) AS pair(id uuid, "locationId" uuid, "productId" uuid) ORDER BY id
     ON CONFLICT (id) DO UPDATE SET "updatedAt" = excluded."updatedAt"
     RETURNING ${wireColumns(manager.dataSource.getMetadata(StockItemEntity))}`,
    [JSON.stringify(pairs)],
  );
  return new Map(levels.map((level) => [level.locationId + level.productId, level]));
}

/** The net of what really moved after a moment. Counts and their corrections moved nothing. */
async function movedSince(
  manager: EntityManager,
  { locationId, productId }: StockItem,
  moment: string,
): Promise<number> {
  const [{ net }] = await manager.query<[{ net: number }]>(
    `SELECT coalesce(sum(CASE WHEN "to" = $1 THEN qty ELSE -qty END), 0)::int AS net FROM stock_move
     WHERE ("from" = $1 OR "to" = $1) AND "movedAt" > $3 AND "productId" = $2
       AND counted IS NULL AND source IS DISTINCT FROM 'correction'`,
    [locationId, productId, moment],
  );
  return net;
}

/** A level is its latest count plus the moves made after it, in whatever order they arrive. */
async function levelAfter(
  manager: EntityManager,
  level: StockItem,
  move: StockMove,
): Promise<StockItem> {
  if (level.countedAt && move.movedAt < level.countedAt) return level;
  if (move.counted === null) return { ...level, qty: level.qty + changeAt(level.locationId, move) };
  return {
    ...level,
    qty: move.counted + (await movedSince(manager, level, move.movedAt)),
    countedAt: move.movedAt,
  };
}

async function shortage(
  manager: EntityManager,
  { productId, locationId, qty }: StockItem,
): Promise<Error> {
  const product = await manager.findOneByOrFail(ProductEntity, { id: productId });
  const location = await manager.findOneByOrFail(LocationEntity, { id: locationId });
  return shortOfStock(product.name, location.name, qty);
}

/**
 * The only writer of stock. Call it in a transaction, with at most one move for each level.
 * Where a move's own quantity would make a level wrong, a correcting move is written beside it.
 */
export async function writeMoves(
  manager: EntityManager,
  moves: readonly StockMove[],
): Promise<void> {
  const levels = await lockLevels(manager, moves);
  const corrections: StockMove[] = [];

  for (const move of moves) {
    const { id: sourceId, productId, userId } = move;
    for (const locationId of endsOf(move)) {
      const before = levels.get(locationId + productId) as StockItem;
      const after = await levelAfter(manager, before, move);
      if (after.qty < 0) throw await shortage(manager, before);
      levels.set(locationId + productId, after);

      const gap = after.qty - before.qty - changeAt(locationId, move);
      if (gap === 0) continue;
      const [id, movedAt] = [derivedId(sourceId, locationId), after.countedAt ?? move.movedAt];
      corrections.push(
        makeMove({
          ...deltaAt(locationId, gap),
          id,
          productId,
          userId,
          movedAt,
          type: 'count',
          source: 'correction',
          sourceId,
        }),
      );
    }
  }
  await insertRows(manager, StockMoveEntity, [...moves, ...corrections]);
  await upsertRows(manager, StockItemEntity, [...levels.values()]);
}
