import type { Bounds, Point } from '@shelfround/domain';
import Supercluster from 'supercluster';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 64;
/** Pins that still overlap this close share a building, and are listed instead of spread out. */
const CLOSEST_ZOOM = 17;
/** Fills a phone's width at the closest zoom or beyond. */
export const CLOSEST_SPAN = 0.002;

/** What one marker stands for. */
export type Spot<T> = { pin: T } | (Point & { clusterId: number; count: number });

type Level<T> = Supercluster<{ pin: T }>;

function clusterAt<T extends Point>(zoom: number, pins: readonly T[]): Level<T> {
  return new Supercluster<{ pin: T }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: zoom,
    // Clusters made of smaller ones come out more even.
    maxZoom: Math.min(zoom + 2, CLOSEST_ZOOM),
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** Groups pins so that the number of markers depends on the screen's size, not on the data's. */
export class PinIndex<T extends Point> {
  /** Each zoom is worked out when it is first shown: all at once take several times as long. */
  private readonly byZoom: Level<T>[] = [];
  private readonly byClusterId = new Map<number, Level<T>>();

  constructor(private readonly pins: readonly T[]) {}

  /** For a view `width` points wide. It reaches past the edges, so a short drag meets no blank. */
  spotsIn({ south, west, north, east }: Bounds, width: number): Spot<T>[] {
    const scale = (360 * width) / (TILE_SIZE * (east - west));
    const zoom = Math.min(Math.round(Math.log2(Math.max(1, scale))), CLOSEST_ZOOM);
    const level = (this.byZoom[zoom] ??= clusterAt(zoom, this.pins));
    const [x, y] = [(east - west) / 8, (north - south) / 8];
    return level
      .getClusters([west - x, south - y, east + x, north + y], zoom)
      .map(({ properties, geometry }) => {
        if (!('cluster' in properties)) return properties;
        const [lng, lat] = geometry.coordinates as [number, number];
        this.byClusterId.set(properties.cluster_id, level);
        return { lat, lng, clusterId: properties.cluster_id, count: properties.point_count };
      });
  }

  /**
   * What is left of a spot once the pins that are drawn apart, `apartCount` in all, are taken out.
   * A cluster much larger than that keeps its count, which spares going through its members.
   */
  without(spot: Spot<T>, isApart: (pin: T) => boolean, apartCount: number): Spot<T>[] {
    if ('pin' in spot) return isApart(spot.pin) ? [] : [spot];
    if (spot.count > apartCount * 10) return [spot];
    const left = this.pinsOf(spot.clusterId).filter((pin) => !isApart(pin));
    return left.length > 1 ? [{ ...spot, count: left.length }] : left.map((pin) => ({ pin }));
  }

  pinsOf(clusterId: number): T[] {
    const leaves = this.byClusterId.get(clusterId)?.getLeaves(clusterId, Infinity) ?? [];
    return leaves.map(({ properties }) => properties.pin);
  }

  canSpread(clusterId: number): boolean {
    const closest = clusterAt(CLOSEST_ZOOM, this.pinsOf(clusterId));
    return closest.getClusters([-180, -90, 180, 90], CLOSEST_ZOOM).length > 1;
  }
}
