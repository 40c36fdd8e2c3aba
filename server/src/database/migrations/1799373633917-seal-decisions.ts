import { ForwardMigration } from '../forward-migration.ts';

export class SealDecisions1799373633917 extends ForwardMigration {
  statements = [`ALTER TABLE "decision" ADD "seal" text NOT NULL DEFAULT ''`];
}
