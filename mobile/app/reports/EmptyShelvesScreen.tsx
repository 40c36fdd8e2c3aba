import type { StaticScreenProps } from '@react-navigation/native';
import { GAP_CAUSES, type GapCause, type ReportFilter, type ShelfGap } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/data/ListScreen';
import { GapCard } from '@/components/reports/GapCard';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { Chips } from '@/components/ui/Chips';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';

export function EmptyShelvesScreen({
  route,
}: StaticScreenProps<ReportFilter | undefined>): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const filtering = useReportFilter(route.params);
  const { territoryId, userId, cause } = filtering.filter;
  const counts = useServerQuery<Record<GapCause, number>>('/reports/empty-shelves/causes', {
    territoryId,
    userId,
  }).data;
  // The cause that the screen opens on comes first, so that its chip is in view.
  const causes = [...new Set([route.params?.cause ?? GAP_CAUSES[0], ...GAP_CAUSES])].map(
    (value) => {
      const name = t(`gaps.causes.${value}`);
      return { value, label: counts ? t('reports.counted', { name, count: counts[value] }) : name };
    },
  );
  return (
    <ListScreen
      title={t('gaps.title')}
      list={useReportList<ShelfGap>('/reports/empty-shelves', { territoryId, userId, cause })}
      filters={
        <>
          <Chips
            choices={[{ value: undefined, label: t('common.all') }, ...causes]}
            value={cause}
            onChange={(chosen) => filtering.change({ cause: chosen })}
          />
          <ScopeChips {...filtering} />
        </>
      }
      empty={{
        icon: 'remove-shopping-cart',
        title: t('gaps.emptyTitle'),
        message: t('gaps.emptyMessage'),
      }}
      renderItem={(gap) => <GapCard gap={gap} />}
    />
  );
}
