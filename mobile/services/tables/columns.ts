import { integer, real, text } from 'drizzle-orm/sqlite-core';

// No table has foreign keys: a child may arrive before its parent.

export const recordColumns = { id: text().primaryKey(), updatedAt: text().notNull() };
export const placeColumns = { lat: real(), lng: real() };
export const searchColumn = { search: text().notNull() };
/** SQLite adds a column to a table only with a default. */
export const numberSearchColumn = { search: text().notNull().default('') };
export const deletedColumn = { deleted: integer({ mode: 'boolean' }).notNull() };
export const visitWorkColumns = {
  ...recordColumns,
  ...placeColumns,
  visitId: text().notNull(),
  customerId: text().notNull(),
  userId: text().notNull(),
  createdAt: text().notNull(),
};
export const handoverColumns = {
  vanId: text(),
  invoiceId: text(),
  invoiceNumber: text(),
  invoiceDate: text(),
};
