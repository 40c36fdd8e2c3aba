import { expect, test } from 'vitest';
import { findPickList, listPickLists } from '@/services/entities/pickLists';
import { listStock } from '@/services/entities/stock';
import { transferStock } from '@/services/entities/stockSheets';
import { addDepot } from '../support/depot.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const line = ({ id }, qty) => ({ productId: id, qty, price: 1 });

test('each driver’s pick list counts their own van, unsent loads included', async () => {
  const [depot, other] = [await addDepot(server), await addDepot(server)];
  const { warehouse, van, driver } = depot;
  const tea = await depot.stocked(10, { name: 'Tea' });
  const ale = await depot.stocked(1, { name: 'Ale' });
  await depot.loadVan(tea, 2);
  await depot.dispatched([line(tea, 6), line(ale, 1)]);
  await other.dispatched([line(tea, 9)]);
  const { store } = await phoneOf(depot.clerk);
  await transferStock(store, warehouse.id, van.id, [line(tea, 3)]);

  const request = { day: '2099-01-01', warehouseId: warehouse.id };
  const lists = await listPickLists(store, request);
  expect(Object.fromEntries(lists.map(({ id, lines }) => [id, lines]))).toMatchObject({
    [driver.id]: [
      { productId: tea.id, onBoard: 5, toLoad: 1, short: 0 },
      { productId: ale.id, onBoard: 0, toLoad: 1, short: 0 },
    ],
    [other.driver.id]: [{ productId: tea.id, onBoard: 0, toLoad: 5, short: 4 }],
  });
  const { lines } = await findPickList(store, { ...request, driverId: driver.id });
  expect(lines.map(({ product }) => product.name)).toEqual(['Ale', 'Tea']);
});

test('a van and a warehouse each list what they hold, unsent loads included', async () => {
  const { clerk, warehouse, van, stocked, loadVan } = await addDepot(server);
  const tea = await stocked(4, { name: 'Tea' });
  const ale = await stocked(5, { name: 'Ale' });
  await stocked(6, { name: 'Cola' });
  await loadVan(tea, 4);
  const { store } = await phoneOf(clerk);
  await transferStock(store, warehouse.id, van.id, [line(ale, 2)]);

  const heldAt = async ({ id }) =>
    (await listStock(store, { locationId: id, search: '', limit: 10 })).map(
      ({ qty, name }) => `${qty} ${name}`,
    );
  expect(await heldAt(van)).toEqual(['2 Ale', '4 Tea']);
  expect(await heldAt(warehouse)).toEqual(['3 Ale', '6 Cola']);
});
