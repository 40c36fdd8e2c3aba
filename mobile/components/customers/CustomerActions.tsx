import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listDrafts } from '@/services/entities/orderDrafts';
import { getDebts } from '@/services/entities/receivables';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Stack';
import { DraftCard } from '../orders/OrderCard';

const ACTIONS = [
  { screen: 'Order', icon: 'add-shopping-cart', label: 'orders.new' },
  { screen: 'Collection', icon: 'payments', label: 'payments.collect' },
  { screen: 'Return', icon: 'assignment-return', label: 'returns.take' },
] as const;

/** What a seller comes to a customer to do, in reach without scrolling. */
export function CustomerActions({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { company } = useProfile();
  const drafts = useLocalQuery(listDrafts).data;
  const debts = useLocalQuery(getDebts, customerId).data;
  if (!drafts || !debts) return null;

  const draft = drafts.find((other) => other.customerId === customerId);
  const isOffered = {
    Order: !draft,
    Collection: debts.invoices.length > 0 || company.invoicing === 'erp',
    Return: true,
  };
  return (
    <>
      {draft && <DraftCard draft={draft} atCustomer />}
      <Row align="stretch">
        {ACTIONS.filter(({ screen }) => isOffered[screen]).map(({ screen, icon, label }) => (
          <Button
            key={screen}
            stacked
            flex={1}
            kind="secondary"
            icon={icon}
            label={t(label)}
            onPress={() => navigate(screen, { customerId })}
          />
        ))}
      </Row>
    </>
  );
}
