import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReturnSummary } from '@/services/entities/returns';
import { UnsentPill } from '../sync/UnsentPill';
import { Pill } from '../ui/Pill';

const TONES = { pending: 'info', approved: 'success', rejected: 'neutral' } as const;

export function ReturnPill({
  goods: { status, unsent },
}: {
  goods: Pick<ReturnSummary, 'status' | 'unsent'>;
}): ReactNode {
  const { t } = useTranslation();
  return unsent ? (
    <UnsentPill state={unsent} />
  ) : (
    <Pill tone={TONES[status]} label={t(`returns.statuses.${status}`)} />
  );
}
