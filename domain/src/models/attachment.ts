import * as z from 'zod';
import { id, instant, maybe, placeFields, recordFields, requiredText, text } from './fields.ts';

export const attachmentSchema = z.object({
  ...recordFields,
  ...placeFields,
  /** An entity's name. */
  ownerType: requiredText(64),
  ownerId: id,
  name: text(200).default(''),
  mime: requiredText(200),
  /** The attachment's own id once its file is on the server, and empty until then. */
  storageKey: text(64).default(''),
  uploaded: z.boolean().default(false),
  /** The owner's customer, if it has one. */
  customerId: maybe(id),
  userId: id,
  createdAt: instant,
  deleted: z.boolean().default(false),
});
export type Attachment = z.infer<typeof attachmentSchema>;
