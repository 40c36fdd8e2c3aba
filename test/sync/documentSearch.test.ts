import { expect, test } from 'vitest';
import { listCollections } from '@/services/entities/collections';
import { listInvoices } from '@/services/entities/invoices';
import { listOrders } from '@/services/entities/orders';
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

test('orders, invoices and collections are found by store, by number, or by both', async () => {
  const { rep, product, stores } = await addStores('Café Hillside 7', 'Harbour Deli');
  const numbers = ['AB-100', 'AB-107', 'XY 2027 5%', 'AB_9'];
  for (const [place, number] of numbers.entries()) {
    const document = { number, customerId: stores[place % 2].id };
    await rep.create('order', { ...document, lines: [lineOf(product)] });
    await admin.create('invoice', document);
    await rep.create('payment', {
      ...document,
      amount: 1,
      method: 'cheque',
      chequeNumber: `Q4${place}`,
    });
  }
  const phone = await phoneOf(rep);
  const found = async (list, search) =>
    (await list(phone.store, { search, limit: 10 })).map(({ number }) => number).sort();

  for (const list of [listOrders, listInvoices, listCollections]) {
    expect(await found(list, 'hillside CAFE')).toEqual(['AB-100', 'XY 2027 5%']);
    expect(await found(list, 'hillside 7')).toEqual(['AB-100', 'XY 2027 5%']);
    expect(await found(list, '7')).toEqual(['AB-100', 'AB-107', 'XY 2027 5%']);
    expect(await found(list, 'ab-10')).toEqual(['AB-100', 'AB-107']);
    expect(await found(list, 'xy 2027')).toEqual(['XY 2027 5%']);
    expect(await found(list, '10 harbour')).toEqual(['AB-107']);
    expect(await found(list, '%')).toEqual(['XY 2027 5%']);
    expect(await found(list, 'b_')).toEqual(['AB_9']);
    expect(await found(list, 'harbour 100')).toEqual([]);
    expect(await found(list, '!')).toEqual([]);
  }
  expect(await found(listCollections, 'q41')).toEqual(['AB-107']);
});

test('a search gives the latest matches, whether they are few or thousands', async () => {
  const { rep, stores } = await addStores('Giant', 'Middling', 'Tiny');
  const counts = [11_000, 800, 3];
  for (const [place, { id, name }] of stores.entries()) {
    const first = await admin.create('invoice', {
      customerId: id,
      number: `#${name}`,
      dueDate: '1990-01-01',
    });
    await server.sql(
      `INSERT INTO invoice SELECT copy.* FROM invoice first, generate_series($2::int, $3::int * 3, 3) n,
         jsonb_populate_record(first, jsonb_build_object(
           'id', gen_random_uuid(), 'number', 'Y-' || n, 'dueDate', date '2000-01-01' + n)) copy
       WHERE first.id = $1`,
      [first.id, place, counts[place]],
    );
  }
  const phone = await phoneOf(rep);
  const all = await listInvoices(phone.store, {});

  for (const search of ['giant', 'middling', 'tiny', 'i', 'y', '-12', '-1234']) {
    const matching = all.filter(({ number, customerName }) =>
      `${number} ${customerName}`.toLowerCase().includes(search),
    );
    expect(matching).not.toEqual([]);
    expect(await listInvoices(phone.store, { search, limit: 40 })).toEqual(matching.slice(0, 40));
  }
});
