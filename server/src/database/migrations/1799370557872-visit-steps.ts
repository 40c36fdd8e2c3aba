import { ForwardMigration } from '../forward-migration.ts';
import { noteEachRow } from '../triggers.ts';

export class VisitSteps1799370557872 extends ForwardMigration {
  statements = [
    `CREATE TABLE "activity_step" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "visitId" uuid NOT NULL, "customerId" uuid NOT NULL, "userId" uuid NOT NULL, "type" text NOT NULL, "mandatory" boolean NOT NULL, "monitoringId" uuid, "subjectId" uuid, "title" text NOT NULL, "order" integer NOT NULL, "status" text NOT NULL, "reason" text, CONSTRAINT "PK_b4354ab99be15596b44b5c15c8b" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_3146c372b452ad358f45e2641d" ON "activity_step"  ("visitId")`,
    `CREATE INDEX "IDX_4017bcb13b031e5fd956d6c066" ON "activity_step"  ("customerId")`,
    `CREATE TABLE "visit_template" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "name" text NOT NULL, "territoryId" uuid NOT NULL, "steps" jsonb NOT NULL, CONSTRAINT "UQ_3adaa31b9528caac85dc4f0972f" UNIQUE ("territoryId"), CONSTRAINT "PK_9d7ea5e9cdb25f26c4d9222954b" PRIMARY KEY ("id"))`,
    `CREATE TABLE "task" ("id" uuid NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "customerId" uuid, "assigneeId" uuid NOT NULL, "userId" uuid, "title" text NOT NULL, "dueDate" date NOT NULL, "status" text NOT NULL, CONSTRAINT "PK_fb213f79ee45060ba925ecd576e" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_2997f01b00a9dc7d7fec2db89a" ON "task"  ("customerId")`,
    `CREATE INDEX "IDX_7384988f7eeb777e44802a0bac" ON "task"  ("assigneeId")`,
    `ALTER TABLE "territory" ADD "ancestorIds" jsonb NOT NULL DEFAULT '[]'`,
    `ALTER TABLE "customer" ADD "visitWeekdays" jsonb NOT NULL DEFAULT '[]'`,
    `ALTER TABLE "customer" ADD "visitEveryWeeks" integer`,
    `ALTER TABLE "visit" ADD "checkInDistanceM" double precision`,
    `ALTER TABLE "visit" ADD "checkInAccuracyM" double precision`,
    `ALTER TABLE "visit" ADD "outOfRangeReason" text`,
    `ALTER TABLE "visit" ADD "flags" jsonb NOT NULL DEFAULT '[]'`,
    `CREATE INDEX "IDX_4e63ff0c7be4f18b8037bffa19" ON "visit"  ("userId") WHERE status = 'in_progress'`,
    `ALTER TABLE "activity_step" ADD CONSTRAINT "FK_3146c372b452ad358f45e2641d5" FOREIGN KEY ("visitId") REFERENCES "visit"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "visit_template" ADD CONSTRAINT "FK_3adaa31b9528caac85dc4f0972f" FOREIGN KEY ("territoryId") REFERENCES "territory"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "task" ADD CONSTRAINT "FK_2997f01b00a9dc7d7fec2db89ae" FOREIGN KEY ("customerId") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "task" ADD CONSTRAINT "FK_7384988f7eeb777e44802a0baca" FOREIGN KEY ("assigneeId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    `ALTER TABLE "task" ADD CONSTRAINT "FK_f316d3fe53497d4d8a2957db8b9" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED`,
    ...['activity_step', 'task', 'visit_template'].map(noteEachRow),
  ];
}
