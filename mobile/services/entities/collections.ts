import {
  groupBy,
  sumMoney,
  takings,
  type Payment,
  type PaymentMethod,
  type Takings,
} from '@shelfround/domain';
import { and, between, desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { dayBounds } from '@/utils/days';
import { unsentState, type UnsentState } from '../core/outbox/status';
import type { ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { invoices } from '../tables/invoices';
import { paymentReversals, payments } from '../tables/payments';
import { users } from '../tables/users';
import { matchesDocument } from './documentSearch';

export type ShownPayment = Payment & {
  customerName: string | null;
  collectorName: string | null;
  invoiceNumber: string | null;
  reversalReason: string | null;
  refunded: boolean | null;
  unsent: UnsentState;
};

/** The payments of one receipt. The fields that they share stand at the top. */
export type Collection = Pick<
  ShownPayment,
  | 'number'
  | 'customerId'
  | 'customerName'
  | 'collectorName'
  | 'method'
  | 'chequeNumber'
  | 'chequeDate'
  | 'receivedAt'
> & { id: string; total: number; payments: ShownPayment[] };

function selectPayments({ db }: Store, which: SQL | undefined): Promise<ShownPayment[]> {
  return db
    .select({
      ...getTableColumns(payments),
      customerName: customers.name,
      collectorName: users.name,
      invoiceNumber: invoices.number,
      reversalReason: paymentReversals.reason,
      refunded: paymentReversals.refunded,
      unsent: unsentState(payments.id),
    })
    .from(payments)
    .leftJoin(customers, eq(customers.id, payments.customerId))
    .leftJoin(users, eq(users.id, payments.userId))
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .leftJoin(paymentReversals, eq(paymentReversals.paymentId, payments.id))
    .where(which)
    .orderBy(desc(payments.receivedAt), invoices.dueDate);
}

type Filter = { id?: string; customerId?: string; invoiceId?: string };

export async function listCollections(
  store: Store,
  { search = '', limit = -1, id, customerId, invoiceId }: Partial<ListRequest> & Filter,
): Promise<Collection[]> {
  const wanted = store.db
    .selectDistinct({ id: payments.collectionId })
    .from(payments)
    .where(
      and(
        id ? eq(payments.collectionId, id) : undefined,
        customerId ? eq(payments.customerId, customerId) : undefined,
        invoiceId ? eq(payments.invoiceId, invoiceId) : undefined,
        await matchesDocument(store.db, payments, {
          search,
          customerId,
        }),
      ),
    )
    .orderBy(desc(payments.receivedAt))
    .limit(limit);
  const rows = await selectPayments(store, inArray(payments.collectionId, wanted));
  return [...groupBy(rows, ({ collectionId }) => collectionId)].map(([collectionId, group]) => ({
    ...(group[0] as ShownPayment),
    id: collectionId,
    total: sumMoney(group.map(({ amount }) => amount)),
    payments: group,
  }));
}

export async function findCollection(store: Store, id: string): Promise<Collection | undefined> {
  return (await listCollections(store, { id }))[0];
}

/** The payment that holds a collection's files. */
export function keeperOf({ payments }: Collection): ShownPayment | undefined {
  return payments.find(({ unsent }) => unsent !== 'failed') ?? payments[0];
}

/** What this user took in a period and has to hand in. A payment that the server refused counts too. */
export async function sumTakings(store: Store, period: SQL): Promise<Takings> {
  const taken = await selectPayments(store, and(eq(payments.userId, store.userId), period));
  // A reversal with no refund means that the money was never taken.
  return takings(taken.filter(({ refunded }) => refunded !== false));
}

export async function getTakings(
  store: Store,
  day: string,
): Promise<Record<PaymentMethod, number>> {
  const { cash, cheques } = await sumTakings(
    store,
    between(payments.receivedAt, ...dayBounds(day)),
  );
  return { cash, cheque: cheques };
}
