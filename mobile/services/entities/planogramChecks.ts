import {
  planogramScore,
  type ActivityStep,
  type Planogram,
  type PlanogramCheck,
  type Slot,
  type SlotResult,
} from '@shelfround/domain';
import type { FileContent } from '../core/media/heldFiles';
import { findRecord, getRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { planogramCheckType, planogramType } from '../tables/planograms';
import { attachFile } from './attachments';
import { withProducts, type WithProduct } from './products';
import { getStep } from './steps';
import { saveWork, workId, workOwner } from './visitWork';

type Marks = Pick<PlanogramCheck, 'slotResults' | 'photoId'>;

export type ShelfCheck = Marks & {
  step: ActivityStep;
  planogram: Planogram;
  slots: WithProduct<Slot>[];
};

export async function getShelfCheck(store: Store, stepId: string): Promise<ShelfCheck> {
  const step = await getStep(store, stepId);
  const planogram = await getRecord(store, planogramType, step.subjectId ?? '');
  const check = await findRecord(store, planogramCheckType, workId(step, planogram.id));
  const slotIds = new Set(planogram.slots.map(({ id }) => id));
  return {
    step,
    planogram,
    slots: await withProducts(store, planogram.slots),
    slotResults: check?.slotResults.filter(({ slotId }) => slotIds.has(slotId)) ?? [],
    photoId: check?.photoId ?? null,
  };
}

/** Reads and writes in one transaction, so that quick taps never undo each other. */
function changeMarks(
  store: Store,
  stepId: string,
  change: (check: ShelfCheck) => Partial<Marks>,
): Promise<ShelfCheck> {
  return store.transaction(async (tx) => {
    const before = await getShelfCheck(tx, stepId);
    const { step, planogram, slots, slotResults, photoId } = { ...before, ...change(before) };
    await saveWork(
      tx,
      planogramCheckType,
      { step, subject: planogram.id },
      {
        planogramId: planogram.id,
        planogramAt: planogram.updatedAt,
        slotResults,
        photoId,
        score: planogramScore(slots, slotResults),
        finished: slotResults.length === slots.length,
      },
    );
    return before;
  });
}

export async function markSlot(
  store: Store,
  stepId: string,
  slotId: string,
  compliant: boolean,
): Promise<void> {
  await changeMarks(store, stepId, ({ slotResults, photoId }) => {
    const before = slotResults.find((result) => result.slotId === slotId);
    const others = slotResults.filter((result) => result !== before);
    return { slotResults: [...others, { slotId, photoId, ...before, compliant }] };
  });
}

export async function markRestCompliant(store: Store, stepId: string): Promise<void> {
  await changeMarks(store, stepId, ({ slots, slotResults, photoId }) => {
    const marked = new Map(slotResults.map((result) => [result.slotId, result]));
    return {
      slotResults: slots.map(
        ({ id }) => marked.get(id) ?? { slotId: id, compliant: true, photoId },
      ),
    };
  });
}

/** For one marked slot, or with no `slotId` for every slot that has no photo of its own. */
export function addShelfPhoto(
  store: Store,
  stepId: string,
  slotId: string | null,
  photo: FileContent,
): Promise<void> {
  return store.transaction(async (tx) => {
    const id = tx.newId();
    const { step, planogram } = await changeMarks(tx, stepId, ({ slotResults, photoId }) => {
      const isServed = (result: SlotResult): boolean =>
        slotId ? result.slotId === slotId : result.photoId === photoId;
      return {
        photoId: slotId ? photoId : id,
        slotResults: slotResults.map((one) => (isServed(one) ? { ...one, photoId: id } : one)),
      };
    });
    await attachFile(tx, workOwner(step, planogramCheckType, planogram.id), { ...photo, id });
  });
}
