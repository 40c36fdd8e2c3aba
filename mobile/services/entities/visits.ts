import {
  judgeArrival,
  missingSteps,
  Refusal,
  VISIT_STATUSES,
  type ActivityStep,
  type Place,
  type Visit,
  type VisitStatus,
} from '@shelfround/domain';
import { and, between, eq, getTableColumns, ne, or, type SQL } from 'drizzle-orm';
import { t } from '@/locales';
import { dayBounds, dayOf } from '@/utils/days';
import { createRecord, deleteRecord, getRecord, updateRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import type { Fix } from '../device/location';
import { customers, customerType } from '../tables/customers';
import { IS_OPEN_VISIT, visits, visitType } from '../tables/visits';
import { workLabel } from './customers';
import { getCompany } from './settings';
import { listSteps, stepName } from './steps';
import { buildSteps } from './stepSources';
import { settleScore } from './storeScores';

/** The customer's fields are null once it has left this user's territories. */
export type Stop = Visit & Place & { customerName: string | null; address: string | null };

/** A visit that is only planned is hidden once its customer has been deleted or moved away. */
function listStops({ db }: Store, which: SQL | undefined): Promise<Stop[]> {
  return db
    .select({
      ...getTableColumns(visits),
      customerName: customers.name,
      address: customers.address,
      lat: customers.lat,
      lng: customers.lng,
    })
    .from(visits)
    .leftJoin(customers, eq(customers.id, visits.customerId))
    .where(and(which, or(ne(visits.status, 'planned'), eq(customers.deleted, false))))
    .orderBy(visits.order, visits.plannedAt);
}

/** A user's visits on one local day, in route order. */
export function listDayStops(store: Store, day: string, userId = store.userId): Promise<Stop[]> {
  return listStops(
    store,
    and(eq(visits.userId, userId), between(visits.plannedAt, ...dayBounds(day))),
  );
}

export async function findStopWithSteps(
  store: Store,
  id: string,
): Promise<(Stop & { steps: ActivityStep[] }) | undefined> {
  const [stop] = await listStops(store, eq(visits.id, id));
  return stop && { ...stop, steps: await listSteps(store, id) };
}

export function listOpenVisits(store: Store): Promise<Stop[]> {
  return listStops(store, and(eq(visits.userId, store.userId), IS_OPEN_VISIT));
}

export async function findVisitInProgress(store: Store): Promise<Stop | undefined> {
  return (await listOpenVisits(store)).find(({ status }) => status === 'in_progress');
}

/** The place after all these visits in their day's route. */
export function nextOrder(stops: readonly Visit[]): number {
  return Math.max(0, ...stops.map(({ order }) => order + 1));
}

/** Today's planned visit at a customer, or else an unplanned one as the day's last stop. */
async function ensureVisit(tx: Store, customerId: string): Promise<Visit> {
  const plannedAt = tx.clock.now();
  const stops = await listDayStops(tx, dayOf(plannedAt));
  const fields = {
    customerId,
    userId: tx.userId,
    plannedAt,
    order: nextOrder(stops),
    unplanned: true,
  };
  return (
    stops.find((stop) => stop.customerId === customerId && stop.status === 'planned') ??
    createRecord(tx, visitType, fields, { label: await workLabel(tx, customerId) })
  );
}

export async function removeVisit(store: Store, { id, customerId }: Visit): Promise<void> {
  await deleteRecord(store, visitType, id, { label: await workLabel(store, customerId) });
}

/** The check-in needs a reason. */
export class OutOfRange extends Refusal {
  constructor(readonly distanceM: number) {
    super('out_of_range', 'A check-in this far from the store needs a reason.');
  }
}

async function requireNoneInProgress(tx: Store): Promise<void> {
  const open = await findVisitInProgress(tx);
  if (!open) return;
  const name = open.customerName ?? t('customers.gone');
  throw new Refusal('visit_in_progress', t('visits.busyAt', { name }));
}

export function checkIn(store: Store, id: string, fix: Fix | null, reason = ''): Promise<Visit> {
  return store.transaction(async (tx) => {
    const planned = await getRecord(tx, visitType, id);
    if (planned.status !== 'planned') return resumeVisit(tx, id);
    await requireNoneInProgress(tx);

    const customer = await getRecord(tx, customerType, planned.customerId);
    const { proximityRadiusM } = await getCompany(tx);
    const { distanceM, flags } = judgeArrival(customer, fix, proximityRadiusM);
    if (flags.includes('out_of_range') && !reason.trim()) throw new OutOfRange(distanceM ?? 0);

    const now = tx.clock.now();
    const started: Visit = {
      ...planned,
      // A visit belongs to the day on which it is made.
      plannedAt: dayOf(planned.plannedAt) === dayOf(now) ? planned.plannedAt : now,
      status: 'in_progress',
      checkInAt: now,
      checkInLat: fix?.lat ?? null,
      checkInLng: fix?.lng ?? null,
      checkInDistanceM: distanceM,
      // iOS gives a negative accuracy when it has none.
      checkInAccuracyM: fix?.accuracyM && fix.accuracyM > 0 ? Math.ceil(fix.accuracyM) : null,
      outOfRangeReason: reason || null,
      flags,
    };
    // Sent whole, so that a visit really made stands even if the office has removed it from the plan.
    const visit = await createRecord(tx, visitType, started, { label: customer.name });
    await buildSteps(tx, visit, customer);
    return visit;
  });
}

/** Goes back into the visit that is open at a customer, or checks in, on today's plan if it is there. */
export function visitNow(
  store: Store,
  customerId: string,
  fix: Fix | null,
  reason?: string,
): Promise<Visit> {
  return store.transaction(async (tx) => {
    const open = (await listOpenVisits(tx)).find((visit) => visit.customerId === customerId);
    const { id } = open ?? (await ensureVisit(tx, customerId));
    return checkIn(tx, id, fix, reason);
  });
}

/** Asking again for the status that a visit has changes nothing. `prepare` may refuse, or add fields. */
function moveVisit(
  store: Store,
  id: string,
  status: VisitStatus,
  prepare: (tx: Store, visit: Visit) => Promise<Partial<Visit> | void>,
): Promise<Visit> {
  return store.transaction(async (tx) => {
    const visit = await getRecord(tx, visitType, id);
    if (visit.status === status) return visit;
    if (!VISIT_STATUSES[visit.status].includes(status))
      throw new Refusal('visit_ended', 'This visit has already ended.', 409);
    const changes = { ...(await prepare(tx, visit)), status };
    const details = { label: await workLabel(tx, visit.customerId) };
    // Like a check-in, a skip is sent whole: the office may have removed the stop meanwhile.
    return visit.status === 'planned'
      ? createRecord(tx, visitType, { ...visit, ...changes }, details)
      : updateRecord(tx, visitType, id, changes, details);
  });
}

export function pauseVisit(store: Store, id: string): Promise<Visit> {
  return moveVisit(store, id, 'paused', async (tx) => {
    if (!(await getCompany(tx)).allowPause)
      throw new Refusal('pause_not_allowed', 'Your company does not allow pausing a visit.');
  });
}

/** Allowed even if pausing has been switched off since. */
export function resumeVisit(store: Store, id: string): Promise<Visit> {
  return moveVisit(store, id, 'in_progress', requireNoneInProgress);
}

/** Skips a planned visit or abandons an open one. The work done in it is kept. */
export function skipVisit(store: Store, id: string, skipReason: string): Promise<Visit> {
  return moveVisit(store, id, 'skipped', async (tx, { checkInAt }) => ({
    skipReason,
    checkOutAt: checkInAt && tx.clock.now(),
  }));
}

export function describeMissing(missing: readonly ActivityStep[]): string {
  return t('visits.missing', { names: missing.map(stepName).join(', ') });
}

export function checkOut(store: Store, id: string): Promise<Visit> {
  return moveVisit(store, id, 'completed', async (tx, visit) => {
    const missing = missingSteps(await listSteps(tx, id));
    if (missing.length > 0) throw new Refusal('steps_missing', describeMissing(missing));
    return { checkOutAt: tx.clock.now(), storeScore: await settleScore(tx, visit) };
  });
}
