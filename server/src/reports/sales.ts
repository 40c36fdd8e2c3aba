import {
  groupBy,
  salesSql,
  sumMoney,
  type DaySales,
  type ProductSales,
  type SaleDocument,
} from '@shelfround/domain';
import { In } from 'typeorm';
import { ProductEntity } from '../products/product.entity.ts';
import { daysAsked } from './days.ts';
import { listing, named, PAGE, whereAsked } from './fragments.ts';
import { isRegional, pageOf, rowsInParts, THROUGH_PAGE, timeParts } from './parts.ts';
import type { Report } from './report.ts';

export async function salesByDay(report: Report): Promise<DaySales[]> {
  const { days, dayStarts } = daysAsked(report);
  const sums = await report.rows<{ place: number; amount: number }>(
    `SELECT width_bucket(s.at, :dayStarts::timestamptz[]) AS place, sum(amount) AS amount
     FROM (${salesSql()}) s ${whereAsked('s', 's.at')} GROUP BY 1`,
    { dayStarts },
  );
  const amounts = new Map(sums.map(({ place, amount }) => [place, amount]));
  return days.map((day, index) => ({ day, amount: amounts.get(index + 1) ?? 0 }));
}

/** As ordered: short deliveries and returns are not taken off. */
export async function salesByProduct(report: Report): Promise<ProductSales[]> {
  const { database, company, filter, period } = report;
  const parts = isRegional(report) ? [period] : timeParts(period);
  // Only a lone part can tell which products lead.
  const leading = parts.length === 1 ? `ORDER BY amount DESC, 1 ${THROUGH_PAGE}` : '';
  const sums = await rowsInParts<Omit<ProductSales, 'name'>>(
    report,
    `SELECT id::uuid, sum(qty::int * times) AS qty, sum(round(qty::int * price::numeric, :digits) * times) AS amount
     FROM (
       SELECT line->>'productId' AS id, line->>'qty' AS qty, line->>'price' AS price, count(*) AS times
       FROM (SELECT lines -> generate_series(0, jsonb_array_length(lines) - 1) AS line
         FROM "order" o ${whereAsked('o', 'o."orderedAt"')} AND o.status <> 'cancelled') ordered
       GROUP BY 1, 2, 3) sold
     GROUP BY 1 ${leading}`,
    { digits: company.digits },
    parts,
  );
  // Exact sums are slow, so only the page's products get one.
  const products = [...groupBy(sums, ({ id }) => id)].map(([id, shares]) => ({
    id,
    shares,
    rank: shares.reduce((sum, { amount }) => sum + Math.round(amount * 10 ** company.digits), 0),
  }));
  const page = pageOf(
    products.sort((a, b) => b.rank - a.rank || (a.id < b.id ? -1 : 1)),
    filter,
  );
  const listed = await database.manager.findBy(ProductEntity, { id: In(page.map(({ id }) => id)) });
  const names = new Map(listed.map(({ id, name }) => [id, name]));
  return page.map(({ id, shares }) => ({
    id,
    qty: shares.reduce((sum, { qty }) => sum + qty, 0),
    amount: sumMoney(shares.map(({ amount }) => amount)),
    name: names.get(id) ?? '',
  }));
}

/** The orders and returns behind a sales figure or, for a product, the orders that list it. */
export function saleDocuments({ rows, filter }: Report): Promise<SaleDocument[]> {
  const source = filter.productId
    ? `SELECT 'order' AS kind, id, number, "userId", "customerId", "orderedAt" AS at, total AS amount
       FROM "order" WHERE status <> 'cancelled' AND lines @> (SELECT ${listing(':productId::text')})`
    : salesSql();
  return rows(
    named(
      `SELECT s.* FROM (${source}) s ${whereAsked('s', 's.at')} ORDER BY s.at DESC, s.id ${PAGE}`,
    ),
  );
}
