import { expect, test } from '../support/journey.ts';

const NAMES = ['Apple juice', 'Bran flakes', 'Cola', 'Dark chocolate', 'Espresso beans'];

async function repInStore({ server, openPhone }, customerFields = {}) {
  const territory = await server.admin.create('territory', { name: 'North' });
  const customer = await server.admin.create('customer', {
    name: 'Corner Market',
    territoryId: territory.id,
    ...customerFields,
  });
  for (const name of NAMES) await server.admin.create('product', { name, price: 5 });
  await server.admin.create('invoice', { customerId: customer.id, amount: 100, paid: 40 });

  const phone = await openPhone(await server.addUser('rep', [territory], 'Rita Rep'));
  await phone.tap('Customers', /Corner Market/, 'New order');
  return phone;
}

test('an order submitted in airplane mode is queued, then submitted when signal returns', async ({
  server,
  openPhone,
}) => {
  const phone = await repInStore({ server, openPhone });

  await phone.setAirplaneMode(true);
  await phone.tap('More Cola', 'More Cola', 'Submit');
  await phone.sees('Queued', '10.00', '2 × 5.00');
  await phone.picture('order-queued');
  expect(await server.admin.records('order')).toEqual([]);

  await phone.setAirplaneMode(false);
  await phone.sees('Submitted');
  expect(await server.admin.records('order')).toMatchObject([
    { total: 10, status: 'submitted', visitId: null, lat: 41.6 },
  ]);
});

test('a five-line order takes six taps', async ({ server, openPhone }) => {
  const phone = await repInStore({ server, openPhone });

  phone.taps = 0;
  await phone.tap(...NAMES.map((name) => `More ${name}`), 'Submit');
  await phone.sees('Submitted', '5 lines', '25.00');
  expect(phone.taps).toBe(6);
});

test('a draft and a queued order both survive a restart with no server', async ({
  server,
  openPhone,
}) => {
  const phone = await repInStore({ server, openPhone });
  await phone.cutServer();

  await phone.fill({ 'Quantity of Cola': '12' });
  await phone.back();
  await phone.sees('Draft');
  await phone.restart();
  await phone.tap('Menu', 'Orders', /Corner Market.*Draft/);
  await phone.sees('60.00');
  await phone.doubleTap('Submit');
  await phone.sees('Queued');

  await phone.restart();
  await phone.tap('Menu', 'Orders');
  await phone.sees('Queued');
  await phone.picture('orders');
  await phone.restoreServer();
  await expect(phone.text('Submitted')).toBeVisible({ timeout: 60_000 });
  expect(await server.admin.records('order')).toMatchObject([{ total: 60 }]);
});

test('passing the credit limit warns, and a quantity that is not whole is refused', async ({
  server,
  openPhone,
}) => {
  const phone = await repInStore({ server, openPhone }, { creditLimit: 70 });

  await phone.fill({ 'Quantity of Cola': '2' });
  await phone.sees('10.00');
  await phone.doesNotSee(/over the credit limit/);
  await phone.tap('More Cola');
  await phone.sees('This order puts the customer 5.00 over the credit limit.');

  await phone.fill({ 'Quantity of Apple juice': '1,5' });
  await phone.sees('Whole number up to 9,999', '15.00');
  await phone.picture('order');
});

test('an order cannot be submitted while a quantity shows its error', async ({
  server,
  openPhone,
}) => {
  const phone = await repInStore({ server, openPhone });
  await phone.tap('More Cola');

  const quantity = phone.page.getByLabel('Quantity of Apple juice');
  await quantity.click({ delay: 100 });
  await quantity.pressSequentially('12345', { delay: 50 });
  await phone.sees('Whole number up to 9,999', 'Correct the quantity marked in red.', '5.00');
  await expect(phone.control('Submit')).toBeDisabled();
  await quantity.fill('');
  await phone.tap('Submit');

  await phone.sees('Submitted');
  expect(await server.admin.records('order')).toMatchObject([{ total: 5 }]);
});

test('a tap during Submit does not bring the order back as a draft', async ({
  server,
  openPhone,
}) => {
  const phone = await repInStore({ server, openPhone });
  await phone.tap('More Cola');

  const buttons = await Promise.all(
    ['Submit', 'More Bran flakes'].map((name) =>
      phone.page.getByRole('button', { name, exact: true }).elementHandle(),
    ),
  );
  await phone.page.evaluate(
    (both) =>
      both.forEach((button) =>
        button.dispatchEvent(
          new MouseEvent('click', { bubbles: true, clientY: button.getBoundingClientRect().y }),
        ),
      ),
    buttons,
  );
  await phone.sees('Submitted');
  await phone.restart();
  await phone.tap('Menu', 'Orders');

  await phone.sees('Submitted');
  await phone.doesNotSee('Draft');
});
