import * as z from 'zod';
import {
  day,
  id,
  instant,
  maybe,
  money,
  placeFields,
  recordFields,
  requiredText,
  text,
} from './fields.ts';

export const PAYMENT_METHODS = ['cash', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentSchema = z.object({
  ...recordFields,
  ...placeFields,
  /** The payments of one collection share this and their receipt's number. */
  collectionId: id,
  number: maybe(text(64)),
  customerId: id,
  /** With no invoice, the money becomes the customer's credit. */
  invoiceId: maybe(id),
  amount: money.positive(),
  method: z.enum(PAYMENT_METHODS),
  chequeNumber: maybe(text(64)),
  chequeDate: maybe(day),
  receivedAt: instant,
  userId: id,
  visitId: maybe(id),
});
export type Payment = z.infer<typeof paymentSchema>;

/** How a collection is paid, as its form asks for it. */
export const tenderSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('cash') }),
  z.object({ method: z.literal('cheque'), chequeNumber: requiredText(64), chequeDate: day }),
]);
export type Tender = z.infer<typeof tenderSchema>;

/** Undoes one whole payment. The server copies the customer, invoice and amount from it. */
export const paymentReversalSchema = z.object({
  ...recordFields,
  paymentId: id,
  customerId: id,
  invoiceId: maybe(id),
  amount: money,
  reason: requiredText(500),
  /** The office paid the money back, so its collector still has it to hand in. */
  refunded: z.boolean().default(false),
  reversedAt: instant,
  userId: id,
});
export type PaymentReversal = z.infer<typeof paymentReversalSchema>;
