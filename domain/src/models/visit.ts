import * as z from 'zod';
import { id, instant, latitude, longitude, maybe, recordFields, text } from './fields.ts';

export const VISIT_FLAGS = [
  'no_location',
  'mocked_location',
  'out_of_range',
  'overlapping',
  'pause_not_allowed',
  'steps_missing',
] as const;
export type VisitFlag = (typeof VISIT_FLAGS)[number];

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
  /** From the customer's pin. */
  checkInDistanceM: maybe(z.number().min(0)),
  checkInAccuracyM: maybe(z.number().min(0)),
  outOfRangeReason: maybe(text(500)),
  skipReason: maybe(text(500)),
  /** The perfect-store score at check-out. The server works it out. */
  storeScore: maybe(z.number()),
  /** What the office should know. The server adds to these and never drops one. */
  flags: z.array(z.enum(VISIT_FLAGS)).max(50).default([]),
});
export type Visit = z.infer<typeof visitSchema>;
export type VisitStatus = Visit['status'];
