import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { CustomerSummary } from '@/services/entities/customers';
import { Card } from '../data/Card';
import { UnsentPill } from '../sync/UnsentPill';
import { Pill } from '../ui/Pill';

export function CustomerCard({
  customer: { id, name, code, address, balance, unsent },
}: {
  customer: CustomerSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const owes = balance > 0 && (
    <Pill tone="warning" label={t('customers.owes', { amount: formatMoney(balance) })} />
  );
  return (
    <Card
      title={name}
      pill={unsent ? <UnsentPill state={unsent} /> : owes}
      lines={[
        address ? { icon: 'place', text: `${address} · ${code}` } : { icon: 'tag', text: code },
      ]}
      onPress={() => navigation.navigate('Customer', { id })}
    />
  );
}
