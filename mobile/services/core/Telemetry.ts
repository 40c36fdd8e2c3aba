import {
  MAX_FRAMES,
  MAX_TELEMETRY_COUNTS,
  telemetryCountSchema,
  type TelemetryCount,
} from '@shelfround/domain';
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../device/preferences';
import type { Api } from './api';

const QUEUE_KEY = 'telemetry';
const SEND_EVERY_MS = 60 * 60_000;
const FRAME = /^\s*at (?:async |new )?(?:([\w$.<>]{1,60}) .*\()?.*:(\d{1,9}):(\d{1,9})\)?$/gm;

type Happening = Pick<TelemetryCount, 'error' | 'frames'>;

/** An error's class and where in the code it arose. Its message may quote a user's text, so it is left out. */
export function anonymise(thrown: unknown): Happening {
  const { name = '', message = '', stack = '' } = thrown instanceof Error ? thrown : {};
  const frames = [...stack.replace(message, '').matchAll(FRAME)].map(
    ([, where = '', line, column]) => `${where}:${line}:${column}`,
  );
  return {
    error: telemetryCountSchema.shape.error.safeParse(name).data || 'Error',
    frames: frames.slice(0, MAX_FRAMES),
  };
}

function keyOf({ count: _, ...what }: TelemetryCount): string {
  return JSON.stringify(what);
}

/** Counts of screens opened and of crashes. They wait in the preferences, which outlive a broken database. */
export class Telemetry {
  private readonly turn = new Mutex();
  private readonly sending = new Mutex();
  private screen = '';
  private sentAt = 0;

  constructor(private readonly preferences: KeyValueStore) {}

  async noteScreen(screen: string): Promise<void> {
    if (screen === this.screen) return;
    this.screen = screen;
    await this.count({ error: '', frames: [] });
  }

  noteCrash(thrown: unknown): Promise<void> {
    this.sentAt = 0;
    return this.count(anonymise(thrown));
  }

  /** At most hourly, unless there has been a crash. What the server does not take is kept. */
  async send(api: Api, app: { appVersion: string; platform: string }): Promise<void> {
    if (this.sending.isLocked() || Date.now() - this.sentAt < SEND_EVERY_MS) return;
    this.sentAt = Date.now();
    await this.sending
      .runExclusive(async () => {
        // The queue stays free during the request: a crash has only a second to be saved.
        const counts = await this.turn.runExclusive(() => this.readQueue());
        if (counts.length === 0) return;
        await api.post('/telemetry', { ...app, counts });
        await this.subtract(counts);
      })
      .catch(() => (this.sentAt = 0));
  }

  private subtract(sent: TelemetryCount[]): Promise<void> {
    const taken = new Map(sent.map((one) => [keyOf(one), one.count]));
    return this.changeQueue((counts) =>
      counts
        .map((one) => ({ ...one, count: one.count - (taken.get(keyOf(one)) ?? 0) }))
        .filter(({ count }) => count > 0),
    );
  }

  private count(happening: Happening): Promise<void> {
    const added = {
      ...happening,
      day: new Date().toISOString().slice(0, 10),
      screen: this.screen,
      count: 1,
    };
    const isSame = (other: TelemetryCount): boolean => keyOf(other) === keyOf(added);
    return this.changeQueue((counts) => {
      const count = (counts.find(isSame)?.count ?? 0) + 1;
      return [...counts.filter((other) => !isSame(other)), { ...added, count }].slice(
        -MAX_TELEMETRY_COUNTS,
      );
    });
  }

  private async readQueue(): Promise<TelemetryCount[]> {
    return JSON.parse((await this.preferences.getItem(QUEUE_KEY)) ?? '[]') as TelemetryCount[];
  }

  /** Never rejects: telemetry must not get in the way of work. */
  private changeQueue(change: (counts: TelemetryCount[]) => TelemetryCount[]): Promise<void> {
    return this.turn
      .runExclusive(async () => {
        const counts = await this.readQueue();
        await this.preferences.setItem(QUEUE_KEY, JSON.stringify(change(counts)));
      })
      .catch(() => undefined);
  }
}
