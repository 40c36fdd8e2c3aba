import { ForwardMigration } from '../forward-migration.ts';

export class IndexFlaggedWork1799373831928 extends ForwardMigration {
  statements = [
    `CREATE INDEX "IDX_a5efb1f850f5a074dfab8d5192" ON "visit"  ("updatedAt") WHERE flags <> '[]'`,
    `CREATE INDEX "IDX_503722ad415b49eaa712c21a3a" ON "delivery"  ("updatedAt") WHERE flags <> '[]'`,
  ];
}
