import { checkFileSize, isImage, mimeOfFile, Refusal } from '@shelfround/domain';
import { t } from '@/locales';
import type { Device } from '../../device';
import type { FileContent } from './heldFiles';

// The ways that a file comes in. Every photo is made upright and resized here.

export async function photoFrom({ images, files }: Device, uri: string): Promise<FileContent> {
  const photo = await images.prepare(uri).catch(() => {
    throw new Refusal('unreadable_photo', t('media.unreadable'));
  });
  return { mime: 'image/jpeg', bytes: await files.readUri(photo.uri) };
}

/** One at a time, so that each is kept before the next is decoded. Gives how many were chosen. */
export async function takeFromGallery(
  device: Device,
  limit: number,
  keep: (photo: FileContent) => unknown,
): Promise<number> {
  const picked = await device.images.pick(limit);
  const faults: unknown[] = [];
  for (const { uri, fileSize } of picked) {
    try {
      if (fileSize) checkFileSize(fileSize);
      await keep(await photoFrom(device, uri));
    } catch (error) {
      faults.push(error);
    }
  }
  if (faults.length > 0) throw faults[0];
  return picked.length;
}

export async function fileFromStorage(
  device: Device,
): Promise<(FileContent & { name: string }) | null> {
  const file = await device.pickFile();
  if (!file) return null;
  const { name, uri, content } = file;
  const mime = mimeOfFile(file);
  checkFileSize(content.size);
  return isImage(mime)
    ? { name, ...(await photoFrom(device, uri)) }
    : { name, mime, bytes: await device.files.readUri(uri) };
}
