import { and, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';
import { SYNCED_TABLES } from '../../tables';
import { outbox, serverCopies, unconfirmed } from '../../tables/sync';
import type { Db } from '../database';
import { requeueFiles } from '../media/heldFiles';
import { requeue } from '../outbox/status';
import type { SyncedTable } from '../syncedTable';
import { pullPosition } from './pullPosition';
import { queueSeals } from './seals';

export function hasNoUnsentWork(db: Db, type: SyncedTable): SQL {
  return notInArray(
    type.key,
    db
      .select({ id: serverCopies.recordId })
      .from(serverCopies)
      .where(eq(serverCopies.entity, type.name)),
  );
}

/** Pulls from the start next. Rows stay usable meanwhile, and those that do not come again are dropped. */
export async function restartPull(db: Db): Promise<void> {
  for (const { name, table, key } of SYNCED_TABLES) {
    await db.run(sql`insert or ignore into ${unconfirmed} select ${name}, ${key} from ${table}`);
  }
  await pullPosition.set(db, { epoch: (await pullPosition.get(db)).epoch });
}

/** The server was restored from a backup, and may have lost ops that it had accepted. */
export async function startNewEpoch(db: Db): Promise<void> {
  // Failed ops go again too: the office's copy of them may be lost as well.
  await requeue(db, inArray(outbox.status, ['accepted', 'failed']));
  await requeueFiles(db);
  await queueSeals(db);
  await restartPull(db);
  await pullPosition.set(db, {});
}

export async function dropUnconfirmed(db: Db): Promise<void> {
  for (const type of SYNCED_TABLES) {
    const ids = db
      .select({ id: unconfirmed.recordId })
      .from(unconfirmed)
      .where(eq(unconfirmed.entity, type.name));
    await db.delete(type.table).where(and(inArray(type.key, ids), hasNoUnsentWork(db, type)));
    await db
      .update(serverCopies)
      .set({ record: null })
      .where(and(eq(serverCopies.entity, type.name), inArray(serverCopies.recordId, ids)));
  }
  await db.delete(unconfirmed);
}
