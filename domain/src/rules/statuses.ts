import { Refusal } from './refusal.ts';

/** For each status, the ones that may follow it. */
export type StatusTable<S extends string = string> = Readonly<Record<S, readonly S[]>>;

function leadsTo(table: StatusTable, from: string, to: string): boolean {
  const reached = new Set(table[from]);
  for (const status of reached) table[status]?.forEach((next) => reached.add(next));
  return reached.has(to);
}

/** `behind` is a write made before its author heard of a later status. Other jumps are refused. */
export function statusMove(
  table: StatusTable,
  from: string,
  to: string,
): 'same' | 'forward' | 'behind' {
  if (from === to) return 'same';
  if (table[from]?.includes(to)) return 'forward';
  if (leadsTo(table, to, from)) return 'behind';
  const message = `It is ${from}, so it cannot become ${to}.`.replaceAll('_', ' ');
  throw new Refusal('status_conflict', message, 409);
}
