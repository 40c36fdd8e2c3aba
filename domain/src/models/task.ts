import * as z from 'zod';
import { day, id, maybe, recordFields, requiredText } from './fields.ts';

export const taskSchema = z.object({
  ...recordFields,
  customerId: maybe(id),
  assigneeId: id,
  /** Who made it. */
  userId: maybe(id),
  title: requiredText(200),
  dueDate: day,
  status: z.enum(['open', 'done']).default('open'),
});
export type Task = z.infer<typeof taskSchema>;
