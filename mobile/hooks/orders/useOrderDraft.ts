import {
  creditExcess,
  linesTotal,
  withLine,
  type Order,
  type OrderLine,
  type Product,
} from '@shelfround/domain';
import { useCallback, useRef, useState } from 'react';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { getCustomerProfile } from '@/services/entities/customers';
import { getDraft, saveDraft, submitDraft } from '@/services/entities/orderDrafts';
import type { OrderDraft } from '@/services/tables/orders';
import { useLocalQuery } from '../core/useLocalQuery';

export type DraftEditor = OrderDraft & {
  total: number;
  overCredit: number;
  /** As it stands this instant, which may be ahead of `lines`. */
  quantityOf(productId: string): number;
  /** Gives all the lines as they then stand. */
  setLines(lines: readonly OrderLine[]): OrderLine[];
  setQuantity(product: Product, qty: number): void;
  change(fields: Partial<OrderDraft>): void;
  submit(): Promise<Order>;
};

/** Each change is drawn at once and saved behind it, so the draft survives a restart. */
export function useOrderDraft(saved: OrderDraft): DraftEditor {
  const { store } = useSession();
  const { company } = useProfile();
  const { notifyError } = useNotices();
  const customer = useLocalQuery(getCustomerProfile, saved.customerId).data;
  const [draft, setDraft] = useState(saved);
  const latest = useRef(saved);
  const isSubmitted = useRef(false);

  const change = useCallback(
    (fields: Partial<OrderDraft>) => {
      // Saved after Submit, a stray tap would bring the whole order back as a draft.
      if (isSubmitted.current) return;
      const show = (next: OrderDraft): void => setDraft((latest.current = next));
      show({ ...latest.current, ...fields });
      saveDraft(store, latest.current).catch(async (error: unknown) => {
        // Submit sends what is saved, so the screen must not show anything else.
        notifyError(error);
        show(await getDraft(store, latest.current.customerId));
      });
    },
    [store, notifyError],
  );
  const setLines = useCallback(
    (lines: readonly OrderLine[]) => {
      change({
        lines: lines.reduce(
          (all, { productId, qty, price }) => withLine(all, { productId, qty, price }),
          latest.current.lines,
        ),
      });
      return latest.current.lines;
    },
    [change],
  );
  const setQuantity = useCallback(
    ({ id, price }: Product, qty: number) => void setLines([{ productId: id, price, qty }]),
    [setLines],
  );
  const quantityOf = (id: string): number =>
    latest.current.lines.find(({ productId }) => productId === id)?.qty ?? 0;

  function submit(): Promise<Order> {
    isSubmitted.current = true;
    return submitDraft(store, saved.customerId).catch((error: unknown) => {
      isSubmitted.current = false;
      throw error;
    });
  }

  const total = linesTotal(draft.lines, company.digits);
  const overCredit =
    customer && total > 0 ? creditExcess(customer.creditLimit, customer.balance, total) : 0;
  return { ...draft, total, overCredit, quantityOf, setLines, setQuantity, change, submit };
}
