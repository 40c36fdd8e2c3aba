import {
  ORDER_STATUSES,
  withDescendants,
  wrongDriver,
  type Order,
  type User,
} from '@shelfround/domain';
import { and, count, eq, getTableColumns, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { createRecord, updateRecord } from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { readRows } from '../core/syncedTable';
import { customers } from '../tables/customers';
import { deliveries, deliveryType } from '../tables/deliveries';
import { orders, orderType } from '../tables/orders';
import { territories } from '../tables/territories';
import { users } from '../tables/users';
import { workLabel } from './customers';
import { listUsers } from './users';

export const DISPATCH_STAGES = ['toConfirm', 'toAssign', 'assigned'] as const;
export type DispatchStage = (typeof DISPATCH_STAGES)[number];

export type DispatchOrder = Order & {
  customerName: string;
  territoryId: string;
  deliveryId: string | null;
  deliveryDate: string | null;
  driverName: string | null;
};

const IS_ITS_OPEN_DELIVERY = and(
  eq(deliveries.orderId, orders.id),
  eq(deliveries.status, 'assigned'),
);

const AT_STAGE = {
  toConfirm: eq(orders.status, 'submitted'),
  toAssign: and(eq(orders.status, 'confirmed'), isNull(deliveries.id)),
  assigned: and(eq(orders.status, 'confirmed'), isNotNull(deliveries.id)),
};

/** Oldest first. */
export function listDispatch(
  { db }: Store,
  {
    search = '',
    limit = -1,
    stage,
    ids,
  }: Partial<ListRequest> & { stage: DispatchStage; ids?: string[] },
): Promise<DispatchOrder[]> {
  return db
    .select({
      ...getTableColumns(orders),
      customerName: customers.name,
      territoryId: customers.territoryId,
      deliveryId: deliveries.id,
      deliveryDate: deliveries.date,
      driverName: users.name,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(territories, eq(territories.id, customers.territoryId))
    .leftJoin(deliveries, IS_ITS_OPEN_DELIVERY)
    .leftJoin(users, eq(users.id, deliveries.driverId))
    .where(
      and(
        AT_STAGE[stage],
        ids && isIn(orders.id, ids),
        matches(
          sql`concat_ws(' ', ${orders.search}, ${customers.search}, ${territories.search}, ${users.search})`,
          search,
        ),
      ),
    )
    .orderBy(orders.orderedAt)
    .limit(limit);
}

/** The orders still to be confirmed or given to a driver. */
export async function countToDispatch({ db }: Store): Promise<number> {
  const row = await db
    .select({ total: count() })
    .from(orders)
    .leftJoin(deliveries, IS_ITS_OPEN_DELIVERY)
    .where(or(AT_STAGE.toConfirm, AT_STAGE.toAssign))
    .get();
  return row?.total ?? 0;
}

/** Leaves out any order that has moved on and can no longer take this status. */
export function decideOrders(
  store: Store,
  ids: string[],
  status: 'confirmed' | 'cancelled',
): Promise<void> {
  return store.transaction(async (tx) => {
    for (const order of await readRows(tx.db, orderType, ids)) {
      if (!ORDER_STATUSES[order.status].includes(status)) continue;
      await updateRecord(
        tx,
        orderType,
        order.id,
        { status },
        { label: await workLabel(tx, order.customerId, order.number) },
      );
    }
  });
}

/** The drivers who have all of these territories. */
export async function listDriversFor(store: Store, territoryIds: string[]): Promise<User[]> {
  const tree = await store.db
    .select({ id: territories.id, parentId: territories.parentId })
    .from(territories);
  return (await listUsers(store, { search: '', limit: -1, roles: ['driver'] })).filter((driver) => {
    const covered = withDescendants(tree, driver.territoryIds);
    return territoryIds.every((id) => covered.includes(id));
  });
}

/** Puts orders at the end of a driver's round for a day, taking them from any other driver. */
export function assignOrders(
  store: Store,
  chosen: readonly DispatchOrder[],
  driverId: string,
  date: string,
): Promise<void> {
  return store.transaction(async (tx) => {
    const drivers = await listDriversFor(
      tx,
      chosen.map(({ territoryId }) => territoryId),
    );
    if (!drivers.some(({ id }) => id === driverId)) throw wrongDriver();

    const first = await tx.db.$count(
      deliveries,
      and(eq(deliveries.driverId, driverId), eq(deliveries.date, date)),
    );
    for (const [
      index,
      { id: orderId, deliveryId, customerId, number: orderNumber, lines },
    ] of chosen.entries()) {
      const place = { driverId, date, position: first + index };
      const details = { label: await workLabel(tx, customerId, orderNumber) };
      if (deliveryId) await updateRecord(tx, deliveryType, deliveryId, place, details);
      else
        await createRecord(
          tx,
          deliveryType,
          { ...place, orderId, customerId, orderNumber, lines },
          details,
        );
    }
  });
}
