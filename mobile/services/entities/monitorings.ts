import {
  activeQuestions,
  isCampaignRunning,
  isInCampaign,
  reviseQuestions,
  type Monitoring,
  type StepOffer,
} from '@shelfround/domain';
import { and, eq, ne } from 'drizzle-orm';
import { deleteRecord, findRecord, saveRecord } from '../core/outbox/records';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { campaigns } from '../tables/campaigns';
import { monitorings, monitoringType } from '../tables/monitorings';
import { products } from '../tables/products';
import type { StepOccasion } from './stepSources';

export type MonitoringValues = Pick<Monitoring, 'name' | 'categories' | 'questions'>;

export function listMonitorings(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<Monitoring[]> {
  return db
    .select()
    .from(monitorings)
    .where(and(eq(monitorings.deleted, false), matches(monitorings.search, search)))
    .orderBy(monitorings.search)
    .limit(limit);
}

export function findMonitoring(store: Store, id: string): Promise<Monitoring | undefined> {
  return findRecord(store, monitoringType, id);
}

export function listCategories(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectDistinct({ id: products.category, name: products.category })
    .from(products)
    .where(
      and(eq(products.deleted, false), ne(products.category, ''), matches(products.search, search)),
    )
    .orderBy(products.category)
    .limit(limit);
}

export function saveMonitoring(
  store: Store,
  id: string | undefined,
  values: MonitoringValues,
): Promise<Monitoring> {
  return store.transaction(async (tx) => {
    const before = (id && (await findMonitoring(tx, id))?.questions) || [];
    const questions = reviseQuestions(before, values.questions, tx.newId);
    return saveRecord(tx, monitoringType, { ...values, id, questions }, { label: values.name });
  });
}

export function deleteMonitoring(store: Store, { id, name }: Monitoring): Promise<void> {
  return deleteRecord(store, monitoringType, id, { label: name });
}

/** A campaign's monitoring joins every visit while it runs, and otherwise only if a template names it. */
export async function monitoringOffers(
  store: Store,
  { day, territoryIds, template }: StepOccasion,
): Promise<StepOffer[]> {
  const allCampaigns = await store.db.select().from(campaigns);
  return (await listMonitorings(store, { search: '', limit: -1 })).flatMap(
    (monitoring): StepOffer[] => {
      const { id: monitoringId, name: title } = monitoring;
      const own = allCampaigns.filter((campaign) => isInCampaign(monitoring, campaign));
      const always = own.some((campaign) => isCampaignRunning(campaign, day, territoryIds));
      const applies =
        always || own.length === 0 || template?.some((step) => step.monitoringId === monitoringId);
      const hasQuestions = activeQuestions(monitoring).length > 0;
      return applies && hasQuestions ? [{ type: 'monitoring', monitoringId, title, always }] : [];
    },
  );
}
