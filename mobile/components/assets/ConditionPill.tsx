import type { AssetCondition } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/styles/theme';
import { Pill } from '../ui/Pill';

const TONES: Record<AssetCondition, Tone> = {
  ok: 'success',
  damaged: 'warning',
  missing: 'danger',
};

export function ConditionPill({ condition }: { condition: AssetCondition }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`assets.conditions.${condition}`)} tone={TONES[condition]} />;
}
