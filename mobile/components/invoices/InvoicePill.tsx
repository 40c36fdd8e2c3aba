import { daysPastDue, openAmount, type Invoice } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

export function InvoicePill({ invoice, today }: { invoice: Invoice; today: string }): ReactNode {
  const { t } = useTranslation();
  if (openAmount(invoice) === 0) return <Pill tone="success" label={t('invoices.states.closed')} />;
  const count = daysPastDue(invoice, today);
  if (count > 0) return <Pill tone="danger" label={t('invoices.overdue', { count })} />;
  return (
    <Pill
      tone="info"
      label={t(invoice.paid > 0 ? 'invoices.states.partlyPaid' : 'invoices.states.open')}
    />
  );
}
