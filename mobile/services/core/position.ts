import type { Point } from '@shelfround/domain';
import { createStore } from 'zustand/vanilla';
import type { Fix, Locator } from '../device/location';

const FIX_TIMEOUT_MS = 10_000;
const FRESH_MS = 2 * 60_000;
/** About one visit: the fix taken at check-in still tells where its documents were made. */
const RECENT_MS = 30 * 60_000;

/** The latest fix that any screen asked for. Nothing asks in the background. */
export const lastFix = createStore<{ fix: Fix | null }>(() => ({ fix: null }));

function ifYoungerThan(ageMs: number, fix: Fix | null): Fix | null {
  return fix && Math.abs(Date.now() - fix.takenAt) <= ageMs ? fix : null;
}

/** Null if location is not allowed, or no fresh fix comes within ten seconds. */
export async function freshFix(locator: Locator, mayPrompt = false): Promise<Fix | null> {
  if (!(await locator.isAllowed())) return null;
  const fix = await new Promise<Fix | null>((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
    void locator
      .current({ mayPrompt })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
  if (fix) lastFix.setState({ fix });
  return ifYoungerThan(FRESH_MS, fix);
}

/** Like `freshFix`, after a tap that needs a position: it asks the user for whatever it lacks. */
export async function askForFix(locator: Locator): Promise<Fix | null> {
  await locator.askPermission();
  return freshFix(locator, true);
}

/** Where a document is being made, without waiting for a fix. */
export function currentPlace(): Point | { lat: null; lng: null } {
  const fix = ifYoungerThan(RECENT_MS, lastFix.getState().fix);
  return fix ? { lat: fix.lat, lng: fix.lng } : { lat: null, lng: null };
}
