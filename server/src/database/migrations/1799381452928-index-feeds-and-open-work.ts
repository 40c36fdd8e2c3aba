import { ForwardMigration } from '../forward-migration.ts';

export class IndexFeedsAndOpenWork1799381452928 extends ForwardMigration {
  statements = [
    `CREATE INDEX "IDX_119eb4194bcdf68c77c0175f42" ON "change_log"  ("entity", "stamp")`,
    `CREATE INDEX "IDX_3726c81807b81f552da3f8bc93" ON "day_close"  ("checkedAt") WHERE review ->> 'vanId' IS NOT NULL`,
    `CREATE INDEX "IDX_0ca80e39119f746dbc84853db8" ON "refused_op"  ("position") WHERE status = 'open'`,
  ];
}
