export type Point = { lat: number; lng: number };
export type Bounds = { south: number; west: number; north: number; east: number };

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** 0,0 is what spreadsheets and broken receivers write for "unknown". */
export function hasPin<T extends { lat: number | null; lng: number | null }>(
  place: T,
): place is T & Point {
  return place.lat !== null && place.lng !== null && (place.lat !== 0 || place.lng !== 0);
}

/** By haversine. */
export function distanceM(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const sum = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(sum)));
}

export function centreOf({ south, west, north, east }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

function paddedRange(values: number[], leastSpan: number, limit: number): [number, number] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max((high - low) * 0.15, (leastSpan - (high - low)) / 2);
  return [Math.max(low - margin, -limit), Math.min(high + margin, limit)];
}

/** A view with a margin around the points, at least `leastSpan` degrees each way. With no points, the world. */
export function boundsAround(points: readonly Point[], leastSpan = 0.01): Bounds {
  const known = points.filter(hasPin);
  if (known.length === 0) return { south: -55, west: -130, north: 70, east: 150 };
  const [south, north] = paddedRange(
    known.map(({ lat }) => lat),
    leastSpan,
    85,
  );
  const [west, east] = paddedRange(
    known.map(({ lng }) => lng),
    leastSpan,
    180,
  );
  return { south, west, north, east };
}
