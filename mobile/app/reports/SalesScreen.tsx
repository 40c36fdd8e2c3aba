import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReportFilter, SaleDocument } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { PRODUCTS } from '@/components/dialogs/pickerSources';
import { FilterChip } from '@/components/reports/FilterChip';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { DOCUMENT_SCREENS } from '@/components/reports/ReviewSections';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/context/session';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useReportList } from '@/hooks/reports/useReportList';
import { formatMoment } from '@/utils/format';

/** The orders and returns behind a sales figure. */
export function SalesScreen({ route }: StaticScreenProps<ReportFilter>): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const filtering = useReportFilter(route.params);
  const { filter, change } = filtering;
  return (
    <ListScreen
      title={t('kpis.names.sales_value')}
      list={useReportList<SaleDocument>('/reports/sales', filter)}
      filters={
        <>
          <PeriodChips {...filtering} />
          <ScopeChips {...filtering}>
            <FilterChip
              title={t('entities.product')}
              allLabel={t('reports.allProducts')}
              source={PRODUCTS}
              id={filter.productId}
              onChange={(productId) => change({ productId })}
            />
          </ScopeChips>
        </>
      }
      empty={{
        icon: 'receipt-long',
        title: t('dashboard.noSales'),
        message: t('reports.emptyMessage'),
      }}
      renderItem={({ id, kind, number, amount, at, customerName, userName }) => (
        <Card
          title={customerName}
          pill={
            <Text variant="strong" color={kind === 'return' ? 'danger' : 'text'}>
              {formatMoney(amount)}
            </Text>
          }
          lines={[
            {
              icon: kind === 'return' ? 'assignment-return' : 'receipt-long',
              text: `${t(`review.kinds.${kind}`)} ${number ?? ''}`,
            },
            { icon: 'person', text: `${userName} · ${formatMoment(at)}` },
          ]}
          onPress={() => navigation.navigate(DOCUMENT_SCREENS[kind], { id })}
        />
      )}
    />
  );
}
