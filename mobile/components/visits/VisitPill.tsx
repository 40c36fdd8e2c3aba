import type { VisitStatus } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/styles/theme';
import { Pill } from '../ui/Pill';

const TONES: Record<VisitStatus, Tone> = {
  planned: 'info',
  in_progress: 'warning',
  paused: 'warning',
  completed: 'success',
  skipped: 'neutral',
};

export function VisitPill({ status }: { status: VisitStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`visits.statuses.${status}`)} tone={TONES[status]} />;
}
