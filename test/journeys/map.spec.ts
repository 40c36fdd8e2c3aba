import { expect, test } from '../support/journey.ts';
import { makeRecord } from '../support/records.ts';
import { makeOp } from '../support/server.ts';

const STORES = [
  { name: 'Corner Market', address: '12 Locust Street', lat: 41.603, lng: -93.6 },
  {
    name: 'Ankeny Wine, Spirits and Fine Foods Superstore on the North Side',
    lat: 41.62,
    lng: -93.59,
  },
  { name: 'Mall Kiosk', lat: 41.59, lng: -93.62 },
  { name: 'Mall Pharmacy', lat: 41.59, lng: -93.62 },
  { name: 'Null Island Deli', lat: 0, lng: 0 },
  { name: 'Unpinned Store' },
];

async function repWith(server, stores) {
  const territory = await server.admin.create('territory');
  await server.admin.apply(
    stores.map((store) =>
      makeOp('customer', 'create', makeRecord('customer', { territoryId: territory.id, ...store })),
    ),
  );
  return server.addUser('rep', [territory]);
}

const markers = (phone) => phone.page.getByTestId('marker').and(phone.page.getByRole('button'));
const dot = (phone) => phone.page.getByRole('img', { name: 'Your position' });
const moveTo = (phone, latitude, longitude) =>
  phone.page.context().setGeolocation({ latitude, longitude });

test('a pin shows a card that opens the customer, and the position is watched only on the map', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await repWith(server, STORES));
  await phone.page.evaluate(() => {
    const { geolocation } = navigator;
    const { watchPosition, clearWatch } = geolocation;
    window.watches = 0;
    geolocation.watchPosition = (...args) => (
      window.watches++,
      watchPosition.apply(geolocation, args)
    );
    geolocation.clearWatch = (id) => (window.watches--, clearWatch.call(geolocation, id));
  });
  const watches = () => phone.page.evaluate(() => window.watches);

  await phone.tap('Map');
  await expect(markers(phone)).toHaveCount(3);
  await expect(dot(phone)).toBeInViewport();
  await expect.poll(watches).toBe(1);
  await phone.tap('2 customers');
  await phone.sees('Mall Kiosk', 'Mall Pharmacy');
  await phone.picture('map-one-address');

  await phone.tap('Show my position', 'Corner Market');
  await phone.sees('12 Locust Street', '330 m');
  await phone.picture('map-card');
  const before = await dot(phone).boundingBox();
  await phone.page.mouse.move(40, 120);
  await phone.page.mouse.down();
  await phone.page.mouse.move(90, 120, { steps: 3 });
  await phone.page.mouse.up();
  await expect.poll(async () => (await dot(phone).boundingBox()).x - before.x).toBeCloseTo(50, 0);

  await phone.tap(/Corner Market.*330 m/);
  await phone.sees('Open balance');
  await expect.poll(watches).toBe(0);
});

test('11,000 pins mount few markers, and a new position redraws none', async ({
  server,
  openPhone,
}) => {
  const stores = Array.from({ length: 11_000 }, (_, n) =>
    n < 5
      ? { lat: 0, lng: 0 }
      : { lat: 40.5 + ((n * 0.7549) % 1) * 3, lng: -96 + ((n * 0.56984) % 1) * 5 },
  );
  const phone = await openPhone(await repWith(server, stores));
  await phone.tap('Map');
  await expect(dot(phone)).toBeVisible();
  // A view that reached 0,0 would have them all in one marker.
  expect(await markers(phone).count()).toBeGreaterThan(4);
  expect(await markers(phone).count()).toBeLessThan(40);
  await phone.picture('map-clusters');

  await phone.page.evaluate(() => {
    const position = document.querySelector('[aria-label="Your position"]');
    window.redraws = 0;
    new MutationObserver((changes) => {
      window.redraws += changes.filter(({ target }) => !position.contains(target)).length;
    }).observe(position.parentElement, { subtree: true, childList: true, attributes: true });
  });
  for (const latitude of [41.7, 41.8, 41.9]) {
    const { y } = await dot(phone).boundingBox();
    await moveTo(phone, latitude, -93.6);
    await expect.poll(async () => (await dot(phone).boundingBox()).y).toBeLessThan(y);
  }
  expect(await phone.page.evaluate(() => window.redraws)).toBe(0);

  const largest = async () =>
    Math.max(
      ...(await markers(phone).allInnerTexts()).map((text) => Number(text.replace(/\D/g, ''))),
    );
  const atFirst = await largest();
  await phone.tap(/^[\d,]+ customers$/);
  await expect.poll(largest).toBeLessThan(atFirst / 2);
  expect(await markers(phone).count()).toBeLessThan(120);
  await phone.picture('map-zoomed');
});

test('with location denied the map shows customers only', async ({ server, openPhone }) => {
  const phone = await openPhone(await repWith(server, STORES), {
    permissions: [],
    colorScheme: 'dark',
    viewport: { width: 1024, height: 768 },
  });
  await phone.tap('Map');
  await expect(markers(phone)).toHaveCount(3);
  await phone.tap(/^Ankeny/);
  await phone.sees(/allow location/, '1 High Street');
  await expect(dot(phone)).toHaveCount(0);
  await phone.picture('map-denied');
});

test('with no pins the map opens on the user', async ({ server, openPhone }) => {
  const phone = await openPhone(await repWith(server, []));
  await phone.tap('Map');
  await phone.sees('Customers show here once they have coordinates.');
  await expect(dot(phone)).toBeInViewport();
  await phone.picture('map-empty');
});

test('a phone with no map lists the nearest customers, and follows the user', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await repWith(server, STORES));
  await phone.page.goto('/?no-map');
  await phone.tap('Map');
  const cards = phone.page.getByRole('button', { name: /\d k?m$/ });
  const topCard = () =>
    cards.evaluateAll(
      (all) =>
        all.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0].innerText,
    );
  await expect(cards).toHaveCount(4);
  await expect.poll(topCard).toContain('Corner Market');
  await phone.picture('map-list');

  await moveTo(phone, 41.621, -93.59);
  await expect.poll(topCard).toContain('Ankeny');
});
