import {
  creditExcess,
  creditIdOf,
  delistedRefusal,
  type Customer,
  type Order,
  type OrderFlag,
} from '@shelfround/domain';
import { AssortmentItemEntity } from '../assortments/assortment-item.entity.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { ProductEntity } from '../products/product.entity.ts';
import type { OpContext } from '../sync/record-type.ts';

export async function checkListed(
  { lines }: Order,
  { assortmentId }: Customer,
  op: OpContext,
): Promise<void> {
  if (!assortmentId || op.overridden) return;
  const [delisted] = await (
    await op.read(AssortmentItemEntity)
  ).query<{ productId: string }[]>(
    `SELECT "productId" FROM assortment_item
     WHERE "assortmentId" = $1 AND status = 'delisted' AND "productId" = ANY($2) LIMIT 1`,
    [assortmentId, lines.map(({ productId }) => productId)],
  );
  if (delisted) throw delistedRefusal((await op.need(ProductEntity, delisted.productId)).name);
}

async function isOverLimit(
  { total }: Order,
  { id, creditLimit }: Customer,
  op: OpContext,
): Promise<boolean> {
  if (creditLimit === null) return false;
  const [{ balance }] = await (
    await op.read(InvoiceEntity)
  ).query<[{ balance: string }]>(
    `SELECT coalesce(sum(amount - paid), 0) - coalesce((SELECT amount FROM credit WHERE id = $2), 0) AS balance
     FROM invoice WHERE "customerId" = $1`,
    [id, creditIdOf(id)],
  );
  return creditExcess(creditLimit, Number(balance), total) > 0;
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
