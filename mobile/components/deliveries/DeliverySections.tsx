import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listOrderDeliveries, type DeliveryStop } from '@/services/entities/deliveries';
import { Section } from '../layout/Section';
import { DeliveryCard } from './DeliveryCard';

/** A driver's stops on Today. */
export function RoundSection({ stops }: { stops: DeliveryStop[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (stops.length === 0) return null;
  return (
    <Section
      title={t('deliveries.title')}
      action={{ label: t('deliveries.route'), onPress: () => navigation.navigate('Round') }}
    >
      {stops.map((stop) => (
        <DeliveryCard key={stop.id} stop={stop} />
      ))}
    </Section>
  );
}

export function OrderDeliveries({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const stops = useLocalQuery(listOrderDeliveries, orderId).data;
  if (!stops?.length) return null;
  return (
    <Section title={t('deliveries.one')}>
      {stops.map((stop) => (
        <DeliveryCard key={stop.id} stop={stop} onOrder />
      ))}
    </Section>
  );
}
