import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { readRows } from '@/services/core/syncedTable';
import { SYNCED_TABLES } from '@/services/tables';
import { serverCopies } from '@/services/tables/sync';
import { signIn } from './upsets.ts';

export async function expectPhoneToEqualItsView(world, { phone, user, role }) {
  const { db } = phone.store;
  const { changes } = await (await signIn(world, user.login)).pull(undefined, 10_000);
  const refusedOnly = new Set(
    (await db.select().from(serverCopies))
      .filter(({ record }) => !record)
      .map(({ recordId }) => recordId),
  );

  for (const type of SYNCED_TABLES) {
    const claim = `a ${type.name} on a ${role}'s phone`;
    const expected = new Map(changes[type.name]?.map((record) => [record.id, record]));
    const ids = (await db.select({ id: type.key }).from(type.table))
      .map(({ id }) => id)
      .filter((id) => !refusedOnly.has(id));
    for (const row of await readRows(db, type, ids)) {
      // `toEqual` is too slow for every row.
      if (!isDeepStrictEqual(row, expected.get(row.id)))
        expect(row, claim).toEqual(expected.get(row.id));
      expected.delete(row.id);
    }
    // The notice of a settlement goes once its op has been answered with it.
    const missing = [...expected.values()].filter(({ status }) => status !== 'settled');
    expect(missing, `${claim} is missing`).toEqual([]);
  }
}
