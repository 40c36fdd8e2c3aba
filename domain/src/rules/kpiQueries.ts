import type { Kpi } from './kpis.ts';

// Each KPI is defined here alone. The phone's SQLite and the server's PostgreSQL name their tables
// and columns alike, so both run these queries.

/** The few things that the two databases spell differently. */
export type KpiDialect = {
  /** The value is in a list parameter. */
  isIn(value: string, list: string): string;
  /** How many of `:dayStarts` are not after the instant. */
  dayNumber(instant: string): string;
  /** A JSON list of lines has one or more units of the product. */
  hasProduct(lines: string, productId: string): string;
  /** The record with this id is not one that the server refused to create. */
  stands(id: string): string;
  /** A query of `userId` and `territoryId`: each of `:userIds` with each territory that they cover. */
  coverage: string;
};

/** When the visit `v` was made or, failing that, was to be. */
export const VISIT_TIME_SQL = `coalesce(v."checkInAt", v."checkOutAt", v."plannedAt")`;

/** All that adds to sales or takes from them. A short delivery lowers its order, on the order's day. */
export const SALES_SQL = `
  SELECT 'order' AS kind, id, number, "userId", "customerId", "orderedAt" AS at,
    coalesce("deliveredTotal", total) AS amount
  FROM "order" WHERE status NOT IN ('draft', 'cancelled')
  UNION ALL
  SELECT 'return', id, number, coalesce("sellerId", "userId"), "customerId", "returnedAt", -amount
  FROM "return" WHERE status = 'approved'`;

export function inPeriodSql(instant: string): string {
  return `${instant} >= :start AND ${instant} < :end`;
}

function distribution({ isIn, hasProduct, stands, coverage }: KpiDialect): string {
  // An answer that was cleared gives way to the one before it.
  return `
    WITH covered AS (${coverage}),
    pair AS (
      SELECT c."territoryId", c.id AS "customerId", i."productId",
        CASE WHEN a.value <> '' THEN a.value WHEN a."previousAt" >= :start THEN a."previousValue" END AS seen,
        row_number() OVER (
          PARTITION BY c.id, i."productId" ORDER BY a."createdAt" DESC, a."updatedAt" DESC, a.id) AS age
      FROM "customer" c
      JOIN "assortment_item" i ON i."assortmentId" = c."assortmentId" AND i.status = 'mandatory'
      JOIN "product" p ON p.id = i."productId" AND NOT p.deleted
      LEFT JOIN "answer" a ON a."customerId" = c.id AND a."productId" = i."productId"
        AND ${isIn('a."questionId"', ':availabilityIds')} AND ${inPeriodSql('a."createdAt"')}
      WHERE NOT c.deleted AND c."territoryId" IN (SELECT "territoryId" FROM covered)),
    tally AS (
      SELECT "territoryId", count(*) AS pairs, count(*) FILTER (WHERE coalesce(seen = 'true',
        EXISTS (SELECT 1 FROM "delivery" d
          WHERE d."customerId" = pair."customerId" AND d.status IN ('delivered', 'partial')
            AND ${inPeriodSql('d."deliveredAt"')} AND ${hasProduct('d."deliveredLines"', 'pair."productId"')})
        OR EXISTS (SELECT 1 FROM "order" o
          WHERE o."customerId" = pair."customerId" AND o."vanId" IS NOT NULL AND ${stands('o.id')}
            AND ${inPeriodSql('o."orderedAt"')} AND ${hasProduct('o.lines', 'pair."productId"')}))) AS present
      FROM pair WHERE age = 1 GROUP BY 1)
    SELECT "userId", 100 * sum(present) AS part, sum(pairs) AS whole
    FROM covered JOIN tally USING ("territoryId") GROUP BY 1`;
}

/** Each gives a `KpiTally` for every user with data, and takes `kpiParameters`. */
export function kpiQueries(dialect: KpiDialect): Record<Kpi, string> {
  const isTheirs = `${dialect.isIn('"userId"', ':userIds')} AND ${dialect.stands('id')}`;
  const completedVisits = `"visit" v
    WHERE ${isTheirs} AND v.status = 'completed' AND ${inPeriodSql(VISIT_TIME_SQL)}`;
  return {
    // Whole ten-thousandths add up exactly, also in SQLite's floating point.
    sales_value: `
      SELECT "userId", sum(round(amount * 10000)) / 10000 AS part, NULL AS whole
      FROM (${SALES_SQL}) sale WHERE ${isTheirs} AND ${inPeriodSql('at')} GROUP BY 1`,
    visits: `
      SELECT "userId", count(*) AS part, NULL AS whole FROM (
        SELECT DISTINCT "customerId", "userId", ${dialect.dayNumber(VISIT_TIME_SQL)}
        FROM ${completedVisits}) made
      GROUP BY 1`,
    compliance: `
      SELECT "userId", sum(score) AS part, count(*) AS whole FROM (
        SELECT "userId", score, row_number() OVER (
          PARTITION BY "customerId", "userId" ORDER BY "createdAt" DESC, id) AS age
        FROM "planogram_check" WHERE ${isTheirs} AND finished AND ${inPeriodSql('"createdAt"')}) checked
      WHERE age = 1 GROUP BY 1`,
    numeric_distribution: distribution(dialect),
    perfect_store: `
      SELECT "userId", sum("storeScore") AS part, count(*) AS whole FROM (
        SELECT "userId", "storeScore", row_number() OVER (
          PARTITION BY "customerId", "userId" ORDER BY ${VISIT_TIME_SQL} DESC, id) AS age
        FROM ${completedVisits} AND "storeScore" IS NOT NULL) scored
      WHERE age = 1 GROUP BY 1`,
    strike_rate: `
      SELECT "userId", 100 * count(*) FILTER (WHERE EXISTS (
        SELECT 1 FROM "order" o WHERE o."customerId" = v."customerId" AND o."visitId" = v.id
          AND o.status NOT IN ('draft', 'cancelled') AND ${dialect.stands('o.id')})) AS part, count(*) AS whole
      FROM ${completedVisits} GROUP BY 1`,
    // A visit planned for a day still to come has not been missed.
    route_adherence: `
      SELECT "userId", 100 * count(*) FILTER (WHERE status = 'completed') AS part, count(*) AS whole
      FROM "visit" v
      WHERE ${isTheirs} AND NOT unplanned AND ${inPeriodSql(VISIT_TIME_SQL)} AND ${VISIT_TIME_SQL} < :tonight
      GROUP BY 1`,
  };
}
