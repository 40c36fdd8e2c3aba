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

/** Groups pins so that the number of markers depends on the screen's size, not on the data's. */
export class PinIndex<T extends Point> {
  private readonly clusters: Supercluster<{ pin: T }>;

  constructor(pins: readonly T[]) {
    this.clusters = new Supercluster<{ pin: T }>({
      extent: TILE_SIZE,
      radius: CLUSTER_RADIUS,
      maxZoom: CLOSEST_ZOOM,
    }).load(
      pins.map((pin) => ({
        type: 'Feature',
        properties: { pin },
        geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      })),
    );
  }

  /** For a view `width` points wide. It reaches past the edges, so a short drag meets no blank. */
  spotsIn({ south, west, north, east }: Bounds, width: number): Spot<T>[] {
    const zoom = Math.round(Math.log2((360 * width) / (TILE_SIZE * (east - west))));
    const [x, y] = [(east - west) / 8, (north - south) / 8];
    return this.clusters
      .getClusters([west - x, south - y, east + x, north + y], Math.min(zoom, CLOSEST_ZOOM))
      .map(({ properties, geometry }) => {
        if (!('cluster' in properties)) return properties;
        const [lng, lat] = geometry.coordinates as [number, number];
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
    return this.clusters.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pin);
  }

  canSpread(clusterId: number): boolean {
    return this.clusters.getClusterExpansionZoom(clusterId) <= CLOSEST_ZOOM;
  }
}
