import {
  countDays,
  dayStartInZone,
  listDays,
  Refusal,
  SALES_SQL,
  type DaySales,
  type ProductSales,
  type SaleDocument,
} from '@shelfround/domain';
import { listsProduct, named, PAGE, whereAsked } from './fragments.ts';
import type { Report } from './report.ts';

const MAX_DAYS = 366;

export async function salesByDay({ rows, filter, company }: Report): Promise<DaySales[]> {
  if (countDays(filter) > MAX_DAYS)
    throw new Refusal('invalid', `Ask for at most ${MAX_DAYS} days.`, 400);
  const days = listDays(filter);
  const sums = await rows<{ place: number; amount: number }>(
    `SELECT width_bucket(s.at, :dayStarts::timestamptz[]) AS place, sum(amount) AS amount
     FROM (${SALES_SQL}) s ${whereAsked('s', 's.at')} GROUP BY 1`,
    { dayStarts: days.map((day) => dayStartInZone(day, company.timeZone)) },
  );
  const amounts = new Map(sums.map(({ place, amount }) => [place, amount]));
  return days.map((day, index) => ({ day, amount: amounts.get(index + 1) ?? 0 }));
}

/** As ordered: short deliveries and returns are not taken off. */
export function salesByProduct({ rows, company: { digits } }: Report): Promise<ProductSales[]> {
  return rows(
    `SELECT p.id, p.name, sum(qty * times) AS qty, sum(round(qty * sold.price, :digits) * times) AS amount
     FROM (
       SELECT line->>'productId' AS id, (line->'qty')::int AS qty, (line->'price')::numeric AS price, count(*) AS times
       FROM (SELECT jsonb_array_elements(o.lines) AS line
         FROM "order" o ${whereAsked('o', 'o."orderedAt"')} AND o.status <> 'cancelled') ordered
       GROUP BY 1, 2, 3) sold
     JOIN product p ON p.id = sold.id::uuid
     GROUP BY p.id ORDER BY amount DESC, p.id ${PAGE}`,
    { digits },
  );
}

/** The orders and returns behind a sales figure or, for a product, the orders that list it. */
export function saleDocuments({ rows, filter }: Report): Promise<SaleDocument[]> {
  const source = filter.productId
    ? `SELECT 'order' AS kind, id, number, "userId", "customerId", "orderedAt" AS at, total AS amount
       FROM "order" WHERE status <> 'cancelled' AND ${listsProduct('lines', ':productId::text')}`
    : SALES_SQL;
  return rows(
    named(
      `SELECT s.* FROM (${source}) s ${whereAsked('s', 's.at')} ORDER BY s.at DESC, s.id ${PAGE}`,
    ),
  );
}
