// The phone's SQLite and the server's PostgreSQL name their tables and columns alike, so both run
// the same KPI queries.

/** The few things that the two databases spell, or hold, differently. */
export type KpiDialect = {
  /** The value is in a list parameter. */
  isIn(value: string, list: string): string;
  /** The column holds one of a query's values, each of which is looked up in the column's index. */
  isAmong(column: string, query: string): string;
  /** A query's first `value` with this `key`. `join` follows the table that the query refers to. */
  firstByKey(query: string, key: string): { join: string; value: string };
  /** How many of `:dayStarts` are not after the instant. */
  dayNumber(instant: string): string;
  /** A table of a JSON list's items, each in the column `value`. */
  itemsOf(list: string): string;
  /** A sum of money, with no rounding error. */
  exactSum(amount: string): string;
  /** The text in the type that ids have. */
  asId(text: string): string;
  /** The record with this id is not one that the server refused to create. */
  stands(id: string): string;
  /** By its `userId` and `customerId`, a row of work is one of those asked for. */
  isAsked: string;
  /** The customer `c` is in the territories asked for. */
  isCovered: string;
};

export function inPeriodSql(instant: string): string {
  return `${instant} >= :start AND ${instant} < :end`;
}
