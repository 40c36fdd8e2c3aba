import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startFakeServer } from '../dev/scripts/fakeServer/server.ts';
import { TEST_PASSWORD } from '../dev/scripts/testLogins.ts';
import { download, makePng, upload } from './support/media.ts';
import { lineOf, makeRecord } from './support/records.ts';
import { makeOp, PASSWORD, startServer, TestUser } from './support/server.ts';

describe.each([
  ['the real server', startServer, PASSWORD],
  ['the fake server', () => startFakeServer(0), TEST_PASSWORD],
])('%s', (_name, start, password) => {
  let server, user, tokens;
  beforeAll(async () => {
    server = await start();
    user = new TestUser(server.url);
    tokens = await user.signIn('admin', password);
  });
  afterAll(() => server.stop());

  test('signs in with a token that names the user, and refreshes it under the same prefix', async () => {
    const claims = JSON.parse(Buffer.from(tokens.accessToken.split('.')[1], 'base64url'));
    expect(claims.exp * 1000).toBeGreaterThan(Date.now());
    const fresh = await user.call('POST', '/auth/refresh', { refreshToken: tokens.refreshToken });
    expect(fresh.prefix).toBe(tokens.prefix);
    user.token = fresh.accessToken;
    expect(await user.record('user', claims.sub)).toMatchObject({
      role: 'admin',
      name: claims.name,
    });
  });

  test('answers 401 to a wrong password and to a missing token', async () => {
    const stranger = new TestUser(server.url);
    expect(
      (await stranger.send('POST', '/auth/login', { login: 'admin', password: 'wrong' })).body,
    ).toEqual({
      statusCode: 401,
      code: 'wrong_credentials',
      message: 'Wrong login or password.',
    });
    expect((await stranger.send('GET', '/sync')).status).toBe(401);
  });

  test('sends a queued order back as submitted', async () => {
    const customer = await user.create('customer', {
      territoryId: (await user.create('territory')).id,
    });
    const lines = [lineOf(await user.create('product'), 2)];
    expect(
      await user.attempt('order', 'create', { customerId: customer.id, lines, total: 10 }),
    ).toMatchObject({
      status: 200,
      records: { order: [{ status: 'submitted', total: 10, lines }] },
    });
  });

  test('keeps the first file sent for an attachment, and gives it back unchanged', async () => {
    const owner = { ownerType: 'product', ownerId: (await user.create('product')).id };
    const { id } = await user.create('attachment', { ...owner, mime: 'image/png' });
    const { body } = await upload(user, id, makePng(2, 2));

    expect(await upload(user, id, makePng(3, 3))).toEqual({ status: 200, body });
    expect(await download(user, body.storageKey)).toEqual(makePng(2, 2));
    expect(await user.record('attachment', id)).toMatchObject({ ...body, uploaded: true });
  });

  test('changes nothing on a replay, and answers with the record as it is now', async () => {
    const territory = makeRecord('territory', { code: 'N' });
    const create = makeOp('territory', 'create', territory);
    await user.apply([create]);
    await user.update('territory', territory.id, { name: 'North' });
    const { cursor } = await user.pull();

    expect(await user.push(create)).toMatchObject([
      {
        id: create.id,
        status: 200,
        records: { territory: [{ name: 'North', code: 'N', parentId: null }] },
      },
    ]);
    expect((await user.pull(cursor)).changes).toEqual({});
  });

  test('pulls what changed or went since a cursor, a page at a time', async () => {
    const gone = await user.create('territory');
    const { cursor } = await user.pull();
    const added = [await user.create('territory'), await user.create('territory')];
    await user.apply([makeOp('territory', 'delete', { id: gone.id })]);

    expect((await user.call('GET', `/sync?since=${cursor}&limit=1`)).more).toBe(true);
    const { changes, removed } = await user.pull(cursor, 1);
    expect(changes.territory.map(({ id }) => id).sort()).toEqual(added.map(({ id }) => id).sort());
    expect(removed).toEqual({ territory: [gone.id] });
  });
});
