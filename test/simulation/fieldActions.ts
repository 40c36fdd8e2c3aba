import { openAmount, topicKey } from '@shelfround/domain';
import { desc, eq } from 'drizzle-orm';
import { discardOp, listUnsent, mayDiscard, retryOp } from '@/services/core/outbox/status';
import { saveAnswers } from '@/services/entities/answers';
import { getUnusedCredit } from '@/services/entities/credit';
import { createCustomer, listCustomers } from '@/services/entities/customers';
import { closeDay, getOpenDay } from '@/services/entities/dayCloses';
import { deliver, listDueDeliveries } from '@/services/entities/deliveries';
import { listOpenInvoices } from '@/services/entities/invoices';
import { getDraft, saveDraft, submitDraft } from '@/services/entities/orderDrafts';
import { collect } from '@/services/entities/payments';
import { takeReturn } from '@/services/entities/returns';
import { completeStep, listSteps } from '@/services/entities/steps';
import { checkOut, findVisitInProgress, visitNow } from '@/services/entities/visits';
import { workId } from '@/services/entities/visitWork';
import { outbox } from '@/services/tables/sync';

// What reps and drivers do, through the app's own services. Each gives the documents that it made.

const signature = {
  mime: 'image/jpeg',
  bytes: Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0]),
};

/** One of the newest, so that users keep meeting at the same stores however many there are. */
async function someCustomer(turn) {
  const { store, roll, territories } = turn;
  turn.stores ??= await listCustomers(store, { search: '', limit: 8 * territories.length });
  return roll.pick(turn.stores)?.id ?? '';
}

export async function order(turn, fromVan = false) {
  const { store, roll, world } = turn;
  const customerId = await someCustomer(turn);
  const lines = [...new Set([roll.pick(world.products), roll.pick(world.products)])].map(
    ({ id, price }) => ({ productId: id, price, qty: roll.upTo(4) }),
  );
  await saveDraft(store, { ...(await getDraft(store, customerId)), lines });
  const { id } = await submitDraft(store, customerId, { fromVan });
  return [{ kind: 'order', id }];
}

export const vanSale = (turn) => order(turn, true);

/** Credit goes towards the oldest invoice, and cash towards the next ones or else on account. */
export async function takeCash(turn) {
  const { store, roll } = turn;
  const customerId = await someCustomer(turn);
  const open = await listOpenInvoices(store, [customerId]);
  const shareOf = (invoice, most) => ({
    invoiceId: invoice.id,
    amount: Math.min(openAmount(invoice), most),
  });
  const credit = await getUnusedCredit(store, customerId);
  const fromCredit = open.splice(0, credit > 0 ? 1 : 0).map((invoice) => shareOf(invoice, credit));
  const shares = open
    .slice(0, roll.upTo(2))
    .map((invoice) => shareOf(invoice, roll.chance(0.6) ? Infinity : 0.35));
  if (roll.chance(0.15)) shares.push({ invoiceId: null, amount: 2.15 });

  const id = await collect(store, { customerId, tender: { method: 'cash' }, shares, fromCredit });
  const made = id ? [{ kind: 'collection', id, parts: shares.length }] : [];
  if (fromCredit.length === 0) return made;
  const uses = store.db
    .select({ id: outbox.recordId })
    .from(outbox)
    .where(eq(outbox.entity, 'creditUse'));
  const [use] = await uses.orderBy(desc(outbox.position)).limit(1);
  return [...made, { kind: 'credit use', id: use.id }];
}

export async function takeBack(turn) {
  const { store, roll, world } = turn;
  const customerId = await someCustomer(turn);
  const invoice = roll.chance(0.5) ? roll.pick(await listOpenInvoices(store, [customerId])) : null;
  const { id } = await takeReturn(store, {
    customerId,
    productId: invoice?.lines[0]?.productId ?? roll.pick(world.products).id,
    qty: 1,
    reason: roll.pick(['wrong_item', 'damaged']),
    invoiceId: invoice?.id ?? null,
    note: '',
  });
  return [{ kind: 'return', id }];
}

export async function addCustomer({ store, roll, world, territories }) {
  const values = { name: world.nextStoreName(), territoryId: roll.pick(territories).id };
  const customer = await createCustomer(store, values);
  world.customers.push(customer);
  return [{ kind: 'customer', id: customer.id }];
}

/** Checks in, or else answers and checks out, so that syncs and moves fall inside a visit. */
export async function visit(turn) {
  const { store, roll, world } = turn;
  const open = await findVisitInProgress(store);
  // With no fix the visit is flagged for the office.
  const fix = roll.chance(0.9) ? { lat: 41, lng: -94, accuracyM: 5 } : null;
  if (!open) return void (await visitNow(store, await someCustomer(turn), fix));

  const step = (await listSteps(store, open.id)).find(({ type }) => type === 'monitoring');
  const given = (step ? world.products : []).map(({ id: productId }) => ({
    topic: { questionId: world.question.id, productId, category: null },
    content: { value: String(roll.upTo(9)) },
  }));
  if (step) {
    await saveAnswers(store, step, given);
    await completeStep(store, step.id);
  }
  await checkOut(store, open.id);
  return [
    { kind: 'visit', id: open.id },
    ...given.map(({ topic }) => ({ kind: 'answer', id: workId(step, topicKey(topic)) })),
  ];
}

export async function makeDelivery(turn) {
  const { store, roll } = turn;
  turn.stops ??= await listDueDeliveries(store, '2099-01-01', store.userId);
  const [stop] = turn.stops.splice(roll.upTo(turn.stops.length) - 1, 1);
  if (!stop) return;
  const deliveredLines = stop.lines.map(({ productId, qty }) => ({
    productId,
    qty: roll.upTo(qty),
  }));
  const proof = { deliveredLines, signerName: '', reason: 'Refused', signature };
  return [{ kind: 'signature', id: (await deliver(store, stop.id, proof)).signatureId }];
}

export async function closeTheDay({ store }) {
  const { cash, cheques } = await getOpenDay(store);
  return [{ kind: 'day close', id: (await closeDay(store, { cash, cheques })).id }];
}

/** Goes through the failures in the sync status. */
export async function tidyUp({ store, roll, discarded }) {
  for (const op of await listUnsent(store, { limit: 100 })) {
    if (op.status !== 'failed') return;
    if (roll.chance(0.1)) await retryOp(store, op.id);
    else if (mayDiscard(op) && roll.chance(op.code === 'settled' ? 0.9 : 0.3)) {
      await discardOp(store, op.id);
      discarded.push(op);
    }
  }
}
