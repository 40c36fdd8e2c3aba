import * as z from 'zod';
import { id, latitude, longitude, maybe, recordFields, requiredText } from './fields.ts';

const position = z.tuple([longitude, latitude], z.number());
/** One that does not end where it starts is closed. */
const ring = z
  .array(position)
  .overwrite((corners) =>
    String(corners[0]) === String(corners.at(-1)) ? corners : [...corners, ...corners.slice(0, 1)],
  )
  .min(4);
const rings = z.array(ring).min(1);

export const polygonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
]);
export type Polygon = z.infer<typeof polygonSchema>;

export const territorySchema = z.object({
  ...recordFields,
  name: requiredText(200),
  code: maybe(requiredText(64)),
  parentId: maybe(id),
  /** Those above it, nearest first. The server keeps it, for phones that hold only their own part of the tree. */
  ancestorIds: z.array(id).default([]),
  polygon: maybe(polygonSchema),
});
export type Territory = z.infer<typeof territorySchema>;
