import * as z from 'zod';
import { id, maybe, recordFields } from './fields.ts';

export const MAX_OPS_PER_PUSH = 1000;
export const MAX_NESTING = 20;
/** How far back phones can make good what a restored server lost. */
export const REPLAY_DAYS = 30;

/** How long a closed document stays on phones. */
export const HISTORY_DAYS = 90;

/** A phone that has not pulled for longer starts afresh, since the server forgets old evictions. */
export const LONGEST_ABSENCE_DAYS = 90;

export type Fields = Record<string, unknown>;
/** Records by entity name. */
export type RecordSet = Record<string, Fields[]>;

/** Without a bound, a payload could not be written out again to be kept. */
function isShallow(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((part) => isShallow(part, levels - 1));
}

export const opSchema = z.object({
  id,
  entity: z.string().regex(/^\w{1,64}$/),
  op: z.enum(['create', 'update', 'delete']),
  payload: z.custom<Fields>(
    (fields) => z.util.isPlainObject(fields) && isShallow(fields, MAX_NESTING),
  ),
});
export type Op = z.infer<typeof opSchema>;
export type OpKind = Op['op'];

export const pushSchema = z.object({
  // Each op is checked alone, so that a malformed one does not hold up the others.
  ops: z.array(z.unknown().describe('{id, entity, op, payload}')).max(MAX_OPS_PER_PUSH),
  epoch: z.string().optional().describe('The epoch last pulled. A stale one answers 409.'),
  brief: z.boolean().optional().describe("Gives each op's own record in `changed`."),
});
export type PushRequest = z.infer<typeof pushSchema>;

export type OpResult = {
  id: string;
  status: number;
  code?: string;
  message?: string;
  records?: RecordSet;
  /** In a brief reply, the op's own record: the fields in which it differs from the payload. */
  changed?: Fields;
};
export type PushReply = { results: OpResult[] };

export const MAX_PAGES_AHEAD = 100;

const cursor = z.iso.datetime({ offset: true }).optional();

export const pullSchema = z.object({
  since: cursor,
  until: cursor.describe('The page ends here at the latest.'),
  limit: z.coerce.number().min(1).optional(),
  ahead: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_PAGES_AHEAD)
    .optional()
    .describe('For how many further pages to give the cursors.'),
  format: z.enum(['records', 'tables']).optional().describe('Tables take the place of `changes`.'),
});
export type PullRequest = z.infer<typeof pullSchema>;

/** A record's values as SQLite holds them: booleans as 1 and 0, lists and objects as JSON text. */
export type TableRow = (string | number | null)[];
export type RecordTable = { fields: string[]; rows: TableRow[] };

export type PullPage = {
  changes: RecordSet;
  /** By entity name. */
  tables?: Record<string, RecordTable>;
  removed: Record<string, string[]>;
  cursor: string;
  more: boolean;
  view: string;
  epoch: string;
  serverTime: string;
  /** On the first page only: the most pages that the whole pull will take. */
  pages?: number;
  /** Where the following pages end, so that they can be fetched side by side. */
  ahead?: string[];
};

/** What an author's phone learns about an op of theirs that the server refused and kept. */
export const refusedOpSchema = z.object({
  ...recordFields,
  userId: id,
  /** `settled` means that the office dealt with it some other way, told in `outcome`. */
  status: z.enum(['open', 'applied', 'settled']),
  outcome: maybe(z.string()),
  /** Its author discarded it, so it is never applied by itself. */
  withdrawn: z.boolean(),
});
export type RefusedOp = z.infer<typeof refusedOpSchema>;

export const errorBodySchema = z.object({
  statusCode: z.number(),
  code: z.string(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
