import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { attachPng, download, makePng, upload } from '../../../test/support/media.ts';
import { makeOp } from '../../../test/support/server.ts';
import { addPlanogram } from '../../../test/support/shelf.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { rep, supervisor, customer, territory, product } = await server.addTeam();
const elsewhere = await server.addTeam();
const driver = await server.addUser('driver', [territory]);
const onCustomer = { ownerType: 'customer', ownerId: customer.id, mime: 'image/jpeg' };

test('the server alone marks an attachment uploaded, and records its real type', async () => {
  const { id } = await rep.create('attachment', { ...onCustomer, uploaded: true, storageKey: 'x' });
  expect(await rep.record('attachment', id)).toMatchObject({ uploaded: false, storageKey: '' });
  const replies = await Promise.all([1, 2, 3].map(() => upload(rep, id, makePng())));
  expect(replies.map(({ body }) => body.storageKey)).toEqual([id, id, id]);
  expect(await supervisor.record('attachment', id)).toMatchObject({
    uploaded: true,
    mime: 'image/png',
  });
});

test.each([
  ['a web page called a photo', Buffer.from('<html><script>1</script>'), 415, 'file_type'],
  ['an empty file', Buffer.alloc(0), 400, 'file_empty'],
  ['a byte over 10 MB', Buffer.concat([makePng()], 10 * 1024 * 1024 + 1), 413, 'file_too_large'],
])('%s is refused, and a good file can follow', async (_name, bytes, statusCode, code) => {
  const { id } = await rep.create('attachment', onCustomer);
  expect((await upload(rep, id, bytes)).body).toMatchObject({ statusCode, code });
  expect(await download(rep, id)).toBe(404);
  expect((await upload(rep, id, Buffer.concat([makePng()], 10 * 1024 * 1024))).status).toBe(200);
});

test('only its author uploads a file, and only after its op', async () => {
  const { id } = await rep.create('attachment', onCustomer);
  expect((await upload(driver, id, makePng())).status).toBe(403);
  expect((await upload(rep, randomUUID(), makePng())).status).toBe(404);
  expect((await upload(rep, 'photo', makePng())).status).toBe(400);
  expect(await download(rep, 'photo')).toBe(404);
});

test('a file and its record reach only those who may see its owner', async () => {
  const visit = await rep.create('visit', { customerId: customer.id });
  const [ofStore, ofVisit] = [
    await attachPng(rep, 'customer', customer.id),
    await attachPng(rep, 'visit', visit.id),
  ];
  const reach = async (user) => ({
    files: [await download(user, ofStore), await download(user, ofVisit)].map(Buffer.isBuffer),
    records: [
      await user.record('attachment', ofStore),
      await user.record('attachment', ofVisit),
    ].map(Boolean),
  });
  expect(await reach(supervisor)).toEqual({ files: [true, true], records: [true, true] });
  expect(await reach(driver)).toEqual({ files: [true, false], records: [true, false] });
  expect(await reach(elsewhere.rep)).toEqual({ files: [false, false], records: [false, false] });
  expect(await elsewhere.rep.attempt('attachment', 'create', onCustomer)).toMatchObject({
    status: 403,
  });
  expect(await driver.attempt('attachment', 'delete', { id: ofStore })).toMatchObject({
    status: 403,
  });
});

test('a planogram’s image follows it from one store to all of them', async () => {
  const { id, imageId } = await addPlanogram(supervisor, [product], { customerId: customer.id });
  expect(await download(elsewhere.rep, imageId)).toBe(404);
  await supervisor.update('planogram', id, { customerId: null });
  expect(await elsewhere.rep.record('attachment', imageId)).toMatchObject({ uploaded: true });
  expect(await download(elsewhere.rep, imageId)).toBeInstanceOf(Buffer);
  expect(
    await rep.attempt('attachment', 'create', {
      ownerType: 'planogram',
      ownerId: id,
      mime: 'image/png',
    }),
  ).toMatchObject({ status: 403 });
});

test('an attachment sent just before its owner is taken with it', async () => {
  const [id, imageId] = [randomUUID(), randomUUID()];
  const results = await supervisor.push(
    makeOp('attachment', 'create', {
      id: imageId,
      ownerType: 'planogram',
      ownerId: id,
      mime: 'image/png',
    }),
    makeOp('planogram', 'create', { id, imageId, slots: [] }),
  );
  expect(results.map(({ status }) => status)).toEqual([200, 200]);
});
