import Database from 'better-sqlite3';
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { expect, test } from 'vitest';
import migrations from '@/services/core/migrations/statements.json';

const modules = import.meta.glob('../../mobile/services/tables/*.ts', { eager: true });

/** By name, since a column that was added later stands last in its table. */
function builtBy(statements) {
  const sqlite = new Database(':memory:');
  statements.forEach((statement) => sqlite.exec(statement));
  const query = `
    SELECT concat_ws(' ', t.name, c.name, c.type, c."notnull", c.dflt_value, c.pk)
      FROM sqlite_master t, pragma_table_info(t.name) c
    UNION SELECT sql FROM sqlite_master WHERE type = 'index' ORDER BY 1`;
  return sqlite.prepare(query).pluck().all();
}

test('the phone’s migrations build exactly what its tables describe', async () => {
  const tables = await generateSQLiteDrizzleJson(Object.assign({}, ...Object.values(modules)));
  const fromNothing = await generateSQLiteMigration(await generateSQLiteDrizzleJson({}), tables);

  expect(builtBy(migrations.flat())).toEqual(builtBy(fromNothing));
});
