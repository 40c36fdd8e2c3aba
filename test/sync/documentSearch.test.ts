import { foldText, searchWords } from '@shelfround/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listCollections } from '@/services/entities/collections';
import { listInvoices } from '@/services/entities/invoices';
import { listOrders } from '@/services/entities/orders';
import { listReturns } from '@/services/entities/returns';
import { copyCustomer } from '../support/copyCustomer.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const { admin } = server;

async function addStores(...names) {
  const team = await server.addTeam();
  const territoryId = team.territory.id;
  const stores = await Promise.all(
    names.map((name) => admin.create('customer', { name, code: name, address: '', territoryId })),
  );
  return { ...team, stores };
}

test('documents are found by store, by number, or by both', async () => {
  const { rep, stores } = await addStores('Café Fairway 107', '7-Eleven', 'Kiosk');
  const product = await admin.create('product', { name: 'Pâté', sku: 'P', barcode: null });
  const numbers = ['FA 9', 'FA 107', 'XY 5%', 'AB_3', 'СЧ №8 É'];
  for (const [place, number] of numbers.entries()) {
    const document = { number, customerId: stores[[0, 1, 0, 1, 2][place]].id };
    const cheque = { amount: 1, method: 'cheque', chequeNumber: `Q4${place}` };
    await rep.create('order', { ...document, lines: [lineOf(product)] });
    await admin.create('invoice', document);
    await rep.create('payment', { ...document, ...cheque });
    await rep.create('return', { ...document, productId: product.id, qty: 1, reason: 'damaged' });
  }
  const phone = await phoneOf(rep);
  const found = async (list, search, filter) =>
    (await list(phone.store, { search, ...filter })).map(({ number }) => number).sort();

  for (const list of [listOrders, listInvoices, listCollections, listReturns]) {
    expect(await found(list, 'fairway CAFE')).toEqual(['FA 9', 'XY 5%']);
    expect(await found(list, 'FA 107')).toEqual(['FA 107', 'FA 9', 'XY 5%']);
    expect(await found(list, 'FA 107', { customerId: stores[1].id })).toEqual(['FA 107']);
    expect(await found(list, '7-eleven fa 10')).toEqual(['FA 107']);
    expect(await found(list, 'ab eleven')).toEqual(['AB_3']);
    expect(await found(list, '%')).toEqual(['XY 5%']);
    expect(await found(list, '_')).toEqual(['AB_3']);
    expect(await found(list, 'eleven 9')).toEqual([]);
    expect(await found(list, '!')).toEqual([]);
    for (const typed of ['СЧ №8 É', 'сч no8 e'])
      expect(await found(list, typed)).toEqual(['СЧ №8 É']);
  }
  expect(await found(listCollections, 'q41')).toEqual(['FA 107']);
  expect(await found(listReturns, 'pate eleven')).toEqual(['AB_3', 'FA 107']);

  const { id: territoryId } = await admin.create('territory');
  for (const place of [1, 0, 2]) {
    await admin.update('customer', stores[place].id, { territoryId });
    await phone.sync();
    for (const typed of ['ab 3', '3']) expect(await found(listOrders, typed)).toEqual(['AB_3']);
  }
});

test('a search finds what has arrived since the last one, and is not misled by a write that was undone', async () => {
  const { rep, stores } = await addStores('Corner shop');
  const customerId = stores[0].id;
  await admin.create('invoice', { customerId, number: 'NORTH-101' });
  const phone = await phoneOf(rep);
  const found = async (search, store = phone.store) =>
    (await listInvoices(store, { search })).map(({ number }) => number);
  expect(await found('south')).toEqual([]);

  await admin.create('invoice', { customerId, number: 'SOUTH-101' });
  await phone.sync();
  expect(await found('south')).toEqual(['SOUTH-101']);

  const undone = phone.store.transaction(async (tx) => {
    await tx.db.raw('delete from "invoice"', []);
    expect(await found('south', tx)).toEqual([]);
    throw new Error('Disk full');
  });
  await expect(undone).rejects.toThrow('Disk full');
  expect(await found('south')).toEqual(['SOUTH-101']);
});

test('each list finds any piece of a number or a name, whatever shape the numbers have', async () => {
  const textOf = (letters, minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
  const some = (text) => [...new Set(fc.sample(text, { seed: 1, numRuns: 80 }))];
  const { rep, stores } = await addStores(...some(textOf('abcxy12', 4, 6)));
  const products = await Promise.all(
    ['bay', 'c1z'].map((name) => admin.create('product', { name, sku: name, barcode: null })),
  );
  const documents = some(textOf('ab-1223', 1, 7)).map((number, at) => ({
    number,
    store: stores[at % stores.length],
    product: products[at % 2],
  }));
  for (const { number, store, product } of documents) {
    const document = { number, customerId: store.id };
    await rep.create('order', { ...document, lines: [lineOf(product)] });
    await admin.create('invoice', document);
    await rep.create('payment', { ...document, amount: 1, method: 'cash' });
    await rep.create('return', { ...document, productId: product.id, qty: 1, reason: 'damaged' });
  }
  const phone = await phoneOf(rep);

  for (const list of [listOrders, listInvoices, listCollections, listReturns]) {
    const textIn = ({ number, store, product }) =>
      `${number} ${store.name} ${list === listReturns ? product.name : ''}`;
    const pieces = fc.constantFrom(...documents).chain((document) =>
      fc.array(
        fc
          .tuple(fc.nat(15), fc.integer({ min: 1, max: 5 }))
          .map(([from, length]) => textIn(document).slice(from, from + length)),
        { minLength: 1, maxLength: 2 },
      ),
    );
    await fc.assert(
      fc.asyncProperty(pieces, async (typed) => {
        const search = typed.join(' ');
        const matching = documents.filter((document) =>
          searchWords(search).every((word) => textIn(document).includes(word)),
        );
        const numbers = (found) => found.map(({ number }) => number).sort();
        expect(numbers(await list(phone.store, { search }))).toEqual(numbers(matching));
      }),
      { seed: 1, numRuns: 400 },
    );
  }
});

async function expectPlainMatches({ store }, typed, numRuns) {
  const all = await listInvoices(store, {});
  const texts = all.map(({ number, customerName }) => foldText(`${number} ${customerName}`));
  const word = fc.constantFrom(...searchWords(typed));
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 3 }), async (words) => {
      const matching = all.filter((_, at) => words.every((one) => texts[at].includes(one)));
      const listed = await listInvoices(store, { search: words.join(' '), limit: 40 });
      expect(listed).toEqual(matching.slice(0, 40));
    }),
    { seed: 1, numRuns },
  );
}

test('a search gives the same matches whether its words are rare or in thousands of documents', async () => {
  const counts = {
    'Giant Mart 12': 11_000,
    'Middling Mart': 2500,
    'Middling Deli 7': 400,
    Tiny: 3,
  };
  const { rep, stores } = await addStores(...Object.keys(counts));
  for (const [place, { id: customerId, name }] of stores.entries()) {
    const first = await admin.create('invoice', { customerId, dueDate: `199${place}-01-01` });
    await server.sql(
      `INSERT INTO invoice SELECT copy.* FROM invoice first, generate_series($2::int, $3::int * 4, 4) n,
         jsonb_populate_record(first, jsonb_build_object('id', gen_random_uuid(),
           'number', (ARRAY['Y-', 'ART ', 'K7-I'])[n % 3 + 1] || n, 'dueDate', date '2000-01-01' + n)) copy
       WHERE first.id = $1`,
      [first.id, place, counts[name]],
    );
  }
  await copyCustomer(server.pool, stores[0], 2100);
  const phone = await phoneOf(rep);

  await expectPlainMatches(phone, 'giant mart middling deli tiny art i y- k7 7 12 123 zz', 300);
  await expectPlainMatches(phone, 'mart 1236 3000 y-12 y-1236 7-i1 i1232', 100);
  // With a year at their end, no two numbers share a stem.
  await phone.store.transaction(({ db }) =>
    db.raw(`update "invoice" set number = number || '/27', search = search || '/27'`, []),
  );
  await expectPlainMatches(phone, 'mart 1236 36/2 y-9996/27', 30);
});
