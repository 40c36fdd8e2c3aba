import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { useList } from '@/hooks/core/useList';
import { listAssortments } from '@/services/entities/assortments';

export function AssortmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('assortments.title')}
      list={useList(listAssortments)}
      searchLabel={t('assortments.search')}
      empty={{
        icon: 'playlist-add-check',
        title: t('assortments.emptyTitle'),
        message: t('assortments.emptyMessage'),
      }}
      add={{ label: t('assortments.add'), onPress: () => navigation.navigate('AssortmentForm') }}
      renderItem={({ id, name, productCount }) => (
        <Card
          title={name}
          lines={[
            { icon: 'inventory-2', text: t('assortments.products', { count: productCount }) },
          ]}
          onPress={() => navigation.navigate('Assortment', { id })}
        />
      )}
    />
  );
}
