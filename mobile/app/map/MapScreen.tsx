import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { CustomerMap } from '@/components/map/CustomerMap';
import { InRangeBanner } from '@/components/map/InRangeBanner';
import { NearestCustomers } from '@/components/map/NearestCustomers';
import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/context/device';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { listPlaces } from '@/services/entities/pins';
import { column, space } from '@/styles/theme';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { isDenied } = usePositionWatch();
  const query = useLocalQuery(listPlaces);
  const pins = query.data;
  return (
    <Screen title={t(MapView ? 'map.title' : 'map.nearest')} fill>
      {isDenied && (
        <View style={styles.notice}>
          <Banner tone="neutral" icon="location-off" message={t('map.denied')} />
        </View>
      )}
      {!pins && <QueryState query={query} />}
      {pins && MapView && <CustomerMap MapView={MapView} pins={pins} />}
      {pins && !MapView && (
        <>
          <NearestCustomers />
          <View style={styles.notice}>
            <InRangeBanner pins={pins} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
