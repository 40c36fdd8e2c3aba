import { MAX_PAGES_AHEAD, type PullPage } from '@shelfround/domain';
import { withQuery, type Api } from '../api';
import { TIMEOUT_MS, Unreachable } from '../http';
import type { Store } from '../store';
import { letLeave, within } from './waits';

type Pace = { limit: number; pagesAtOnce: number };

/** A tap waits behind at most one small page being applied. */
const USUAL: Pace = { limit: 250, pagesAtOnce: 4 };
/** Nobody can tap during the first sync. Memory sets the limit. */
const FIRST: Pace = { limit: 1500, pagesAtOnce: 4 };

type Request = { since: string | undefined; reply: Promise<PullPage> };

/** Gives the pages of one pull in order, while it fetches those that follow. */
export class PageFetcher {
  private coming: Request[] = [];
  /** The cursors from which the pages after those start. */
  private starts: string[] = [];
  private pace = USUAL;
  private pagesGiven = 0;
  private pagesInAll = 0;

  constructor(
    private readonly store: Store,
    private readonly api: Api,
  ) {}

  /** From 0 to 1 in a pull from the start. */
  get progress(): number | null {
    return this.pagesInAll ? Math.min(1, this.pagesGiven / this.pagesInAll) : null;
  }

  /** A push makes the pages that are on their way stale. */
  forget(): void {
    this.coming = [];
  }

  after(since: string | undefined, isFirstSync: boolean): Promise<PullPage> {
    if (this.coming.length === 0 || this.coming[0]?.since !== since) {
      this.pace = isFirstSync ? FIRST : USUAL;
      [this.coming, this.starts] = [[], []];
      this.request(since);
    }
    return this.take();
  }

  /** The page after the last one given, if it comes by the deadline and is of the same pull. */
  async sequel({ cursor, view, epoch }: PullPage, deadline: number): Promise<PullPage | undefined> {
    const [next] = this.coming;
    const wait = deadline - performance.now();
    if (next?.since !== cursor || wait <= 0) return undefined;
    const page = await within(wait, next.reply);
    return page?.view === view && page.epoch === epoch ? this.take() : undefined;
  }

  private async take(): Promise<PullPage> {
    const page = await (this.coming.shift() as Request).reply;
    if (page.pages) [this.pagesGiven, this.pagesInAll] = [0, page.pages];
    this.pagesGiven++;
    this.requestAfter(page);
    await letLeave(Promise.all(this.coming.map(({ reply }) => reply)));
    return page;
  }

  private requestAfter({ more, cursor, ahead = [] }: PullPage): void {
    if (more && this.coming.length + this.starts.length === 0) this.starts = [cursor, ...ahead];
    while (this.coming.length < this.pace.pagesAtOnce && this.starts.length > 1)
      this.request(this.starts.shift(), this.starts[0]);
    // The page with no end is asked for last: a record that changes meanwhile moves into it.
    if (this.coming.length === 0 && this.starts.length > 0) this.request(this.starts.shift());
  }

  private request(since: string | undefined, until?: string): void {
    const reply = this.fetch(since, until);
    // A failure shows when the page's turn comes.
    reply.catch(() => undefined);
    this.coming.push({ since, reply });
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
