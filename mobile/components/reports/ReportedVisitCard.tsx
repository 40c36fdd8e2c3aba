import { useNavigation } from '@react-navigation/native';
import type { ReportedVisit, VisitKpi } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment, formatNumber, formatShortDay } from '@/utils/format';
import { Card } from '../data/Card';
import { Pill } from '../ui/Pill';
import { VisitPill } from '../visits/VisitPill';
import { ScorePill } from './ScorePill';

type Props = { visit: ReportedVisit; kpi?: VisitKpi };

/** Behind a KPI, its pill says what the visit adds to that. */
export function ReportedVisitCard({ visit, kpi }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, customerName, userName, at, status, storeScore, flags, points } = visit;

  function pill(): ReactNode {
    if (points === null || kpi === 'route_adherence') return <VisitPill status={status} />;
    if (kpi !== 'strike_rate') return <ScorePill score={points} />;
    return points > 0 ? (
      <Pill tone="success" label={t('review.ordered')} />
    ) : (
      <Pill tone="neutral" label={t('review.noOrder')} />
    );
  }

  return (
    <Card
      title={customerName}
      pill={pill()}
      lines={[
        {
          icon: 'person',
          text: `${userName} · ${status === 'planned' ? formatShortDay(at) : formatMoment(at)}`,
          end:
            storeScore === null || kpi
              ? undefined
              : t('review.score', { score: formatNumber(storeScore) }),
        },
        { icon: 'flag', text: flags.map((flag) => t(`visits.flags.${flag}`)).join(' ') },
      ]}
      onPress={() => navigation.navigate('VisitReview', { id })}
    />
  );
}
