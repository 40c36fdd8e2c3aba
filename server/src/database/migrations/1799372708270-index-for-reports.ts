import { ForwardMigration } from '../forward-migration.ts';

export class IndexForReports1799372708270 extends ForwardMigration {
  statements = [
    `DROP INDEX "public"."IDX_124456e637cca7a415897dce65"`,
    `DROP INDEX "public"."IDX_263649c8697ffc70b85b11f0eb"`,
    `CREATE INDEX "IDX_c15e3a98f53036cfabed945eab" ON "order"  ("customerId", "orderedAt") WHERE "vanId" IS NOT NULL`,
    `CREATE INDEX "IDX_e6a14ee3ddfaeb44d919747a9c" ON "order"  ("customerId") WHERE status IN ('submitted', 'confirmed')`,
    `CREATE INDEX "IDX_1748f98c055d2b2a9f1356b681" ON "order"  ("customerId", "updatedAt")`,
    `CREATE INDEX "IDX_73fa941c122465238600d2c4bb" ON "order"  ("orderedAt")`,
    `CREATE INDEX "IDX_1ef216046ead75c9f86c3a6cf4" ON "invoice"  ("dueDate") WHERE paid < amount`,
    `CREATE INDEX "IDX_db88a86c4aa27537245f66098a" ON "delivery"  ("customerId", "deliveredAt")`,
    `CREATE INDEX "IDX_d7b576ab05e73d6562338a2c52" ON "location_audit"  ("createdAt")`,
    `CREATE INDEX "IDX_96a6309aea011915519a15b970" ON "asset_audit"  ("createdAt")`,
    `CREATE INDEX "IDX_c99fdd5f0e4a3f983eac43748f" ON "answer"  ("createdAt")`,
    `CREATE INDEX "IDX_3355641a6d3f0477d38b39ac4d" ON "planogram_check"  ("createdAt")`,
    // An entity cannot declare an index on an expression. This one is `VISIT_TIME_SQL`.
    `CREATE INDEX visit_time ON visit ((coalesce("checkInAt", "checkOutAt", "plannedAt")))`,
  ];
}
