import { groupBy, sumByProduct, type OrderLine } from '@shelfround/domain';
import { sampleId, type Actor, type Cast } from './actor.ts';
import { dayAt, timeAt, WORKDAYS } from './calendar.ts';
import { IDS, PRODUCTS } from './catalogue.ts';
import { chance } from './chance.ts';
import { drawSignature } from './pictures.ts';
import type { Call } from './shelfWork.ts';
import type { SampleOrder } from './visits.ts';

export type SampleInvoice = { id: string; call: Call; lines: OrderLine[]; ago: number; at: string };

/** An order goes out on the workday after it was taken. */
type Stop = { order: SampleOrder; ago: number; place: number; lines: OrderLine[] };

/** Today's round has this many stops, and its first few are done. The other orders await a driver. */
const TODAY = { stops: 6, done: 2 };
const SPARE_CASES = 10;

/** What a store was out of, the depot is sometimes short of too. */
function deliverable({ id, lines, missingIds }: SampleOrder): OrderLine[] {
  if (chance(id, 'short') > 0.65) return lines;
  return lines.map((line) =>
    missingIds.includes(line.productId) ? { ...line, qty: Math.ceil(line.qty / 3) } : line,
  );
}

function planRounds(supervisor: Actor, orders: SampleOrder[]): Stop[] {
  const confirmed = orders.filter(({ id, call: { ago } }) => {
    if (ago === 0) return false;
    const status = ago > 1 && chance(id, 'cancelled') < 0.03 ? 'cancelled' : 'confirmed';
    supervisor.update('order', { id, status, updatedAt: timeAt(ago, 16) });
    return status === 'confirmed';
  });
  return [...groupBy(confirmed, ({ call }) => call.ago - 1)].flatMap(([ago, round]) =>
    round.slice(0, ago === 0 ? TODAY.stops : undefined).map((order, place) => ({
      order,
      ago,
      place,
      lines: ago === 0 ? order.lines : deliverable(order),
    })),
  );
}

/** The van is loaded once a week, with a few cases to spare for van sales. */
function loadVan(clerk: Actor, stops: Stop[]): void {
  const needed = sumByProduct(stops.flatMap(({ lines }) => lines));
  const load = (key: number, productId: string, qty: number, updatedAt: string): void =>
    clerk.create('stockMove', {
      id: sampleId('load', key, productId),
      type: 'load',
      from: IDS.depot,
      to: IDS.van,
      productId,
      qty,
      updatedAt,
    });

  for (const { id: productId } of PRODUCTS) {
    const qty = (needed.get(productId) ?? 0) + 60 + Math.floor(chance('stock', productId) * 400);
    clerk.create('stockMove', {
      id: sampleId('receipt', productId),
      type: 'adjust',
      to: IDS.depot,
      productId,
      qty,
      reason: 'Goods received',
      updatedAt: timeAt(WORKDAYS + 1, 6),
    });
    load(-1, productId, SPARE_CASES, timeAt(WORKDAYS + 1, 7));
  }
  for (const [week, round] of groupBy(stops, ({ ago }) => Math.ceil(ago / 5))) {
    for (const [productId, qty] of sumByProduct(round.flatMap(({ lines }) => lines)))
      load(week, productId, qty, timeAt(week * 5, 7.5));
  }
}

function handOver(driver: Actor, { order, ago, place, lines }: Stop): SampleInvoice {
  const { store } = order.call;
  const [id, invoiceId] = [sampleId(order.id, 'delivery'), sampleId(order.id, 'invoice')];
  const work = { lat: store.lat, lng: store.lng, updatedAt: timeAt(ago, 9 + place * 0.75) };
  const isShort = lines.some((line, at) => line.qty !== order.lines[at]?.qty);
  const signatureId = ago <= 1 ? sampleId(id, 'signature') : null;
  if (signatureId)
    driver.attach(
      { ...work, id: signatureId, ownerType: 'delivery', ownerId: id },
      drawSignature(chance(store.owner)),
    );
  driver.update('delivery', {
    ...work,
    id,
    status: isShort ? 'partial' : 'delivered',
    reason: isShort ? 'Not enough on the van' : '',
    deliveredLines: lines,
    signatureId,
    signerName: store.owner,
    vanId: IDS.van,
    invoiceId,
    invoiceNumber: driver.nextNumber('I'),
    invoiceDate: dayAt(ago),
  });
  return { id: invoiceId, call: order.call, lines, ago, at: work.updatedAt };
}

function keepLog(driver: Actor): void {
  for (let ago = 9, odometer = 48_210; ago >= 0; ago--) {
    const odoStart = odometer;
    odometer += 45 + Math.floor(chance('driven', ago) * 40);
    const fuel = ago % 4 === 1 ? [{ litres: 42, cost: 39.5 }] : [];
    driver.create('driverLogEntry', {
      id: sampleId('log', ago),
      userId: driver.id,
      date: dayAt(ago),
      odoStart,
      odoEnd: ago > 0 ? odometer : null,
      fuel,
      fuelLitres: fuel[0]?.litres,
      updatedAt: timeAt(ago, 8),
    });
  }
}

export async function deliverOrders(
  { supervisor, clerk, driver }: Cast,
  orders: SampleOrder[],
): Promise<SampleInvoice[]> {
  const stops = planRounds(supervisor, orders);
  for (const { order, ago, place } of stops) {
    supervisor.create('delivery', {
      id: sampleId(order.id, 'delivery'),
      orderId: order.id,
      driverId: driver.id,
      date: dayAt(ago),
      position: place,
      updatedAt: timeAt(ago + 1, 16.5),
    });
  }
  loadVan(clerk, stops);
  await Promise.all([supervisor.sync(), clerk.sync()]);

  const invoices = stops
    .filter(({ ago, place }) => ago > 0 || place < TODAY.done)
    .map((stop) => handOver(driver, stop));
  keepLog(driver);
  await driver.sync();
  return invoices;
}
