import type { Customer, Planogram, StepOffer } from '@shelfround/domain';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { readPrepared } from '../core/media/intake';
import { deleteRecord, findRecord, saveRecord } from '../core/outbox/records';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { planograms, planogramType } from '../tables/planograms';
import { attachFile, removeAttachment } from './attachments';

export type PlanogramValues = Pick<Planogram, 'name' | 'customerId' | 'slots'> & {
  imageUri: string;
};
export type PlanogramSummary = Pick<Planogram, 'id' | 'name'> & {
  customerName: string | null;
  slotCount: number;
};

const slotCount = sql<number>`json_array_length(${planograms.slots})`;

export function listPlanograms(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<PlanogramSummary[]> {
  const words = sql`${planograms.search} || ' ' || coalesce(${customers.search}, '')`;
  return db
    .select({ id: planograms.id, name: planograms.name, customerName: customers.name, slotCount })
    .from(planograms)
    .leftJoin(customers, eq(customers.id, planograms.customerId))
    .where(and(eq(planograms.deleted, false), matches(words, search)))
    .orderBy(planograms.search)
    .limit(limit);
}

export function findPlanogram(store: Store, id: string): Promise<Planogram | undefined> {
  return findRecord(store, planogramType, id);
}

/** A new planogram needs an `imageUri`. For a stored one, it replaces the image. */
export function savePlanogram(
  store: Store,
  stored: Planogram | undefined,
  { imageUri, ...values }: PlanogramValues,
): Promise<Planogram> {
  return store.transaction(async (tx) => {
    const label = values.name;
    const image = imageUri && (await readPrepared(tx, imageUri));
    const imageId = stored && !image ? stored.imageId : tx.newId();
    const saved = await saveRecord(
      tx,
      planogramType,
      { ...values, id: stored?.id, imageId },
      { label },
    );
    if (image)
      await attachFile(tx, { type: 'planogram', id: saved.id, label }, { ...image, id: imageId });
    if (image && stored) await removeAttachment(tx, stored.imageId, label);
    return saved;
  });
}

export function deletePlanogram(store: Store, { id, name, imageId }: Planogram): Promise<void> {
  return store.transaction(async (tx) => {
    await removeAttachment(tx, imageId, name);
    await deleteRecord(tx, planogramType, id, { label: name });
  });
}

/** The store's own planograms, or else those that are for every store. */
export async function planogramOffers(
  { db }: Store,
  { customer }: { customer: Customer },
): Promise<StepOffer[]> {
  const { id, name, customerId } = planograms;
  const all = await db
    .select({ id, name, customerId })
    .from(planograms)
    .where(
      and(
        eq(planograms.deleted, false),
        or(eq(customerId, customer.id), isNull(customerId)),
        sql`${slotCount} > 0`,
      ),
    )
    .orderBy(planograms.search);
  const own = all.filter((planogram) => planogram.customerId);
  return (own.length > 0 ? own : all).map((one) => ({
    type: 'planogram',
    subjectId: one.id,
    title: one.name,
  }));
}
