import { ForwardMigration } from '../forward-migration.ts';
import { noteChanges } from '../triggers.ts';

const TABLES = [
  'activity_step',
  'answer',
  'asset_audit',
  'assortment',
  'assortment_item',
  'attachment',
  'campaign',
  'credit',
  'credit_use',
  'customer',
  'day_close',
  'decision',
  'delivery',
  'driver_log_entry',
  'invoice',
  'location',
  'location_audit',
  'monitoring',
  'order',
  'payment',
  'payment_reversal',
  'planogram',
  'planogram_check',
  'product',
  'refused_op',
  'return',
  'setting',
  'stock_item',
  'stock_move',
  'target',
  'task',
  'territory',
  'trade_asset',
  'user',
  'visit',
  'visit_template',
];

export class NoteByStatement1799380676975 extends ForwardMigration {
  statements = [
    `ALTER TABLE "visit" DROP CONSTRAINT "FK_88a8d749265a1ee03cf68652bc0"`,
    `ALTER TABLE "visit" DROP CONSTRAINT "FK_27531e380326b478dacdd7b86d9"`,
    `ALTER TABLE "asset_audit" DROP CONSTRAINT "FK_eee62c9f930a794f08f929a45ef"`,
    `ALTER TABLE "asset_audit" DROP CONSTRAINT "FK_2ea6b8c7a0dc89a9e1147f1cf30"`,
    `ALTER TABLE "location_audit" DROP CONSTRAINT "FK_74a144b0ddc938fbdb4ae825240"`,
    `ALTER TABLE "location_audit" DROP CONSTRAINT "FK_2c71ffaa75b797432e0b1a62ea3"`,
    `ALTER TABLE "planogram_check" DROP CONSTRAINT "FK_6a9f77bf22e6dbb02836ead3714"`,
    `ALTER TABLE "planogram_check" DROP CONSTRAINT "FK_55e4c6787fd8955216825606287"`,
    `ALTER TABLE "answer" DROP CONSTRAINT "FK_b2a2635ec2338c20ceff4bc0115"`,
    `ALTER TABLE "answer" DROP CONSTRAINT "FK_5a26907efcd78a856c8af5829e6"`,
    `ALTER TABLE "answer" DROP CONSTRAINT "FK_0a393d1b67b140d2937a38126d9"`,
    `ALTER TABLE "answer" DROP CONSTRAINT "FK_c4a5654b8533e66f5966e34ca87"`,
    `ALTER TABLE "change_note" RENAME COLUMN "recordId" TO "recordIds"`,
    `ALTER TABLE "change_note" ALTER "recordIds" TYPE text[] USING ARRAY["recordIds"]`,
    `CREATE FUNCTION note_changes() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
       INSERT INTO change_note ("transactionId", "tableName", "recordIds", moved)
       SELECT txid_current(), TG_TABLE_NAME, array_agg(id::text), false
       FROM (SELECT id, row_number() OVER () - 1 AS place FROM changed) placed GROUP BY place / 500;
       RETURN NULL;
     END $$`,
    `CREATE OR REPLACE FUNCTION note_change() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
       INSERT INTO change_note ("transactionId", "tableName", "recordIds", moved)
       VALUES (txid_current(), TG_TABLE_NAME, ARRAY[NEW.id::text], true);
       RETURN NULL;
     END $$`,
    ...TABLES.flatMap((table) => [`DROP TRIGGER note_change ON "${table}"`, noteChanges(table)]),
  ];
}
