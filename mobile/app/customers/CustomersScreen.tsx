import { useNavigation } from '@react-navigation/native';
import { CUSTOMER_CREATORS, lacksTerritory } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerCard } from '@/components/customers/CustomerCard';
import { ListScreen } from '@/components/data/ListScreen';
import type { Named } from '@/components/dialogs/pickerSources';
import { useImportAction } from '@/components/imports/useImportAction';
import { TerritoryFilter } from '@/components/territories/TerritoryFilter';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { listCustomers } from '@/services/entities/customers';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const [territory, setTerritory] = useState<Named | null>(null);
  const list = useList(listCustomers, { territoryId: territory?.id });
  const importAction = useImportAction();
  const add = { label: t('customers.add'), onPress: () => navigation.navigate('CustomerForm') };
  return (
    <ListScreen
      title={t('customers.title')}
      list={list}
      searchLabel={t('customers.search')}
      filters={<TerritoryFilter value={territory} onChange={setTerritory} />}
      empty={{
        icon: 'storefront',
        title: t('customers.emptyTitle'),
        message: t(lacksTerritory(user) ? 'territories.noneHeld' : 'customers.emptyMessage'),
        other: importAction,
      }}
      add={CUSTOMER_CREATORS.includes(user.role) && !lacksTerritory(user) ? add : undefined}
      renderItem={(customer) => <CustomerCard customer={customer} />}
    />
  );
}
