import { extensionOf } from '@shelfround/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { OpenFile } from '../../device/files';
import { heldFiles, type HeldFile } from '../../tables/attachments';
import type { Db } from '../database';
import type { Store } from '../store';

export type FileContent = { bytes: Uint8Array; mime: string };

export const IS_FILE_UNSENT = inArray(heldFiles.status, ['queued', 'failed']);

/** The file is written first, so that no row ever names one that is not there yet. */
export async function holdFile(
  store: Store,
  { bytes, mime }: FileContent,
  held: Pick<HeldFile, 'id' | 'status' | 'label'>,
): Promise<void> {
  // Users of one phone share the folder, and each prunes their own.
  const fileName = `${store.userId}-${held.id}.${extensionOf(mime)}`;
  const row = { ...held, fileName, changedAt: store.clock.now() };
  await store.files.write(fileName, bytes);
  await store.transaction(async ({ db }) => {
    await db.insert(heldFiles).values(row).onConflictDoUpdate({ target: heldFiles.id, set: row });
  });
}

export function findHeldFile({ db }: Store, id: string): Promise<HeldFile | undefined> {
  return db.select().from(heldFiles).where(eq(heldFiles.id, id)).get();
}

export async function openHeldFile(store: Store, id: string): Promise<OpenFile | null> {
  const held = await findHeldFile(store, id);
  return held ? store.files.open(held.fileName) : null;
}

export function markFile(
  store: Store,
  id: string,
  status: HeldFile['status'],
  message: string | null = null,
): Promise<void> {
  return store.transaction(async ({ db, clock }) => {
    await db
      .update(heldFiles)
      .set({ status, message, changedAt: clock.now() })
      .where(and(eq(heldFiles.id, id), IS_FILE_UNSENT));
  });
}

/** The file is no longer to be sent. It is pruned like a downloaded copy. */
export async function releaseFile({ db }: Store, id: string): Promise<void> {
  await db.update(heldFiles).set({ status: 'downloaded' }).where(eq(heldFiles.id, id));
}

/** For a server that was restored from a backup, and may have lost them. */
export async function requeueFiles(db: Db): Promise<void> {
  await db
    .update(heldFiles)
    .set({ status: 'queued' })
    .where(inArray(heldFiles.status, ['uploaded', 'failed']));
}

export function listUnsentFiles({ db }: Store): Promise<HeldFile[]> {
  return db.select().from(heldFiles).where(IS_FILE_UNSENT);
}
