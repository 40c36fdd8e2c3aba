import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '@/services/entities/visits';
import { formatTime } from '@/utils/format';
import { Card } from '../data/Card';
import { VisitPill } from './VisitPill';

export function StopCard({ stop, onPress }: { stop: Stop; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const times = [stop.checkInAt, stop.checkOutAt].flatMap((time) => (time ? formatTime(time) : []));
  return (
    <Card
      title={stop.customerName ?? t('customers.gone')}
      pill={<VisitPill status={stop.status} />}
      lines={[
        { icon: 'place', text: stop.address },
        { icon: 'schedule', text: times.join(' – ') },
      ]}
      onPress={onPress}
    />
  );
}
