import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { monthRange, PRESENCES, type DistributionPair, type Presence } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { MonthSwitcher } from '@/components/targets/MonthSwitcher';
import { Chips } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Pill';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useReportList } from '@/hooks/reports/useReportList';

const TONES = {
  missing: 'danger',
  unchecked: 'neutral',
  on_shelf: 'success',
  delivered: 'success',
} as const;

/** The pairs of store and mandatory product behind one person's distribution. */
export function DistributionScreen({
  route,
}: StaticScreenProps<{ userId: string; month: string }>): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [month, setMonth] = useState(route.params.month);
  const [chosen, setChosen] = useState<Presence>();
  const filter = { userId: route.params.userId, ...monthRange(month) };
  const counts = useServerQuery<Record<Presence, number>>(
    '/reports/distribution/summary',
    filter,
  ).data;
  const choices = PRESENCES.map((value) => {
    const name = t(`distribution.presences.${value}`);
    return { value, label: counts ? t('reports.counted', { name, count: counts[value] }) : name };
  });
  return (
    <ListScreen
      title={t('kpis.names.numeric_distribution')}
      list={useReportList<DistributionPair>('/reports/distribution', {
        ...filter,
        presence: chosen,
      })}
      filters={
        <>
          <MonthSwitcher month={month} onChange={setMonth} />
          <Chips
            choices={[{ value: undefined, label: t('common.all') }, ...choices]}
            value={chosen}
            onChange={setChosen}
          />
        </>
      }
      topKey={`${month} ${chosen}`}
      empty={{
        icon: 'storefront',
        title: t('distribution.emptyTitle'),
        message: t(chosen ? 'reports.emptyMessage' : 'distribution.emptyMessage'),
      }}
      renderItem={({ customerId, customerName, productName, presence }) => (
        <Card
          title={productName}
          pill={<Pill tone={TONES[presence]} label={t(`distribution.presences.${presence}`)} />}
          lines={[{ icon: 'storefront', text: customerName }]}
          onPress={() => navigation.navigate('Customer', { id: customerId })}
        />
      )}
    />
  );
}
