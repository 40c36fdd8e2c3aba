import { expect, test } from '../support/journey.ts';

const square = (reach) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [-93.6 + x * reach, 41.6 + y * reach]);
const area = (name, ...coordinates) => ({
  type: 'Feature',
  properties: { name },
  geometry: { type: 'Polygon', coordinates },
});
const fileOf = (text) => ({
  name: 'areas.geojson',
  mimeType: 'application/geo+json',
  buffer: Buffer.from(text),
});

test('imported borders, holes included, give a new customer its territory', async ({
  server,
  openPhone,
}) => {
  const rep = await server.addUser('rep', [], 'Rita Rep');
  const features = [area('Suburbs', square(0.02), square(0.002)), area('Old Town', square(0.002))];
  const phone = await openPhone(server.admin);

  await phone.tap('Menu', 'Territories', 'Import territories');
  await phone.pickFile('Choose GeoJSON file', fileOf('<kml/>'));
  await phone.sees(/not a GeoJSON file/);
  await phone.pickFile(
    'Choose GeoJSON file',
    fileOf(JSON.stringify({ type: 'FeatureCollection', features })),
  );
  await phone.picture('border-import');
  await phone.tap('Import 2 territories');
  await expect.poll(() => server.admin.records('territory')).toHaveLength(2);
  await phone.tap(/^Suburbs/, 'Add user', /^Rita Rep/);
  await expect(phone.control('Remove Rita Rep from this territory')).toBeVisible();
  await phone.picture('territory');

  await phone.restart();
  await phone.tap('Customers', 'Add customer', 'Use my position');
  await expect(phone.control('Territory: Old Town')).toBeVisible();
  await phone.tap('Pick on map');
  await phone.page.getByTestId('place map').click({ position: { x: 40, y: 60 } });
  await phone.picture('place');
  await phone.tap('Use this place');
  await expect(phone.control('Territory: Suburbs')).toBeVisible();
  await phone.fill({ Name: 'Corner Market' });
  await phone.picture('customer-form');
  await phone.tap('Mon', 'Thu', 'Every 2 weeks');
  await phone.picture('customer-schedule');
  await phone.tap('Save');
  await phone.sees('Every 2 weeks · Mon, Thu');

  await expect
    .poll(() => rep.records('customer'))
    .toMatchObject([{ name: 'Corner Market', visitWeekdays: [1, 4], visitEveryWeeks: 2 }]);
});
