import { z } from 'zod';
import { id, instant, latitude, longitude, maybe, recordFields, text } from './fields.ts';

export const visitSchema = z.object({
  ...recordFields,
  customerId: id,
  userId: id,
  plannedAt: instant,
  /** The stop's place in its day's route. */
  order: z.int().min(0).max(1_000_000).default(0),
  status: z.enum(['planned', 'in_progress', 'paused', 'completed', 'skipped']).default('planned'),
  unplanned: z.boolean().default(false),
  checkInAt: maybe(instant),
  checkOutAt: maybe(instant),
  checkInLat: maybe(latitude),
  checkInLng: maybe(longitude),
  skipReason: maybe(text(500)),
});
export type Visit = z.infer<typeof visitSchema>;
export type VisitStatus = Visit['status'];
