import type { Order, OrderEvent, OrderLine, OrderStatus } from '@shelfround/domain';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { getRecord, updateRecord } from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import type { ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { orders, orderType } from '../tables/orders';
import { workLabel } from './customers';
import { matchesDocument } from './documentSearch';
import { withProducts, type WithProduct } from './products';
import { findUser } from './users';

export type OrderFilter = {
  id?: string;
  customerId?: string;
  visitId?: string;
  statuses?: readonly OrderStatus[];
};
export type OrderSummary = Order & { customerName: string | null; unsent: UnsentState };
export type OrderDetail = Omit<OrderSummary, 'lines' | 'history'> & {
  history: (OrderEvent & { userName: string | undefined })[];
  lines: WithProduct<OrderLine>[];
  authorName: string | undefined;
};

export async function listOrders(
  { db }: Store,
  {
    search = '',
    limit = -1,
    id,
    customerId,
    visitId,
    statuses,
  }: Partial<ListRequest> & OrderFilter,
): Promise<OrderSummary[]> {
  // With a join, SQLite would sort every order of these statuses to give the first few.
  const customerName = db
    .select({ name: customers.name })
    .from(customers)
    .where(eq(customers.id, orders.customerId));
  return db
    .select({
      ...getTableColumns(orders),
      customerName: sql<string | null>`${customerName}`,
      unsent: unsentState(orders.id),
    })
    .from(orders)
    .where(
      and(
        id ? eq(orders.id, id) : undefined,
        customerId ? eq(orders.customerId, customerId) : undefined,
        visitId ? eq(orders.visitId, visitId) : undefined,
        // Or SQLite would take a status to have fewer orders than a search has found.
        statuses && sql`likelihood(${inArray(orders.status, statuses)}, 0.001)`,
        await matchesDocument(db, orders, { search, customerId }),
      ),
    )
    .orderBy(desc(orders.orderedAt))
    .limit(limit);
}

export async function findOrderDetail(store: Store, id: string): Promise<OrderDetail | undefined> {
  const [order] = await listOrders(store, { id });
  if (!order) return undefined;
  const nameOf = async (userId: string | null): Promise<string | undefined> =>
    (await findUser(store, userId ?? ''))?.name;
  return {
    ...order,
    lines: await withProducts(store, order.lines),
    history: await Promise.all(
      order.history.map(async (event) => ({ ...event, userName: await nameOf(event.userId) })),
    ),
    authorName: await nameOf(order.userId),
  };
}

export async function cancelOrder(store: Store, id: string): Promise<void> {
  const { customerId, number } = await getRecord(store, orderType, id);
  const label = await workLabel(store, customerId, number);
  await updateRecord(store, orderType, id, { status: 'cancelled' }, { label });
}
