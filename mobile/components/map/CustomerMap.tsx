import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useLocalQuery, useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useToday } from '@/hooks/core/useToday';
import { useTodayPins } from '@/hooks/map/useTodayPins';
import type { MapComponent } from '@/services/device/MapView';
import { listRound } from '@/services/entities/deliveries';
import { listPins, type Place } from '@/services/entities/pins';
import { space } from '@/styles/theme';
import { DELIVERY_LOOKS } from '../deliveries/DeliveryCard';
import { Banner } from '../ui/Banner';
import { VISIT_LOOKS } from '../visits/VisitPill';
import { InRangeBanner } from './InRangeBanner';
import { PinCard } from './PinCard';
import { PinMap } from './PinMap';

/** Every customer's pin, with today's coloured by status. Tapping one shows its card. */
export function CustomerMap({
  MapView,
  pins,
}: {
  MapView: MapComponent;
  pins: Place[];
}): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const visited = useTodayPins().map((pin) => ({
    ...pin,
    ...VISIT_LOOKS[pin.status],
    status: t(`visits.statuses.${pin.status}`),
  }));
  const round = useLocalQuery(listRound, useToday()).data ?? [];
  const onRound = useSteadyQuery(
    listPins,
    round.map(({ customerId }) => customerId),
  ).data;
  const served = round.flatMap(({ customerId, status }) => {
    const pin = onRound?.find(({ id }) => id === customerId);
    return pin
      ? [{ ...pin, ...DELIVERY_LOOKS[status], status: t(`deliveries.statuses.${status}`) }]
      : [];
  });
  const marked = [...new Map([...visited, ...served].map((pin) => [pin.id, pin])).values()];
  const select = (chosen: Place[]): void => setSelectedIds(chosen.map(({ id }) => id));
  const selected = useSteadyQuery(listPins, selectedIds).data ?? [];

  return (
    <PinMap
      MapView={MapView}
      pins={pins}
      marked={marked}
      selectedIds={selectedIds}
      onSelect={select}
      header={<InRangeBanner pins={pins} onShow={select} />}
      footer={
        pins.length === 0 ? (
          <Banner tone="info" message={t('map.emptyMessage')} />
        ) : (
          selected.length > 0 && (
            <FlatList
              data={selected}
              renderItem={({ item }) => <PinCard pin={item} />}
              keyboardShouldPersistTaps="handled"
              style={styles.cards}
              contentContainerStyle={styles.spaced}
            />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Cuts a second card in half, which shows that the list scrolls.
  cards: { maxHeight: 200 },
  spaced: { gap: space.sm },
});
