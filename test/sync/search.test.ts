import { expect, test } from 'vitest';
import { listCustomers } from '@/services/entities/customers';
import { listProducts } from '@/services/entities/products';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

test('search works offline whatever the case, accents or script, and has no wildcards', async () => {
  const { rep, territory } = await server.addTeam();
  for (const name of ['Pâté', '신라면 컵', '100% Juice', 'Salt_Free']) {
    await server.admin.create('product', { name });
    await server.admin.create('customer', { name, territoryId: territory.id });
  }
  const phone = await phoneOf(rep);
  phone.setOnline(false);
  await phone.restart();

  for (const list of [listProducts, listCustomers]) {
    const found = async (search) =>
      (await list(phone.store, { search, limit: 10 })).map(({ name }) => name);
    expect(await found('pate')).toEqual(['Pâté']);
    expect(await found('PÂTÉ')).toEqual(['Pâté']);
    expect(await found('라면')).toEqual(['신라면 컵']);
    expect(await found('%')).toEqual(['100% Juice']);
    expect(await found('_')).toEqual(['Salt_Free']);
    expect(await found(' juice  100 ')).toEqual(['100% Juice']);
  }
});
