import * as z from 'zod';
import { day, id, instant, maybe, money, placeFields, recordFields, text } from './fields.ts';
import { stockFigure } from './stock.ts';

export const DECLARED_ENTITIES = ['order', 'payment', 'return', 'delivery'] as const;

const documentSchema = z.object({ opId: id, entity: z.enum(DECLARED_ENTITIES), number: text(64) });
export type DeclaredDocument = z.infer<typeof documentSchema>;

const quantities = z.array(z.object({ productId: id, qty: stockFigure })).max(20_000);

/** Signed, so that they add up to what is expected on board. */
export const VAN_FIGURES = [
  'opening',
  'loaded',
  'returned',
  'delivered',
  'sold',
  'unloaded',
  'adjusted',
] as const;

const vanLineSchema = z.object({
  productId: id,
  expected: z.int(),
  figures: z.partialRecord(z.enum(VAN_FIGURES), z.int()),
});
export type VanLine = z.infer<typeof vanLineSchema>;

/** What the server holds of a user's day. */
const dayReviewSchema = z.object({
  problems: z.array(
    documentSchema.extend({ state: z.enum(['missing', 'refused']), message: z.string() }),
  ),
  cash: money,
  cheques: money,
  vanId: id.nullable(),
  van: z.array(vanLineSchema),
  unsaleable: quantities,
});
export type DayReview = z.infer<typeof dayReviewSchema>;

/** What the clerk or supervisor found. */
export const handInSchema = z.object({
  cashReceived: maybe(money),
  chequesReceived: maybe(money),
  vanCount: quantities.default([]),
  reason: text(500).default(''),
});
export type HandIn = z.infer<typeof handInSchema>;

export const dayCloseSchema = z.object({
  ...recordFields,
  ...placeFields,
  ...handInSchema.shape,
  userId: id,
  date: day,
  /** It covers the work done after this, the previous close, so that a skipped day hides nothing. */
  openedAt: instant,
  closedAt: instant,
  documents: z.array(documentSchema).max(20_000),
  cash: money,
  cheques: money,
  status: z.enum(['declared', 'checked']).default('declared'),
  review: maybe(dayReviewSchema),
  checkerId: maybe(id),
  checkedAt: maybe(instant),
});
export type DayClose = z.infer<typeof dayCloseSchema>;
