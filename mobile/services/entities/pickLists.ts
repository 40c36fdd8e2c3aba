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
import { findVan } from './locations';
import { withProducts, type WithProduct } from './products';
import { levelsAt } from './stock';
import { transferStock } from './stockSheets';

/** Its id is the driver's. */
export type PickList = {
  id: string;
  driverName: string;
  stops: number;
  van: StockLocation | undefined;
  lines: WithProduct<PickLine>[];
};

export type PickRequest = { day: string; warehouseId: string; driverId?: string };

/** One for each driver with deliveries due. Earlier stops count too, since the van must still carry them. */
export async function listPickLists(
  store: Store,
  { day, warehouseId, driverId }: PickRequest,
): Promise<PickList[]> {
  const lists: PickList[] = [];
  for (const [id, stops] of groupBy(
    await listDueDeliveries(store, day, driverId),
    (stop) => stop.driverId,
  )) {
    const needs = sumByProduct(stops.flatMap(({ lines }) => lines));
    const van = await findVan(store, id);
    const levels = (locationId = ''): Promise<Map<string, number>> =>
      levelsAt(store, locationId, [...needs.keys()]);
    const lines = await withProducts(
      store,
      pickLines(needs, await levels(van?.id), await levels(warehouseId)),
    );
    lines.sort((a, b) => (a.product?.name ?? '').localeCompare(b.product?.name ?? ''));
    lists.push({ id, driverName: stops[0]?.driverName ?? '', stops: stops.length, van, lines });
  }
  return lists;
}

export function hasLoad({ van, lines }: PickList): boolean {
  return Boolean(van) && lines.some(({ toLoad }) => toLoad > 0);
}

/** Loads what the list still lacks, so doing it twice loads nothing more. */
export function loadVan(store: Store, request: Required<PickRequest>): Promise<void> {
  return store.transaction(async (tx) => {
    const [list] = await listPickLists(tx, request);
    if (!list?.van)
      throw new Refusal('no_van', 'This driver has no van. An admin can give them one.');
    const lines = list.lines
      .filter(({ toLoad }) => toLoad > 0)
      .map(({ productId, toLoad }) => ({ productId, qty: toLoad }));
    await transferStock(tx, request.warehouseId, list.van.id, lines);
  });
}
