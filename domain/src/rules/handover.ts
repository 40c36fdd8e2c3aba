import dayjs from 'dayjs';
import type { Customer } from '../models/customer.ts';
import type { HandoverFields } from '../models/handover.ts';
import type { Invoice } from '../models/invoice.ts';
import type { OrderLine } from '../models/order.ts';
import type { Return } from '../models/return.ts';
import type { StockMove } from '../models/stock.ts';
import { derivedId } from './ids.ts';
import { linesTotal } from './money.ts';
import type { Company } from './settings.ts';
import { makeMove, sumByProduct } from './stock.ts';

// The phone and the server both derive these records, so that they agree to the id.

/** Goods given to a customer, by a delivery or a van sale. */
export type Handover = HandoverFields & {
  source: 'delivery' | 'order';
  /** The delivery's or the order's. */
  id: string;
  orderId: string;
  lines: OrderLine[];
  userId: string;
  at: string;
};

/** A company that keeps no vans keeps no stock. */
export function handoverMoves({ source, id, vanId, lines, userId, at }: Handover): StockMove[] {
  if (!vanId) return [];
  return [...sumByProduct(lines)].map(([productId, qty]) =>
    makeMove({
      id: derivedId(id, productId),
      type: 'sale',
      from: vanId,
      productId,
      qty,
      userId,
      movedAt: at,
      source,
      sourceId: id,
    }),
  );
}

/** Null where the ERP does the invoicing. */
export function handoverInvoice(
  handover: Handover,
  customer: Customer,
  { invoicing, digits }: Company,
): Invoice | null {
  if (invoicing !== 'app') return null;
  const { orderId, lines, userId, at } = handover;
  const id = handover.invoiceId ?? derivedId('invoice', handover.id);
  const issueDate = handover.invoiceDate ?? at.slice(0, 10);
  return {
    id,
    number: handover.invoiceNumber ?? `INV-${id.slice(-12).toUpperCase()}`,
    customerId: customer.id,
    amount: linesTotal(lines, digits),
    paid: 0,
    issueDate,
    dueDate: dayjs(issueDate).add(customer.paymentTermsDays, 'day').format('YYYY-MM-DD'),
    lines,
    orderId,
    userId,
    updatedAt: at,
  };
}

/** Only a wrong item can be sold again, so only it goes back into the van's stock. */
export function returnMoves({
  id,
  vanId,
  reason,
  productId,
  qty,
  userId,
  returnedAt,
}: Pick<
  Return,
  'id' | 'vanId' | 'reason' | 'productId' | 'qty' | 'userId' | 'returnedAt'
>): StockMove[] {
  if (!vanId || reason !== 'wrong_item') return [];
  return [
    makeMove({
      id: derivedId(id, productId),
      type: 'return',
      to: vanId,
      productId,
      qty,
      userId,
      movedAt: returnedAt,
      source: 'return',
      sourceId: id,
    }),
  ];
}
