import type { Order, OrderEvent, OrderLine, OrderStatus } from '../models/order.ts';
import type { Role } from '../models/user.ts';
import { isOffice } from './access.ts';
import { Refusal } from './refusal.ts';
import type { StatusTable } from './statuses.ts';

export const ORDER_STATUSES: StatusTable<OrderStatus> = {
  draft: ['queued'],
  queued: ['submitted', 'cancelled'],
  submitted: ['confirmed', 'cancelled'],
  confirmed: ['delivered', 'partially_delivered', 'cancelled'],
  delivered: [],
  partially_delivered: [],
  cancelled: [],
};

/** Its author may cancel an order until it is confirmed, the office until it is delivered. */
export function mayCancelOrder(user: { role: Role }, status: OrderStatus): boolean {
  return ORDER_STATUSES[status].includes('cancelled') && (status !== 'confirmed' || isOffice(user));
}

export function delistedRefusal(productName: string): Refusal {
  return new Refusal('delisted', `${productName} is delisted for this customer.`);
}

/** The fields to write for a change of status, so that the order's history has it. */
export function withStatus(
  { history }: Pick<Order, 'history'>,
  event: OrderEvent,
): Pick<Order, 'status' | 'history'> {
  return { status: event.status, history: [...history, event] };
}

/** Sets one product's quantity; 0 drops its line. A line keeps the price first quoted. */
export function withLine(lines: readonly OrderLine[], line: OrderLine): OrderLine[] {
  const isSame = ({ productId }: OrderLine): boolean => productId === line.productId;
  if (line.qty === 0) return lines.filter((other) => !isSame(other));
  if (!lines.some(isSame)) return [...lines, line];
  return lines.map((other) => (isSame(other) ? { ...other, qty: line.qty } : other));
}
