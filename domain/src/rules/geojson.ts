import * as z from 'zod';
import { MAX_NESTING } from '../models/sync.ts';
import { polygonSchema, type Polygon } from '../models/territory.ts';
import { joinPolygons, piecesOf } from './borders.ts';
import { groupBy } from './collections.ts';
import { Refusal } from './refusal.ts';
import { foldText } from './search.ts';

const MAX_BORDER_POINTS = 50_000;

export type Shape = { properties: Record<string, unknown>; polygon: Polygon };
export type NamedBorder = { name: string; polygon: Polygon };

/** Any GeoJSON object: a collection, a feature or a geometry. */
const nodeSchema = z.looseObject({
  type: z.string().catch(''),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

function unreadable(message: string): Refusal {
  return new Refusal('unreadable_geojson', message);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw unreadable('This is not a GeoJSON file: it is not valid JSON in UTF-8.');
  }
}

function polygonsIn(value: unknown, number: number, depth = 0): Polygon[] {
  if (depth > MAX_NESTING) throw unreadable(`Shape ${number} is nested too deeply.`);
  const node = nodeSchema.safeParse(value).data;
  if (node?.geometry) return polygonsIn(node.geometry, number, depth + 1);
  if (node?.geometries)
    return node.geometries.flatMap((part) => polygonsIn(part, number, depth + 1));
  if (!node || !/polygon/i.test(node.type)) return [];
  const polygon = polygonSchema.safeParse(node).data;
  if (polygon) return [polygon];
  throw unreadable(
    `Shape ${number} is not a valid polygon. It needs at least three corners, each as longitude then latitude in degrees (WGS 84).`,
  );
}

/** A file's areas. Points and lines are counted in `skipped`. */
export function readShapes(text: string): { shapes: Shape[]; skipped: number } {
  const root = parseJson(text);
  const features = Array.isArray(root)
    ? root
    : (nodeSchema.safeParse(root).data?.features ?? [root]);
  const shapes = features.flatMap((feature, index) => {
    const polygons = polygonsIn(feature, index + 1);
    if (polygons.length === 0) return [];
    return { properties: nodeSchema.parse(feature).properties, polygon: joinPolygons(polygons) };
  });
  if (shapes.length === 0) throw unreadable('This file has no GeoJSON polygons.');
  return { shapes, skipped: features.length - shapes.length };
}

/** All the shapes as one territory's border. */
export function borderOf(shapes: readonly Shape[]): Polygon {
  const polygon = joinPolygons(shapes.map((shape) => shape.polygon));
  if (piecesOf(polygon).flat(2).length <= MAX_BORDER_POINTS) return polygon;
  throw unreadable(`A border can have at most ${MAX_BORDER_POINTS} points. Simplify the file.`);
}

function nameOf({ properties }: Shape, number: number): string {
  const keys = Object.keys(properties).filter((key) => /name/i.test(key));
  const key = keys.find((one) => foldText(one.trim()) === 'name') ?? (keys.length === 1 && keys[0]);
  if (!key && keys.length > 1)
    throw unreadable(`The name could be ${keys.join(' or ')}. Call the right property "name".`);
  const value = key && properties[key];
  const name = typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
  if (!name) throw unreadable(`Shape ${number} has no "name" property.`);
  return name;
}

/** One border for each name. Shapes that share a name are pieces of one territory. */
export function nameBorders(shapes: readonly Shape[]): NamedBorder[] {
  const named = shapes.map((shape, index) => ({ ...shape, name: nameOf(shape, index + 1) }));
  return [...groupBy(named, ({ name }) => foldText(name)).values()].map((pieces) => ({
    name: pieces[0]?.name ?? '',
    polygon: borderOf(pieces),
  }));
}
