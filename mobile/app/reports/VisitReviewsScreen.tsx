import type { StaticScreenProps } from '@react-navigation/native';
import type { ReportedVisit, ReportFilter } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/data/ListScreen';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { ReportedVisitCard } from '@/components/reports/ReportedVisitCard';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';

/** All visits, or those behind one KPI. */
export function VisitReviewsScreen({
  route,
}: StaticScreenProps<ReportFilter | undefined>): ReactNode {
  const { t } = useTranslation();
  const filtering = useReportFilter(route.params);
  const { kpi } = filtering.filter;
  return (
    <ListScreen
      title={t(kpi ? `kpis.names.${kpi}` : 'review.title')}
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
      renderItem={(visit) => <ReportedVisitCard visit={visit} kpi={kpi} />}
    />
  );
}
