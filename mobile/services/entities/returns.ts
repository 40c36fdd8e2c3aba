import {
  returnableQty,
  returnMoves,
  returnValue,
  type Return,
  type Sale,
} from '@shelfround/domain';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { createRecord, findRecord, getRecord } from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import type { ListRequest } from '../core/queries';
import { nextNumber, type Store } from '../core/store';
import { customers } from '../tables/customers';
import { invoices, invoiceType } from '../tables/invoices';
import { products, productType } from '../tables/products';
import { returns, returnType } from '../tables/returns';
import { users } from '../tables/users';
import { attachFile, type NewFile } from './attachments';
import { workLabel } from './customers';
import { matchesDocument } from './documentSearch';
import { expectMoves } from './handover';
import { listInvoices, type InvoiceSummary } from './invoices';
import { findVan } from './locations';
import { originOf } from './origin';
import { getCompany } from './settings';
import { completeStepOfType } from './steps';

export type ReturnValues = Pick<
  Return,
  'customerId' | 'productId' | 'qty' | 'reason' | 'invoiceId' | 'note'
>;
export type ReturnSummary = Return & {
  customerName: string | null;
  productName: string | null;
  invoiceNumber: string | null;
  authorName: string | null;
  unsent: UnsentState;
};

type Filter = { id?: string; customerId?: string; invoiceId?: string };

export async function listReturns(
  { db }: Store,
  { search = '', limit = -1, id, customerId, invoiceId }: Partial<ListRequest> & Filter,
): Promise<ReturnSummary[]> {
  return db
    .select({
      ...getTableColumns(returns),
      customerName: customers.name,
      productName: products.name,
      invoiceNumber: invoices.number,
      authorName: users.name,
      unsent: unsentState(returns.id),
    })
    .from(returns)
    .leftJoin(customers, eq(customers.id, returns.customerId))
    .leftJoin(products, eq(products.id, returns.productId))
    .leftJoin(invoices, eq(invoices.id, returns.invoiceId))
    .leftJoin(users, eq(users.id, returns.userId))
    .where(
      and(
        id ? eq(returns.id, id) : undefined,
        customerId ? eq(returns.customerId, customerId) : undefined,
        invoiceId ? eq(returns.invoiceId, invoiceId) : undefined,
        await matchesDocument(db, returns, { search, customerId }),
      ),
    )
    .orderBy(desc(returns.returnedAt))
    .limit(limit);
}

export async function findReturn(store: Store, id: string): Promise<ReturnSummary | undefined> {
  return (await listReturns(store, { id }))[0];
}

async function listStandingReturns(store: Store, filter: Filter): Promise<Return[]> {
  return (await listReturns(store, filter)).filter(({ unsent }) => unsent !== 'failed');
}

export async function findSale(
  store: Store,
  invoiceId: string | null,
): Promise<(Sale & { orderId: string | null }) | null> {
  const invoice = invoiceId && (await findRecord(store, invoiceType, invoiceId));
  if (!invoice) return null;
  const { id, customerId, lines, orderId } = invoice;
  return {
    lines,
    orderId,
    returns: await listStandingReturns(store, { customerId, invoiceId: id }),
  };
}

/** The invoices that a product can go back on, newest first: those that have some left, and those with no lines. */
export async function listReturnInvoices(
  store: Store,
  {
    customerId,
    productId,
    search,
  }: Partial<ListRequest> & { customerId?: string; productId?: string },
): Promise<(InvoiceSummary & { name: string })[]> {
  const earlier = await listStandingReturns(store, { customerId });
  return (await listInvoices(store, { customerId, search }))
    .filter(({ id, lines }) => {
      const sale = { lines, returns: earlier.filter(({ invoiceId }) => invoiceId === id) };
      return !productId || returnableQty(productId, sale) !== 0;
    })
    .map((invoice) => ({ ...invoice, name: invoice.number }));
}

export function takeReturn(
  store: Store,
  values: ReturnValues,
  photos: readonly NewFile[] = [],
): Promise<Return> {
  return store.transaction(async (tx) => {
    const { customerId, productId, invoiceId, qty } = values;
    const product = await getRecord(tx, productType, productId);
    const sale = await findSale(tx, invoiceId);
    const number = await nextNumber(tx, 'T');
    const label = await workLabel(tx, customerId, number);
    const taken = {
      ...values,
      id: tx.newId(),
      userId: tx.userId,
      vanId: (await findVan(tx))?.id ?? null,
      returnedAt: tx.clock.now(),
    };
    const goods = await createRecord(
      tx,
      returnType,
      {
        ...taken,
        ...(await originOf(tx, customerId)),
        number,
        orderId: sale?.orderId,
        amount: returnValue(product, qty, sale, (await getCompany(tx)).digits),
        status: 'pending',
      },
      { label, expected: expectMoves(returnMoves(taken)) },
    );
    for (const photo of photos)
      await attachFile(tx, { type: returnType.name, id: goods.id, label }, photo);
    await completeStepOfType(tx, customerId, 'return');
    return goods;
  });
}
