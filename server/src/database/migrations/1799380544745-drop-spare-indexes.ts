import { ForwardMigration } from '../forward-migration.ts';

export class DropSpareIndexes1799380544745 extends ForwardMigration {
  statements = [
    `DROP INDEX "public"."IDX_7590d8527200bdb9367bd60d47"`,
    `DROP INDEX "public"."IDX_142141f59ea44508a3faef4de5"`,
    `DROP INDEX "public"."IDX_87223c7f1d4c2ca51cf6992784"`,
    `DROP INDEX "public"."IDX_10454dd844f5caf893e27dd236"`,
    `DROP INDEX "public"."IDX_11d49d0b40b88f2e50f8b529bd"`,
    `DROP INDEX "public"."IDX_ca8f8ade959ad136928280feb5"`,
    `DROP INDEX "public"."IDX_1e1c83bf7232d634cc1bea64cb"`,
    `DROP INDEX "public"."IDX_c7b2fb5d15fc32243e9b0079f1"`,
    `DROP INDEX "public"."IDX_e6b9e39312d340aca09c003b01"`,
    `DROP INDEX "public"."IDX_b60658d1a17d33974d5f109e8f"`,
  ];
}
