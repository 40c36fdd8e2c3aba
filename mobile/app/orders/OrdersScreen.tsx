import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { SELLERS } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { ListScreen } from '@/components/data/ListScreen';
import { DraftCard, OrderCard } from '@/components/orders/OrderCard';
import { Chips } from '@/components/ui/Chips';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { listDrafts } from '@/services/entities/orderDrafts';
import { listOrders } from '@/services/entities/orders';

const FILTERS = {
  all: undefined,
  open: ['queued', 'submitted', 'confirmed'],
  delivered: ['delivered', 'partially_delivered'],
  cancelled: ['cancelled'],
} as const;
type Filter = keyof typeof FILTERS;

export function OrdersScreen({
  route,
}: StaticScreenProps<{ customerId: string } | undefined>): ReactNode {
  useSyncOnOpen();
  const customerId = route.params?.customerId;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const [filter, setFilter] = useState<Filter>('all');
  const [isPicking, setIsPicking] = useState(false);
  const list = useList(listOrders, { customerId, statuses: FILTERS[filter] });
  const drafts = useLocalQuery(listDrafts).data ?? [];
  const showsDrafts = drafts.length > 0 && filter === 'all' && !list.search && !customerId;

  const startOrder = (id: string): void => navigation.navigate('Order', { customerId: id });
  const add = {
    label: t('orders.new'),
    onPress: () => (customerId ? startOrder(customerId) : setIsPicking(true)),
  };
  const choices = (Object.keys(FILTERS) as Filter[]).map((value) => ({
    value,
    label: t(`orders.filters.${value}`),
  }));
  return (
    <>
      <ListScreen
        title={t('orders.title')}
        list={list}
        searchLabel={t('orders.search')}
        filters={<Chips choices={choices} value={filter} onChange={setFilter} />}
        header={
          showsDrafts ? (
            <>
              {drafts.map((draft) => (
                <DraftCard key={draft.customerId} draft={draft} />
              ))}
            </>
          ) : undefined
        }
        empty={{
          icon: 'receipt-long',
          title: t('orders.emptyTitle'),
          message: t('orders.emptyMessage'),
        }}
        add={SELLERS.includes(user.role) ? add : undefined}
        renderItem={(order) => <OrderCard order={order} />}
      />
      {isPicking && (
        <CustomerPicker onPick={({ id }) => startOrder(id)} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
