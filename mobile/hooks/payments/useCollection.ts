import {
  allocate,
  openAmount,
  paymentFault,
  subtractMoney,
  sumMoney,
  type Invoice,
} from '@shelfround/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { describeRefusal } from '@/services/core/errors';
import type { NewCollection } from '@/services/entities/payments';
import type { Debts } from '@/services/entities/receivables';

/** As a number field holds it: null if empty, and NaN if it is no number. */
type Typed = number | null;

export type CollectionRow = {
  invoice: Invoice;
  isTicked: boolean;
  fromCredit: number;
  amount: Typed;
  error: string | undefined;
};

export type CollectionPlan = Pick<NewCollection, 'shares' | 'fromCredit'> & {
  rows: CollectionRow[];
  total: Typed;
  error: string | undefined;
  isValid: boolean;
  /** No invoice is ticked, and the money is to become credit. */
  isOnAccount: boolean;
  usesCredit: boolean;
  setUsesCredit(usesCredit: boolean): void;
  toggle(invoiceId: string): void;
  setTotal(total: Typed): void;
  setAmount(invoiceId: string, amount: Typed): void;
};

function valueOf(typed: Typed): number {
  return typed !== null && Number.isFinite(typed) ? Math.max(0, typed) : 0;
}

/** Starts as everything owed. A typed total is spread oldest first; typed shares add up to the total. */
export function useCollection({ invoices, unusedCredit }: Debts, onlyId?: string): CollectionPlan {
  const { t } = useTranslation();
  const { company } = useProfile();
  const [tickedIds, setTickedIds] = useState(onlyId ? [onlyId] : invoices.map(({ id }) => id));
  const [usesCredit, setUsesCredit] = useState(true);
  const [typed, setTyped] = useState<{ total?: Typed; amounts?: Record<string, Typed> }>({});

  function faultOf(amount: Typed, open: number | null): string | undefined {
    if (amount !== null && !Number.isFinite(amount)) return t('validation.number');
    const fault = paymentFault(amount ?? 0, open, company.digits);
    return fault ? describeRefusal(fault) : undefined;
  }

  const owed = invoices.map((invoice) =>
    tickedIds.includes(invoice.id) ? openAmount(invoice) : 0,
  );
  const credits = allocate(usesCredit ? unusedCredit : 0, owed);
  const debts = owed.map((debt, index) => subtractMoney(debt, credits[index] ?? 0));
  const spread = typed.total === undefined ? debts : allocate(valueOf(typed.total), debts);
  const rows = invoices.map((invoice, index): CollectionRow => {
    const isTicked = tickedIds.includes(invoice.id);
    const own = isTicked ? typed.amounts?.[invoice.id] : undefined;
    return {
      invoice,
      isTicked,
      fromCredit: credits[index] ?? 0,
      amount: own === undefined ? (spread[index] ?? 0) : own,
      error: (own ?? 0) === 0 ? undefined : faultOf(own ?? 0, debts[index] ?? 0),
    };
  });

  const isOnAccount = company.invoicing === 'erp' && !rows.some(({ isTicked }) => isTicked);
  const total =
    typed.total === undefined
      ? sumMoney(rows.map(({ amount }) => valueOf(amount))) || null
      : typed.total;
  const error =
    (typed.total ?? null) === null
      ? undefined
      : faultOf(total, isOnAccount ? null : sumMoney(debts));
  const shares = (
    isOnAccount
      ? [{ invoiceId: null, amount: valueOf(total) }]
      : rows.map(({ invoice, amount }) => ({ invoiceId: invoice.id, amount: valueOf(amount) }))
  ).filter(({ amount }) => amount > 0);
  const fromCredit = rows
    .map((row) => ({ invoiceId: row.invoice.id, amount: row.fromCredit }))
    .filter(({ amount }) => amount > 0);

  return {
    rows,
    total,
    error,
    shares,
    fromCredit,
    isOnAccount,
    isValid: !error && !rows.some((row) => row.error) && shares.length + fromCredit.length > 0,
    usesCredit,
    setUsesCredit,
    toggle: (id) =>
      setTickedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    setTotal: (next) => setTyped({ total: next }),
    setAmount(id, amount) {
      const shown = rows
        .filter(({ isTicked }) => isTicked)
        .map((row) => [row.invoice.id, row.amount]);
      setTyped({ amounts: { ...Object.fromEntries(shown), [id]: amount } });
    },
  };
}
