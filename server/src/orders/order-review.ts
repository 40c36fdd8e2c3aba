import {
  creditExcess,
  delistedRefusal,
  openAmount,
  subtractMoney,
  sumMoney,
  type Customer,
  type Order,
  type OrderFlag,
} from '@shelfround/domain';
import { AssortmentItemEntity } from '../assortments/assortment-item.entity.ts';
import { CreditEntity } from '../credit/credit.entity.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { ProductEntity } from '../products/product.entity.ts';
import type { OpContext } from '../sync/record-type.ts';

export async function checkListed(
  { lines }: Order,
  { assortmentId }: Customer,
  op: OpContext,
): Promise<void> {
  if (!assortmentId || op.overridden) return;
  const items = await op.findBy(AssortmentItemEntity, 'assortmentId', assortmentId, {
    sql: `r.status = 'delisted'`,
    holds: ({ status }) => status === 'delisted',
  });
  const delisted = items.find((item) =>
    lines.some(({ productId }) => productId === item.productId),
  );
  if (delisted) throw delistedRefusal((await op.need(ProductEntity, delisted.productId)).name);
}

async function isOverLimit(
  { total }: Order,
  { id, creditLimit }: Customer,
  op: OpContext,
): Promise<boolean> {
  if (creditLimit === null) return false;
  const open = await op.findBy(InvoiceEntity, 'customerId', id, {
    sql: 'r.paid < r.amount',
    holds: ({ paid, amount }) => paid < amount,
  });
  const [credit] = await op.findBy(CreditEntity, 'customerId', id, {
    sql: 'true',
    holds: () => true,
  });
  const balance = subtractMoney(sumMoney(open.map(openAmount)), credit?.amount ?? 0);
  return creditExcess(creditLimit, balance, total) > 0;
}

/** The order stands as it was quoted. These only bring it before a supervisor. */
export async function flagsOf(
  order: Order,
  customer: Customer,
  op: OpContext,
): Promise<OrderFlag[]> {
  const flags = new Set<OrderFlag>();
  for (const { productId, price } of order.lines) {
    if ((await op.need(ProductEntity, productId)).price !== price) flags.add('off_list_price');
  }
  if (await isOverLimit(order, customer, op)) flags.add('over_credit_limit');
  return [...flags];
}
