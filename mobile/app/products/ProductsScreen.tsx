import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { useImportAction } from '@/components/imports/useImportAction';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { listProducts } from '@/services/entities/products';

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, formatMoney } = useProfile();
  const importAction = useImportAction();
  const isAdmin = user.role === 'admin';
  return (
    <ListScreen
      title={t('products.title')}
      list={useList(listProducts)}
      searchLabel={t('products.search')}
      empty={{
        icon: 'inventory-2',
        title: t('products.emptyTitle'),
        message: t('products.emptyMessage'),
        other: importAction,
      }}
      add={
        isAdmin
          ? { label: t('products.add'), onPress: () => navigation.navigate('ProductForm') }
          : undefined
      }
      renderItem={({ id, name, sku, category, price, unit }) => (
        <Card
          title={name}
          lines={[
            {
              icon: 'sell',
              text: [sku, category].filter(Boolean).join(' · '),
              end: t('products.pricePerUnit', { price: formatMoney(price), unit }),
            },
          ]}
          onPress={isAdmin ? () => navigation.navigate('ProductForm', { id }) : undefined}
        />
      )}
    />
  );
}
