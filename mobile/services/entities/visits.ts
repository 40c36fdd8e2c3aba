import { Refusal, type Point, type Visit } from '@shelfround/domain';
import dayjs from 'dayjs';
import { and, between, eq, getTableColumns, ne, or, type SQL } from 'drizzle-orm';
import { dayBounds, dayOf } from '@/utils/days';
import { createRecord, deleteRecord, getRecord, updateRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { visits, visitType } from '../tables/visits';
import { workLabel } from './customers';

/** The customer's fields are null once it has left this user's territories. */
export type Stop = Visit & { customerName: string | null; address: string | null };

/** A visit that is only planned is hidden once its customer has been deleted or moved away. */
function listStops({ db }: Store, which: SQL | undefined): Promise<Stop[]> {
  return db
    .select({
      ...getTableColumns(visits),
      customerName: customers.name,
      address: customers.address,
    })
    .from(visits)
    .leftJoin(customers, eq(customers.id, visits.customerId))
    .where(and(which, or(ne(visits.status, 'planned'), eq(customers.deleted, false))))
    .orderBy(visits.order, visits.plannedAt);
}

/** The user's visits on one local day, in route order. */
export function listDayStops(store: Store, day: string): Promise<Stop[]> {
  return listStops(
    store,
    and(eq(visits.userId, store.userId), between(visits.plannedAt, ...dayBounds(day))),
  );
}

export async function findStop(store: Store, id: string): Promise<Stop | undefined> {
  return (await listStops(store, eq(visits.id, id)))[0];
}

export async function findVisitInProgress(store: Store): Promise<Stop | undefined> {
  return (
    await listStops(store, and(eq(visits.userId, store.userId), eq(visits.status, 'in_progress')))
  )[0];
}

/** The customer's visit that is planned for that day, made as its last stop if there is none. */
async function ensureVisit(
  tx: Store,
  customerId: string,
  plannedAt: string,
  unplanned: boolean,
): Promise<Visit> {
  const stops = await listDayStops(tx, dayOf(plannedAt));
  const planned = stops.find((stop) => stop.customerId === customerId && stop.status === 'planned');
  const order = Math.max(0, ...stops.map((stop) => stop.order + 1));
  return (
    planned ??
    createRecord(
      tx,
      visitType,
      { customerId, userId: tx.userId, plannedAt, order, unplanned },
      { label: await workLabel(tx, customerId) },
    )
  );
}

async function changeVisit(tx: Store, id: string, changes: Partial<Visit>): Promise<Visit> {
  const { customerId } = await getRecord(tx, visitType, id);
  return updateRecord(tx, visitType, id, changes, { label: await workLabel(tx, customerId) });
}

export function planVisit(store: Store, customerId: string, day: string): Promise<Visit> {
  // Noon stays on its day for a supervisor who is a few time zones away.
  return store.transaction((tx) =>
    ensureVisit(tx, customerId, dayjs(day).hour(12).toISOString(), false),
  );
}

export async function removeVisit(store: Store, { id, customerId }: Visit): Promise<void> {
  await deleteRecord(store, visitType, id, { label: await workLabel(store, customerId) });
}

export function checkIn(store: Store, id: string, place: Point | null): Promise<Visit> {
  return store.transaction(async (tx) => {
    const open = await findVisitInProgress(tx);
    if (open?.id === id) return open;
    if (open)
      throw new Refusal(
        'visit_in_progress',
        'Another visit is in progress. Check out of it first.',
      );
    const visit: Visit = {
      ...(await getRecord(tx, visitType, id)),
      status: 'in_progress',
      checkInAt: tx.clock.now(),
      checkInLat: place?.lat ?? null,
      checkInLng: place?.lng ?? null,
    };
    // Sent whole, so that a visit really made stands even if the office has removed it from the plan.
    return createRecord(tx, visitType, visit, { label: await workLabel(tx, visit.customerId) });
  });
}

/** Checks in at a customer, on today's planned visit if there is one. */
export function visitNow(store: Store, customerId: string, place: Point | null): Promise<Visit> {
  return store.transaction(async (tx) => {
    const open = await findVisitInProgress(tx);
    if (open?.customerId === customerId) return open;
    return checkIn(tx, (await ensureVisit(tx, customerId, tx.clock.now(), true)).id, place);
  });
}

export function checkOut(store: Store, id: string): Promise<Visit> {
  return store.transaction((tx) =>
    changeVisit(tx, id, { status: 'completed', checkOutAt: tx.clock.now() }),
  );
}
