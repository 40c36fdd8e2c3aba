import { expect, test } from '../support/journey.ts';

test('an admin adds a rep from the checklist, shares the address, and later signs out their phone', async ({
  server,
  openPhone,
}) => {
  const admin = await openPhone(server.admin);
  await admin.tap(/^Territories One is enough/, 'Add territory');
  await admin.fill({ Name: 'North' });
  await admin.tap('Save');
  await admin.sees('0 customers');
  await admin.back();
  await admin.picture('setup');

  await admin.tap(/^Your team/, 'Add user');
  await admin.fill({ Name: 'Rita Rep', Login: 'Rita', Password: 'first password' });
  await admin.picture('user-form');
  await admin.tap('Save');
  await admin.sees('Sales rep · rita');
  await admin.picture('users');
  const [file] = await Promise.all([
    admin.page.waitForEvent('download'),
    admin.tap('Share connection settings'),
  ]);

  const rep = await openPhone();
  await rep.pickFile('Import connection settings', await file.path());
  await expect(rep.field('Server address')).toHaveValue(server.url);
  await rep.signIn({ login: 'rita' }, 'first password');
  await rep.tap('Settings', 'Change password');
  await rep.fill({ 'Current password': 'first password', 'New password': 'second password' });
  await rep.tap('Save');
  await rep.signIn({ login: 'rita' }, 'second password');

  await admin.tap(/^Rita Rep/);
  await admin.sees(/^Last synced/);
  await admin.picture('user');
  await admin.tap('Sign out Browser', 'Sign out');
  await admin.sees('Signed out');
  await rep.restart();
  await rep.sees(/^Your session has ended/);

  await admin.tap('Edit', 'Driver', 'Save', 'Reset password');
  await admin.fill({ 'New password': 'third password' });
  await admin.tap('Save');
  await admin.sees('Password reset');
  await admin.tap('Deactivate', 'Deactivate');
  await admin.sees('Reactivate');
  await admin.restart();
  await admin.tap('Menu', 'Integration keys', 'Add key');
  await admin.fill({ Name: 'ERP' });
  await admin.tap('Create key');
  await admin.sees(/^shelfround_\w+$/);
  await admin.picture('new-key');
  await admin.tap('Done', 'Revoke', 'Revoke');
  await admin.sees('Revoked');
  await admin.back();
  await admin.tap('Change history');
  await admin.sees('Key “ERP” revoked', 'Deactivated', 'Role: Driver');
  await admin.picture('history');
});

test('a screen that crashes offers a way back, and the admin sees its report', async ({
  server,
  openPhone,
}) => {
  const { customer } = await server.addTeam();
  await server.sql(`UPDATE customer SET contacts = '[null]'`);
  const phone = await openPhone(server.admin);

  await phone.tap('Customers', new RegExp(customer.name));
  await phone.sees('Something broke');
  await phone.picture('crash');
  await phone.tap('Back to Today', 'Settings', 'Sync now');
  await expect
    .poll(async () => (await server.admin.call('GET', '/telemetry')).crashes)
    .toHaveLength(1);

  await phone.tap('Today', 'Menu', 'Crashes and usage');
  await phone.sees('TypeError · Customer');
  await phone.picture('telemetry');
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
