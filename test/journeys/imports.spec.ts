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
