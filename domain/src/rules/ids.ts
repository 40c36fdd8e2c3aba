import { v5 } from 'uuid';

const NAMESPACE = '7d1c2f0e-5b0a-4c57-9a53-6e1f4b8d2c90';

/** An id that every phone and the server work out alike from the same parts. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join(':').toLowerCase(), NAMESPACE);
}
