import type { Fields } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import type { KnownType } from './record-types.ts';
import { heldScopes, ownScope } from './scopes.ts';

export function isPulledBy(type: KnownType, caller: Caller): boolean {
  if (type.askedBy?.includes(caller.role)) return false;
  return caller.role === 'admin' || (type.pulledBy?.includes(caller.role) ?? true);
}

/** The scopes through which the caller sees records of a type. Null is all of them. */
export function visibleScopes(type: KnownType, caller: Caller): string[] | null {
  return isPulledBy(type, caller) ? heldScopes(caller) : [ownScope(caller)];
}

/** Like `visibleScopes`, with what the caller does not pull but may ask for. */
export function askableScopes(type: KnownType, caller: Caller): string[] | null {
  return type.askedBy?.includes(caller.role) ? heldScopes(caller) : visibleScopes(type, caller);
}

/** SQL over `r`: it is one of the JSON list of ids in $1, and is now in one of the scopes in $2. */
export function isVisibleSql(type: KnownType, caller: Caller): string {
  return `${type.isGivenSql} AND ($2::text[] IS NULL OR ${type.scopesSql} && $2)
    AND NOT (${type.hiddenWhen?.(caller) ?? 'false'})`;
}

/** True of a record that the caller is sure to see, since it names them. */
export function isOwnRecord(type: KnownType, caller: Caller, record: Fields): boolean {
  return (
    !type.hiddenWhen &&
    type.scopes.some(({ userField }) => userField && record[userField] === caller.id)
  );
}

/**
 * Those of the records that the caller may see at this moment, as they are on the wire. An outdated
 * one is left out: a pull may already have removed it, and none would again.
 */
export async function loadVisible(
  manager: EntityManager,
  caller: Caller,
  type: KnownType,
  ids: readonly string[],
): Promise<Fields[]> {
  const [{ records }] = await manager.query<[{ records: Fields[] | null }]>(
    `SELECT json_agg(found) AS records FROM (
       SELECT ${type.columnsSql} FROM "${type.table}" r
       WHERE ${isVisibleSql(type, caller)} AND NOT (${type.outdatedWhen ?? 'false'})) found`,
    [JSON.stringify(ids), visibleScopes(type, caller)],
  );
  return records ?? [];
}

/** Whether the caller may see one record, by pulling it or by asking for it. */
export async function maySee(
  manager: EntityManager,
  caller: Caller,
  type: KnownType,
  id: string,
): Promise<boolean> {
  const found = await manager.query<unknown[]>(
    `SELECT FROM "${type.table}" r WHERE ${isVisibleSql(type, caller)}`,
    [JSON.stringify([id]), askableScopes(type, caller)],
  );
  return found.length > 0;
}
