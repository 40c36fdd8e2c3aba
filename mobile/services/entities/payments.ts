import {
  checkPayment,
  openAmount,
  Refusal,
  reversalIdOf,
  type Payment,
  type Tender,
} from '@shelfround/domain';
import { moneyFormatter } from '@/utils/format';
import { createRecord, findRecord, getRecord, type Expected } from '../core/outbox/records';
import { nextNumber, type Store } from '../core/store';
import { invoiceType } from '../tables/invoices';
import { paymentReversalType, paymentType } from '../tables/payments';
import { expectCredit, payFromCredit } from './credit';
import { workLabel } from './customers';
import { nowInOpenDay } from './dayCloses';
import { expectPaid } from './invoices';
import { originOf } from './origin';
import { getCompany } from './settings';
import { completeStepOfType } from './steps';

export type Share = Pick<Payment, 'invoiceId' | 'amount'>;

export type NewCollection = {
  customerId: string;
  tender: Tender;
  /** The money taken. A share with no invoice becomes the customer's credit. */
  shares: readonly Share[];
  /** Unused credit that goes towards invoices first. */
  fromCredit?: readonly { invoiceId: string; amount: number }[];
};

function expectEffect(tx: Store, customerId: string, { invoiceId, amount }: Share): Expected {
  return invoiceId ? expectPaid(invoiceId, amount) : expectCredit(tx, customerId, amount);
}

/** One receipt, and one payment for each share. Gives the collection's id, or null if no money was taken. */
export function collect(
  store: Store,
  { customerId, tender, shares, fromCredit = [] }: NewCollection,
): Promise<string | null> {
  return store.transaction(async (tx) => {
    for (const { invoiceId, amount } of fromCredit) await payFromCredit(tx, invoiceId, amount);
    await completeStepOfType(tx, customerId, 'collection');
    if (shares.length === 0) return null;

    const company = await getCompany(tx);
    const receipt = {
      ...(await originOf(tx, customerId)),
      ...tender,
      collectionId: tx.newId(),
      number: await nextNumber(tx, 'R'),
      receivedAt: await nowInOpenDay(tx),
    };
    const label = await workLabel(tx, customerId, receipt.number);
    for (const share of shares) {
      const invoice = share.invoiceId ? await getRecord(tx, invoiceType, share.invoiceId) : null;
      checkPayment(share.amount, invoice && openAmount(invoice), company.digits);
      await createRecord(
        tx,
        paymentType,
        { ...receipt, ...share },
        {
          label: `${moneyFormatter(company)(share.amount)} · ${label}`,
          expected: [expectEffect(tx, customerId, share)],
        },
      );
    }
    return receipt.collectionId;
  });
}

export function reversePayment(store: Store, paymentId: string, reason: string): Promise<void> {
  return store.transaction(async (tx) => {
    const id = reversalIdOf(paymentId);
    if (await findRecord(tx, paymentReversalType, id))
      throw new Refusal('already_reversed', 'This payment is already reversed.', 409);
    const { customerId, invoiceId, amount, number } = await getRecord(tx, paymentType, paymentId);
    // A payment can arrive a page before its invoice, and stays with its collector if the store moves.
    const isShown = !invoiceId || (await findRecord(tx, invoiceType, invoiceId));
    await createRecord(
      tx,
      paymentReversalType,
      {
        id,
        paymentId,
        customerId,
        invoiceId,
        amount,
        reason,
        userId: tx.userId,
        reversedAt: tx.clock.now(),
      },
      {
        label: await workLabel(tx, customerId, number),
        expected: isShown ? [expectEffect(tx, customerId, { invoiceId, amount: -amount })] : [],
      },
    );
  });
}
