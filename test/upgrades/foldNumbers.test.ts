import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { LocalDatabase } from '@/services/core/database';
import migrations from '@/services/core/migrations/statements.json';
import { listInvoices } from '@/services/entities/invoices';
import { newPhone } from '../support/phone.ts';
import { watchedSqlite } from '../support/watchedSqlite.ts';

const MIGRATIONS_IN_0_4_0 = 16;

/** SQLite on a phone whose disk fills at the second update of its invoices. */
function fillingUp(sqlite) {
  let updates = 0;
  return watchedSqlite(sqlite, (sql) => {
    if (sql.startsWith('update "invoice"') && ++updates === 2) throw new Error('disk is full');
  });
}

test('invoices stored under 0.4.0 are found in any script, also after a failed upgrade', async () => {
  const phone = await newPhone();
  onTestFinished(() => phone.stop());
  const stored = new Database(join(phone.folder, 'old.db'));
  stored.exec(`${migrations.slice(0, MIGRATIONS_IN_0_4_0).flat().join(';')};
    PRAGMA user_version = ${MIGRATIONS_IN_0_4_0};
    WITH RECURSIVE series (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series LIMIT 4500)
    INSERT INTO invoice (id, "updatedAt", "customerId", number, amount, paid, "dueDate")
    SELECT n, '', '', 'СЧ-' || n, 1, 0, '' FROM series`);
  stored.close();

  const { sqlite } = phone.device;
  await expect(LocalDatabase.open(fillingUp(sqlite), 'old.db')).rejects.toThrow('disk is full');
  const database = await LocalDatabase.open(sqlite, 'old.db');

  const found = (search) => listInvoices({ db: database.reader() }, { search });
  expect(await found('сч')).toHaveLength(4500);
  expect(await found('СЧ-4499')).toMatchObject([{ number: 'СЧ-4499' }]);
  await database.close();
});
