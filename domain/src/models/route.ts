import * as z from 'zod';
import { latitude, longitude } from './fields.ts';

export const MAX_ROUTE_STOPS = 250;

const point = z.object({ lat: latitude, lng: longitude });

export const routeRequestSchema = z.object({
  start: point.nullish(),
  end: point.nullish(),
  stops: z
    .array(point.extend({ id: z.string().min(1).max(100) }))
    .max(MAX_ROUTE_STOPS, `A route can have at most ${MAX_ROUTE_STOPS} stops`)
    .refine(
      (stops) => new Set(stops.map(({ id }) => id)).size === stops.length,
      'Each stop needs an id of its own',
    ),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;
export type RouteReply = { order: string[]; distanceM: number };
