import { deltaAt } from '@shelfround/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDepot } from '../../../test/support/depot.ts';
import { makeRecord, minutesAgo } from '../../../test/support/records.ts';
import { makeOp, TestUser } from '../../../test/support/server.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { clerk, driver, rep, territory, warehouse, van, stocked, levelOf } = await addDepot(server);

const move = (product, fields) =>
  makeOp('stockMove', 'create', makeRecord('stockMove', { productId: product.id, ...fields }));
const load = (product, qty, ago = 0) =>
  move(product, { type: 'load', from: warehouse.id, to: van.id, qty, movedAt: minutesAgo(ago) });
const count = (product, counted, ago) =>
  move(product, {
    type: 'count',
    ...deltaAt(warehouse.id, counted - 100),
    counted,
    movedAt: minutesAgo(ago),
  });

describe('from a book figure of 100', () => {
  test.each([
    [
      'a count of 98 and then a load of 30',
      (product) => [count(product, 98, 20), load(product, 30, 10)],
      68,
    ],
    [
      'a load of 30 and then a count of 70',
      (product) => [load(product, 30, 20), count(product, 70, 10)],
      70,
    ],
    [
      'two clerks each counting 98',
      (product) => [count(product, 98, 20), count(product, 98, 10)],
      98,
    ],
    [
      'a load of 30 and then a count that agrees with the old books',
      (product) => [load(product, 30, 20), count(product, 100, 10)],
      100,
    ],
  ])('%s give the same level whichever arrives first', async (_, opsFor, level) => {
    const [first, second] = [await stocked(100), await stocked(100)];
    for (const op of [...opsFor(first), ...opsFor(second).reverse()]) await clerk.apply([op]);

    expect([await levelOf(warehouse, first), await levelOf(warehouse, second)]).toEqual([
      level,
      level,
    ]);
  });

  test('a count with no figure is a plain delta', async () => {
    const product = await stocked(100);
    await clerk.apply(
      [1, 2].map(() => move(product, { type: 'count', from: warehouse.id, qty: 2 })),
    );

    expect(await levelOf(warehouse, product)).toBe(96);
  });
});

test('a move sent again, under its own op id or a new one, moves nothing more', async () => {
  const product = await stocked(10);
  const op = load(product, 4);
  const [first] = await clerk.push(op);
  const [replay, renamed] = await clerk.push(op, { ...op, id: crypto.randomUUID() });

  expect(first.records.stockItem.map(({ qty }) => qty).sort()).toEqual([4, 6]);
  expect(replay).toEqual(first);
  expect([renamed.status, await levelOf(van, product)]).toEqual([200, 4]);
});

test('stock never goes below 0, even by plain SQL', async () => {
  const product = await stocked(3);

  expect(await clerk.push(load(product, 4))).toMatchObject([
    { status: 409, code: 'insufficient_stock' },
  ]);
  await expect(
    server.sql('UPDATE stock_item SET qty = -1 WHERE "productId" = $1', [product.id]),
  ).rejects.toMatchObject({ code: '23514' });
});

test('twenty phones racing for the last 5 units over two server processes get exactly 5', async () => {
  const product = await stocked(5);
  const urls = [server.url, (await server.addProcess()).url];
  const racers = [];
  for (let index = 0; index < 20; index++)
    racers.push(new TestUser(urls[index % 2], (await server.addUser('warehouse')).token));

  const results = (await Promise.all(racers.map((racer) => racer.push(load(product, 1))))).flat();

  expect(results.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(200),
    ...Array(15).fill(409),
  ]);
  expect([await levelOf(warehouse, product), await levelOf(van, product)]).toEqual([0, 5]);
});

test('a van’s stock is seen by its holder alone, follows the van, and is loaded only by a clerk', async () => {
  const product = await stocked(9);
  const [first, second] = [
    await server.addUser('driver', [territory]),
    await server.addUser('driver', [territory]),
  ];
  const spare = await server.admin.create('location', {
    code: 'SPARE',
    name: 'Spare van',
    kind: 'van',
    userId: first.id,
  });
  await clerk.apply([move(product, { type: 'load', from: warehouse.id, to: spare.id, qty: 2 })]);
  const before = await first.pull();
  expect(before.changes.stockItem).toMatchObject([{ locationId: spare.id, qty: 2 }]);
  expect(await rep.records('stockItem')).toEqual([]);

  await server.admin.update('location', spare.id, { userId: second.id });
  expect((await first.pull(before.cursor)).removed.stockItem).toEqual([
    before.changes.stockItem[0].id,
  ]);
  expect(await second.records('stockItem')).toMatchObject([{ qty: 2 }]);
  expect(
    await driver.push(load(product, 1), move(product, { type: 'sale', from: spare.id, qty: 1 })),
  ).toMatchObject([{ status: 403 }, { status: 403 }]);
});

test('after any moves, replays and refusals, each level is the sum of its moves and true to its latest count', async () => {
  const places = [warehouse, van];
  const step = fc.record({
    kind: fc.constantFrom('receive', 'writeOff', 'load', 'count'),
    place: fc.nat(1),
    qty: fc.integer({ min: 1, max: 30 }),
    ago: fc.integer({ min: 1, max: 50 }),
    repeat: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(step, { selector: ({ ago }) => ago, minLength: 6, maxLength: 14 }),
      async (steps) => {
        const product = await stocked(20);
        const ops = steps.map(({ kind, place, qty, ago }) => {
          const here = places[place].id;
          const fields = {
            receive: { type: 'adjust', to: here, qty },
            writeOff: { type: 'adjust', from: here, qty },
            load: { type: 'load', from: here, to: places[1 - place].id, qty },
            count: { type: 'count', ...deltaAt(here, qty - 20), counted: qty },
          };
          return move(product, { ...fields[kind], movedAt: minutesAgo(ago) });
        });
        const results = [
          ...(await clerk.push(...ops)),
          ...(await clerk.push(...ops.filter((_, index) => steps[index].repeat))),
        ];
        const taken = ops.filter(({ id }) =>
          results.some((result) => result.id === id && result.status === 200),
        );
        const inTimeOrder = taken
          .map(({ payload }) => payload)
          .sort((a, b) => a.movedAt.localeCompare(b.movedAt));

        for (const place of places) {
          const expected = inTimeOrder
            .filter(({ from, to }) => [from, to].includes(place.id))
            .reduce(
              (level, { counted, to, qty }) => counted ?? level + (to === place.id ? qty : -qty),
              place === warehouse ? 20 : 0,
            );
          const [{ sum }] = await server.sql(
            `SELECT coalesce(sum(CASE $1::uuid WHEN "to" THEN qty WHEN "from" THEN -qty END), 0)::int AS sum FROM stock_move WHERE "productId" = $2`,
            [place.id, product.id],
          );
          expect([await levelOf(place, product), sum]).toEqual([expected, expected]);
          expect(expected).toBeGreaterThanOrEqual(0);
        }
      },
    ),
    { seed: 2027, numRuns: 30 },
  );
});

test('a user gets a second van only once they have given up the first', async () => {
  const { admin } = server;
  const { id: userId } = await server.addUser('driver', [territory]);
  const first = await admin.create('location', { code: 'A', name: 'Van A', kind: 'van', userId });
  const { id } = await admin.create('location', { code: 'B', name: 'Van B', kind: 'van' });

  expect(await admin.attempt('location', 'update', { id, userId })).toMatchObject({
    code: 'holds_a_van',
    message: 'This user already holds Van A.',
  });
  expect(
    await admin.push(
      makeOp('location', 'update', { id: first.id, userId: null }),
      makeOp('location', 'update', { id, userId }),
    ),
  ).toMatchObject([{ status: 200 }, { status: 200 }]);
});
