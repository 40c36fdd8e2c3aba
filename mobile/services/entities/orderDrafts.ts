import { linesTotal, Refusal, type Order } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { createRecord, getRecord } from '../core/outbox/records';
import { nextNumber, type Store } from '../core/store';
import { customerType } from '../tables/customers';
import { orderDrafts, orderType, type OrderDraft } from '../tables/orders';
import { checkListed } from './orderProducts';
import { originOf } from './origin';
import { getCompany } from './settings';
import { completeStepOfType } from './steps';
import { prepareVanSale } from './vanSales';

export function listDrafts({ db }: Store): Promise<OrderDraft[]> {
  return db.select().from(orderDrafts).orderBy(orderDrafts.customerName);
}

/** The customer's draft, or an empty one. */
export async function getDraft(store: Store, customerId: string): Promise<OrderDraft> {
  const saved = await store.db
    .select()
    .from(orderDrafts)
    .where(eq(orderDrafts.customerId, customerId))
    .get();
  return (
    saved ?? {
      customerId,
      customerName: (await getRecord(store, customerType, customerId)).name,
      lines: [],
      note: '',
    }
  );
}

export function saveDraft(store: Store, draft: OrderDraft): Promise<void> {
  return store.transaction(async ({ db }) => {
    await db.delete(orderDrafts).where(eq(orderDrafts.customerId, draft.customerId));
    if (draft.lines.length > 0 || draft.note) await db.insert(orderDrafts).values(draft);
  });
}

/** Turns the draft into an order. It is used up in the same transaction, so it can go only once. */
export function submitDraft(
  store: Store,
  customerId: string,
  { fromVan = false } = {},
): Promise<Order> {
  return store.transaction(async (tx) => {
    const [draft] = await tx.db
      .delete(orderDrafts)
      .where(eq(orderDrafts.customerId, customerId))
      .returning();
    if (!draft?.lines.length) throw new Refusal('empty_order', 'Add at least one product.');

    const { lines, note, customerName } = draft;
    await checkListed(tx, customerId, lines);
    const number = await nextNumber(tx, 'O');
    await completeStepOfType(tx, customerId, 'order');
    const sale = { id: tx.newId(), customerId, lines, orderedAt: tx.clock.now() };
    const handover = fromVan ? await prepareVanSale(tx, sale) : undefined;
    return createRecord(
      tx,
      orderType,
      {
        ...(await originOf(tx, customerId)),
        number,
        note,
        ...sale,
        ...handover?.fields,
        total: linesTotal(lines, (await getCompany(tx)).digits),
        status: 'queued',
      },
      { label: `${number} · ${customerName}`, expected: handover?.expected },
    );
  });
}
