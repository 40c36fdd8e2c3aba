import { differencesOf, type DayClose } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentPill } from '../sync/UnsentPill';
import { Pill } from '../ui/Pill';

export function ClosePill({ close }: { close: DayClose }): ReactNode {
  const { t } = useTranslation();
  if (!close.review) return <UnsentPill state="queued" />;
  if (close.status === 'declared') return <Pill tone="info" label={t('dayClose.toCheck')} />;
  return differencesOf(close, close.review).isBalanced ? (
    <Pill tone="success" label={t('dayClose.balanced')} />
  ) : (
    <Pill tone="danger" label={t('dayClose.difference')} />
  );
}
