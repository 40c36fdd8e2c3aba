import type { WatchCrashes } from '@/services/device/crashes';

export const watchCrashes: WatchCrashes = (listener) => {
  const onError = (event: ErrorEvent): void => void listener(event.error);
  addEventListener('error', onError);
  return () => removeEventListener('error', onError);
};
