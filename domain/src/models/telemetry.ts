import * as z from 'zod';
import { day } from './fields.ts';

export const TELEMETRY_DAYS = 90;
export const MAX_TELEMETRY_COUNTS = 300;
export const MAX_FRAMES = 15;

const identifier = z.string().regex(/^[A-Za-z]{0,40}$/);

/** No field takes free text, so none can carry a name, a place or anything typed. */
export const telemetryCountSchema = z.object({
  day,
  screen: identifier,
  /** The error's class, for a crash. Empty for a screen that was opened. */
  error: identifier.default(''),
  frames: z
    .array(z.string().regex(/^[\w$.<>]{0,60}:\d{1,9}:\d{1,9}$/))
    .max(MAX_FRAMES)
    .default([]),
  count: z.int().min(1).max(100_000),
});
export type TelemetryCount = z.infer<typeof telemetryCountSchema>;

export const telemetrySchema = z.object({
  appVersion: z
    .string()
    .regex(/^[\d.]{0,20}(-(alpha|beta|rc)[\d.]{0,10})?$/)
    .default(''),
  platform: z.enum(['ios', 'android', 'other']).catch('other'),
  counts: z.array(telemetryCountSchema).max(MAX_TELEMETRY_COUNTS).default([]),
});
export type TelemetryBatch = z.infer<typeof telemetrySchema>;

export type TelemetryReport = {
  crashes: (TelemetryCount & Omit<TelemetryBatch, 'counts'>)[];
  screens: Pick<TelemetryCount, 'screen' | 'count'>[];
};
