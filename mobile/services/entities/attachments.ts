import { checkFileSize, type Attachment } from '@shelfround/domain';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { holdFile, releaseFile, type FileContent } from '../core/media/heldFiles';
import { createRecord, deleteRecord, findRecord } from '../core/outbox/records';
import { unsentState } from '../core/outbox/status';
import { currentPlace } from '../core/position';
import type { Store } from '../core/store';
import { attachments, attachmentType, heldFiles } from '../tables/attachments';

/** A record that files belong to. `type` is its entity's name; `label` names it in the sync status. */
export type Owner = { type: string; id: string; label: string };

/** Give an `id` when the owner must name the attachment, as a delivery names its signature. */
export type NewFile = FileContent & { name?: string; id?: string };

export type ShownAttachment = Attachment & { state: 'pending' | 'failed' | 'uploaded' };

/**
 * Keeps a file on the phone and queues its upload. Inside a transaction it commits with the rest.
 * Write the owner first: the server takes ops in order.
 */
export function attachFile(store: Store, owner: Owner, file: NewFile): Promise<Attachment> {
  return store.transaction(async (tx) => {
    const { id = tx.newId(), name = '', mime, bytes } = file;
    const { label } = owner;
    checkFileSize(bytes.length);
    await holdFile(tx, file, { id, label, status: 'queued' });
    return createRecord(
      tx,
      attachmentType,
      {
        ...currentPlace(),
        id,
        ownerType: owner.type,
        ownerId: owner.id,
        name: name.slice(-200),
        mime,
        userId: tx.userId,
        createdAt: tx.clock.now(),
      },
      { label },
    );
  });
}

export function removeAttachment(store: Store, id: string, label: string): Promise<void> {
  return store.transaction(async (tx) => {
    await releaseFile(tx, id);
    if (await findRecord(tx, attachmentType, id))
      await deleteRecord(tx, attachmentType, id, { label });
  });
}

async function listShown({ db }: Store, which: SQL | undefined): Promise<ShownAttachment[]> {
  const rows = await db
    .select({
      ...getTableColumns(attachments),
      file: heldFiles.status,
      op: unsentState(attachments.id),
    })
    .from(attachments)
    .leftJoin(heldFiles, eq(heldFiles.id, attachments.id))
    .where(and(which, eq(attachments.deleted, false)))
    .orderBy(attachments.createdAt);
  return rows.map(({ file, op, ...attachment }) => {
    if (attachment.uploaded || file === 'uploaded') return { ...attachment, state: 'uploaded' };
    return { ...attachment, state: file === 'failed' || op === 'failed' ? 'failed' : 'pending' };
  });
}

export function listAttachments(
  store: Store,
  ownerType: string,
  ownerId: string,
): Promise<ShownAttachment[]> {
  return listShown(
    store,
    and(eq(attachments.ownerType, ownerType), eq(attachments.ownerId, ownerId)),
  );
}

export async function findAttachment(
  store: Store,
  id: string,
): Promise<ShownAttachment | undefined> {
  return (await listShown(store, eq(attachments.id, id)))[0];
}
