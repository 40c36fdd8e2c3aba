import dayjs from 'dayjs';
import type { Invoice } from '../models/invoice.ts';
import { derivedId } from './ids.ts';
import { subtractMoney, sumMoney } from './money.ts';
import { Refusal } from './refusal.ts';

type Owed = Pick<Invoice, 'amount' | 'paid'>;

/** Never below 0, though a phone's queued payment may land on top of someone else's. */
export function openAmount({ amount, paid }: Owed): number {
  return Math.max(0, subtractMoney(amount, paid));
}

export function openBalance(invoices: readonly Owed[], unusedCredit = 0): number {
  return subtractMoney(sumMoney(invoices.map(openAmount)), unusedCredit);
}

export function creditIdOf(customerId: string): string {
  return derivedId('credit', customerId);
}

/** By how much an order would pass the credit limit; 0 if it would not. */
export function creditExcess(creditLimit: number | null, balance: number, total: number): number {
  if (creditLimit === null) return 0;
  return Math.max(0, subtractMoney(sumMoney([balance, total]), creditLimit));
}

export function checkCustomerDeletable(invoices: readonly Owed[]): void {
  if (invoices.some((invoice) => openAmount(invoice) > 0)) {
    throw new Refusal('open_invoices', 'A customer with open invoices cannot be deleted.', 409);
  }
}

export function checkInvoice({ amount, paid }: Owed): void {
  if (paid > amount) {
    throw new Refusal('overpaid', 'The invoice amount is below what has been paid on it.');
  }
}

/** 0 up to and including the day that it is due. */
export function daysPastDue({ dueDate }: Pick<Invoice, 'dueDate'>, today: string): number {
  return Math.max(0, Math.round(dayjs(today).diff(dueDate, 'day', true)));
}

const AGE_BANDS = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type AgeBand = { band: (typeof AGE_BANDS)[number]; amount: number };

/** What is open, by how long it is overdue, in bands of 30 days. */
export function ageing(
  invoices: readonly (Owed & Pick<Invoice, 'dueDate'>)[],
  today: string,
): AgeBand[] {
  const bands = invoices.map(
    (invoice) => AGE_BANDS[Math.ceil(daysPastDue(invoice, today) / 30)] ?? 'over90',
  );
  return AGE_BANDS.map((band) => ({
    band,
    amount: openBalance(invoices.filter((_, index) => bands[index] === band)),
  }));
}
