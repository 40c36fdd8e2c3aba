import type { Overdue } from '@shelfround/domain';
import { IN_TERRITORIES, PAGE } from './fragments.ts';
import type { Report } from './report.ts';

export async function overdueReceivables({ rows }: Report): Promise<Overdue> {
  const [overdue] = await rows<Overdue>(`
    WITH debtor AS (
      SELECT c.id, c.name, sum(i.amount - i.paid) AS amount, count(*) AS invoices,
        :today::date - min(i."dueDate") AS days
      FROM invoice i JOIN customer c ON c.id = i."customerId"
      WHERE ${IN_TERRITORIES} AND i.paid < i.amount AND i."dueDate" < :today GROUP BY c.id)
    SELECT coalesce(sum(amount), 0) AS amount, coalesce(sum(invoices), 0) AS invoices,
      ARRAY(SELECT json_build_object('id', id, 'name', name, 'amount', amount, 'days', days)
        FROM (SELECT * FROM debtor ORDER BY amount DESC, id ${PAGE}) largest) AS customers
    FROM debtor`);
  return overdue as Overdue;
}
