import { ForwardMigration } from '../forward-migration.ts';
import { noteEachRow } from '../triggers.ts';

export class AddTargets1799372057932 extends ForwardMigration {
  statements = [
    `CREATE TABLE "target" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "metric" text NOT NULL, "goal" numeric(15,4) NOT NULL, "period" text NOT NULL, CONSTRAINT "PK_9d962204b13c18851ea88fc72f3" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_de25ee089655161469f630c63f" ON "target"  ("userId")`,
    noteEachRow('target'),
    `ALTER TABLE "return" ADD "sellerId" uuid`,
    `UPDATE "return" r SET "sellerId" = o."userId" FROM "order" o WHERE o.id = r."orderId"`,
    `ALTER TABLE "return" ADD CONSTRAINT "FK_a77c1a9b9b0923d7e8199007e2d" FOREIGN KEY ("sellerId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "target" ADD CONSTRAINT "FK_de25ee089655161469f630c63f0" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
  ];
}
