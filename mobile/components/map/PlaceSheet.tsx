import { boundsAround, withoutStrays, type Point } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { usePosition } from '@/hooks/map/usePosition';
import type { MapComponent } from '@/services/device/MapView';
import { listPlaces } from '@/services/entities/pins';
import { space } from '@/styles/theme';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { Borders } from './Borders';
import { PinMarker, PositionMarker } from './markers';

type Props = {
  MapView: MapComponent;
  place: Point | null;
  onPick(place: Point): void;
  onClose(): void;
};

/** Chooses a place with a tap. It opens on the place so far, or else the user, or else their customers. */
export function PlaceSheet({ MapView, place, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(place);
  const position = usePosition();
  const pins = useLocalQuery(listPlaces).data;
  const centre = place ?? position;
  const { Area, Marker } = MapView;

  function accept(): void {
    if (chosen) onPick(chosen);
    onClose();
  }

  return (
    <Sheet title={t('pins.tapPlace')} onClose={onClose} fill>
      <View testID="place map" style={styles.map}>
        {pins && (
          <MapView
            initialBounds={boundsAround(centre ? [centre] : withoutStrays(pins))}
            onPress={setChosen}
          >
            <Borders Area={Area} />
            <PositionMarker Marker={Marker} />
            {chosen && <PinMarker Marker={Marker} {...chosen} name={t('pins.chosen')} isSelected />}
          </MapView>
        )}
      </View>
      <View style={styles.footer}>
        <Button label={t('pins.usePlace')} disabled={!chosen} onPress={accept} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
