import fc from 'fast-check';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sendFile, workbookOf } from '../support/imports.ts';
import { serverForSuite } from '../support/suite.ts';
import { holds } from './holds.ts';

const server = await serverForSuite();
const { admin } = server;
const { customer } = await server.addTeam();

const HEADINGS = ['sku', 'name', 'price', 'unit'];
const name = fc
  .string({ unit: fc.constantFrom(...'aZ7 ,;|\t"\'\n&<>\\%é한😀'), maxLength: 12 })
  .map((middle) => `N${middle}n`);
const price = fc.oneof(
  fc.nat(9999),
  fc.nat(1e7).map((value) => value / 100),
  fc.nat(99_999).map((value) => value / 1000),
);
const products = fc
  .array(fc.tuple(name, price), { minLength: 1, maxLength: 12 })
  .map((rows) => rows.map((row, at) => [`00${10 + at}`, ...row, 'case']));
const csvStyle = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
});

/** Imports into an empty catalogue, and gives the reply with the rows that it then holds. */
async function load(file, options?) {
  await server.sql('DELETE FROM product');
  const reply = await sendFile(admin, 'products', file, options);
  const rows = await server.sql('SELECT sku, name, price::float, unit FROM product ORDER BY sku');
  return { ...reply, rows: rows.map(Object.values) };
}

test('a CSV file gives exactly its rows, whatever its separator, line ends and quoting', () =>
  holds(40, products, csvStyle, fc.constantFrom('', '\ufeff'), async (rows, style, mark) => {
    const text = rows.map(([sku, title, amount, unit]) => [sku, title, amount.toFixed(4), unit]);

    expect(await load(mark + Papa.unparse([HEADINGS, ...text], style))).toMatchObject({
      body: { errors: [] },
      rows,
    });
  }));

test('a workbook gives exactly its rows', () =>
  holds(20, products, async (rows) => {
    expect(await load(await workbookOf({ Prices: [HEADINGS, ...rows] }))).toMatchObject({
      body: { errors: [] },
      rows,
    });
  }));

test('a price in any country’s spelling is read right, or waits for its decimal mark', () =>
  holds(
    40,
    products,
    fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR'),
    async (rows, locale) => {
      const { format } = new Intl.NumberFormat(locale);
      const file = Papa.unparse([HEADINGS, ...rows.map((row) => row.with(2, format(row[2])))], {
        delimiter: ';',
      });

      const { body, rows: saved } = await load(file);

      expect(body.errors.filter(({ option }) => option !== 'decimalMark')).toEqual([]);
      expect(saved).toEqual(rows.filter((_, at) => !body.errors.some(({ row }) => row === at + 2)));
      if (body.errors.length > 0)
        expect((await load(file, { decimalMark: format(0.5)[1] })).rows).toEqual(rows);
    },
  ));

test('a date in any country’s spelling is read right, or waits for its order', () => {
  const day = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  const style = fc.constantFrom(
    ['en-US', 'short'],
    ['en-US', 'full'],
    ['en-GB', 'short'],
    ['en-GB', 'medium'],
    ['de-DE', 'short'],
    ['sv-SE', 'short'],
  );

  return holds(
    40,
    fc.array(day, { minLength: 1, maxLength: 4 }),
    style,
    async (days, [locale, dateStyle]) => {
      const { format } = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
      const rows = days.map((due, at) => ({
        number: `F${at}`,
        customer: customer.code,
        amount: 1,
        dueDate: format(due),
      }));
      await server.sql('DELETE FROM invoice');

      const { errors } = (await sendFile(admin, 'invoices', Papa.unparse(rows))).body;

      expect(errors.filter(({ option }) => option !== 'dateOrder')).toEqual([]);
      expect(await server.sql('SELECT "dueDate"::text FROM invoice ORDER BY number')).toEqual(
        days
          .filter((_, at) => !errors.some(({ row }) => row === at + 2))
          .map((due) => ({ dueDate: due.toISOString().slice(0, 10) })),
      );
    },
  );
});

test('a mangled CSV file is refused whole, or saves just the rows that it counts', () =>
  holds(
    60,
    products,
    fc.nat(),
    fc.nat(20),
    fc.oneof(fc.uint8Array(), fc.constantFrom('"', '\0', ',,', '\n"', '1e99').map(Buffer.from)),
    async (rows, place, cut, junk) => {
      const bytes = Buffer.from(Papa.unparse([HEADINGS, ...rows]));
      const at = place % bytes.length;

      const {
        status,
        body,
        rows: saved,
      } = await load(Buffer.concat([bytes.subarray(0, at), junk, bytes.subarray(at + cut)]));

      expect([200, 422]).toContain(status);
      expect(saved).toHaveLength(body.created ?? 0);
    },
  ));

test.each(['STORE', 'DEFLATE'])(
  'a damaged workbook is refused, or read as it was written (%s)',
  async (compression) => {
    const rows = Array.from({ length: 40 }, (_, at) => [
      `A${10 + at}`,
      `Name ${at}`,
      1234567.25 + at,
      'case',
    ]);
    const zip = await JSZip.loadAsync(await workbookOf({ Prices: [HEADINGS, ...rows] }));
    const bytes = await zip.generateAsync({ type: 'uint8array', compression });

    await holds(50, fc.noBias(fc.nat(bytes.length - 1)), async (at) => {
      const { status, rows: saved } = await load(bytes.with(at, bytes[at] ^ 1));

      expect([status, saved]).toEqual(status === 200 ? [200, rows] : [422, []]);
    });
  },
);

test.each([
  ['50 MB', () => Buffer.alloc(50 * 1024 * 1024 + 1, 'a')],
  ['500 columns', () => `sku,name${',x'.repeat(499)}\n1,A`],
  ['10,000,000 cells', () => `sku,name\n${`${','.repeat(499)}\n`.repeat(20_001)}`],
])('a file past %s is refused', async (words, make) => {
  expect(await load(make())).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(words) },
    rows: [],
  });
});
