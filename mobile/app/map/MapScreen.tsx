import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { CustomerMap } from '@/components/map/CustomerMap';
import { NearestCustomers } from '@/components/map/NearestCustomers';
import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/context/device';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { space } from '@/styles/theme';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { isDenied } = usePositionWatch();
  return (
    <Screen title={t(MapView ? 'map.title' : 'map.nearest')} fill>
      {isDenied && (
        <View style={styles.notice}>
          <Banner tone="neutral" icon="location-off" message={t('map.denied')} />
        </View>
      )}
      {MapView ? <CustomerMap MapView={MapView} /> : <NearestCustomers />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
