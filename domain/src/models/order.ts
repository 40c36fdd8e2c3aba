import * as z from 'zod';
import { id, instant, maybe, money, placeFields, quantity, recordFields, text } from './fields.ts';
import { handoverSchema } from './handover.ts';

export const MAX_LINES = 1000;

export const orderLineSchema = z.object({ productId: id, qty: quantity, price: money });
export type OrderLine = z.infer<typeof orderLineSchema>;

const status = z.enum([
  'draft',
  'queued',
  'submitted',
  'confirmed',
  'delivered',
  'partially_delivered',
  'cancelled',
]);

export const orderSchema = z.object({
  ...recordFields,
  ...placeFields,
  // With a van, the order is a van sale.
  ...handoverSchema.shape,
  number: maybe(text(64)),
  customerId: id,
  visitId: maybe(id),
  userId: id,
  orderedAt: instant,
  lines: z.array(orderLineSchema).min(1).max(MAX_LINES),
  total: money,
  /** The value of what was handed over, once it has been. */
  deliveredTotal: maybe(money),
  note: text(1000).default(''),
  status,
  /** What the server found on arrival that a supervisor should see. */
  flags: z.array(z.enum(['off_list_price', 'over_credit_limit'])).default([]),
  /** Each status that the server has given the order. No user means another system. */
  history: z.array(z.object({ status, at: instant, userId: maybe(id) })).default([]),
});
export type Order = z.infer<typeof orderSchema>;
export type OrderStatus = Order['status'];
export type OrderFlag = Order['flags'][number];
export type OrderEvent = Order['history'][number];
