import {
  RADIANS_PER_DEGREE,
  type Customer,
  type Point,
  type VisitStatus,
} from '@shelfround/domain';
import { and, between, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { dayBounds } from '@/utils/days';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers, IS_PINNED } from '../tables/customers';
import { visits } from '../tables/visits';
import { servedBy } from './territories';

/** Where a customer is. */
export type Place = Pick<Customer, 'id'> & Point;
export type Pin = Place & Pick<Customer, 'name' | 'address'>;
export type DayPin = Pin & { status: VisitStatus };

const { id, name, address, lat, lng } = customers;
const pinFields = { id, name, address, lat: sql<number>`${lat}`, lng: sql<number>`${lng}` };
/** A step is about a centimetre. SQLite writes whole numbers several times quicker than decimals. */
const STEPS_PER_DEGREE = 1e7;

export function isSamePlace(a: Point, b: Point): boolean {
  return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lng - b.lng)) < 2 / STEPS_PER_DEGREE;
}

function allSteps(degrees: Column): SQL<number[]> {
  return sql`group_concat(cast(${degrees} * ${STEPS_PER_DEGREE} as integer))`.mapWith(
    (steps: string) => JSON.parse(`[${steps}]`) as number[],
  );
}

/** As one row and without names, since an admin has tens of thousands. */
export async function listPlaces(store: Store, userId = store.userId): Promise<Place[]> {
  const [all] = await store.db
    .select({ ids: sql<string>`group_concat(${id})`, lats: allSteps(lat), lngs: allSteps(lng) })
    .from(customers)
    .where(and(IS_PINNED, await servedBy(store, userId)));
  if (!all?.ids) return [];
  return all.ids.split(',').map((placeId, at) => ({
    id: placeId,
    lat: (all.lats[at] as number) / STEPS_PER_DEGREE,
    lng: (all.lngs[at] as number) / STEPS_PER_DEGREE,
  }));
}

export function listPins({ db }: Store, ids: string[]): Promise<Pin[]> {
  return db
    .select(pinFields)
    .from(customers)
    .where(and(isIn(id, ids), IS_PINNED))
    .orderBy(customers.search);
}

/** A customer that is on the day's route twice has the status of its later visit. */
export async function listDayPins({ db, userId }: Store, day: string): Promise<DayPin[]> {
  const rows = await db
    .select({ ...pinFields, status: visits.status })
    .from(visits)
    .innerJoin(customers, eq(id, visits.customerId))
    .where(and(eq(visits.userId, userId), between(visits.plannedAt, ...dayBounds(day)), IS_PINNED))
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
    .where(and(IS_PINNED, matches(customers.search, search)))
    .orderBy(distance ?? customers.search)
    .limit(limit);
}
