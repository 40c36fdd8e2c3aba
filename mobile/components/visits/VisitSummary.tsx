import { hasPin, type Visit } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '@/utils/distance';
import { formatDuration } from '@/utils/duration';
import { formatPoint, formatTime, formatWeekday } from '@/utils/format';
import { Fact } from '../data/Fact';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Banner } from '../ui/Banner';

export function VisitSummary({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { checkInAt, checkOutAt, checkInDistanceM, checkInAccuracyM } = visit;
  const place = { lat: visit.checkInLat, lng: visit.checkInLng };
  const facts = [
    ['plannedFor', !visit.unplanned && formatWeekday(visit.plannedAt)],
    ['checkInAt', checkInAt && formatTime(checkInAt)],
    ['checkOutAt', checkOutAt && formatTime(checkOutAt)],
    ['duration', checkInAt && checkOutAt && formatDuration(checkInAt, checkOutAt)],
    ['place', hasPin(place) && formatPoint(place)],
    ['distance', checkInDistanceM !== null && formatDistance(checkInDistanceM)],
    ['accuracy', checkInAccuracyM ? t('visits.within', { metres: checkInAccuracyM }) : null],
    ['outOfRangeReason', visit.outOfRangeReason],
    ['skipReason', visit.status === 'skipped' && visit.skipReason],
  ] as const;
  return (
    <Section title={t('visits.summary')}>
      {visit.flags.map((flag) => (
        <Banner key={flag} tone="warning" icon="flag" message={t(`visits.flags.${flag}`)} />
      ))}
      <Panel>
        {facts.map(([name, value]) =>
          value ? <Fact key={name} label={t(`visits.facts.${name}`)} value={value} /> : null,
        )}
      </Panel>
    </Section>
  );
}
