import { ForwardMigration } from '../forward-migration.ts';

export class VacuumRecentWork1799433543925 extends ForwardMigration {
  // Reports read these from their indexes alone only after a vacuum. By default that waits
  // until a fifth of the table has changed, which is soon more than the month being read.
  statements = ['visit', 'order'].map(
    (table) =>
      `ALTER TABLE "${table}" SET (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02)`,
  );
}
