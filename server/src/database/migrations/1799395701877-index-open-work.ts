import { ForwardMigration } from '../forward-migration.ts';

export class IndexOpenWork1799395701877 extends ForwardMigration {
  statements = [
    `DROP INDEX "public"."IDX_d387dc4b3ed633ca24b9bb27ed"`,
    `DROP INDEX "public"."IDX_80aafcd73c0e101b0d26132c59"`,
    `DROP INDEX "public"."IDX_a3467891b7845e8235b6657afe"`,
    `DROP INDEX "public"."IDX_0ca80e39119f746dbc84853db8"`,
    `DROP INDEX "public"."IDX_a5efb1f850f5a074dfab8d5192"`,
    `DROP INDEX "public"."IDX_7ace4d309a0ed32ca1236317f5"`,
    `DROP INDEX "public"."IDX_503722ad415b49eaa712c21a3a"`,
    `ALTER TABLE "visit" ADD "seenFlags" jsonb NOT NULL DEFAULT '[]'`,
    `ALTER TABLE "order" ADD "seenFlags" jsonb NOT NULL DEFAULT '[]'`,
    `ALTER TABLE "delivery" ADD "seenFlags" jsonb NOT NULL DEFAULT '[]'`,
    `CREATE INDEX "IDX_f88cd592daf9f2e4258badbbff" ON "change_log"  ("stamp") WHERE (scope <> 'archive' OR evicted)`,
    `CREATE INDEX "IDX_42cb2d99f943937f542b5ddc31" ON "change_log"  ("scope", "stamp", "entity")`,
    `CREATE INDEX "IDX_edd9897e70db8cb3759a6b1237" ON "customer"  ("assortmentId") WHERE "assortmentId" IS NOT NULL`,
    `CREATE INDEX "IDX_4d616028cde9978229f966fd64" ON "refused_op"  ("position") WHERE status = 'open' AND (NOT withdrawn OR entity IN ('payment', 'delivery', 'return') OR strpos(payload, '"vanId":"') > 0)`,
    `CREATE INDEX "IDX_d8c28d23a160712aeb39f40fd6" ON "visit"  ("updatedAt") WHERE NOT "seenFlags" @> flags`,
    `CREATE INDEX "IDX_5f1623d696d4e3baf17307b4ee" ON "order"  ("updatedAt") WHERE NOT "seenFlags" @> flags AND status NOT IN ('confirmed', 'cancelled') AND NOT history @> '[{"status": "confirmed"}]'`,
    `CREATE INDEX "IDX_9cc87f1bd1f8dc831fd74f8ed5" ON "delivery"  ("updatedAt") WHERE NOT "seenFlags" @> flags`,
    ...['visit', 'order', 'delivery'].map(
      (table) => `UPDATE "${table}" r SET "seenFlags" = flags WHERE flags <> '[]'
        AND EXISTS (SELECT FROM decision d WHERE d."recordId" = r.id AND d.reasons @> r.flags)`,
    ),
    // An entity cannot declare an index on an expression. This is the day by which an export goes.
    `CREATE INDEX invoice_day ON invoice ((coalesce("issueDate", "dueDate")))`,
    // A note lives a second, which is not worth compressing it for.
    `ALTER TABLE change_note ALTER "recordIds" SET STORAGE EXTERNAL`,
  ];
}
