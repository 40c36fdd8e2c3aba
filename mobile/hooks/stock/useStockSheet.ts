import type { Product } from '@shelfround/domain';
import { useCallback } from 'react';
import { useSession } from '@/context/session';
import { levelsAt, type StockLine } from '@/services/entities/stock';
import { getSheet, postSheet, saveSheet, type StockSheet } from '@/services/entities/stockSheets';
import { useSavedDraft, type DraftStorage } from '../core/useSavedDraft';

const STORAGE: DraftStorage<StockSheet> = { save: saveSheet, reload: getSheet };

export type SheetEditor = StockSheet & {
  /** Null leaves a product out. So does 0, except in a count. */
  enter(product: StockLine, qty: number | null): void;
  /** One more of a scanned product. Gives its new quantity. */
  addOne(product: Product): Promise<number>;
  post(details?: { reason?: string; to?: string }): Promise<void>;
};

export function useStockSheet(saved: StockSheet): SheetEditor {
  const { store } = useSession();
  const { draft, current, change, submit } = useSavedDraft(saved, STORAGE);

  const enter = useCallback(
    ({ id: productId, qty: book }: StockLine, qty: number | null) => {
      const { kind, lines } = current();
      const others = lines.filter((line) => line.productId !== productId);
      const isLeftOut = qty === null || (qty === 0 && kind !== 'count');
      change({
        lines: isLeftOut ? others : [...others, { productId, qty, book, at: store.clock.now() }],
      });
    },
    [change, current, store],
  );

  async function addOne(product: Product): Promise<number> {
    const book = (await levelsAt(store, saved.locationId, [product.id])).get(product.id) ?? 0;
    const qty = (current().lines.find(({ productId }) => productId === product.id)?.qty ?? 0) + 1;
    enter({ ...product, qty: book }, qty);
    return qty;
  }
  return {
    ...draft,
    enter,
    addOne,
    post: (details) => submit(() => postSheet(store, saved, details)),
  };
}
