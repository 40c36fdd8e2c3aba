import { linesTotal, RETURN_REASONS, sumMoney, type Fields } from '@shelfround/domain';
import { sampleId, sampleOp, type Actor, type Cast } from './actor.ts';
import { dayAt, timeAt } from './calendar.ts';
import { CORE, IDS, STORES } from './catalogue.ts';
import { chance, pick } from './chance.ts';
import type { SampleInvoice } from './deliveries.ts';

/** A late payer has paid nothing for this many workdays. */
const LATE_FOR = 24;

function paymentOf(
  collector: Actor,
  { id, lines, call: { store } }: SampleInvoice,
  updatedAt: string,
): Fields {
  return {
    id: sampleId(id, 'payment'),
    number: collector.nextNumber('P'),
    invoiceId: id,
    amount: linesTotal(lines, 2),
    method: 'cash',
    lat: store.lat + 0.0001,
    lng: store.lng,
    updatedAt,
  };
}

/** At the next week's call the rep collects, and now and then takes a case back. */
function followUp(supervisor: Actor, invoice: SampleInvoice): void {
  const { rep, store, hour } = invoice.call;
  const ago = invoice.call.ago - 5;
  if (ago < 1) return;
  const visit = { visitId: sampleId('visit', store.id, ago), updatedAt: timeAt(ago, hour + 0.25) };

  if (store.habit === 'onTerms' || (store.habit === 'late' && ago > LATE_FOR)) {
    const cheque = {
      method: 'cheque',
      chequeNumber: String(1000 + Math.floor(chance(invoice.id) * 9000)),
      chequeDate: dayAt(ago),
    };
    rep.create('payment', {
      ...paymentOf(rep, invoice, visit.updatedAt),
      ...visit,
      ...(chance(store.id, 'cheques') < 0.5 && cheque),
    });
  }
  if (chance(invoice.id, 'return') < (ago <= 2 ? 0.2 : 0.06)) {
    const id = sampleId(invoice.id, 'return');
    rep.create('return', {
      ...visit,
      id,
      number: rep.nextNumber('R'),
      customerId: store.id,
      invoiceId: invoice.id,
      productId: pick(invoice.lines, 0).productId,
      qty: 1,
      reason: pick(RETURN_REASONS, chance(id) * 2),
    });
    if (ago > 2)
      supervisor.update('return', { id, status: 'approved', updatedAt: timeAt(ago, 17) });
  }
}

/** The driver has declared yesterday's cash, and the clerk has yet to count it. */
function closeYesterday(driver: Actor, invoices: SampleInvoice[]): void {
  const paid = invoices.filter(({ ago, call }) => ago === 1 && call.store.habit === 'cash');
  driver.create('dayClose', {
    id: sampleId('day close'),
    date: dayAt(1),
    openedAt: timeAt(1, 0),
    documents: paid.map(({ id }) => ({
      opId: sampleOp('payment', 'create', { id: sampleId(id, 'payment') }).id,
      entity: 'payment',
      number: '',
    })),
    cash: sumMoney(paid.map(({ lines }) => linesTotal(lines, 2))),
    cheques: 0,
    updatedAt: timeAt(1, 17),
  });
}

function sellFromVan(driver: Actor): void {
  driver.create('order', {
    id: sampleId('van sale'),
    number: driver.nextNumber('O'),
    customerId: pick(STORES, 2).id,
    lines: CORE.slice(0, 2).map(({ id, price }) => ({ productId: id, qty: 2, price })),
    status: 'queued',
    vanId: IDS.van,
    invoiceNumber: driver.nextNumber('I'),
    invoiceDate: dayAt(0),
    updatedAt: timeAt(0, 10),
  });
}

export async function collectAndReturn(
  { supervisor, driver, reps }: Cast,
  invoices: SampleInvoice[],
): Promise<void> {
  const onDelivery = invoices.filter(({ call }) => call.store.habit === 'cash');
  for (const invoice of onDelivery)
    driver.create('payment', paymentOf(driver, invoice, invoice.at));
  for (const invoice of invoices) followUp(supervisor, invoice);
  closeYesterday(driver, invoices);
  sellFromVan(driver);
  await Promise.all([driver, ...reps].map((actor) => actor.sync()));
  await supervisor.sync();

  // A rep collects what the driver already has. The server refuses it and keeps it for the office.
  const rep = pick(reps, 1);
  const twice = onDelivery.findLast(({ call, ago }) => call.rep === rep && ago > 0);
  if (twice)
    await rep.client.push(
      sampleOp('payment', 'create', {
        ...paymentOf(rep, twice, timeAt(0, 9)),
        id: sampleId('paid twice'),
        customerId: twice.call.store.id,
      }),
    );
}
