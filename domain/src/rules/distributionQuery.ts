import { inPeriodSql, type KpiDialect } from './kpiDialect.ts';

const MANDATORY_ANYWHERE = `SELECT "productId" FROM "assortment_item" WHERE status = 'mandatory'`;

/** Each store and product's latest availability answer. One that was cleared gives way to the one before it. */
function answered({ isIn, isAmong, isCovered, answerTime }: KpiDialect): string {
  // Comparing the latest times needs no sort, unlike numbering the rows.
  return `
    SELECT "customerId", "productId", CASE max(at)
      WHEN max(at) FILTER (WHERE seen = 'true') THEN 'on_shelf'
      WHEN max(at) FILTER (WHERE seen = 'false') THEN 'missing' END AS presence
    FROM (
      SELECT a."customerId", a."productId", ${answerTime} AS at,
        CASE WHEN a.value <> '' THEN a.value WHEN a."previousAt" >= :start THEN a."previousValue" END AS seen
      FROM "answer" a
      WHERE ${isAmong('a."customerId"', `SELECT id FROM "customer" c WHERE ${isCovered}`)}
        AND a."productId" IN (${MANDATORY_ANYWHERE})
        AND ${isIn('a."questionId"', ':availabilityIds')} AND ${inPeriodSql('a."createdAt"')}) given
    GROUP BY 1, 2`;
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
  return `
    WITH pair AS (
      SELECT c."territoryId", c.id AS "customerId", i."productId", answered.presence
      FROM "customer" c
      JOIN "assortment_item" i ON i."assortmentId" = c."assortmentId" AND i.status = 'mandatory'
      JOIN "product" p ON p.id = i."productId" AND NOT p.deleted
      LEFT JOIN (${answered(dialect)}) answered
        ON answered."customerId" = c.id AND answered."productId" = i."productId"
      WHERE NOT c.deleted AND ${dialect.isCovered}),
    unanswered AS (SELECT DISTINCT "customerId" FROM pair WHERE presence IS NULL)
    SELECT "territoryId", pair."customerId", pair."productId",
      coalesce(presence, CASE WHEN handed."productId" IS NULL THEN 'unchecked' ELSE 'delivered' END) AS presence
    FROM pair LEFT JOIN (${handedOver(dialect)}) handed
      ON handed."customerId" = pair."customerId" AND handed."productId" = pair."productId"`;
}
