import {
  linesTotal,
  ORDER_STATUS_AFTER,
  pricedDelivered,
  Refusal,
  statusOfOutcome,
  sumByProduct,
  type Delivery,
  type OrderLine,
} from '@shelfround/domain';
import { and, between, eq, getTableColumns, lte, or, type SQL } from 'drizzle-orm';
import { dayBounds, dayOf } from '@/utils/days';
import type { FileContent } from '../core/media/heldFiles';
import { findRecord, getRecord, updateRecord } from '../core/outbox/records';
import { listFailuresOf, unsentState, type UnsentState } from '../core/outbox/status';
import { currentPlace } from '../core/position';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { deliveries, deliveryType } from '../tables/deliveries';
import { orderType } from '../tables/orders';
import { users } from '../tables/users';
import { attachFile } from './attachments';
import { workLabel } from './customers';
import { prepareHandover } from './handover';
import { withProducts, type WithProduct } from './products';
import { getCompany } from './settings';

/** Its `lat` and `lng` are the customer's pin. */
export type DeliveryStop = Delivery & {
  customerName: string | null;
  address: string | null;
  driverName: string | null;
  unsent: UnsentState;
};
export type DeliveryDetail = DeliveryStop & {
  note: string;
  isRefused: boolean;
  ordered: WithProduct<OrderLine>[];
  delivered: WithProduct<OrderLine>[];
};
export type DeliveryProof = Pick<Delivery, 'deliveredLines' | 'signerName' | 'reason'> & {
  signature: FileContent;
};

function listStops({ db }: Store, which: SQL | undefined): Promise<DeliveryStop[]> {
  const { name: customerName, address, lat, lng } = customers;
  return db
    .select({
      ...getTableColumns(deliveries),
      customerName,
      address,
      lat,
      lng,
      driverName: users.name,
      unsent: unsentState(deliveries.id),
    })
    .from(deliveries)
    .leftJoin(customers, eq(customers.id, deliveries.customerId))
    .leftJoin(users, eq(users.id, deliveries.driverId))
    .where(which)
    .orderBy(deliveries.position, customers.search);
}

function isDueBy(day: string): SQL | undefined {
  return and(eq(deliveries.status, 'assigned'), lte(deliveries.date, day));
}

/** Deliveries still to be made by that day, late ones included. A depot has hundreds, so each is brief. */
export function listDueDeliveries(
  { db }: Store,
  day: string,
  driverId?: string,
): Promise<Pick<DeliveryStop, 'id' | 'driverId' | 'driverName' | 'lines'>[]> {
  return db
    .select({
      id: deliveries.id,
      driverId: deliveries.driverId,
      driverName: users.name,
      lines: deliveries.lines,
    })
    .from(deliveries)
    .leftJoin(users, eq(users.id, deliveries.driverId))
    .where(and(isDueBy(day), driverId ? eq(deliveries.driverId, driverId) : undefined))
    .orderBy(users.search, deliveries.position);
}

/** The user's stops on one day. Today also has those left over from earlier days. */
export function listRound(store: Store, day: string): Promise<DeliveryStop[]> {
  const isLeftOver = day === dayOf(store.clock.now()) ? isDueBy(day) : undefined;
  return listStops(
    store,
    and(
      eq(deliveries.driverId, store.userId),
      or(eq(deliveries.date, day), between(deliveries.deliveredAt, ...dayBounds(day)), isLeftOver),
    ),
  );
}

/** Where the user went on one day, in the order driven. */
export async function listStopsMade(store: Store, day: string): Promise<DeliveryStop[]> {
  const stops = await listStops(
    store,
    and(eq(deliveries.driverId, store.userId), between(deliveries.deliveredAt, ...dayBounds(day))),
  );
  return stops.sort((a, b) => String(a.deliveredAt).localeCompare(String(b.deliveredAt)));
}

/** What the user's van carries for today's remaining stops. */
export async function promisedStock(store: Store): Promise<Map<string, number>> {
  const stops = await listDueDeliveries(store, dayOf(store.clock.now()), store.userId);
  return sumByProduct(stops.flatMap(({ lines }) => lines));
}

export function listOrderDeliveries(store: Store, orderId: string): Promise<DeliveryStop[]> {
  return listStops(store, eq(deliveries.orderId, orderId));
}

/** One whose hand-over the server refused looks open again, but its goods are gone. */
async function hasRefusedOutcome(store: Store, id: string): Promise<boolean> {
  return (await listFailuresOf(store, id)).some(({ payload }) => payload.status);
}

export async function findDelivery(store: Store, id: string): Promise<DeliveryDetail | undefined> {
  const [stop] = await listStops(store, eq(deliveries.id, id));
  if (!stop) return undefined;
  const order = await findRecord(store, orderType, stop.orderId);
  return {
    ...stop,
    note: order?.note ?? '',
    isRefused: await hasRefusedOutcome(store, id),
    ordered: await withProducts(store, stop.lines),
    delivered: await withProducts(store, pricedDelivered(stop)),
  };
}

async function getOpenDelivery(tx: Store, id: string): Promise<Delivery & { label: string }> {
  const delivery = await getRecord(tx, deliveryType, id);
  if (delivery.status !== 'assigned' || (await hasRefusedOutcome(tx, id))) {
    throw new Refusal('delivery_closed', 'This delivery is no longer open.', 409);
  }
  return { ...delivery, label: await workLabel(tx, delivery.customerId, delivery.orderNumber) };
}

export function deliver(
  store: Store,
  id: string,
  { signature, ...proof }: DeliveryProof,
): Promise<Delivery> {
  return store.transaction(async (tx) => {
    const delivery = { ...(await getOpenDelivery(tx, id)), ...proof };
    const { customerId, orderId, label } = delivery;
    const [lines, status, at] = [
      pricedDelivered(delivery),
      statusOfOutcome(delivery),
      tx.clock.now(),
    ];
    if (status === 'failed') return failDelivery(tx, id, proof.reason);
    if (status === 'partial' && !proof.reason)
      throw new Refusal('reason_needed', 'Say why it is delivered short.');

    const { fields, expected } = await prepareHandover(tx, customerId, {
      source: 'delivery',
      id,
      orderId,
      lines,
      at,
    });
    if (await findRecord(tx, orderType, orderId)) {
      const deliveredTotal = linesTotal(lines, (await getCompany(tx)).digits);
      expected.push({
        type: orderType,
        id: orderId,
        patch: { status: ORDER_STATUS_AFTER[status], deliveredTotal },
      });
    }
    const outcome = {
      ...proof,
      ...fields,
      ...currentPlace(),
      status,
      deliveredAt: at,
      signatureId: tx.newId(),
    };
    const delivered = await updateRecord(tx, deliveryType, id, outcome, { label, expected });
    await attachFile(
      tx,
      { type: deliveryType.name, id, label },
      { ...signature, id: outcome.signatureId },
    );
    return delivered;
  });
}

export function failDelivery(store: Store, id: string, reason: string): Promise<Delivery> {
  return store.transaction(async (tx) => {
    if (!reason) throw new Refusal('reason_needed', 'Say why it was not delivered.');
    const { label } = await getOpenDelivery(tx, id);
    return updateRecord(
      tx,
      deliveryType,
      id,
      { ...currentPlace(), status: 'failed', reason, deliveredAt: tx.clock.now() },
      { label },
    );
  });
}

export function reorderRound(store: Store, stops: readonly DeliveryStop[]): Promise<void> {
  return store.transaction(async (tx) => {
    // Stops already made keep their places at the head of the round.
    const first = Math.min(...stops.map(({ position }) => position));
    for (const [index, { id, customerName }] of stops.entries()) {
      await updateRecord(
        tx,
        deliveryType,
        id,
        { position: first + index },
        { label: customerName ?? '' },
      );
    }
  });
}
