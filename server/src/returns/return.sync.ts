import {
  OFFICE,
  Refusal,
  RETURN_STATUSES,
  returnableQty,
  returnMoves,
  returnSchema,
  returnValue,
  SELLERS,
  type Return,
  type Sale,
} from '@shelfround/domain';
import { creditReturn } from '../credit/credit-ledger.ts';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import { lockInvoice, namedInvoice } from '../invoices/paid.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { companyOf } from '../settings/company.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { ReturnEntity } from './return.entity.ts';
import { moveStock, vanOf } from '../stock/move-stock.ts';

/** Locks the invoice, so that two returns cannot both take its last units. */
async function saleOf(op: OpContext, invoiceId: string): Promise<Sale> {
  const manager = await op.database();
  const { lines } = await lockInvoice(manager, invoiceId);
  return { lines, returns: await manager.findBy(ReturnEntity, { invoiceId }) };
}

async function takeBack(goods: Return, op: OpContext): Promise<void> {
  const { customerId, productId, invoiceId, orderId, qty } = goods;
  const order = orderId ? await op.need(OrderEntity, orderId) : null;
  const papers = [await namedInvoice(op), order];
  if (papers.some((paper) => paper && paper.customerId !== customerId))
    throw new Refusal('other_customer', 'That sale was to another customer.');

  const sale = invoiceId ? await saleOf(op, invoiceId) : null;
  // The office may take back more than the invoice has left, as a return on no invoice.
  if (op.overridden && qty > (returnableQty(productId, sale) ?? qty)) goods.invoiceId = null;
  goods.sellerId = order?.userId ?? null;
  goods.amount = returnValue(
    await op.need(ProductEntity, productId),
    qty,
    goods.invoiceId ? sale : null,
    (await companyOf(op)).digits,
  );
  goods.vanId = await vanOf(op, goods.vanId);
  await moveStock(op, returnMoves(goods));
}

export const returnSync: RecordType<Return> = {
  name: 'return',
  entity: ReturnEntity,
  schema: returnSchema,
  scopes: [CUSTOMER_SCOPE, userScope(), userScope('sellerId')],
  closedWhen: `r.status <> 'pending'`,
  writes: {
    roles: { create: SELLERS, update: OFFICE },
    createdOnce: true,
    editable: ['status'],
    statuses: RETURN_STATUSES,
    async serverFields(op) {
      if (op.stored) return {};
      return {
        userId: op.caller.id,
        status: 'pending',
        amount: 0,
        orderId: (await namedInvoice(op))?.orderId ?? op.payload.orderId,
        returnedAt: timeOfWork(op, 'returnedAt'),
      };
    },
    authorize: (goods, op) => requireCustomer(op, goods.customerId),
    async apply(goods, op) {
      if (!op.stored) return takeBack(goods, op);
      if (goods.status === 'approved' && op.stored.status === 'pending')
        await creditReturn(await op.database(), goods, op.caller.id);
    },
  },
};
