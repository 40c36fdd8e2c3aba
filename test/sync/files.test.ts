import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { findHeldFile, openHeldFile } from '@/services/core/media/heldFiles';
import { countUnsent } from '@/services/core/outbox/status';
import { attachFile, listAttachments } from '@/services/entities/attachments';
import { heldFiles } from '@/services/tables/attachments';
import { runScript } from '../support/command.ts';
import { attachPng, download, makePng } from '../support/media.ts';
import { answerHtml, dropReply, hang } from '../support/phone.ts';
import { lineOf, minutesAgo } from '../support/records.ts';
import { addPlanogram, shelfPicture } from '../support/shelf.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const photo = { bytes: makePng(), mime: 'image/png' };

async function setUp() {
  const team = await server.addTeam();
  const phone = await phoneOf(team.rep);
  const owner = { type: 'customer', id: team.customer.id, label: 'Store' };
  return {
    ...team,
    phone,
    attach: () => attachFile(phone.store, owner, photo),
    states: async () =>
      (await listAttachments(phone.store, owner.type, owner.id)).map(({ state }) => state),
  };
}

test('after the folder moves and one file is lost, two photos upload and the third fails alone', async () => {
  const { phone, rep, attach, states } = await setUp();
  const [lost, ...kept] = [await attach(), await attach(), await attach()];
  expect(await states()).toEqual(['pending', 'pending', 'pending']);
  await phone.device.files.moveFolder();
  await phone.device.files.remove((await findHeldFile(phone.store, lost.id)).fileName);
  await phone.restart();
  await phone.sync();

  expect(await states()).toEqual(['failed', 'uploaded', 'uploaded']);
  expect(await countUnsent(phone.store)).toEqual({ queued: 0, failed: 1 });
  for (const { id } of kept) expect(await download(rep, id)).toEqual(photo.bytes);
});

test('a Wi-Fi portal or a lost reply leaves the photo pending until the server confirms it', async () => {
  const { phone, attach, states } = await setUp();
  await attach();
  phone.intercept('/media', answerHtml(200), answerHtml(403), dropReply);
  for (let attempt = 0; attempt < 3; attempt++) {
    await expect(phone.sync()).rejects.toThrow();
    expect(await states()).toEqual(['pending']);
  }
  await phone.sync();
  expect(await countUnsent(phone.store)).toEqual({ queued: 0, failed: 0 });
});

test('an order does not wait behind a stalled upload', async () => {
  const { phone, rep, customer, product, attach } = await setUp();
  phone.intercept('/media', hang);
  phone.session.sync.start();
  await attach();
  await expect.poll(() => phone.requests, { timeout: 20_000 }).toContain('/media');
  await phone.submitOrder(customer, [lineOf(product)]);
  await expect.poll(() => rep.records('order'), { timeout: 20_000 }).toHaveLength(1);
  expect(phone.requests.filter((path) => path === '/media')).toHaveLength(1);
});

test('after 7 days an uploaded file goes, but an unsent one and a planogram’s image stay', async () => {
  const { phone, supervisor, customer, product, attach } = await setUp();
  const { imageId } = await addPlanogram(supervisor, [product], { customerId: customer.id });
  const sent = await attach();
  phone.intercept(`/media/${imageId}`, answerHtml(200));
  await expect(phone.sync()).rejects.toThrow();
  await phone.sync();
  const unsent = await attach();
  await phone.store.db.update(heldFiles).set({ changedAt: minutesAgo(8 * 1440) });
  phone.intercept('/media', answerHtml(503));
  await expect(phone.sync()).rejects.toThrow();

  const sizeOf = async (id) => (await openHeldFile(phone.store, id))?.content.size;
  expect([await sizeOf(sent.id), await sizeOf(unsent.id), await sizeOf(imageId)]).toEqual([
    undefined,
    photo.bytes.length,
    shelfPicture().length,
  ]);
});

test('a planogram’s image is fetched at sync, also when it is a photo of the store', async () => {
  const { phone, supervisor, customer } = await setUp();
  const imageId = await attachPng(supervisor, 'customer', customer.id);
  const otherId = await attachPng(supervisor, 'customer', customer.id);
  await supervisor.create('planogram', { customerId: customer.id, imageId, slots: [] });
  await phone.sync();
  expect((await openHeldFile(phone.store, imageId))?.content.size).toBe(photo.bytes.length);
  expect(await openHeldFile(phone.store, otherId)).toBeNull();
});

test('files go again to a server that was restored without them', async () => {
  const { phone, rep, attach } = await setUp();
  const { id } = await attach();
  await phone.sync();
  await rm(`${server.env.MEDIA_DIR}/${id.slice(0, 2)}`, { recursive: true });
  await runScript(['server/src/commands/renew-epoch.ts'], server.env);
  expect(await download(rep, id)).toBe(404);
  await phone.sync();
  expect(await download(rep, id)).toEqual(photo.bytes);
});
