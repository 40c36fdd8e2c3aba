import { MAX_PAGES_AHEAD, type PullPage } from '@shelfround/domain';
import { withQuery, type Api } from '../api';
import { TIMEOUT_MS, Unreachable } from '../http';
import type { Store } from '../store';
import { letLeave } from './letLeave';
import { lastSyncedAt } from './pullPosition';

type Pace = { limit: number; pagesAtOnce: number; pagesPerCommit: number };

/** A tap waits behind at most one small page being applied. */
const USUAL: Pace = { limit: 500, pagesAtOnce: 2, pagesPerCommit: 1 };
/** Nobody can tap during the first sync, and fewer commits make it quicker. Memory sets the limit. */
const FIRST: Pace = { limit: 1250, pagesAtOnce: 4, pagesPerCommit: 4 };
/** Ids are random, so each commit rewrites most of a table's id index. A large one must commit less often. */
const FIRST_LONG: Pace = { ...FIRST, limit: 5000 };
const LONG_AFTER_RECORDS = FIRST.limit * MAX_PAGES_AHEAD;

type Request = { since: string | undefined; reply: Promise<PullPage>; arrived?: PullPage };

export type Pages = [PullPage, ...PullPage[]];

/** Gives the pages of one pull in order, while it fetches those that follow. */
export class PageFetcher {
  private coming: Request[] = [];
  /** The cursors from which the pages after those start. */
  private starts: string[] = [];
  private pace = USUAL;
  /** Both count every page as full. */
  private recordsGiven = 0;
  private recordsInAll = 0;

  constructor(
    private readonly store: Store,
    private readonly api: Api,
  ) {}

  /** From 0 to 1 in a pull from the start. */
  get progress(): number | null {
    return this.recordsInAll ? Math.min(1, this.recordsGiven / this.recordsInAll) : null;
  }

  /** A push makes the pages that are on their way stale. */
  forget(): void {
    this.coming = [];
  }

  /** The page after a cursor, and those after it that are here in time to be saved with it. */
  async after(since: string | undefined): Promise<Pages> {
    if (this.coming.length === 0 || this.coming[0]?.since !== since) {
      this.pace = (await lastSyncedAt.get(this.store.db)) ? USUAL : FIRST;
      [this.coming, this.starts] = [[], []];
      this.request(since);
    }
    const pages = await this.take();
    this.requestAfter(pages.at(-1) as PullPage);
    await letLeave(Promise.all(this.coming.map(({ reply }) => reply)));
    return pages;
  }

  private async take(): Promise<Pages> {
    let last = await (this.coming.shift() as Request).reply;
    if (last.pages) [this.recordsGiven, this.recordsInAll] = [0, last.pages * this.pace.limit];
    const pages: Pages = [last];
    while (pages.length < this.pace.pagesPerCommit && this.hasSequel(last)) {
      last = this.coming.shift()?.arrived as PullPage;
      pages.push(last);
    }
    this.recordsGiven += pages.length * this.pace.limit;
    return pages;
  }

  private requestAfter(last: PullPage): void {
    if (last.more && this.coming.length + this.starts.length === 0)
      this.starts = [last.cursor, ...(last.ahead ?? [])];
    while (this.coming.length < this.pace.pagesAtOnce && this.starts.length > 1)
      this.request(this.starts.shift(), this.starts[0]);
    // The page with no end is asked for last: a record that changes meanwhile moves into it.
    if (this.coming.length > 0 || this.starts.length === 0) return;
    if (this.pace === FIRST && this.recordsGiven > LONG_AFTER_RECORDS) this.pace = FIRST_LONG;
    this.request(this.starts.shift());
  }

  private hasSequel({ cursor, view, epoch }: PullPage): boolean {
    const { since, arrived } = this.coming[0] ?? {};
    return since === cursor && arrived?.view === view && arrived.epoch === epoch;
  }

  private request(since: string | undefined, until?: string): void {
    const request: Request = { since, reply: this.fetch(since, until) };
    // A failure shows when the page's turn comes.
    request.reply.then((page) => (request.arrived = page)).catch(() => undefined);
    this.coming.push(request);
  }

  private async fetch(since: string | undefined, until: string | undefined): Promise<PullPage> {
    const { limit } = this.pace;
    const ahead = until ? undefined : MAX_PAGES_AHEAD;
    const sentAt = Date.now();
    const page = await this.api.request<PullPage>({
      method: 'GET',
      path: withQuery('/sync', { since, until, limit, ahead, format: 'tables' }),
      // These share the signal with others.
      timeoutMs: until ? 2 * TIMEOUT_MS : TIMEOUT_MS,
    });
    if (typeof page.cursor !== 'string' || !page.tables) throw new Unreachable('foreign');
    this.store.clock.measure(page.serverTime, sentAt);
    return page;
  }
}
