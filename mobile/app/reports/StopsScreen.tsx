import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { STOP_OUTCOMES, type ReportedStop, type ReportFilter } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { Chips } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Pill';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';
import { joinFacts } from '@/utils/format';

const TONES = { done: 'success', missed: 'danger', open: 'neutral' } as const;

/** The visits and deliveries behind today's progress. */
export function StopsScreen({ route }: StaticScreenProps<ReportFilter>): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filtering = useReportFilter(route.params);
  const outcomes = STOP_OUTCOMES.map((value) => ({
    value,
    label: t(`teamStops.outcomes.${value}`),
  }));
  return (
    <ListScreen
      title={t('teamStops.title')}
      list={useReportList<ReportedStop>('/reports/stops', filtering.filter)}
      filters={
        <>
          <Chips
            choices={[{ value: undefined, label: t('common.all') }, ...outcomes]}
            value={filtering.filter.outcome}
            onChange={(outcome) => filtering.change({ outcome })}
          />
          <ScopeChips {...filtering} />
        </>
      }
      empty={{
        icon: 'route',
        title: t('teamStops.emptyTitle'),
        message: t('teamStops.emptyMessage'),
      }}
      renderItem={({ id, kind, outcome, customerName, userName }) => (
        <Card
          title={customerName}
          pill={<Pill tone={TONES[outcome]} label={t(`teamStops.outcomes.${outcome}`)} />}
          lines={[
            {
              icon: kind === 'visit' ? 'person' : 'local-shipping',
              text: joinFacts(t(`teamStops.kinds.${kind}`), userName),
            },
          ]}
          onPress={() => navigation.navigate(kind === 'visit' ? 'VisitReview' : 'Delivery', { id })}
        />
      )}
    />
  );
}
