import { expect, test } from 'vitest';
import { storeOn } from '@/services/core/store';
import { listInvoices } from '@/services/entities/invoices';
import { getKeptKpis, getKpis, keepKpis } from '@/services/entities/kpis';
import { addFieldTeam } from '../support/fieldWork.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

test('a large team’s visits and sales all count, each once', async () => {
  const { territory, supervisor, customer, visit, order } = await addFieldTeam(server);
  const now = new Date().toISOString();
  for (let count = 0; count < 12; count++) {
    const rep = await server.addUser('rep', [territory]);
    await visit(rep, customer, now);
    await order(rep, customer, now, [1]);
  }

  const { store } = await phoneOf(supervisor);
  expect(
    await getKpis(store, { month: now.slice(0, 7), kpis: ['visits', 'sales_value'], ofTeam: true }),
  ).toEqual({ visits: 12, sales_value: 60 });
});

test('kept figures outlive a restart, and never stand in for another month or territory', async () => {
  const { supervisor } = await server.addTeam();
  const phone = await phoneOf(supervisor);
  const request = { month: '2027-01', kpis: ['visits'], ofTeam: true };
  await keepKpis(phone.store, request, { visits: 12 });
  await phone.restart();

  expect(await getKeptKpis(phone.store, request)).toEqual({ visits: 12 });
  expect(await getKeptKpis(phone.store, { ...request, month: '2027-02' })).toEqual({});

  const territoryIds = [(await server.admin.create('territory')).id];
  await server.admin.call('PATCH', `/users/${supervisor.id}`, { territoryIds });
  await phone.sync();
  expect(await getKeptKpis(phone.store, request)).toEqual({});
});

test('each word of a search may be in a document’s number or its customer', async () => {
  const { territory, rep } = await server.addTeam();
  for (const [name, ...numbers] of [
    ['Café Luna', 'INV-X1', 'INV-Y2'],
    ['Harbour Kiosk', 'INV-X3'],
  ]) {
    const { id: customerId } = await server.admin.create('customer', {
      name,
      territoryId: territory.id,
    });
    for (const number of numbers) await server.admin.create('invoice', { customerId, number });
  }
  const { store } = await phoneOf(rep);
  const found = async (search) =>
    (await listInvoices(store, { search })).map(({ number }) => number).sort();

  expect(await found('cafe')).toEqual(['INV-X1', 'INV-Y2']);
  expect(await found('inv-x')).toEqual(['INV-X1', 'INV-X3']);
  expect(await found('LUNA inv-x')).toEqual(['INV-X1']);
  expect(await found('kiosk y2')).toEqual([]);
});

test('a read that is no longer wanted stops at its next statement, and frees the database', async () => {
  const { store, session } = await phoneOf((await server.addTeam()).rep);
  const leaving = new AbortController();

  const read = session.database.snapshot(new Set(), leaving.signal, async (db) => {
    await listInvoices(storeOn(db, store), {});
    leaving.abort();
    return listInvoices(storeOn(db, store), {});
  });

  await expect(read).rejects.toHaveProperty('cause.message', 'This read is no longer wanted.');
  expect(await listInvoices(store, {})).toEqual([]);
});

test('when one of two reads made side by side fails, the other stops too', async () => {
  const { database } = (await phoneOf((await server.addTeam()).rep)).session;
  let other;

  const read = database.snapshot(new Set(), new AbortController().signal, (db) => {
    other = new Promise((resolve) => setTimeout(resolve)).then(() => db.raw('select 1', []));
    return Promise.all([other, db.raw('select * from nowhere', [])]);
  });

  await expect(read).rejects.toThrow('no such table');
  await expect(other).rejects.toThrow('This read is no longer wanted.');
});

test('an urgent read waits for the write under way, and for nothing behind it', async () => {
  const { database } = (await phoneOf((await server.addTeam()).rep)).session;
  const turns = [];
  const write = (name) => database.transaction(async () => turns.push(name));
  const read = (name, isUrgent) =>
    database.snapshot(
      new Set(),
      new AbortController().signal,
      async () => turns.push(name),
      isUrgent,
    );

  await Promise.all([write('page'), read('refresh', false), write('next page'), read('key', true)]);

  expect(turns).toEqual(['page', 'key', 'refresh', 'next page']);
});
