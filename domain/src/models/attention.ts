import * as z from 'zod';
import { id, maybe, money, recordFields, text } from './fields.ts';

export const ATTENTION_KINDS = [
  'refused',
  'order',
  'return',
  'invoice',
  'visit',
  'delivery',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

const action = z.enum([
  'apply',
  'dismiss',
  'keep_as_credit',
  'move_to_invoice',
  'refund',
  'confirm',
  'cancel',
  'approve',
  'reject',
  'keep_ours',
  'take_imported',
  'acknowledge',
]);
export type AttentionAction = z.infer<typeof action>;

export type AttentionReason = {
  code: string;
  /** A refusal's own words, or what the author wrote. */
  message?: string | null;
  /** The sums that the reason's wording names. */
  amounts?: Record<string, number>;
};

/** One thing that waits for the office. */
export type AttentionItem = {
  kind: AttentionKind;
  id: string;
  /** The record that it is about, which a refused op may never have made. */
  entity: string;
  recordId: string | null;
  /** Above 1 where like items are decided together. */
  count: number;
  at: string;
  userId: string | null;
  userName: string | null;
  customerId: string | null;
  customerName: string | null;
  /** Its number or name. */
  label: string | null;
  amount: number | null;
  reasons: AttentionReason[];
  actions: AttentionAction[];
};

export const rulingSchema = z.object({
  action,
  note: text(500).default(''),
  /** For `move_to_invoice`. */
  invoiceId: id.optional(),
});
export type Ruling = z.infer<typeof rulingSchema>;

/** What the office decided about an item. It goes to the phone of `userId`, whose work it was. */
export const decisionSchema = z.object({
  ...recordFields,
  userId: maybe(id),
  deciderId: id,
  entity: z.string(),
  recordId: maybe(id),
  label: z.string(),
  amount: maybe(money),
  action,
  note: z.string(),
  /** The server's signed copy, which a phone hands back after a restore. Empty if it cannot be repeated. */
  seal: z.string(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const MAX_SEALS = 20;
export const sealsSchema = z.object({ seals: z.array(z.string()).max(MAX_SEALS) });
export type Seals = z.infer<typeof sealsSchema>;
