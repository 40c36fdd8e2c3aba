import { ForwardMigration } from '../forward-migration.ts';
import { noteEachRow } from '../triggers.ts';

export class Deliveries1799371311641 extends ForwardMigration {
  statements = [
    `CREATE TABLE "day_close" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "date" date NOT NULL, "openedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "closedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "documents" jsonb NOT NULL, "cash" numeric(15,4) NOT NULL, "cheques" numeric(15,4) NOT NULL, "status" text NOT NULL, "review" jsonb, "checkerId" uuid, "checkedAt" TIMESTAMP WITH TIME ZONE, "cashReceived" numeric(15,4), "chequesReceived" numeric(15,4), "vanCount" jsonb NOT NULL, "reason" text NOT NULL, "lat" double precision, "lng" double precision, CONSTRAINT "PK_7c5effddcdf88b87433b7d73cec" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_76b8f4d04903f2ed3cc82ca4ca" ON "day_close"  ("userId", "closedAt")`,
    `CREATE TABLE "delivery" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "vanId" uuid, "invoiceId" uuid, "invoiceNumber" text, "invoiceDate" date, "orderId" uuid NOT NULL, "driverId" uuid NOT NULL, "date" date NOT NULL, "position" integer NOT NULL, "customerId" uuid NOT NULL, "orderNumber" text, "lines" jsonb NOT NULL, "status" text NOT NULL, "deliveredLines" jsonb NOT NULL, "deliveredAt" TIMESTAMP WITH TIME ZONE, "signatureId" uuid, "signerName" text NOT NULL, "reason" text NOT NULL, "calledOff" boolean NOT NULL, "flags" jsonb NOT NULL, "lat" double precision, "lng" double precision, "formerDriverIds" uuid array NOT NULL, CONSTRAINT "PK_ffad7bf84e68716cd9af89003b0" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_b37d51328f9ca210b573b19372" ON "delivery"  ("orderId")`,
    `CREATE INDEX "IDX_263649c8697ffc70b85b11f0eb" ON "delivery"  ("customerId")`,
    `CREATE INDEX "IDX_0e47af543db92ecb8c2f32ced4" ON "delivery"  ("driverId", "date")`,
    `ALTER TABLE "order" ADD "vanId" uuid`,
    `ALTER TABLE "order" ADD "invoiceId" uuid`,
    `ALTER TABLE "order" ADD "invoiceNumber" text`,
    `ALTER TABLE "order" ADD "invoiceDate" date`,
    `ALTER TABLE "order" ADD "deliveredTotal" numeric(15,4)`,
    `ALTER TABLE "return" ADD "vanId" uuid`,
    `ALTER TABLE "order" ADD CONSTRAINT "FK_181fb4749f57cc9dc95951aeac9" FOREIGN KEY ("vanId") REFERENCES "location"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "day_close" ADD CONSTRAINT "FK_12e03c04bb357cac61eac463b05" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "day_close" ADD CONSTRAINT "FK_21010fb6cf7a232ddd8a180eff4" FOREIGN KEY ("checkerId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "return" ADD CONSTRAINT "FK_e4c49e2fb97dff152c2dc73047b" FOREIGN KEY ("vanId") REFERENCES "location"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "delivery" ADD CONSTRAINT "FK_39c0efb9c56f6834341230cd325" FOREIGN KEY ("vanId") REFERENCES "location"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "delivery" ADD CONSTRAINT "FK_b37d51328f9ca210b573b19372c" FOREIGN KEY ("orderId") REFERENCES "order"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "delivery" ADD CONSTRAINT "FK_9a0b5d55dd786efe347e616a5c6" FOREIGN KEY ("driverId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "delivery" ADD CONSTRAINT "FK_263649c8697ffc70b85b11f0ebb" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    ...['delivery', 'day_close'].map(noteEachRow),
  ];
}
