import type { Campaign } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/core/useToday';
import { formatDate } from '@/utils/format';
import { Card } from '../data/Card';
import { Pill } from '../ui/Pill';

const TONES = { upcoming: 'info', running: 'success', ended: 'neutral' } as const;

type Props = { campaign: Campaign & { territoryNames?: string[] }; onPress?(): void };

export function CampaignCard({
  campaign: { name, start, end, territoryNames },
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const state = today < start ? 'upcoming' : today > end ? 'ended' : 'running';
  return (
    <Card
      title={name}
      pill={<Pill label={t(`campaigns.states.${state}`)} tone={TONES[state]} />}
      lines={[
        {
          icon: 'event',
          text: t('campaigns.days', { from: formatDate(start), to: formatDate(end) }),
        },
        { icon: 'public', text: territoryNames?.join(', ') },
      ]}
      onPress={onPress}
    />
  );
}
