import { ForwardMigration } from '../forward-migration.ts';
import { noteEachRow } from '../triggers.ts';

export class AddShelfWork1799370864251 extends ForwardMigration {
  statements = [
    `CREATE TABLE "trade_asset" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "customerId" uuid NOT NULL, "barcode" text NOT NULL, "type" text NOT NULL, "serial" text NOT NULL, "condition" text NOT NULL, "lastAuditAt" TIMESTAMP WITH TIME ZONE, "deleted" boolean NOT NULL, CONSTRAINT "PK_b5a7adaf9a698d450f41808b7c5" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_89758a779253944f9dcf5ce6bd" ON "trade_asset"  ("customerId")`,
    `CREATE TABLE "campaign" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "name" text NOT NULL, "start" date NOT NULL, "end" date NOT NULL, "territoryIds" uuid array NOT NULL, "monitoringIds" uuid array NOT NULL, CONSTRAINT "PK_0ce34d26e7f2eb316a3a592cdc4" PRIMARY KEY ("id"))`,
    `CREATE TABLE "monitoring" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "name" text NOT NULL, "campaignId" uuid, "categories" jsonb NOT NULL, "questions" jsonb NOT NULL, "deleted" boolean NOT NULL, CONSTRAINT "PK_22a9f9562020245a98bd2c4fb3c" PRIMARY KEY ("id"))`,
    `CREATE TABLE "planogram" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "name" text NOT NULL, "customerId" uuid, "imageId" uuid NOT NULL, "slots" jsonb NOT NULL, "deleted" boolean NOT NULL, CONSTRAINT "PK_45188e2248f6bba7f9f76e3511f" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_a906e75ad6efe95593031daeba" ON "planogram"  ("customerId")`,
    `CREATE TABLE "asset_audit" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "visitId" uuid NOT NULL, "customerId" uuid NOT NULL, "userId" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "assetId" uuid, "barcode" text NOT NULL, "condition" text NOT NULL, "method" text, "finding" text NOT NULL, CONSTRAINT "PK_86faf982c523fb3ce6d5554a4d7" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_7b3a5f10652dea3e3ce6d7f137" ON "asset_audit"  ("visitId")`,
    `CREATE INDEX "IDX_11d49d0b40b88f2e50f8b529bd" ON "asset_audit"  ("userId", "createdAt")`,
    `CREATE INDEX "IDX_4f318a0de43ca4c812a5f79b46" ON "asset_audit"  ("customerId", "createdAt")`,
    `CREATE INDEX "IDX_ea772608a6e2a006a2561852b1" ON "asset_audit"  ("assetId")`,
    `CREATE TABLE "location_audit" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "visitId" uuid NOT NULL, "customerId" uuid NOT NULL, "userId" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "productId" uuid NOT NULL, "place" text NOT NULL, "shelfLevel" text, "facings" integer, CONSTRAINT "PK_85ea552710ef03d06661ed13a7c" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_29e7dd7da1fa76ca0d88c89496" ON "location_audit"  ("visitId")`,
    `CREATE INDEX "IDX_ca8f8ade959ad136928280feb5" ON "location_audit"  ("userId", "createdAt")`,
    `CREATE INDEX "IDX_4417aead0fe4d5312e397a3316" ON "location_audit"  ("customerId", "createdAt")`,
    `CREATE TABLE "planogram_check" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "visitId" uuid NOT NULL, "customerId" uuid NOT NULL, "userId" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "planogramId" uuid NOT NULL, "planogramAt" TIMESTAMP WITH TIME ZONE, "slotResults" jsonb NOT NULL, "photoId" uuid, "score" double precision NOT NULL, "finished" boolean NOT NULL, CONSTRAINT "PK_4f6f80df2c78221329adfb9469b" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_ab2e8a3d6778c627d1bdf79c63" ON "planogram_check"  ("visitId")`,
    `CREATE INDEX "IDX_1e1c83bf7232d634cc1bea64cb" ON "planogram_check"  ("userId", "createdAt")`,
    `CREATE INDEX "IDX_8c47b26c5d95e414664c359ba5" ON "planogram_check"  ("customerId", "createdAt")`,
    `CREATE TABLE "answer" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "visitId" uuid NOT NULL, "customerId" uuid NOT NULL, "userId" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "monitoringId" uuid NOT NULL, "questionId" text NOT NULL, "productId" uuid, "category" text, "value" text NOT NULL, "photoIds" uuid array NOT NULL, "source" text NOT NULL, "previousValue" text, "previousAt" TIMESTAMP WITH TIME ZONE, "lat" double precision, "lng" double precision, "superseded" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_9232db17b63fb1e94f97e5c224f" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_26edb79d3d70929a633a48b5f4" ON "answer"  ("visitId")`,
    `CREATE INDEX "IDX_c7b2fb5d15fc32243e9b0079f1" ON "answer"  ("userId", "createdAt")`,
    `CREATE INDEX "IDX_316cf851d1c0eb7f76c0a061cf" ON "answer"  ("customerId", "createdAt")`,
    `CREATE INDEX "IDX_a8bef4e7fa2967ca8d6e70396e" ON "answer"  ("customerId", "userId") WHERE NOT superseded`,
    `CREATE INDEX "IDX_e6b9e39312d340aca09c003b01" ON "answer"  ("questionId", "createdAt")`,
    `CREATE INDEX "IDX_b60658d1a17d33974d5f109e8f" ON "answer"  ("monitoringId", "createdAt")`,
    `ALTER TABLE "visit" ADD "storeScore" double precision`,
    `ALTER TABLE "trade_asset" ADD CONSTRAINT "FK_89758a779253944f9dcf5ce6bda" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "planogram" ADD CONSTRAINT "FK_a906e75ad6efe95593031daeba4" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "asset_audit" ADD CONSTRAINT "FK_7b3a5f10652dea3e3ce6d7f1373" FOREIGN KEY ("visitId") REFERENCES "visit"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "asset_audit" ADD CONSTRAINT "FK_eee62c9f930a794f08f929a45ef" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "asset_audit" ADD CONSTRAINT "FK_2ea6b8c7a0dc89a9e1147f1cf30" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "asset_audit" ADD CONSTRAINT "FK_ea772608a6e2a006a2561852b17" FOREIGN KEY ("assetId") REFERENCES "trade_asset"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "location_audit" ADD CONSTRAINT "FK_29e7dd7da1fa76ca0d88c89496c" FOREIGN KEY ("visitId") REFERENCES "visit"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "location_audit" ADD CONSTRAINT "FK_74a144b0ddc938fbdb4ae825240" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "location_audit" ADD CONSTRAINT "FK_2c71ffaa75b797432e0b1a62ea3" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "location_audit" ADD CONSTRAINT "FK_5270148b8337a8314bb5ca658f4" FOREIGN KEY ("productId") REFERENCES "product"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "planogram_check" ADD CONSTRAINT "FK_ab2e8a3d6778c627d1bdf79c636" FOREIGN KEY ("visitId") REFERENCES "visit"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "planogram_check" ADD CONSTRAINT "FK_6a9f77bf22e6dbb02836ead3714" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "planogram_check" ADD CONSTRAINT "FK_55e4c6787fd8955216825606287" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "planogram_check" ADD CONSTRAINT "FK_d7e04bbbdf19f5d537e75faa8a4" FOREIGN KEY ("planogramId") REFERENCES "planogram"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "answer" ADD CONSTRAINT "FK_26edb79d3d70929a633a48b5f4a" FOREIGN KEY ("visitId") REFERENCES "visit"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "answer" ADD CONSTRAINT "FK_b2a2635ec2338c20ceff4bc0115" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "answer" ADD CONSTRAINT "FK_5a26907efcd78a856c8af5829e6" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "answer" ADD CONSTRAINT "FK_0a393d1b67b140d2937a38126d9" FOREIGN KEY ("monitoringId") REFERENCES "monitoring"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "answer" ADD CONSTRAINT "FK_c4a5654b8533e66f5966e34ca87" FOREIGN KEY ("productId") REFERENCES "product"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    ...[
      'campaign',
      'monitoring',
      'answer',
      'planogram',
      'planogram_check',
      'location_audit',
      'trade_asset',
      'asset_audit',
    ].map(noteEachRow),
    // Once a statement, so that a push of many answers stays one bulk write.
    `CREATE FUNCTION supersede_answers() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
       UPDATE answer SET superseded = true WHERE id = ANY(ARRAY(
         SELECT ranked.id FROM (SELECT DISTINCT "customerId", "userId" FROM added) place, LATERAL (
           SELECT id, row_number() OVER (
             PARTITION BY "monitoringId", "questionId", "productId", category
             ORDER BY "createdAt" DESC, "updatedAt" DESC, id) AS age
           FROM answer
           WHERE "customerId" = place."customerId" AND "userId" = place."userId" AND NOT superseded) ranked
         WHERE age > 1));
       RETURN NULL;
     END $$`,
    `CREATE TRIGGER supersede_answers AFTER INSERT ON answer REFERENCING NEW TABLE AS added
     FOR EACH STATEMENT EXECUTE FUNCTION supersede_answers()`,
  ];
}
