import { expect, test } from 'vitest';
import { findProductsByBarcode } from '@/services/entities/barcodes';
import { getOrderAids } from '@/services/entities/orderProducts';
import { cancelOrder } from '@/services/entities/orders';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const { admin } = server;

test('a scan finds its product however either code is spelled', async () => {
  const pairs = [
    ['036602301467', '0036602301467'],
    ['0070097025088', '070097025088'],
    ['050968000093', '05096893'],
    ['59001270', '59001270'],
    ['48162013513', '048162013513'],
  ];
  for (const [barcode] of pairs) await admin.create('product', { barcode });
  await admin.create('product', { barcode: '59001270', deleted: true });
  const { store } = await phoneOf(await server.addUser('rep'));

  for (const [barcode, scanned] of pairs)
    expect(await findProductsByBarcode(store, scanned)).toMatchObject([{ barcode }]);
  expect(await findProductsByBarcode(store, '000')).toEqual([]);
});

test("repeat and suggest use today's prices and this visit's gaps, and leave out what is delisted or cancelled", async () => {
  const { rep, customer, product: usual } = await server.addTeam();
  const customerId = customer.id;
  const { id: assortmentId } = await admin.create('assortment', { name: 'Kiosks' });
  const listed = async (status) => {
    const product = await admin.create('product');
    await admin.create('assortmentItem', { assortmentId, productId: product.id, status });
    return product;
  };
  const [delisted, missing, present, optional] = [
    await listed('delisted'),
    await listed('mandatory'),
    await listed('mandatory'),
    await listed('recommended'),
  ];
  await listed('mandatory');
  await rep.create('order', { customerId, lines: [lineOf(usual, 4), lineOf(delisted, 2)] });
  await admin.update('customer', customerId, { assortmentId });
  await admin.update('product', usual.id, { price: 6 });
  const question = {
    id: 'there',
    label: 'On shelf?',
    type: 'bool',
    perProduct: true,
    availability: true,
  };
  const { id: monitoringId } = await admin.create('monitoring', {
    name: 'Shelf',
    questions: [question],
  });
  const { id: visitId } = await rep.create('visit', { customerId, status: 'in_progress' });
  for (const [{ id: productId }, value] of [
    [missing, 'false'],
    [present, 'true'],
    [optional, 'false'],
  ])
    await rep.create('answer', { visitId, monitoringId, questionId: 'there', productId, value });
  const phone = await phoneOf(rep);
  phone.setOnline(false);
  await cancelOrder(phone.store, (await phone.submitOrder(customer, [lineOf(present, 9)])).id);

  expect(await getOrderAids(phone.store, customerId)).toMatchObject({
    lastOrder: [{ productId: usual.id, qty: 4, price: 6 }],
    droppedCount: 1,
    suggestions: [
      { productId: missing.id, qty: 1, isMissing: true },
      { productId: usual.id, qty: 4, price: 6 },
    ],
  });
  await expect(phone.submitOrder(customer, [lineOf(delisted)])).rejects.toThrow('is delisted');
});
