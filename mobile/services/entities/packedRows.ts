import { is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { SQLiteReal, SQLiteTextJson, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

type Field = SQL | SQLiteColumn;

function asJson(field: Field): Field {
  if (is(field, SQLiteTextJson)) return sql`json(${field})`;
  // SQLite's JSON would keep only 15 of a number's 17 digits.
  if (is(field, SQLiteReal))
    return sql`json(iif(${field} is null, null, format('%!.17g', ${field})))`;
  return field;
}

/** Selects all the rows as one value, which for thousands is several times quicker. For text, numbers and JSON. */
export function packedRows<Fields extends Record<string, Field>>(
  fields: Fields,
  order: Field,
): SQL<SelectResultFields<Fields>[]> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${key}, ${asJson(field)}`);
  return sql`json_group_array(json_object(${sql.join(pairs, sql`, `)}) order by ${order})`.mapWith(
    JSON.parse,
  );
}
