import { expect, test } from 'vitest';
import { territoryAt } from './borders.ts';
import { nameBorders, readShapes } from './geojson.ts';

const corners = (x, reach) => [
  [x - reach, -reach],
  [x + reach, -reach],
  [x + reach, reach],
  [x - reach, reach],
];
const square = (x, reach) => [...corners(x, reach), [x - reach, -reach]];
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const feature = (properties, geometry = polygon(square(10, 2))) => ({
  type: 'Feature',
  properties,
  geometry,
});
const file = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const read = (text) => nameBorders(readShapes(text).shapes);

test('a point in a hole is outside, and shapes that share a name are one territory', () => {
  const territories = read(
    file(
      feature({ name: 'Ring' }, polygon(square(10, 2), square(10, 1))),
      feature({ name: 'RING' }, { type: 'MultiPolygon', coordinates: [[square(30, 1)]] }),
    ),
  ).map((border) => ({ ...border, ancestorIds: [] }));
  const nameAt = (lng) => territoryAt(territories, { lat: 0, lng })?.name;
  expect([11.5, 10, 30, 20].map(nameAt)).toEqual(['Ring', undefined, 'Ring', undefined]);
});

test('of two borders around a point, the deeper territory is suggested', () => {
  const region = { ancestorIds: [], polygon: polygon(square(10, 5)) };
  const district = { ancestorIds: ['region'], polygon: polygon(square(10, 1)) };
  expect(territoryAt([region, district], { lat: 0, lng: 10 })).toBe(district);
});

test.each([
  ['a byte order mark', `\uFEFF${file(feature({ name: 'North' }))}\r\n`],
  ['NAME in capitals', file(feature({ NAME: ' North ', NAMELSAD: 'North County' }))],
  ['one property like a name', file(feature({ district_name: 'North' }))],
  ['a lone feature', JSON.stringify(feature({ name: 'North' }))],
  ['a feature type in lower case', file({ ...feature({ name: 'North' }), type: 'feature' })],
  ['a ring left open', file(feature({ name: 'North' }, polygon(corners(10, 2))))],
  [
    'a point beside it',
    file(feature(null, { type: 'Point', coordinates: [1, 2] }), feature({ name: 'North' })),
  ],
])('a file with %s reads like a clean one', (_, text) => {
  expect(read(text)).toEqual([{ name: 'North', polygon: polygon(square(10, 2)) }]);
});

test.each([
  ['<kml/>', 'not valid JSON'],
  ['null', 'no GeoJSON polygons'],
  [file(feature({ id: 1 })), 'Shape 1 has no "name"'],
  [file(feature({ NAME_1: 'a', NAME_2: 'b' })), 'NAME_1 or NAME_2'],
  [file(feature({ name: 'In metres' }, polygon(square(500_000, 900)))), 'in degrees'],
])('a bad file is refused with its cause (%#)', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});
