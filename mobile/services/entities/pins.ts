import { RADIANS_PER_DEGREE, type Customer, type Point } from '@shelfround/domain';
import { and, eq, sql } from 'drizzle-orm';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';

export type Pin = Pick<Customer, 'id' | 'name' | 'address'> & Point;

const { id, name, address, lat, lng } = customers;
const pinFields = { id, name, address, lat: sql<number>`${lat}`, lng: sql<number>`${lng}` };
/** The sum is null if either coordinate is missing, and 0 at 0,0. */
const isPinned = and(eq(customers.deleted, false), sql`abs(${lat}) + abs(${lng}) > 0`);

export function listPins({ db }: Store): Promise<Pin[]> {
  return db.select(pinFields).from(customers).where(isPinned).orderBy(id);
}

/** Nearest first, or by name with no position. */
export function listNearestPins(
  { db }: Store,
  { search, limit, from }: ListRequest & { from: Point | null },
): Promise<Pin[]> {
  // SQLite has no trigonometry here. Over a territory's width, a flat earth ranks as well.
  const distance =
    from &&
    sql`(${lat} - ${from.lat}) * (${lat} - ${from.lat}) +
      (${lng} - ${from.lng}) * (${lng} - ${from.lng}) * ${Math.cos(from.lat * RADIANS_PER_DEGREE) ** 2}`;
  return db
    .select(pinFields)
    .from(customers)
    .where(and(isPinned, matches(customers.search, search)))
    .orderBy(distance ?? customers.search)
    .limit(limit);
}
