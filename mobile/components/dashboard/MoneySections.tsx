import { useNavigation } from '@react-navigation/native';
import {
  sumMoney,
  type DaySales,
  type Overdue,
  type ProductSales,
  type ReportFilter,
} from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { Fact } from '../data/Fact';
import { Meter } from '../data/Meter';
import { ReportSection } from '../reports/ReportSection';
import { DailyChart } from './DailyChart';

export function SalesOverTime({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const today = useCompanyToday();
  const query = useServerQuery<DaySales[]>('/reports/sales/days', filter);
  return (
    <ReportSection title={t('kpis.names.sales_value')} query={query} empty={t('dashboard.noSales')}>
      {(all) => {
        const days = all.filter(({ day }) => day <= today);
        if (days.every(({ amount }) => amount === 0)) return [];
        const total = (
          <Fact
            key="total"
            label={t('orders.total')}
            value={formatMoney(sumMoney(days.map(({ amount }) => amount)))}
            onPress={() => navigation.navigate('Sales', filter)}
          />
        );
        const chart = (
          <DailyChart
            key="chart"
            days={days}
            onOpen={(day) => navigation.navigate('Sales', { ...filter, from: day, to: day })}
          />
        );
        return days.length > 1 ? [total, chart] : [total];
      }}
    </ReportSection>
  );
}

export function SalesByProduct({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const query = useServerQuery<ProductSales[]>('/reports/sales/products', filter);
  return (
    <ReportSection title={t('dashboard.products')} query={query} empty={t('dashboard.noSales')}>
      {(products) =>
        products.map(({ id, name, qty, amount }) => (
          <Meter
            key={id}
            title={name}
            figure={formatMoney(amount)}
            share={amount / (products[0]?.amount || 1)}
            note={t('dashboard.units', { count: qty })}
            onPress={() => navigation.navigate('Sales', { ...filter, productId: id })}
          />
        ))
      }
    </ReportSection>
  );
}

export function OverdueReceivables({ territoryId }: { territoryId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const query = useServerQuery<Overdue>('/reports/overdue', { territoryId });
  const open = (customerId?: string): void =>
    navigation.navigate('Invoices', { customerId, territoryId, filter: 'overdue' });
  return (
    <ReportSection title={t('dashboard.overdue')} query={query} empty={t('dashboard.noneOverdue')}>
      {({ amount, invoices, customers }) =>
        invoices === 0
          ? []
          : [
              <Fact
                key="total"
                label={t('dashboard.invoices', { count: invoices })}
                value={formatMoney(amount)}
                onPress={() => open()}
              />,
              ...customers.map((debtor) => (
                <Meter
                  key={debtor.id}
                  title={debtor.name}
                  figure={formatMoney(debtor.amount)}
                  note={t('dashboard.late', { count: debtor.days })}
                  onPress={() => open(debtor.id)}
                />
              )),
            ]
      }
    </ReportSection>
  );
}
