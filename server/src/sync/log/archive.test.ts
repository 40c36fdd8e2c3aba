import { expect, test } from 'vitest';
import { lineOf, minutesAgo } from '../../../../test/support/records.ts';
import { TestUser } from '../../../../test/support/server.ts';
import { serverForSuite } from '../../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const { key } = await admin.call('POST', '/integration-keys', { name: 'ERP', access: 'read' });
const feed = (path) => new TestUser(server.url, key).call('GET', `/integration/v1/${path}`);
const longAgo = minutesAgo(200 * 1440);

/** Makes the whole log that old, and waits until this record has been archived. */
async function archive({ id }) {
  await admin.pull();
  await server.sql('UPDATE change_log SET stamp = stamp - 200 * 86400e6');
  await server.restart();
  await expect
    .poll(() => server.sql('SELECT scope FROM change_log WHERE "recordId" = $1', [id]))
    .toEqual([{ scope: 'archive' }]);
}

/** Every id that a pull from the start has to go through. */
async function walkedBy(user) {
  const { changes, removed } = await user.pull('1970-01-01T00:00:00Z');
  return [
    ...Object.values(changes)
      .flat()
      .map(({ id }) => id),
    ...Object.values(removed).flat(),
  ];
}

test('a pull from the start skips old documents, which a feed still gives once', async () => {
  const { rep, customer, product } = await server.addTeam();
  const fields = { customerId: customer.id, lines: [lineOf(product)] };
  const [open, closed] = [await rep.create('order', fields), await rep.create('order', fields)];
  await rep.update('order', closed.id, { status: 'cancelled' });
  await server.sql('UPDATE "order" SET "updatedAt" = $1', [longAgo]);
  await admin.pull();
  // More than one round takes.
  const copies = await server.sql(
    `INSERT INTO "order" SELECT copy.* FROM "order" first, generate_series(1, 1500) n,
       jsonb_populate_record(first, jsonb_build_object('id', lpad(n::text, 32, '0'))) copy
     WHERE first.id = $1 RETURNING id`,
    [closed.id],
  );
  expect(await walkedBy(rep)).toContain(closed.id);

  await archive(copies.at(-1));

  for (const user of [rep, admin]) {
    const walked = await walkedBy(user);
    expect(walked).toEqual(expect.arrayContaining([open.id, customer.id, product.id]));
    expect(walked).not.toContain(closed.id);
    expect(walked.length).toBeLessThan(50);
  }
  const first = await feed('orders');
  const second = await feed(`orders?since=${first.cursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    [open, closed, ...copies].map(({ id }) => id).sort(),
  );
});

test('an archived record comes back when it changes, and a feed hears of its removal', async () => {
  const { rep, customer } = await server.addTeam();
  const missed = { customerId: customer.id, plannedAt: longAgo, updatedAt: longAgo };
  const [moved, removed] = [await rep.create('visit', missed), await rep.create('visit', missed)];
  await archive(removed);
  const [pulled, fed] = [await rep.pull(), await feed('visits')];

  await rep.update('visit', moved.id, { plannedAt: minutesAgo(0) });
  await rep.attempt('visit', 'delete', { id: removed.id });

  for (const user of [rep, admin]) {
    const page = await user.pull(pulled.cursor);
    expect(page.changes.visit).toMatchObject([{ id: moved.id }]);
    expect(page.removed.visit ?? []).not.toContain(moved.id);
  }
  expect((await feed(`visits?since=${fed.cursor}`)).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: moved.id }),
      { id: removed.id, deleted: true },
    ]),
  );
});
