import { beforeEach, describe, expect, test } from 'vitest';
import { sendFile } from '../../../test/support/imports.ts';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const { admin } = server;
const north = await admin.create('territory', { name: 'North', code: 'N1' });
const coast = await admin.create('territory', { name: 'Côte Sud' });

const DEFAULTS = { customers: { territoryId: north.id }, products: { unit: 'bottle' } };
const send = (kind, file, options?) =>
  sendFile(admin, kind, file, { defaults: DEFAULTS[kind], ...options });
const load = async (kind, file, options?) => (await send(kind, file, options)).body;
const stored = async (entity) =>
  (await admin.records(entity)).sort((a, b) => a.name.localeCompare(b.name));
const places = ({ errors }) => errors.map(({ row, column }) => [row, column]);

beforeEach(() => server.sql('DELETE FROM customer; DELETE FROM product'));

describe('upserting', () => {
  test('only an admin may import', async () => {
    const supervisor = await server.addUser('supervisor', [north]);
    for (const path of ['customers', 'customers/outline'])
      expect((await sendFile(supervisor, path, 'code,name\n1,A')).status).toBe(403);
  });

  test('a dry run saves nothing, and a second run changes nothing', async () => {
    const file = [
      'Store No,Store Name,Street,Town,ZIP,Latitude,Long,Phone,Credit limit',
      '1,Alba,1 Mill Rd,Ames,50010,42.025,-93.6,555 0100,',
      '2,Brio,2 Elm St,NULL,,,,,250',
      '3,Cora,,,,51.5,-0.0,,-0.00',
    ];
    const options = { defaults: { territoryId: north.id, creditLimit: 100 } };
    expect(await load('customers', file, { ...options, dryRun: true })).toMatchObject({
      created: 3,
    });
    expect(await stored('customer')).toEqual([]);

    expect(await load('customers', file, options)).toEqual({
      created: 3,
      updated: 0,
      unchanged: 0,
      errors: [],
    });
    const first = await stored('customer');
    expect(first).toMatchObject([
      {
        code: '1',
        address: '1 Mill Rd, Ames, 50010',
        lat: 42.025,
        creditLimit: 100,
        territoryId: north.id,
        contacts: [{ phone: '555 0100' }],
      },
      { code: '2', address: '2 Elm St', lat: null, creditLimit: 250, contacts: [] },
      { code: '3', lng: 0, creditLimit: 0 },
    ]);
    expect(await load('customers', file, options)).toMatchObject({ unchanged: 3 });
    expect(await stored('customer')).toEqual(first);
  });

  test('absent columns, defaults and empty coordinates leave a customer alone', async () => {
    const kept = { code: 'AB', territoryId: coast.id, address: '9 Quay', lat: 1, lng: 2 };
    const contacts = [{ name: 'Ann', phone: '1' }, { name: 'Bo' }];
    await admin.create('customer', { ...kept, contacts, creditLimit: 50 });
    await load('customers', ['code,name,city,lat,lng,phone,creditLimit', 'ab,Renamed,Nice,,,2,']);
    expect(await stored('customer')).toMatchObject([
      {
        ...kept,
        name: 'Renamed',
        creditLimit: null,
        contacts: [{ name: 'Ann', phone: '2' }, { name: 'Bo' }],
      },
    ]);
  });

  test('a mapping gives exactly the columns that it names', async () => {
    await load(
      'customers',
      ['code,address,city,zip,phone,owner', '1,1 Mill Rd,Ames,50010,555,Ann'],
      {
        mapping: { name: 'city', address: 'address', contactName: 'Owner' },
      },
    );
    expect(await stored('customer')).toMatchObject([
      { code: '1', name: 'Ames', address: '1 Mill Rd', contacts: [{ name: 'Ann', phone: '' }] },
    ]);
  });

  test('a territory is found by its code or name', async () => {
    const result = await load(
      'customers',
      ['code,name,territory', '1,A,n1', '2,B,COTE SUD', '3,C,Mars', '4,D,'],
      { defaults: {} },
    );
    expect(places(result)).toEqual([
      [4, 'territory'],
      [5, 'territory'],
    ]);
    expect(await stored('customer')).toMatchObject([
      { territoryId: north.id },
      { territoryId: coast.id },
    ]);
  });

  test('rows with no code match by name and address, even sent to two servers at once', async () => {
    await admin.create('customer', {
      code: 'K',
      name: 'ALBA',
      address: '1 Mill Rd.',
      territoryId: north.id,
    });
    const { url } = await server.addProcess();
    const elsewhere = Object.assign(Object.create(admin), { url });
    const file = ['name,address', 'Alba,1 Mill Rd', 'Brio,2 Elm St', 'Brio,3 Oak St'];
    const replies = await Promise.all(
      [admin, elsewhere].map((user) =>
        sendFile(user, 'customers', file, { defaults: DEFAULTS.customers }),
      ),
    );
    expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 2]);
    const made = { code: expect.stringMatching(/^C-\w{8}$/) };
    expect(await stored('customer')).toMatchObject([{ code: 'K', name: 'Alba' }, made, made]);
  });

  test('the first row with a SKU counts, on every run', async () => {
    const file = ['sku,name,price', 'A1,Cola,1', 'a1,Cola,2'];
    const errors = [{ row: 3, column: 'sku', message: expect.stringContaining('row 2') }];
    expect(await load('products', file)).toMatchObject({ created: 1, errors });
    expect(await load('products', file)).toMatchObject({ unchanged: 1, updated: 0, errors });
    expect(await stored('product')).toMatchObject([{ price: 1, unit: 'bottle' }]);
  });

  test('a SKU formatted as a number never doubles its product', async () => {
    await admin.create('product', { sku: '2106' });
    for (const sku of ['2106.0', '2,106', '2\u00a0106'])
      expect(await load('products', `sku;name;price\n${sku};Cola;1`)).toMatchObject({
        created: 0,
        errors: [],
      });
    expect(places(await load('products', 'sku;name;price\n2.106;Cola;1'))).toEqual([[2, 'sku']]);
  });

  test('a row that the database refuses fails alone', async () => {
    await server.sql(`ALTER TABLE product ADD CONSTRAINT no_b CHECK (sku <> 'B')`);
    const result = await load('products', ['sku,name,price', 'A,A,1', 'B,B,1', 'C,C,1']);
    await server.sql('ALTER TABLE product DROP CONSTRAINT no_b');
    expect(result).toMatchObject({ created: 2, errors: [{ row: 3 }] });
  });
});

describe('reading', () => {
  test('bad rows are reported by spreadsheet row and heading, and the rest are saved', async () => {
    const result = await load('products', [
      'Price list',
      '',
      'SKU,Name,Unit price (EUR),EAN',
      '1,"Free\nsample",0,0036602301467',
      '2,Cola,1,4.04579E+12',
      ',,,',
      '3,Tonic,,',
      '4,Gin, dry,9,',
      '5,Rum,1.2.3,',
      '6,#REF!,1,',
      '7,Ale,-1,',
      '8,2',
      '9,A\0,1,',
    ]);
    const price = 'Unit price (EUR)';
    expect(places(result)).toEqual([
      [5, 'EAN'],
      [7, price],
      [8, null],
      [9, price],
      [10, 'Name'],
      [11, price],
      [12, null],
      [13, 'Name'],
    ]);
    expect(await stored('product')).toMatchObject([{ price: 0, barcode: '0036602301467' }]);
  });

  test('row numbers hold through a long file', async () => {
    const rows = Array.from(
      { length: 9000 },
      (_, n) => `${n},"Product ""${n}"",\nwith a name that is long enough",${n === 8500 ? '' : 1}`,
    );
    const result = await load('products', ['sku,name,price', ...rows], { dryRun: true });
    expect(result).toMatchObject({ created: 8999, errors: [{ row: 8502 }] });
  });

  test.each([
    [
      'semicolons under a title',
      'Prices, May\r\n\r\nSKU;NAME;PRICE\r\n1;Pâté;1.250\r\n2;Tea;12,50 €\r\n',
    ],
    ['a byte-order mark and thousands', '\ufeffsku,name,price\n1,Pâté,"$1,250"\n2,Tea,12.50'],
    ['tabs and stray spaces', ' sku \tname\tprice\n 1\t Pâté \t1 250\n\n2\tTea\t12.5'],
    ['a separator ending each row', 'sku|name|price\n1|Pâté|1250|\n2|Tea|12.5|'],
    ['repeated headings', 'sku,name,price\n1,Pâté,1250\nsku,name,price\n2,Tea,12.5'],
    ['dropped last cells', 'sku,name,price,barcode\n1,Pâté,1250\n2,Tea,12.5,59001270'],
    ['a script’s rounding errors', 'sku,name,price\n1,Pâté,1250\n2,Tea,12.499999999999998'],
  ])('%s give the clean result', async (_, file) => {
    expect(await load('products', file)).toMatchObject({ created: 2, errors: [] });
    expect(await stored('product')).toMatchObject([
      { sku: '1', name: 'Pâté', price: 1250 },
      { sku: '2', name: 'Tea', price: 12.5 },
    ]);
  });

  test('an ambiguous number waits for its decimal mark', async () => {
    const file = 'sku;name;price\n1;Tea;1.250';
    expect((await load('products', file)).errors).toMatchObject([
      { row: 2, option: 'decimalMark' },
    ]);
    await load('products', file, { decimalMark: ',' });
    expect(await stored('product')).toMatchObject([{ price: 1250 }]);
  });

  test('text that is not UTF-8 waits for its encoding', async () => {
    const file = Buffer.from('sku,name,price\n1,Caf\xe9 d\x92Or,\x805', 'latin1');
    expect(await send('products', file)).toMatchObject({
      status: 422,
      body: { code: 'wrong_encoding' },
    });
    await load('products', file, { encoding: 'windows-1252' });
    expect(await stored('product')).toMatchObject([{ name: 'Café d’Or', price: 5 }]);
  });

  test.each([
    ['utf8', 'windows-1252'],
    ['utf16le', 'windows-1252'],
    ['utf16le', 'utf-8'],
  ])('a file in %s is refused as %s', async (real, encoding) => {
    const file = Buffer.from('sku,name,price\n1,Łata,5', real);
    expect(await load('products', file, { encoding })).toMatchObject({ code: 'wrong_encoding' });
  });

  test('NULL or a space among codes like 21.0 is an empty cell', async () => {
    await load('customers', ['code,name', '21.0,A', ' ,B', 'NULL,C']);
    expect((await stored('customer'))[0].code).toBe('21');
  });

  test('an outline gives strange headings and samples to match by hand', async () => {
    const { body } = await sendFile(
      admin,
      'products/outline',
      'Liste;;\nNr;Name;Preis\n1;Tee;2,50',
    );
    expect(body).toMatchObject({
      rowCount: 1,
      columns: [{ heading: 'Nr' }, { heading: 'Name' }, { heading: 'Preis', samples: ['2,50'] }],
      mapping: { sku: null, name: 'Name', price: null },
    });
  });

  test.each([
    ['empty', '', {}],
    ['code or name', 'a,b\n1,2', {}],
    ['Row 3', 'code,name\n1,A\n2,"B\n3,C', {}],
    ['no column "Shop"', 'code,name\n1,A', { mapping: { name: 'Shop' } }],
    ['no field "title"', 'code,name\n1,A', { mapping: { title: 'name' } }],
    ['could be the column', 'code,name,name\n1,A,B', {}],
    ['not valid JSON', 'code,name\n1,A', { mapping: '{' }],
    ['no territory "Mars"', 'code,name\n1,A', { defaults: { territoryId: 'Mars' } }],
    ['200,000 rows', `code,name\n${'1,A\n'.repeat(200_001)}`, {}],
  ])('a whole file is refused with "%s"', async (words, file, options) => {
    const { status, body } = await send('customers', file, options);
    expect([400, 413, 422]).toContain(status);
    expect(body.message).toContain(words);
    expect(await stored('customer')).toEqual([]);
  });
});
