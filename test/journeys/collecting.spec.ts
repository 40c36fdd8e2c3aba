import { readFile } from 'node:fs/promises';
import { CAMERA_ALLOWED, FAKE_CAMERA, untilCameraShows } from '../support/camera.ts';
import { expect, test } from '../support/journey.ts';

test.use(FAKE_CAMERA);

async function owing(server, name = 'Corner Market') {
  const { admin } = server;
  const territory = await admin.create('territory', { name: 'North' });
  const { id: customerId } = await admin.create('customer', {
    name,
    territoryId: territory.id,
    lat: 41.6,
    lng: -93.6,
  });
  const product = await admin.create('product', { name: 'Cola', price: 12 });
  const lines = [{ productId: product.id, qty: 10, price: 10 }];
  return {
    territory,
    customerId,
    lines,
    invoice: await admin.create('invoice', {
      customerId,
      number: 'A-100',
      paid: 40,
      lines,
      issueDate: '2025-01-01',
      dueDate: '2025-01-31',
    }),
    rep: await server.addUser('rep', [territory], 'Rita Rep'),
    supervisor: await server.addUser('supervisor', [territory], 'Sam Supervisor'),
  };
}

test('70 exceeds the open amount and 60 closes the invoice; its receipt is printed, or else attached', async ({
  server,
  openPhone,
}) => {
  const { rep } = await owing(server);
  await server.admin.set('companyName', 'Café Müller');
  const phone = await openPhone(rep);
  const { page } = phone;
  const setNearby = (state) => page.evaluate((next) => void Object.assign(nearby, next), state);

  await setNearby({ access: 'denied' });
  await phone.tap('Settings', /Pair a printer/);
  await phone.sees('Shelfround is not allowed to use Bluetooth.');
  await setNearby({ access: 'off' });
  await phone.tap('Search again');
  await phone.sees('Bluetooth is off.');
  await setNearby({ access: 'ready', isInReach: false });
  await phone.tap('Search again');
  await phone.sees(/must support Bluetooth Low Energy/);
  await setNearby({ isInReach: true });
  await phone.tap('Search again');
  await phone.picture('printer-search');
  await phone.tap(/Pocket printer/, 'Test print');
  const paper = page.getByLabel('Printed paper');
  await expect(paper).toContainText('Café Müller 12,50 €');
  await paper.click();
  await phone.picture('printer-paired');

  await phone.tap('Customers', /Corner Market/, 'Collect');
  for (const [typed, error] of [
    ['70', /exceeds open amount/],
    ['1,,2', /Enter a number/],
    ['60,99', /exceeds open amount/],
  ]) {
    await phone.fill({ 'Amount received': typed });
    await phone.sees(error);
    await expect(phone.control('Collect')).toBeDisabled();
  }
  await phone.picture('collection-refused');
  await phone.fill({ 'Amount received': '12,50' });
  await phone.sees('Collect 12.50');
  await phone.fill({ 'Amount received': '60' });
  await phone.doubleTap('Collect 60.00');
  await phone.tap('Print');
  await expect(paper).toContainText(/Invoice A-100 +60\.00/);
  await phone.picture('receipt-printed');
  await paper.click();

  await setNearby({ isInReach: false });
  await phone.tap('Print');
  await phone.sees('Pocket printer is out of reach. A PDF was made instead.');
  await phone.picture('receipt-pdf');
  const [shared] = await Promise.all([page.waitForEvent('download'), phone.tap('Share')]);
  expect(await readFile(await shared.path(), 'latin1')).toMatch(/^%PDF/);
  await expect.poll(() => rep.records('attachment')).toMatchObject([{ uploaded: true }]);
  const buffer = Buffer.from('%PDF-1.4\n');
  await phone.pickFile('File', { name: 'Remittance.pdf', mimeType: 'application/pdf', buffer });
  await phone.sees('Remittance.pdf');
  await phone.picture('collection-attachments');
  await expect
    .poll(() => rep.records('attachment'))
    .toContainEqual(
      expect.objectContaining({ name: 'Remittance.pdf', ownerType: 'payment', uploaded: true }),
    );
  await phone.tap('Done');
  await phone.sees('This customer has nothing to pay.');
  expect(await rep.records('payment')).toMatchObject([{ visitId: null, lat: 41.6 }]);
  expect(await rep.records('invoice')).toMatchObject([{ paid: 100 }]);
});

test('an invoice paid in three taps offline, after someone else, ends as credit that pays the next', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, invoice, customerId } = await owing(server);
  const phone = await openPhone(rep);
  await phone.tap('Customers', /Corner Market/, 'Visit now');
  await phone.sees(/^Steps/);
  await phone.setAirplaneMode(true);

  phone.taps = 0;
  await phone.tap('Collection', 'Collect 60.00', 'Done');
  await expect(phone.control(/^Collection\s*Done/)).toBeVisible();
  expect(phone.taps).toBe(3);

  await supervisor.create('payment', { invoiceId: invoice.id, amount: 60, method: 'cash' });
  await phone.setAirplaneMode(false);
  await phone.back();
  await phone.back();
  await phone.tap('Today', 'Menu', 'Collections');
  await phone.sees('Failed', 'Your cash today');
  await phone.picture('collections');
  await phone.tap(/Failed/);
  await phone.sees(/exceeds open amount/);
  await phone.picture('collection-failed');

  const office = await openPhone(supervisor);
  await office.tap('Menu', 'Needs attention', /Payment.*Corner Market.*60\.00.*Rita Rep/);
  await office.fill({ 'Note for Rita Rep': 'Paid twice' });
  await office.picture('attention-payment');
  await office.tap('Keep as credit');
  await office.sees('Nothing needs attention');

  await server.admin.create('invoice', { customerId, number: 'A-101' });
  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);
  await phone.sees('Kept as the customer’s credit by Sam Supervisor. “Paid twice”');
  await phone.doesNotSee('Failed');
  await phone.tap(/^Customer\s*Corner Market/, 'Collect');
  await phone.picture('collection-credit');
  await phone.tap('Collect 40.00', 'Done', 'Statement');
  await phone.sees('Brought forward');
  await phone.picture('statement');
  await expect.poll(() => rep.records('invoice')).toMatchObject([{ paid: 100 }, { paid: 100 }]);
  expect(await rep.records('credit')).toMatchObject([{ amount: 0 }]);
});

test('a cheque pays the oldest invoices first and is reversed; an admin adds an invoice', async ({
  server,
  openPhone,
}) => {
  const { customerId } = await owing(server, 'Corner Market and Delicatessen of the Old Harbour');
  await server.admin.create('invoice', { customerId, number: 'A-101', amount: 1250.5 });
  const phone = await openPhone(server.admin, { colorScheme: 'dark' });

  await phone.tap('Menu', 'Invoices', 'New invoice', /^Customer:/, /Corner Market/);
  await phone.fill({ Number: 'A-102', Amount: '30' });
  await phone.picture('invoice-form');
  await phone.tap('Save');
  await phone.sees(/^A-102 · Due/);
  await phone.picture('invoices');
  await phone.tap(/A-100/);
  await phone.picture('invoice');
  await phone.tap(/^Customer\s*Corner Market/);
  await phone.control('Take return').scrollIntoViewIfNeeded();
  await phone.sees('Over 90 days overdue', 'Not yet due');
  await phone.picture('customer-invoices');

  await phone.tap('Collect');
  await phone.fill({ 'Amount received': '80' });
  await expect(phone.field('Amount for A-102')).toHaveValue('20.00');
  await phone.fill({ 'Amount for A-101': '0,5' });
  await phone.picture('collection-several');
  await phone.tap('Cheque', 'Collect 80.50');
  await phone.sees('This is required');
  await phone.fill({ 'Cheque number': '0042' });
  await phone.tap('Collect 80.50', 'Reverse the payment towards A-100', 'Cheque bounced');
  await phone.sees('Partly reversed', 'Reversed: Cheque bounced');
  await phone.picture('collection-reversed');
  await expect
    .poll(() => server.sql('SELECT paid::float FROM invoice ORDER BY number'))
    .toEqual([{ paid: 40 }, { paid: 0.5 }, { paid: 20 }]);
});

test('a return with a photo is held to its invoice, and approval pays that invoice', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customerId, lines } = await owing(server);
  await rep.create('order', { customerId, lines, number: 'K7-O4' });
  await rep.create('visit', {
    customerId,
    status: 'completed',
    flags: ['out_of_range'],
    outOfRangeReason: 'The pin is wrong',
  });
  const phone = await openPhone(rep, CAMERA_ALLOWED);

  await phone.tap('Customers', /Corner Market/, 'Take return', /^Product:/, /^Cola/, 'Damaged');
  await phone.sees('A-100', 'The invoice has 10 left to return.');
  await phone.fill({ Quantity: '11' });
  await expect(phone.control('Save')).toBeDisabled();
  await phone.fill({ Quantity: '3' });
  await phone.tap('Add photo');
  await untilCameraShows(phone);
  await phone.tap('Take photo');
  await expect(phone.control('Photo 1').locator('img')).toBeAttached();
  await phone.picture('return-form');
  await phone.tap('Save return of 30.00');
  await phone.sees('Awaiting approval');
  await expect
    .poll(() => rep.records('attachment'))
    .toMatchObject([{ ownerType: 'return', uploaded: true }]);

  const office = await openPhone(supervisor, {
    colorScheme: 'dark',
    viewport: { width: 1024, height: 768 },
  });
  await office.tap('Menu', 'Needs attention');
  await office.sees('A price differs from the list price.', /The pin is wrong/);
  await office.picture('attention-tablet');
  await office.tap(/3 × Cola/, 'See details');
  await office.sees('Awaiting approval');
  await office.back();
  await office.tap('Approve');
  await office.doesNotSee(/3 × Cola/);

  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);
  await phone.sees('Approved by Sam Supervisor.');
  await phone.picture('return-approved');
  expect(await rep.records('invoice')).toMatchObject([{ paid: 70 }]);
});
