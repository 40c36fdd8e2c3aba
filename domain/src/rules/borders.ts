import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon, Territory } from '../models/territory.ts';
import type { Point } from './geography.ts';

type Rings = Extract<Polygon, { type: 'Polygon' }>['coordinates'];

/** Each separate piece of a border: its outline, then its holes. */
export function piecesOf(polygon: Polygon): Rings[] {
  return polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
}

export function joinPolygons(polygons: readonly Polygon[]): Polygon {
  const [first, second] = polygons;
  return first && !second
    ? first
    : { type: 'MultiPolygon', coordinates: polygons.flatMap(piecesOf) };
}

/** The territory whose border holds the point. Of several, the one deepest in the hierarchy. */
export function territoryAt<T extends Pick<Territory, 'polygon' | 'ancestorIds'>>(
  territories: readonly T[],
  { lat, lng }: Point,
): T | undefined {
  return territories
    .filter(({ polygon }) => polygon && booleanPointInPolygon([lng, lat], polygon))
    .sort((a, b) => b.ancestorIds.length - a.ancestorIds.length)[0];
}
