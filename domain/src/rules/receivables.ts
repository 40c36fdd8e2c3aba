import type { Invoice } from '../models/invoice.ts';
import { subtractMoney, sumMoney } from './money.ts';
import { Refusal } from './refusal.ts';

type Owed = Pick<Invoice, 'amount' | 'paid'>;

export function openAmount({ amount, paid }: Owed): number {
  return subtractMoney(amount, paid);
}

export function openBalance(invoices: readonly Owed[]): number {
  return sumMoney(invoices.map(openAmount));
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

export function checkInvoice(invoice: Owed): void {
  if (openAmount(invoice) < 0) {
    throw new Refusal('overpaid', 'The invoice amount is below what has been paid on it.');
  }
}
