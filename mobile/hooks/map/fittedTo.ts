import { centreOf, RADIANS_PER_DEGREE, type Bounds } from '@shelfround/domain';

/** About what a map of this size shows when it is asked to show `bounds`. */
export function fittedTo(size: { width: number; height: number }, bounds: Bounds): Bounds {
  const { lat, lng } = centreOf(bounds);
  const lngPerLat = size.width / size.height / Math.cos(lat * RADIANS_PER_DEGREE);
  const y = Math.max(bounds.north - lat, (bounds.east - lng) / lngPerLat);
  const x = y * lngPerLat;
  return { south: lat - y, west: lng - x, north: lat + y, east: lng + x };
}
