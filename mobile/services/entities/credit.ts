import { checkCreditUse, creditIdOf, openAmount } from '@shelfround/domain';
import { delta } from '../core/outbox/patches';
import { createRecord, findRecord, getRecord, type Expected } from '../core/outbox/records';
import type { Store } from '../core/store';
import { creditType, creditUseType } from '../tables/credit';
import { invoiceType } from '../tables/invoices';
import { workLabel } from './customers';
import { expectPaid } from './invoices';

export async function getUnusedCredit(store: Store, customerId: string): Promise<number> {
  const credit = await findRecord(store, creditType, creditIdOf(customerId));
  return Math.max(0, credit?.amount ?? 0);
}

/** What the server will do to a customer's credit because of an op. */
export function expectCredit({ clock }: Store, customerId: string, amount: number): Expected {
  const id = creditIdOf(customerId);
  return {
    type: creditType,
    id,
    patch: { id, customerId, updatedAt: clock.now(), amount: delta(amount) },
  };
}

export function payFromCredit(store: Store, invoiceId: string, amount: number): Promise<void> {
  return store.transaction(async (tx) => {
    const invoice = await getRecord(tx, invoiceType, invoiceId);
    const { customerId } = invoice;
    checkCreditUse(amount, await getUnusedCredit(tx, customerId), openAmount(invoice));
    await createRecord(
      tx,
      creditUseType,
      { customerId, invoiceId, amount, userId: tx.userId, usedAt: tx.clock.now() },
      {
        label: await workLabel(tx, customerId, invoice.number),
        expected: [expectPaid(invoiceId, amount), expectCredit(tx, customerId, -amount)],
      },
    );
  });
}
