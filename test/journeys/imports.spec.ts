import { readFile } from 'node:fs/promises';
import { addDepot } from '../support/depot.ts';
import { workbookOf } from '../support/imports.ts';
import { expect, test } from '../support/journey.ts';

const csv = (name, lines, encoding = 'utf8') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n'), encoding),
});

test('an admin imports customers and products, and finds them on the phone', async ({
  server,
  openPhone,
}) => {
  await server.admin.create('territory', { name: 'North' });
  const phone = await openPhone(server.admin);
  await phone.tap('Import');
  await phone.picture('import-choose');

  const stores = [
    'store_number;Enseigne;address;city;latitude;longitude',
    '1;Café Müller;1 Mill Road;Ames;42,02;-93,61',
    '2;Hillside Wine, Spirits and General Provisions of Story County;22 Elm Street;Nevada;;',
    '3;Corner Shop;3 Oak Avenue;Boone;420,5;-93,88',
  ];
  await phone.pickFile(/^Customers.*Adds/, csv('stores.csv', stores, 'latin1'));
  await phone.sees(/not text in the encoding/);
  await phone.picture('import-encoding');
  await phone.tap('Western European', 'Name: Choose a column');
  await phone.picture('import-column');
  await phone.tap(/^Enseigne/, 'Preview');
  await phone.sees('Rows 2–3 · Territory', 'Nothing to import');

  await phone.back();
  await phone.tap(/^Territory for new customers/, 'North');
  await phone.picture('import-match');
  await phone.tap('Preview');
  await phone.sees('Row 4 · latitude', 'Café Müller');
  await phone.picture('import-preview');
  expect(await server.admin.records('customer')).toEqual([]);

  await phone.cutServer();
  await phone.tap('Import 2 rows');
  await phone.sees(/cannot be reached/);
  await phone.picture('import-offline');
  await phone.restoreServer();
  await phone.tap('Import 2 rows');
  await phone.sees(/2 rows were saved/, 'Row 4 · latitude');
  await phone.picture('import-done');

  await phone.tap('Another file');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.setViewportSize({ width: 1024, height: 768 });
  await phone.pickFile(
    /^Products.*Adds/,
    csv('prices.csv', ['SKU,Product name,Price', 'W1,Malbec,30.99']),
  );
  await phone.fill({ 'Unit for new products': 'bottle' });
  await phone.picture('import-tablet');
  await phone.tap('Preview', 'Import 1 row', 'Done', 'Customers');
  await phone.sees('Café Müller', /1 Mill Road, Ames/);
  expect(await server.admin.records('product')).toMatchObject([
    { sku: 'W1', price: 30.99, unit: 'bottle' },
  ]);
});

test('an admin settles dates, picks a sheet, follows a long import and shares files', async ({
  server,
  openPhone,
}) => {
  const { customer, product, warehouse, levelOf } = await addDepot(server);
  const phone = await openPhone(server.admin);
  async function shared(button) {
    const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
    return readFile(await file.path(), 'utf8');
  }

  await phone.tap('Import');
  const template = (await shared('Invoices')).trim();
  await phone.picture('import-templates');
  await phone.pickFile(
    /^Invoices.*Adds/,
    csv('open.csv', [template, `F-1,${customer.code},80,,03/04/2020,03/05/2020`]),
  );
  await phone.tap('Preview');
  await phone.sees(/could be 2020-04-03 or 2020-03-04/, 'Nothing to import');
  await phone.picture('import-dates');
  await phone.tap(/^Month first/, 'Import 1 row', 'Another file');
  expect(await server.admin.records('invoice')).toMatchObject([
    { issueDate: '2020-03-04', dueDate: '2020-03-05' },
  ]);

  const sheetOf = (qty) => [
    ['SKU', 'On hand'],
    [product.sku, qty],
  ];
  const buffer = await workbookOf({ November: sheetOf(5), December: sheetOf(48) });
  await phone.pickFile(/^Opening stock.*Sets/, {
    name: 'stocktake.xlsx',
    mimeType: 'application/zip',
    buffer,
  });
  await phone.tap('December');
  await phone.sees('48');
  await phone.tap(/^Where the stock is/, /^Main warehouse/);
  await phone.picture('import-sheets');
  await phone.tap('Preview', 'Import 1 row', 'Another file');
  expect(await levelOf(warehouse, product)).toBe(48);

  // The import waits at the locked product in its last row, so that its progress can be seen.
  const rows = Array.from({ length: 2000 }, (_, n) => `S${n},Item ${n},1,case`);
  await phone.pickFile(
    /^Products.*Adds/,
    csv('all.csv', ['sku,name,price,unit', ...rows, `${product.sku},Cola,2,case`]),
  );
  await phone.tap('Preview');
  const holder = await server.pool.connect();
  try {
    await holder.query('BEGIN; SELECT FROM product FOR UPDATE');
    await phone.tap('Import 2,001 rows');
    await phone.sees('2,000 of 2,001 rows');
    await phone.picture('import-progress');
  } finally {
    holder.release(true);
  }
  await phone.tap('Done', 'Menu', 'Export');
  await phone.picture('export');
  expect(await shared('Invoices')).not.toContain('F-1');
  await phone.tap('All');
  // Any sooner, a second tap on the same row counts as half of a double tap.
  await phone.page.waitForTimeout(450);
  expect(await shared('Invoices')).toContain(`F-1,${customer.code}`);

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.setAirplaneMode(true);
  await phone.sees('Exporting needs a connection to the server.');
  await phone.tap('Stock levels');
  await phone.sees(/cannot be reached/);
  await phone.picture('export-offline');
});
