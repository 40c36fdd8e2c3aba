import * as z from 'zod';
import { day, id, recordFields, requiredText } from './fields.ts';

export const campaignSchema = z.object({
  ...recordFields,
  name: requiredText(200),
  /** It runs on both days. */
  start: day,
  end: day,
  /** It runs in these and all below them. */
  territoryIds: z.array(id).max(1000).default([]),
  monitoringIds: z.array(id).max(100).default([]),
});
export type Campaign = z.infer<typeof campaignSchema>;
