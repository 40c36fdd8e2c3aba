import type { ImportKind, ImportOutline, ImportResult } from '@shelfround/domain';
import { useState } from 'react';
import { useDevice } from '@/context/device';
import { useSession } from '@/context/session';
import {
  outlineImport,
  previewImport,
  runImport,
  type ImportJob,
} from '@/services/entities/imports';

export type OpenFile = ImportJob & { outline: ImportOutline };

type Step =
  | { name: 'choose'; unread?: ImportJob }
  | { name: 'match'; job: OpenFile }
  | { name: 'preview' | 'done'; job: OpenFile; result: ImportResult };

export type Importer = {
  step: Step;
  /** Why the last request failed. The step stays as it was. */
  error: unknown;
  isBusy: boolean;
  pick(kind: ImportKind): Promise<void>;
  open(job: ImportJob): Promise<void>;
  match(job: OpenFile): void;
  preview(job: OpenFile): Promise<void>;
  apply(job: OpenFile): Promise<void>;
  restart(): void;
};

export function withOptions<Job extends ImportJob>(job: Job, changes: ImportJob['options']): Job {
  return { ...job, options: { ...job.options, ...changes } };
}

/** One file's way from the picker to the server. */
export function useImport(): Importer {
  const { api, sync } = useSession();
  const { pickFile } = useDevice();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const [error, setError] = useState<unknown>(null);
  const [isBusy, setIsBusy] = useState(false);

  function show(next: Step): void {
    setError(null);
    setStep(next);
  }

  async function advance(request: () => Promise<Step>): Promise<void> {
    if (isBusy) return;
    setError(null);
    setIsBusy(true);
    await request().then(setStep, setError);
    setIsBusy(false);
  }

  function open(job: ImportJob): Promise<void> {
    return advance(async () => {
      if (step.name === 'choose') setStep({ name: 'choose', unread: job });
      const outline = await outlineImport(api, job);
      return {
        name: 'match',
        job: withOptions({ ...job, outline }, { mapping: outline.mapping, sheet: outline.sheet }),
      };
    });
  }

  return {
    step,
    error,
    isBusy,
    open,
    async pick(kind) {
      const file = await pickFile();
      if (file) await open({ kind, file, options: {} });
    },
    match: (job) => show({ name: 'match', job }),
    preview: (job) =>
      advance(async () => ({ name: 'preview', job, result: await previewImport(api, job) })),
    apply: (job) =>
      advance(async () => {
        // Also after a failure: the server may have finished although its reply was lost.
        const result = await runImport(api, job).finally(() => sync.wake());
        return { name: 'done', job, result };
      }),
    restart: () => show({ name: 'choose' }),
  };
}
