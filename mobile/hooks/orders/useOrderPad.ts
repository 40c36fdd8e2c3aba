import { MAX_QUANTITY, type OrderLine, type Suggestion } from '@shelfround/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { checkListed, type OrderAids } from '@/services/entities/orderProducts';
import { useProductScanner, type ProductScanning } from '../scanning/useProductScanner';
import type { DraftEditor } from './useOrderDraft';
import type { PadProducts } from './usePadProducts';

export type OrderPad = {
  scanner: ProductScanning;
  aids: OrderAids;
  /** The aid that filled the order. */
  filledBy: 'repeat' | 'suggest' | undefined;
  fill(aid: 'repeat' | 'suggest'): void;
  reasonFor(productId: string): string | undefined;
};

/** The quick ways to fill an order. */
export function useOrderPad(draft: DraftEditor, aids: OrderAids, { show }: PadProducts): OrderPad {
  const { t } = useTranslation();
  const { store } = useSession();
  const [filledBy, setFilledBy] = useState<OrderPad['filledBy']>();
  const [suggested, setSuggested] = useState<Suggestion[]>([]);

  const scanner = useProductScanner(async ({ id: productId, name, price }) => {
    await checkListed(store, draft.customerId, [{ productId }]);
    const qty = Math.min(draft.quantityOf(productId) + 1, MAX_QUANTITY);
    show('order', [{ productId }, ...draft.setLines([{ productId, qty, price }])]);
    return t('orders.scanned', { qty, name });
  });

  return {
    scanner,
    aids,
    filledBy,
    fill(aid) {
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
