import { ForwardMigration } from '../forward-migration.ts';

export class IndexOpenInvoices1799382693811 extends ForwardMigration {
  statements = [
    `CREATE INDEX "IDX_0a89fdffb1db368846862048ab" ON "invoice"  ("customerId") WHERE paid < amount`,
  ];
}
