import {
  daysOverdue,
  derivedId,
  groupBy,
  type Customer,
  type Schedule,
  type Visit,
} from '@shelfround/domain';
import dayjs from 'dayjs';
import { and, between, desc, eq, gte, lte, ne, or, sql } from 'drizzle-orm';
import { dayBounds, dayOf } from '@/utils/days';
import { createRecord, findRecord, updateRecord } from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers, IS_SCHEDULED } from '../tables/customers';
import { visits, visitType } from '../tables/visits';
import { workLabel } from './customers';
import { servedBy } from './territories';
import { listDayStops, nextOrder, removeVisit } from './visits';

/** A customer, as a stop on a route. */
export type RouteStop = Pick<Customer, 'id' | 'name' | 'address' | 'lat' | 'lng'>;
export type DueStore = { id: string; daysOverdue: number };
export type PlanDay = { userId: string; day: string };
export type Plan = PlanDay & {
  stops: RouteStop[];
  /** The customers that were planned when editing began. Saving removes no others. */
  startedWith: string[];
};
type Scheduled = Schedule & { id: string; lastDay: string | null };

const { id, name, address, lat, lng, visitWeekdays, visitEveryWeeks } = customers;
const stopFields = { id, name, address, lat, lng };

/** In the order given. */
export async function listStops({ db }: Store, ids: string[]): Promise<RouteStop[]> {
  const stops = await db.select(stopFields).from(customers).where(isIn(id, ids));
  const byId = new Map(stops.map((stop) => [stop.id, stop]));
  return ids.flatMap((stopId) => byId.get(stopId) ?? []);
}

export async function listPossibleStops(
  store: Store,
  { search, limit, userId }: ListRequest & { userId: string },
): Promise<RouteStop[]> {
  return store.db
    .select(stopFields)
    .from(customers)
    .where(
      and(
        matches(customers.search, search),
        eq(customers.deleted, false),
        await servedBy(store, userId),
      ),
    )
    .orderBy(customers.search)
    .limit(limit);
}

/** The day's visits that have not started, in route order. */
export async function listPlannedStops(
  { db }: Store,
  { userId, day }: PlanDay,
): Promise<RouteStop[]> {
  return db
    .select(stopFields)
    .from(visits)
    .innerJoin(customers, and(eq(id, visits.customerId), eq(customers.deleted, false)))
    .where(
      and(
        eq(visits.userId, userId),
        between(visits.plannedAt, ...dayBounds(day)),
        eq(visits.status, 'planned'),
      ),
    )
    .groupBy(id)
    .orderBy(visits.order, visits.plannedAt);
}

/** The user's customers that have a schedule, each with its last visit made or still planned up to `day`. */
export async function listScheduled(
  store: Store,
  { userId, day }: PlanDay,
  today: string,
): Promise<Scheduled[]> {
  const visitedAt = sql`coalesce(${visits.checkInAt}, ${visits.plannedAt})`;
  const lastVisit = store.db
    .select({ visitedAt })
    .from(visits)
    .where(
      and(
        eq(visits.customerId, id),
        lte(visitedAt, dayBounds(day)[1]),
        ne(visits.status, 'skipped'),
        or(ne(visits.status, 'planned'), gte(visitedAt, dayBounds(today)[0])),
      ),
    )
    .orderBy(desc(visitedAt))
    .limit(1);
  // As one value and without names, since an office has thousands.
  const row = sql`json_array(${id}, json(${visitWeekdays}), ${visitEveryWeeks}, ${lastVisit})`;
  const [found] = await store.db
    .select({ json: sql<string>`json_group_array(${row} order by ${customers.search})` })
    .from(customers)
    .where(and(IS_SCHEDULED, await servedBy(store, userId)));
  type Row = [id: string, weekdays: number[], everyWeeks: number | null, at: string | null];
  return (JSON.parse(found?.json ?? '[]') as Row[]).map(([storeId, weekdays, everyWeeks, at]) => ({
    id: storeId,
    visitWeekdays: weekdays,
    visitEveryWeeks: everyWeeks,
    lastDay: at && dayOf(at),
  }));
}

/** The stores to propose for a day, the most overdue first. Unsaved plans for earlier days count as visits. */
export function proposeStops(
  scheduled: readonly Scheduled[],
  days: { day: string; today: string },
  unsaved: readonly Plan[] = [],
): DueStore[] {
  const earlier = groupBy(
    unsaved
      .filter(({ day }) => day < days.day)
      .flatMap(({ day, stops }) => stops.map((stop) => ({ id: stop.id, day }))),
    (stop) => stop.id,
  );
  // Thousands of stores share a few schedules, and date arithmetic is the slow part.
  const verdicts = new Map<string, number | null>();
  return scheduled
    .flatMap((customer) => {
      const lastDay = (earlier.get(customer.id) ?? []).reduce(
        (last, { day }) => (last && last > day ? last : day),
        customer.lastDay,
      );
      const key = `${customer.visitWeekdays.join()} ${customer.visitEveryWeeks} ${lastDay}`;
      if (!verdicts.has(key)) verdicts.set(key, daysOverdue(customer, { ...days, lastDay }));
      const overdue = verdicts.get(key) ?? null;
      return overdue === null ? [] : { id: customer.id, daysOverdue: overdue };
    })
    .sort((a, b) => b.daysOverdue - a.daysOverdue);
}

/** The id is derived, so a rep and a supervisor who plan the same stop make one visit. */
async function createPlanned(
  tx: Store,
  { userId, day }: PlanDay,
  customerId: string,
  order: number,
  repeat = 0,
): Promise<Visit> {
  const visitId = derivedId('visit', userId, customerId, day, String(repeat));
  if (await findRecord(tx, visitType, visitId))
    return createPlanned(tx, { userId, day }, customerId, order, repeat + 1);
  // Noon stays on its day for a supervisor who is a few time zones away.
  const plannedAt = dayjs(day).hour(12).toISOString();
  const label = await workLabel(tx, customerId);
  return createRecord(
    tx,
    visitType,
    { id: visitId, customerId, userId, plannedAt, order },
    { label },
  );
}

/** Adds a customer as the last stop of the user's own day, unless it is planned already. */
export function planVisit(store: Store, customerId: string, day: string): Promise<Visit> {
  return store.transaction(async (tx) => {
    const stops = await listDayStops(tx, day);
    return (
      stops.find((stop) => stop.customerId === customerId && stop.status === 'planned') ??
      createPlanned(tx, { userId: tx.userId, day }, customerId, nextOrder(stops))
    );
  });
}

async function savePlan(tx: Store, plan: Plan): Promise<void> {
  const stored = await listDayStops(tx, plan.day, plan.userId);
  const planned = stored.filter(({ status }) => status === 'planned');
  const begun = stored.filter(({ status }) => status !== 'planned');
  const wanted = new Set(plan.stops.map((stop) => stop.id));

  for (const visit of planned.filter(({ customerId }) => !wanted.has(customerId))) {
    if (plan.startedWith.includes(visit.customerId)) await removeVisit(tx, visit);
    else wanted.add(visit.customerId);
  }
  for (const [index, customerId] of [...wanted].entries()) {
    const order = nextOrder(begun) + index;
    const isFor = (visit: Visit): boolean => visit.customerId === customerId;
    const visit = planned.find(isFor);
    const hasBegunSince = plan.startedWith.includes(customerId) && begun.some(isFor);
    if (visit)
      await updateRecord(tx, visitType, visit.id, { order }, { label: visit.customerName ?? '' });
    else if (!hasBegunSince) await createPlanned(tx, plan, customerId, order);
  }
}

/** Brings each day's planned visits in line with its plan. Visits that have begun stay as they are. */
export function savePlans(store: Store, plans: readonly Plan[]): Promise<void> {
  return store.transaction(async (tx) => {
    for (const plan of plans) await savePlan(tx, plan);
  });
}
