import { sumMoney, type Fields } from '@shelfround/domain';

type Delta = { $add: number };

/** In a patch: adds to whatever figure the server last sent, where a plain value would replace it. */
export function delta(amount: number): Delta {
  return { $add: amount };
}

function isDelta(value: unknown): value is Delta {
  return typeof value === 'object' && value !== null && '$add' in value;
}

export function hasDelta(patch: Fields | null): boolean {
  return Object.values(patch ?? {}).some(isDelta);
}

/** A null patch deletes the row. A refused op's deltas add nothing. */
export function patched(
  record: Fields | null,
  patch: Fields | null,
  isRefused = false,
): Fields | null {
  if (!patch) return null;
  const result = { ...record, ...patch };
  for (const [field, value] of Object.entries(patch)) {
    if (isDelta(value))
      result[field] = sumMoney([Number(record?.[field] ?? 0), isRefused ? 0 : value.$add]);
  }
  return result;
}
