import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { sendFile, workbookOf } from '../../../../test/support/imports.ts';
import { serverForSuite } from '../../../../test/support/suite.ts';

const { admin, addTeam } = await serverForSuite();
const send = (kind, file, options?) => sendFile(admin, kind, file, options);
const HEADINGS = ['SKU', 'Name', 'Price', 'Unit', 'EAN'];

async function withSheetXml(rows) {
  const zip = await JSZip.loadAsync(await workbookOf({ A: [HEADINGS] }));
  zip.file(
    'xl/worksheets/sheet1.xml',
    Buffer.from(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
  );
  return zip.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

test('a workbook reads as its cells are shown, and gives what its CSV gives', async () => {
  const file = await workbookOf(
    {
      Notes: [['Prices for spring']],
      Old: [HEADINGS, ['X', 'Hidden', 1, 'case']],
      Prices: [
        ['Price list'],
        [],
        HEADINGS,
        [
          501,
          { richText: [{ text: 'Café ' }, { text: '& <Co>', font: { bold: true } }] },
          0.1 + 0.2,
          'case',
          4045787034318,
        ],
        ['B', 'Brio', { formula: 'C4*2', result: 1.234 }, 'case'],
        ['C', 'Cora', '1.250,50', 'case', null, null, 'ask Sam'],
        ['D', 'Dune', { error: '#REF!' }, 'case'],
      ],
    },
    (book) => {
      book.getWorksheet('Old').state = 'hidden';
      book.getWorksheet('Prices').getCell('A4').numFmt = '00000';
    },
  );
  expect((await send('products', file)).body).toMatchObject({
    created: 3,
    errors: [{ row: 7, column: 'Price' }],
  });

  const csv = [
    HEADINGS.join(),
    '00501,Café & <Co>,0.3,case,4045787034318',
    'B,Brio,1.234,case,',
    'C,Cora,1250.5,case,',
  ];
  expect((await send('products', csv)).body).toMatchObject({ unchanged: 3 });
});

test('a formula with no result clears nothing, and a code past 15 digits is not rounded', async () => {
  const file = await workbookOf({
    A: [
      HEADINGS,
      ['F1', 'Unsaved', 1, 'case', { formula: 'Z1' }],
      [1234567890123456, 'Long', 1, 'case'],
      ['F2', 'Blank', 1, 'case', { formula: '""', result: '' }],
    ],
  });
  expect((await send('products', file)).body).toMatchObject({
    created: 1,
    errors: [
      { row: 2, column: 'EAN', message: expect.stringContaining('no saved result') },
      { row: 3, column: 'SKU', message: expect.stringContaining('lost its digits') },
    ],
  });
});

test.each([false, true])('date cells keep their day (counted from 1904: %s)', async (date1904) => {
  const { customer, rep } = await addTeam();
  const file = await workbookOf(
    {
      A: [
        ['Number', 'Customer', 'Amount', 'Due'],
        [customer.code, customer.code, 10, new Date('2027-03-04T18:00Z')],
      ],
    },
    (book) => (book.properties.date1904 = date1904),
  );
  await send('invoices', file);
  expect(await rep.records('invoice')).toMatchObject([{ dueDate: '2027-03-04' }]);
});

test('two sheets that fit alike wait for a choice', async () => {
  const file = await workbookOf({
    Wine: [HEADINGS, ['W', 'Wine', 1, 'case']],
    Beer: [HEADINGS, ['B1', 'Ale', 1, 'keg'], ['B2', 'Stout', 1, 'keg']],
  });
  expect((await send('products', file)).body.code).toBe('sheet_unclear');
  expect((await send('products', file, { sheet: 'beer' })).body.created).toBe(2);
});

test.each([
  ['once unpacked', () => withSheetXml(' '.repeat(201 * 1024 * 1024))],
  ['200,000 rows', () => withSheetXml('<row><c><v>1</v></c></row>'.repeat(200_100))],
  ['500 columns', () => withSheetXml('<row><c r="XFD1"><v>1</v></c></row>')],
  ['MB of text', () => workbookOf({ A: Array(2000).fill(['x'.repeat(30_000)]) })],
  ['damaged', () => withSheetXml('<a>'.repeat(1000))],
  ['damaged', async () => (await workbookOf({ A: [HEADINGS] })).subarray(0, 900)],
  ['old XLS format', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('a workbook is refused with "%s"', async (words, make) => {
  const { status, body } = await send('products', await make());
  expect([413, 422]).toContain(status);
  expect(body.message).toContain(words);
});
