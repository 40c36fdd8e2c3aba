import { searchWords } from '@shelfround/domain';
import { and, or, sql, type Column, type SQL } from 'drizzle-orm';
import { matches } from '../core/queries';
import { customers } from '../tables/customers';

/** Every typed word is in the document's number or its customer, who is searched once and not for each row. */
export function matchesDocument(
  { number, customerId }: { number: Column; customerId: Column },
  typed: string,
): SQL | undefined {
  return and(
    ...searchWords(typed).map((word) =>
      or(
        matches(sql`lower(${number})`, word),
        sql`${customerId} in (select ${customers.id} from ${customers} where ${matches(customers.search, word)})`,
      ),
    ),
  );
}
