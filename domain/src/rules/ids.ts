import { parse, v5, v7 } from 'uuid';

const NAMESPACE = '7d1c2f0e-5b0a-4c57-9a53-6e1f4b8d2c90';

/** A random id made to start with the time, so that new ops share a few pages of each index. */
export function timedId(randomId: string): string {
  return v7({ random: parse(randomId) });
}

/** An id that every phone and the server work out alike from the same parts. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join(':').toLowerCase(), NAMESPACE);
}
