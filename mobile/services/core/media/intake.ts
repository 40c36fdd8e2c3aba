import { checkFileSize, isImage, mimeOfFile, Refusal } from '@shelfround/domain';
import { t } from '@/locales';
import type { Device } from '../../device';
import type { FileContent } from './heldFiles';

// The ways that a file comes in. Every photo is made upright and resized here.

type Picked = { uri: string; fileSize?: number };

/** Gives the address of a passing JPEG. */
export async function preparePicked(
  { images }: Device,
  { uri, fileSize }: Picked,
): Promise<string> {
  if (fileSize) checkFileSize(fileSize);
  const photo = await images.prepare(uri).catch(() => {
    throw new Refusal('unreadable_photo', t('media.unreadable'));
  });
  return photo.uri;
}

export async function readPrepared(
  { files }: Pick<Device, 'files'>,
  uri: string,
): Promise<FileContent> {
  return { mime: 'image/jpeg', bytes: await files.readUri(uri) };
}

export async function photoFrom(device: Device, picked: Picked): Promise<FileContent> {
  return readPrepared(device, await preparePicked(device, picked));
}

/** One at a time, so that each is kept before the next is decoded. Gives how many were chosen. */
export async function takeFromGallery(
  device: Device,
  limit: number,
  keep: (photo: FileContent) => unknown,
): Promise<number> {
  const picked = await device.images.pick(limit);
  const faults: unknown[] = [];
  for (const one of picked) {
    try {
      await keep(await photoFrom(device, one));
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
    ? { name, ...(await photoFrom(device, { uri })) }
    : { name, mime, bytes: await device.files.readUri(uri) };
}
