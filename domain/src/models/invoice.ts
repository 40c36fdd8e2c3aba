import { z } from 'zod';
import { day, id, money, recordFields, requiredText } from './fields.ts';

export const invoiceSchema = z.object({
  ...recordFields,
  customerId: id,
  number: requiredText(64),
  amount: money,
  paid: money.default(0),
  dueDate: day,
});
export type Invoice = z.infer<typeof invoiceSchema>;
