import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownPayment } from '@/services/entities/collections';
import { UnsentPill } from '../sync/UnsentPill';
import { Pill } from '../ui/Pill';

type Props = { payments: readonly Pick<ShownPayment, 'unsent' | 'reversalReason' | 'refunded'>[] };

/** The state of one receipt's payments: the worst comes first. */
export function PaymentPill({ payments }: Props): ReactNode {
  const { t } = useTranslation();
  const unsent = (['failed', 'queued'] as const).find((state) =>
    payments.some((payment) => payment.unsent === state),
  );
  if (unsent) return <UnsentPill state={unsent} />;

  const reversed = payments.filter(({ reversalReason }) => reversalReason).length;
  if (reversed === 0) return <Pill tone="success" label={t('payments.states.received')} />;
  if (reversed < payments.length)
    return <Pill tone="warning" label={t('payments.states.partlyReversed')} />;
  const isRefunded = payments.every(({ refunded }) => refunded);
  return (
    <Pill
      tone="neutral"
      label={t(isRefunded ? 'payments.states.refunded' : 'payments.states.reversed')}
    />
  );
}
