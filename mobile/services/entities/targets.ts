import { addMonths, checkGoal, TARGET_METRICS, targetIdOf, type Target } from '@shelfround/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { t } from '@/locales';
import { deleteRecord, findRecord, saveRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { targets, targetType } from '../tables/targets';
import { users } from '../tables/users';
import { findUser } from './users';

export type NamedTarget = Target & { userName: string };
type TargetValues = Omit<Target, 'id' | 'updatedAt'>;

/** One user's, or those of all active users, in the order of the metrics. */
export async function listTargets(
  { db }: Store,
  period: string,
  userId?: string,
): Promise<NamedTarget[]> {
  const found = await db
    .select({ ...getTableColumns(targets), userName: users.name })
    .from(targets)
    .innerJoin(users, eq(users.id, targets.userId))
    .where(and(eq(targets.period, period), userId ? eq(users.id, userId) : eq(users.active, true)))
    .orderBy(users.search);
  return TARGET_METRICS.flatMap((metric) => found.filter((target) => target.metric === metric));
}

export function findTarget(store: Store, id: string): Promise<Target | undefined> {
  return findRecord(store, targetType, id);
}

async function labelOf(store: Store, { userId, metric }: TargetValues): Promise<string> {
  return `${t(`kpis.names.${metric}`)} · ${(await findUser(store, userId))?.name ?? ''}`;
}

function findSame(
  { db }: Store,
  { userId, metric, period }: TargetValues,
): Promise<Target | undefined> {
  return db
    .select()
    .from(targets)
    .where(and(eq(targets.userId, userId), eq(targets.metric, metric), eq(targets.period, period)))
    .get();
}

/** Gives each user the goal, in place of any that they have for that metric and month. */
export function setTargets(
  store: Store,
  { userIds, ...shared }: Omit<TargetValues, 'userId'> & { userIds: string[] },
): Promise<void> {
  return store.transaction(async (tx) => {
    checkGoal(shared);
    for (const userId of userIds) {
      const target = { ...shared, userId };
      const id = (await findSame(tx, target))?.id ?? targetIdOf(target);
      await saveRecord(tx, targetType, { ...target, id }, { label: await labelOf(tx, target) });
    }
  });
}

/** Leaves alone those that the month already has. Gives how many it copied. */
export function copyLastMonth(store: Store, period: string): Promise<number> {
  return store.transaction(async (tx) => {
    let count = 0;
    for (const { userId, metric, goal } of await listTargets(tx, addMonths(period, -1))) {
      if (await findSame(tx, { userId, metric, goal, period })) continue;
      await setTargets(tx, { userIds: [userId], metric, goal, period });
      count++;
    }
    return count;
  });
}

export async function deleteTarget(store: Store, target: Target): Promise<void> {
  await deleteRecord(store, targetType, target.id, { label: await labelOf(store, target) });
}
