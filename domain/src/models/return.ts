import * as z from 'zod';
import { id, instant, maybe, money, placeFields, quantity, recordFields, text } from './fields.ts';

export const RETURN_REASONS = ['damaged', 'expired', 'wrong_item', 'other'] as const;

export const returnSchema = z.object({
  ...recordFields,
  ...placeFields,
  number: maybe(text(64)),
  customerId: id,
  productId: id,
  qty: quantity,
  reason: z.enum(RETURN_REASONS),
  note: text(1000).default(''),
  invoiceId: maybe(id),
  orderId: maybe(id),
  /** Who took that order: the return counts against their sales. The server fills it in. */
  sellerId: maybe(id),
  visitId: maybe(id),
  /** The van that carried the goods away. */
  vanId: maybe(id),
  /** The credit that approval gives. The server works it out. */
  amount: money,
  status: z.enum(['pending', 'approved', 'rejected']),
  returnedAt: instant,
  userId: id,
});
export type Return = z.infer<typeof returnSchema>;
export type ReturnStatus = Return['status'];
