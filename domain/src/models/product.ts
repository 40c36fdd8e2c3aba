import * as z from 'zod';
import { maybe, money, recordFields, requiredText, text } from './fields.ts';

export const productSchema = z.object({
  ...recordFields,
  sku: requiredText(64),
  barcode: maybe(text(64)),
  name: requiredText(200),
  price: money,
  unit: requiredText(50),
  category: text(100).default(''),
  /** A deleted product stays, so that old documents keep its name. */
  deleted: z.boolean().default(false),
});
export type Product = z.infer<typeof productSchema>;
