import * as z from 'zod';
import { id, money, recordFields } from './fields.ts';

export const TARGET_METRICS = [
  'sales_value',
  'visits',
  'compliance',
  'numeric_distribution',
] as const;
export type TargetMetric = (typeof TARGET_METRICS)[number];

export const month = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Use a month, such as 2027-03');

export const targetSchema = z.object({
  ...recordFields,
  userId: id,
  metric: z.enum(TARGET_METRICS),
  goal: money,
  period: month,
});
export type Target = z.infer<typeof targetSchema>;
