import dayjs from 'dayjs';
import type { CreditUse } from '../models/credit.ts';
import type { Invoice } from '../models/invoice.ts';
import type { Payment, PaymentReversal } from '../models/payment.ts';
import type { Return } from '../models/return.ts';
import { groupBy } from './collections.ts';
import { subtractMoney, sumMoney } from './money.ts';
import { openBalance } from './receivables.ts';

/** The documents of one customer that are at hand. Old closed ones may be missing. */
export type Account = {
  invoices: readonly Invoice[];
  payments: readonly Payment[];
  reversals: readonly PaymentReversal[];
  returns: readonly Return[];
  creditUses: readonly CreditUse[];
  unusedCredit: number;
};

type Entry = {
  kind: 'invoice' | 'paidEarlier' | 'payment' | 'reversal' | 'refund' | 'return';
  at: string;
  number: string | null;
  /** What it adds to the customer's debt. */
  amount: number;
};

export type Statement = {
  broughtForward: number;
  entries: (Entry & { balance: number })[];
  balance: number;
};

/** Each invoice, and whatever part of its `paid` no document at hand explains. */
function invoiceEntries({ invoices, payments, reversals, creditUses }: Account): Entry[] {
  const undone = reversals.map(({ invoiceId, amount }) => ({ invoiceId, amount: -amount }));
  const byInvoice = groupBy([...payments, ...creditUses, ...undone], (row) => row.invoiceId);
  const paymentsOf = groupBy(payments, (payment) => payment.invoiceId);
  return invoices.flatMap(({ id, number, amount, paid, issueDate, dueDate, updatedAt }) => {
    // With no issue date, it existed by the first thing that is known of it.
    const at = [updatedAt, ...(paymentsOf.get(id) ?? []).map((row) => row.receivedAt)].reduce(
      (first, time) => (time < first ? time : first),
      dayjs(issueDate ?? dueDate).toISOString(),
    );
    const explained = sumMoney((byInvoice.get(id) ?? []).map((row) => row.amount));
    const entries: Entry[] = [
      { kind: 'invoice', at, number, amount },
      { kind: 'paidEarlier', at, number, amount: subtractMoney(explained, paid) },
    ];
    return entries.filter((entry) => entry.amount !== 0);
  });
}

/** The account in order of time, with a running balance that ends at the open balance. */
export function statementOf(account: Account): Statement {
  const numbers = new Map(account.payments.map(({ id, number }) => [id, number]));
  const entries = [
    ...invoiceEntries(account),
    ...account.payments.map(({ receivedAt: at, number, amount }): Entry => ({
      kind: 'payment',
      at,
      number,
      amount: -amount,
    })),
    ...account.reversals.map(({ reversedAt: at, paymentId, amount, refunded }): Entry => ({
      kind: refunded ? 'refund' : 'reversal',
      at,
      number: numbers.get(paymentId) ?? null,
      amount,
    })),
    ...account.returns
      .filter(({ status }) => status === 'approved')
      .map(({ returnedAt: at, number, amount }): Entry => ({
        kind: 'return',
        at,
        number,
        amount: -amount,
      })),
  ];
  // Ties keep the order above, which not every engine's sort does by itself.
  const places = new Map(entries.map((entry, place) => [entry, place]));
  entries.sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at) || Number(places.get(a)) - Number(places.get(b)),
  );

  const balance = openBalance(account.invoices, account.unusedCredit);
  const broughtForward = subtractMoney(balance, sumMoney(entries.map(({ amount }) => amount)));
  let running = broughtForward;
  return {
    broughtForward,
    entries: entries.map((entry) => ({
      ...entry,
      balance: (running = sumMoney([running, entry.amount])),
    })),
    balance,
  };
}
