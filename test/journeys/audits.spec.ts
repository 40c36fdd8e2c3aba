import {
  barcodeScene,
  CAMERA_ALLOWED,
  FAKE_CAMERA,
  pointCameraAt,
  untilCameraShows,
} from '../support/camera.ts';
import { expect, test } from '../support/journey.ts';
import { trace } from '../support/media.ts';
import { addPlanogram, choose, shelfPicture, startVisit, stock } from '../support/shelf.ts';

test.use(FAKE_CAMERA);

async function pinchOut(page, x, y) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, reach) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach
        ? [
            { x: x - reach, y, id: 0 },
            { x: x + reach, y, id: 1 },
          ]
        : [],
    });
  await touch('touchStart', 30);
  for (let reach = 40; reach <= 120; reach += 10) await touch('touchMove', reach);
  await touch('touchEnd', 0);
}

test('a 60-slot planogram with two faults takes 7 taps offline, and its slots follow a pinch', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer } = await server.addTeam();
  await addPlanogram(supervisor, await stock(server, customer, [['Cola', 'mandatory']]));
  const phone = await openPhone(undefined, { ...CAMERA_ALLOWED, hasTouch: true });
  await Promise.all([phone.page.waitForResponse(/\/media\//), phone.signIn(rep)]);
  await startVisit(phone, customer);
  await phone.cutServer();
  await phone.restart();

  phone.taps = 0;
  await phone.tap('Drinks bay');
  await phone.picture('planogram-start');
  await phone.tap(
    /^Slot 7:/,
    'Not compliant',
    /^Slot 25:/,
    'Not compliant',
    'Mark the rest compliant',
  );
  await phone.sees('96.7% compliant');
  await phone.tap('Done');
  await phone.sees('96.7', 'Put the wrong slots right');
  expect(phone.taps).toBe(7);

  await phone.tap(/^Drinks bay Done/, 'Photo of the whole shelf');
  await untilCameraShows(phone);
  await phone.tap('Take photo', /^Slot 25:/);
  await phone.picture('planogram');
  const picture = phone.page.getByRole('img', { name: 'Shelf', exact: true });
  const before = await picture.boundingBox();
  await pinchOut(phone.page, 180, before.y + before.height / 2);
  await expect
    .poll(async () => (await picture.boundingBox()).width)
    .toBeGreaterThan(before.width * 2);
  await phone.picture('planogram-zoomed');
  const [zoomed, slot] = [
    await picture.boundingBox(),
    await phone.control(/^Slot 25:/).boundingBox(),
  ];
  expect((slot.x - zoomed.x) / zoomed.width).toBeCloseTo(0.4);
  expect((slot.y - zoomed.y) / zoomed.height).toBeCloseTo(2 / 6);

  await phone.restoreServer();
  await phone.restart();
  await expect.poll(async () => (await rep.records('planogramCheck'))[0]?.photoId).toBeTruthy();
  const [check] = await rep.records('planogramCheck');
  expect(check.score).toBeCloseTo(96.67);
  expect(check.slotResults.filter(({ photoId }) => photoId === check.photoId)).toHaveLength(60);
});

test('the camera confirms an asset, and a location audit records place, level and facings', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer } = await server.addTeam();
  const [, tonic] = await stock(server, customer, [
    ['Cola', 'mandatory'],
    ['Tonic', 'recommended'],
    ['Water', 'mandatory'],
  ]);
  await supervisor.create('tradeAsset', {
    customerId: customer.id,
    type: 'Cooler',
    barcode: '4006381333931',
    serial: 'FR-2291',
  });
  pointCameraAt(barcodeScene('4006381333931'));
  const phone = await openPhone(rep, CAMERA_ALLOWED);
  await startVisit(phone, customer);
  await phone.tap('Asset audit', 'Scan barcode');
  await phone.sees('Scanned');
  await choose(phone, 'Cooler', 'Damaged');
  await phone.picture('asset-scan');
  await phone.tap('Close', 'Done', 'Location audit');

  await choose(phone, 'Cola', 'Main shelf');
  await phone.tap('Details of Tonic', 'Floor display', 'Eye level', 'More Facings', 'More Facings');
  await phone.picture('location-details');
  await phone.tap('Done');
  await phone.sees('2 of 3 located', 'Eye level · 2 facings');
  await phone.picture('location');
  await phone.tap('Done');

  await expect
    .poll(() => rep.records('locationAudit'))
    .toContainEqual(
      expect.objectContaining({
        productId: tonic.id,
        place: 'floor_display',
        shelfLevel: 'eye',
        facings: 2,
      }),
    );
  expect(await supervisor.records('tradeAsset')).toMatchObject([{ condition: 'damaged' }]);
  expect(await supervisor.records('task')).toMatchObject([
    { title: 'Repair damaged Cooler 4006381333931', assigneeId: supervisor.id },
  ]);
});

test('with the camera denied, scanning offers typed entry', async ({ server, openPhone }) => {
  const { rep, supervisor, customer } = await server.addTeam();
  for (const [type, barcode] of [
    ['Cooler', 'FR-100'],
    ['Display stand', 'DS-7'],
  ])
    await supervisor.create('tradeAsset', { customerId: customer.id, type, barcode });
  const phone = await openPhone(rep);
  await startVisit(phone, customer);
  await phone.tap('Asset audit', 'Scan barcode');
  await phone.sees(/^The camera is not available. Type the barcode/);
  await phone.fill({ 'Type the barcode': ' fr100 ' });
  await phone.tap('Enter');
  await phone.sees('Typed');
  await phone.fill({ 'Type the barcode': 'XX-9' });
  await phone.tap('Enter');
  await phone.picture('scan-denied');
  await phone.tap('Report it');
  await phone.sees('Unknown asset');
  await phone.picture('asset-audit');
  await phone.tap('Done', 'Report missing');

  await expect
    .poll(async () => (await supervisor.records('task')).map(({ title }) => title).sort())
    .toEqual(['Find missing Display stand DS-7', 'Identify unknown asset XX-9']);
});

test('a supervisor makes a planogram from a grid and a drawn box, and adds an asset', async ({
  server,
  openPhone,
}) => {
  const { supervisor, customer, product } = await server.addTeam();
  const phone = await openPhone(supervisor);
  const pick = new RegExp(`^${product.name}`);
  await phone.tap('Menu', 'Planograms', 'Add planogram');
  await phone.fill({ Name: 'Drinks bay' });
  await phone.tap('Save');
  await phone.sees('Choose a picture of the shelf');
  await phone.pickFile('Choose image', {
    name: 'bay.png',
    mimeType: 'image/png',
    buffer: shelfPicture(),
  });
  await phone.tap('Grid');
  await phone.fill({ 'Quantity of Shelves': '2', 'Quantity of Slots on each shelf': '2' });
  await phone.tap('Make 4 slots', /^Slot 1:/, /^Slot 2:/);
  await phone.picture('slot-editor');
  await phone.tap('Choose product', pick, 'Done', 'Save');
  await phone.sees('Add slots, and give each its product');
  await phone.tap('Edit slots', /^Slot 3:/, /^Slot 4:/, 'Remove', 'Draw');
  await trace(phone, [0.8, 0.9], [0.2, 0.6]);
  await phone.tap(pick, 'Done');
  await phone.picture('planogram-form');
  await phone.tap('Save');
  await phone.sees('Every store', '3 slots');
  await phone.back();

  await phone.tap('Trade assets', 'Add asset');
  await phone.fill({ Type: 'Cooler', Barcode: 'FR-100' });
  await phone.tap(/^Customer:/, new RegExp(customer.name));
  await phone.picture('asset-form');
  await phone.tap('Save');
  await phone.sees('Not audited yet');
  await phone.picture('assets');

  await expect
    .poll(() => supervisor.records('tradeAsset'))
    .toMatchObject([{ customerId: customer.id }]);
  const [{ slots, imageId }] = await supervisor.records('planogram');
  const near = (value) => expect.closeTo(value, 1);
  expect(slots).toMatchObject([
    { x: 0, w: 0.5 },
    { x: 0.5, h: 0.5 },
    { x: near(0.2), y: near(0.6), w: near(0.6), h: near(0.3), productId: product.id },
  ]);
  expect(await supervisor.record('attachment', imageId)).toMatchObject({ uploaded: true });
});
