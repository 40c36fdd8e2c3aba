import { ancestorsOf, Refusal, type Task } from '@shelfround/domain';
import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { t } from '@/locales';
import { createRecords, deleteRecord, updateRecord } from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { tasks, taskType } from '../tables/tasks';
import { users } from '../tables/users';
import { visits } from '../tables/visits';
import { createTask } from './tasks';
import { listBranches } from './territories';
import { listUsers } from './users';

export type TeamTask = Task & { customerName: string | null; assigneeName: string | null };

export type TaskOrder = Pick<Task, 'title' | 'dueDate'> & {
  customerIds: string[];
  /** Null is each store's own rep. */
  assigneeId: string | null;
};

function readTasks({ db }: Store, where: SQL | undefined, limit: number): Promise<TeamTask[]> {
  return db
    .select({ ...getTableColumns(tasks), customerName: customers.name, assigneeName: users.name })
    .from(tasks)
    .leftJoin(customers, eq(customers.id, tasks.customerId))
    .leftJoin(users, eq(users.id, tasks.assigneeId))
    .where(where)
    .orderBy(
      sql`iif(${tasks.status} = 'open', ${tasks.dueDate}, null)`,
      desc(tasks.updatedAt),
      customers.search,
    )
    .limit(limit);
}

/** Open ones by due date, and done ones newest first. The search also looks at the store and the assignee. */
export function listTeamTasks(
  store: Store,
  {
    search,
    limit,
    status,
    dueBefore,
  }: ListRequest & { status: Task['status']; dueBefore?: string },
): Promise<TeamTask[]> {
  const words = sql`${tasks.search} || ' ' || ifnull(${customers.search}, '') || ' ' || ifnull(${users.search}, '')`;
  const isDue = dueBefore ? lt(tasks.dueDate, dueBefore) : undefined;
  return readTasks(store, and(eq(tasks.status, status), isDue, matches(words, search)), limit);
}

export async function findTeamTask(store: Store, id: string): Promise<TeamTask | undefined> {
  return (await readTasks(store, eq(tasks.id, id), 1))[0];
}

/** Of the reps who cover a store: the one who last visited it, or else one of the nearest territory. */
async function repsOfStores(
  store: Store,
  customerIds: string[],
): Promise<Pick<Task, 'customerId' | 'assigneeId'>[]> {
  const territories = await listBranches(store);
  const reps = await listUsers(store, { search: '', limit: -1, roles: ['rep'] });
  const made = await store.db
    .select({ customerId: visits.customerId, userId: visits.userId })
    .from(visits)
    .where(
      and(
        isIn(visits.customerId, customerIds),
        eq(visits.status, 'completed'),
        isIn(
          visits.userId,
          reps.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(visits.checkInAt);
  const lastVisitors = new Map(made.map(({ customerId, userId }) => [customerId, userId]));
  const stores = await store.db.select().from(customers).where(isIn(customers.id, customerIds));

  return stores.map(({ id: customerId, name, territoryId }) => {
    const lineage = ancestorsOf(territories, { parentId: territoryId, ancestorIds: [] });
    const covering = lineage.flatMap((id) =>
      reps.filter(({ territoryIds }) => territoryIds.includes(id)),
    );
    const rep = covering.find(({ id }) => id === lastVisitors.get(customerId)) ?? covering[0];
    if (!rep) throw new Refusal('no_rep', t('tasks.noRep', { name }));
    return { customerId, assigneeId: rep.id };
  });
}

/** One task for each store, or a single one if there is no store. */
export function handOutTask(
  store: Store,
  { customerIds, assigneeId, ...task }: TaskOrder,
): Promise<unknown> {
  if (customerIds.length === 0)
    return createTask(store, { ...task, assigneeId: assigneeId ?? store.userId });
  return store.transaction(async (tx) => {
    const shares = assigneeId
      ? customerIds.map((customerId) => ({ customerId, assigneeId }))
      : await repsOfStores(tx, customerIds);
    return createRecords(
      tx,
      taskType,
      shares.map((share) => ({
        fields: { ...task, ...share, userId: tx.userId },
        label: task.title,
      })),
    );
  });
}

export function updateTask(
  store: Store,
  { id, title }: Task,
  changes: Partial<Task>,
): Promise<Task> {
  return updateRecord(store, taskType, id, changes, { label: changes.title ?? title });
}

export function deleteTask(store: Store, { id, title }: Task): Promise<void> {
  return deleteRecord(store, taskType, id, { label: title });
}
