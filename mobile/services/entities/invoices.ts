import { groupBy, openBalance, type Invoice } from '@shelfround/domain';
import { and, lt } from 'drizzle-orm';
import { isIn } from '../core/queries';
import type { Store } from '../core/store';
import { invoices } from '../tables/invoices';

export function listOpenInvoices({ db }: Store, customerIds: string[]): Promise<Invoice[]> {
  return db
    .select()
    .from(invoices)
    .where(and(isIn(invoices.customerId, customerIds), lt(invoices.paid, invoices.amount)))
    .orderBy(invoices.dueDate);
}

/** Each customer's open balance. One who owes nothing is absent. */
export async function balancesOf(
  store: Store,
  customerIds: string[],
): Promise<Map<string, number>> {
  const byCustomer = groupBy(
    await listOpenInvoices(store, customerIds),
    ({ customerId }) => customerId,
  );
  return new Map([...byCustomer].map(([customerId, open]) => [customerId, openBalance(open)]));
}
