import fc from 'fast-check';

/** Set `SEED` to try other inputs. */
export const seed = Number(process.env.SEED ?? 20_270_108);

/** Checks a property: its arbitraries, then its function. */
export function holds(numRuns, ...parts) {
  const check = parts.pop();
  return fc.assert(
    fc.asyncProperty(...parts, async (...values) => void (await check(...values))),
    { seed, numRuns },
  );
}

/** Values that are valid JSON and awkward for some layer below it. */
export const awkward = fc.oneof(
  fc.constantFrom(
    ...[null, true, '', ' ', [], {}, [null], [[]], { toString: 1 }, { length: 1e9 }],
    ...[0, -1, 0.1, 0.00001, 2 ** 31, 2 ** 53, 1e21, 1e308, 5e-324, 99_999_999_999],
    ...[
      '\0',
      'a\ud800',
      '\\u0000',
      "'; --",
      '%',
      '{a,b}',
      '12',
      'NaN',
      'constructor',
      'x'.repeat(3000),
    ],
    ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30', '0000-01'],
    ...[
      '0000-01-01T00:00:00Z',
      '0001-01-01T00:00:00+14:00',
      '0099-01-01T00:00:00Z',
      '9999-12-31T23:59:59-14:00',
    ],
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function placesIn(value) {
  if (!value || typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

/** A copy with one of its values, at any depth, replaced. */
export function spoil(original, which, value) {
  const copy = structuredClone(original);
  const places = placesIn(copy);
  const [holder, key] = places[which % places.length];
  holder[key] = value;
  return copy;
}
