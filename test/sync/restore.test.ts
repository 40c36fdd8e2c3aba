import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { createCustomer, updateCustomer } from '@/services/entities/customers';
import { runScript } from '../support/command.ts';
import { lineOf } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

test('after a restore, phones bring back their work once, in order, and drop what is gone', async () => {
  const { rep, supervisor, territory, customer, product } = await server.addTeam();
  const [field, office] = [await phoneOf(rep), await phoneOf(supervisor)];
  const database = `--dbname=${server.env.DATABASE_URL}`;
  await field.submitOrder(customer, [lineOf(product, 1)]);
  await field.sync();
  const backup = execFileSync('pg_dump', ['--format=custom', database]);

  const kiosk = await createCustomer(field.store, {
    name: 'Kiosk',
    code: customer.code,
    territoryId: territory.id,
  });
  await field.submitOrder(kiosk, [lineOf(product, 2)]);
  await field.sync();
  await updateCustomer(field.store, kiosk.id, { code: 'KIOSK' });
  await server.admin.create('product');
  await field.sync();
  await office.sync();
  await updateCustomer(office.store, kiosk.id, { name: 'Harbour Kiosk' });
  await office.sync();

  await server.restart(async () => {
    execFileSync('pg_restore', ['--clean', '--single-transaction', database], { input: backup });
    expect(await runScript(['server/src/commands/renew-epoch.ts'], server.env)).toMatchObject({
      exitCode: 0,
    });
  });
  // The office learns of it by a pull, and too early for its edit; the rep learns by a push.
  await office.sync();
  await field.submitOrder(kiosk, [lineOf(product, 3)]);
  await field.sync();
  await office.sync();

  for (const holder of [supervisor, field, office]) {
    const totals = (await holder.records('order')).map(({ total }) => total);
    expect(totals.sort((a, b) => a - b)).toEqual([5, 10, 15]);
    expect(await holder.record('customer', kiosk.id)).toMatchObject({
      code: 'KIOSK',
      name: 'Harbour Kiosk',
    });
    expect(await holder.records('product')).toMatchObject([{ id: product.id }]);
  }
  expect([await field.unsent(), await office.unsent()]).toEqual([[], []]);
  expect(await server.sql(`SELECT entity FROM refused_op WHERE status = 'open'`)).toEqual([]);
});
