import { boundsAround, centreOf } from '@shelfround/domain';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CLOSEST_SPAN, PinIndex } from '@/hooks/map/PinIndex';
import { useHasPosition } from '@/hooks/map/usePosition';
import { lastFix } from '@/services/core/position';
import type { Fix } from '@/services/device/location';
import type { MapCamera, MapComponent } from '@/services/device/MapView';
import type { Pin } from '@/services/entities/pins';
import { column, radius, space, themedStyles } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { ClusterMarker, PinMarker, PositionMarker } from './markers';

type Props = {
  MapView: MapComponent;
  pins: Pin[];
  selectedIds: string[];
  /** One pin, all those at one address, or none. Keep it stable, or every marker is drawn again. */
  onSelect(ids: string[]): void;
  /** Floats over the map's foot. */
  footer?: ReactNode;
};

function ownPosition(): Fix[] {
  const { fix } = lastFix.getState();
  return fix ? [fix] : [];
}

/** Clustered pins and the user's position. It opens on all the pins or, with none, on the user. */
export function PinMap(props: Props): ReactNode {
  const hasPosition = useHasPosition();
  return (
    <OpenedMap
      key={props.pins.length > 0 ? 'pins' : String(hasPosition)}
      {...props}
      hasPosition={hasPosition}
    />
  );
}

function OpenedMap({
  MapView,
  pins,
  selectedIds,
  onSelect,
  footer,
  hasPosition,
}: Props & { hasPosition: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const camera = useRef<MapCamera>(null);
  const [initialBounds] = useState(() => boundsAround(pins.length > 0 ? pins : ownPosition()));
  const [bounds, setBounds] = useState(initialBounds);
  const index = useMemo(() => new PinIndex(pins), [pins]);
  const { Marker } = MapView;

  const select = useCallback(
    (chosen: Pin[]) => {
      onSelect(chosen.map(({ id }) => id));
      // Keeps them clear of the footer.
      camera.current?.centreOn(centreOf(boundsAround(chosen)));
    },
    [onSelect],
  );
  const openCluster = useCallback(
    (clusterId: number) => {
      const members = index.pinsOf(clusterId);
      if (index.canSpread(clusterId)) camera.current?.show(boundsAround(members, CLOSEST_SPAN));
      else select(members);
    },
    [index, select],
  );

  return (
    <View style={styles.map}>
      <MapView
        ref={camera}
        initialBounds={initialBounds}
        onSettle={setBounds}
        onPress={() => onSelect([])}
      >
        {index
          .spotsIn(bounds, width)
          .map((spot) =>
            'pin' in spot ? (
              <PinMarker
                key={spot.pin.id}
                Marker={Marker}
                pin={spot.pin}
                isSelected={selectedIds.includes(spot.pin.id)}
                onSelect={select}
              />
            ) : (
              <ClusterMarker
                key={`${spot.clusterId} ${spot.count}`}
                Marker={Marker}
                {...spot}
                onOpen={openCluster}
              />
            ),
          )}
        <PositionMarker Marker={Marker} />
      </MapView>
      <View style={styles.overlay}>
        {hasPosition && (
          <View style={styles.locate}>
            <IconButton
              icon="my-location"
              label={t('map.locate')}
              onPress={() => camera.current?.show(boundsAround(ownPosition()))}
            />
          </View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { flex: 1, justifyContent: 'flex-end' },
  overlay: { gap: space.md, padding: space.lg, pointerEvents: 'box-none' },
  footer: column,
  locate: {
    alignSelf: 'flex-end',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
