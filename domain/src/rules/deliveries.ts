import type { Delivery, DeliveryStatus } from '../models/delivery.ts';
import type { OrderLine, OrderStatus } from '../models/order.ts';
import { Refusal } from './refusal.ts';
import type { StatusTable } from './statuses.ts';
import { sumByProduct, type Quantity } from './stock.ts';

export const DELIVERY_STATUSES: StatusTable<DeliveryStatus> = {
  assigned: ['delivered', 'partial', 'failed'],
  // Goods that were really handed over outrank the office having called the delivery off.
  failed: ['delivered', 'partial'],
  delivered: [],
  partial: [],
};

/** There are no back-orders. After a failure the order waits to be dispatched again. */
export const ORDER_STATUS_AFTER: Record<DeliveryStatus, OrderStatus> = {
  assigned: 'confirmed',
  failed: 'confirmed',
  delivered: 'delivered',
  partial: 'partially_delivered',
};

export function wrongDriver(): Refusal {
  return new Refusal('wrong_driver', 'Choose a driver who has this customer’s territory.');
}

export function isHandedOver(status: unknown): boolean {
  return status === 'delivered' || status === 'partial';
}

/** The quantities delivered, each at the price that the order quoted. */
export function pricedDelivered({
  lines,
  deliveredLines,
}: Pick<Delivery, 'lines' | 'deliveredLines'>): OrderLine[] {
  const left = sumByProduct(deliveredLines);
  const priced = lines.map((line) => {
    const unplaced = left.get(line.productId) ?? 0;
    const qty = Math.min(line.qty, unplaced);
    left.set(line.productId, unplaced - qty);
    return { ...line, qty };
  });
  if ([...left.values()].some((qty) => qty > 0))
    throw new Refusal('exceeds_order', 'More cannot be delivered than was ordered.');
  return priced.filter(({ qty }) => qty > 0);
}

export function totalUnits(lines: readonly Pick<Quantity, 'qty'>[]): number {
  return lines.reduce((sum, { qty }) => sum + qty, 0);
}

/** The quantities decide the status, whatever was claimed. */
export function statusOfOutcome({
  lines,
  deliveredLines,
}: Pick<Delivery, 'lines' | 'deliveredLines'>): DeliveryStatus {
  const delivered = totalUnits(deliveredLines);
  if (delivered === 0) return 'failed';
  return delivered < totalUnits(lines) ? 'partial' : 'delivered';
}

export type PickLine = {
  productId: string;
  needed: number;
  onBoard: number;
  toLoad: number;
  short: number;
};

/** What to load so that a van carries its deliveries, as far as the warehouse allows. */
export function pickLines(
  needs: Map<string, number>,
  onVan: Map<string, number>,
  inWarehouse: Map<string, number>,
): PickLine[] {
  return [...needs].map(([productId, needed]) => {
    const onBoard = Math.max(0, onVan.get(productId) ?? 0);
    const lacking = Math.max(0, needed - onBoard);
    const toLoad = Math.min(lacking, Math.max(0, inWarehouse.get(productId) ?? 0));
    return { productId, needed, onBoard, toLoad, short: lacking - toLoad };
  });
}
