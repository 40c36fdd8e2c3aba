import { expect, test } from '../support/journey.ts';

test('a rep plans a visit, checks in, orders, restarts and checks out', async ({
  server,
  openPhone,
}) => {
  const { rep, customer, product } = await server.addTeam();
  const store = new RegExp(customer.name);
  const phone = await openPhone(rep);

  await phone.tap('Plan');
  await phone.picture('customer-picker');
  await phone.tap(store);
  await phone.sees('Planned');
  await phone.tap('Next day');
  await phone.sees('No visits planned');
  await phone.tap(
    'Back to today',
    store,
    'Check in',
    'New order',
    `More ${product.name}`,
    'Submit',
    'Done',
  );

  await phone.restart();
  await phone.sees('In progress', 'Submitted');
  await phone.picture('visit');
  await phone.tap('Check out');
  await phone.sees('Completed');
  await phone.picture('today');

  await expect
    .poll(() => rep.records('visit'))
    .toMatchObject([{ status: 'completed', checkInLat: 41.6, checkInLng: -93.6 }]);
  const [visit] = await rep.records('visit');
  expect(await rep.records('order')).toMatchObject([{ visitId: visit.id, lat: 41.6 }]);
});
