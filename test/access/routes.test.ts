import { EXPORT_KINDS } from '@shelfround/domain';
import { expect, test } from 'vitest';
import { addCompany, draftAt, sendDrafts } from '../support/company.ts';
import { attachPng } from '../support/media.ts';
import { minutesAgo } from '../support/records.ts';
import { TestUser } from '../support/server.ts';
import { serverForSuite } from '../support/suite.ts';
import { asRow, cellsOf, ENTITIES, ROUTES } from './table.ts';

const server = await serverForSuite();
const company = await addCompany(server);
const { users, far } = company;

async function addKey(access) {
  const { key } = await server.admin.call('POST', '/integration-keys', { name: access, access });
  return new TestUser(server.url, key);
}

test('every route admits those whom the table names, and nobody else', async () => {
  const callers = {
    ...users,
    r: await addKey('read'),
    w: await addKey('write'),
    '?': new TestUser(server.url),
  };
  const { paths } = await callers['?'].call('GET', '/openapi.json');

  const admitted = {};
  for (const [path, methods] of Object.entries(paths)) {
    for (const method of Object.keys(methods).map((name) => name.toUpperCase())) {
      const letters = Object.entries(callers).map(async ([letter, caller]) => {
        const { status } = await caller.send(method, path.replace(/\{\w+\}/g, 'x'));
        expect(status, `${method} ${path}`).toBeLessThan(500);
        return [401, 403].includes(status) ? '' : letter;
      });
      admitted[`${method} ${path}`] = (await Promise.all(letters)).join('');
    }
  }

  expect(admitted).toEqual(ROUTES);
});

test('work outside a territory changes no report, list or export inside it', async () => {
  const lists = [
    '/attention',
    ...EXPORT_KINDS.filter((kind) => kind !== 'products').map((kind) => `/exports/${kind}`),
    ...Object.keys(ROUTES).flatMap((route) => /^GET (\/reports[^{]*)$/.exec(route)?.[1] ?? []),
  ];
  const filters = [
    '',
    `?userId=${far.seller.id}`,
    `?territoryId=${far.territory.id}`,
    `?customerId=${far.customer.id}`,
  ];
  const asked = lists.flatMap((path) => [
    ['A', /^\/reports\/(kpis|distribution)/.test(path) ? path + filters[1] : path],
    ...[...'RDWS'].flatMap((letter) => filters.map((filter) => [letter, path + filter])),
  ]);
  const ask = () =>
    Promise.all(asked.map(async ([letter, path]) => (await users[letter].fetch(path)).text()));
  const before = await ask();

  const draft = draftAt(far);
  for (const [entity, { pull }] of Object.entries(ENTITIES))
    if (!pull.split('|')[2].includes('R')) draft.stored(entity);
  const visit = draft.stored('visit', { status: 'in_progress', checkInAt: minutesAgo(0) });
  draft.stored('answer', { visitId: visit.id, productId: far.product.id });
  draft.send(far.seller, 'visit', 'update', {
    id: visit.id,
    status: 'completed',
    checkOutAt: minutesAgo(0),
  });
  await sendDrafts([draft]);
  await attachPng(far.seller, 'visit', visit.id);
  const after = await ask();

  const changed = asked.filter((_, at) => before[at] !== after[at]);
  const isClerksStock = (letter, path) => letter === 'W' && path.startsWith('/exports/stock');
  expect(
    changed.filter(([letter, path]) => letter !== 'A' && !isClerksStock(letter, path)),
  ).toEqual([]);
  expect(
    changed.filter(([letter]) => letter === 'A').map(([, path]) => path.split('?')[0]),
  ).toEqual(lists);
});

const read = (path) => (user, record, site) => user.send('GET', path(record, site));
const readPicture =
  (entity) =>
  async (user, { id }, { seller }) =>
    user.send('GET', `/media/${await attachPng(seller, entity, id)}`);

test.each([
  ['a store’s picture', 'RDWSA | RDWSA | A', 'customer', readPicture('customer')],
  ['a visit’s picture', 'RDSA | RSA | A', 'visit', readPicture('visit')],
  ['an answer’s picture', 'RDSA | RSA | A', 'answer', readPicture('answer')],
  ['a payment’s receipt', 'RDSA | RDSA | A', 'payment', readPicture('payment')],
  ...['order', 'return', 'payment'].map((entity) => [
    `an old ${entity}`,
    'RDSA | SA | A',
    entity,
    read(({ id }) => `/reports/documents/${id}`),
  ]),
  ['a visit’s review', 'RDSA | SA | A', 'visit', read(({ id }) => `/reports/visits/${id}`)],
  ['a day’s review', 'RDWSA | WSA | WA', 'dayClose', read(({ id }) => `/day-closes/${id}/review`)],
  [
    'the last answers',
    'SA | SA | A',
    'answer',
    read(
      ({ userId }, { customer }) => `/answers/latest?customerId=${customer.id}&userId=${userId}`,
    ),
  ],
  [
    'a decision',
    'SA | SA | A',
    'return',
    (user, { id }) => user.send('POST', `/attention/return/${id}`, { action: 'approve' }),
  ],
])('%s is open to %s', async (_, row, entity, request) => {
  const cells = cellsOf(company).map((cell) => ({ ...cell, draft: draftAt(cell.site) }));
  const records = cells.map(({ draft }) => draft.stored(entity));
  await sendDrafts(cells.map(({ draft }) => draft));

  for (const [at, cell] of cells.entries())
    cell.isAllowed = (await request(cell.user, records[at], cell.site)).status === 200;

  expect(asRow(cells)).toBe(row);
});
