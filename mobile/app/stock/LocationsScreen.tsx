import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { LOCATION_ICONS } from '@/components/stock/LocationChip';
import { Pill } from '@/components/ui/Pill';
import { useList } from '@/hooks/core/useList';
import { listLocations } from '@/services/entities/locations';

export function LocationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('locations.title')}
      list={useList(listLocations)}
      searchLabel={t('locations.search')}
      empty={{
        icon: 'warehouse',
        title: t('locations.emptyTitle'),
        message: t('locations.emptyMessage'),
      }}
      add={{ label: t('locations.add'), onPress: () => navigation.navigate('LocationForm') }}
      renderItem={({ id, name, code, kind, holderName }) => (
        <Card
          title={name}
          pill={<Pill tone="neutral" label={code} />}
          lines={[
            {
              icon: LOCATION_ICONS[kind],
              text:
                kind === 'van'
                  ? (holderName ?? t('locations.noHolder'))
                  : t('locations.kinds.warehouse'),
            },
          ]}
          onPress={() => navigation.navigate('LocationForm', { id })}
        />
      )}
    />
  );
}
