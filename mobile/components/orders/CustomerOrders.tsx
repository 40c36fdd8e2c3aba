import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listDrafts } from '@/services/entities/orderDrafts';
import { listOrders } from '@/services/entities/orders';
import { Button } from '../buttons/Button';
import { Section } from '../layout/Section';
import { DraftCard, OrderCard } from './OrderCard';

const SHOWN = 3;

type Props = { customerId: string; visitId?: string; mayOrder: boolean };

/** The latest orders of a customer, or of one visit, and the way to the next. */
export function CustomerOrders({ customerId, visitId, mayOrder }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useLocalQuery(listOrders, { customerId, visitId, limit: SHOWN + 1 }).data ?? [];
  const draft = useLocalQuery(listDrafts).data?.find((other) => other.customerId === customerId);
  if (!mayOrder && orders.length === 0) return null;

  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Orders', { customerId }),
  };
  const next = draft ? (
    <DraftCard draft={draft} atCustomer />
  ) : (
    <Button
      kind="secondary"
      icon="add-shopping-cart"
      label={t('orders.new')}
      onPress={() => navigation.navigate('Order', { customerId })}
    />
  );
  return (
    <Section title={t('orders.title')} action={orders.length > SHOWN ? seeAll : undefined}>
      {mayOrder && next}
      {orders.slice(0, SHOWN).map((order) => (
        <OrderCard key={order.id} order={order} atCustomer />
      ))}
    </Section>
  );
}
