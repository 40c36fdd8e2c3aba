import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReportedVisit, ReportFilter } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { VisitPill } from '@/components/visits/VisitPill';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';
import { formatMoment, formatNumber, formatShortDay } from '@/utils/format';

export function VisitReviewsScreen({
  route,
}: StaticScreenProps<ReportFilter | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filtering = useReportFilter(route.params);
  return (
    <ListScreen
      title={t('review.title')}
      list={useReportList<ReportedVisit>('/reports/visits', filtering.filter)}
      filters={
        <>
          <PeriodChips {...filtering} />
          <ScopeChips {...filtering} />
        </>
      }
      empty={{
        icon: 'rate-review',
        title: t('review.emptyTitle'),
        message: t('reports.emptyMessage'),
      }}
      renderItem={({ id, customerName, userName, at, status, storeScore, flags }) => (
        <Card
          title={customerName}
          pill={<VisitPill status={status} />}
          lines={[
            {
              icon: 'person',
              text: `${userName} · ${status === 'planned' ? formatShortDay(at) : formatMoment(at)}`,
              end:
                storeScore === null
                  ? undefined
                  : t('review.score', { score: formatNumber(storeScore) }),
            },
            { icon: 'flag', text: flags.map((flag) => t(`visits.flags.${flag}`)).join(' ') },
          ]}
          onPress={() => navigation.navigate('VisitReview', { id })}
        />
      )}
    />
  );
}
