import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { attachFile } from '@/services/entities/attachments';
import { createCustomer, updateCustomer } from '@/services/entities/customers';
import { closeDay } from '@/services/entities/dayCloses';
import { deliver } from '@/services/entities/deliveries';
import { assignOrders } from '@/services/entities/dispatch';
import { collect } from '@/services/entities/payments';
import { loadVan } from '@/services/entities/pickLists';
import { takeReturn } from '@/services/entities/returns';
import { visitNow } from '@/services/entities/visits';
import { dayOf } from '@/utils/days';
import { dropDatabase, ensureDatabase } from '../../dev/scripts/postgres.ts';
import { decide, needsAttention } from '../support/attention.ts';
import { runScript } from '../support/command.ts';
import { addDepot } from '../support/depot.ts';
import { attachPng, makePng } from '../support/media.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';
import { dumpFiles, loadFiles } from '../upgrades/dumps.ts';

const server = await serverForSuite();
const { DATABASE_URL, MEDIA_DIR } = server.env;

/** Takes a backup as the manual says, and gives a way to restore it. */
function backUp() {
  const input = execFileSync('pg_dump', ['--format=custom', DATABASE_URL]);
  const media = dumpFiles(MEDIA_DIR);
  return () =>
    server.restart(async () => {
      await dropDatabase(DATABASE_URL);
      await ensureDatabase(DATABASE_URL);
      execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', DATABASE_URL], {
        input,
      });
      rmSync(MEDIA_DIR, { recursive: true });
      mkdirSync(MEDIA_DIR);
      loadFiles(MEDIA_DIR, media);
      expect(await runScript(['server/src/commands/renew-epoch.ts'], server.env)).toMatchObject({
        exitCode: 0,
      });
    });
}

test('after a restore, phones bring back their work once, in order, and drop what is gone', async () => {
  const { rep, supervisor, territory, customer, product } = await server.addTeam();
  const [field, office] = [await phoneOf(rep), await phoneOf(supervisor)];
  await field.submitOrder(customer, [lineOf(product, 1)]);
  await field.sync();
  const restore = backUp();

  const kiosk = await createCustomer(field.store, {
    name: 'Kiosk',
    code: customer.code,
    territoryId: territory.id,
  });
  await field.submitOrder(kiosk, [lineOf(product, 2)]);
  await field.sync();
  await updateCustomer(field.store, kiosk.id, { code: 'KIOSK' });
  await server.admin.create('product');
  await field.sync();
  await office.sync();
  await updateCustomer(office.store, kiosk.id, { name: 'Harbour Kiosk' });
  await office.sync();

  await restore();
  // The office learns of it by a pull, and too early for its edit; the rep learns by a push.
  await office.sync();
  await field.submitOrder(kiosk, [lineOf(product, 3)]);
  await field.sync();
  await office.sync();

  for (const holder of [supervisor, field, office]) {
    const totals = (await holder.records('order')).map(({ total }) => total);
    expect(totals.sort((a, b) => a - b)).toEqual([5, 10, 15]);
    expect(await holder.record('customer', kiosk.id)).toMatchObject({
      code: 'KIOSK',
      name: 'Harbour Kiosk',
    });
    expect(await holder.records('product')).toMatchObject([{ id: product.id }]);
  }
  expect([await field.unsent(), await office.unsent()]).toEqual([[], []]);
  expect(await server.sql(`SELECT entity FROM refused_op WHERE status = 'open'`)).toEqual([]);
});

function takeCash({ store }, { id: customerId }, invoiceId, amount) {
  return collect(store, {
    customerId,
    tender: { method: 'cash' },
    shares: [{ invoiceId, amount }],
  });
}

async function syncAll(phones) {
  for (const phone of phones) await phone.sync();
}

async function addBranch() {
  const depot = await addDepot(server);
  const { customer, rep, supervisor, clerk, driver } = depot;
  const users = [rep, supervisor, clerk, driver, await server.addUser('rep', [depot.territory])];
  await attachPng(rep, 'customer', customer.id);
  return {
    ...depot,
    product: await depot.stocked(100),
    invoice: await server.admin.create('invoice', { customerId: customer.id }),
    phones: await Promise.all(users.map((user) => phoneOf(user))),
  };
}

/** A day in which each phone's work rests on another's, or on a decision of the office. */
async function workADay({ phones, customer, product, invoice, supervisor, driver, warehouse }) {
  const [field, office, desk, van, late] = phones;
  const day = dayOf(field.store.clock.now());
  const picture = (size) => ({ mime: 'image/png', bytes: makePng(size, size) });
  async function rule(phone, action) {
    await phone.sync();
    const [item] = await needsAttention(supervisor);
    expect(await decide(supervisor, item, action)).toEqual({ status: 200, body: [] });
  }

  const order = await field.submitOrder(customer, [{ ...lineOf(product, 10), price: 4 }]);
  await takeCash(field, customer, invoice.id, 60);
  await attachFile(field.store, { type: 'order', id: order.id, label: '' }, picture(2));
  await rule(field, 'confirm');
  await office.sync();
  await assignOrders(
    office.store,
    [{ ...order, territoryId: customer.territoryId, customerName: customer.name }],
    driver.id,
    day,
  );
  await syncAll([office, desk]);
  await loadVan(desk.store, { day, warehouseId: warehouse.id, driverId: driver.id });
  await desk.sync();

  // These two have not heard that the invoice has only 40 left.
  await takeCash(late, customer, invoice.id, 70);
  await rule(late, 'refund');
  await takeCash(van, customer, invoice.id, 50);
  await rule(van, 'keep_as_credit');

  const [delivery] = await van.records('delivery');
  const outcome = {
    deliveredLines: [{ productId: product.id, qty: 9 }],
    reason: 'No room',
    signerName: 'Mei',
    signature: picture(3),
  };
  const { invoiceId } = await deliver(van.store, delivery.id, outcome);
  await takeCash(van, customer, invoiceId, 20);
  await takeReturn(van.store, {
    customerId: customer.id,
    productId: product.id,
    qty: 2,
    reason: 'wrong_item',
    invoiceId,
    note: '',
  });
  await closeDay(van.store, { cash: 70, cheques: 0 });
  await rule(van, 'approve');
  await syncAll(phones);
}

const BOOKS = {
  invoice: 'amount::int, paid::int',
  payment: '"userId", "invoiceId", amount, "receivedAt"',
  payment_reversal: '"paymentId", amount, refunded',
  credit: 'amount::int',
  credit_use: 'amount',
  order: 'number, status, "deliveredTotal"',
  delivery: 'status, "signatureId", flags',
  return: 'status, amount',
  stock_item: 'qty',
  stock_move: '"from", "to", qty',
  day_close: 'cash',
  attachment: 'uploaded',
  decision: 'action, "deciderId"',
};

async function readBooks() {
  const books = { media: dumpFiles(MEDIA_DIR), attention: await needsAttention(server.admin) };
  for (const [table, columns] of Object.entries(BOOKS))
    books[table] = await server.sql(`SELECT id, ${columns} FROM "${table}" ORDER BY 2, 1`);
  books.reviews = await Promise.all(
    books.day_close.map(({ id }) => server.admin.call('GET', `/day-closes/${id}/review`)),
  );
  return books;
}

test('cash, goods, files and the office’s decisions come back once, whichever phone is first', async () => {
  const turns = [
    [0, 1, 2, 3, 4],
    [4, 3, 2, 1, 0],
    [1, 3, 0, 4, 2],
  ];
  const branches = await Promise.all(turns.map(addBranch));
  const restore = backUp();
  await Promise.all(branches.map(workADay));
  const before = await readBooks();
  const each = (...rows) => rows.flatMap((row) => turns.map(() => row));
  expect(before).toMatchObject({
    invoice: each({ amount: 36, paid: 28 }, { amount: 100, paid: 60 }),
    credit: each({ amount: 50 }),
    stock_item: each({ qty: 3 }, { qty: 90 }),
    reviews: each({ cash: 70, problems: [] }),
  });

  await restore();
  for (const [at, { phones }] of branches.entries()) {
    for (let round = 0; round < 3; round++) await syncAll(turns[at].map((turn) => phones[turn]));
  }

  expect(await readBooks()).toEqual(before);
  for (const phone of branches.flatMap(({ phones }) => phones)) {
    expect(await phone.unsent()).toEqual([]);
    expect((await phone.records('invoice')).map(({ paid }) => paid).sort()).toEqual([28, 60]);
    phone.requests.length = 0;
    await phone.sync();
    expect(phone.requests).toEqual(['/sync']);
  }
}, 180_000);

test('a seal that was altered does nothing, and a true one works once', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const invoice = await server.admin.create('invoice', { customerId: customer.id });
  const restore = backUp();
  await rep.attempt('payment', 'create', { invoiceId: invoice.id, amount: 120, method: 'cash' });
  await decide(supervisor, (await needsAttention(supervisor))[0], 'keep_as_credit');
  const [{ seal }] = await rep.records('decision');
  await restore();
  const [head, body, signature] = seal.split('.');
  const more = Buffer.from(
    String(Buffer.from(body, 'base64url')).replaceAll('"amount":120', '"amount":999'),
  );
  const altered = [head, more.toString('base64url'), signature].join('.');

  const reply = await rep.call('POST', '/attention/seals', {
    seals: [altered, rep.token, seal, seal],
  });

  expect([reply, await rep.records('credit')]).toMatchObject([{ seals: [] }, [{ amount: 120 }]]);
});

test('an acknowledged visit does not need attention again, though its seal comes back first', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const [field, office] = [await phoneOf(rep), await phoneOf(supervisor)];
  const restore = backUp();
  const visit = await visitNow(field.store, customer.id, null);
  await field.sync();
  const [item] = await needsAttention(supervisor);
  expect(item).toMatchObject({ recordId: visit.id });
  await decide(supervisor, item, 'acknowledge');
  await office.sync();

  await restore();
  for (const phone of [office, field, office]) await phone.sync();

  expect(await supervisor.record('visit', visit.id)).toMatchObject({ flags: ['no_location'] });
  expect(await needsAttention(supervisor)).toEqual([]);
});
