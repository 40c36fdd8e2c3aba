import type { Attachment } from '../models/attachment.ts';
import type { User } from '../models/user.ts';
import { isOffice } from './access.ts';
import { Refusal } from './refusal.ts';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
const PHOTO_SIDE = 1600;

const OPEN_XML = 'application/vnd.openxmlformats-officedocument';

/** The files that can be attached, by extension. None of them runs a script in a browser. */
const FILE_TYPES = [
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['heic', 'image/heic'],
  ['pdf', 'application/pdf'],
  ['docx', `${OPEN_XML}.wordprocessingml.document`],
  ['xlsx', `${OPEN_XML}.spreadsheetml.sheet`],
  ['pptx', `${OPEN_XML}.presentationml.presentation`],
  ['csv', 'text/csv'],
  ['txt', 'text/plain'],
] as const;

export function fileTooLarge(): Refusal {
  return new Refusal('file_too_large', 'This file is larger than 10 MB.', 413);
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw fileTooLarge();
  if (bytes === 0) throw new Refusal('file_empty', 'This file is empty.', 400);
}

/** Refuses a type that cannot be attached. */
export function extensionOf(mime: string): string {
  const known = FILE_TYPES.find(([, type]) => type === mime);
  if (known) return known[0];
  throw new Refusal(
    'file_type',
    'Only photos and PDF, Word, Excel, PowerPoint, CSV or text files can be attached.',
    415,
  );
}

/** File providers label a type in many ways, so its name is the better guide. */
export function mimeOfFile({ name, mime }: { name: string; mime: string }): string {
  const lowered = name.toLowerCase();
  return FILE_TYPES.find(([extension]) => lowered.endsWith(`.${extension}`))?.[1] ?? mime;
}

export function isImage(mime: string): boolean {
  return mime.startsWith('image/');
}

export type Size = { width: number; height: number };

/** The largest size of the same shape that fits in `room`. */
export function fitWithin({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A photo is kept with a long side of 1,600 px, and never enlarged. */
export function keptPhotoSize({ width, height }: Size): Size {
  const side = Math.min(PHOTO_SIDE, Math.max(width, height));
  return fitWithin({ width, height }, { width: side, height: side });
}

/** A delivery's signature is its proof, so it stays. */
export function mayRemoveAttachment(
  user: Pick<User, 'id' | 'role'>,
  { ownerType, userId }: Pick<Attachment, 'ownerType' | 'userId'>,
): boolean {
  return ownerType !== 'delivery' && (userId === user.id || isOffice(user));
}
