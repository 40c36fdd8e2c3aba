import { randomUUID } from 'node:crypto';
import { EXPORT_KINDS } from '@shelfround/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SYNCED_TABLES } from '@/services/tables';
import { addCompany, draftAt, pushAll, sendDrafts } from '../support/company.ts';
import { lineOf, makeRecord } from '../support/records.ts';
import { SAMPLES } from '../support/samples.ts';
import { makeOp, TestUser } from '../support/server.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';
import { awkward, holds, seed, spoil } from './holds.ts';

const server = await serverForSuite();
const { admin } = server;
const { near } = await addCompany(server);
const { key } = await admin.call('POST', '/integration-keys', { name: 'ERP', access: 'write' });
const erp = new TestUser(server.url, key);
const callerOf = (path) => (path.startsWith('/integration/') ? erp : admin);
const { paths } = await admin.call('GET', '/openapi.json');

const goodOp = () => makeOp('product', 'create', makeRecord('product'));
const post = (path, body, type = 'application/json') =>
  admin.fetch(path, { method: 'POST', body, headers: { 'content-type': type } });

/** `unprocessable` is a handler that threw, and 503 would be retried for ever. */
const isVerdict = ({ status, code }) => status < 500 && code !== 'unprocessable';

test('an op with any value in any field gets a verdict, and what is taken can be read again', async () => {
  const tries = SYNCED_TABLES.filter(({ name }) => SAMPLES[name].fields).flatMap(
    ({ name, schema }, index) => {
      const fields = Object.keys(schema.shape);
      const inputs = fc.tuple(fc.constantFrom('create', 'update', 'nested'), fc.nat(), awkward);
      return fc
        .sample(inputs, { seed: seed + index, numRuns: fields.length * 3 })
        .map(([way, which, value]) => {
          const draft = draftAt(near);
          const record = way === 'update' ? draft.stored(name) : draft.fresh(name);
          const payload =
            way === 'nested'
              ? spoil(record, which, value)
              : { ...record, [fields[which % fields.length]]: value };
          return {
            draft,
            user: near[SAMPLES[name].by ?? 'admin'],
            op: makeOp(name, way === 'update' ? way : 'create', payload),
          };
        });
    },
  );
  await sendDrafts(tries.map(({ draft }) => draft));

  await pushAll(tries);

  expect(
    tries
      .filter(({ result }) => !isVerdict(result))
      .slice(0, 3)
      .map(({ op, result }) => [op, result]),
  ).toEqual([]);
  for (const user of [admin, near.seller]) {
    const phone = await phoneOf(user);
    for (const { name, schema } of SYNCED_TABLES)
      expect(
        (await phone.records(name)).filter((record) => !schema.safeParse(record).success),
        name,
      ).toEqual([]);
  }
  const lists = [
    ...Object.keys(paths).filter((path) => /^\/(reports[^{]*|attention)$/.test(path)),
    ...EXPORT_KINDS.map((kind) => `/exports/${kind}`),
  ];
  for (const path of lists) expect((await admin.send('GET', path)).status, path).toBe(200);
}, 180_000);

test('a malformed op is refused, and holds up no other', () =>
  holds(
    20,
    fc.array(fc.tuple(fc.constantFrom('id', 'entity', 'op', 'payload', null), awkward)),
    async (faults) => {
      const ops = faults.map(([part, value]) => (part ? { ...goodOp(), [part]: value } : value));

      const results = await admin.push(...ops, goodOp());

      expect(
        results.filter((result) => !isVerdict(result) || typeof result.id !== 'string'),
      ).toEqual([]);
      expect(results[ops.length].status).toBe(200);
    },
  ));

test('text and amounts are stored as they were sent, or refused', () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'\0\\"\'{},%\n', '\ud800'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    ),
  });
  const amount = fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true, min: 0 }),
    fc.integer({ min: 0, max: 1e15 }).map((value) => value / 1e4),
  );

  return holds(
    10,
    fc.array(fc.tuple(text, amount), { minLength: 30, maxLength: 30 }),
    async (pairs) => {
      const sent = pairs.map(([name, price]) => makeRecord('product', { name, price }));

      const results = await admin.push(
        ...sent.map((product) => makeOp('product', 'create', product)),
      );

      for (const [at, { status, records, message }] of results.entries()) {
        if (status === 200)
          expect(records.product).toMatchObject([{ ...sent[at], name: sent[at].name.trim() }]);
        else expect([status, message]).toEqual([400, expect.stringMatching(/^(name|price): /)]);
      }
    },
  );
});

test('any value in a query gets an answer or a refusal', async () => {
  const kinds = { '/exports/{kind}': 'orders', '/integration/v1/{kind}': 'orders' };
  const values = [
    '',
    '-1',
    '1.5',
    '1e99',
    'Infinity',
    '%00',
    '%ff',
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.9999999-14:00',
  ];
  const asked = Object.entries(paths).flatMap(([path, { get }]) =>
    (get?.parameters ?? [])
      .filter((one) => one.in === 'query')
      .flatMap(({ name }) =>
        values.map((value) => `${path.replace('{kind}', kinds[path])}?${name}=${value}`),
      ),
  );
  // The reports share one filter.
  const urls = asked.filter(
    (url) => !url.startsWith('/reports/') || /^\/reports\/(kpis|answers)\?/.test(url),
  );

  const statuses = await Promise.all(
    urls.map(async (url) => (await callerOf(url).send('GET', url)).status),
  );

  expect(urls.filter((_, at) => statuses[at] >= 500)).toEqual([]);
});

test.each(['id', 'payload'])(
  'an op whose %s is nested without end is refused, and holds up no other',
  async (part) => {
    const body = JSON.stringify({ ops: [{ ...goodOp(), [part]: { name: 'DEEP' } }, goodOp()] });

    const response = await post(
      '/sync/ops',
      body.replace('"DEEP"', '['.repeat(100_000) + ']'.repeat(100_000)),
    );

    expect(await response.json()).toMatchObject({ results: [{ status: 400 }, { status: 200 }] });
  },
);

const many = (length, make) => Array.from({ length }, (_, at) => make(at));
test.each([
  ['order', /^lines: .*1000/, { lines: many(1001, () => lineOf(near.product)) }],
  ['order', /^lines.0.qty: .*9999/, { lines: [lineOf(near.product, 10_000)] }],
  ['order', /99999999999/, { lines: [{ ...lineOf(near.product, 2), price: 99_999_999_999 }] }],
  ['payment', /^amount: .*99999999999/, { amount: 1e11 }],
  ['customer', /^name: .*200/, { name: 'x'.repeat(201) }],
  ['customer', /^contacts: .*20/, { contacts: many(21, () => ({})) }],
  ['planogram', /^slots: .*500/, { slots: many(501, (at) => ({ ...near.slots[0], id: `${at}` })) }],
  [
    'monitoring',
    /^questions: .*1000/,
    { questions: many(1001, (at) => ({ id: `${at}`, label: 'Q', type: 'bool' })) },
  ],
])('past a limit, %s is refused with %s', async (entity, words, fields) => {
  const draft = draftAt(near);
  const record = draft.fresh(entity, fields);
  await sendDrafts([draft]);

  expect(await admin.attempt(entity, 'create', record)).toMatchObject({
    status: 400,
    message: expect.stringMatching(words),
  });
});

const FORM = 'multipart/form-data; boundary=b';
const CUT_SHORT = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nsku';
const postAsErp = (path, body) =>
  erp.fetch(`/integration/v1/${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  });
test.each([
  ['an undecodable URL', 400, () => admin.fetch('/media/%E0%A4%A')],
  ['an overlong part of a path', 414, () => admin.fetch(`/media/${'a'.repeat(2000)}`)],
  ['a form with no boundary', 400, () => post('/media', 'a', 'multipart/form-data')],
  ['a form that is no form', 400, () => post('/media', 'a', FORM)],
  ['a form cut short', 400, () => post('/imports/products', CUT_SHORT, FORM)],
  ['1,001 ops', 400, () => post('/sync/ops', JSON.stringify({ ops: many(1001, goodOp) }))],
  ['10,001 items', 400, () => postAsErp('products', { items: many(10_001, () => ({})) })],
  [
    '1,001 orders to confirm',
    400,
    () => postAsErp('orders/confirm', { ids: many(1001, () => randomUUID()) }),
  ],
])('%s gets a %i in the one error shape', async (_, statusCode, request) => {
  const response = await request();

  expect([response.status, await response.json()]).toEqual([
    statusCode,
    { statusCode, code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) },
  ]);
});
