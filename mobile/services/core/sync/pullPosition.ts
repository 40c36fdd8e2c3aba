import { stateValue } from '../localState';
import type { Store } from '../store';

/** How far this phone has pulled, and under which view and epoch. */
export type PullPosition = { cursor?: string; view?: string; epoch?: string; pulledAt?: string };

export const pullPosition = stateValue<PullPosition>('pullPosition', {});

/** When a pull last reached the end. Null until the first sync is complete. */
export const lastSyncedAt = stateValue<string | null>('lastSyncedAt', null);

export function getLastSync({ db }: Store): Promise<string | null> {
  return lastSyncedAt.get(db);
}
