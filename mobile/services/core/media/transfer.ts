import { MAX_FILE_BYTES, Refusal } from '@shelfround/domain';
import dayjs from 'dayjs';
import { and, eq, inArray, lt, not, notInArray, sql, type SQL } from 'drizzle-orm';
import { t } from '@/locales';
import type { OpenFile } from '../../device/files';
import { attachments, heldFiles, type HeldFile } from '../../tables/attachments';
import { planograms } from '../../tables/planograms';
import { outbox } from '../../tables/sync';
import type { Api } from '../api';
import type { Db } from '../database';
import { describeRefusal } from '../errors';
import { isVerdict, Unreachable } from '../http';
import { IS_UNSENT } from '../outbox/status';
import type { Store } from '../store';
import { holdFile, IS_FILE_UNSENT, markFile, openHeldFile, type FileContent } from './heldFiles';

const KEPT_DAYS = 7;

/** Planogram images must open with no signal, so every phone fetches and keeps them. */
const IS_NEEDED_OFFLINE = and(
  sql`${attachments.id} IN (SELECT ${planograms.imageId} FROM ${planograms} WHERE NOT ${planograms.deleted})`,
  eq(attachments.uploaded, true),
  eq(attachments.deleted, false),
);

/** Leaves time for 10 kB a second. */
function timeoutFor(bytes: number): number {
  return 45_000 + bytes / 10;
}

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && isVerdict(error.status);
}

async function readFile(response: Response): Promise<FileContent> {
  // A shop's Wi-Fi portal answers with a page of its own.
  if (!response.headers.get('content-disposition')) throw new Unreachable('foreign');
  const [mime = ''] = (response.headers.get('content-type') ?? '').split(';');
  return { mime, bytes: new Uint8Array(await response.arrayBuffer()) };
}

async function download(store: Store, api: Api, id: string): Promise<void> {
  const content = await api.request({
    method: 'GET',
    path: `/media/${id}`,
    timeoutMs: timeoutFor(MAX_FILE_BYTES / 10),
    read: readFile,
  });
  await holdFile(store, content, { id, status: 'downloaded', label: '' });
}

/** An attachment's file: this phone's copy, or else the server's. */
export async function openFile(store: Store, api: Api, id: string): Promise<OpenFile | null> {
  const held = await openHeldFile(store, id);
  if (held) return held;
  await download(store, api, id);
  return openHeldFile(store, id);
}

async function upload(store: Store, api: Api, { id, fileName }: HeldFile): Promise<void> {
  const file = await store.files.open(fileName);
  if (!file) return markFile(store, id, 'failed', t('media.fileGone'));
  const body = new FormData();
  body.append('attachmentId', id);
  body.append('file', file.content);
  try {
    const { storageKey } = await api.request<{ storageKey?: string }>({
      method: 'POST',
      path: '/media',
      body,
      timeoutMs: timeoutFor(file.content.size),
    });
    if (!storageKey) throw new Unreachable('foreign');
    await markFile(store, id, 'uploaded');
  } catch (error) {
    if (!isFinal(error)) throw error;
    await markFile(store, id, 'failed', describeRefusal(error));
  }
}

/** A file waits for its attachment's op. */
function isDue(db: Db): SQL | undefined {
  const unsent = db.select({ id: outbox.recordId }).from(outbox).where(IS_UNSENT);
  return and(eq(heldFiles.status, 'queued'), notInArray(heldFiles.id, unsent));
}

async function prune(store: Store): Promise<void> {
  const { db, clock, files } = store;
  const needed = db.select({ id: attachments.id }).from(attachments).where(IS_NEEDED_OFFLINE);
  const isOld = and(
    not(IS_FILE_UNSENT),
    lt(heldFiles.changedAt, dayjs(clock.now()).subtract(KEPT_DAYS, 'day').toISOString()),
    notInArray(heldFiles.id, needed),
  );
  for (const { id, fileName } of await db.select().from(heldFiles).where(isOld)) {
    await files.remove(fileName);
    await store.transaction(async (tx) => tx.db.delete(heldFiles).where(eq(heldFiles.id, id)));
  }
}

/** Sends this phone's files and fetches those that it needs. A file that is refused holds up no other. */
export async function transferFiles(store: Store, api: Api): Promise<void> {
  const { db } = store;
  const isHeld = inArray(attachments.id, db.select({ id: heldFiles.id }).from(heldFiles));
  const refusedIds: string[] = [];
  await prune(store);
  for (;;) {
    const next = db.select().from(heldFiles).where(isDue(db)).orderBy(heldFiles.changedAt);
    const [due] = await next.limit(1);
    if (due) {
      await upload(store, api, due);
      continue;
    }
    const [wanted] = await db
      .select({ id: attachments.id })
      .from(attachments)
      .where(and(IS_NEEDED_OFFLINE, not(isHeld), notInArray(attachments.id, refusedIds)))
      .limit(1);
    if (!wanted) return;
    await download(store, api, wanted.id).catch((error: unknown) => {
      if (!isFinal(error)) throw error;
      refusedIds.push(wanted.id);
    });
  }
}
