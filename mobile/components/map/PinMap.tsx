import { boundsAround, centreOf, withoutStrays, type Bounds, type Point } from '@shelfround/domain';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { fittedTo } from '@/hooks/map/fittedTo';
import { canSpread, CLOSEST_SPAN, PinIndex, spotWithout } from '@/hooks/map/PinIndex';
import { useHasPosition } from '@/hooks/map/usePosition';
import { lastFix } from '@/services/core/position';
import type { Fix } from '@/services/device/location';
import type { MapCamera, MapComponent } from '@/services/device/MapView';
import { isSamePlace, listPins, type Place } from '@/services/entities/pins';
import { column, radius, space, themedStyles } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Borders } from './Borders';
import { ClusterMarker, PinMarker, PositionMarker, type MarkedPin } from './markers';

/** About five kilometres, so that a lone stop shows among its neighbours. */
const FRAMED_SPAN = 0.05;

type Props = {
  MapView: MapComponent;
  pins: Place[];
  /** Those of the pins that stand out, such as a day's stops. They are never hidden in a cluster. */
  marked: MarkedPin[];
  /** If given, the view opens on the marked pins, and returns to them whenever this changes. */
  framing?: string;
  selectedIds?: string[];
  /** One pin, all those at one address, or none. */
  onSelect(pins: Place[]): void;
  /** These float over the map's head and foot. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn under the pins. */
  children?: ReactNode;
};

function ownPosition(): Fix[] {
  const { fix } = lastFix.getState();
  return fix ? [fix] : [];
}

/** Clustered pins, territory borders and the user's position. It opens on the pins or, with none, on the user. */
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
  marked,
  framing,
  selectedIds,
  onSelect,
  header,
  footer,
  children,
  hasPosition,
}: Props & { hasPosition: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState<LayoutRectangle>();
  const camera = useRef<MapCamera>(null);
  const isFramed = framing !== undefined && marked.length > 0;
  const [initialBounds] = useState(() => {
    if (isFramed) return boundsAround(marked, FRAMED_SPAN);
    return boundsAround(pins.length > 0 ? withoutStrays(pins) : ownPosition());
  });
  const frame = useEffectEvent(() => {
    if (isFramed) camera.current?.show(boundsAround(marked, FRAMED_SPAN));
  });
  useEffect(() => frame(), [framing]);
  const [bounds, setBounds] = useState<Bounds>();
  const index = useMemo(() => new PinIndex(pins), [pins]);
  const { Marker, Area } = MapView;

  function report(chosen: Place[]): void {
    onSelect(chosen);
    // Keeps them clear of their cards.
    if (selectedIds) camera.current?.centreOn(centreOf(boundsAround(chosen)));
  }
  // The markers' callbacks must stay the same, or every marker is drawn again.
  const select = useRef(report);
  useEffect(() => void (select.current = report));
  const selectAt = useCallback(
    (point: Point) => select.current(pins.filter((pin) => isSamePlace(pin, point))),
    [pins],
  );
  const openCluster = useCallback((members: Place[]) => {
    if (canSpread(members)) camera.current?.show(boundsAround(members, CLOSEST_SPAN));
    else select.current(members);
  }, []);

  const markedIds = new Set(marked.map(({ id }) => id));
  const inView = size ? index.spotsIn(bounds ?? fittedTo(size, initialBounds), size.width) : [];
  const spots = inView.flatMap((spot) => spotWithout(spot, markedIds));
  const loneIds = spots.flatMap((spot) => ('pin' in spot ? spot.pin.id : []));
  const lone = useSteadyQuery(listPins, loneIds).data?.filter(({ id }) => loneIds.includes(id));
  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <MapView
        ref={camera}
        initialBounds={initialBounds}
        onSettle={setBounds}
        onPress={() => onSelect([])}
      >
        <Borders Area={Area} />
        {children}
        {[...(lone ?? []), ...marked].map((pin) => (
          <PinMarker
            key={pin.id}
            Marker={Marker}
            {...pin}
            isSelected={selectedIds?.includes(pin.id) ?? false}
            onSelect={selectAt}
          />
        ))}
        {spots.map(
          (spot) =>
            'pins' in spot && (
              <ClusterMarker
                key={`${spot.pins[0]?.id} ${spot.count}`}
                Marker={Marker}
                {...spot}
                onOpen={openCluster}
              />
            ),
        )}
        <PositionMarker Marker={Marker} />
      </MapView>
      <View style={[styles.overlay, styles.column]}>{header}</View>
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
        {footer ? <View style={styles.column}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { flex: 1, justifyContent: 'space-between' },
  overlay: { gap: space.md, padding: space.md, pointerEvents: 'box-none' },
  column,
  locate: {
    alignSelf: 'flex-end',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
