import { expect, test } from '../support/journey.ts';

test('an admin sets up a territory, a product and a customer, then edits and deletes', async ({
  server,
  openPhone,
}) => {
  const { admin } = server;
  const phone = await openPhone(admin);

  await phone.tap('Menu');
  await phone.picture('menu');
  await phone.tap('Territories', 'Add territory');
  await phone.fill({ Name: 'North' });
  await phone.tap('Save');
  await phone.sees('0 customers');
  await phone.back();

  await phone.tap('Products', 'Add product');
  await phone.fill({ Name: 'Pâté de campagne', SKU: 'PT-1', Price: '1,,2' });
  await phone.tap('Save');
  await phone.sees('Enter a number, such as 12.50', 'This is required');
  await phone.picture('product-form');
  await phone.fill({ Price: '12,50', Unit: 'jar' });
  await phone.doubleTap('Save');
  await phone.fill({ 'Search products': 'PATE' });
  await phone.sees('12.50 / jar');
  await expect.poll(() => admin.records('product')).toMatchObject([{ price: 12.5 }]);
  await phone.back();
  await phone.back();

  await phone.tap('Customers', 'Add customer', 'Add contact');
  await phone.fill({
    Name: 'Corner Market',
    Address: '12 Market Street',
    'Credit limit': '500',
    'Contact name': 'Mei Tan',
    Phone: '555 0100',
  });
  await phone.tap('Cancel');
  await phone.picture('unsaved');
  await phone.tap('Keep editing', 'Save');
  await phone.sees('Open balance', '500.00', 'Mei Tan');
  await phone.picture('customer');

  await phone.tap('Edit');
  await phone.picture('customer-form');
  await phone.fill({ 'Credit limit': '' });
  await phone.tap('Save');
  await phone.sees('No limit');
  await phone.tap('Edit', 'Delete', 'Delete');
  await phone.sees('No customers yet');
  await expect
    .poll(() => admin.records('customer'))
    .toMatchObject([{ deleted: true, creditLimit: null, contacts: [{ name: 'Mei Tan' }] }]);
});

test('the list filters by territory, and a customer who owes cannot be deleted', async ({
  server,
  openPhone,
}) => {
  const { admin } = server;
  const north = await admin.create('territory', { name: 'North' });
  const coast = await admin.create('territory', { name: 'Coast', parentId: north.id });
  const owing = await admin.create('customer', {
    name: 'Harbour Mini Mart and Delicatessen of the Old Town',
    territoryId: coast.id,
  });
  await admin.create('invoice', { customerId: owing.id, amount: 100, paid: 64.4 });
  for (const name of ['Corner Market', 'Green Grocer', 'Hilltop Foods', 'Late Shop', 'Quick Stop'])
    await admin.create('customer', { name, territoryId: north.id });
  const phone = await openPhone(await server.addUser('supervisor', [north]), {
    colorScheme: 'dark',
  });

  await phone.tap('Customers');
  await phone.sees('Corner Market', 'Owes 35.60');
  await phone.picture('customers');
  await phone.tap('All territories', /^Coast/);
  await phone.doesNotSee('Corner Market');

  await phone.tap(/Harbour/, 'Edit', 'Delete', 'Delete');
  await phone.sees('A customer with open invoices cannot be deleted.');
});

test('a refused customer is explained, kept over a sign-out, and goes once corrected', async ({
  server,
  openPhone,
}) => {
  const { rep, customer } = await server.addTeam();
  const phone = await openPhone(rep);

  await phone.tap('Customers', 'Add customer');
  await phone.fill({ Name: 'Second Shop', Code: customer.code });
  await phone.tap('Save', 'Review');
  await phone.sees('Customer added', `Another customer already has the code "${customer.code}".`);
  await phone.picture('sync-status');
  await phone.back();
  await phone.back();

  await phone.tap('Settings');
  await phone.sees('1 change was refused');
  await phone.picture('settings');
  await phone.tap('Sign out');
  await phone.sees(/1 piece of work is unsent/);
  await phone.tap('Sign out');
  await phone.signIn(rep);

  await phone.tap('Customers', /Second Shop/, 'Edit');
  await phone.fill({ Code: 'SECOND' });
  await phone.tap('Save');
  await phone.sees('SECOND');
  await phone.back();
  await phone.tap('Settings');
  await phone.sees('Everything is sent');
  expect((await rep.records('customer')).map(({ code }) => code).sort()).toEqual([
    customer.code,
    'SECOND',
  ]);
});

test('a long list draws only the rows near the view, also behind another screen', async ({
  server,
  openPhone,
}) => {
  const { rep, territory } = await server.addTeam();
  for (let number = 10; number < 60; number++)
    await server.admin.create('customer', { name: `Kiosk ${number}`, territoryId: territory.id });
  const phone = await openPhone(rep);

  await phone.tap('Customers', /^Kiosk 10/);
  await phone.sees('Open balance');
  await expect(phone.page.getByText('Kiosk 40')).toHaveCount(0);

  await phone.back();
  await phone.field('Search customers').pressSequentially('kiosk 59');
  await phone.sees('Kiosk 59');
  await expect(phone.field('Search customers')).toHaveValue('kiosk 59');
});

test('a search that shortens the list before its rows are measured does not crash', async ({
  server,
  openPhone,
}) => {
  const { rep, territory } = await server.addTeam();
  for (const name of ['Alder', 'Birch', 'Cedar'])
    await server.admin.create('customer', { name, territoryId: territory.id });
  const phone = await openPhone(rep);
  // As on a busy phone, sizes are reported late.
  await phone.page.addInitScript(() => {
    const { ResizeObserver: Observer, setTimeout: soon } = window;
    window.ResizeObserver = class extends Observer {
      constructor(report) {
        super((...entries) => {
          window.setTimeout = (work) => soon(work, 1500);
          report(...entries);
          window.setTimeout = soon;
        });
      }
    };
  });
  await phone.restart();

  await phone.tap('Customers');
  await phone.sees('Alder', 'Cedar');
  await phone.fill({ 'Search customers': 'cedar' });
  await phone.doesNotSee('Alder');
  await phone.page.waitForTimeout(2000);

  await phone.sees('Cedar');
  expect(phone.errors).toEqual([]);
});
