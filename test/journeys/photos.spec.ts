import { CAMERA_ALLOWED, FAKE_CAMERA, pointCameraAt, untilCameraShows } from '../support/camera.ts';
import { expect, test } from '../support/journey.ts';
import { download, lookAt, sidewaysPortrait, trace } from '../support/media.ts';
import { lineOf } from '../support/records.ts';
import { question, startVisit } from '../support/shelf.ts';

test.use(FAKE_CAMERA);

async function uploadsOf(user, count) {
  const uploaded = async () =>
    (await user.records('attachment')).filter(({ uploaded }) => uploaded);
  await expect.poll(uploaded).toHaveLength(count);
  return (await uploaded()).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

test('a photo step opens the camera, and the rotated, annotated photo uploads once online', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer } = await server.addTeam();
  await supervisor.create('monitoring', {
    name: 'Shop front',
    questions: [question('Entrance', 'photo', { perProduct: false })],
  });
  pointCameraAt((x, y) => (x < 320 && y < 240 ? 16 : 235));
  const phone = await openPhone(rep, CAMERA_ALLOWED);
  await phone.setAirplaneMode(true);
  await startVisit(phone, customer);
  await phone.tap('Shop front');
  await untilCameraShows(phone);
  await phone.picture('camera');
  await phone.tap('Take photo', 'Photo 1', 'Edit photo');

  await trace(phone, [0.6, 0.25], [0.9, 0.25]);
  await phone.tap('Rotate', 'Yellow');
  await trace(phone, [0.1, 0.25], [0.4, 0.25]);
  await phone.tap('Undo', 'Green');
  await trace(phone, [0.1, 0.75], [0.4, 0.75]);
  await phone.picture('editor');
  await phone.tap('Save as new photo');
  await phone.doesNotSee('Save as new photo');
  await phone.picture('viewer');
  await phone.tap('Close');
  await expect(phone.text('Pending')).toHaveCount(2);
  await phone.picture('pending');

  await phone.setAirplaneMode(false);
  await phone.doesNotSee('Pending');
  const [original, edited] = await uploadsOf(rep, 2);
  const quarters = [
    [0.25, 0.25],
    [0.75, 0.25],
    [0.25, 0.75],
    [0.75, 0.75],
  ];
  expect(await lookAt(phone.page, await download(supervisor, edited.storageKey), quarters)).toEqual(
    { width: 480, height: 640, colours: ['white', 'black', 'green', 'red'] },
  );
  expect(edited).toMatchObject({ lat: 41.6, ownerType: 'answer' });
  expect(await rep.records('answer')).toMatchObject([{ photoIds: [original.id, edited.id] }]);
});

test('a sideways portrait ends upright at 1067 × 1600 with strokes in place, and bad files are told', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer } = await server.addTeam();
  const phone = await openPhone(rep);
  const file = (name, buffer, mimeType = 'application/octet-stream') => ({
    name,
    mimeType,
    buffer,
  });
  await phone.tap('Customers', new RegExp(customer.name));
  await phone.pickFile('Gallery', await sidewaysPortrait(phone.page));
  await phone.tap('Photo 1', 'Edit photo');
  await trace(phone, [0.6, 0.8], [0.9, 0.8]);
  await phone.tap('Rotate', 'Flip', 'Rotate', 'Save as new photo');
  await phone.doesNotSee('Save as new photo');
  await phone.tap('Close');

  await phone.pickFile('File', file('Big.pdf', Buffer.alloc(11 * 1024 * 1024)));
  await phone.sees('This file is larger than 10 MB.');
  await phone.pickFile('File', file('page.html', Buffer.from('<p>Hello')));
  await phone.sees(/^Only photos and PDF/);
  await phone.pickFile('Gallery', file('broken.jpg', Buffer.from('not a photo'), 'image/jpeg'));
  await phone.sees(/^This picture cannot be read/);
  await phone.pickFile('File', file('Supply agreement 2027.PDF', Buffer.from('%PDF-1.4\n')));
  await phone.sees('Supply agreement 2027.PDF');

  const [upright, edited, agreement] = await uploadsOf(rep, 3);
  const look = async ({ storageKey }) =>
    lookAt(phone.page, await download(rep, storageKey), [
      [0.25, 0.25],
      [0.75, 0.25],
      [0.25, 0.8],
    ]);
  expect(await look(upright)).toEqual({
    width: 1067,
    height: 1600,
    colours: ['blue', 'white', 'white'],
  });
  expect(await look(edited)).toEqual({
    width: 1067,
    height: 1600,
    colours: ['white', 'blue', 'red'],
  });
  expect(agreement.mime).toBe('application/pdf');

  const office = await openPhone(supervisor);
  await office.tap('Customers', new RegExp(customer.name));
  await expect(office.control('Photo 2').locator('img')).toHaveCount(1);
  await office.control('Gallery').scrollIntoViewIfNeeded();
  await office.picture('attachments');
  await office.tap('Photo 1', 'Remove photo', 'Remove');
  await expect.poll(() => download(rep, upright.storageKey)).toBe(404);
});

test('a file from storage is attached to an order, and the office can fetch it', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer, product } = await server.addTeam();
  const order = await rep.create('order', { customerId: customer.id, lines: [lineOf(product)] });
  const buffer = Buffer.from('%PDF-1.4\n');
  const phone = await openPhone(rep);
  await phone.tap('Menu', 'Orders', new RegExp(customer.name));
  await phone.pickFile('File', { name: 'Purchase order.pdf', mimeType: 'application/pdf', buffer });
  await phone.sees('Purchase order.pdf');
  await phone.picture('order-attachment');

  const [{ ownerId, storageKey }] = await uploadsOf(rep, 1);
  expect(ownerId).toBe(order.id);
  expect(await download(supervisor, storageKey)).toEqual(buffer);
});
