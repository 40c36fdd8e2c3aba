import type { Point } from '@shelfround/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePosition } from '@/hooks/map/usePosition';
import type { MapComponent } from '@/services/device/MapView';
import type { Pin, Place } from '@/services/entities/pins';
import { radius, space, themedStyles, TOUCH_SIZE, usePalette, type Tone } from '@/styles/theme';
import { formatNumber } from '@/utils/format';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** How a pin stands out. `status` says it in words, for screen readers. */
type Mark = { tone: Tone; status: string; icon?: IconName; number?: number };
export type MarkedPin = Pin & Mark;

type OnMap = Pick<MapComponent, 'Marker'>;
type PinProps = OnMap &
  Point &
  Partial<Mark> & { name: string; isSelected: boolean; onSelect?(place: Point): void };
type ClusterProps = OnMap & Point & { pins: Place[]; count: number; onOpen(pins: Place[]): void };

export const PinMarker = memo(function PinMarker({
  Marker,
  lat,
  lng,
  name,
  status,
  tone,
  icon = 'storefront',
  number,
  isSelected,
  onSelect,
}: PinProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const plainInk = isSelected ? 'onPrimary' : 'accent';
  const ink = tone ? 'surface' : plainInk;
  return (
    // Android draws a marker to a bitmap, so a new look is a new marker.
    <Marker
      key={`${isSelected} ${status} ${colors.surface}`}
      lat={lat}
      lng={lng}
      label={status ? `${name}, ${status}` : name}
      zIndex={1 + Number(Boolean(tone)) + 2 * Number(isSelected)}
      onPress={onSelect && (() => onSelect({ lat, lng }))}
    >
      <View collapsable={false} style={styles.target}>
        <View
          style={[
            styles.disc,
            isSelected && styles.selected,
            tone && { backgroundColor: colors[tone], borderColor: colors.surface },
          ]}
        >
          {number ? (
            <Text variant="label" color={ink} allowFontScaling={false}>
              {formatNumber(number)}
            </Text>
          ) : (
            <Icon name={icon} size={isSelected ? 24 : 18} color={ink} />
          )}
        </View>
      </View>
    </Marker>
  );
});

export const ClusterMarker = memo(function ClusterMarker({
  Marker,
  lat,
  lng,
  pins,
  count,
  onOpen,
}: ClusterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Marker
      lat={lat}
      lng={lng}
      label={t('map.cluster', { total: count })}
      zIndex={1}
      onPress={() => onOpen(pins)}
    >
      <View collapsable={false} style={styles.target}>
        <View style={[styles.disc, styles.cluster]}>
          <Text variant="caption" color="onPrimary" allowFontScaling={false}>
            {formatNumber(count)}
          </Text>
        </View>
      </View>
    </Marker>
  );
});

/** Lies under the pins, so that the store the user stands in can be tapped; its halo still shows. */
export function PositionMarker({ Marker }: OnMap): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = usePosition();
  if (!position) return null;
  return (
    <Marker lat={position.lat} lng={position.lng} label={t('map.you')} zIndex={0}>
      <View collapsable={false} style={styles.target}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    </Marker>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  target: { ...centred, minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  disc: {
    ...centred,
    minWidth: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  selected: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  cluster: {
    minWidth: 38,
    height: 38,
    paddingHorizontal: space.xs,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  halo: {
    width: 60,
    height: 60,
    borderRadius: radius.round,
    opacity: 0.2,
    backgroundColor: colors.info,
  },
  dot: {
    position: 'absolute',
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radius.round,
    backgroundColor: colors.info,
  },
}));
