import { customerSchema, type Contact } from '@shelfround/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, placeColumns, recordColumns, searchColumn } from './columns';

export const customers = sqliteTable(
  'customer',
  {
    ...recordColumns,
    ...placeColumns,
    ...searchColumn,
    ...deletedColumn,
    code: text().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    territoryId: text().notNull(),
    creditLimit: real(),
    paymentTermsDays: integer().notNull(),
    assortmentId: text(),
    visitWeekdays: text({ mode: 'json' }).$type<number[]>().notNull().default([]),
    visitEveryWeeks: integer(),
    contacts: text({ mode: 'json' }).$type<Contact[]>().notNull(),
  },
  (table) => [
    index('customer_search').on(table.search),
    index('customer_territory').on(table.territoryId, table.deleted),
  ],
);

export const customerType = syncedTable({
  name: 'customer',
  schema: customerSchema,
  table: customers,
  searchText: ({ name, code, address }) => [name, code, address],
});
