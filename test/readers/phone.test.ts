import {
  isSameBarcode,
  nameBorders,
  numbersIn,
  parseTypedNumber,
  polygonSchema,
  readShapes,
  Refusal,
  territoryAt,
} from '@shelfround/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normaliseAddress, readSettingsFile } from '@/services/core/serverAddress';
import { readBorderFile } from '@/services/entities/borders';
import { awkward, holds, spoil } from './holds.ts';

const textOf = (letters, sizes?) => fc.string({ unit: fc.constantFrom(...letters), ...sizes });
const digits = (length) => textOf('00123456789', { minLength: length, maxLength: length });

/** What was read, or undefined if it was refused. Any other error fails the test. */
async function unlessRefused(read) {
  try {
    return await read();
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    return undefined;
  }
}

describe('GeoJSON', () => {
  const degrees = (most) =>
    fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((value) => value / 1e6);
  const ring = fc
    .array(fc.tuple(degrees(180), degrees(90)), { minLength: 3, maxLength: 6 })
    .map((corners) => [...corners, corners[0]]);
  const rings = fc.array(ring, { minLength: 1, maxLength: 2 });
  const polygon = fc.oneof(
    rings.map((coordinates) => ({ type: 'Polygon', coordinates })),
    fc
      .array(rings, { minLength: 1, maxLength: 2 })
      .map((coordinates) => ({ type: 'MultiPolygon', coordinates })),
  );
  const polygons = fc.array(polygon, { minLength: 1, maxLength: 3 });
  const fileOf = (all) => ({
    type: 'FeatureCollection',
    features: all.map((geometry, at) => ({
      type: 'Feature',
      properties: { name: `Área ${at}` },
      geometry,
    })),
  });

  test('every corner of every border is read exactly', () =>
    holds(200, polygons, fc.constantFrom('', '\t'), (all, indent) => {
      const { shapes, skipped } = readShapes(JSON.stringify(fileOf(all), null, indent));

      expect([nameBorders(shapes), skipped]).toEqual([
        all.map((one, at) => ({ name: `Área ${at}`, polygon: one })),
        0,
      ]);
    }));

  test('a spoilt file is refused, or gives usable borders and counts what it left out', () =>
    holds(1000, polygons, fc.nat(), awkward, async (all, which, value) => {
      const file = spoil(fileOf(all), which, value);
      const read = await unlessRefused(() => readShapes(JSON.stringify(file)));
      const borders = read && (await unlessRefused(() => nameBorders(read.shapes)));
      if (!borders) return;

      expect(read.shapes.length + read.skipped).toBe(file.features.length);
      for (const border of borders) {
        expect(polygonSchema.parse(border.polygon)).toEqual(border.polygon);
        expect(() =>
          territoryAt([{ ...border, ancestorIds: [] }], { lat: 1, lng: 1 }),
        ).not.toThrow();
      }
    }));

  const circle = Array.from({ length: 50_001 }, (_, at) => [Math.cos(at), Math.sin(at)]);
  test.each([
    ['20 MB', () => ' '.repeat(20 * 1024 * 1024 + 1)],
    ['50000 points', () => JSON.stringify(fileOf([{ type: 'Polygon', coordinates: [circle] }]))],
    ['nested too deeply', () => `${'{"geometry":'.repeat(50_000)}1${'}'.repeat(50_000)}`],
  ])('a file past a limit is refused with "%s"', async (words, make) => {
    await expect(
      readBorderFile(new Blob([make()])).then(({ shapes }) => nameBorders(shapes)),
    ).rejects.toThrow(words);
  });
});

describe('a settings file', () => {
  const address = fc
    .tuple(
      fc.constantFrom('http', 'https'),
      fc.oneof(fc.domain(), fc.ipV4()),
      fc.option(fc.integer({ min: 1, max: 65_535 })),
      fc.constantFrom('', '/Field/api'),
    )
    .map(([scheme, host, port, path]) => `${scheme}://${host}${port ? `:${port}` : ''}${path}`);
  const layout = fc.constantFrom(
    '@',
    '@/\r\n',
    '{"serverUrl": "@"}',
    '{“serverUrl”: “@”}',
    'serverUrl = @\n',
    '<url>@</url>',
  );

  test('gives its address however it was laid out and saved', () =>
    holds(
      300,
      address,
      layout,
      fc.constantFrom('', '\ufeff'),
      fc.constantFrom('utf8', 'utf16le'),
      async (url, form, mark, encoding) => {
        const bytes = Buffer.from(
          (encoding === 'utf8' ? mark : '\ufeff') + form.replace('@', url),
          encoding,
        );
        const reading = readSettingsFile(new Blob([bytes]));

        if (encoding === 'utf8') expect(await reading).toBe(url);
        else await expect(reading).rejects.toThrow('UTF-8');
      },
    ));

  test('is refused, or gives an address that it holds and that can be called', () =>
    holds(
      2000,
      textOf(
        ['a', 'B.c', '7', ':99999', '.', ':', ':80', '/', '[::1]', '@', '-', '%', ' ', '"', 'é'],
        { maxLength: 5 },
      ),
      async (rest) => {
        const text = `https://${rest}`;
        const found = await unlessRefused(() => readSettingsFile(new Blob([text])));
        if (!found) return;

        expect(text.toLowerCase()).toContain(found.toLowerCase());
        expect(Number(/:(\d+)(\/|$)/.exec(found)?.[1] ?? 0)).toBeLessThan(65_536);
        expect(normaliseAddress(found)).toBe(found);
      },
    ));

  test('of any other bytes is refused', () =>
    holds(200, fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) =>
      expect(readSettingsFile(new Blob([bytes]))).rejects.toBeInstanceOf(Refusal),
    ));
});

describe('barcodes', () => {
  function withCheckDigit(body) {
    const sum = [...body.padStart(13, '0')].reduce(
      (all, digit, at) => all + digit * (at % 2 ? 1 : 3),
      0,
    );
    return body + ((10 - (sum % 10)) % 10);
  }

  /** GS1's table, by the short code's last digit. */
  const UPC_E = ['abf0000cde', 'abf0000cde', 'abf0000cde', 'abc00000de', 'abcd00000e'];
  function upcPair(system, six) {
    const long = withCheckDigit(
      system +
        (UPC_E[six[5]] ?? 'abcde0000f').replace(
          /[a-f]/g,
          (letter) => six['abcdef'.indexOf(letter)],
        ),
    );
    return [system + six + long.at(-1), long];
  }

  test('every spelling of a code finds every other', () =>
    holds(
      1000,
      fc.constantFrom('0', '1'),
      digits(6).filter((six) => six[0] !== '0'),
      (system, six) => {
        const [short, long] = upcPair(system, six);
        const spellings = [
          short,
          long,
          `0${long}`,
          `00${long}`,
          String(Number(long)),
          long.replace(/(.)(.{5})/, '$1 $2-'),
        ];

        for (const stored of spellings)
          expect(spellings.filter((scanned) => !isSameBarcode(stored, `${scanned}\r\n`))).toEqual(
            [],
          );
      },
    ));

  test('a code with one digit misread finds nothing', () =>
    holds(
      2000,
      fc.oneof(digits(7), digits(11), digits(12)).map(withCheckDigit),
      fc.nat(),
      fc.integer({ min: 1, max: 9 }),
      (code, place, shift) => {
        const misread = [...code].map((digit, at) =>
          at === place % code.length ? (Number(digit) + shift) % 10 : digit,
        );

        expect(isSameBarcode(code, misread.join(''))).toBe(false);
      },
    ));

  test('any scanned text finds itself, and never a product with no barcode', () =>
    holds(1000, fc.string({ unit: 'binary' }), (text) => {
      expect([isSameBarcode(`Q${text}`.trim(), `Q${text}`), isSameBarcode('', text)]).toEqual([
        true,
        false,
      ]);
    }));
});

describe('numbers', () => {
  test('any amount is typed, or scanned, exactly with either decimal mark', () =>
    holds(
      1000,
      fc.integer({ min: 0, max: 99_999_999_999 }),
      digits(4),
      fc.constantFrom('.', ','),
      (whole, fraction, mark) => {
        const text = `${whole}${mark}${fraction}`;

        expect(parseTypedNumber(` ${text} `).toFixed(4)).toBe(`${whole}.${fraction}`);
        expect(numbersIn([`Price € ${text} each`])).toEqual([`${whole}.${fraction}`]);
      },
    ));

  test('typed text is a number only if none of it has to be dropped', () =>
    holds(3000, textOf('0123456789.,-+e x٣', { maxLength: 6 }), (text) => {
      const plain = text.trim().replace(',', '.');
      const isPlain = /\d/.test(plain) && !/[+ex]/.test(plain);

      expect(parseTypedNumber(text)).toBe(isPlain ? Number(plain) : NaN);
    }));

  test('a scan offers only numbers whose digits it saw', () =>
    holds(2000, textOf('0123456789.,-/ €a', { maxLength: 14, size: 'max' }), (line) => {
      for (const found of numbersIn([line])) {
        expect(found).toMatch(/^\d+(\.\d+)?$/);
        expect(line.replace(/[.,]| (?=\d{3})/g, '')).toContain(found.replace(/^0\.|\./, ''));
      }
    }));
});
