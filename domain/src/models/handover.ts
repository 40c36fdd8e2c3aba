import * as z from 'zod';
import { day, id, maybe, requiredText } from './fields.ts';

/** What a delivery or a van sale carries so that the server makes the same moves and invoice as the phone showed. */
export const handoverSchema = z.object({
  vanId: maybe(id),
  invoiceId: maybe(id),
  invoiceNumber: maybe(requiredText(64)),
  invoiceDate: maybe(day),
});
export type HandoverFields = z.infer<typeof handoverSchema>;
