import type { Product } from '@shelfround/domain';
import { useState } from 'react';
import { listOrderProducts } from '@/services/entities/orderProducts';
import { useList, type List } from '../core/useList';

export type PadView = 'assortment' | 'all' | 'order';

export type PadProducts = {
  list: List<Product>;
  view: PadView;
  /** Changes whenever the list should start from its top. */
  topKey: string;
  show(view: PadView, lines: readonly { productId: string }[]): void;
};

/** Which products the Order screen shows. They are first read before `isAssorted` is known. */
export function usePadProducts(
  customerId: string,
  isAssorted: boolean | undefined,
  onlyIds: string[] | undefined,
): PadProducts {
  // A line stepped down to 0 keeps its row, so that the rows below do not jump under the thumb.
  const [{ view, ids }, setShown] = useState<{ view: PadView; ids?: string[] }>({
    view: 'assortment',
  });
  if (view === 'assortment' && isAssorted === false) setShown({ view: 'all' });
  const list = useList(listOrderProducts, {
    customerId,
    prefersAssortment: view === 'assortment',
    ids: ids ?? onlyIds,
  });
  return {
    list,
    view,
    topKey: `${view} ${ids?.[0]}`,
    show(next, lines) {
      setShown({
        view: next,
        ids: next === 'order' ? [...new Set(lines.map(({ productId }) => productId))] : undefined,
      });
      list.setSearch('');
    },
  };
}
