import type * as z from 'zod';
import type { Fields } from '../models/sync.ts';

/** A rule said no. The message is for the user; the code is for programs and translations. */
export class Refusal extends Error {
  readonly code: string;
  readonly status: number;

  constructor(code: string, message: string, status = 422) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function forbidden(message = 'Your role may not do this.'): Refusal {
  return new Refusal('forbidden', message, 403);
}

/** Cash or goods have changed hands, so if this op is refused only the office can settle it. */
export function awaitsOffice({
  entity,
  op,
  payload,
}: {
  entity: string;
  op: string;
  payload: Fields;
}): boolean {
  if (entity === 'payment' || entity === 'delivery') return true;
  return op === 'create' && (entity === 'return' || (entity === 'order' && Boolean(payload.vanId)));
}

/** Parses a value, or refuses it in words that name the fields at fault. */
export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', faults.join('; '), 400);
}
