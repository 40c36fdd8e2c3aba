import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/data/ListScreen';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { Chips } from '@/components/ui/Chips';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useAgeingDay } from '@/hooks/reports/useAgeingDay';
import { listInvoices } from '@/services/entities/invoices';

const FILTERS = ['open', 'overdue', 'closed'] as const;
type Filter = (typeof FILTERS)[number];

export function InvoicesScreen({
  route,
}: StaticScreenProps<
  { customerId?: string; territoryId?: string; filter?: Filter } | undefined
>): ReactNode {
  const customerId = route.params?.customerId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const today = useAgeingDay();
  const [filter, setFilter] = useState(route.params?.filter ?? 'open');
  const list = useList(listInvoices, {
    customerId,
    territoryId: route.params?.territoryId,
    state: filter === 'closed' ? 'paid' : 'open',
    dueBefore: filter === 'overdue' ? today : undefined,
  });
  const add = {
    label: t('invoices.new'),
    onPress: () => navigation.navigate('InvoiceForm', { customerId }),
  };
  return (
    <ListScreen
      title={t('invoices.title')}
      list={list}
      searchLabel={t('orders.search')}
      filters={
        <Chips
          choices={FILTERS.map((value) => ({ value, label: t(`invoices.states.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={{
        icon: 'request-quote',
        title: t('invoices.emptyTitle'),
        message: t('invoices.emptyMessage'),
      }}
      add={user.role === 'admin' ? add : undefined}
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          today={today}
          customerName={customerId ? null : invoice.customerName}
        />
      )}
    />
  );
}
