import * as z from 'zod';
import { id, instant, maybe, placeFields, recordFields, requiredText, text } from './fields.ts';

export const MAX_STOCK = 9_999_999;
export const stockFigure = z.int().min(0).max(MAX_STOCK);

/** Moves are many, so phones keep fewer days of them than of other documents. */
export const STOCK_HISTORY_DAYS = 14;

export const locationSchema = z.object({
  ...recordFields,
  code: requiredText(64),
  name: requiredText(200),
  kind: z.enum(['warehouse', 'van']),
  /** Who holds the van. */
  userId: maybe(id),
});
export type StockLocation = z.infer<typeof locationSchema>;

export const stockItemSchema = z.object({
  ...recordFields,
  locationId: id,
  productId: id,
  qty: z.int().min(0),
  countedAt: maybe(instant),
});
export type StockItem = z.infer<typeof stockItemSchema>;

export const stockMoveSchema = z.object({
  ...recordFields,
  ...placeFields,
  /** Null where goods enter or leave the company. */
  from: maybe(id),
  to: maybe(id),
  productId: id,
  qty: stockFigure,
  type: z.enum(['count', 'adjust', 'load', 'sale', 'return']),
  movedAt: instant,
  userId: id,
  reason: text(500).default(''),
  /** The figure that a count found. Without it a count is a plain delta. */
  counted: maybe(stockFigure),
  /** What made the move, if not a person directly. A correction keeps a level true to its latest count. */
  source: maybe(z.enum(['delivery', 'order', 'return', 'dayClose', 'import', 'correction'])),
  sourceId: maybe(id),
});
export type StockMove = z.infer<typeof stockMoveSchema>;
