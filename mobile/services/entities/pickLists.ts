import {
  groupBy,
  pickLines,
  Refusal,
  sumByProduct,
  type PickLine,
  type StockLocation,
} from '@shelfround/domain';
import type { Store } from '../core/store';
import { listDueDeliveries } from './deliveries';
import { listLocations } from './locations';
import { withProducts, type WithProduct } from './products';
import { levelsByLocation } from './stock';
import { transferStock } from './stockSheets';

/** Its id is the driver's. */
export type PickList<Line = PickLine> = {
  id: string;
  driverName: string;
  stops: number;
  van: StockLocation | undefined;
  lines: Line[];
};

export type PickRequest = { day: string; warehouseId: string; driverId?: string };

/** One for each driver with deliveries due. Earlier stops count too, since the van must still carry them. */
export async function listPickLists(
  store: Store,
  { day, warehouseId, driverId }: PickRequest,
): Promise<PickList[]> {
  const due = groupBy(await listDueDeliveries(store, day, driverId), (stop) => stop.driverId);
  const vans = await listLocations(store, { kind: 'van' });
  const rounds = [...due].map(([id, stops]) => ({
    id,
    driverName: stops[0]?.driverName ?? '',
    stops: stops.length,
    van: vans.find(({ userId }) => userId === id),
    needs: sumByProduct(stops.flatMap(({ lines }) => lines)),
  }));
  const levels = await levelsByLocation(store, {
    ...Object.fromEntries(
      rounds.flatMap(({ van, needs }) => (van ? [[van.id, [...needs.keys()]]] : [])),
    ),
    [warehouseId]: [...new Set(rounds.flatMap(({ needs }) => [...needs.keys()]))],
  });
  const at = (locationId = ''): Map<string, number> => levels[locationId] ?? new Map();
  return rounds.map(({ needs, ...round }) => ({
    ...round,
    lines: pickLines(needs, at(round.van?.id), at(warehouseId)),
  }));
}

/** One driver's list, by product name. */
export async function findPickList(
  store: Store,
  request: Required<PickRequest>,
): Promise<PickList<WithProduct<PickLine>> | undefined> {
  const [list] = await listPickLists(store, request);
  if (!list) return undefined;
  const lines = await withProducts(store, list.lines);
  lines.sort((a, b) => (a.product?.name ?? '').localeCompare(b.product?.name ?? ''));
  return { ...list, lines };
}

export function hasLoad({ van, lines }: PickList): boolean {
  return Boolean(van) && lines.some(({ toLoad }) => toLoad > 0);
}

/** Loads what the list still lacks, so doing it twice loads nothing more. */
export function loadVan(store: Store, request: Required<PickRequest>): Promise<void> {
  return store.transaction(async (tx) => {
    const list = await findPickList(tx, request);
    if (!list?.van)
      throw new Refusal('no_van', 'This driver has no van. An admin can give them one.');
    const lines = list.lines
      .filter(({ toLoad }) => toLoad > 0)
      .map(({ productId, toLoad }) => ({ productId, qty: toLoad }));
    await transferStock(tx, request.warehouseId, list.van.id, lines);
  });
}
