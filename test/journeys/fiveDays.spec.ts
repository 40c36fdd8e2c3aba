import { expect, test } from '../support/journey.ts';
import { PASSWORD } from '../support/server.ts';

async function sync(phone) {
  await phone.tap('Settings', 'Sync now');
  await expect(phone.control('Sync now')).toBeEnabled();
  await phone.sees('Everything is sent');
  await phone.tap('Today');
}

async function addUser(admin, name, role, ...moreTaps) {
  const login = name.split(' ')[0].toLowerCase();
  await admin.tap('Add user', role, ...moreTaps);
  await admin.fill({ Name: name, Login: login, Password: PASSWORD });
  await admin.tap('Save');
  await admin.sees(`${role} · ${login}`);
}

test('five newcomers take an empty company to a delivered, paid and balanced day', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const admin = await openPhone(server.admin);

  await test.step('the admin starts with a customer, before any territory exists', async () => {
    await admin.tap(/^Customers One by one/);
    await admin.sees('Import a spreadsheet');
    await admin.picture('days-no-customers');
    await admin.tap('Add customer', 'Use my position');
    await admin.fill({ Name: 'Corner Market' });
    await admin.tap('Territory: Choose');
    await admin.sees('No territories yet');
    await admin.tap('Add territory');
    await admin.sees('New territory');
    await admin.fill({ Name: 'North' });
    await admin.tap('Save');
    await expect(admin.control('Territory: North')).toBeVisible();
    await admin.tap('Save');
    await admin.sees('Open balance');
    await admin.back();
  });

  await test.step('the admin adds a product and the team, and leaves the rep out of the territory', async () => {
    await admin.tap('Today', /^Products One by one/, 'Add product');
    await admin.fill({ Name: 'Cola', SKU: 'COLA', Price: '5', Unit: 'case' });
    await admin.tap('Save');
    await admin.sees('5.00 / case');
    await admin.back();

    await admin.tap(/^Your team/);
    await addUser(admin, 'Sam Novak', 'Supervisor');
    await addUser(admin, 'Rita Moreno', 'Sales rep', 'North');
    await addUser(admin, 'Dan Okafor', 'Driver');
    await addUser(admin, 'Cleo Park', 'Warehouse clerk', 'North');
    await expect(admin.text('No territory')).toHaveCount(1);
  });

  const rep = await openPhone({ login: 'rita' });
  await test.step('the rep is told what is missing, and the admin puts it right', async () => {
    await rep.sees(/^You have no territory yet/);
    await expect(rep.page.getByLabel('Loading')).toHaveCount(0);
    await expect(rep.control('Plan')).toHaveCount(0);
    await rep.picture('days-no-territory');
    await rep.tap('Customers');
    await rep.sees('No customers yet');
    await expect(rep.control('Add customer')).toHaveCount(0);

    await admin.tap(/^Rita Moreno/, 'Edit', 'Add territory', 'North', /^Done/, 'Save');
    await admin.sees('Reset password', 'North');
    await admin.back();
    await admin.back();
    await sync(rep);
    await rep.doesNotSee(/^You have no territory yet/);
  });

  const supervisor = await openPhone({ login: 'sam' });
  await test.step('the supervisor plans the rep’s day and sets a task', async () => {
    await supervisor.tap('Plan', 'For Sam Novak', /^Rita Moreno/, 'Corner Market', 'Save');
    await supervisor.tap('Menu', 'Tasks', 'Add task');
    await supervisor.fill({ 'What to do': 'Hang the poster' });
    await supervisor.tap('Add stores', 'Select all', 'Done · 1', 'Save');
    await supervisor.sees('Hang the poster', 'Rita Moreno');
    await supervisor.back();
    await supervisor.back();
    await sync(supervisor);
  });

  await test.step('the rep makes the visit, does the task and takes an order', async () => {
    await sync(rep);
    await rep.tap('Next stop', 'Check in', /^Hang the poster/, 'Order');
    await rep.fill({ 'Quantity of Cola': '10' });
    await rep.tap('Submit');
    await rep.sees('Submitted');
    await rep.tap('Done', 'Check out');
    await rep.sees('Completed');
  });

  const clerk = await openPhone({ login: 'cleo' });
  await test.step('Dispatch opens on the new order, and its only driver is chosen', async () => {
    await supervisor.tap('Dispatch', /^Corner Market/, 'Confirm (1)', 'Assign (1)');
    await supervisor.sees('Dan Okafor');
    await supervisor.tap('Send to driver');
    await supervisor.sees(/Dan Okafor · /);
    await supervisor.back();
    await sync(supervisor);
  });

  await test.step('the clerk is told of the missing warehouse and van, which the admin adds', async () => {
    await clerk.tap('Pick lists', /Dan Okafor/);
    await clerk.sees(/^There is no warehouse to load from/, /^Dan Okafor has no van/);
    await expect(clerk.control('Load van')).toBeDisabled();
    await clerk.picture('days-no-van');
    await clerk.back();
    await clerk.back();

    await admin.picture('days-checklist');
    await admin.tap(/^Warehouses and vans For your/, 'Add warehouse or van');
    await admin.fill({ Name: 'Depot', Code: 'W1' });
    await admin.tap('Save', 'Add warehouse or van', 'Van', 'Held by: None', /^Dan Okafor/);
    await admin.fill({ Name: 'Van 1', Code: 'V1' });
    await admin.tap('Save');
    await admin.sees('Depot', 'Van 1');
    await admin.back();
    await sync(admin);
    await admin.doesNotSee('Set up Shelfround');
  });

  await test.step('the clerk receives stock and loads the van', async () => {
    await clerk.tap('Stock', 'Receive, count or move', /^Receive Goods/);
    await clerk.fill({ 'Quantity of Cola': '100' });
    await clerk.tap('Receive', 'Opening stock');
    await clerk.sees('100 × case');
    await clerk.back();
    await clerk.tap('Pick lists', /Dan Okafor/, 'Load van');
    await clerk.sees('Loaded');
    await clerk.back();
    await sync(clerk);
  });

  const driver = await openPhone({ login: 'dan' });
  await test.step('the driver delivers, collects, keeps the log and closes the day', async () => {
    await driver.tap('Next stop', 'Deliver in full');
    await driver.sign();
    await driver.tap('Confirm delivery', 'Collect 50.00');
    await expect(driver.field('Amount received')).toBeVisible();
    await driver.tap('Collect 50.00', 'Done', 'Done', 'Driver’s log', 'Start a day');
    await driver.fill({ 'Odometer at start': '1000', 'Odometer at end': '1042' });
    await driver.tap('Save');
    await driver.sees('42 km');
    await driver.back();
    await driver.tap('Day close', 'Close my day', 'Close the day');
    await driver.sees('Print', '2 of 2 received');
  });

  await test.step('the clerk takes the cash, and the books agree', async () => {
    await clerk.tap('Day close', /Dan Okafor/, 'Record the hand-in');
    await clerk.fill({ 'Cash handed in': '50' });
    await clerk.tap('Save');
    await clerk.sees('Balanced');

    await admin.tap('Menu', 'Stock');
    await admin.sees('90 × case');
    await supervisor.tap('Menu', 'Orders');
    await supervisor.sees('Delivered', '50.00');
    expect(await server.admin.records('invoice')).toMatchObject([{ amount: 50, paid: 50 }]);
  });
});
