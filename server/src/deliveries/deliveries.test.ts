import { describe, expect, test } from 'vitest';
import { addDepot } from '../../../test/support/depot.ts';
import { lineOf, makeRecord } from '../../../test/support/records.ts';
import { makeOp } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const depot = await addDepot(server);
const {
  rep,
  supervisor,
  clerk,
  driver,
  territory,
  customer,
  van,
  stocked,
  loadVan,
  levelOf,
  dispatched,
} = depot;

async function onVan(qty) {
  const product = await stocked(100);
  if (qty) await loadVan(product, qty);
  return product;
}

const signed = ({ id }, fields = {}) =>
  makeOp('delivery', 'update', {
    id,
    status: 'delivered',
    signatureId: crypto.randomUUID(),
    ...fields,
  });
const invoicesOf = ({ orderId }) =>
  server.sql('SELECT amount::float FROM invoice WHERE "orderId" = $1', [orderId]);
const attention = async ({ id }) =>
  (await supervisor.call('GET', '/attention')).filter(({ recordId }) => recordId === id);

describe('dispatch', () => {
  test('takes only a confirmed order, once, and only a driver of its territory', async () => {
    const order = await rep.create('order', {
      customerId: customer.id,
      lines: [lineOf(depot.product)],
    });
    const stranger = await server.addUser('driver');
    const send = async ({ id }) =>
      (
        await supervisor.attempt('delivery', 'create', {
          orderId: order.id,
          driverId: id,
          deliveredLines: [],
          status: 'assigned',
        })
      ).code;

    expect(await send(driver)).toBe('not_confirmed');
    await supervisor.update('order', order.id, { status: 'confirmed' });
    expect([await send(stranger), await send(rep), await send(driver), await send(driver)]).toEqual(
      ['wrong_driver', 'wrong_driver', undefined, 'already_dispatched'],
    );
  });

  test('shows every clerk the lines for as long as the delivery is open', async () => {
    const farClerk = await server.addUser('warehouse');
    const product = await onVan(3);
    const delivery = await dispatched([lineOf(product, 3)]);
    const { cursor } = await farClerk.pull();
    expect(await farClerk.record('delivery', delivery.id)).toMatchObject({ lines: [{ qty: 3 }] });

    await driver.apply([signed(delivery)]);
    expect((await farClerk.pull(cursor)).removed.delivery).toEqual([delivery.id]);
  });
});

describe('delivering', () => {
  test('in part moves, invoices and closes only what was delivered, once', async () => {
    await admin.update('customer', customer.id, { paymentTermsDays: 30 });
    const product = await onVan(10);
    const delivery = await dispatched([lineOf(product, 10)]);
    const invoice = {
      invoiceId: crypto.randomUUID(),
      invoiceNumber: 'VAN-I1',
      invoiceDate: '2027-01-15',
    };
    const op = signed(delivery, {
      status: 'partial',
      deliveredLines: [{ productId: product.id, qty: 7 }],
      ...invoice,
    });

    const [{ records }] = await driver.push(op);
    await driver.apply([op, { ...op, id: crypto.randomUUID() }]);

    expect(records.invoice).toMatchObject([
      { id: invoice.invoiceId, number: 'VAN-I1', amount: 35, dueDate: '2027-02-14' },
    ]);
    expect(records.order).toMatchObject([
      { status: 'partially_delivered', total: 50, deliveredTotal: 35 },
    ]);
    expect([await levelOf(van, product), await invoicesOf(delivery)]).toEqual([
      3,
      [{ amount: 35 }],
    ]);
  });

  test('more than was ordered, or another driver’s delivery, is refused', async () => {
    const product = await onVan(10);
    const delivery = await dispatched([lineOf(product, 2)]);
    const colleague = await server.addUser('driver', [territory]);

    expect(
      await driver.push(signed(delivery, { deliveredLines: [{ productId: product.id, qty: 3 }] })),
    ).toMatchObject([{ code: 'exceeds_order' }]);
    expect(await colleague.push(signed(delivery))).toMatchObject([{ status: 403 }]);
    expect(await levelOf(van, product)).toBe(10);
  });

  test('the rest later, with no signature either time, is a second delivery and no repeat', async () => {
    const product = await onVan(10);
    const { id } = await dispatched([lineOf(product, 10)]);
    const send = async (qty) =>
      (
        await driver.attempt('delivery', 'update', {
          id,
          status: 'partial',
          deliveredLines: [{ productId: product.id, qty }],
        })
      ).status;

    expect([await send(7), await send(7), await send(3)]).toEqual([200, 200, 409]);
    expect(await levelOf(van, product)).toBe(3);
  });

  test('makes no invoice where the ERP does the invoicing', async () => {
    const delivery = await dispatched([lineOf(await onVan(1))]);
    await admin.set('invoicing', 'erp');
    await driver.apply([signed(delivery)]);
    await admin.set('invoicing', 'app');

    expect(await invoicesOf(delivery)).toEqual([]);
  });

  test('ahead of its load waits under Needs attention, and goes through when the load arrives', async () => {
    const product = await onVan(0);
    const delivery = await dispatched([lineOf(product, 4)]);
    const invoiceId = crypto.randomUUID();
    const cash = makeOp(
      'payment',
      'create',
      makeRecord('payment', { invoiceId, customerId: customer.id, amount: 20, method: 'cash' }),
    );
    await driver.push(signed(delivery, { invoiceId }), cash);
    expect(await attention(delivery)).toMatchObject([
      { reasons: [{ code: 'insufficient_stock' }] },
    ]);

    await loadVan(product, 5);

    expect(await supervisor.record('invoice', invoiceId)).toMatchObject({ amount: 20, paid: 20 });
    expect([await levelOf(van, product), await attention(delivery)]).toEqual([1, []]);
  });
});

test('after a failed delivery the order is confirmed, and can go out again', async () => {
  const product = await onVan(2);
  const { id, orderId } = await dispatched([lineOf(product, 2)]);
  await driver.update('delivery', id, { status: 'failed', reason: 'Closed' });

  expect([(await rep.record('order', orderId)).status, await levelOf(van, product)]).toEqual([
    'confirmed',
    2,
  ]);
  expect(
    await supervisor.attempt('delivery', 'create', { orderId, driverId: driver.id }),
  ).toMatchObject({ status: 200 });
});

test('a signed delivery overrides a cancellation, and is flagged; an unsigned one goes to the office', async () => {
  const delivery = await dispatched([lineOf(await onVan(2), 2)]);
  const offline = signed(delivery);
  await supervisor.update('order', delivery.orderId, { status: 'cancelled' });
  expect(await driver.record('delivery', delivery.id)).toMatchObject({
    status: 'failed',
    calledOff: true,
  });

  expect(await driver.push(signed(delivery, { signatureId: null }), offline)).toMatchObject([
    { code: 'not_signed' },
    { status: 200 },
  ]);
  expect(await rep.record('order', delivery.orderId)).toMatchObject({ status: 'delivered' });
  expect(await attention(delivery)).toContainEqual(
    expect.objectContaining({ kind: 'delivery', reasons: [{ code: 'overrode_cancellation' }] }),
  );
});

test('a signed delivery overrides a reassignment, and the second delivery goes to the office', async () => {
  const relief = await server.addUser('driver', [territory]);
  const delivery = await dispatched([lineOf(await onVan(2), 2)]);
  const offline = signed(delivery);
  await supervisor.update('delivery', delivery.id, { driverId: relief.id });

  const [first] = await driver.push(offline);
  const [second] = await relief.push(signed(delivery));

  expect(first.records.delivery).toMatchObject([
    { driverId: driver.id, flags: ['overrode_reassignment'] },
  ]);
  expect(second).toMatchObject({ status: 409, code: 'already_delivered' });
  expect(await attention(delivery)).toContainEqual(
    expect.objectContaining({ kind: 'refused', userId: relief.id }),
  );
  expect(await invoicesOf(delivery)).toHaveLength(1);
});

test('a reassignment made offline survives the driver’s later reordering', async () => {
  const relief = await server.addUser('driver', [territory]);
  const { id } = await dispatched([lineOf(await onVan(1))]);
  const offline = makeOp('delivery', 'update', {
    id,
    driverId: relief.id,
    updatedAt: new Date().toISOString(),
  });
  await driver.pull();
  await driver.update('delivery', id, { position: 5 });
  expect(await driver.record('delivery', id)).toMatchObject({ position: 5 });

  await supervisor.apply([offline]);

  expect(await supervisor.record('delivery', id)).toMatchObject({ driverId: relief.id });
});

test('a van sale of 2 sent on two connections at once takes 2, and only from its holder’s van', async () => {
  const product = await onVan(5);
  const sale = () =>
    makeOp(
      'order',
      'create',
      makeRecord('order', { customerId: customer.id, lines: [lineOf(product, 2)], vanId: van.id }),
    );
  const op = sale();

  const results = (await Promise.all([driver.push(op), driver.push(op), rep.push(sale())])).flat();

  expect(results.map(({ status }) => status)).toEqual([200, 200, 403]);
  expect(results[0].records).toMatchObject({
    order: [{ status: 'delivered' }],
    invoice: [{ amount: 10 }],
  });
  expect(
    (await clerk.records('stockItem')).find(
      ({ productId, locationId }) => productId === product.id && locationId === van.id,
    ).qty,
  ).toBe(3);
});
