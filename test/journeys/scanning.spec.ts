import { barcodeScene, CAMERA_ALLOWED, FAKE_CAMERA, pointCameraAt } from '../support/camera.ts';
import { expect, test } from '../support/journey.ts';
import { lineOf } from '../support/records.ts';

test.use(FAKE_CAMERA);

const [COLA, TEA, SHARED] = ['4006381333931', '036602301467', '59001270'];

async function store(server) {
  const { admin } = server;
  const territory = await admin.create('territory');
  const customer = await admin.create('customer', {
    name: 'Corner Market',
    territoryId: territory.id,
    lat: 41.6,
    lng: -93.6,
  });
  for (const [name, barcode] of Object.entries({
    Cola: COLA,
    'Green tea': TEA,
    'Gum, mint': SHARED,
    'Gum, lemon': SHARED,
    Apples: null,
  }))
    await admin.create('product', { name, barcode });
  return { customer, rep: await server.addUser('rep', [territory], 'Rita Rep') };
}

test('a barcode held to the camera adds its product with a quantity of 1', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await store(server)).rep, CAMERA_ALLOWED);
  pointCameraAt(barcodeScene(COLA));

  await phone.tap('Customers', /Corner Market/, 'New order', 'Scan a barcode');
  await phone.sees('1 × Cola');
  await phone.page.waitForTimeout(1000);
  await phone.picture('order-camera');
  await phone.tap('Close');
  await expect(phone.field('Quantity of Cola')).toHaveValue('1');

  await phone.tap('Scan a barcode');
  await phone.sees('2 × Cola');
});

test('keyboard-type and Bluetooth scanners add lines, and no digit lands in a field', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await store(server)).rep);
  const { page } = phone;
  // The app's clock moves 20 ms a key, however long this machine takes over each.
  async function type(...codes) {
    const restore = await page.evaluateHandle(() => {
      const { now } = Date;
      let time = now();
      const tick = () => (time += 20);
      Date.now = () => time;
      addEventListener('keydown', tick, true);
      return () => {
        Date.now = now;
        removeEventListener('keydown', tick, true);
      };
    });
    await page.keyboard.type(codes.map((code) => `${code}\n`).join(''), { delay: 20 });
    await restore.evaluate((run) => run());
  }
  const beam = (code) => page.evaluate((sent) => nearby.scan(sent), code);
  await phone.tap('Settings', /Pair a scanner/, /Ring scanner/, 'Test scanner');
  await phone.sees('Connected. Scan any barcode.');
  await beam(TEA);
  await phone.sees(`Read ${TEA}`);
  await phone.tap('Close', 'Customers', /Corner Market/, 'New order');

  await expect(page.locator('input:focus')).toHaveCount(1);
  await type(COLA, TEA);
  await phone.sees('Total · 2 lines', '10.00');

  await phone.tap('All products');
  await phone.field('Quantity of Apples').click();
  await type(TEA, COLA);
  await phone.sees('Total · 2 lines', '20.00');

  await page
    .getByPlaceholder(/^Search/)
    .last()
    .click();
  await type('X-00123');
  await phone.sees('No product has the barcode X-00123.', 'Cola');

  await beam(SHARED);
  await phone.sees(`These share the barcode ${SHARED}.`);
  await phone.picture('order-shared-code');
  await phone.tap(/Gum, mint/, 'Submit');
  await phone.sees('Submitted');
  expect((await server.admin.records('order'))[0].lines.map(({ qty }) => qty)).toEqual([2, 2, 1]);
});

test('a 15-line order is repeated in four taps, and the next is suggested and cancelled', async ({
  server,
  openPhone,
}) => {
  const { admin } = server;
  const { customer, rep } = await store(server);
  const { id: assortmentId } = await admin.create('assortment', { name: 'Kiosks' });
  await admin.update('customer', customer.id, { assortmentId });
  const lines = [];
  for (let qty = 1; qty <= 15; qty++) {
    const product = await admin.create('product', {
      name: `Sparkling water no. ${qty}, 24 × 330 ml`,
    });
    await admin.create('assortmentItem', {
      assortmentId,
      productId: product.id,
      status: 'recommended',
    });
    lines.push(lineOf(product, qty));
  }
  await rep.create('order', { customerId: customer.id, lines });
  const phone = await openPhone(rep);
  await phone.tap('Customers', /Corner Market/, 'Visit now');
  await phone.sees(/^Steps/);

  phone.taps = 0;
  await phone.tap('Order');
  await phone.sees(/Sparkling water no. 1,/);
  await phone.doesNotSee('Apples');
  await phone.picture('order-assortment');
  await phone.tap('Repeat last order', 'Submit');
  await phone.sees('Submitted', '15 lines');
  await phone.picture('order-submitted');
  await phone.tap('Done');
  await expect(phone.control(/^Order\s*Done/)).toBeVisible();
  expect(phone.taps).toBe(4);
  expect(await rep.records('order')).toMatchObject([{ lines }, { lines }]);

  await phone.setAirplaneMode(true);
  await phone.tap(/^Order\s*Done/, 'Suggest');
  await phone.sees('In 2 of the last 2 orders', '600.00');
  await phone.picture('order-suggested');
  await phone.tap('Submit', 'Cancel order');
  await phone.sees('Cancel this order?');
  await phone.tap('Cancel order');
  await phone.setAirplaneMode(false);
  await phone.sees('Reached the office');
  await expect(phone.text('Cancelled')).toHaveCount(2);
  await phone.picture('order-history');
});
