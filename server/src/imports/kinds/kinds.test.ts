import { IMPORT_KINDS } from '@shelfround/domain';
import { expect, test } from 'vitest';
import { addDepot } from '../../../../test/support/depot.ts';
import { sendFile } from '../../../../test/support/imports.ts';
import { lineOf } from '../../../../test/support/records.ts';
import { serverForSuite } from '../../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const { rep, driver, customer, warehouse, van, stocked, loadVan, levelOf, dispatched } =
  await addDepot(server);
const load = async (kind, file, options?) => (await sendFile(admin, kind, file, options)).body;
const byName = async (entity) =>
  Object.fromEntries((await admin.records(entity)).map((one) => [one.name, one]));

/** Also shows that the preview foretells the result, and that a second run changes nothing. */
async function loadOnce(kind, file, options = {}) {
  const preview = await load(kind, file, { ...options, dryRun: true });
  const result = await load(kind, file, options);
  expect(preview).toEqual(result);
  expect(await load(kind, file, options)).toMatchObject({ created: 0, updated: 0 });
  return { ...result, errors: result.errors.map(({ row, column }) => [row, column]) };
}

test.each(IMPORT_KINDS)('every column of the %s template is matched', async (kind) => {
  const { mapping } = await load(
    `${kind}/outline`,
    await admin.call('GET', `/imports/${kind}/template`),
  );
  expect(Object.values(mapping)).not.toContain(null);
});

test('territories find their parents anywhere in the file, and a move carries its branch', async () => {
  const drawn = await admin.create('territory', { name: 'Iowa' });
  const file = [
    'Code,Name,Parent',
    'AM,Ames,st',
    'ST,Story,Iowa',
    'IA,Iowa,',
    'L1,Left,L2',
    'L2,Right,L1',
    'X,Lost,Mars',
    'Y,Below lost,X',
  ];
  expect(await loadOnce('territories', file)).toMatchObject({
    created: 2,
    updated: 1,
    errors: [5, 6, 7, 8].map((row) => [row, 'Parent']),
  });

  await loadOnce('territories', ['Name,Part of', 'Iowa,Midwest', 'Midwest,']);
  const { Ames, Story, Iowa, Midwest } = await byName('territory');
  expect(Iowa).toMatchObject({ id: drawn.id, code: 'IA' });
  expect(Ames.ancestorIds).toEqual([Story.id, Iowa.id, Midwest.id]);
  expect(await loadOnce('territories', ['Code,Parent', 'IA,AM'])).toMatchObject({
    updated: 0,
    errors: [[2, 'Parent']],
  });
});

test('an assortment is made by name, given to a customer, and then holds for orders', async () => {
  const [cola, gin] = [await admin.create('product'), await admin.create('product')];
  const file = [
    'Assortment,SKU,Status',
    `Kiosk,${cola.sku},`,
    `kiosk,${gin.sku},DELISTED`,
    `Bar,${gin.sku},maybe`,
    'Bar,nothing,',
    `Kiosk,${cola.sku},mandatory`,
  ];
  expect(await loadOnce('assortments', file)).toMatchObject({
    created: 2,
    errors: [
      [4, 'Status'],
      [5, 'SKU'],
      [6, null],
    ],
  });
  const assortments = await admin.records('assortment');
  expect(assortments).toMatchObject([{ name: 'Kiosk' }]);

  await admin.create('assortmentItem', {
    assortmentId: assortments[0].id,
    productId: cola.id,
    status: 'mandatory',
  });
  expect(await admin.records('assortmentItem')).toHaveLength(2);
  await loadOnce('customers', ['Code,Assortment', `${customer.code},KIOSK`]);
  expect(
    await rep.attempt('order', 'create', { customerId: customer.id, lines: [lineOf(gin)] }),
  ).toMatchObject({ code: 'delisted' });
});

test('an asset whose barcode has lost its zeros is the same asset', async () => {
  await loadOnce('assets', ['Asset tag,Store,Type,Serial no', `00731,${customer.code},Cooler,S1`]);
  await loadOnce('assets', ['Barcode,Condition', '731,Damaged']);
  expect(await rep.records('tradeAsset')).toMatchObject([
    { barcode: '00731', customerId: customer.id, serial: 'S1', condition: 'damaged' },
  ]);
});

test('opening stock is a count, and the same file never brings back what has left', async () => {
  const [cola, gin] = [await stocked(120), await admin.create('product')];
  const options = { defaults: { locationId: warehouse.code } };
  const file = ['SKU;On hand', `${cola.sku};100`, `${gin.sku};-1`];
  expect(await loadOnce('stock', file, options)).toMatchObject({
    updated: 1,
    errors: [[3, 'On hand']],
  });

  await loadVan(cola, 30);
  expect(await load('stock', file, options)).toMatchObject({ unchanged: 1 });
  expect(await levelOf(warehouse, cola)).toBe(70);

  await loadOnce('stock', ['SKU;On hand', `${cola.sku};75`], options);
  expect(await levelOf(warehouse, cola)).toBe(75);
  expect(
    await server.sql(`SELECT counted, qty FROM stock_move WHERE type = 'count' ORDER BY "movedAt"`),
  ).toEqual([
    { counted: 100, qty: 20 },
    { counted: 75, qty: 5 },
  ]);
});

test("a delivery that waits for its van's stock goes through once that is imported", async () => {
  const product = await admin.create('product');
  const { id } = await dispatched([lineOf(product, 4)]);
  const signed = { id, status: 'delivered', signerName: 'Sam', signatureId: crypto.randomUUID() };
  expect(await driver.attempt('delivery', 'update', signed)).toMatchObject({
    code: 'insufficient_stock',
  });

  await loadOnce('stock', ['Van,SKU,Qty', `Van 1,${product.sku},3`]);
  expect(await admin.record('delivery', id)).toMatchObject({ status: 'delivered' });
  // The goods had left before the count.
  expect(await levelOf(van, product)).toBe(3);
});
