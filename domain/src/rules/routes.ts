import { distanceM, hasPin, type Point } from './geography.ts';

export type Place = { lat: number | null; lng: number | null };

/** The distance to each stop from the last known place before it. Null where either is unknown. */
export function legsM(stops: readonly Place[], start?: Point | null): (number | null)[] {
  let from = start;
  return stops.map((stop) => {
    if (!hasPin(stop)) return null;
    const leg = from ? distanceM(from, stop) : null;
    from = stop;
    return leg;
  });
}

export function routeLengthM(stops: readonly Place[], start?: Point | null): number {
  return legsM(stops, start).reduce<number>((sum, leg) => sum + (leg ?? 0), 0);
}
