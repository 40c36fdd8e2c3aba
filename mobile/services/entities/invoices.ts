import { checkInvoice, groupBy, openBalance, Refusal, type Invoice } from '@shelfround/domain';
import { and, desc, eq, getTableColumns, gte, lt } from 'drizzle-orm';
import { delta } from '../core/outbox/patches';
import { createRecord, type Expected } from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import { isIn, type ListRequest } from '../core/queries';
import { nextNumber, type Store } from '../core/store';
import { credits } from '../tables/credit';
import { customers } from '../tables/customers';
import { invoices, invoiceType } from '../tables/invoices';
import { matchesDocument } from './documentSearch';
import { territoryWithChildren } from './territories';

export type InvoiceValues = Pick<
  Invoice,
  'customerId' | 'number' | 'amount' | 'paid' | 'issueDate' | 'dueDate'
>;
export type InvoiceFilter = {
  id?: string;
  customerId?: string;
  territoryId?: string;
  orderId?: string;
  state?: 'open' | 'paid';
  dueBefore?: string;
};
export type InvoiceSummary = Invoice & { customerName: string | null; unsent: UnsentState };

const STATES = {
  open: lt(invoices.paid, invoices.amount),
  paid: gte(invoices.paid, invoices.amount),
};

/** Oldest first. */
export function listOpenInvoices({ db }: Store, customerIds: string[]): Promise<Invoice[]> {
  return db
    .select()
    .from(invoices)
    .where(and(isIn(invoices.customerId, customerIds), STATES.open))
    .orderBy(invoices.dueDate, invoices.issueDate, invoices.number);
}

/** Open invoices come oldest first, and any other list newest first. */
export async function listInvoices(
  store: Store,
  {
    search = '',
    limit = -1,
    id,
    customerId,
    territoryId,
    orderId,
    state,
    dueBefore,
  }: Partial<ListRequest> & InvoiceFilter,
): Promise<InvoiceSummary[]> {
  const inTerritory = territoryId
    ? isIn(customers.territoryId, await territoryWithChildren(store, territoryId))
    : undefined;
  return store.db
    .select({
      ...getTableColumns(invoices),
      customerName: customers.name,
      unsent: unsentState(invoices.id),
    })
    .from(invoices)
    .leftJoin(customers, eq(customers.id, invoices.customerId))
    .where(
      and(
        id === undefined ? undefined : eq(invoices.id, id),
        customerId ? eq(invoices.customerId, customerId) : undefined,
        inTerritory,
        orderId ? eq(invoices.orderId, orderId) : undefined,
        dueBefore ? lt(invoices.dueDate, dueBefore) : undefined,
        state && STATES[state],
        await matchesDocument(store.db, invoices, { search, customerId }),
      ),
    )
    .orderBy(state === 'open' ? invoices.dueDate : desc(invoices.dueDate))
    .limit(limit);
}

export async function findInvoice(store: Store, id: string): Promise<InvoiceSummary | undefined> {
  return (await listInvoices(store, { id }))[0];
}

/** Each customer's open balance: below 0 for one whose credit is more than they owe. */
export async function balancesOf(
  { db }: Store,
  customerIds: string[],
): Promise<Map<string, number>> {
  const { customerId, amount, paid } = invoices;
  const open = await db
    .select({ customerId, amount, paid })
    .from(invoices)
    .where(and(isIn(customerId, customerIds), STATES.open));
  const unused = await db.select().from(credits).where(isIn(credits.customerId, customerIds));
  const openOf = groupBy(open, (invoice) => invoice.customerId);
  const creditOf = new Map(unused.map((credit) => [credit.customerId, credit.amount]));
  return new Map(
    customerIds.map((id) => [id, openBalance(openOf.get(id) ?? [], creditOf.get(id))]),
  );
}

/** What the server will do to an invoice because of an op. */
export function expectPaid(invoiceId: string, amount: number): Expected {
  return { type: invoiceType, id: invoiceId, patch: { paid: delta(amount) } };
}

/** With no number given, the invoice gets this installation's next. */
export function createInvoice(store: Store, values: InvoiceValues): Promise<Invoice> {
  return store.transaction(async (tx) => {
    checkInvoice(values);
    const number = values.number || (await nextNumber(tx, 'I'));
    if (await tx.db.select().from(invoices).where(eq(invoices.number, number)).get())
      throw new Refusal('duplicate', `Another invoice already has the number "${number}".`, 409);
    return createRecord(
      tx,
      invoiceType,
      { ...values, number, userId: tx.userId },
      { label: number },
    );
  });
}
