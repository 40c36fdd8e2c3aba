import { z } from 'zod';
import { id, instant, maybe, money, placeFields, quantity, recordFields, text } from './fields.ts';

export const orderLineSchema = z.object({ productId: id, qty: quantity, price: money });
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = z.object({
  ...recordFields,
  ...placeFields,
  number: maybe(text(64)),
  customerId: id,
  visitId: maybe(id),
  userId: id,
  orderedAt: instant,
  lines: z.array(orderLineSchema).min(1).max(1000),
  total: money,
  note: text(1000).default(''),
  status: z.enum([
    'draft',
    'queued',
    'submitted',
    'confirmed',
    'delivered',
    'partially_delivered',
    'cancelled',
  ]),
});
export type Order = z.infer<typeof orderSchema>;
export type OrderStatus = Order['status'];
