/** How long a code must be out of view before it counts again. */
const PAUSE_MS = 1500;

/** A camera reports a code in every frame that shows it. This lets one through for each scan. */
export function createScanGate(): (code: string | undefined, now: number) => code is string {
  const lastSeen = new Map<string, number>();
  return (code, now): code is string => {
    if (!code) return false;
    const isNew = now - (lastSeen.get(code) ?? -Infinity) > PAUSE_MS;
    lastSeen.set(code, now);
    return isNew;
  };
}
