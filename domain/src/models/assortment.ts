import * as z from 'zod';
import { derivedId } from '../rules/ids.ts';
import { id, recordFields, requiredText } from './fields.ts';

export const assortmentSchema = z.object({
  ...recordFields,
  name: requiredText(200),
  deleted: z.boolean().default(false),
});
export type Assortment = z.infer<typeof assortmentSchema>;

export const ASSORTMENT_STATUSES = ['mandatory', 'recommended', 'delisted'] as const;
export type AssortmentStatus = (typeof ASSORTMENT_STATUSES)[number];

export const assortmentItemSchema = z.object({
  ...recordFields,
  assortmentId: id,
  productId: id,
  status: z.enum(ASSORTMENT_STATUSES),
});
export type AssortmentItem = z.infer<typeof assortmentItemSchema>;

export function assortmentItemId(assortmentId: string, productId: string): string {
  return derivedId(assortmentId, productId);
}
