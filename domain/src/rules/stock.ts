import type { StockMove } from '../models/stock.ts';
import type { Role } from '../models/user.ts';
import { derivedId } from './ids.ts';
import { Refusal } from './refusal.ts';

export const STOCK_KEEPERS: readonly Role[] = ['warehouse', 'admin'];

export type Quantity = { productId: string; qty: number };

type Essentials = 'id' | 'productId' | 'qty' | 'type' | 'movedAt' | 'userId';

export function makeMove(fields: Pick<StockMove, Essentials> & Partial<StockMove>): StockMove {
  const unset = {
    from: null,
    to: null,
    lat: null,
    lng: null,
    counted: null,
    source: null,
    sourceId: null,
  };
  return { ...unset, reason: '', updatedAt: fields.movedAt, ...fields };
}

export function stockItemId(locationId: string, productId: string): string {
  return derivedId(locationId, productId);
}

/** A signed change at one location, as a move's direction and positive quantity. */
export function deltaAt(locationId: string, delta: number): Pick<StockMove, 'from' | 'to' | 'qty'> {
  return delta < 0
    ? { from: locationId, to: null, qty: -delta }
    : { from: null, to: locationId, qty: delta };
}

export function changeAt(
  locationId: string,
  { from, to, qty }: Pick<StockMove, 'from' | 'to' | 'qty'>,
): number {
  return (to === locationId ? qty : 0) - (from === locationId ? qty : 0);
}

export function sumByProduct(lines: Iterable<Quantity>): Map<string, number> {
  const sums = new Map<string, number>();
  for (const { productId, qty } of lines) sums.set(productId, (sums.get(productId) ?? 0) + qty);
  return sums;
}

function hasItsEnds({ type, from, to }: StockMove): boolean {
  if (type === 'load') return from !== null && to !== null && from !== to;
  if (type === 'sale') return from !== null && to === null;
  if (type === 'return') return to !== null && from !== to;
  return (from === null) !== (to === null);
}

export function checkMove(move: StockMove): void {
  if (!hasItsEnds(move)) {
    throw new Refusal(
      'move_ends',
      'A load goes between two different locations. Other moves enter or leave one.',
    );
  }
  if (move.counted !== null && move.type !== 'count')
    throw new Refusal('not_a_count', 'Only a count carries a figure counted.');
  // A count that agrees with the books is still worth keeping: it fixes the level at its time.
  if (move.qty === 0 && move.counted === null)
    throw new Refusal('empty_move', 'The quantity must be above 0.');
}

/** Deliveries, returns and the day close each use "the user's van". */
export function holdsAVan(vanName: string): Refusal {
  return new Refusal('holds_a_van', `This user already holds ${vanName}.`);
}

export function shortOfStock(
  productName: string,
  locationName: string,
  available: number,
): Refusal {
  return new Refusal(
    'insufficient_stock',
    `Stock cannot go below 0: ${locationName} has ${available} of ${productName}.`,
    409,
  );
}
