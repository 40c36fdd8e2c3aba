import {
  RADIANS_PER_DEGREE,
  type Customer,
  type Point,
  type VisitStatus,
} from '@shelfround/domain';
import { and, between, eq, sql } from 'drizzle-orm';
import { dayBounds } from '@/utils/days';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { visits } from '../tables/visits';
import { packedRows } from './packedRows';
import { servedBy } from './territories';

export type Pin = Pick<Customer, 'id' | 'name' | 'address'> & Point;
export type DayPin = Pin & { status: VisitStatus };

const { id, name, address, lat, lng } = customers;
const pinFields = { id, name, address, lat: sql<number>`${lat}`, lng: sql<number>`${lng}` };
/** The sum is null if either coordinate is missing, and 0 at 0,0. */
const isPinned = and(eq(customers.deleted, false), sql`abs(${lat}) + abs(${lng}) > 0`);

export async function listPins(store: Store, userId = store.userId): Promise<Pin[]> {
  const isServed = await servedBy(store, userId);
  const [found] = await store.db
    .select({ pins: packedRows({ id, name, address, lat, lng }, id) })
    .from(customers)
    .where(and(isPinned, isServed));
  return found?.pins as Pin[];
}

/** A customer that is on the day's route twice has the status of its later visit. */
export async function listDayPins({ db, userId }: Store, day: string): Promise<DayPin[]> {
  const rows = await db
    .select({ ...pinFields, status: visits.status })
    .from(visits)
    .innerJoin(customers, eq(id, visits.customerId))
    .where(and(eq(visits.userId, userId), between(visits.plannedAt, ...dayBounds(day)), isPinned))
    .orderBy(visits.order);
  return [...new Map(rows.map((pin) => [pin.id, pin])).values()];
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
