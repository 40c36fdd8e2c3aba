import { derivedId, type ActivityStep, type Fields, type VisitWork } from '@shelfround/domain';
import { findRecord, saveRecord, type Expected, type NewRecord } from '../core/outbox/records';
import { currentPlace } from '../core/position';
import type { Store } from '../core/store';
import type { SyncedTable } from '../core/syncedTable';
import type { Owner } from './attachments';
import { workLabel } from './customers';
import { stepName } from './steps';

/** A visit has one record for each subject, so answering again, even on a second phone, adds none. */
export function workId({ visitId, type }: ActivityStep, subject: string): string {
  return derivedId(visitId, type, 'work', subject);
}

export function workOwner(step: ActivityStep, type: SyncedTable, subject: string): Owner {
  return { type: type.name, id: workId(step, subject), label: stepName(step) };
}

/** Creates or changes the record that a step keeps about one subject, such as a product. */
export function saveWork<T extends VisitWork & Fields, Input>(
  store: Store,
  type: SyncedTable<T, Input>,
  { step, subject }: { step: ActivityStep; subject: string },
  fields: NoInfer<Omit<Input, keyof VisitWork>>,
  expected?: Expected[],
): Promise<T> {
  return store.transaction(async (tx) => {
    const { visitId, customerId } = step;
    const id = workId(step, subject);
    const { createdAt, lat, lng } = (await findRecord(tx, type, id)) ?? {
      ...currentPlace(),
      createdAt: tx.clock.now(),
    };
    const work: Fields = {
      ...fields,
      id,
      visitId,
      customerId,
      userId: tx.userId,
      createdAt,
      lat,
      lng,
    };
    const label = await workLabel(tx, customerId, stepName(step));
    return saveRecord(tx, type, work as NewRecord<Input>, { label, expected });
  });
}
