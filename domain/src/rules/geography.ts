export type Point = { lat: number; lng: number };

/** 0,0 is what spreadsheets and broken receivers write for "unknown". */
export function hasPin<T extends { lat: number | null; lng: number | null }>(
  place: T,
): place is T & Point {
  return place.lat !== null && place.lng !== null && (place.lat !== 0 || place.lng !== 0);
}
