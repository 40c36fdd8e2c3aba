import {
  checkHandIn,
  DAY_CHECKERS,
  DECLARED_ENTITIES,
  type DayClose,
  type DayReview,
  type DeclaredDocument,
  type HandIn,
} from '@shelfround/domain';
import dayjs from 'dayjs';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  min,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { dayBounds, dayOf } from '@/utils/days';
import { formatDate } from '@/utils/format';
import { stateValue } from '../core/localState';
import { createRecord, updateRecord } from '../core/outbox/records';
import { listFailuresOf } from '../core/outbox/status';
import { currentPlace } from '../core/position';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { dayCloses, dayCloseType } from '../tables/dayCloses';
import { deliveries } from '../tables/deliveries';
import { payments } from '../tables/payments';
import { outbox, type OutboxOp } from '../tables/sync';
import { users } from '../tables/users';
import { sumTakings } from './collections';
import { findUser } from './users';

export type OwnDocument = DeclaredDocument & Pick<OutboxOp, 'status' | 'label'>;

/** The work since the user last closed a day, by this phone's books. */
export type OpenDay = Pick<DayClose, 'openedAt' | 'cash' | 'cheques'> & {
  documents: OwnDocument[];
};

export type DayCloseSummary = DayClose & { userName: string; checkerName: string | null };

/** Outlives the close itself, which leaves the phone two weeks after its check. */
const lastClosedAt = stateValue<string | null>('lastClosedAt', null);

function listOwnDocuments({ db }: Store, which: SQL): Promise<OwnDocument[]> {
  const isOutcome = sql`${outbox.payload} ->> 'deliveredAt' is not null`;
  const isMade = and(
    eq(outbox.op, 'create'),
    inArray(
      outbox.entity,
      DECLARED_ENTITIES.filter((entity) => entity !== 'delivery'),
    ),
  );
  return db
    .select({
      opId: outbox.id,
      entity: sql<DeclaredDocument['entity']>`${outbox.entity}`,
      number: sql<string>`coalesce(${outbox.payload} ->> 'number', ${deliveries.orderNumber}, '')`,
      status: outbox.status,
      label: outbox.label,
    })
    .from(outbox)
    .leftJoin(deliveries, eq(deliveries.id, outbox.recordId))
    .where(and(which, or(isMade, and(eq(outbox.entity, 'delivery'), isOutcome))))
    .orderBy(outbox.position);
}

async function findLastClosing(store: Store): Promise<string | null> {
  const { db, userId } = store;
  const [last] = await db
    .select({ id: dayCloses.id, openedAt: dayCloses.openedAt, closedAt: dayCloses.closedAt })
    .from(dayCloses)
    .where(eq(dayCloses.userId, userId))
    .orderBy(desc(dayCloses.closedAt))
    .limit(1);
  if (!last) return lastClosedAt.get(db);
  // A close that the server refused has closed nothing.
  const isRefused = (await listFailuresOf(store, last.id)).length > 0;
  return isRefused ? last.openedAt : last.closedAt;
}

/** Now, but never inside a closed day, where a clock that was set back would hide cash. */
export async function nowInOpenDay(store: Store): Promise<string> {
  const [now, closedAt] = [store.clock.now(), await findLastClosing(store)];
  return closedAt && closedAt >= now ? dayjs(closedAt).add(1, 'ms').toISOString() : now;
}

/** A first close reaches back to the oldest work that this phone can still declare. */
async function getFirstOpening({ db, clock }: Store): Promise<string> {
  const oldest = await db
    .select({ at: min(outbox.createdAt) })
    .from(outbox)
    .get();
  const now = clock.now();
  return dayBounds(dayOf(oldest?.at && oldest.at < now ? oldest.at : now))[0];
}

/** Goes by the order of the outbox, which no change of the clock upsets. */
async function listUndeclared(store: Store): Promise<OwnDocument[]> {
  const [lastClose] = await store.db
    .select({ position: outbox.position })
    .from(outbox)
    .where(
      and(
        eq(outbox.entity, dayCloseType.name),
        eq(outbox.op, 'create'),
        ne(outbox.status, 'failed'),
      ),
    )
    .orderBy(desc(outbox.position))
    .limit(1);
  return listOwnDocuments(store, gt(outbox.position, lastClose?.position ?? 0));
}

export async function getOpenDay(store: Store): Promise<OpenDay> {
  const openedAt = (await findLastClosing(store)) ?? (await getFirstOpening(store));
  return {
    openedAt,
    ...(await sumTakings(store, gt(payments.receivedAt, openedAt))),
    documents: await listUndeclared(store),
  };
}

/** A close's documents as they stand on the phone that made them. */
export function listDeclared(store: Store, opIds: string[]): Promise<OwnDocument[]> {
  return listOwnDocuments(store, isIn(outbox.id, opIds));
}

export function closeDay(
  store: Store,
  declared: Pick<DayClose, 'cash' | 'cheques'>,
): Promise<DayClose> {
  return store.transaction(async (tx) => {
    const closedAt = await nowInOpenDay(tx);
    const close = {
      ...(await getOpenDay(tx)),
      ...declared,
      ...currentPlace(),
      userId: tx.userId,
      closedAt,
      date: dayOf(closedAt),
    };
    await lastClosedAt.set(tx.db, closedAt);
    return createRecord(tx, dayCloseType, close, { label: formatDate(closedAt) });
  });
}

/** Those that wait to be checked come first. */
export function listDayCloses(
  { db }: Store,
  { search = '', limit = -1, id }: Partial<ListRequest> & { id?: string },
): Promise<DayCloseSummary[]> {
  const checker = alias(users, 'checker');
  return db
    .select({ ...getTableColumns(dayCloses), userName: users.name, checkerName: checker.name })
    .from(dayCloses)
    .innerJoin(users, eq(users.id, dayCloses.userId))
    .leftJoin(checker, eq(checker.id, dayCloses.checkerId))
    .where(and(matches(users.search, search), id ? eq(dayCloses.id, id) : undefined))
    .orderBy(desc(dayCloses.status), desc(dayCloses.closedAt))
    .limit(limit);
}

/** The closed days of others that this user could check. */
export async function countDaysToCheck(store: Store): Promise<number> {
  const user = await findUser(store, store.userId);
  if (!user || !DAY_CHECKERS.includes(user.role)) return 0;
  return store.db.$count(
    dayCloses,
    and(eq(dayCloses.status, 'declared'), ne(dayCloses.userId, user.id)),
  );
}

export async function findDayClose(store: Store, id: string): Promise<DayCloseSummary | undefined> {
  return (await listDayCloses(store, { id }))[0];
}

export async function checkDay(
  store: Store,
  close: DayCloseSummary,
  handIn: HandIn,
  review: DayReview,
): Promise<DayClose> {
  checkHandIn(close, store.userId, handIn, review);
  const checked = {
    ...handIn,
    review,
    status: 'checked' as const,
    checkerId: store.userId,
    checkedAt: store.clock.now(),
  };
  return updateRecord(store, dayCloseType, close.id, checked, {
    label: `${formatDate(close.date)} · ${close.userName}`,
  });
}
