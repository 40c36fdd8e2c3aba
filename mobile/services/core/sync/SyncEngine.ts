import { createStore } from 'zustand/vanilla';
import type { Api } from '../api';
import { transferFiles } from '../media/transfer';
import type { Store } from '../store';
import { PageFetcher } from './PageFetcher';
import { pruneHistory } from './prune';
import { pullPages } from './pull';
import { hasDueOps, pushQueue } from './push';

const RETRY_DELAYS_MS = [5_000, 30_000];
const LONGEST_DELAY_MS = 300_000;
const IDLE_DELAY_MS = 60_000;

export type SyncState = {
  isConnected: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed, if it did. */
  error: unknown;
  /** From 0 to 1 while a pull from the start is under way. */
  progress: number | null;
};

/** Decides when to sync. Pushes and pulls never overlap, so no pull is made while a sent op is unanswered. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({
    isConnected: true,
    isSyncing: false,
    error: null,
    progress: null,
  }));
  private running: Promise<void> | undefined;
  private transfer: Promise<void> | undefined;
  private interrupt: (() => void) | undefined;
  private isWantedAgain = false;
  private isAutomatic = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: Store,
    private readonly api: Api,
  ) {}

  /** From now on it syncs by itself. */
  start(): void {
    this.isAutomatic = true;
    this.wake();
  }

  async stop(): Promise<void> {
    this.isAutomatic = false;
    this.isWantedAgain = false;
    clearTimeout(this.timer);
    await Promise.allSettled([this.running, this.transfer]);
  }

  /** Something has changed (a write, signal, the foreground), so a wait is cut short and the backoff starts over. */
  wake(): void {
    if (this.isAutomatic) void this.syncNow();
  }

  setConnected(isConnected: boolean): void {
    this.state.setState({ isConnected });
    if (isConnected) this.wake();
  }

  /** Settles when the attempt is over. It never rejects: a failure is in `state`. */
  syncNow(): Promise<void> {
    this.failures = 0;
    return this.run();
  }

  private run(): Promise<void> {
    clearTimeout(this.timer);
    this.isWantedAgain = true;
    this.interrupt?.();
    this.running ??= this.repeatWhileWanted();
    return this.running;
  }

  private async repeatWhileWanted(): Promise<void> {
    this.state.setState({ isSyncing: true });
    let error: unknown = null;
    while (this.isWantedAgain) {
      this.isWantedAgain = false;
      error = await this.exchange().then(
        () => null,
        (reason: unknown) => reason,
      );
    }
    const delay = error ? (RETRY_DELAYS_MS[this.failures] ?? LONGEST_DELAY_MS) : IDLE_DELAY_MS;
    this.failures = error ? this.failures + 1 : 0;
    this.running = undefined;
    if (this.isAutomatic) this.timer = setTimeout(() => void this.run(), delay);
    this.state.setState({ isSyncing: false, error, progress: null });
  }

  private async exchange(): Promise<void> {
    const fetcher = new PageFetcher(this.store, this.api);
    for (let more = true; more;) {
      // Before each page, so that an order made during a long pull does not wait for its end.
      if (await pushQueue(this.store, this.api)) fetcher.forget();
      more = (await pullPages(this.store, fetcher)) || (await hasDueOps(this.store));
      if (fetcher.progress) this.state.setState({ progress: fetcher.progress });
    }
    await pruneHistory(this.store);
    if (!this.isWantedAgain) await this.exchangeFiles();
  }

  /** Files go after data. New work does not wait for them: the transfer carries on beside it. */
  private exchangeFiles(): Promise<void> {
    this.transfer ??= transferFiles(this.store, this.api).finally(
      () => (this.transfer = undefined),
    );
    return Promise.race([
      this.transfer,
      new Promise<void>((resolve) => (this.interrupt = resolve)),
    ]);
  }
}
