import { distanceM, hasPin, isVisitClosed, pinsInRange, SELLERS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/context/session';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { usePosition } from '@/hooks/map/usePosition';
import { useTodayPins } from '@/hooks/map/useTodayPins';
import { currentPlace } from '@/services/core/position';
import { listPins, type Place } from '@/services/entities/pins';
import { radius, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { formatDistance } from '@/utils/distance';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Text } from '../ui/Text';
import { CheckInButton } from '../visits/CheckInButton';

type Props = {
  pins: Place[];
  /** Shows the other customers in range. */ onShow?(pins: Place[]): void;
};

/** Names the nearest customer within the radius, preferring one that is still to be visited today. */
export function InRangeBanner({ pins, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { company, user } = useProfile();
  const position = usePosition();
  const awaited = useTodayPins().filter((pin) => !isVisitClosed(pin));
  const isAwaited = (pin: Place): boolean => awaited.some(({ id }) => id === pin.id);
  // An old fix may place the dot, but says nothing of where the user is now.
  const [nearest, ...others] =
    position && hasPin(currentPlace())
      ? pinsInRange(pins, position, company.proximityRadiusM, isAwaited)
      : [];
  const [first] = useSteadyQuery(listPins, nearest ? [nearest.id] : []).data ?? [];
  if (!position || !first) return null;

  return (
    <View style={styles.banner}>
      <Row>
        <View role="status" style={styles.texts}>
          <Text variant="strong" color="success" numberOfLines={2}>
            {first.name}
          </Text>
          <Text variant="small" color="success">
            {t('map.inRange', { distance: formatDistance(distanceM(position, first)) })}
          </Text>
        </View>
        {SELLERS.includes(user.role) && <CheckInButton customerId={first.id} />}
      </Row>
      {onShow && others.length > 0 && (
        <Touchable onPress={() => onShow(others)} style={styles.others}>
          <Text variant="label" color="success" style={styles.link}>
            {t('map.othersInRange', { count: others.length })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.successTint,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  texts: { flex: 1 },
  others: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginBottom: -space.sm },
  link: { textDecorationLine: 'underline' },
}));
