import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { ReturnSummary } from '@/services/entities/returns';
import { formatMoment, formatNumber } from '@/utils/format';
import { Card } from '../data/Card';
import { ReturnPill } from './ReturnPill';

export function ReturnCard({ goods }: { goods: ReturnSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  return (
    <Card
      title={goods.customerName ?? t('customers.gone')}
      pill={<ReturnPill goods={goods} />}
      lines={[
        {
          icon: 'inventory-2',
          text: `${formatNumber(goods.qty)} × ${goods.productName ?? t('products.unknown')}`,
          end: formatMoney(goods.amount),
        },
        {
          icon: 'assignment-return',
          text: `${goods.number ?? t('returns.one')} · ${formatMoment(goods.returnedAt)}`,
        },
      ]}
      onPress={() => navigation.navigate('ReturnDetail', { id: goods.id })}
    />
  );
}
