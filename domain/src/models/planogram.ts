import * as z from 'zod';
import { hasDistinct } from '../rules/collections.ts';
import { id, instant, maybe, recordFields, requiredText, text } from './fields.ts';
import { visitWorkFields } from './visitWork.ts';

export const MAX_SLOTS = 500;

const fraction = z.number().min(0).max(1);
/** A little over 1, since thirds and sixths do not add up exactly. */
const EDGE = 1.001;

/** A box on the image, whose width and height both run from 0 to 1. */
const slotSchema = z
  .object({
    id: requiredText(64),
    productId: id,
    x: fraction,
    y: fraction,
    w: fraction.gt(0),
    h: fraction.gt(0),
  })
  .refine(({ x, y, w, h }) => x + w <= EDGE && y + h <= EDGE, 'A slot must lie on the image');
export type Slot = z.infer<typeof slotSchema>;

export const planogramSchema = z.object({
  ...recordFields,
  name: text(200).default(''),
  /** Null is every store that has none of its own. */
  customerId: maybe(id),
  imageId: id,
  slots: z.array(slotSchema).max(MAX_SLOTS).refine(hasDistinct('id'), 'Two slots share an id'),
  deleted: z.boolean().default(false),
});
export type Planogram = z.infer<typeof planogramSchema>;

const slotResultSchema = z.object({
  slotId: requiredText(64),
  compliant: z.boolean(),
  photoId: maybe(id),
});
export type SlotResult = z.infer<typeof slotResultSchema>;

export const planogramCheckSchema = z.object({
  ...visitWorkFields,
  planogramId: id,
  /** The `updatedAt` of the planogram as it was checked. */
  planogramAt: maybe(instant),
  slotResults: z.array(slotResultSchema).max(MAX_SLOTS),
  /** Of the whole shelf. It serves every slot that has no photo of its own. */
  photoId: maybe(id),
  score: z.number().min(0).max(100),
  /** False while some slots are unmarked. Such a check counts in no KPI. */
  finished: z.boolean().default(true),
});
export type PlanogramCheck = z.infer<typeof planogramCheckSchema>;
