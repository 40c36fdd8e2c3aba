import { ForwardMigration } from '../forward-migration.ts';

export class PlaceAudits1799373482376 extends ForwardMigration {
  statements = [
    `ALTER TABLE "asset_audit" ADD "lat" double precision`,
    `ALTER TABLE "asset_audit" ADD "lng" double precision`,
    `ALTER TABLE "location_audit" ADD "lat" double precision`,
    `ALTER TABLE "location_audit" ADD "lng" double precision`,
    `ALTER TABLE "planogram_check" ADD "lat" double precision`,
    `ALTER TABLE "planogram_check" ADD "lng" double precision`,
    `CREATE INDEX "IDX_a869a020beec29326f9c7d72fb" ON "payment"  ("collectionId")`,
  ];
}
