import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { Collection } from '@/services/entities/collections';
import { formatMoment } from '@/utils/format';
import { Card } from '../data/Card';
import { PaymentPill } from './PaymentPill';

export function CollectionCard({
  collection,
  atCustomer,
}: {
  collection: Collection;
  atCustomer?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const [number, when] = [
    collection.number ?? t('payments.one'),
    formatMoment(collection.receivedAt),
  ];
  return (
    <Card
      title={atCustomer ? number : (collection.customerName ?? t('customers.gone'))}
      pill={<PaymentPill payments={collection.payments} />}
      lines={[
        {
          icon: 'payments',
          text: atCustomer ? when : `${number} · ${when}`,
          end: formatMoney(collection.total),
        },
      ]}
      onPress={() => navigation.navigate('CollectionDetail', { id: collection.id })}
    />
  );
}
