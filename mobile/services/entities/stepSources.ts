import {
  chooseSteps,
  derivedId,
  type Customer,
  type StepOffer,
  type StepType,
  type TemplateStep,
  type Visit,
} from '@shelfround/domain';
import { dayOf } from '@/utils/days';
import { createRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { stepType } from '../tables/steps';
import { assetAuditOffers } from './assetAudits';
import { workLabel } from './customers';
import { locationAuditOffers } from './locationAudits';
import { monitoringOffers } from './monitorings';
import { planogramOffers } from './planograms';
import { collectionOffers } from './receivables';
import { listSteps, stepName } from './steps';
import { taskOffers } from './tasks';
import { territoryLineage } from './territories';
import { findNearestTemplate } from './visitTemplates';

/** What a source may ask about the visit that is starting. */
export type StepOccasion = {
  customer: Customer;
  /** The customer's territory and those above it, nearest first. */
  territoryIds: string[];
  day: string;
  template: TemplateStep[] | undefined;
};

type StepSource = (store: Store, occasion: StepOccasion) => StepOffer[] | Promise<StepOffer[]>;

function everywhere(type: StepType): StepSource {
  return () => [{ type }];
}

/** Each gives the steps of its kind that apply. Their screens are in `components/visits/stepScreens.ts`. */
const STEP_SOURCES: readonly StepSource[] = [
  // `chooseSteps` decides their order and which are mandatory.
  monitoringOffers,
  planogramOffers,
  locationAuditOffers,
  assetAuditOffers,
  everywhere('order'),
  everywhere('return'),
  collectionOffers,
  taskOffers,
];

function keyOf({ type, monitoringId, subjectId }: StepOffer): string {
  return `${type} ${monitoringId ?? subjectId ?? ''}`;
}

/** Runs once, at check-in. The ids are derived, so a second phone on the same visit doubles none. */
export async function buildSteps(tx: Store, visit: Visit, customer: Customer): Promise<void> {
  const territoryIds = await territoryLineage(tx, customer.territoryId);
  const template = (await findNearestTemplate(tx, territoryIds))?.steps;
  const occasion = { customer, territoryIds, template, day: dayOf(tx.clock.now()) };
  const offers: StepOffer[] = [];
  for (const source of STEP_SOURCES) offers.push(...(await source(tx, occasion)));

  const present = new Set((await listSteps(tx, visit.id)).map(keyOf));
  const owner = { visitId: visit.id, customerId: customer.id, userId: visit.userId };
  for (const [order, step] of chooseSteps(template, offers).entries()) {
    if (present.has(keyOf(step))) continue;
    const fields = { title: '', ...step, ...owner, order, id: derivedId(visit.id, keyOf(step)) };
    const label = await workLabel(tx, customer.id, stepName(fields));
    await createRecord(tx, stepType, fields, { label });
  }
}
