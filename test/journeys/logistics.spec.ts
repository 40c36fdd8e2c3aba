import { addDepot } from '../support/depot.ts';
import { expect, test } from '../support/journey.ts';
import { lineOf } from '../support/records.ts';

async function sync(phone) {
  await phone.restart();
  await phone.tap('Settings');
  await phone.sees('Everything is sent', /^Last synced/);
  await phone.tap('Today');
}

test('an order goes from rep to supervisor, clerk and driver, and the day closes balanced', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const depot = await addDepot(server);
  await server.admin.update('customer', depot.customer.id, { name: 'Corner Market' });
  await depot.stocked(100, { name: 'Cola' });

  const rep = await openPhone(depot.rep);
  await rep.tap('Customers', /Corner Market/, 'New order');
  await rep.fill({ 'Quantity of Cola': '10' });
  await rep.tap('Submit');
  await rep.sees('Submitted');

  const supervisor = await openPhone(depot.supervisor);
  await supervisor.tap('Dispatch', 'Select all');
  await supervisor.picture('dispatch');
  await supervisor.tap('Confirm (1)', 'Assign (1)', 'Dan Driver');
  await supervisor.picture('assign');
  await supervisor.tap('Send to driver');
  await expect.poll(() => depot.driver.records('delivery')).toHaveLength(1);

  const clerk = await openPhone(depot.clerk);
  await clerk.picture('today-clerk');
  await clerk.tap('Pick lists', /Dan Driver/);
  await clerk.picture('pick-list');
  await clerk.tap('Load van');
  await expect.poll(() => depot.driver.records('stockItem')).toMatchObject([{ qty: 10 }]);

  const driver = await openPhone(depot.driver);
  await driver.cutServer();
  await driver.picture('today-driver');
  await driver.tap(/Corner Market/, 'Less Cola', 'Less Cola');
  await driver.picture('delivery-open');
  await driver.tap('Deliver in part', 'The customer refused it');
  await driver.fill({ 'Received by': 'Mei Tan' });
  await driver.sign();
  await driver.picture('signature');
  await driver.tap('Confirm delivery');
  await driver.sees('Partly delivered');
  await driver.picture('delivery-done');
  await driver.tap('Collect 40.00');
  await driver.fill({ 'Amount received': '25' });
  await driver.tap('Collect 25.00', 'Done', 'Done', 'Day close', 'Close my day');
  await driver.picture('close-day');
  await driver.tap('Close the day');
  await driver.sees('Queued', '0 of 2 received', /^Payment .*-R1$/, /^Delivery .*-O1$/);
  await driver.restoreServer();
  await sync(driver);

  await sync(clerk);
  await clerk.tap('Day close', /Dan Driver/);
  await clerk.sees('2 of 2 received');
  await clerk.tap('Record the hand-in');
  await clerk.fill({ 'Cash handed in': '25', 'Count of Cola': '2' });
  await clerk.picture('hand-in');
  await clerk.tap('Save');
  await clerk.sees('Balanced');
  await clerk.picture('day-close');
  await clerk.tap('Print');
  await clerk.sees(/PDF/);

  for (const phone of [clerk, rep, supervisor, driver]) {
    await sync(phone);
    await phone.tap('Customers');
    await phone.sees('Owes 15.00');
    await phone.tap('Today', 'Menu', 'Orders');
    await phone.sees('Partly delivered');
    await phone.back();
  }
  await clerk.tap('Stock');
  await clerk.sees('90 × case');
  await driver.tap('Stock');
  await driver.sees('2 × case');
  const [{ signatureId }] = await depot.supervisor.records('delivery');
  expect(await depot.supervisor.record('attachment', signatureId)).toMatchObject({
    uploaded: true,
  });

  // Nobody opened a map, and still each document has its place.
  for (const rows of ['delivery', 'day_close', `stock_move WHERE type = 'load'`])
    expect(await server.sql(`SELECT DISTINCT lat, lng FROM ${rows}`)).toEqual([
      { lat: 41.6, lng: -93.6 },
    ]);
});

test('a driver optimises the round, delivers in full in three taps, sells from the van and keeps the log', async ({
  server,
  openPhone,
}) => {
  const depot = await addDepot(server);
  const cola = await depot.stocked(100, { name: 'Cola' });
  await depot.loadVan(cola, 10);
  for (const [name, lat] of [
    ['A far shop', 41.7],
    ['B near shop', 41.61],
    ['C middle shop', 41.65],
  ]) {
    await depot.dispatched(
      [lineOf(cola, 2)],
      await server.admin.create('customer', {
        name,
        lat,
        lng: -93.6,
        territoryId: depot.territory.id,
      }),
    );
  }
  const phone = await openPhone(depot.driver, { colorScheme: 'dark' });

  await phone.tap('Route', 'Optimise');
  await phone.sees('2. C middle shop');
  await phone.picture('round');
  await phone.back();

  phone.taps = 0;
  await phone.tap(/B near shop/, 'Deliver in full');
  await phone.sign();
  await phone.tap('Confirm delivery');
  await phone.sees('Delivered');
  expect(phone.taps).toBe(3);
  const buffer = Buffer.from('%PDF-1.4\n');
  await phone.pickFile('File', { name: 'Gate pass.pdf', mimeType: 'application/pdf', buffer });
  await expect
    .poll(() => depot.driver.records('attachment'))
    .toContainEqual(
      expect.objectContaining({ name: 'Gate pass.pdf', ownerType: 'delivery', uploaded: true }),
    );
  await phone.picture('delivery-attachments');

  await phone.tap(/^Customer B near shop/, 'New order', 'Sell from van');
  await phone.sees('4 free on the van');
  await phone.tap('More Cola');
  await phone.picture('van-sale');
  await phone.tap('Sell now');
  await phone.sees('Delivered', 'Collect 5.00');
  expect(await depot.levelOf(depot.van, cola)).toBe(7);

  await phone.restart();
  await phone.tap('Driver’s log', 'Start a day', 'Add fuel');
  await phone.fill({ 'Odometer at start': '1000', 'Odometer at end': '999', Litres: '31,5' });
  await phone.tap('Save');
  await phone.sees('The end reading cannot be below the start reading', 'B near shop');
  await phone.picture('log-entry');
  expect(await depot.driver.records('driverLogEntry')).toEqual([]);
  await phone.fill({ 'Odometer at end': '1080' });
  await phone.tap('Save');
  await phone.sees('80 km', '31.5 litres');
  await phone.tap('Start a day');
  await expect(phone.field('Odometer at start')).toHaveValue('1080');
});

test('an admin adds a warehouse, then receives, moves and counts stock with no signal', async ({
  server,
  openPhone,
}) => {
  const { admin } = server;
  await admin.create('product', { name: 'Cola' });
  await admin.create('location', { code: 'V1', name: 'Van 1', kind: 'van' });
  const phone = await openPhone(admin);
  await phone.cutServer();

  await phone.tap('Menu', 'Warehouses and vans', 'Add warehouse or van');
  await phone.fill({ Name: 'Depot', Code: 'W1' });
  await phone.tap('Save');
  await phone.sees('W1');
  await phone.back();
  await phone.tap('Stock', 'Receive, count or move', /^Receive Goods/);
  await phone.fill({ 'Quantity of Cola': '12000' });
  await phone.picture('receive');
  await phone.tap('Receive', 'Opening stock', 'Receive, count or move', /^Move/);
  await phone.fill({ 'Quantity of Cola': '30' });
  await phone.tap('Move to…', 'Van 1');
  await phone.sees('11,970 × case');
  await phone.tap('Receive, count or move');
  await phone.picture('stock');
  await phone.tap(/^Count/);
  await phone.fill({ 'Count of Cola': '11968' });
  await phone.back();

  await phone.restart();
  await phone.tap('Menu', 'Stock', 'Receive, count or move', /^Count/);
  await phone.picture('count');
  await phone.restoreServer();
  await phone.tap('Save count', /^Cola/);
  await phone.sees('11,968', 'Counted 11,968', 'To Van 1', 'Opening stock');
  await expect
    .poll(async () => (await admin.records('stockItem')).map(({ qty }) => qty).sort())
    .toEqual([11968, 30]);
  await phone.picture('stock-history');
});
