import { createHash } from 'node:crypto';

/** From 0 up to 1. The same parts always give the same number. */
export function chance(...parts: (string | number)[]): number {
  return createHash('md5').update(parts.join()).digest().readUInt32BE() / 2 ** 32;
}

export function pick<T>(items: readonly T[], index: number): T {
  return items[Math.floor(index) % items.length] as T;
}
