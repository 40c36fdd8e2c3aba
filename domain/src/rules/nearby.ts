import { distanceM, type Point } from './geography.ts';

/** No degree of latitude is shorter. */
const METRES_PER_DEGREE = 110_000;
const STRAY_SHARE = 0.05;
const NEVER_STRAY_M = 50_000;
const MOST_SAMPLED = 1000;

/** The pins within the radius: the preferred ones first, and each group nearest first. */
export function pinsInRange<T extends Point>(
  pins: readonly T[],
  position: Point,
  radiusM: number,
  isPreferred: (pin: T) => boolean,
): T[] {
  const reach = radiusM / METRES_PER_DEGREE;
  const away = (pin: T): number => distanceM(position, pin);
  return pins
    .filter((pin) => Math.abs(pin.lat - position.lat) <= reach && away(pin) <= radiusM)
    .sort((a, b) => Number(isPreferred(b)) - Number(isPreferred(a)) || away(a) - away(b));
}

function ranked(values: number[], rank: number): number {
  return new Float64Array(values).sort()[Math.floor(rank)] as number;
}

/** Leaves out the few points that lie far from all the rest, such as a mistyped pin. */
export function withoutStrays<T extends Point>(points: readonly T[]): readonly T[] {
  if (points.length < 3) return points;
  const step = Math.ceil(points.length / MOST_SAMPLED);
  const sample = points.filter((_, index) => index % step === 0);
  const count = sample.length;
  const median = (axis: keyof Point): number =>
    ranked(
      sample.map((point) => point[axis]),
      count / 2,
    );
  const middle = { lat: median('lat'), lng: median('lng') };
  const distances = sample.map((point) => distanceM(middle, point));
  const usualReach = ranked(distances, count - 1 - Math.max(1, count * STRAY_SHARE));
  const limit = Math.max(2 * usualReach, NEVER_STRAY_M);
  return points.filter((point) => distanceM(middle, point) <= limit);
}
