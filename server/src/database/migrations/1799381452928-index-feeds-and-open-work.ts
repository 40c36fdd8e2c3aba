import { ForwardMigration } from '../forward-migration.ts';

export class IndexFeedsAndOpenWork1799381452928 extends ForwardMigration {
  statements = [
    `CREATE INDEX "IDX_119eb4194bcdf68c77c0175f42" ON "change_log"  ("entity", "stamp")`,
    `CREATE INDEX day_close_van ON day_close ((review ->> 'vanId'), "checkedAt")`,
    `CREATE INDEX "IDX_0ca80e39119f746dbc84853db8" ON "refused_op"  ("position") WHERE status = 'open'`,
  ];
}
