import {
  creditExcess,
  linesTotal,
  withLine,
  type Order,
  type OrderLine,
  type Product,
} from '@shelfround/domain';
import { useCallback } from 'react';
import { useProfile, useSession } from '@/context/session';
import { getCustomerProfile } from '@/services/entities/customers';
import { getDraft, saveDraft, submitDraft } from '@/services/entities/orderDrafts';
import type { OrderDraft } from '@/services/tables/orders';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSavedDraft, type DraftStorage } from '../core/useSavedDraft';

export type DraftEditor = OrderDraft & {
  total: number;
  overCredit: number;
  /** As it stands this instant, which may be ahead of `lines`. */
  quantityOf(productId: string): number;
  /** Gives all the lines as they then stand. */
  setLines(lines: readonly OrderLine[]): OrderLine[];
  setQuantity(product: Product, qty: number): void;
  change(fields: Partial<OrderDraft>): void;
  submit(fromVan: boolean): Promise<Order>;
};

const STORAGE: DraftStorage<OrderDraft> = {
  save: saveDraft,
  reload: (store, { customerId }) => getDraft(store, customerId),
};

export function useOrderDraft(saved: OrderDraft): DraftEditor {
  const { store } = useSession();
  const { company } = useProfile();
  const customer = useLocalQuery(getCustomerProfile, saved.customerId).data;
  const { draft, current, change, submit } = useSavedDraft(saved, STORAGE);
  const setLines = useCallback(
    (lines: readonly OrderLine[]) => {
      change({
        lines: lines.reduce(
          (all, { productId, qty, price }) => withLine(all, { productId, qty, price }),
          current().lines,
        ),
      });
      return current().lines;
    },
    [change, current],
  );
  const setQuantity = useCallback(
    ({ id, price }: Product, qty: number) => void setLines([{ productId: id, price, qty }]),
    [setLines],
  );
  const quantityOf = (id: string): number =>
    current().lines.find(({ productId }) => productId === id)?.qty ?? 0;

  const total = linesTotal(draft.lines, company.digits);
  const overCredit =
    customer && total > 0 ? creditExcess(customer.creditLimit, customer.balance, total) : 0;
  return {
    ...draft,
    total,
    overCredit,
    quantityOf,
    setLines,
    setQuantity,
    change,
    submit: (fromVan) => submit(() => submitDraft(store, saved.customerId, { fromVan })),
  };
}
