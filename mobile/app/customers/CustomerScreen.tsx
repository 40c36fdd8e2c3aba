import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isOffice, SELLERS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerAssets } from '@/components/assets/CustomerAssets';
import { IconButton } from '@/components/buttons/IconButton';
import { Contacts } from '@/components/customers/Contacts';
import { CustomerActions } from '@/components/customers/CustomerActions';
import { CustomerFacts } from '@/components/customers/CustomerFacts';
import { Headline } from '@/components/data/Headline';
import { CustomerInvoices } from '@/components/invoices/CustomerInvoices';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { Attachments } from '@/components/media/Attachments';
import { CustomerOrders } from '@/components/orders/CustomerOrders';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { Pill } from '@/components/ui/Pill';
import { StartVisitButtons } from '@/components/visits/StartVisitButtons';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listFailuresOf } from '@/services/core/outbox/status';
import { getCustomerProfile } from '@/services/entities/customers';

export function CustomerScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, formatMoney } = useProfile();
  const query = useLocalQuery(getCustomerProfile, id);
  const failures = useLocalQuery(listFailuresOf, id).data;
  const customer = query.data;
  if (!customer || query.error) return <PendingScreen title={t('customers.one')} query={query} />;

  const maySell = SELLERS.includes(user.role) && !customer.deleted;
  // A rep cannot edit customers, but can correct a new one that the server refused.
  const mayEdit =
    !customer.deleted && (isOffice(user) || failures?.some(({ op }) => op === 'create'));
  return (
    <Screen
      title={customer.name}
      actions={
        mayEdit && (
          <IconButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CustomerForm', { id })}
          />
        )
      }
      footer={maySell && <StartVisitButtons customerId={id} />}
    >
      <RefusalBanner recordId={id} />
      <Stack>
        <Headline label={t('customers.balance')} value={formatMoney(customer.balance)}>
          {customer.deleted && <Pill tone="neutral" label={t('customers.deleted')} />}
        </Headline>
        {maySell && <CustomerActions customerId={id} />}
      </Stack>
      <Contacts contacts={customer.contacts} />
      <CustomerFacts customer={customer} />
      <CustomerOrders customerId={id} mayOrder={false} />
      {maySell && <CustomerInvoices customerId={id} />}
      <CustomerAssets customerId={id} />
      <Attachments
        owner={{ type: 'customer', id, label: customer.name }}
        readOnly={customer.deleted}
      />
    </Screen>
  );
}
