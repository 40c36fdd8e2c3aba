import {
  IMPORT_LIMITS,
  MAX_IMPORT_BYTES,
  Refusal,
  type ImportKind,
  type ImportOptions,
  type ImportOutline,
  type ImportResult,
} from '@shelfround/domain';
import { t } from '@/locales';
import type { Api } from '../core/api';
import type { PickedFile } from '../device/filePicker';

/** Enough for the largest file over a slow connection. */
export const FILE_TIMEOUT_MS = 10 * 60_000;

export type ImportJob = { kind: ImportKind; file: PickedFile; options: Partial<ImportOptions> };

async function send<T>(api: Api, path: string, { file, options }: ImportJob): Promise<T> {
  if (file.content.size > MAX_IMPORT_BYTES)
    throw new Refusal('file_too_large', t('imports.tooLarge', IMPORT_LIMITS));

  const body = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value !== undefined)
      body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  body.append('file', file.content);
  return api.request({ method: 'POST', path, body, timeoutMs: FILE_TIMEOUT_MS });
}

export function outlineImport(api: Api, job: ImportJob): Promise<ImportOutline> {
  return send(api, `/imports/${job.kind}/outline`, job);
}

export function runImport(api: Api, job: ImportJob): Promise<ImportResult> {
  return send(api, `/imports/${job.kind}`, job);
}

export function previewImport(api: Api, job: ImportJob): Promise<ImportResult> {
  return runImport(api, { ...job, options: { ...job.options, dryRun: true } });
}
