import { useNavigation } from '@react-navigation/native';
import { routeLengthM } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/data/EmptyState';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { PinMap } from '@/components/map/PinMap';
import { numberedPins } from '@/components/routes/numberedPins';
import { RouteList } from '@/components/routes/RouteList';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useScreenful } from '@/hooks/core/useScreenful';
import { usePosition, usePositionWatch } from '@/hooks/map/usePosition';
import { useOptimiser } from '@/hooks/routes/useOptimiser';
import { useShownDay } from '@/hooks/today/useShownDay';
import { listRound, reorderRound } from '@/services/entities/deliveries';
import { column, space, usePalette } from '@/styles/theme';
import { formatDistance } from '@/utils/distance';

/** The stops that a driver has still to make, on the map and in an order that can be changed. */
export function RoundScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = usePalette();
  const { store } = useSession();
  const { notifyError } = useNotices();
  const { MapView } = useDevice();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { mostDrawn, scrollProps } = useScreenful();
  const optimiser = useOptimiser();
  const query = useLocalQuery(listRound, useShownDay().day);
  usePositionWatch();
  const start = usePosition();
  if (!query.data) return <PendingScreen title={t('deliveries.route')} query={query} />;

  const stops = query.data
    .filter(({ status }) => status === 'assigned')
    .map((stop) => ({
      ...stop,
      name: stop.customerName ?? t('customers.gone'),
      address: stop.address ?? '',
    }));
  const marked = numberedPins(stops);

  async function optimise(): Promise<void> {
    const ordered = await optimiser(stops, start);
    if (ordered) await reorderRound(store, ordered);
  }

  if (stops.length === 0)
    return (
      <Screen title={t('deliveries.route')}>
        <EmptyState icon="task-alt" title={t('deliveries.allDone')} />
      </Screen>
    );
  return (
    <Screen
      title={t('deliveries.route')}
      fill
      footer={
        <Button
          icon="route"
          label={t('routes.optimise')}
          disabled={stops.length < 2}
          onPress={optimise}
        />
      }
    >
      {MapView && (
        <Stack flex={4}>
          <PinMap
            MapView={MapView}
            pins={marked}
            marked={marked}
            onSelect={([pin]) => pin && navigation.navigate('Delivery', { id: pin.id })}
          >
            {marked.length > 0 && (
              <MapView.Line points={start ? [start, ...marked] : marked} color={colors.accent} />
            )}
          </PinMap>
        </Stack>
      )}
      <Stack flex={5}>
        <Animated.ScrollView ref={scrollRef} {...scrollProps} contentContainerStyle={styles.list}>
          <Section
            title={t('routes.total', {
              count: stops.length,
              distance: formatDistance(routeLengthM(stops, start)),
            })}
          >
            <RouteList
              items={stops}
              start={start}
              mostDrawn={mostDrawn}
              scrollRef={scrollRef}
              onReorder={(ordered) => void reorderRound(store, ordered).catch(notifyError)}
            />
          </Section>
        </Animated.ScrollView>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { ...column, padding: space.lg } });
