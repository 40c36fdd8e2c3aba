import type { Role } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';

export type Caller = {
  id: string;
  name: string;
  role: Role;
  /** The user's territories and all below them. */
  territoryIds: string[];
  /** Absent where the server acts in the user's name. */
  sessionId?: string;
};

/** The user as they stand now. With a session's id, only while that session lasts. */
export async function loadCaller(
  manager: EntityManager,
  userId: string,
  sessionId?: string,
): Promise<Caller | undefined> {
  const [caller] = await manager.query<Caller[]>(
    `SELECT u.id, u.name, u.role, ARRAY(
       WITH RECURSIVE tree AS (
         SELECT id FROM territory WHERE id = ANY(u."territoryIds")
         UNION SELECT child.id FROM territory child JOIN tree ON child."parentId" = tree.id)
       SELECT id FROM tree ORDER BY id) AS "territoryIds"
     FROM "user" u
     WHERE u.id = $1 AND ($2::uuid IS NULL OR u.active AND EXISTS (SELECT FROM session WHERE id = $2))`,
    [userId, sessionId],
  );
  return caller;
}

export function coversTerritory(caller: Caller, territoryId: string): boolean {
  return caller.role === 'admin' || caller.territoryIds.includes(territoryId);
}
