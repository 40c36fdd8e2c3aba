import {
  isOnShopFloor,
  type ActivityStep,
  type Customer,
  type LocationAudit,
  type StepOffer,
} from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import type { Store } from '../core/store';
import { locationAudits, locationAuditType } from '../tables/audits';
import { listStoreProducts, type ListedProduct } from './assortments';
import { getStep } from './steps';
import { saveWork } from './visitWork';

export type Whereabouts = Pick<LocationAudit, 'place' | 'shelfLevel' | 'facings'>;

export async function getStepProducts(
  store: Store,
  stepId: string,
): Promise<{ step: ActivityStep; products: ListedProduct[] }> {
  const step = await getStep(store, stepId);
  return { step, products: await listStoreProducts(store, step.customerId) };
}

export function listLocationAudits({ db }: Store, visitId: string): Promise<LocationAudit[]> {
  return db.select().from(locationAudits).where(eq(locationAudits.visitId, visitId));
}

export function saveWhereabouts(
  store: Store,
  step: ActivityStep,
  productId: string,
  found: Pick<Whereabouts, 'place'> & Partial<Whereabouts>,
): Promise<LocationAudit> {
  const unshelved = isOnShopFloor(found.place) ? {} : { shelfLevel: null, facings: null };
  return saveWork(
    store,
    locationAuditType,
    { step, subject: productId },
    { productId, ...found, ...unshelved },
  );
}

export async function locationAuditOffers(
  store: Store,
  { customer }: { customer: Customer },
): Promise<StepOffer[]> {
  return (await listStoreProducts(store, customer.id, 1)).map(() => ({ type: 'location_audit' }));
}
