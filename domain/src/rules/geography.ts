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

function padded(low: number, high: number, leastSpan: number, limit: number): [number, number] {
  const margin = Math.max((high - low) * 0.15, (leastSpan - (high - low)) / 2);
  return [Math.max(low - margin, -limit), Math.min(high + margin, limit)];
}

/** A view with a margin around the points, at least `leastSpan` degrees each way. With no points, the world. */
export function boundsAround(points: readonly Point[], leastSpan = 0.01): Bounds {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  points.forEach((point) => {
    if (!hasPin(point)) return;
    if (point.lat < south) south = point.lat;
    if (point.lat > north) north = point.lat;
    if (point.lng < west) west = point.lng;
    if (point.lng > east) east = point.lng;
  });
  if (south > north) return { south: -55, west: -130, north: 70, east: 150 };
  [south, north] = padded(south, north, leastSpan, 85);
  [west, east] = padded(west, east, leastSpan, 180);
  return { south, west, north, east };
}
