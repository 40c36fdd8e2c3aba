import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../data/Fact';

type Props = { of: { customerId: string; customerName: string | null } };

/** A document's customer, which opens unless it has left the phone. */
export function CustomerFact({ of: { customerId, customerName } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Fact
      label={t('customers.one')}
      value={customerName ?? t('customers.gone')}
      onPress={customerName ? () => navigation.navigate('Customer', { id: customerId }) : undefined}
    />
  );
}
