import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { Pill } from '@/components/ui/Pill';
import { useList } from '@/hooks/core/useList';
import { listTerritories } from '@/services/entities/territories';

export function TerritoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('territories.title')}
      actions={
        <IconButton
          icon="upload-file"
          label={t('borders.title')}
          onPress={() => navigation.navigate('BorderImport')}
        />
      }
      list={useList(listTerritories)}
      searchLabel={t('territories.search')}
      empty={{
        icon: 'public',
        title: t('territories.emptyTitle'),
        message: t('territories.emptyMessage'),
      }}
      add={{ label: t('territories.add'), onPress: () => navigation.navigate('TerritoryForm') }}
      renderItem={({ id, name, code, parentName, customerCount }) => (
        <Card
          title={name}
          pill={code ? <Pill tone="neutral" label={code} /> : null}
          lines={[
            {
              icon: 'account-tree',
              text: parentName && t('territories.partOf', { name: parentName }),
            },
            { icon: 'storefront', text: t('territories.customers', { count: customerCount }) },
          ]}
          onPress={() => navigation.navigate('TerritoryForm', { id })}
        />
      )}
    />
  );
}
