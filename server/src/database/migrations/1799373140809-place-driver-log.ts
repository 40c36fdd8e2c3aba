import { ForwardMigration } from '../forward-migration.ts';

export class PlaceDriverLog1799373140809 extends ForwardMigration {
  statements = [
    `ALTER TABLE "driver_log_entry" ADD "lat" double precision`,
    `ALTER TABLE "driver_log_entry" ADD "lng" double precision`,
  ];
}
