import { expect, test } from '../support/journey.ts';

test('a fresh install has no visits and offers to add a customer', async ({
  server,
  openPhone,
}) => {
  const rep = await server.addUser('rep', [await server.admin.create('territory')]);
  const phone = await openPhone(rep);

  await phone.sees('No visits planned');
  await phone.picture('today-empty');
  await phone.tap('Customers');
  await phone.sees('No customers yet', 'Add customer');
  await phone.picture('customers-empty');
});

test('the server address comes from a settings file, and a wrong password is told', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.picture('sign-in');

  const buffer = Buffer.from(JSON.stringify({ serverUrl: server.url }));
  await phone.pickFile('Import connection settings', {
    name: 'shelfround.json',
    mimeType: 'application/json',
    buffer,
  });
  await expect(phone.field('Server address')).toHaveValue(server.url);

  await phone.fill({ Login: 'admin', Password: 'not the password' });
  await phone.tap('Sign in');
  await phone.sees('Wrong login or password.');
  await phone.signIn(server.admin);
});
