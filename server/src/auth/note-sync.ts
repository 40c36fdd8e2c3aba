import type { EntityManager } from 'typeorm';
import type { Caller } from './caller.ts';

/** Keeps each phone's last sync to within half a minute, so that most pulls write nothing. */
export async function noteSync(manager: EntityManager, { sessionId }: Caller): Promise<void> {
  await manager.query(
    `UPDATE installation SET "syncedAt" = now()
     WHERE prefix = (SELECT prefix FROM session WHERE id = $1) AND ("syncedAt" > now() - interval '30 seconds') IS NOT TRUE`,
    [sessionId],
  );
}
