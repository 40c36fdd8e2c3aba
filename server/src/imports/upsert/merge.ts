import { randomUUID } from 'node:crypto';
import type { Fields } from '@shelfround/domain';
import type * as z from 'zod';
import type { RecordEntity } from '../../database/columns.ts';
import { quote, RowFault } from '../faults.ts';
import type { Identified, Kind, Value, Values } from '../kinds/kind.ts';

export const EMPTY_CELL = 'This cell is empty, and needs a value.';
export const NO_COLUMN = 'A new record needs this. Match a column or choose a default.';

export function withDefaults(values: Values, defaults: Values): Values {
  // Adding fields to a spread copy is several times slower.
  const filled = Object.assign({}, values);
  for (const field in defaults) filled[field] ??= defaults[field];
  return filled;
}

function describe(issue: z.core.$ZodIssue, given: Value | undefined): string {
  if (issue.code === 'too_big') {
    return issue.origin === 'string'
      ? `Use at most ${issue.maximum} characters.`
      : `${given} is too high. The most is ${issue.maximum.toLocaleString('en')}.`;
  }
  if (issue.code === 'too_small' && issue.origin === 'number')
    return `${given} is too low. The least is ${issue.minimum}.`;
  if (issue.code === 'invalid_value')
    return `${quote(String(given))} is not one of ${issue.values.join(', ')}.`;
  if (issue.code !== 'invalid_type') return `${issue.message}.`;
  if (given === undefined) return NO_COLUMN;
  if (given === null) return EMPTY_CELL;
  return issue.expected === 'int' ? `${given} is not a whole number.` : `${issue.message}.`;
}

/** Parses a record, or refuses its row in terms of the values that the row gave. */
export function checked<T>(schema: z.ZodType<T>, record: Fields, values: Values): T {
  const result = schema.safeParse(record);
  if (result.success) return result.data;

  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const field = String(issue.path[0]);
  throw new RowFault(field, describe(issue, values[field]));
}

/** The record as a row leaves it, checked by its schema. */
export function merge(
  kind: Kind,
  { id, values: given }: Identified,
  stored: RecordEntity | undefined,
  defaults: Values,
  now: string,
): RecordEntity {
  const values = stored ? {} : withDefaults(given, defaults);
  if (stored) {
    for (const field in given) {
      // Clearing what a default filled would make a second run differ from the first.
      const keeps = field in defaults || kind.fields[field]?.keepsWhenEmpty;
      const isFixed = field === kind.key && (stored as object as Fields)[field];
      if (!isFixed && (given[field] !== null || !keeps)) values[field] = given[field];
    }
  }

  const record: Fields = stored
    ? Object.assign<Fields, object, Fields>({}, stored, { updatedAt: now })
    : { id: id ?? randomUUID(), updatedAt: now };
  // Left undefined, a field gets its schema's empty value, or is refused if it has none.
  for (const field in values) record[field] = values[field] ?? undefined;
  return checked(kind.schema, Object.assign(record, kind.compose?.(values, stored)), values);
}
