import { useCallback, useRef, useState } from 'react';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import type { Store } from '@/services/core/store';

export type SavedDraft<T> = {
  draft: T;
  /** As it stands this instant, which may be ahead of `draft`. */
  current(): T;
  change(fields: Partial<T>): void;
  /** Runs the work that uses the draft up. Unless that fails, later changes are ignored. */
  submit<Result>(work: () => Promise<Result>): Promise<Result>;
};

export type DraftStorage<T> = {
  save(store: Store, draft: T): Promise<void>;
  reload(store: Store, draft: T): Promise<T>;
};

/** Each change is drawn at once and saved behind it, so the draft survives a restart. */
export function useSavedDraft<T>(saved: T, storage: DraftStorage<T>): SavedDraft<T> {
  const { store } = useSession();
  const { notifyError } = useNotices();
  const [draft, setDraft] = useState(saved);
  const latest = useRef(saved);
  const isSubmitted = useRef(false);
  const current = useCallback(() => latest.current, []);

  const change = useCallback(
    (fields: Partial<T>) => {
      // Saved after Submit, a stray tap would bring the whole draft back.
      if (isSubmitted.current) return;
      const show = (next: T): void => setDraft((latest.current = next));
      show({ ...latest.current, ...fields });
      storage.save(store, latest.current).catch(async (error: unknown) => {
        // Submit sends what is saved, so the screen must not show anything else.
        notifyError(error);
        show(await storage.reload(store, latest.current));
      });
    },
    [store, storage, notifyError],
  );

  function submit<Result>(work: () => Promise<Result>): Promise<Result> {
    isSubmitted.current = true;
    return work().catch((error: unknown) => {
      isSubmitted.current = false;
      throw error;
    });
  }
  return { draft, current, change, submit };
}
