import { ASSORTMENT_STATUSES, type AssortmentStatus } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/styles/theme';
import { Chips } from '../ui/Chips';
import { Pill } from '../ui/Pill';

type Status = AssortmentStatus | null;

const TONES: Record<AssortmentStatus, Tone> = {
  mandatory: 'info',
  recommended: 'neutral',
  delisted: 'warning',
};

export function StatusPill({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return status && <Pill label={t(`assortments.statuses.${status}`)} tone={TONES[status]} />;
}

/** Null is every product. */
export function StatusFilter(props: { value: Status; onChange(status: Status): void }): ReactNode {
  const { t } = useTranslation();
  const choices = [null, ...ASSORTMENT_STATUSES].map((value) => ({
    value,
    label: t(value ? `assortments.statuses.${value}` : 'common.all'),
  }));
  return <Chips choices={choices} {...props} />;
}
