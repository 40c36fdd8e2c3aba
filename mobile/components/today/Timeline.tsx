import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '@/context/session';
import { mergeTimeline, type DayEvent } from '@/services/entities/timeline';
import type { Stop } from '@/services/entities/visits';
import { radius, space, themedStyles } from '@/styles/theme';
import { dayOf } from '@/utils/days';
import { formatNumber, formatTime } from '@/utils/format';
import { Row, Stack } from '../layout/Stack';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StopCard } from '../visits/StopCard';

const NODE = 28;

/** A day's visits and personal events along one line. */
export function Timeline({ stops, events }: { stops: Stop[]; events: DayEvent[] }): ReactNode {
  const styles = useStyles();
  const entries = mergeTimeline(stops, events, useSession().store.clock.now());
  if (entries.length === 0) return null;
  return (
    <Stack testID="timeline">
      <View style={styles.line} />
      {entries.map(({ key, ...entry }) => (
        <Entry key={key} {...entry} />
      ))}
    </Stack>
  );
}

const Entry = memo(function Entry(
  entry: { visit: Stop; number: number } | { event: DayEvent },
): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      <View style={useStyles().node}>
        {'event' in entry ? (
          <Icon name="event" size={16} color="muted" />
        ) : (
          <Text variant="caption" color="accent" allowFontScaling={false}>
            {formatNumber(entry.number)}
          </Text>
        )}
      </View>
      <Stack flex={1}>
        {'event' in entry ? (
          <EventCard event={entry.event} />
        ) : (
          <StopCard
            stop={entry.visit}
            onPress={() => navigation.navigate('Visit', { id: entry.visit.id })}
          />
        )}
      </Stack>
    </Row>
  );
});

function EventCard({ event }: { event: DayEvent }): ReactNode {
  const { t } = useTranslation();
  const times = { start: formatTime(event.start), end: formatTime(event.end) };

  function when(): string {
    if (event.allDay) return t('calendar.allDay');
    if (!event.startsThisDay) return t('calendar.until', times);
    return t(dayOf(event.start) === dayOf(event.end) ? 'calendar.between' : 'calendar.from', times);
  }

  return (
    <View style={useStyles().event}>
      <Text color="neutral" numberOfLines={2}>
        {event.title || t('calendar.untitled')}
      </Text>
      <Text variant="small" color="muted">
        {when()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: NODE,
    bottom: NODE,
    left: NODE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  node: {
    width: NODE,
    height: NODE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  event: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.neutralTint,
  },
}));
