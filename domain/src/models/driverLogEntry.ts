import * as z from 'zod';
import { day, id, maybe, money, placeFields, recordFields, requiredText, text } from './fields.ts';

const odometer = z.int().min(0).max(9_999_999);

export const driverLogEntrySchema = z.object({
  ...recordFields,
  ...placeFields,
  userId: id,
  date: day,
  odoStart: odometer,
  odoEnd: maybe(odometer),
  /** The sum of `fuel`, where that has entries. */
  fuelLitres: maybe(z.number().min(0).max(100_000)),
  fuel: z
    .array(z.object({ litres: z.number().positive().max(2000), cost: maybe(money) }))
    .max(20)
    .default([]),
  /** Trips other than deliveries, which are listed by themselves. */
  trips: z
    .array(z.object({ destination: requiredText(200), km: maybe(z.number().min(0).max(10_000)) }))
    .max(50)
    .default([]),
  notes: text(1000).default(''),
});
export type DriverLogEntry = z.infer<typeof driverLogEntrySchema>;
