import { ForwardMigration } from '../forward-migration.ts';

const KEYS = { invoice: 'number', customer: 'code', product: 'sku' };

export class IndexImportKeys1799409155807 extends ForwardMigration {
  // The expression is the one by which an import matches keys.
  statements = Object.entries(KEYS).map(
    ([table, key]) =>
      `CREATE INDEX ${table}_key ON ${table} (lower(normalize(translate(${key}, '\u00a0\u202f\r', '  '))))`,
  );
}
