import type { OrderLine } from '@shelfround/domain';
import { sampleId, type Cast } from './actor.ts';
import { timeAt, WORKDAYS } from './calendar.ts';
import { AREAS, CORE, PRODUCTS, STORES } from './catalogue.ts';
import { chance, pick } from './chance.ts';
import { checkShelves, type Call } from './shelfWork.ts';

export type SampleOrder = { id: string; call: Call; lines: OrderLine[]; missingIds: string[] };

/** Today's stops before this hour are done. */
const DONE_BY = 10;

function takeOrder(call: Call, missingIds: string[]): SampleOrder | null {
  const { id: visitId, rep, store, ago, hour } = call;
  // Today's first order has a discount, which a supervisor is asked to look at.
  const discount = ago === 0 && store === STORES[0] ? 0.9 : 1;
  const lines = PRODUCTS.filter(
    ({ id }) => chance(visitId, 'wants', id) < (missingIds.includes(id) ? 0.6 : 0.33),
  ).map(({ id, price }) => ({
    productId: id,
    qty: 1 + Math.floor(chance(visitId, 'qty', id) * 8),
    price: Number((price * discount).toFixed(2)),
  }));
  if (lines.length === 0 || (ago > 1 && chance(visitId, 'has stock') < 0.15)) return null;

  const id = sampleId(visitId, 'order');
  rep.create('order', {
    id,
    number: rep.nextNumber('O'),
    visitId,
    customerId: store.id,
    lines,
    status: 'queued',
    lat: store.lat + 0.0001,
    lng: store.lng,
    updatedAt: timeAt(ago, hour + 0.3),
  });
  return { id, call, lines, missingIds };
}

function makeCall(call: Call): SampleOrder | null {
  const { id, rep, store, ago, hour } = call;
  const updatedAt = timeAt(ago, hour + 0.45);
  if (ago > 1 && chance(id, 'closed') > 0.5 + store.area.care / 2) {
    rep.update('visit', { id, status: 'skipped', skipReason: 'Store closed', updatedAt });
    return null;
  }

  // Each of today's stores is out of something, so that some gaps await confirmation.
  const missingIds = CORE.map((product) => product.id).filter(
    (productId, at) => chance(id, productId) > store.area.care || (ago === 0 && at === 4),
  );
  const steps = checkShelves(call, missingIds);
  const order = takeOrder(call, missingIds);
  steps.push({ type: 'order', mandatory: true, reason: order ? null : 'Has stock' });
  for (const [at, step] of steps.entries())
    rep.create('activityStep', {
      ...step,
      id: sampleId(id, 'step', at),
      visitId: id,
      order: at,
      status: 'done',
      updatedAt,
    });

  const isFar = ago === 1 && store === STORES[21];
  rep.update('visit', {
    id,
    status: 'completed',
    checkInAt: timeAt(ago, hour),
    checkOutAt: updatedAt,
    checkInLat: store.lat + (isFar ? 0.006 : 0.0002),
    checkInLng: store.lng,
    checkInAccuracyM: 12,
    outOfRangeReason: isFar ? 'Poor GPS signal' : null,
    updatedAt,
  });
  return order;
}

/** Two months of weekly calls, today's route part done, and the next workday's planned. */
export async function makeVisits({ reps }: Cast): Promise<SampleOrder[]> {
  const orders: SampleOrder[] = [];
  for (let ago = WORKDAYS - 1; ago >= -1; ago--) {
    for (const [at, rep] of reps.entries()) {
      const route = STORES.filter(
        ({ area, turn }) => area === pick(AREAS, at) && turn === (ago + 5) % 5,
      );
      for (const [place, store] of route.entries()) {
        const id = sampleId('visit', store.id, ago);
        const hour = 8.5 + at * 0.4 + place * 1.2 + chance(id) / 5;
        rep.create('visit', {
          id,
          customerId: store.id,
          plannedAt: timeAt(ago, 8),
          order: place,
          updatedAt: timeAt(Math.max(ago, 0) + 1, 17),
        });
        const order =
          (ago > 0 || (ago === 0 && hour < DONE_BY)) && makeCall({ id, rep, store, ago, hour });
        if (order) orders.push(order);
      }
    }
  }
  await Promise.all(reps.map((rep) => rep.sync()));
  return orders;
}
