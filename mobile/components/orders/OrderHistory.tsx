import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@/services/entities/orders';
import { formatMoment } from '@/utils/format';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';

export function OrderHistory({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const events = [
    { title: t('orders.orderedAt'), at: order.orderedAt, userName: order.authorName },
    ...order.history.map(({ status, at, userName }) =>
      status === 'submitted'
        ? { title: t('orders.reachedOffice'), at, userName: undefined }
        : { title: t(`orders.statuses.${status}`), at, userName },
    ),
  ];
  return (
    <Section title={t('orders.history')}>
      <Panel>
        {events.map(({ title, at, userName }, index) => (
          <Item
            key={index}
            title={title}
            subtitle={userName}
            end={
              <Text variant="small" color="muted">
                {formatMoment(at)}
              </Text>
            }
          />
        ))}
      </Panel>
    </Section>
  );
}
