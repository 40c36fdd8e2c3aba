import { ForwardMigration } from '../forward-migration.ts';

export class NoteTheScopeLeft1799382234520 extends ForwardMigration {
  statements = [
    `ALTER TABLE "change_note" ADD "leftScope" text`,
    `CREATE OR REPLACE FUNCTION note_change() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
       INSERT INTO change_note ("transactionId", "tableName", "recordIds", moved, "leftScope")
       VALUES (txid_current(), TG_TABLE_NAME, ARRAY[NEW.id::text], true, 'territory:' || (to_jsonb(OLD) ->> 'territoryId'));
       RETURN NULL;
     END $$`,
  ];
}
