import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { changePairings } from '@/services/bluetooth/pairings';
import { findCollection } from '@/services/entities/collections';
import { collect } from '@/services/entities/payments';
import { getCompany } from '@/services/entities/settings';
import { collectionReceipt } from '@/services/receipts/documents';
import { makeReceiptPdf, printReceipt } from '@/services/receipts/issue';
import { decodeEscPos } from '../../dev/standIns/bluetooth/decodeEscPos.ts';
import { fakeBluetooth } from '../fakes/bluetooth.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const folder = await mkdtemp(join(tmpdir(), 'shelfround-pdf-'));
afterAll(() => rm(folder, { recursive: true }));
await server.admin.set('companyName', 'Café Müller 12,50 €');
await server.admin.set('receiptFooter', 'Dziękujemy! 5 €');
await server.admin.set('currency', 'INR');

/** The "PDF" is the page that the phone would lay out. */
async function makePdf(html) {
  const uri = join(folder, crypto.randomUUID());
  await writeFile(uri, html);
  return uri;
}

async function collected({ name = 'Corner Market', paperWidth = 58, ...printer } = {}) {
  const { rep, territory } = await server.addTeam();
  const { id: customerId } = await server.admin.create('customer', {
    name,
    territoryId: territory.id,
  });
  const shares = [];
  for (let count = 0; count < 25; count++)
    shares.push({
      invoiceId: (await server.admin.create('invoice', { customerId })).id,
      amount: 60,
    });
  const bluetooth = fakeBluetooth(printer);
  const phone = await phoneOf(rep, { bluetooth, makePdf });
  const { store, device } = phone;
  await changePairings(device.preferences, { printer: { id: 'one', name: 'MTP-II' }, paperWidth });
  const id = await collect(store, { customerId, tender: { method: 'cash' }, shares });
  const receipt = collectionReceipt(await getCompany(store), await findCollection(store, id));
  return {
    rep,
    phone,
    bluetooth,
    print: () => printReceipt(store, device, receipt),
    paper: () => decodeEscPos(Buffer.concat(bluetooth.chunks.splice(0))),
    page: async () => readFile((await makeReceiptPdf(store, device, receipt)).uri, 'utf8'),
  };
}

test.each([
  [58, 32],
  [80, 48],
])(
  'a receipt fills %s mm paper in code pages, and a reprint says COPY',
  async (paperWidth, columns) => {
    const { print, paper } = await collected({ name: 'Żabka Łódź Продукты', paperWidth });

    expect(await print()).toBeNull();
    const original = paper();
    await print();

    expect(original).toMatch(
      /Café Müller 12,50 €.*-R1.*Żabka Łódź Продукты.*─{32}.*─{32}\s+Total INR +1,500\.00.*Dziękujemy! 5 €/s,
    );
    expect(Math.max(...original.split('\n').map(({ length }) => length))).toBe(columns);
    expect([original, paper()].map((text) => text.includes('COPY'))).toEqual([false, true]);
  },
);

test('a name stays text on paper and in the PDF', async () => {
  const { print, paper, page } = await collected({ name: '김가네 <b>A&B\x1bp0\x1dV1' });

  await print();

  expect(paper()).toContain('??? <b>A&B p0 V1');
  expect(await page()).toContain('김가네 &#60;b&#62;A&#38;B');
});

test('a printer lost at byte 900 leaves one PDF attachment, and no second payment', async () => {
  const { rep, phone, bluetooth, print } = await collected({ failsAt: 900 });

  const { cause, pdf } = await print();
  bluetooth.state = 'off';
  const again = await print();
  await phone.sync();

  expect([cause.message, again.cause.message]).toEqual([
    'MTP-II is out of reach.',
    'Bluetooth is off.',
  ]);
  expect(await readFile(pdf.uri, 'utf8')).not.toContain('COPY');
  expect(await rep.records('attachment')).toMatchObject([
    { ownerType: 'payment', mime: 'application/pdf' },
  ]);
  expect(await rep.records('payment')).toHaveLength(25);
});
