import type { OrderLine } from '../models/order.ts';
import type { Product } from '../models/product.ts';
import type { Return, ReturnStatus } from '../models/return.ts';
import { linesTotal, lineTotal, subtractMoney } from './money.ts';
import { allocate } from './payments.ts';
import { Refusal } from './refusal.ts';
import type { StatusTable } from './statuses.ts';

export const RETURN_STATUSES: StatusTable<ReturnStatus> = {
  pending: ['approved', 'rejected'],
  approved: [],
  rejected: [],
};

/** An invoice's lines, and the returns already made against it. */
export type Sale = {
  lines: readonly OrderLine[];
  returns: readonly Pick<Return, 'productId' | 'qty' | 'status'>[];
};

function unitsOf(productId: string, rows: readonly { productId: string; qty: number }[]): number {
  return rows.reduce((sum, row) => sum + (row.productId === productId ? row.qty : 0), 0);
}

function unitsReturned(productId: string, { returns }: Sale): number {
  return unitsOf(
    productId,
    returns.filter(({ status }) => status !== 'rejected'),
  );
}

/** How many can still come back. Null is no limit: there are no lines to hold the return against. */
export function returnableQty(productId: string, sale: Sale | null): number | null {
  if (!sale?.lines.length) return null;
  return Math.max(0, unitsOf(productId, sale.lines) - unitsReturned(productId, sale));
}

/** What a return is worth. It refuses more than the invoice has left. */
export function returnValue(
  { id, price }: Pick<Product, 'id' | 'price'>,
  qty: number,
  sale: Sale | null,
  digits: number,
): number {
  const left = returnableQty(id, sale);
  if (!sale || left === null) return lineTotal({ qty, price }, digits);
  if (qty > left) {
    const message = `The invoice has ${left ? `only ${left}` : 'none'} of this product left to return.`;
    throw new Refusal('exceeds_invoiced', message, 409);
  }

  const sold = sale.lines.filter(({ productId }) => productId === id);
  function valueOfFirst(units: number): number {
    const shares = allocate(
      units,
      sold.map((line) => line.qty),
    );
    return linesTotal(
      sold.map((line, index) => ({ ...line, qty: shares[index] ?? 0 })),
      digits,
    );
  }
  // A difference, so that rounding each of several returns never credits more than was charged.
  const before = unitsReturned(id, sale);
  return subtractMoney(valueOfFirst(before + qty), valueOfFirst(before));
}
