import { useNavigation } from '@react-navigation/native';
import { CUSTOMER_CREATORS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { CustomerSummary } from '@/services/entities/customers';
import { Picker } from '../dialogs/Picker';
import { CUSTOMERS } from '../dialogs/pickerSources';

type Props = { onPick(customer: CustomerSummary): unknown; onClose(): void };

export function CustomerPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const create = { label: t('customers.add'), onPress: () => navigation.navigate('CustomerForm') };
  return (
    <Picker
      {...props}
      title={t('customers.choose')}
      source={CUSTOMERS}
      create={CUSTOMER_CREATORS.includes(user.role) ? create : undefined}
    />
  );
}
