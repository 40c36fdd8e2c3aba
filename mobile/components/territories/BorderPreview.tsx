import { boundsAround, piecesOf, type Polygon } from '@shelfround/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/context/device';
import { radius } from '@/styles/theme';
import { Border } from '../map/Borders';
import { Text } from '../ui/Text';

export const BorderPreview = memo(function BorderPreview({
  polygon,
}: {
  polygon: Polygon;
}): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const pieces = piecesOf(polygon);
  if (!MapView) return <Text>{t('territories.areas', { count: pieces.length })}</Text>;
  const bounds = boundsAround(pieces.flat(2).map(([lng, lat]) => ({ lat, lng })));
  return (
    <View key={JSON.stringify(bounds)} style={styles.map}>
      <MapView initialBounds={bounds}>
        <Border Area={MapView.Area} polygon={polygon} />
      </MapView>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radius.md, overflow: 'hidden', pointerEvents: 'none' },
});
