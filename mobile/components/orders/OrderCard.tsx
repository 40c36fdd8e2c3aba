import { useNavigation } from '@react-navigation/native';
import { linesTotal } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { OrderSummary } from '@/services/entities/orders';
import type { OrderDraft } from '@/services/tables/orders';
import { formatMoment } from '@/utils/format';
import { Card } from '../data/Card';
import { OrderPill } from './OrderPill';

/** `atCustomer` leaves out the customer's name, where the screen already shows it. */
type Placement = { atCustomer?: boolean };

export function OrderCard({ order, atCustomer }: Placement & { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const [number, when] = [order.number ?? t('orders.one'), formatMoment(order.orderedAt)];
  return (
    <Card
      title={atCustomer ? number : (order.customerName ?? t('customers.gone'))}
      pill={<OrderPill status={order.status} unsent={order.unsent} />}
      lines={[
        {
          icon: 'receipt-long',
          text: atCustomer ? when : `${number} · ${when}`,
          end: formatMoney(order.total),
        },
      ]}
      onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
    />
  );
}

export function DraftCard({
  draft: { customerId, customerName, lines },
  atCustomer,
}: Placement & { draft: OrderDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, company } = useProfile();
  return (
    <Card
      title={atCustomer ? t('orders.one') : customerName}
      pill={<OrderPill status="draft" />}
      lines={[
        {
          icon: 'edit-note',
          text: t('orders.lines', { count: lines.length }),
          end: formatMoney(linesTotal(lines, company.digits)),
        },
      ]}
      onPress={() => navigation.navigate('Order', { customerId })}
    />
  );
}
