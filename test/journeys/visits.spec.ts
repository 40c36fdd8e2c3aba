import { expect, test } from '../support/journey.ts';

/** Due north of where the phone is. */
const metresAway = (metres) => ({ lat: 41.6 + metres / 111_195, lng: -93.6 });

test('150 m from a store the banner shows, and check-in records the place, which survives a restart', async ({
  server,
  openPhone,
}) => {
  const { rep, customer, product, territory } = await server.addTeam();
  await server.admin.update('customer', customer.id, { name: 'Corner Market', ...metresAway(150) });
  for (const [name, metres] of [
    ['Nearer Kiosk', -60],
    ['Edge Deli', -190],
    ['Far Foods', 400],
  ])
    await server.admin.create('customer', {
      name,
      territoryId: territory.id,
      ...metresAway(metres),
    });
  await rep.create('visit', { customerId: customer.id });
  const phone = await openPhone(rep);

  await phone.tap('Map');
  await phone.sees('Corner Market', 'In range · 150 m');
  await phone.tap('2 other stores in range');
  await phone.sees('Nearer Kiosk', 'Edge Deli');
  await phone.picture('map-in-range');
  await phone.page.mouse.click(20, 260);
  await phone.tap('Visit now', 'Order', `More ${product.name}`, 'Submit', 'Done');

  await phone.restart();
  await phone.sees('In progress', 'Submitted', /^Steps · 1 of/);
  await phone.tap('Pause');
  await phone.back();
  await phone.tap('Open', 'Resume', 'Check out');
  await phone.sees('Completed');
  await phone.tap('Map');
  await expect(phone.control('Corner Market, Completed')).toBeVisible();

  await expect
    .poll(() => rep.records('visit'))
    .toMatchObject([
      {
        status: 'completed',
        checkInLat: 41.6,
        checkInLng: -93.6,
        checkInDistanceM: 150,
        flags: [],
      },
    ]);
  const [visit] = await rep.records('visit');
  expect(await rep.records('order')).toMatchObject([{ visitId: visit.id, lat: 41.6 }]);
});

test('the office sets pause, radius and a mandatory step, and the rep’s visit obeys them', async ({
  server,
  openPhone,
}) => {
  const { rep, customer, territory } = await server.addTeam();
  await server.admin.update('customer', customer.id, metresAway(150));
  await rep.create('visit', { customerId: customer.id });
  const task = { assigneeId: rep.id, customerId: customer.id, dueDate: '2030-01-01' };
  await server.admin.create('task', { ...task, title: 'Hang the summer poster' });

  const office = await openPhone(server.admin);
  await office.tap('Settings', 'Company settings', 'Visits can be paused');
  await office.fill({ 'Check-in radius in metres': '100', 'Time zone': 'Mars/Olympus' });
  await office.tap('Save');
  await office.sees('Use a zone name, such as Europe/Madrid');
  await office.picture('company');
  await office.fill({ 'Time zone': 'America/Chicago' });
  await office.tap('Save', 'Today', 'Menu', 'Visit templates', 'Add template');
  await office.fill({ Name: 'Standard call' });
  await office.tap('Territory: Choose', territory.name);
  await office.tap(
    'Add step',
    'Order',
    'Add step',
    'Open tasks',
    /^Order.*Optional/,
    /^Open tasks.*Optional/,
  );
  await office.picture('template');
  await office.tap('Save');
  await office.sees('2 steps, 2 mandatory');
  await expect.poll(() => rep.records('visitTemplate')).toHaveLength(1);

  const phone = await openPhone(rep);
  await phone.tap(new RegExp(`^${customer.name}`));
  await phone.picture('visit-planned');
  await phone.tap('Check in');
  await phone.sees('You are 150 m from this store');
  await phone.picture('visit-far');
  await phone.tap('Poor GPS signal', 'Check out');
  await phone.sees('Before you check out, finish: Order, Hang the summer poster.', 'In progress');
  await expect(phone.control('Pause')).toHaveCount(0);
  await phone.picture('visit-blocked');
  await phone.tap('No order', 'Has stock', /^Hang the summer poster/, 'Check out');
  await phone.sees('Visit completed: 2 steps in 1 min', 'Plan');
  await phone.tap(new RegExp(`^${customer.name}`));
  await phone.sees('Closed: Has stock', 'Checked in away from the store.');
  await phone.picture('visit-summary');

  await expect
    .poll(() => rep.records('visit'))
    .toMatchObject([
      { status: 'completed', outOfRangeReason: 'Poor GPS signal', flags: ['out_of_range'] },
    ]);
  expect(await rep.records('task')).toMatchObject([{ status: 'done' }]);
});

test('a first check-in sets a missing pin, and the visit is abandoned with a typed reason', async ({
  server,
  openPhone,
}) => {
  const { rep, customer } = await server.addTeam();
  const phone = await openPhone(rep, { colorScheme: 'dark' });
  await phone.page.getByText('Device', { exact: true }).click();
  await phone.fill({ 'Latitude, longitude': '40.4, -3.7' });
  await phone.tap('Move');
  await phone.page.getByText('Device', { exact: true }).click();

  await phone.tap('Customers', new RegExp(customer.name), 'Visit now');
  await phone.sees(/has no pin/);
  await phone.picture('visit-pin');
  await phone.tap('Set pin', 'Abandon visit');
  await phone.fill({ 'Another reason': 'Power cut' });
  await phone.tap('Use this reason');

  await expect
    .poll(() => rep.records('visit'))
    .toMatchObject([{ status: 'skipped', skipReason: 'Power cut' }]);
  expect(await rep.record('customer', customer.id)).toMatchObject({ lat: 40.4, lng: -3.7 });
});
