import { customerSchema, type Contact } from '@shelfround/domain';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { deletedColumn, placeColumns, recordColumns, searchColumn } from './columns';

/** The sum is null if either coordinate is missing, and 0 at 0,0. A query must say it in the same words to use `customer_place`. */
export const IS_PINNED = sql`deleted = 0 and abs(lat) + abs(lng) > 0`;

/** A query must say it in the same words to use `customer_schedule`. */
export const IS_SCHEDULED = sql`deleted = 0 and ("visitEveryWeeks" is not null or "visitWeekdays" != '[]')`;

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
    // A search of documents tests their customers in this, without reading a row.
    index('customer_text').on(table.id, table.search),
    index('customer_territory').on(table.territoryId, table.deleted),
    // A map is drawn from this without reading a row.
    index('customer_place').on(table.id, table.lat, table.lng, table.deleted).where(IS_PINNED),
    // The planner finds what is due from this without reading a row.
    index('customer_schedule')
      .on(
        table.territoryId,
        table.deleted,
        table.id,
        table.visitWeekdays,
        table.visitEveryWeeks,
        table.search,
      )
      .where(IS_SCHEDULED),
  ],
);

export const customerType = syncedTable({
  name: 'customer',
  schema: customerSchema,
  table: customers,
  searchFields: ['name', 'code', 'address'],
});
