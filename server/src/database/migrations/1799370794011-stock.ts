import { ForwardMigration } from '../forward-migration.ts';
import { noteEachRow, noteMoves } from '../triggers.ts';

export class Stock1799370794011 extends ForwardMigration {
  statements = [
    `CREATE TABLE "driver_log_entry" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "date" date NOT NULL, "odoStart" integer NOT NULL, "odoEnd" integer, "fuelLitres" double precision, "fuel" jsonb NOT NULL, "trips" jsonb NOT NULL, "notes" text NOT NULL, CONSTRAINT "PK_9f369096a01445826b2ce30e24d" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_0726e893be5681370f62b9ba7d" ON "driver_log_entry"  ("userId")`,
    `CREATE TABLE "location" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "code" text NOT NULL, "name" text NOT NULL, "kind" text NOT NULL, "userId" uuid, CONSTRAINT "UQ_50d67b2c22be390e74257516ab8" UNIQUE ("code"), CONSTRAINT "PK_876d7bdba03c72251ec4c2dc827" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_bdef5f9d46ef330ddca009a859" ON "location"  ("userId")`,
    `CREATE TABLE "stock_item" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "locationId" uuid NOT NULL, "productId" uuid NOT NULL, "qty" integer NOT NULL, "countedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "CHK_26b7b5b5808db9d898ed77aa1c" CHECK (qty >= 0), CONSTRAINT "PK_0b51047279d22d97442d46dfee8" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_79569e763910987b7685d69244" ON "stock_item"  ("locationId")`,
    `CREATE TABLE "stock_move" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "from" uuid, "to" uuid, "productId" uuid NOT NULL, "qty" integer NOT NULL, "type" text NOT NULL, "movedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "reason" text NOT NULL, "counted" integer, "source" text, "sourceId" uuid, "lat" double precision, "lng" double precision, CONSTRAINT "PK_f08f817ee207f958d4e53abcae0" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_e3f3bd2b270226dbdaeebd7f4a" ON "stock_move"  ("to", "movedAt")`,
    `CREATE INDEX "IDX_a4d4cedafa9266b4e4b24a15d8" ON "stock_move"  ("from", "movedAt")`,
    `ALTER TABLE "driver_log_entry" ADD CONSTRAINT "FK_0726e893be5681370f62b9ba7d7" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "location" ADD CONSTRAINT "FK_bdef5f9d46ef330ddca009a8596" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "stock_item" ADD CONSTRAINT "FK_79569e763910987b7685d69244d" FOREIGN KEY ("locationId") REFERENCES "location"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "stock_item" ADD CONSTRAINT "FK_541552503e8c80053f8ccda754e" FOREIGN KEY ("productId") REFERENCES "product"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "stock_move" ADD CONSTRAINT "FK_1d4b4c460924277612d7e6db5b4" FOREIGN KEY ("from") REFERENCES "location"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "stock_move" ADD CONSTRAINT "FK_397de933fded3d18b0b8423e656" FOREIGN KEY ("to") REFERENCES "location"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "stock_move" ADD CONSTRAINT "FK_e2583f8d3eac6fa0eb29b31a063" FOREIGN KEY ("productId") REFERENCES "product"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "stock_move" ADD CONSTRAINT "FK_8074d281293942d8fb66471e0ee" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    ...['location', 'stock_item', 'stock_move', 'driver_log_entry'].map(noteEachRow),
    noteMoves('location', 'userId'),
    noteMoves('user', 'territoryIds'),
  ];
}
