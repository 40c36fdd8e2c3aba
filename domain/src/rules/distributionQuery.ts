import { inPeriodSql, type KpiDialect } from './kpiDialect.ts';

const MANDATORY_ANYWHERE = `SELECT "productId" FROM "assortment_item" WHERE status = 'mandatory'`;

/** The store `c`'s availability answers, latest first. One that was cleared gives way to the one before it. */
function answers({ isIn }: KpiDialect): string {
  return `
    SELECT a."productId" AS "key", CASE WHEN a.value <> '' THEN a.value ELSE a."previousValue" END AS value
    FROM "answer" a
    WHERE a."customerId" = c.id AND ${isIn('a."questionId"', ':availabilityIds')} AND ${inPeriodSql('a."createdAt"')}
      AND (a.value <> '' OR a."previousAt" >= :start)
    ORDER BY CASE WHEN a.value <> '' THEN a."createdAt" ELSE a."previousAt" END DESC, a."updatedAt" DESC, a.id`;
}

/** Reading lines is slow, so only stores with an unanswered `pair` are looked at. */
function handedOver({ isAmong, itemsOf, asId, stands }: KpiDialect): string {
  const productId = asId(`line.value ->> 'productId'`);
  const isInDoubt = isAmong('"customerId"', 'SELECT * FROM unanswered');
  return `
    SELECT DISTINCT "customerId", ${productId} AS "productId"
    FROM (
      SELECT "customerId", "deliveredLines" AS lines FROM "delivery"
      WHERE ${isInDoubt} AND status IN ('delivered', 'partial') AND ${inPeriodSql('"deliveredAt"')}
      UNION ALL
      SELECT "customerId", lines FROM "order"
      WHERE ${isInDoubt} AND "vanId" IS NOT NULL AND ${stands('id')} AND ${inPeriodSql('"orderedAt"')}
    ) goods, ${itemsOf('goods.lines')} line
    WHERE ${productId} IN (${MANDATORY_ANYWHERE}) AND CAST(line.value -> 'qty' AS integer) > 0`;
}

/** Each pair of store and mandatory product: its `territoryId`, `customerId`, `productId` and `presence`. */
export function distributionQuery(dialect: KpiDialect): string {
  const latest = dialect.firstByKey(answers(dialect), 'i."productId"');
  return `
    WITH pair AS (
      SELECT c."territoryId", c.id AS "customerId", i."productId",
        CASE ${latest.value} WHEN 'true' THEN 'on_shelf' WHEN 'false' THEN 'missing' END AS presence
      FROM "customer" c ${latest.join}
      JOIN "assortment_item" i ON i."assortmentId" = c."assortmentId" AND i.status = 'mandatory'
      JOIN "product" p ON p.id = i."productId" AND NOT p.deleted
      WHERE NOT c.deleted AND ${dialect.isCovered}),
    unanswered AS (SELECT DISTINCT "customerId" FROM pair WHERE presence IS NULL)
    SELECT "territoryId", pair."customerId", pair."productId",
      coalesce(presence, CASE WHEN handed."productId" IS NULL THEN 'unchecked' ELSE 'delivered' END) AS presence
    FROM pair LEFT JOIN (${handedOver(dialect)}) handed
      ON handed."customerId" = pair."customerId" AND handed."productId" = pair."productId"`;
}
