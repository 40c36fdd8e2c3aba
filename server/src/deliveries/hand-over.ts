import {
  handoverInvoice,
  handoverMoves,
  withStatus,
  type Handover,
  type HandoverFields,
  type Order,
} from '@shelfround/domain';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { companyOf } from '../settings/company.ts';
import { takeFromVan, vanOf } from '../stock/move-stock.ts';
import type { OpContext } from '../sync/record-type.ts';

/** Takes the goods off the van and invoices them. Gives the van and the invoice as they turned out. */
export async function handOver(
  op: OpContext,
  sent: Handover & { customerId: string },
): Promise<HandoverFields> {
  const handover = { ...sent, vanId: await vanOf(op, sent.vanId) };
  await takeFromVan(op, handoverMoves(handover));

  const invoice = handoverInvoice(
    handover,
    await op.need(CustomerEntity, sent.customerId),
    await companyOf(op),
  );
  if (invoice) await (await op.database()).insert(InvoiceEntity, invoice);
  return {
    vanId: handover.vanId,
    invoiceId: invoice?.id ?? null,
    invoiceNumber: invoice?.number ?? null,
    invoiceDate: invoice?.issueDate ?? null,
  };
}

/** Takes a new order straight to delivered. */
export async function sellFromVan(order: Order, op: OpContext): Promise<void> {
  const { id: orderId, orderedAt: at, userId, total } = order;
  const fields = await handOver(op, { ...order, source: 'order', orderId, at });
  Object.assign(order, fields, withStatus({ history: [] }, { status: 'delivered', at, userId }), {
    deliveredTotal: total,
  });
}
