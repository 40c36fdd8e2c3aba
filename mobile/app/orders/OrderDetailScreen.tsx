import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { OrderPill } from '@/components/orders/OrderPill';
import { PricedLines } from '@/components/products/PricedLines';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findOrderDetail } from '@/services/entities/orders';
import { formatMoment } from '@/utils/format';

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ id: string; isNew?: boolean }>): ReactNode {
  const { id, isNew } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const query = useLocalQuery(findOrderDetail, id);
  const order = query.data;
  if (!order) return <PendingScreen title={t('orders.one')} query={query} />;

  const openCustomer = (): void => navigation.navigate('Customer', { id: order.customerId });
  return (
    <Screen
      title={t('orders.numbered', { number: order.number ?? '' })}
      footer={isNew && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <RefusalBanner recordId={id} />
      <Headline label={t('orders.total')} value={formatMoney(order.total)}>
        <OrderPill status={order.status} unsent={order.unsent} />
      </Headline>
      <Section title={t('orders.details')}>
        <Panel>
          <Fact
            label={t('customers.one')}
            value={order.customerName ?? t('customers.gone')}
            onPress={order.customerName ? openCustomer : undefined}
          />
          <Fact label={t('orders.orderedAt')} value={formatMoment(order.orderedAt)} />
          {order.authorName && <Fact label={t('orders.author')} value={order.authorName} />}
          {order.note && <Fact label={t('orders.note')} value={order.note} />}
        </Panel>
      </Section>
      <Section title={t('orders.lines', { count: order.lines.length })}>
        <PricedLines lines={order.lines} />
      </Section>
    </Screen>
  );
}
