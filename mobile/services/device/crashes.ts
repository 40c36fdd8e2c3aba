/** Tells of each error that nothing caught. Gives a way to stop. */
export type WatchCrashes = (listener: (error: unknown) => Promise<void>) => () => void;

const SAVE_TIMEOUT_MS = 1000;

export const watchCrashes: WatchCrashes = (listener) => {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The usual handler ends the app, so the report is saved first.
    const timeout = new Promise((resolve) => setTimeout(resolve, SAVE_TIMEOUT_MS));
    void Promise.race([listener(error), timeout]).finally(() => usual(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(usual);
};
