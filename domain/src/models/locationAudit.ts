import * as z from 'zod';
import { id, maybe } from './fields.ts';
import { visitWorkFields } from './visitWork.ts';

export const STORE_PLACES = [
  'main_shelf',
  'end_cap',
  'checkout',
  'cooler',
  'floor_display',
  'back_room',
  'absent',
] as const;
export type StorePlace = (typeof STORE_PLACES)[number];

export const SHELF_LEVELS = ['top', 'eye', 'hand', 'bottom'] as const;
export const MAX_FACINGS = 999;

/** Where one product sat in the store during one visit. Its photos are its attachments. */
export const locationAuditSchema = z.object({
  ...visitWorkFields,
  productId: id,
  place: z.enum(STORE_PLACES),
  shelfLevel: maybe(z.enum(SHELF_LEVELS)),
  facings: maybe(z.int().min(0).max(MAX_FACINGS)),
});
export type LocationAudit = z.infer<typeof locationAuditSchema>;

export function isOnShopFloor(place: StorePlace): boolean {
  return place !== 'back_room' && place !== 'absent';
}
