import { useRef, useState } from 'react';
import { useNotices } from '@/context/notices';

const DOUBLE_TAP_MS = 400;

/** Runs a tap's action. If it is asynchronous, a double tap runs it once, and a failure is shown. */
export function usePress(action: (() => unknown) | undefined): { press(): void; isBusy: boolean } {
  const { notifyError } = useNotices();
  const [isBusy, setIsBusy] = useState(false);
  const isLocked = useRef(false);

  function press(): void {
    if (isLocked.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;

    isLocked.current = true;
    setIsBusy(true);
    const finished = result.catch(notifyError).finally(() => setIsBusy(false));
    const secondTapIsPast = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    void Promise.all([finished, secondTapIsPast]).then(() => (isLocked.current = false));
  }
  return { press, isBusy };
}
