import { isExcusable, Refusal, type ActivityStep, type StepType } from '@shelfround/domain';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { t } from '@/locales';
import { getRecord, updateRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { steps, stepType } from '../tables/steps';
import { visits } from '../tables/visits';
import { workLabel } from './customers';

export function stepName({ type, title }: Pick<ActivityStep, 'type' | 'title'>): string {
  return title || t(`steps.types.${type}`);
}

export function getStep(store: Store, id: string): Promise<ActivityStep> {
  return getRecord(store, stepType, id);
}

export function listSteps({ db }: Store, visitId: string): Promise<ActivityStep[]> {
  return db.select().from(steps).where(eq(steps.visitId, visitId)).orderBy(steps.order);
}

/** The steps of the visit that this user has open at a customer. */
export function listOpenVisitSteps(store: Store, customerId: string): Promise<ActivityStep[]> {
  return store.db
    .select(getTableColumns(steps))
    .from(visits)
    .innerJoin(steps, eq(steps.visitId, visits.id))
    .where(
      and(
        eq(visits.customerId, customerId),
        eq(visits.userId, store.userId),
        inArray(visits.status, ['in_progress', 'paused']),
      ),
    );
}

async function finish(store: Store, step: ActivityStep, reason: string | null): Promise<void> {
  const label = await workLabel(store, step.customerId, stepName(step));
  await updateRecord(store, stepType, step.id, { status: 'done', reason }, { label });
}

export async function completeStep(store: Store, stepId: string): Promise<void> {
  await finish(store, await getStep(store, stepId), null);
}

/** Marks the step of the visit that is open at this customer, if there is one. */
export async function completeStepOfType(
  store: Store,
  customerId: string,
  type: StepType,
): Promise<void> {
  const step = (await listOpenVisitSteps(store, customerId)).find((one) => one.type === type);
  if (step) await finish(store, step, null);
}

/** Closes a step without its work, such as an order where the store has stock. */
export async function excuseStep(store: Store, stepId: string, reason: string): Promise<void> {
  const step = await getStep(store, stepId);
  if (!isExcusable(step.type))
    throw new Refusal('step_not_excusable', 'This step cannot be closed with a reason.');
  await finish(store, step, reason);
}
