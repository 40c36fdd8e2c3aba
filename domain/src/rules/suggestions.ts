import type { OrderLine } from '../models/order.ts';
import { groupBy } from './collections.ts';

/** How many of a store's latest orders tell what it usually takes. */
export const ORDERS_CONSIDERED = 6;

export type Suggestion = {
  productId: string;
  qty: number;
  isMissing: boolean;
  /** It was in `times` of the last `outOf` orders. */
  times: number;
  outOf: number;
};

/** The lower middle, so that one promotion does not set the usual quantity. */
function median(values: number[]): number | undefined {
  return values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

/** The products missing from the shelf, then those in at least half of the latest orders. */
export function suggestOrder(
  latestOrders: readonly { lines: readonly OrderLine[] }[],
  missingProductIds: readonly string[],
): Suggestion[] {
  const ordered = groupBy(
    latestOrders.flatMap(({ lines }) => lines),
    ({ productId }) => productId,
  );
  const outOf = latestOrders.length;
  return [...new Set([...missingProductIds, ...ordered.keys()])]
    .map((productId) => {
      const quantities = (ordered.get(productId) ?? []).map(({ qty }) => qty);
      return {
        productId,
        qty: median(quantities) ?? 1,
        isMissing: missingProductIds.includes(productId),
        times: Math.min(quantities.length, outOf),
        outOf,
      };
    })
    .filter(({ isMissing, times }) => isMissing || times * 2 >= outOf);
}
