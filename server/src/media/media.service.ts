import { Injectable, StreamableFile } from '@nestjs/common';
import { checkFileSize, extensionOf, forbidden, id as idSchema, Refusal } from '@shelfround/domain';
import { fileTypeFromBuffer } from 'file-type';
import { DataSource } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import { RecordTypes } from '../sync/record-types.ts';
import { maySee } from '../sync/visibility.ts';
import { AttachmentEntity } from './attachment.entity.ts';
import { MediaFolder } from './media-folder.ts';

/** Text has no signature, so it is taken at its word. It is only ever served as text. */
async function realType(bytes: Buffer, declared: string): Promise<string> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mime = found?.mime ?? (declared.startsWith('text/') ? declared : '');
  extensionOf(mime);
  return mime;
}

@Injectable()
export class MediaService {
  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
    private readonly folder: MediaFolder,
  ) {}

  /** Gives the storage key. The first file stays, so a repeat cannot replace a signature. */
  store(caller: Caller, id: string, bytes: Buffer): Promise<string> {
    return this.database.transaction(async (manager) => {
      const attachment = await manager.findOne(AttachmentEntity, {
        where: { id },
        lock: { mode: 'for_no_key_update' },
      });
      if (!attachment) throw new Refusal('not_found', 'The attachment is not on the server.', 404);
      if (attachment.userId !== caller.id) throw forbidden('This belongs to another user.');
      if (attachment.uploaded && (await this.folder.sizeOf(id))) return id;

      checkFileSize(bytes.length);
      const mime = await realType(bytes, attachment.mime);
      await this.folder.write(id, bytes);
      // `updatedAt` stays, or the upload would outrank a removal made while it was under way.
      await manager.update(AttachmentEntity, id, { mime, storageKey: id, uploaded: true });
      return id;
    });
  }

  /** A file that the caller may not see is answered like one that does not exist. */
  async fetch(caller: Caller, storageKey: string): Promise<StreamableFile> {
    const { manager } = this.database;
    const absent = new Refusal('not_found', 'This file is not on the server.', 404);
    const id = idSchema.safeParse(storageKey).data;
    const attachment =
      id && (await manager.findOneBy(AttachmentEntity, { id, uploaded: true, deleted: false }));
    if (!attachment) throw absent;

    const { ownerType, ownerId, mime } = attachment;
    const length = await this.folder.sizeOf(id);
    if (!length || !(await maySee(manager, caller, this.types.get('name', ownerType), ownerId)))
      throw absent;
    return new StreamableFile(this.folder.read(id), {
      type: mime,
      length,
      disposition: `attachment; filename="${id}.${extensionOf(mime)}"`,
    });
  }
}
