import { statementOf, type Invoice, type Statement, type StepOffer } from '@shelfround/domain';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { getRecord } from '../core/outbox/records';
import { unsentState } from '../core/outbox/status';
import type { Store } from '../core/store';
import { creditUses } from '../tables/credit';
import { customerType } from '../tables/customers';
import { invoices } from '../tables/invoices';
import { paymentReversals, payments } from '../tables/payments';
import { returns } from '../tables/returns';
import { getUnusedCredit } from './credit';
import { listOpenInvoices } from './invoices';
import { getCompany } from './settings';

export type Debts = {
  customerId: string;
  customerName: string;
  invoices: Invoice[];
  unusedCredit: number;
};

export async function getDebts(store: Store, customerId: string): Promise<Debts> {
  return {
    customerId,
    customerName: (await getRecord(store, customerType, customerId)).name,
    invoices: await listOpenInvoices(store, [customerId]),
    unusedCredit: await getUnusedCredit(store, customerId),
  };
}

/** A visit offers collection where something is owed, or where another system may yet invoice. */
export async function collectionOffers(
  store: Store,
  { customer }: { customer: { id: string } },
): Promise<StepOffer[]> {
  const isOwed = (await listOpenInvoices(store, [customer.id])).length > 0;
  return isOwed || (await getCompany(store)).invoicing === 'erp' ? [{ type: 'collection' }] : [];
}

export async function getStatement(store: Store, customerId: string): Promise<Statement> {
  const { db } = store;
  const counted = (table: { id: Column; customerId: Column }): SQL | undefined =>
    and(eq(table.customerId, customerId), sql`${unsentState(table.id)} is not 'failed'`);
  return statementOf({
    invoices: await db.select().from(invoices).where(eq(invoices.customerId, customerId)),
    payments: await db.select().from(payments).where(counted(payments)),
    reversals: await db.select().from(paymentReversals).where(counted(paymentReversals)),
    returns: await db.select().from(returns).where(counted(returns)),
    creditUses: await db.select().from(creditUses).where(counted(creditUses)),
    unusedCredit: await getUnusedCredit(store, customerId),
  });
}
