import { createHash } from 'node:crypto';
import type { Role } from '@shelfround/domain';
import type { Caller } from '../auth/caller.ts';

/** An audience of a record. */
export type Scope = {
  /** SQL over the alias `r` that gives a scope's name, an array of them, or null. */
  sql: string;
  /** SQL for whether it is in an array of scopes, where going by `sql` is slow over many records. */
  isAmong?(scopes: string): string;
  /** The record is published again whenever the row that `column` points to in `table` moves. */
  follows?: { table: string; column: string };
  /** For a user's scope: the field that names them. */
  userField?: string;
};

export const COMPANY: Scope = { sql: `'company'::text` };

export function roleScope(role: Role): Scope {
  return { sql: `'role:${role}'::text` };
}

export function userScope(column = 'userId'): Scope {
  return {
    sql: `'user:' || r."${column}"`,
    isAmong: (scopes) => `r."${column}" = ANY(${idsAmong('user', scopes)})`,
    userField: column,
  };
}

export function territoryScope(column = 'territoryId'): Scope {
  return { sql: `'territory:' || r."${column}"` };
}

/** SQL for the ids of the territories, or the users, in an array of scopes. */
export function idsAmong(kind: 'territory' | 'user', scopes: string): string {
  return `ARRAY(SELECT substring(held FROM '^${kind}:(.+)')::uuid FROM unnest(${scopes}) held)`;
}

export function ownScope(caller: Caller): string {
  return `user:${caller.id}`;
}

/** The scopes that a caller holds. Null is all of them. */
export function heldScopes(caller: Caller): string[] | null {
  if (caller.role === 'admin') return null;
  const territories = caller.territoryIds.map((id) => `territory:${id}`);
  return ['company', `role:${caller.role}`, ownScope(caller), ...territories];
}

/** A short name for what the caller may see. It changes whenever that does. */
export function viewOf(caller: Caller): string {
  const digest = createHash('sha256')
    .update(String(heldScopes(caller)))
    .digest('hex');
  return `${caller.role}:${digest.slice(0, 16)}`;
}
