import type { VisitKpi } from '../models/report.ts';
import { distributionQuery } from './distributionQuery.ts';
import { inPeriodSql, type KpiDialect } from './kpiDialect.ts';
import type { Kpi } from './kpis.ts';

// Each KPI is defined here alone.

/** When a visit was made or, failing that, was to be. Both databases index these very words. */
export function visitTimeSql(alias: string): string {
  return `coalesce(${alias}."checkInAt", ${alias}."checkOutAt", ${alias}."plannedAt")`;
}

export const VISIT_TIME_SQL = visitTimeSql('v');

/** All that adds to sales or takes from them. A short delivery lowers its order, on the order's day. */
export function salesSql(where = 'true'): string {
  return `
    SELECT 'order' AS kind, id, number, "userId", "customerId", "orderedAt" AS at,
      coalesce("deliveredTotal", total) AS amount
    FROM "order" WHERE status NOT IN ('draft', 'cancelled') AND ${where}
    UNION ALL
    SELECT 'return', id, number, coalesce("sellerId", "userId"), "customerId", "returnedAt", -amount
    FROM "return" WHERE status = 'approved' AND ${where}`;
}

const VISIT = `"userId", "customerId", id AS "visitId", ${VISIT_TIME_SQL} AS at`;

function isCounted({ isAsked, stands }: KpiDialect): string {
  return `${isAsked} AND ${stands('id')}`;
}

function completedVisits(dialect: KpiDialect): string {
  return `"visit" v WHERE ${isCounted(dialect)} AND v.status = 'completed' AND ${inPeriodSql(VISIT_TIME_SQL)}`;
}

/** Visits that agree in these count as one. */
function sameCall({ dayNumber }: KpiDialect): string {
  return `"customerId", "userId", ${dayNumber(VISIT_TIME_SQL)}`;
}

/** The visits behind each of these KPIs, with the `points` of which a ratio is the mean. */
export function kpiVisitQueries(dialect: KpiDialect): Record<VisitKpi, string> {
  const completed = completedVisits(dialect);
  return {
    visits: `
      SELECT * FROM (
        SELECT ${VISIT}, NULL AS points, row_number() OVER (
          PARTITION BY ${sameCall(dialect)} ORDER BY ${VISIT_TIME_SQL}, id) AS turn
        FROM ${completed}) made
      WHERE turn = 1`,
    compliance: `
      SELECT * FROM (
        SELECT "userId", "customerId", "visitId", "createdAt" AS at, score AS points, row_number() OVER (
          PARTITION BY "customerId", "userId" ORDER BY "createdAt" DESC, id) AS age
        FROM "planogram_check" WHERE ${isCounted(dialect)} AND finished AND ${inPeriodSql('"createdAt"')}) checked
      WHERE age = 1`,
    perfect_store: `
      SELECT * FROM (
        SELECT ${VISIT}, "storeScore" AS points, row_number() OVER (
          PARTITION BY "customerId", "userId" ORDER BY ${VISIT_TIME_SQL} DESC, id) AS age
        FROM ${completed} AND "storeScore" IS NOT NULL) scored
      WHERE age = 1`,
    // With EXISTS, PostgreSQL may read every order ever taken, even for one page of visits.
    strike_rate: `
      SELECT ${VISIT}, coalesce((
        SELECT 100 FROM "order" o WHERE o."customerId" = v."customerId" AND o."visitId" = v.id
          AND o.status NOT IN ('draft', 'cancelled') AND ${dialect.stands('o.id')} LIMIT 1), 0) AS points
      FROM ${completed}`,
    // A visit planned for a day still to come has not been missed.
    route_adherence: `
      SELECT ${VISIT}, CASE status WHEN 'completed' THEN 100 ELSE 0 END AS points
      FROM "visit" v
      WHERE ${isCounted(dialect)} AND NOT unplanned AND ${inPeriodSql(VISIT_TIME_SQL)} AND ${VISIT_TIME_SQL} < :tonight`,
  };
}

/** Each gives a `KpiTally` for every user with data, or for distribution every territory, and takes `kpiParameters`. */
export function kpiQueries(dialect: KpiDialect): Record<Kpi, string> {
  const visits = kpiVisitQueries(dialect);
  const meanOf = (kpi: VisitKpi): string =>
    `SELECT "userId" AS "ownerId", sum(points) AS part, count(*) AS whole FROM (${visits[kpi]}) counted GROUP BY 1`;
  return {
    sales_value: `
      SELECT "userId" AS "ownerId", ${dialect.exactSum('amount')} AS part, NULL AS whole
      FROM (${salesSql(dialect.stands('id'))}) sale WHERE ${dialect.isAsked} AND ${inPeriodSql('at')} GROUP BY 1`,
    visits: `
      SELECT "userId" AS "ownerId", count(*) AS part, NULL AS whole FROM (
        SELECT DISTINCT ${sameCall(dialect)} FROM ${completedVisits(dialect)}) made
      GROUP BY 1`,
    compliance: meanOf('compliance'),
    numeric_distribution: `
      SELECT "territoryId" AS "ownerId", 100 * count(*) FILTER (WHERE presence IN ('on_shelf', 'delivered')) AS part,
        count(*) AS whole
      FROM (${distributionQuery(dialect)}) pair GROUP BY 1`,
    perfect_store: meanOf('perfect_store'),
    strike_rate: meanOf('strike_rate'),
    route_adherence: meanOf('route_adherence'),
  };
}
