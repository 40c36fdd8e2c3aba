import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { useList } from '@/hooks/core/useList';
import { listPlanograms } from '@/services/entities/planograms';

export function PlanogramsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('planograms.title')}
      list={useList(listPlanograms)}
      searchLabel={t('planograms.search')}
      empty={{
        icon: 'grid-on',
        title: t('planograms.emptyTitle'),
        message: t('planograms.emptyMessage'),
      }}
      add={{ label: t('planograms.add'), onPress: () => navigation.navigate('PlanogramForm') }}
      renderItem={({ id, name, customerName, slotCount }) => (
        <Card
          title={name || t('planograms.one')}
          lines={[
            {
              icon: 'storefront',
              text: customerName ?? t('planograms.everyStore'),
              end: t('planograms.slots', { count: slotCount }),
            },
          ]}
          onPress={() => navigation.navigate('PlanogramForm', { id })}
        />
      )}
    />
  );
}
