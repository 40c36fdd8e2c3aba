import type { VisitStatus } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/styles/theme';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export const VISIT_LOOKS: Record<VisitStatus, { tone: Tone; icon: IconName }> = {
  planned: { tone: 'info', icon: 'flag' },
  in_progress: { tone: 'warning', icon: 'play-arrow' },
  paused: { tone: 'warning', icon: 'pause' },
  completed: { tone: 'success', icon: 'check' },
  skipped: { tone: 'neutral', icon: 'close' },
};

export function VisitPill({ status }: { status: VisitStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`visits.statuses.${status}`)} tone={VISIT_LOOKS[status].tone} />;
}
