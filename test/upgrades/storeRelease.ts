import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { version } from '@/package.json';
import { attachFile } from '@/services/entities/attachments';
import { createCustomer } from '@/services/entities/customers';
import { getDraft, saveDraft } from '@/services/entities/orderDrafts';
import { collect } from '@/services/entities/payments';
import { SYNCED_TABLES } from '@/services/tables';
import { addCompany, draftAt, sendDrafts } from '../support/company.ts';
import { makePng } from '../support/media.ts';
import { dropReply } from '../support/phone.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';
import { dumpFiles, dumpPhone, dumpServer } from './dumps.ts';

const server = await serverForSuite();
const { admin, env } = server;

test(`stores what release ${version} leaves on a server and a phone`, async () => {
  const { sites, near } = await addCompany(server);
  const { territory, product } = near;
  const draft = draftAt(sites.A[0]);
  SYNCED_TABLES.forEach(({ name }) => draft.stored(name));
  const invoice = draft.stored('invoice');
  await sendDrafts([draft]);

  const customer = await admin.create('customer', {
    territoryId: territory.id,
    code: 'CAFE',
    name: "Café d'Or",
  });
  const phone = await phoneOf(admin);
  const { store } = phone;
  const attach = (size) =>
    attachFile(
      store,
      { type: 'customer', id: customer.id, label: customer.name },
      { mime: 'image/png', bytes: makePng(size, size) },
    );

  // Five orders: accepted, failed with its customer, taken but unanswered, queued, and a draft.
  await attach(1);
  await phone.submitOrder(customer, [lineOf(product, 1)]);
  const kiosk = await createCustomer(store, {
    name: 'Kiosk',
    code: 'CAFE',
    territoryId: territory.id,
  });
  await phone.submitOrder(kiosk, [lineOf(product, 2)]);
  await phone.sync();
  await phone.submitOrder(customer, [lineOf(product, 3)]);
  phone.intercept('/sync/ops', dropReply);
  await expect(phone.sync()).rejects.toThrow();
  await phone.submitOrder(customer, [lineOf(product, 4)]);
  await saveDraft(store, { ...(await getDraft(store, customer.id)), lines: [lineOf(product, 5)] });
  await attach(2);
  await collect(store, {
    customerId: invoice.customerId,
    tender: { method: 'cash' },
    shares: [{ invoiceId: invoice.id, amount: 9.5 }],
  });

  for (const { name } of SYNCED_TABLES) expect(await phone.records(name), name).not.toEqual([]);

  // This fails if the folder exists: what a release stored never changes.
  const folder = join(import.meta.dirname, 'releases', version);
  mkdirSync(folder);
  const files = {
    media: dumpFiles(env.MEDIA_DIR),
    documents: dumpFiles(join(phone.folder, 'documents')),
  };
  writeFileSync(join(folder, 'files.json'), `${JSON.stringify(files, null, 2)}\n`);
  writeFileSync(join(folder, 'phone.sql'), dumpPhone(join(phone.folder, `${admin.id}.db`)));
  writeFileSync(join(folder, 'server.sql'), dumpServer(env.DATABASE_URL));
});
