import { groupBy, type Bounds, type Point } from '@shelfround/domain';
import Supercluster from 'supercluster';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 64;
/** The pins in a square this many points wide are clustered as one, which spares most of the work. */
const SQUARE_SIZE = 8;
/** Pins that still overlap this close share a building, and are listed instead of spread out. */
const CLOSEST_ZOOM = 17;
/** Fills a phone's width at the closest zoom or beyond. */
export const CLOSEST_SPAN = 0.002;

/** What one marker stands for. A cluster's `pins` stay the same array at its zoom. */
export type Spot<T> = { pin: T } | (Point & { pins: T[]; count: number });

/** Its place weighs each square by its pins. The library's own would count each square once. */
type Group<T> = Point & { pins: T[] };
type Level<T> = Supercluster<Group<T>, Group<T>>;

function absorb<T>(group: Group<T>, part: Group<T>): void {
  group.pins = group.pins.concat(part.pins);
  const weight = part.pins.length / group.pins.length;
  group.lat += (part.lat - group.lat) * weight;
  group.lng += (part.lng - group.lng) * weight;
}

function clusterAt<T extends Point>(zoom: number, pins: readonly T[]): Level<T> {
  const squaresAround = (TILE_SIZE * 2 ** zoom) / SQUARE_SIZE;
  const squareOf = (degrees: number): number => Math.floor((degrees * squaresAround) / 360);
  const squares = groupBy(pins, (pin) => squareOf(pin.lat) * 2 * squaresAround + squareOf(pin.lng));
  return new Supercluster<Group<T>, Group<T>>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: zoom,
    // Clusters made of smaller ones come out more even.
    maxZoom: Math.min(zoom + 2, CLOSEST_ZOOM),
    reduce: absorb,
  }).load(
    [...squares.values()].map((square) => {
      const { lat, lng } = square[0] as T;
      return {
        type: 'Feature',
        properties: { lat, lng, pins: square },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      };
    }),
  );
}

/** Whether a closer view would draw them apart. */
export function canSpread(pins: readonly Point[]): boolean {
  return clusterAt(CLOSEST_ZOOM, pins).getClusters([-180, -90, 180, 90], CLOSEST_ZOOM).length > 1;
}

/**
 * What is left of a spot once the pins that are drawn apart are taken out.
 * A cluster much larger than those keeps its count, which spares going through its members.
 */
export function spotWithout<T extends { id: string }>(
  spot: Spot<T>,
  apartIds: ReadonlySet<string>,
): Spot<T>[] {
  if ('pin' in spot) return apartIds.has(spot.pin.id) ? [] : [spot];
  if (spot.count > apartIds.size * 10) return [spot];
  const left = spot.pins.filter(({ id }) => !apartIds.has(id));
  return left.length > 1 ? [{ ...spot, count: left.length }] : left.map((pin) => ({ pin }));
}

/** Groups pins so that the number of markers depends on the screen's size, not on the data's. */
export class PinIndex<T extends Point> {
  /** Each zoom is worked out when it is first shown: all at once take several times as long. */
  private readonly byZoom: Level<T>[] = [];

  constructor(private readonly pins: readonly T[]) {}

  /** For a view `width` points wide. It reaches past the edges, so a short drag meets no blank. */
  spotsIn({ south, west, north, east }: Bounds, width: number): Spot<T>[] {
    const scale = (360 * width) / (TILE_SIZE * (east - west));
    const zoom = Math.min(Math.round(Math.log2(Math.max(1, scale))), CLOSEST_ZOOM);
    const level = (this.byZoom[zoom] ??= clusterAt(zoom, this.pins));
    const [x, y] = [(east - west) / 8, (north - south) / 8];
    return level
      .getClusters([west - x, south - y, east + x, north + y], zoom)
      .map(({ properties: { lat, lng, pins } }) =>
        pins.length > 1 ? { lat, lng, pins, count: pins.length } : { pin: pins[0] as T },
      );
  }
}
