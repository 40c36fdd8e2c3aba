import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetCard } from '@/components/assets/AssetCard';
import { ListScreen } from '@/components/data/ListScreen';
import { useList } from '@/hooks/core/useList';
import { listAssets } from '@/services/entities/tradeAssets';

export function AssetsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('assets.title')}
      list={useList(listAssets)}
      searchLabel={t('assets.search')}
      empty={{ icon: 'kitchen', title: t('assets.emptyTitle'), message: t('assets.emptyMessage') }}
      add={{ label: t('assets.add'), onPress: () => navigation.navigate('AssetForm', {}) }}
      renderItem={(asset) => <AssetCard asset={asset} />}
    />
  );
}
