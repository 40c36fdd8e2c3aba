import { ForwardMigration } from '../forward-migration.ts';

export class IndexWorkByStore1799396709378 extends ForwardMigration {
  statements = [
    `DROP INDEX "public"."IDX_88a8d749265a1ee03cf68652bc"`,
    `CREATE INDEX "IDX_af66e3fb5e924aa77f3a6f2ea3" ON "order"  ("customerId", "orderedAt")`,
    // An entity cannot declare an index on an expression. This one is `VISIT_TIME_SQL`.
    `CREATE INDEX visit_customer ON visit ("customerId", (coalesce("checkInAt", "checkOutAt", "plannedAt")))`,
  ];
}
