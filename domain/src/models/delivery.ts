import * as z from 'zod';
import { day, id, instant, maybe, placeFields, recordFields, text } from './fields.ts';
import { handoverSchema } from './handover.ts';
import { MAX_LINES, orderLineSchema } from './order.ts';
import { stockFigure } from './stock.ts';

/** What the driver reports. */
export const deliveryOutcomeSchema = z.object({
  ...placeFields,
  ...handoverSchema.shape,
  status: z.enum(['assigned', 'delivered', 'partial', 'failed']).default('assigned'),
  deliveredLines: z
    .array(z.object({ productId: id, qty: stockFigure }))
    .max(MAX_LINES)
    .default([]),
  /** Also when a failed one was tried. */
  deliveredAt: maybe(instant),
  signatureId: maybe(id),
  signerName: text(200).default(''),
  reason: text(500).default(''),
});

export const deliverySchema = z.object({
  ...recordFields,
  ...deliveryOutcomeSchema.shape,
  orderId: id,
  driverId: id,
  date: day,
  /** The stop's place in the driver's round. */
  position: z.int().min(0).max(1_000_000).default(0),
  // Copied from the order, so that a clerk can pick without holding it.
  customerId: id,
  orderNumber: maybe(text(64)),
  lines: z.array(orderLineSchema),
  /** It failed because its order was cancelled, or delivered by someone else. */
  calledOff: z.boolean().default(false),
  flags: z.array(z.enum(['overrode_cancellation', 'overrode_reassignment'])).default([]),
});
export type Delivery = z.infer<typeof deliverySchema>;
export type DeliveryStatus = Delivery['status'];
