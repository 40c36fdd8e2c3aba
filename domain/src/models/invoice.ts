import * as z from 'zod';
import { day, id, maybe, money, recordFields, requiredText } from './fields.ts';
import { MAX_LINES, orderLineSchema } from './order.ts';

export const invoiceSchema = z.object({
  ...recordFields,
  customerId: id,
  number: requiredText(64),
  amount: money,
  paid: money.default(0),
  issueDate: maybe(day),
  dueDate: day,
  /** Empty on an invoice that no delivery made. */
  lines: z.array(orderLineSchema).max(MAX_LINES).default([]),
  orderId: maybe(id),
  userId: maybe(id),
});
export type Invoice = z.infer<typeof invoiceSchema>;
