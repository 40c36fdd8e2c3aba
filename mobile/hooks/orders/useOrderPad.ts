import { MAX_QUANTITY, type OrderLine, type Product, type Suggestion } from '@shelfround/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { checkListed, listOrderProducts, type OrderAids } from '@/services/entities/orderProducts';
import { useList, type List } from '../core/useList';
import { useProductScanner, type ProductScanning } from '../scanning/useProductScanner';
import type { DraftEditor } from './useOrderDraft';

export type PadView = 'assortment' | 'all' | 'order';

export type OrderPad = {
  list: List<Product>;
  view: PadView;
  /** Changes whenever the list should start from its top. */
  topKey: string;
  show(view: PadView): void;
  scanner: ProductScanning;
  aids: OrderAids | undefined;
  /** The aid that filled the order. */
  filledBy: 'repeat' | 'suggest' | undefined;
  fill(aid: 'repeat' | 'suggest'): void;
  reasonFor(productId: string): string | undefined;
};

/** Which products the Order screen shows, and the quick ways to fill it. */
export function useOrderPad(
  draft: DraftEditor,
  aids: OrderAids | undefined,
  firstView: PadView,
  onlyIds?: string[],
): OrderPad {
  const { t } = useTranslation();
  const { store } = useSession();
  const { customerId } = draft;
  // A line stepped down to 0 keeps its row, so that the rows below do not jump under the thumb.
  const [{ view, ids }, setShown] = useState<{ view: PadView; ids?: string[] }>({
    view: firstView,
  });
  const [filledBy, setFilledBy] = useState<OrderPad['filledBy']>();
  const [suggested, setSuggested] = useState<Suggestion[]>([]);
  const list = useList(listOrderProducts, {
    customerId,
    onlyAssortment: view === 'assortment',
    ids: ids ?? onlyIds,
  });

  function show(next: PadView, lines: readonly Pick<OrderLine, 'productId'>[] = draft.lines): void {
    setShown({
      view: next,
      ids: next === 'order' ? [...new Set(lines.map(({ productId }) => productId))] : undefined,
    });
    list.setSearch('');
  }

  const scanner = useProductScanner(async ({ id: productId, name, price }) => {
    await checkListed(store, customerId, [{ productId }]);
    const qty = Math.min(draft.quantityOf(productId) + 1, MAX_QUANTITY);
    show('order', [{ productId }, ...draft.setLines([{ productId, qty, price }])]);
    return t('orders.scanned', { qty, name });
  });

  return {
    list,
    view,
    topKey: `${view} ${ids?.[0]}`,
    show: (next) => show(next),
    scanner,
    aids,
    filledBy,
    fill(aid) {
      if (!aids) return;
      // What the rep has already entered stands.
      const isNew = ({ productId }: OrderLine): boolean => draft.quantityOf(productId) === 0;
      if (aid === 'suggest') setSuggested(aids.suggestions);
      setFilledBy(aid);
      show(
        'order',
        draft.setLines((aid === 'repeat' ? aids.lastOrder : aids.suggestions).filter(isNew)),
      );
    },
    reasonFor(productId) {
      const suggestion = suggested.find((one) => one.productId === productId);
      if (!suggestion) return undefined;
      return suggestion.isMissing
        ? t('orders.foundMissing')
        : t('orders.usual', { times: suggestion.times, count: suggestion.outOf });
    },
  };
}
