import { derivedId, type ShelfGap, type Task } from '@shelfround/domain';
import { t } from '@/locales';
import { addDays, dayOf } from '@/utils/days';
import { saveRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { taskType } from '../tables/tasks';

const TITLE_LENGTH = 200;

/** One task for each store, product and cause, however many visits find it or supervisors ask. */
export function gapTaskId({ customerId, productId, cause }: ShelfGap): string {
  return derivedId('gap', customerId, productId, cause);
}

/** Due tomorrow. One that was done before is opened again. */
export function makeGapTask(store: Store, gap: ShelfGap): Promise<Task> {
  const title = t(`gaps.tasks.${gap.cause}`, { product: gap.productName }).slice(0, TITLE_LENGTH);
  return saveRecord(
    store,
    taskType,
    {
      id: gapTaskId(gap),
      title,
      customerId: gap.customerId,
      assigneeId: gap.fixerId,
      userId: store.userId,
      dueDate: addDays(dayOf(store.clock.now()), 1),
      status: 'open',
    },
    { label: title },
  );
}
