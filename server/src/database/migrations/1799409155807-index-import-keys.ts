import { ForwardMigration } from '../forward-migration.ts';

const KEYS = { invoice: 'number', customer: 'code', product: 'sku' };

export class IndexImportKeys1799409155807 extends ForwardMigration {
  statements = [
    // Stops here, with PostgreSQL's own words, if the database is not UTF8.
    `SELECT normalize('a')`,
    // The expression is the one by which an import matches keys.
    ...Object.entries(KEYS).map(
      ([table, key]) =>
        `CREATE INDEX ${table}_key ON ${table} (lower(normalize(translate(${key}, '\u00a0\u202f\r', '  '))))`,
    ),
    // Until it has statistics on the expression, PostgreSQL passes such an index by.
    `ANALYZE ${Object.keys(KEYS).join()}`,
  ];
}
