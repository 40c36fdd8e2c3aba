import * as z from 'zod';
import { hasDistinct } from '../rules/collections.ts';
import { id, instant, maybe, recordFields, requiredText, text } from './fields.ts';
import { visitWorkFields } from './visitWork.ts';

export const QUESTION_TYPES = ['bool', 'number', 'choice', 'photo', 'share_of_shelf'] as const;
export const MAX_ANSWER_PHOTOS = 20;

export const questionSchema = z
  .object({
    id: requiredText(64),
    label: requiredText(200),
    type: z.enum(QUESTION_TYPES),
    options: maybe(z.array(requiredText(100)).max(50)),
    perProduct: z.boolean().default(false),
    /** Yes means that the product is on sale here. It counts only on a yes/no question per product. */
    availability: z.boolean().default(false),
    /** The share of shelf to reach, in percent. */
    goal: maybe(z.number().gt(0).max(100)),
    /** No longer asked. It stays, so that its answers keep their meaning. */
    retired: z.boolean().default(false),
  })
  .refine(({ type, options }) => type !== 'choice' || Boolean(options?.length), {
    path: ['options'],
    error: 'Add the options to choose from',
  });
export type Question = z.infer<typeof questionSchema>;

export const monitoringSchema = z.object({
  ...recordFields,
  name: requiredText(200),
  campaignId: maybe(id),
  /** The product categories that it asks about. Empty is all of them. */
  categories: z.array(text(100)).max(200).default([]),
  questions: z
    .array(questionSchema)
    .max(1000)
    .refine(hasDistinct('id'), 'Two questions share an id'),
  deleted: z.boolean().default(false),
});
export type Monitoring = z.infer<typeof monitoringSchema>;

export const answerSchema = z.object({
  ...visitWorkFields,
  monitoringId: id,
  questionId: requiredText(64),
  productId: maybe(id),
  /** Set only on the answer that gives a whole category's length of shelf. */
  category: maybe(text(200)),
  /** A decimal number, `true`, `false` or an option. Empty for photos, or once cleared. */
  value: text(200).default(''),
  photoIds: z.array(id).max(MAX_ANSWER_PHOTOS).default([]),
  source: z.enum(['typed', 'scanned', 'carried']).default('typed'),
  /** The user's answer before this one, which leaves phones once this one syncs. */
  previousValue: maybe(text(200)),
  previousAt: maybe(instant),
});
export type Answer = z.infer<typeof answerSchema>;
