import type { ActivityStep, Customer, StepOffer, Task } from '@shelfround/domain';
import { and, eq, getTableColumns, gte, or } from 'drizzle-orm';
import { dayBounds, dayOf } from '@/utils/days';
import { createRecord, findRecord, getRecord, updateRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { tasks, taskType } from '../tables/tasks';
import { completeStep, listOpenVisitSteps } from './steps';

export type OwnTask = Task & { customerName: string | null };

/** By default it is the user's own, and due today. Only the office may assign one to someone else. */
export function createTask(
  store: Store,
  values: Pick<Task, 'title'> & Partial<Pick<Task, 'id' | 'customerId' | 'assigneeId' | 'dueDate'>>,
): Promise<Task> {
  const { userId } = store;
  const task = { assigneeId: userId, dueDate: dayOf(store.clock.now()), ...values, userId };
  return createRecord(store, taskType, task, { label: values.title });
}

/** Open tasks by due date. Those ticked off today stay in place, so that a slip can be undone. */
export function listOwnTasks({ db, userId }: Store, today: string): Promise<OwnTask[]> {
  const isCurrent = or(eq(tasks.status, 'open'), gte(tasks.updatedAt, dayBounds(today)[0]));
  return db
    .select({ ...getTableColumns(tasks), customerName: customers.name })
    .from(tasks)
    .leftJoin(customers, eq(customers.id, tasks.customerId))
    .where(and(eq(tasks.assigneeId, userId), isCurrent))
    .orderBy(tasks.dueDate, tasks.search);
}

/** A task that is done also completes its step in the open visit. */
export function setTaskStatus(store: Store, id: string, status: Task['status']): Promise<void> {
  return store.transaction(async (tx) => {
    const { title, customerId } = await getRecord(tx, taskType, id);
    await updateRecord(tx, taskType, id, { status }, { label: title });
    if (status !== 'done' || !customerId) return;
    const step = (await listOpenVisitSteps(tx, customerId)).find((one) => one.subjectId === id);
    if (step) await completeStep(tx, step.id);
  });
}

/** The step can be done even if the office has removed its task since check-in. */
export function completeTaskStep(store: Store, { id, subjectId }: ActivityStep): Promise<void> {
  return store.transaction(async (tx) => {
    await completeStep(tx, id);
    if (subjectId && (await findRecord(tx, taskType, subjectId)))
      await setTaskStatus(tx, subjectId, 'done');
  });
}

export async function taskOffers(
  { db, userId }: Store,
  { customer }: { customer: Customer },
): Promise<StepOffer[]> {
  const open = await db
    .select({ subjectId: tasks.id, title: tasks.title })
    .from(tasks)
    .where(
      and(
        eq(tasks.assigneeId, userId),
        eq(tasks.status, 'open'),
        eq(tasks.customerId, customer.id),
      ),
    )
    .orderBy(tasks.dueDate);
  return open.map((task) => ({ ...task, type: 'task', always: true }));
}
