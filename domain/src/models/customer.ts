import * as z from 'zod';
import { id, maybe, money, placeFields, recordFields, requiredText, text } from './fields.ts';

export const MAX_CONTACTS = 20;

const contactSchema = z.object({
  name: text(200).default(''),
  phone: text(50).default(''),
  email: text(200).default(''),
});
export type Contact = z.infer<typeof contactSchema>;

export const customerSchema = z.object({
  ...recordFields,
  ...placeFields,
  code: requiredText(64),
  name: requiredText(200),
  address: text(500).default(''),
  territoryId: id,
  /** Null is no limit; 0 is no credit. */
  creditLimit: maybe(money),
  paymentTermsDays: z.int().min(0).max(365).default(0),
  assortmentId: maybe(id),
  /** 1 is Monday and 7 is Sunday. */
  visitWeekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
  visitEveryWeeks: maybe(z.int().min(1).max(12)),
  contacts: z.array(contactSchema).max(MAX_CONTACTS).default([]),
  deleted: z.boolean().default(false),
});
export type Customer = z.infer<typeof customerSchema>;
