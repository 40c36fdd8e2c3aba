import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { getCustomerProfile } from '@/services/entities/customers';
import { Contacts } from '../customers/Contacts';
import { Headline } from '../data/Headline';

/** What to know before walking in: what the store owes, and whom to ask for. */
export function StoreBrief({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const customer = useLocalQuery(getCustomerProfile, customerId).data;
  if (!customer) return null;
  return (
    <>
      {customer.balance !== 0 && (
        <Headline label={t('customers.balance')} value={formatMoney(customer.balance)} />
      )}
      <Contacts contacts={customer.contacts} />
    </>
  );
}
