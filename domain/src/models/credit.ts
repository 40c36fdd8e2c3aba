import * as z from 'zod';
import { id, instant, money, recordFields } from './fields.ts';

/** A customer's unused credit. Only the server writes it. */
export const creditSchema = z.object({ ...recordFields, customerId: id, amount: money });
export type Credit = z.infer<typeof creditSchema>;

/** Credit put towards an invoice. */
export const creditUseSchema = z.object({
  ...recordFields,
  customerId: id,
  invoiceId: id,
  /** Below 0 where the server took credit back, because the payment behind it was reversed. */
  amount: z.number(),
  usedAt: instant,
  userId: id,
});
export type CreditUse = z.infer<typeof creditUseSchema>;
