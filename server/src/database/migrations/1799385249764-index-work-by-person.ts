import { ForwardMigration } from '../forward-migration.ts';

export class IndexWorkByPerson1799385249764 extends ForwardMigration {
  statements = [
    `DROP INDEX "public"."IDX_73fa941c122465238600d2c4bb"`,
    `CREATE INDEX "IDX_142141f59ea44508a3faef4de5" ON "order"  ("orderedAt", "userId")`,
    `DROP INDEX visit_time`,
    // An entity cannot declare an index on an expression. This one is `VISIT_TIME_SQL`.
    `CREATE INDEX visit_time ON visit ((coalesce("checkInAt", "checkOutAt", "plannedAt")), "userId")`,
  ];
}
