import { expect, test } from '../support/journey.ts';
import { minutesAgo } from '../support/records.ts';

const DAY = 24 * 60;
const STORES = [
  { name: 'Alder Market', lat: 41.61, lng: -93.6 },
  { name: 'Birch Grocery', lat: 41.65, lng: -93.52 },
  { name: 'Cedar Deli', lat: 41.63, lng: -93.56 },
];

async function teamWith(server, stores) {
  const territory = await server.admin.create('territory');
  const customers = [];
  for (const store of stores)
    customers.push(await server.admin.create('customer', { territoryId: territory.id, ...store }));
  return { territory, customers, rep: await server.addUser('rep', [territory], 'Rita Rep') };
}

const timeline = (phone) => phone.page.getByTestId('timeline').getByRole('button');

async function drag({ page }, name, onto, whileHeld?) {
  await page.getByTestId(`handle ${name}`).hover();
  // A row cannot be lifted until it has been measured, or while it is settling.
  await page.waitForTimeout(1000);
  const from = await page.getByTestId(`handle ${name}`).boundingBox();
  const to = await page.getByTestId(`handle ${onto}`).boundingBox();
  await page.mouse.down();
  for (let step = 0; step <= 15; step++) {
    await page.mouse.move(from.x + 22, from.y + 26 + ((to.y - from.y) * step) / 15);
    await page.waitForTimeout(30);
  }
  await whileHeld?.();
  await page.mouse.up();
}

test('a rep plans three visits for tomorrow, reorders them by drag, and Today lists them so', async ({
  server,
  openPhone,
}) => {
  const { rep } = await teamWith(server, STORES);
  const phone = await openPhone(rep);
  await phone.tap('Plan', 'Next day');
  await phone.picture('planner-empty');
  await phone.tap(
    'Add stops',
    /^Alder Market.*Street/,
    /^Birch Grocery.*Street/,
    /^Cedar Deli.*Street/,
  );
  await phone.picture('planner-picker');
  await phone.tap('Done');
  await phone.sees('3 stops · 12 km', '3. Cedar Deli', '8 km', '4 km');

  await drag(phone, 'Cedar Deli', 'Alder Market');
  await phone.sees('1. Cedar Deli', '2. Alder Market', '3. Birch Grocery');
  await phone.picture('planner');
  await phone.doubleTap('Save');
  await phone.sees(/^Tomorrow/);
  await expect(timeline(phone)).toHaveText([/Cedar/, /Alder/, /Birch/]);

  await phone.tap('Plan', 'Options for Birch Grocery');
  await phone.picture('planner-menu');
  await phone.tap('Move up');
  await phone.cutServer();
  await phone.tap('Optimise');
  await phone.sees(/the order stays as it is/, '1. Cedar Deli', '2. Birch Grocery');
  await phone.restoreServer();
  await phone.tap('Save', 'Plan', 'Start from here');
  await phone.sees('3 stops · 16.7 km');
  await phone.tap('Optimise');
  await phone.sees('The route is now 7.6 km shorter');
  await phone.tap('Save');
  await expect(timeline(phone)).toHaveText([/Alder/, /Cedar/, /Birch/]);

  await phone.tap('Back to today');
  await phone.sees('No visits planned');
  await phone.tap('Settings', 'Sync now');
  await expect
    .poll(async () => (await rep.records('visit')).map(({ order }) => order).sort())
    .toEqual([0, 1, 2]);
});

test('a supervisor plans two days for a rep, from the due stores and from the map', async ({
  server,
  openPhone,
}) => {
  const { rep, territory, customers } = await teamWith(server, [
    { ...STORES[0], visitEveryWeeks: 1 },
    { ...STORES[1], visitEveryWeeks: 1 },
    STORES[2],
    {
      name: 'Ankeny Wine, Spirits and Fine Foods Superstore on the North Side',
      visitEveryWeeks: 2,
    },
  ]);
  const [alder, birch, cedar, ankeny] = customers.map(({ id }) => id);
  await rep.create('visit', {
    customerId: birch,
    status: 'completed',
    plannedAt: minutesAgo(10 * DAY),
  });
  const phone = await openPhone(await server.addUser('supervisor', [territory], 'Sam Super'), {
    colorScheme: 'dark',
    viewport: { width: 1024, height: 768 },
  });

  await phone.tap('Plan', 'For Sam Super', /^Rita Rep/);
  await phone.sees('3 stores due', '3 days late');
  await phone.picture('planner-due');
  await phone.tap('Add all');
  await phone.sees('1. Birch Grocery', 'No pin');
  await phone.picture('planner-tablet');
  await phone.tap('Next day', 'Cedar Deli');
  await phone.doesNotSee(/stores? due/);
  await phone.back();
  await phone.tap('Keep editing', 'Save 2 days');

  const planned = () =>
    server.sql(
      `SELECT "customerId" FROM visit WHERE status = 'planned' AND "userId" = $1 ORDER BY "plannedAt", "order"`,
      [rep.id],
    );
  await expect
    .poll(planned)
    .toEqual([birch, alder, ankeny, cedar].map((customerId) => ({ customerId })));
});

test('many due stores are shown and added thirty at a time', async ({ server, openPhone }) => {
  const stores = Array.from({ length: 65 }, (_, n) => ({
    name: `Store ${10 + n}`,
    visitEveryWeeks: 1,
  }));
  const phone = await openPhone((await teamWith(server, stores)).rep);

  await phone.tap('Plan');
  await phone.text('65 stores due').hover();
  await phone.page.mouse.wheel(0, 50);
  await phone.sees('65 stores due', 'Store 39');
  await phone.doesNotSee('Store 40');
  await phone.tap('Show more', 'Add first 60');

  await phone.sees('1. Store 10', '60. Store 69', '5 stores due', 'Store 74');
});

test('a stop is dragged within the first screenful of a long route, and then far past it', async ({
  server,
  openPhone,
}) => {
  const names = Array.from({ length: 14 }, (_, n) => `Store ${10 + n}`);
  const { rep, customers } = await teamWith(
    server,
    names.map((name) => ({ name })),
  );
  for (const [order, { id }] of customers.entries())
    await rep.create('visit', { customerId: id, order });
  const phone = await openPhone(rep);

  await phone.tap('Plan');
  await drag(phone, 'Store 11', 'Store 10');
  await phone.sees('1. Store 11', /^14 stops/);
  await drag(phone, 'Store 11', 'Store 14', async () => {
    await expect(phone.text('14. Store 23')).toBeInViewport();
    await phone.page.waitForTimeout(1000);
  });
  await phone.tap('Save');

  const moved = [...names.filter((name) => name !== 'Store 11'), 'Store 11'];
  await expect(timeline(phone)).toContainText(moved);
});

test('Today shows events among visits and sends none, and a task is ticked off', async ({
  server,
  openPhone,
}) => {
  const { rep, customers } = await teamWith(server, STORES);
  for (const [order, { id }] of customers.entries())
    await rep.create('visit', { customerId: id, order });
  await server.admin.create('task', {
    assigneeId: rep.id,
    customerId: customers[0].id,
    title: 'Hang the summer poster',
    dueDate: '2020-01-01',
  });
  const phone = await openPhone(rep);
  const { page } = phone;
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));

  await page.getByText('Device', { exact: true }).click();
  await phone.fill({ 'Event title': 'School run' });
  await phone.tap('All day', 'Add event', 'Allow calendar');
  await page.getByText('Device', { exact: true }).click();
  await phone.sees(/Allow calendar access/, 'Alder Market');
  await phone.doesNotSee('School run');
  await phone.picture('today-denied');
  await phone.tap('Allow');
  await expect(page.getByTestId('timeline')).toHaveText(/School run.*All day.*Alder.*Birch/);
  await phone.picture('today');

  await phone.tap(/^Hang the summer poster/);
  await expect.poll(() => rep.records('task')).toMatchObject([{ status: 'done' }]);
  await phone.picture('today-tasks');
  await phone.tap('Settings', 'Show my events on Today', 'Today');
  await phone.doesNotSee('School run');
  expect(sent.join()).not.toContain('School run');
});
