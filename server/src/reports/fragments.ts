import { inPeriodSql, REPORT_PAGE_SIZE } from '@shelfround/domain';

// Parts of the reports' SQL. PostgreSQL plans each query with its values, so an unset filter is free.

/** The customer `c` is in the territories asked for. */
export const IN_TERRITORIES = `(:territoryIds::uuid[] IS NULL OR c."territoryId" = ANY(:territoryIds))`;

/** The user `u` works in the territories asked for. */
export const IN_TEAM = `(:teamIds::uuid[] IS NULL OR u."territoryIds" && :teamIds)`;

/** Each territory beside itself and each one above it. */
export const LINEAGE = `(SELECT id, jsonb_array_elements_text("ancestorIds" || to_jsonb(id))::uuid AS "topId" FROM territory) lineage`;

export const PAGE = `LIMIT ${REPORT_PAGE_SIZE} OFFSET :offset`;

export function ifAsked(column: string, filter: string, type = 'uuid'): string {
  return `(${filter}::${type} IS NULL OR ${column} = ${filter})`;
}

/**
 * Follows a table of work, and keeps that of the territories, the user and the period asked for.
 * The join is a left one so that PostgreSQL can leave it out when nothing reads the customer.
 */
export function whereAsked(alias: string, instant: string): string {
  return `LEFT JOIN customer c ON c.id = ${alias}."customerId"
    WHERE ${IN_TERRITORIES} AND ${ifAsked(`${alias}."userId"`, ':userId')} AND ${inPeriodSql(instant)}`;
}

/** Adds the names of the customer and the user to rows of work, which are called `w`. */
export function named(work: string, order = 'w.at DESC, w.id'): string {
  return `SELECT w.*,
      (SELECT name FROM customer WHERE id = w."customerId") AS "customerName",
      (SELECT name FROM "user" WHERE id = w."userId") AS "userName"
    FROM (${work}) w ORDER BY ${order}`;
}

/** Lines that list the product contain this. It is slow to build, so build it outside a scan. */
export function listing(productId: string): string {
  return `jsonb_build_array(jsonb_build_object('productId', ${productId}))`;
}

export function unitsOf(lines: string, productId: string): string {
  return `(SELECT coalesce(sum((line->'qty')::int), 0) FROM jsonb_array_elements(${lines}) line
    WHERE line->>'productId' = ${productId}::text)`;
}
