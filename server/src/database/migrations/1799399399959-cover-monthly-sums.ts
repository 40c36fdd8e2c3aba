import { ForwardMigration } from '../forward-migration.ts';

export class CoverMonthlySums1799399399959 extends ForwardMigration {
  statements = [
    `DROP INDEX "public"."IDX_142141f59ea44508a3faef4de5"`,
    `CREATE INDEX "IDX_d7daebeec636947f590f2df7b9" ON "order"  ("orderedAt", "userId", "customerId", "status", "total", "deliveredTotal")`,
    `DROP INDEX visit_time`,
    // Visits are counted and scored from this without reading a row. The expression is `VISIT_TIME_SQL`.
    `CREATE INDEX visit_time ON visit ((coalesce("checkInAt", "checkOutAt", "plannedAt")), "userId")
     INCLUDE (id, "customerId", status, "storeScore", "checkInAt", "checkOutAt", "plannedAt")`,
  ];
}
