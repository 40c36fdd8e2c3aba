import { startFakeServer } from '../../dev/scripts/fakeServer/server.ts';
import { TEST_PASSWORD, TEST_TERRITORY } from '../../dev/scripts/testLogins.ts';
import { test as journey, expect } from '../support/journey.ts';
import { TestUser } from '../support/server.ts';

const test = journey.extend({
  server: async ({}, provide) => {
    const server = await startFakeServer(0);
    await provide(server);
    server.stop();
  },
});

test('the app takes an order on the fake server, through each of its switches', async ({
  server,
  openPhone,
}) => {
  const admin = new TestUser(server.url);
  await admin.signIn('admin', TEST_PASSWORD);
  await admin.create('customer', { name: 'Corner Market', territoryId: TEST_TERRITORY.id });
  await admin.create('product', { name: 'Cola' });
  const phone = await openPhone();
  await phone.signIn({ login: 'rep' }, TEST_PASSWORD);

  await admin.call('POST', '/switches?offline=on');
  await phone.tap('Customers', /Corner Market/, 'New order', 'More Cola', 'Submit');
  await phone.sees('Queued');

  await admin.call('POST', '/switches?offline=off&refuse=on');
  await phone.sees(/set to refuse changes/);
  expect(await admin.records('order')).toEqual([]);

  await admin.call('POST', '/switches?refuse=off&delayMs=1000');
  await phone.tap('Review', 'Retry');
  await phone.sees('Syncing…', 'Nothing is waiting');
  await phone.back();
  await phone.sees('Submitted');
  expect(await admin.records('order')).toMatchObject([{ status: 'submitted', total: 5 }]);
});
