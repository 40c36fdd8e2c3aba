import * as z from 'zod';
import { id, maybe, recordFields, requiredText, text } from './fields.ts';

/** In the order in which a visit with no template offers them. */
export const STEP_TYPES = [
  'monitoring',
  'planogram',
  'location_audit',
  'asset_audit',
  'order',
  'return',
  'collection',
  'task',
] as const;
export type StepType = (typeof STEP_TYPES)[number];

const templateStepSchema = z.object({
  type: z.enum(STEP_TYPES),
  mandatory: z.boolean().default(false),
  monitoringId: maybe(id),
});
export type TemplateStep = z.infer<typeof templateStepSchema>;

export const activityStepSchema = z.object({
  ...recordFields,
  ...templateStepSchema.shape,
  visitId: id,
  /** The server takes these two from the visit, so a payload needs neither. */
  customerId: id,
  userId: id,
  /** The planogram or the task that the step is about. */
  subjectId: maybe(id),
  /** The name that its monitoring, planogram or task had at check-in. */
  title: text(200).default(''),
  order: z.int().min(0).max(1_000_000).default(0),
  status: z.enum(['todo', 'done']).default('todo'),
  /** Why the step was closed without its work. */
  reason: maybe(requiredText(500)),
});
export type ActivityStep = z.infer<typeof activityStepSchema>;

export const visitTemplateSchema = z.object({
  ...recordFields,
  name: requiredText(200),
  territoryId: id,
  steps: z.array(templateStepSchema).min(1).max(50),
});
export type VisitTemplate = z.infer<typeof visitTemplateSchema>;
