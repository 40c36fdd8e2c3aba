import {
  STEP_TYPES,
  type ActivityStep,
  type StepType,
  type TemplateStep,
  type VisitTemplate,
} from '../models/step.ts';
import { Refusal } from './refusal.ts';
import type { StatusTable } from './statuses.ts';

export const STEP_STATUSES: StatusTable<ActivityStep['status']> = { todo: ['done'], done: [] };

/** Steps that depend on the customer's say, and so can be closed with a reason instead. */
export type ExcusableType = Extract<StepType, 'order' | 'return' | 'collection'>;

export function isExcusable(type: StepType): type is ExcusableType {
  return type === 'order' || type === 'return' || type === 'collection';
}

/** A step that applies at a customer. */
export type StepOffer = Pick<ActivityStep, 'type'> &
  Partial<Pick<ActivityStep, 'monitoringId' | 'subjectId' | 'title'>> & {
    /** It joins the visit, as optional, even where the template does not list it. */
    always?: boolean;
  };

/**
 * The template's steps in its order, then the offers that need no listing. A listed step with
 * nothing to work on, such as a planogram where the store has none, is left out.
 */
export function chooseSteps(
  template: readonly TemplateStep[] | undefined,
  offers: readonly StepOffer[],
): (StepOffer & { mandatory: boolean })[] {
  const chosen = new Map<StepOffer, boolean>();
  for (const { type, monitoringId, mandatory } of template ?? []) {
    for (const offer of offers) {
      if (offer.type === type && (!monitoringId || offer.monitoringId === monitoringId))
        chosen.set(offer, mandatory || Boolean(chosen.get(offer)));
    }
  }
  for (const offer of STEP_TYPES.flatMap((type) => offers.filter((one) => one.type === type))) {
    if (!chosen.has(offer) && (!template || offer.always)) chosen.set(offer, false);
  }
  return [...chosen].map(([offer, mandatory]) => ({ ...offer, mandatory }));
}

/** The steps that block check-out. */
export function missingSteps<T extends Pick<ActivityStep, 'mandatory' | 'status'>>(
  steps: readonly T[],
): T[] {
  return steps.filter(({ mandatory, status }) => mandatory && status === 'todo');
}

type Placed = Pick<VisitTemplate, 'id' | 'territoryId'>;

export function checkOneTemplate(all: readonly Placed[], { id, territoryId }: Placed): void {
  if (all.some((other) => other.territoryId === territoryId && other.id !== id))
    throw new Refusal('template_exists', 'This territory already has a visit template.', 409);
}
