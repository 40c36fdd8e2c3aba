import { forbidden, type User } from '@shelfround/domain';
import { coversTerritory, type Caller } from '../auth/caller.ts';
import type { Scope } from '../sync/scopes.ts';

/** The territories of the record's user. With `pulledBy`, it shows their supervisors the record. */
export const TEAM_SCOPE: Scope = {
  sql: `SELECT array_agg('territory:' || t) FROM "user" u, unnest(u."territoryIds") t WHERE u.id = r."userId"`,
  follows: { table: 'user', column: 'userId' },
};

/** A user is in the team of whoever covers one of their territories. */
export function requireTeamMember(caller: Caller, { territoryIds }: User): void {
  if (caller.role === 'admin' || territoryIds.some((id) => coversTerritory(caller, id))) return;
  throw forbidden('This user is not in your territories.');
}
