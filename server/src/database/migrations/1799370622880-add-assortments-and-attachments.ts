import { ForwardMigration } from '../forward-migration.ts';
import { noteEachRow } from '../triggers.ts';

export class AddAssortmentsAndAttachments1799370622880 extends ForwardMigration {
  statements = [
    `CREATE TABLE "assortment_item" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "assortmentId" uuid NOT NULL, "productId" uuid NOT NULL, "status" text NOT NULL, CONSTRAINT "PK_40229e545018fc2c10255fcaa5b" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_850f149bbf036124d33cabc647" ON "assortment_item"  ("assortmentId")`,
    `CREATE TABLE "assortment" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "name" text NOT NULL, "deleted" boolean NOT NULL, CONSTRAINT "PK_ecf0a4c016014b890134f8bad46" PRIMARY KEY ("id"))`,
    `CREATE TABLE "attachment" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "ownerType" text NOT NULL, "ownerId" uuid NOT NULL, "name" text NOT NULL, "mime" text NOT NULL, "storageKey" text NOT NULL, "uploaded" boolean NOT NULL, "customerId" uuid, "userId" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "lat" double precision, "lng" double precision, "deleted" boolean NOT NULL, CONSTRAINT "PK_d2a80c3a8d467f08a750ac4b420" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_30a7133a8dc825f126074d311b" ON "attachment"  ("ownerId")`,
    `CREATE INDEX "IDX_66cb9447753892e59ea4171f43" ON "attachment"  ("createdAt")`,
    `CREATE INDEX "IDX_7c26ac66a90da2a8cd37a650fc" ON "attachment"  ("userId", "createdAt")`,
    `CREATE INDEX "IDX_13bc90bed14b0487abef61791a" ON "attachment"  ("customerId", "createdAt")`,
    `ALTER TABLE "assortment_item" ADD CONSTRAINT "FK_b75db9c34c10f8edaef541be4ce" FOREIGN KEY ("productId") REFERENCES "product"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "attachment" ADD CONSTRAINT "FK_c32d96ba8b2bab65f5432d19a3c" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    ...['assortment', 'assortment_item', 'attachment'].map(noteEachRow),
  ];
}
