import type { ReactNode } from 'react';
import { formatNumber } from '@/utils/format';
import { Pill } from '../ui/Pill';

const [GOOD, POOR] = [80, 60];

/** A score out of 100. */
export function ScorePill({ score }: { score: number }): ReactNode {
  return (
    <Pill
      label={formatNumber(score)}
      tone={score >= GOOD ? 'success' : score >= POOR ? 'warning' : 'danger'}
    />
  );
}
