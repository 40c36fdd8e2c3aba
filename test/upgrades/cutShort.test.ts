import { expect, test } from 'vitest';
import migrations from '@/services/core/migrations/statements.json';
import { copyCustomer } from '../support/copyCustomer.ts';
import { dropRequest, startPhone } from '../support/phone.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

/** The next migration drops indexes, which a first sync has put aside. */
const MIGRATIONS_IN_0_3_0 = 15;

const server = await serverForSuite();

test('a phone that is upgraded in the middle of its first sync finishes it', async () => {
  const { rep, customer } = await server.addTeam();
  await copyCustomer(server.pool, customer, 3000);
  const later = migrations.splice(MIGRATIONS_IN_0_3_0);
  const phone = await startPhone(rep).finally(() => migrations.push(...later));
  phone.intercept('/sync', (send) => send(), dropRequest);
  await expect(phone.sync()).rejects.toThrow('noReply');
  expect(await phone.store.db.raw('PRAGMA user_version', [])).toEqual([[MIGRATIONS_IN_0_3_0]]);

  await phone.restart();
  await phone.sync();

  expect(await phone.records('customer')).toHaveLength(3001);
  expect(await phone.schema()).toEqual(await (await phoneOf(rep)).schema());
  await phone.stop();
});
