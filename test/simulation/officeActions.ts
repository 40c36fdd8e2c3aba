import { eq } from 'drizzle-orm';
import { updateRecord } from '@/services/core/outbox/records';
import { listCollections } from '@/services/entities/collections';
import { checkDay, listDayCloses } from '@/services/entities/dayCloses';
import {
  assignOrders,
  decideOrders,
  listDispatch,
  listDriversFor,
} from '@/services/entities/dispatch';
import { listOpenInvoices } from '@/services/entities/invoices';
import { reversePayment } from '@/services/entities/payments';
import { levelsAt } from '@/services/entities/stock';
import { postSheet, saveSheet, transferStock } from '@/services/entities/stockSheets';
import { returns, returnType } from '@/services/tables/returns';

// What supervisors and clerks do, through the app's own services. Each gives the documents that it made.

export async function confirmOrCancel({ store, roll }) {
  const isCancelling = roll.chance(0.15);
  const orders = await listDispatch(store, {
    stage: isCancelling ? 'assigned' : 'toConfirm',
    limit: isCancelling ? 1 : 4,
  });
  await decideOrders(
    store,
    orders.map(({ id }) => id),
    isCancelling ? 'cancelled' : 'confirmed',
  );
}

export async function assign({ store, roll }) {
  for (const chosen of await listDispatch(store, {
    stage: roll.chance(0.15) ? 'assigned' : 'toAssign',
    limit: 2,
  })) {
    await assignOrders(
      store,
      [chosen],
      roll.pick(await listDriversFor(store, [chosen.territoryId])).id,
      '2027-01-08',
    );
  }
}

/** By op, as the API allows, while others may be deciding the same returns under Needs attention. */
export async function judgeReturns({ store, roll }) {
  const pending = store.db.select().from(returns).where(eq(returns.status, 'pending'));
  for (const { id, number } of await pending.limit(8)) {
    const status = roll.chance(0.8) ? 'approved' : 'rejected';
    await updateRecord(store, returnType, id, { status }, { label: number });
  }
}

export async function somePayment({ store, roll }) {
  return roll.pick(await listCollections(store, { limit: 10 }))?.payments.at(-1);
}

export async function reverse(turn, payment?) {
  payment ??= await somePayment(turn);
  if (!payment) return;
  await reversePayment(turn.store, payment.id, 'Entered twice');
  return [{ kind: 'reversal', id: payment.id }];
}

/** What a supervisor takes up at one sitting: enough of the refusals that they do not pile up. */
export async function someItems({ phone, roll }) {
  const items = await phone.session.api.get('/attention');
  const ofKind = (wanted) => items.filter(({ kind }) => kind === wanted);
  const others = [roll.pick(ofKind('return')), roll.pick(items)].filter(Boolean);
  return [...new Set([...ofKind('refused').filter(() => roll.chance(0.15)), ...others])];
}

async function decide(
  { phone, store, roll, documents },
  { kind, id, recordId, customerId, actions },
) {
  const action = roll.pick(actions);
  const invoices = action === 'move_to_invoice' ? await listOpenInvoices(store, [customerId]) : [];
  await phone.session.api.post(`/attention/${kind}/${id}`, {
    action,
    invoiceId: roll.pick(invoices)?.id,
  });
  documents.push({ kind: 'decision', id: `${recordId} ${action}` });
}

export async function attend(turn, items?) {
  items ??= await someItems(turn);
  await Promise.all(items.map((item) => turn.attempt(() => decide(turn, item))));
}

export async function checkADay({ phone, store, roll, world }) {
  const close = roll.pick(await listDayCloses(store, { limit: 3 }));
  if (close?.status !== 'declared') return;
  const review = await phone.session.api.get(`/day-closes/${close.id}/review`);
  const vanCount = (review.vanId ? world.products : []).map(({ id: productId }) => {
    const expected = review.van.find((line) => line.productId === productId)?.expected ?? 0;
    return { productId, qty: Math.max(0, expected - 1) };
  });
  const handIn = { cashReceived: close.cash, chequesReceived: 0, vanCount, reason: 'Breakage' };
  await checkDay(store, close, handIn, review);
  return [{ kind: 'day check', id: `${close.id} ${store.userId}` }];
}

export async function load({ store, roll, world }) {
  await transferStock(store, world.warehouse.id, roll.pick(world.vans).id, [
    { productId: roll.pick(world.products).id, qty: roll.upTo(14) },
  ]);
}

export async function receiveOrCount({ store, roll, world }) {
  const key = roll.chance(0.6)
    ? { kind: 'receipt', locationId: world.warehouse.id }
    : { kind: 'count', locationId: roll.pick([world.warehouse, ...world.vans]).id };
  const productId = roll.pick(world.products).id;
  const book = (await levelsAt(store, key.locationId, [productId])).get(productId);
  await saveSheet(store, {
    ...key,
    lines: [
      {
        productId,
        book,
        qty: key.kind === 'count' ? Math.max(0, book - 1) : 60,
        at: store.clock.now(),
      },
    ],
  });
  await postSheet(store, key, { reason: 'Supplier' });
}
