import type { OrderStatus } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsentState } from '@/services/core/outbox/status';
import type { Tone } from '@/styles/theme';
import { UnsentPill } from '../sync/UnsentPill';
import { Pill } from '../ui/Pill';

const TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  queued: 'warning',
  submitted: 'info',
  confirmed: 'info',
  delivered: 'success',
  partially_delivered: 'warning',
  cancelled: 'neutral',
};

export function OrderPill({
  status,
  unsent,
}: {
  status: OrderStatus;
  unsent?: UnsentState;
}): ReactNode {
  const { t } = useTranslation();
  if (status === 'queued' && unsent === 'failed') return <UnsentPill state="failed" />;
  return <Pill label={t(`orders.statuses.${status}`)} tone={TONES[status]} />;
}
