import type { Order, OrderLine, OrderStatus } from '@shelfround/domain';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { unsentState, type UnsentState } from '../core/outbox/status';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { orders } from '../tables/orders';
import { withProducts, type WithProduct } from './products';
import { findUser } from './users';

export type OrderFilter = {
  id?: string;
  customerId?: string;
  visitId?: string;
  statuses?: readonly OrderStatus[];
};
export type OrderSummary = Order & { customerName: string | null; unsent: UnsentState };
export type OrderDetail = Omit<OrderSummary, 'lines'> & {
  lines: WithProduct<OrderLine>[];
  authorName: string | undefined;
};

export function listOrders(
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
  return db
    .select({
      ...getTableColumns(orders),
      customerName: customers.name,
      unsent: unsentState(orders.id),
    })
    .from(orders)
    .leftJoin(customers, eq(customers.id, orders.customerId))
    .where(
      and(
        id ? eq(orders.id, id) : undefined,
        customerId ? eq(orders.customerId, customerId) : undefined,
        visitId ? eq(orders.visitId, visitId) : undefined,
        statuses && inArray(orders.status, statuses),
        matches(sql`concat_ws(' ', lower(${orders.number}), ${customers.search})`, search),
      ),
    )
    .orderBy(desc(orders.orderedAt))
    .limit(limit);
}

export async function findOrderDetail(store: Store, id: string): Promise<OrderDetail | undefined> {
  const [order] = await listOrders(store, { id });
  return (
    order && {
      ...order,
      lines: await withProducts(store, order.lines),
      authorName: (await findUser(store, order.userId))?.name,
    }
  );
}
